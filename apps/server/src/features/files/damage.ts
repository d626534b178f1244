import type { Media } from '@clinic-photos/domain';
import type { Storage } from '../../storage';
import type { BlobStore } from '../../storage/blobs/blob-store';
import { sealedLength } from '../../storage/crypto/chunks';
import type { Db, MediaKey } from '../../storage/db/schema';
import { findRecord, getRecord, saveRecord, selectWaiting } from '../../storage/records/store';
import type { Write } from '../../storage/writes/write';
import type { Writer } from '../../storage/writes/writer';
import { findUnsound, holdsWhole, isUndamaged, matchesHash, readObject, storedFiles } from './integrity';
import { getFile, listParts } from './store';
import { FileVault } from './vault';

/** The record says it too, since that is how a device that still holds the original hears of it. */
async function noteCondition(write: Write, mediaId: string, damaged: boolean): Promise<void> {
  const { db, clinicId } = write;
  const media = await getRecord(write, 'media', mediaId);
  if (Boolean(media.damaged) === damaged) return;
  await saveRecord(write, 'media', { ...media, damaged }, { changedAt: media.changedAt });
  await db.deleteFrom('damagedFiles').where('clinicId', '=', clinicId).where('mediaId', '=', mediaId).execute();
  if (damaged) await db.insertInto('damagedFiles').values({ clinicId, mediaId, foundAt: write.at }).execute();
}

/** The files that cannot be opened, leaving out those that a doctor has deleted. */
export function selectUnsafeFiles(db: Db, why: 'damaged' | 'lost'): ReturnType<typeof selectWaiting> {
  const damaged = db.selectFrom('damagedFiles').select('mediaId');
  return selectWaiting(db)
    .where('type', '=', 'media')
    .where('id', why === 'damaged' ? 'in' : 'not in', damaged);
}

/** Keeps the list of damaged files true: whoever reads a stored file through it corrects that file's entry. */
export class Damage {
  private readonly vault: FileVault;
  private readonly suspects = new Set<string>();

  constructor(
    private readonly storage: Storage,
    private readonly writer: Writer,
  ) {
    this.vault = new FileVault(storage.blobs, storage.keys);
  }

  /** Reads a stored file against its SHA-256, and says whether it is sound. */
  async check(media: Media): Promise<boolean> {
    const scope = { db: this.storage.db, clinicId: media.clinicId };
    // With no key, there is nothing that the right bytes could mend.
    if (!(await isUndamaged(getFile(scope, media.id)))) return false;
    const isSound = await matchesHash(scope, this.vault, media);
    if (isSound === Boolean(media.damaged)) {
      const operator = { clinicId: media.clinicId, userId: null, deviceId: null };
      await this.writer.write(operator, (write) => noteCondition(write, media.id, !isSound));
    }
    return isSound;
  }

  /** Checks the given files, or all, and gives those that are damaged. */
  survey(onChecked?: () => void, files = storedFiles(this.storage.db)): Promise<MediaKey[]> {
    return findUnsound(files, (media) => this.check(media), onChecked);
  }

  /** Checks, in the background, a file that someone failed to read. */
  suspect(file: MediaKey): void {
    if (this.suspects.has(file.mediaId)) return;
    this.suspects.add(file.mediaId);
    void this.survey(undefined, this.storedAmong([file]))
      // The next reader raises the suspicion again.
      .catch(() => undefined)
      .finally(() => this.suspects.delete(file.mediaId));
  }

  async *storedAmong(files: MediaKey[]): AsyncGenerator<Media> {
    for (const { clinicId, mediaId } of files) {
      const media = await findRecord({ db: this.storage.db, clinicId }, 'media', mediaId);
      if (media?.uploadState === 'stored') yield media;
    }
  }

  /** Puts a backup's sound objects in place of these files' damaged ones, and gives the files that remain damaged. */
  mendFrom(copies: BlobStore, files: MediaKey[]): Promise<MediaKey[]> {
    const { db, blobs } = this.storage;
    return findUnsound(this.storedAmong(files), async (media) => {
      const scope = { db, clinicId: media.clinicId };
      for (const part of await listParts(scope, media.id)) {
        const file = await getFile(scope, media.id);
        if (await holdsWhole(blobs, this.vault, file, part)) continue;
        if (!(await holdsWhole(copies, this.vault, file, part))) continue;
        await blobs.replace(part.objectKey, readObject(copies, part), sealedLength(part.bytes));
      }
      return this.check(media);
    });
  }
}
