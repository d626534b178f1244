import type { BlobStore } from '../../storage/blobs/blob-store';
import { findRecord } from '../../storage/records/store';
import type { Services } from '../services';
import type { Write } from '../../storage/writes/write';
import { ABANDONED_MS, type Attempt, parseObjectKey } from './object-keys';
import { clearParts, listParts } from './store';

/** Old attempts that never reached their end. Keys come in order, so an attempt's parts come together. */
async function findAbandoned(blobs: BlobStore, startedBefore: number): Promise<Attempt[]> {
  const abandoned: Attempt[] = [];
  let previous = '';
  for await (const key of blobs.list()) {
    const object = parseObjectKey(key);
    if (!object || object.startedAt >= startedBefore) continue;
    if (object.prefix !== previous) abandoned.push(object);
    previous = object.prefix;
    if (object.role !== 'part' && abandoned.at(-1)?.prefix === object.prefix) abandoned.pop();
  }
  return abandoned;
}

/** Says whether the attempt's parts may go: their file is known here, and is not stored through them. */
async function release(write: Write, { mediaId, prefix }: Attempt): Promise<boolean> {
  const media = await findRecord(write, 'media', mediaId);
  if (!media) return false;
  const [first] = await listParts(write, mediaId);
  if (!first?.objectKey.startsWith(prefix)) return true;
  if (media.uploadState === 'stored') return false;
  await clearParts(write, mediaId);
  return true;
}

/** Removes the parts of abandoned uploads, listed or not, under the end-part rule of object-keys.ts. */
export async function sweepAbandonedParts({ db, blobs, writer, vault }: Services, now = Date.now()): Promise<void> {
  const clinics = new Set((await db.selectFrom('clinics').select('id').execute()).map(({ id }) => id));
  for (const attempt of await findAbandoned(blobs, now - ABANDONED_MS)) {
    if (!clinics.has(attempt.clinicId)) continue;
    const actor = { clinicId: attempt.clinicId, userId: null, deviceId: null };
    const { result: released } = await writer.write(actor, (write) => release(write, attempt));
    if (released) await vault.discardAttempt(attempt);
  }
}
