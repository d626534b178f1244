import { randomBytes } from 'node:crypto';
import type { BlobStore } from '../../storage/blobs/blob-store';
import { type ByteRange, decryptChunks, encryptChunks, sealedLength } from '../../storage/crypto/chunks';
import { deriveKey, KEY_BYTES, type Keyring } from '../../storage/crypto/keyring';
import { DamagedDataError, seal, unseal } from '../../storage/crypto/seal';
import type { FilePart, FileRow, MediaKey, StoredObject } from '../../storage/db/schema';
import { type Attempt, newAttempt, newObjectKey, parseObjectKey } from './object-keys';

function nameOf({ clinicId, mediaId }: MediaKey): string {
  return `${clinicId}/${mediaId}`;
}

/** Encrypts a file's objects on their way to the blob store, and decrypts them on the way back. */
export class FileVault {
  constructor(
    private readonly blobs: BlobStore,
    private readonly keys: Pick<Keyring, 'fileKeys' | 'thumbnails'>,
    /** Told of a file that failed to read. */
    private readonly onDamage?: (file: MediaKey) => void,
  ) {}

  newWrappedKey(media: MediaKey): Buffer {
    return seal(this.keys.fileKeys, nameOf(media), randomBytes(KEY_BYTES));
  }

  sealThumbnail(media: MediaKey, jpeg: Buffer): Buffer {
    return seal(this.keys.thumbnails, nameOf(media), jpeg);
  }

  openThumbnail(media: MediaKey, sealed: Buffer): Buffer {
    return unseal(this.keys.thumbnails, nameOf(media), sealed);
  }

  /** Resolves once the object is durable. It is no part of the file until the database lists it. */
  async put(
    file: FileRow,
    plain: AsyncIterable<Buffer> | Iterable<Buffer>,
    bytes: number,
    objectKey = newObjectKey(newAttempt(file), 'made'),
  ): Promise<StoredObject> {
    await this.blobs.put(objectKey, encryptChunks(this.objectCipherKey(file, objectKey), plain), sealedLength(bytes));
    return { objectKey, bytes };
  }

  /**
   * Writes a damaged object again, as it first was. `plain` must be proven to be its own content: other bytes under the
   * same key and nonces would break the encryption.
   */
  rewrite(file: FileRow, { objectKey, bytes }: StoredObject, plain: AsyncIterable<Buffer>): Promise<void> {
    return this.blobs.replace(
      objectKey,
      encryptChunks(this.objectCipherKey(file, objectKey), plain),
      sealedLength(bytes),
    );
  }

  /** Reads a range across parts that are in order. */
  async *read(file: FileRow, parts: FilePart[], range: ByteRange): AsyncGenerator<Buffer> {
    let position = range.start;
    try {
      for (const { objectKey, start, bytes } of parts) {
        const end = Math.min(range.end, start + bytes);
        if (start > position || end <= position) continue;
        const within = { start: position - start, end: end - start };
        yield* decryptChunks(this.objectCipherKey(file, objectKey), bytes, within, (sealed) =>
          this.blobs.read(objectKey, sealed),
        );
        position = end;
      }
      if (position < range.end) throw new DamagedDataError('A part of a stored file is missing');
    } catch (error) {
      if (error instanceof DamagedDataError) this.onDamage?.(file);
      throw error;
    }
  }

  /** Throws `DamagedDataError` unless these bytes, from this store or another, are the object as it was written. */
  async authenticate(file: FileRow, { objectKey, bytes }: StoredObject, sealed: AsyncIterable<Buffer>): Promise<void> {
    const plain = decryptChunks(this.objectCipherKey(file, objectKey), bytes, { start: 0, end: bytes }, () => sealed);
    while (!(await plain.next()).done);
  }

  async readWhole(file: FileRow, parts: FilePart[], bytes: number): Promise<Buffer> {
    const pieces: Buffer[] = [];
    for await (const piece of this.read(file, parts, { start: 0, end: bytes })) pieces.push(piece);
    return Buffer.concat(pieces);
  }

  /** For objects that no database has ever listed. One that cannot be removed only wastes space. */
  async discard(objects: StoredObject[]): Promise<void> {
    await Promise.allSettled(objects.map(({ objectKey }) => this.blobs.remove(objectKey)));
  }

  /** Removes the parts of an attempt that the database no longer lists, under the end-part rule of object-keys.ts. */
  async discardAttempt({ prefix }: Attempt): Promise<void> {
    const keys: string[] = [];
    for await (const key of this.blobs.list(prefix)) keys.push(key);
    if (keys.some((key) => parseObjectKey(key)?.role !== 'part')) return;
    for (const key of keys) await this.blobs.remove(key);
  }

  // Two tries at one part may hold different bytes, so each object gets its own key from the file's.
  private objectCipherKey(file: FileRow, objectKey: string): Buffer {
    return deriveKey(unseal(this.keys.fileKeys, nameOf(file), file.wrappedKey), objectKey);
  }
}
