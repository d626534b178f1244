import {
  type Change,
  ERROR_CODES,
  MAX_JSON_BODY_BYTES,
  MAX_LOST_RECORDS,
  type Media,
  missingFilesSchema,
  RECORD_TYPES,
} from '@clinic-photos/domain';
import { z } from 'zod';
import { encodeJson } from '../bytes';
import { ApiError } from '../errors';
import { readJson, type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import { DamagedDataError } from '../storage/sealed-store';
import { RecordSet } from './record-set';
import type { Replica } from './replica';

const CHARTS_AT_ONCE = 100;

const versionSchema = z.object({
  type: z.string(),
  record: z.object({
    id: z.string(),
    seq: z.number(),
    changedAt: z.string().optional(),
    uploadState: z.string().optional(),
  }),
});
const versionsPageSchema = z.object({ changes: z.array(versionSchema), cursor: z.string(), hasMore: z.boolean() });

/** A recovered record keeps its time and may get its old number again, while its file is still missing. */
function versionOf({ type, record }: z.infer<typeof versionSchema>): string {
  return `${type} ${record.id} ${record.seq} ${record.changedAt} ${record.uploadState}`;
}

async function versionsOnServer(send: Send): Promise<Set<string>> {
  const versions = new Set<string>();
  for (let path: string | null = '/sync'; path;) {
    const page: z.infer<typeof versionsPageSchema> = readJson(
      await send({ path, timeoutMs: TRANSFER_TIMEOUT_MS }),
      versionsPageSchema,
    );
    for (const change of page.changes) versions.add(versionOf(change));
    path = page.hasMore ? `/sync?since=${encodeURIComponent(page.cursor)}` : null;
  }
  return versions;
}

/** One damaged chart must not keep the others from the server. */
async function readSoundCharts(replica: Replica, chartIds: string[]): Promise<Change[]> {
  try {
    return await replica.readCharts(chartIds);
  } catch (error) {
    if (!(error instanceof DamagedDataError)) throw error;
    if (chartIds.length === 1) return [];
    return (await Promise.all(chartIds.map((id) => readSoundCharts(replica, [id])))).flat();
  }
}

async function heldOnlyHere(replica: Replica, onServer: ReadonlySet<string>): Promise<RecordSet> {
  const lost = new RecordSet();
  const keepLost = (changes: Change[]): void => {
    for (const change of changes) if (!onServer.has(versionOf(change))) lost.putIfNewer(change);
  };
  // A merged patient or a filed bundle lives on as its alias.
  const { directory } = replica;
  const patients = directory.all('patient').map((record): Change => ({ type: 'patient', record }));
  keepLost(
    [...patients, ...directory.changes()].filter(
      ({ type, record }) => type === 'patientAlias' || !directory.get('patientAlias', record.id),
    ),
  );
  const chartIds = await replica.chartIds();
  for (let start = 0; start < chartIds.length; start += CHARTS_AT_ONCE) {
    keepLost(await readSoundCharts(replica, chartIds.slice(start, start + CHARTS_AT_ONCE)));
  }
  return lost;
}

function* inCalls(changes: readonly Change[]): Generator<Change[]> {
  let call: Change[] = [];
  let bytes = 0;
  for (const change of changes) {
    const { length } = encodeJson(change);
    if (call.length === MAX_LOST_RECORDS || (call.length > 0 && bytes + length > 0.9 * MAX_JSON_BODY_BYTES)) {
      yield call;
      [call, bytes] = [[], 0];
    }
    call.push(change);
    bytes += length;
  }
  if (call.length > 0) yield call;
}

/**
 * Gives a server that was put back to an older copy what only this replica holds. The replica and
 * its stale cursor are left as they are, so after a crash the next pull starts this again.
 */
export async function resendLostRecords(
  replica: Replica,
  send: Send,
  onFileMissing: (media: Media) => Promise<void>,
): Promise<void> {
  const { cursor } = replica.bookmark;
  const lost = await heldOnlyHere(replica, await versionsOnServer(send));
  const ordered = lost
    .changes()
    .sort(
      (first, second) =>
        RECORD_TYPES.indexOf(first.type) - RECORD_TYPES.indexOf(second.type) || first.record.seq - second.record.seq,
    );
  for (const changes of inCalls(ordered)) {
    const call = { path: '/sync/recover', body: { cursor, changes }, timeoutMs: TRANSFER_TIMEOUT_MS };
    const reply = await send(call).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === ERROR_CODES.nothingLost)) throw error;
    });
    if (!reply) return;
    for (const id of readJson(reply, missingFilesSchema).missingFiles) {
      const media = lost.get('media', id);
      if (media) await onFileMissing(media);
    }
  }
}
