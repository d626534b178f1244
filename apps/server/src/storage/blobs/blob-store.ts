import type { ByteRange } from '../crypto/chunks';

/**
 * Immutable objects, already encrypted. A key is random, is written once, and means nothing until
 * the database lists it, so a store needs no append or lock.
 */
export interface BlobStore {
  /** Resolves once all `bytes` would survive a power cut. If `body` throws, rejects with its error and keeps nothing. */
  put(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void>;
  /** Puts the right bytes in place of a damaged or missing object. A reader finds the old or the new, never a part. */
  replace(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void>;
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
  /** Absent where the store does not tell. */
  freeBytes?(): Promise<number>;
}

const PROBE_EVERY_MS = 5000;

/** Only a write shows that a store takes writes. Anyone can ask for a check, so one that passed is trusted for a while. */
export class WriteProbe {
  private passedAt = -Infinity;

  constructor(private readonly store: BlobStore) {}

  async run(): Promise<void> {
    if (performance.now() - this.passedAt < PROBE_EVERY_MS) return;
    await this.store.putNote('health', Buffer.from('This note shows that the store takes writes.\n'));
    this.passedAt = performance.now();
  }

  doubt(): void {
    this.passedAt = -Infinity;
  }
}
