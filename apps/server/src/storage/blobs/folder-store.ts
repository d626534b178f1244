import { randomUUID } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { type FileHandle, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type ByteRange, runsOf } from '../crypto/chunks';
import { sha256Of } from '../crypto/keyring';
import { DamagedDataError } from '../crypto/seal';
import { systemCodeOf } from '../../runtime/errors';
import { type BlobStore, WriteProbe } from './blob-store';
import { diskFull, flushFolder, freeBytesIn, makeFolder, nullIfMissing, replaceFile, requireRoom } from './durable';

const READ_BYTES = 1024 * 1024;
const WRITE_BYTES = 512 * 1024;
const WRITES_AT_ONCE = 4;
const NEW_FILE = constants.O_WRONLY | constants.O_CREAT | constants.O_EXCL | constants.O_DSYNC;
const SHARD = /^[0-9a-f]{2}$/;
const NOTES = 'notes';
const DRAFTS = 'drafts';

/** Earlier runs are flushed while later ones arrive, which leaves little to wait for after the last byte. */
async function writeAndFlush(file: FileHandle, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
  const writes: Promise<number>[] = [];
  for await (const run of runsOf(body, WRITE_BYTES)) {
    await writes.at(-WRITES_AT_ONCE);
    const write = file.writev(run, writes.length * WRITE_BYTES).then(({ bytesWritten }) => bytesWritten);
    // Its failure is thrown where it is awaited.
    write.catch(() => undefined);
    writes.push(write);
  }
  const written = (await Promise.all(writes)).reduce((sum, count) => sum + count, 0);
  // A filling disk cuts a write short without an error.
  if (written !== bytes) throw diskFull();
  // Windows has no O_DSYNC, and on macOS it stops at the drive's cache.
  await file.datasync();
}

export class FolderStore implements BlobStore {
  private readonly shards = new Map<string, Promise<void>>();
  private readonly probe = new WriteProbe(this);
  /** The size of the last object, if it did not fit. Removing it frees some room, but the disk is full all the same. */
  private refusedBytes = 0;

  private constructor(private readonly root: string) {}

  static async open(root: string): Promise<FolderStore> {
    await makeFolder(root);
    return new FolderStore(root);
  }

  async put(key: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
    const path = this.pathOf(key);
    await this.ensureShard(dirname(path));
    await this.writeNew(path, body, bytes);
  }

  /** `accept` is given the draft's bytes as the disk returns them, and rejects to keep the draft from its name. */
  async replace(
    key: string,
    body: AsyncIterable<Buffer>,
    bytes: number,
    accept?: (written: AsyncIterable<Buffer>) => Promise<void>,
  ): Promise<void> {
    const [path, draft] = [this.pathOf(key), join(this.root, DRAFTS, randomUUID())];
    await Promise.all([makeFolder(dirname(path)), makeFolder(dirname(draft))]);
    await this.writeNew(draft, body, bytes);
    try {
      await accept?.(createReadStream(draft, { highWaterMark: READ_BYTES }));
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
    await flushFolder(dirname(path));
  }

  /** Removes what interrupted calls of `replace` left. None may be under way. */
  clearDrafts(): Promise<void> {
    return rm(join(this.root, DRAFTS), { recursive: true, force: true });
  }

  async *read(key: string, { start, end }: ByteRange): AsyncGenerator<Buffer> {
    try {
      yield* createReadStream(this.pathOf(key), { start, end: end - 1, highWaterMark: READ_BYTES });
    } catch (error) {
      const isDamage = ['ENOENT', 'EIO'].includes(systemCodeOf(error));
      throw isDamage ? new DamagedDataError(`Stored object ${key} is missing or unreadable`) : error;
    }
  }

  remove(key: string): Promise<void> {
    return rm(this.pathOf(key), { force: true });
  }

  async *list(prefix = ''): AsyncGenerator<string> {
    const shards = (await readdir(this.root)).filter((name) => SHARD.test(name) && name.startsWith(prefix.slice(0, 2)));
    for (const shard of shards.sort()) {
      yield* (await readdir(join(this.root, shard))).filter((key) => key.startsWith(prefix)).sort();
    }
  }

  async sizeOf(key: string): Promise<number | null> {
    return (await nullIfMissing(stat(this.pathOf(key))))?.size ?? null;
  }

  async putNote(name: string, body: Buffer): Promise<void> {
    await this.ensureShard(join(this.root, NOTES));
    await replaceFile(join(this.root, NOTES, name), body);
  }

  getNote(name: string): Promise<Buffer | null> {
    return nullIfMissing(readFile(join(this.root, NOTES, name)));
  }

  async check(): Promise<void> {
    await requireRoom(this.root, this.refusedBytes);
    await this.probe.run();
  }

  /** Changes whenever an object is added or removed, by anyone. */
  async fingerprint(): Promise<string> {
    const shards = (await readdir(this.root)).filter((name) => SHARD.test(name)).sort();
    const times = await Promise.all(shards.map(async (name) => (await stat(join(this.root, name))).mtimeMs));
    return sha256Of(times.join());
  }

  freeBytes(): Promise<number> {
    return freeBytesIn(this.root);
  }

  private async writeNew(path: string, body: AsyncIterable<Buffer>, bytes: number): Promise<void> {
    let file: FileHandle | undefined;
    try {
      file = await open(path, NEW_FILE, 0o600);
      await Promise.all([writeAndFlush(file, body, bytes), flushFolder(dirname(path))]);
      this.refusedBytes = 0;
    } catch (error) {
      if (systemCodeOf(error) === 'ENOSPC') this.refusedBytes = bytes;
      this.probe.doubt();
      // The folder may have been removed.
      this.shards.clear();
      if (file) await rm(path, { force: true });
      throw error;
    } finally {
      await file?.close();
    }
  }

  private pathOf(key: string): string {
    return join(this.root, key.slice(0, 2), key);
  }

  private ensureShard(path: string): Promise<void> {
    const made =
      this.shards.get(path) ??
      makeFolder(path).catch((error: unknown) => {
        this.shards.delete(path);
        throw error;
      });
    this.shards.set(path, made);
    return made;
  }
}
