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
import type { Operation } from '../outbox/operations';
import { RecordSet } from '../replica/record-set';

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

/** A stuck edit must not pass for the truth. A stuck create still shows, since it exists nowhere else. */
function shows(entry: Entry, position: number): boolean {
  const isPulled = entry.receipt !== null && entry.receipt.position <= position;
  return entry.operation !== null && (entry.envelope.creates !== null || !(isPulled || isStuck(entry)));
}

/** The outbox, laid over records from the replica. While the queue only grows, only its new items are applied. */
export class Overlay {
  private records: RecordSet;
  private laid: (Operation | null)[] = [];

  /** A change of `synced` needs a new overlay. */
  constructor(private readonly synced: RecordSet) {
    this.records = new RecordSet(synced);
  }

  /** `position` is how far the replica has pulled. A later call may add to the result. */
  lay(entries: readonly Entry[], position: number): RecordSet {
    const shown = entries.filter((entry) => shows(entry, position));
    if (this.laid.some((operation, at) => operation !== shown[at]?.operation)) {
      [this.records, this.laid] = [new RecordSet(this.synced), []];
    }
    for (const entry of shown.slice(this.laid.length)) {
      this.apply(entry);
      this.laid.push(entry.operation);
    }
    return this.records;
  }

  private apply({ envelope, operation }: Entry): void {
    if (!operation || operation.kind === 'logEvent' || operation.kind === 'resendFile') return;
    try {
      const deed = { name: operation.kind, input: operation.body, targetId: envelope.alters[0] ?? '' };
      for (const { type, record } of foresee(this.records, envelope, deed).saved) this.records.put(type, record);
    } catch (error) {
      // Its records are in another chart, or it is about to be refused.
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

/** This device knows better than the server how its own uploads are going. */
export function showUploads(records: RecordSet, entries: readonly Entry[]): void {
  for (const entry of entries) {
    const uploadState = uploadStateHere(entry);
    // The server has no other word for what it has not been sent.
    if (entry.envelope.kind !== 'createMedia' || (uploadState === 'queued' && !entry.recordSent)) continue;
    const media = records.get('media', entry.envelope.id);
    if (media && media.uploadState !== 'stored' && media.uploadState !== uploadState)
      records.put('media', { ...media, uploadState });
  }
}
