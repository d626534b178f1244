import type { BlobStore } from '../../../storage/blobs/blob-store';
import type { FolderStore } from '../../../storage/blobs/folder-store';
import { sealedLength } from '../../../storage/crypto/chunks';
import { DamagedDataError } from '../../../storage/crypto/seal';
import type { Db } from '../../../storage/db/schema';
import type { Storage } from '../../../storage';
import { holdsWhole, isUndamaged, readObject } from '../../files/integrity';
import { getFile } from '../../files/store';
import { FileVault } from '../../files/vault';
import type { Part } from './archive';

/** Fills a backup's objects from the live store. A copy gets its name only once it has been read back and decrypted. */
export class Copies {
  written = 0;
  private readonly db: Db;
  private readonly live: BlobStore;
  private readonly vault: FileVault;

  constructor(
    { db, blobs, keys }: Storage,
    private readonly store: FolderStore,
  ) {
    this.db = db;
    this.live = blobs;
    this.vault = new FileVault(blobs, keys);
  }

  /** Says whether the backup holds the part afterwards. `check` is how a copy that is already there is judged. */
  ensure(part: Part, check: 'size' | 'content'): Promise<boolean> {
    return isUndamaged(this.copyUnlessHeld(part, check));
  }

  private async copyUnlessHeld(part: Part, check: 'size' | 'content'): Promise<void> {
    const { store, vault } = this;
    const bytes = sealedLength(part.bytes);
    const hasSize = (await store.sizeOf(part.objectKey)) === bytes;
    if (hasSize && check === 'size') return;
    const file = await getFile({ db: this.db, clinicId: part.clinicId }, part.mediaId);
    if (hasSize && (await holdsWhole(store, vault, file, part))) return;
    // The store would take a source that is cut short for a full disk.
    if (((await this.live.sizeOf(part.objectKey)) ?? 0) < bytes) throw new DamagedDataError('An object is cut short');
    await store.replace(part.objectKey, readObject(this.live, part), bytes, (draft) =>
      vault.authenticate(file, part, draft),
    );
    this.written++;
  }
}
