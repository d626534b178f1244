import type { Media, UploadProgress } from '@clinic-photos/domain';
import type { FilePart, FileRow, Scope } from '../../storage/db/schema';
import { getRecord } from '../../storage/records/store';
import type { Commit } from '../../storage/writes/write';
import type { Services } from '../services';
import { holdsWhole, isUndamaged, sha256Across } from './integrity';
import { newAttempt, newObjectKey } from './object-keys';
import { parseContentRange } from './ranges';
import { getFile, listParts } from './store';
import { exactly, hashMismatch, MAX_PARTS_AHEAD, type Upload } from './upload';
import { invalidInput } from '../../runtime/errors';

type Mender = Pick<Services, 'blobs' | 'vault' | 'damage'>;

function listSpares({ db, clinicId }: Scope, mediaId: string): Promise<FilePart[]> {
  const spares = db.selectFrom('spareParts').select(['start', 'bytes', 'objectKey']).orderBy('start');
  return spares.where('clinicId', '=', clinicId).where('mediaId', '=', mediaId).execute();
}

function lengthFromStart(parts: FilePart[]): number {
  return parts.reduce((held, { start, bytes }) => (start <= held ? Math.max(held, start + bytes) : held), 0);
}

/** The objects keep their names and get their first bytes back, so every backup of the file stays true. */
async function rewriteDamaged(
  { blobs, vault }: Mender,
  scope: Scope,
  media: Media,
  file: FileRow,
  spares: FilePart[],
): Promise<void> {
  if ((await sha256Across(vault.read(file, spares, { start: 0, end: media.bytes }))) !== media.sha256) return;
  for (const part of await listParts(scope, media.id)) {
    if (await holdsWhole(blobs, vault, file, part)) continue;
    await vault.rewrite(file, part, vault.read(file, spares, { start: part.start, end: part.start + part.bytes }));
  }
}

/**
 * Takes a PUT to a stored file that is damaged, whole or in parts, and mends the file once those match its hash. Null,
 * with the body unread, for any other file. A PUT from the first byte has the file checked.
 */
export async function acceptMending(
  mender: Mender,
  scope: Scope,
  commit: Commit,
  { mediaId, contentRange, body }: Upload,
): Promise<UploadProgress | null> {
  const { vault, damage } = mender;
  const media = await getRecord(scope, 'media', mediaId);
  if (media.uploadState !== 'stored') return null;
  const { start, end } = contentRange ? parseContentRange(contentRange, media.bytes) : { start: 0, end: media.bytes };
  if (start === 0 ? await damage.check(media) : !media.damaged) return null;
  if (contentRange && (await listSpares(scope, mediaId)).length >= MAX_PARTS_AHEAD) {
    throw invalidInput(`A damaged file takes at most ${MAX_PARTS_AHEAD} parts. Send it whole`);
  }

  const file = await getFile(scope, mediaId);
  const objectKey = newObjectKey(newAttempt(file), 'part');
  const spare = { ...(await vault.put(file, exactly(end - start, body), end - start, objectKey)), start };
  const spares = await commit(async (write) => {
    const row = { clinicId: write.clinicId, mediaId, ...spare };
    await write.db.insertInto('spareParts').values(row).execute();
    return listSpares(write, mediaId);
  });
  const offset = lengthFromStart(spares);
  if (offset < media.bytes) return { offset, uploadState: 'uploading' };

  // Another device may finish first, and take the spare parts away.
  await isUndamaged(rewriteDamaged(mender, scope, media, file, contentRange ? spares : [spare]));
  const isMended = await damage.check(await getRecord(scope, 'media', mediaId));
  const spent = await commit(async (write) => {
    if (isMended) await write.audit('upload', 'media', mediaId, { patientId: media.patientId });
    const all = write.db.deleteFrom('spareParts').where('clinicId', '=', write.clinicId).where('mediaId', '=', mediaId);
    return all.returning(['objectKey', 'bytes']).execute();
  });
  await vault.discard(spent);
  if (!isMended) throw hashMismatch();
  return { offset, uploadState: 'stored' };
}
