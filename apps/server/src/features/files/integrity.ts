import { createHash } from 'node:crypto';
import type { Media } from '@clinic-photos/domain';
import { DamagedDataError } from '../../storage/crypto/seal';
import type { Db, MediaKey, Scope } from '../../storage/db/schema';
import { Refusal } from '../../runtime/errors';
import { listRecords } from '../../storage/records/store';
import type { Storage } from '../../storage';
import { findPreview, getFile, listParts } from './store';
import { FileVault } from './vault';

const AT_ONCE = 8;

type IsSound = (scope: Scope, media: Media) => Promise<boolean>;

/** The stored files, of every clinic, that fail a check. */
export async function findUnsoundFiles(db: Db, isSound: IsSound, onChecked?: () => void): Promise<MediaKey[]> {
  const unsound: MediaKey[] = [];
  for (const { id: clinicId } of await db.selectFrom('clinics').select('id').execute()) {
    const scope = { db, clinicId };
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await listRecords(scope, 'media', { cursor, limit: AT_ONCE });
      const checks = items
        .filter((media) => media.uploadState === 'stored')
        .map(async (media) => {
          if (!(await isSound(scope, media))) unsound.push({ clinicId, mediaId: media.id });
          onChecked?.();
        });
      await Promise.all(checks);
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
  return unsound;
}

/** False where stored bytes, or the rows that list them, are missing or altered. */
function unlessDamaged(check: Promise<boolean>): Promise<boolean> {
  return check.catch((error: unknown) => {
    if (error instanceof DamagedDataError || error instanceof Refusal) return false;
    throw error;
  });
}

export function matchesHash(scope: Scope, vault: FileVault, { id, bytes, sha256 }: Media): Promise<boolean> {
  async function check(): Promise<boolean> {
    const hash = createHash('sha256');
    const content = vault.read(await getFile(scope, id), await listParts(scope, id), { start: 0, end: bytes });
    for await (const piece of content) hash.update(piece);
    return hash.digest('hex') === sha256;
  }
  return unlessDamaged(check());
}

/** Reads every stored original, and gives those that are missing or do not match their SHA-256. */
export function findDamagedFiles({ db, blobs, keys }: Storage, onChecked?: () => void): Promise<MediaKey[]> {
  const vault = new FileVault(blobs, keys);
  return findUnsoundFiles(db, (scope, media) => matchesHash(scope, vault, media), onChecked);
}

/** The files whose kept preview no longer opens. */
export function findDamagedPreviews({ db, blobs, keys }: Storage, onChecked?: () => void): Promise<MediaKey[]> {
  const vault = new FileVault(blobs, keys);
  const opens: IsSound = async (scope, { id }) => {
    const preview = await findPreview(scope, id);
    if (preview) await vault.readWhole(await getFile(scope, id), [{ ...preview, start: 0 }], preview.bytes);
    return true;
  };
  return findUnsoundFiles(db, (scope, media) => unlessDamaged(opens(scope, media)), onChecked);
}
