import type { FilePart, FileRow, Scope, StoredObject } from '../db/schema';
import { notFound } from '../errors';
import { type Attempt, parseObjectKey } from './object-keys';

export async function createFile({ db, clinicId }: Scope, mediaId: string, wrappedKey: Buffer): Promise<void> {
  await db.insertInto('files').values({ clinicId, mediaId, wrappedKey, heldBytes: 0, revision: 0 }).execute();
}

export function getFile({ db, clinicId }: Scope, mediaId: string): Promise<FileRow> {
  return db
    .selectFrom('files')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .executeTakeFirstOrThrow(() => notFound('media'));
}

export function listParts({ db, clinicId }: Scope, mediaId: string): Promise<FilePart[]> {
  return db
    .selectFrom('fileParts')
    .select(['start', 'bytes', 'objectKey'])
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .orderBy('start')
    .execute();
}

async function setHeldBytes({ db, clinicId }: Scope, mediaId: string, heldBytes: number): Promise<void> {
  await db
    .updateTable('files')
    .set((row) => ({ heldBytes, revision: row('revision', '+', 1) }))
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .execute();
}

export async function appendPart(scope: Scope, mediaId: string, part: FilePart): Promise<void> {
  await scope.db
    .insertInto('fileParts')
    .values({ clinicId: scope.clinicId, mediaId, ...part })
    .execute();
  await setHeldBytes(scope, mediaId, part.start + part.bytes);
}

export async function clearParts(scope: Scope, mediaId: string): Promise<void> {
  await setHeldBytes(scope, mediaId, 0);
  await scope.db
    .deleteFrom('fileParts')
    .where('clinicId', '=', scope.clinicId)
    .where('mediaId', '=', mediaId)
    .execute();
}

/** The attempt that a file's listed parts belong to. */
export async function findAttempt({ db, clinicId }: Scope, mediaId: string): Promise<Attempt | null> {
  const first = await db
    .selectFrom('fileParts')
    .select('objectKey')
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .where('start', '=', 0)
    .executeTakeFirst();
  return first ? parseObjectKey(first.objectKey) : null;
}

export async function saveThumbnail({ db, clinicId }: Scope, mediaId: string, sealed: Buffer): Promise<void> {
  await db.insertInto('thumbnails').values({ clinicId, mediaId, sealed }).execute();
}

export async function findThumbnail({ db, clinicId }: Scope, mediaId: string): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('thumbnails')
    .select('sealed')
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .executeTakeFirst();
  return row?.sealed;
}

export function findPreview({ db, clinicId }: Scope, mediaId: string): Promise<StoredObject | undefined> {
  return db
    .selectFrom('previews')
    .select(['objectKey', 'bytes'])
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .executeTakeFirst();
}

export async function savePreview({ db, clinicId }: Scope, mediaId: string, preview: StoredObject): Promise<void> {
  await db
    .insertInto('previews')
    .values({ clinicId, mediaId, ...preview })
    .onConflict((conflict) => conflict.columns(['clinicId', 'mediaId']).doUpdateSet(preview))
    .execute();
}
