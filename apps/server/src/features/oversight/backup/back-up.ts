import { headNoteName } from '../audit/heads';
import { sealedLength } from '../../../storage/crypto/chunks';
import type { MediaKey } from '../../../storage/db/schema';
import { findUnsoundFiles } from '../../files/integrity';
import { listParts } from '../../files/store';
import type { Storage } from '../../../storage';
import { Archive } from './archive';
import { copyObject, copyObjects } from './copy-objects';
import type { Progress } from './progress';
import { saveTables } from './tables';

export interface BackupResult {
  snapshot: string;
  newObjects: number;
  /** Stored files that neither the server nor the backup holds whole. */
  damaged: MediaKey[];
}

async function readAuditHeads({ db, blobs }: Storage): Promise<Record<string, string>> {
  const heads: Record<string, string> = {};
  for (const { id } of await db.selectFrom('clinics').select('id').execute()) {
    // An empty head fails its signature, so a loss is still found after a restore.
    heads[id] = (await blobs.getNote(headNoteName(id)))?.toString('base64') ?? '';
  }
  return heads;
}

/** Files are copied after the records, which is safe because a stored file's objects are never removed. */
export async function backUp(storage: Storage, folder: string, progress: Progress): Promise<BackupResult> {
  const { db, blobs, keys } = storage;
  const archive = new Archive(folder, keys);
  const takenAt = new Date();
  // Read before the records, so that no head is ahead of its log.
  const auditHeads = await readAuditHeads(storage);
  const tables = await saveTables(db, archive, progress);
  const copies = await archive.openObjects();
  const newObjects = await copyObjects(blobs, copies, progress);
  const damaged = await findUnsoundFiles(
    db,
    async (scope, media) => {
      for (const { objectKey, bytes } of await listParts(scope, media.id)) {
        const isHeld = async (): Promise<boolean> => (await copies.sizeOf(objectKey)) === sealedLength(bytes);
        if (await isHeld()) continue;
        // It may have been stored since the copy began.
        await copyObject(blobs, copies, objectKey);
        if (!(await isHeld())) return false;
      }
      return true;
    },
    progress('Checking files'),
  );
  return { snapshot: await archive.saveSnapshot(takenAt, { ...tables, auditHeads }), newObjects, damaged };
}
