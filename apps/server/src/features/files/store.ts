import { prepared } from '../../storage/db/prepared';
import type { FilePart, FileRow, Scope, StoredObject } from '../../storage/db/schema';
import { notFound } from '../../runtime/errors';
import { type Attempt, parseObjectKey } from './object-keys';

type OfMedia = Pick<FileRow, 'mediaId'>;

const insertFile = prepared(({ db, clinicId }, file: Pick<FileRow, 'mediaId' | 'wrappedKey'>) =>
  db.insertInto('files').values({ ...file, clinicId, heldBytes: 0 }),
);

export async function createFile(scope: Scope, mediaId: string, wrappedKey: Buffer): Promise<void> {
  await insertFile(scope, { mediaId, wrappedKey });
}

const selectFile = prepared(({ db, clinicId }, { mediaId }: OfMedia) =>
  db.selectFrom('files').selectAll().where('clinicId', '=', clinicId).where('mediaId', '=', mediaId),
);

export async function getFile(scope: Scope, mediaId: string): Promise<FileRow> {
  const [file] = await selectFile(scope, { mediaId });
  if (!file) throw notFound('media');
  return file;
}

/** In order, leaving out those that start before `from`. */
export function listParts({ db, clinicId }: Scope, mediaId: string, from = 0): Promise<FilePart[]> {
  return db
    .selectFrom('fileParts')
    .select(['start', 'bytes', 'objectKey'])
    .where('clinicId', '=', clinicId)
    .where('mediaId', '=', mediaId)
    .where('start', '>=', from)
    .orderBy('start')
    .execute();
}

const setHeldBytes = prepared(({ db, clinicId }, { mediaId, heldBytes }: Pick<FileRow, 'mediaId' | 'heldBytes'>) =>
  db.updateTable('files').set({ heldBytes }).where('clinicId', '=', clinicId).where('mediaId', '=', mediaId),
);

const insertPart = prepared(({ db, clinicId }, part: OfMedia & FilePart) =>
  db.insertInto('fileParts').values({ ...part, clinicId }),
);

/** `heldBytes` is the length that the file then holds from its start. */
export async function addPart(scope: Scope, mediaId: string, part: FilePart, heldBytes: number): Promise<void> {
  await insertPart(scope, { mediaId, ...part });
  await setHeldBytes(scope, { mediaId, heldBytes });
}

export async function clearParts(scope: Scope, mediaId: string): Promise<void> {
  await setHeldBytes(scope, { mediaId, heldBytes: 0 });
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
    .limit(1)
    .executeTakeFirst();
  return first ? parseObjectKey(first.objectKey) : null;
}

const insertThumbnail = prepared(({ db, clinicId }, thumbnail: OfMedia & { sealed: Buffer }) =>
  db.insertInto('thumbnails').values({ ...thumbnail, clinicId }),
);

export async function saveThumbnail(scope: Scope, mediaId: string, sealed: Buffer): Promise<void> {
  await insertThumbnail(scope, { mediaId, sealed });
}

const selectThumbnail = prepared(({ db, clinicId }, { mediaId }: OfMedia) =>
  db.selectFrom('thumbnails').select('sealed').where('clinicId', '=', clinicId).where('mediaId', '=', mediaId),
);

export async function findThumbnail(scope: Scope, mediaId: string): Promise<Buffer | undefined> {
  const [row] = await selectThumbnail(scope, { mediaId });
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

export async function forgetPreview({ db, clinicId }: Scope, mediaId: string): Promise<void> {
  await db.deleteFrom('previews').where('clinicId', '=', clinicId).where('mediaId', '=', mediaId).execute();
}
