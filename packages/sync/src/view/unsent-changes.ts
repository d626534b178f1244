import {
  ANY_ORIGIN,
  chartIdOf,
  type Deed,
  draftMedia,
  type Ledger,
  type Media,
  type NewMedia,
  type Occasion,
  openLedger,
  perform,
  type RecordSource,
  Refusal,
} from '@clinic-photos/domain';
import { type Entry, type Envelope, isStuck, isUnsent, uploadStateOf } from '../outbox/entry';
import type { RecordSet } from '../replica/record-set';

type Maker = Pick<Envelope, 'id' | 'clinicId' | 'authorId' | 'deviceId' | 'queuedAt'>;

function occasionOf({ id, clinicId, authorId, deviceId, queuedAt }: Maker): Occasion {
  const at = new Date(queuedAt).toISOString();
  const intake = { handOver: null, queued: true, unsent: true };
  return { clinicId, userId: authorId, deviceId, at, madeAt: at, changeId: id, intake };
}

function sourceOf(records: RecordSet): RecordSource {
  return {
    find: (type, id) => records.get(type, id),
    inChart: (type, chartId) => records.all(type).filter((record) => chartIdOf(type, record) === chartId),
    originOf: () => ANY_ORIGIN,
    patientIdByMrn: () => undefined,
    expect: () => undefined,
  };
}

/** What an operation would do to these records, by the code that the server runs. Throws its `Refusal`. */
export function foresee(records: RecordSet, maker: Maker, deed: Deed): Ledger {
  const ledger = openLedger(sourceOf(records), occasionOf(maker));
  perform(ledger, deed);
  return ledger;
}

function uploadStateHere(entry: Entry): Media['uploadState'] {
  return isUnsent(entry) ? uploadStateOf(entry) : 'stored';
}

/** A queued file's record as the server will make it. */
export function unsentMedia(entry: Entry, body: NewMedia): Media {
  const { envelope } = entry;
  const stamp = { clinicId: envelope.clinicId, seq: 0, uploadState: uploadStateHere(entry) };
  return { ...draftMedia(occasionOf(envelope), body), ...stamp };
}

/** Lays the outbox over records from a replica that has pulled as far as `position`. */
export function applyUnsent(records: RecordSet, entries: readonly Entry[], position: number): void {
  for (const entry of entries) {
    const { envelope, operation, receipt } = entry;
    if (!operation || operation.kind === 'logEvent' || operation.kind === 'resendFile') continue;
    // A stuck edit must not pass for the truth. A stuck create still shows, since it exists nowhere else.
    const isPulled = receipt !== null && receipt.position <= position;
    if (!envelope.creates && (isPulled || isStuck(entry))) continue;
    try {
      const deed = { name: operation.kind, input: operation.body, targetId: envelope.alters[0] ?? '' };
      for (const { type, record } of foresee(records, envelope, deed).saved) records.put(type, record);
    } catch (error) {
      // Its records are in another chart, or it is about to be refused.
      if (!(error instanceof Refusal)) throw error;
    }
    // This device knows better than the server how its own upload is going.
    const media = operation.kind === 'createMedia' && records.get('media', envelope.id);
    if (media && media.uploadState !== 'stored')
      records.put('media', { ...media, uploadState: uploadStateHere(entry) });
  }
}
