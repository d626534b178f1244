import type { ByteRange } from '../crypto/chunks';

/**
 * Immutable objects, already encrypted. A key is random, is written once, and means nothing until
 * the database lists it, so a store needs no rename, append or lock.
 */
export interface BlobStore {
  /** Resolves once all `bytes` would survive a power cut. If `body` throws, rejects with its error and keeps nothing. */
  put(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void>;
  /** Throws `DamagedDataError` when the object is missing. */
  read(key: string, range: ByteRange): AsyncIterable<Buffer>;
  /** Succeeds when the object is already gone. */
  remove(key: string): Promise<void>;
  /** The keys of the objects, in order. */
  list(prefix?: string): AsyncIterable<string>;
  /** Null when there is no such object. */
  sizeOf(key: string): Promise<number | null>;
  /** Replaces a small value, atomically and durably. Notes are not listed or swept. Names are `[a-z0-9-]+`. */
  putNote(name: string, body: Buffer): Promise<void>;
  getNote(name: string): Promise<Buffer | null>;
  /** Rejects when the store cannot take objects. */
  check(): Promise<void>;
}
