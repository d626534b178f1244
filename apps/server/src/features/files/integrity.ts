import { createHash } from 'node:crypto';
import type { Media } from '@clinic-photos/domain';
import { forEachAtOnce } from '../../runtime/at-once';
import { Refusal } from '../../runtime/errors';
import type { Storage } from '../../storage';
import type { BlobStore } from '../../storage/blobs/blob-store';
import { sealedLength } from '../../storage/crypto/chunks';
import { DamagedDataError } from '../../storage/crypto/seal';
import type { Db, FileRow, MediaKey, Scope, StoredObject } from '../../storage/db/schema';
import { parseRecord, selectRecords } from '../../storage/records/store';
import { findPreview, getFile, listParts } from './store';
import { FileVault } from './vault';

const PAGE_RECORDS = 256;

/** A place in the walk of all stored files. */
export type Place = Pick<Media, 'clinicId' | 'seq'>;

/** Every clinic's stored files, in the order of change, which is about their order on disk. */
export async function* storedFiles(db: Db, after: Place = { clinicId: '', seq: 0 }): AsyncGenerator<Media> {
  const clinics = db.selectFrom('clinics').select('id').where('id', '>=', after.clinicId).orderBy('id');
  for (const { id: clinicId } of await clinics.execute()) {
    // Filtering by type in SQL would make SQLite sort every file for each page.
    const changes = selectRecords({ db, clinicId }).select(['type', 'seq', 'body']).orderBy('seq').limit(PAGE_RECORDS);
    for (let seq: number | undefined = clinicId === after.clinicId ? after.seq : 0; seq !== undefined;) {
      const rows: { type: string; seq: number; body: string }[] = await changes.where('seq', '>', seq).execute();
      const files = rows.filter(({ type }) => type === 'media').map(parseRecord<'media'>);
      yield* files.filter(({ uploadState }) => uploadState === 'stored');
      seq = rows.at(-1)?.seq;
    }
  }
}

/** The files that fail a check. */
export async function findUnsound(
  files: AsyncIterable<Media> | Media[],
  isSound: (media: Media) => Promise<boolean>,
  onChecked?: () => void,
): Promise<MediaKey[]> {
  // A record that changes during the walk comes up again.
  const unsound = new Map<string, MediaKey>();
  await forEachAtOnce(files, async (media) => {
    const { clinicId, id: mediaId } = media;
    if (!(await isSound(media))) unsound.set(`${clinicId} ${mediaId}`, { clinicId, mediaId });
    onChecked?.();
  });
  return [...unsound.values()];
}

/** False where stored bytes, or the rows that list them, are missing or altered. Storage that is away is no damage. */
export function isUndamaged(reading: Promise<unknown>): Promise<boolean> {
  return reading.then(
    (result) => result !== false,
    (error: unknown) => {
      if (error instanceof DamagedDataError || (error instanceof Refusal && error.status === 404)) return false;
      throw error;
    },
  );
}

export async function sha256Across(pieces: AsyncIterable<Buffer>): Promise<string> {
  const hash = createHash('sha256');
  for await (const piece of pieces) hash.update(piece);
  return hash.digest('hex');
}

export function matchesHash(scope: Scope, vault: FileVault, { id, bytes, sha256 }: Media): Promise<boolean> {
  async function check(): Promise<boolean> {
    const content = vault.read(await getFile(scope, id), await listParts(scope, id), { start: 0, end: bytes });
    return (await sha256Across(content)) === sha256;
  }
  return isUndamaged(check());
}

export function readObject(store: BlobStore, { objectKey, bytes }: StoredObject): AsyncIterable<Buffer> {
  return store.read(objectKey, { start: 0, end: sealedLength(bytes) });
}

/** Whether a store, the live one or a backup's, holds the object as it was written. */
export function holdsWhole(store: BlobStore, vault: FileVault, file: FileRow, object: StoredObject): Promise<boolean> {
  return isUndamaged(vault.authenticate(file, object, readObject(store, object)));
}

/** The files whose kept preview no longer opens. */
export function findDamagedPreviews({ db, blobs, keys }: Storage, onChecked?: () => void): Promise<MediaKey[]> {
  const vault = new FileVault(blobs, keys);
  async function opens({ clinicId, id }: Media): Promise<boolean> {
    const preview = await findPreview({ db, clinicId }, id);
    return !preview || holdsWhole(blobs, vault, await getFile({ db, clinicId }, id), preview);
  }
  return findUnsound(storedFiles(db), opens, onChecked);
}
