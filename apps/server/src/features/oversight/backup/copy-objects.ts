import pLimit from 'p-limit';
import type { BlobStore } from '../../../storage/blobs/blob-store';
import { DamagedDataError } from '../../../storage/crypto/seal';
import type { Progress } from './progress';

const AT_ONCE = 8;
const BATCH = 256;

/** Objects never change, so only a shorter copy, left by a run that was cut off, is ever replaced. */
export async function copyObject(from: BlobStore, to: BlobStore, key: string): Promise<boolean> {
  const [bytes, held] = await Promise.all([from.sizeOf(key), to.sizeOf(key)]);
  if (!bytes || (held ?? 0) >= bytes) return false;
  if (held !== null) await to.remove(key);
  try {
    await to.put(key, from.read(key, { start: 0, end: bytes }), bytes);
    return true;
  } catch (error) {
    // The part of an unfinished upload can go at any time. A stored file's parts are checked afterwards.
    if (error instanceof DamagedDataError) return false;
    throw error;
  }
}

/** Copies the objects that the other store lacks, and counts them. */
export async function copyObjects(from: BlobStore, to: BlobStore, progress: Progress): Promise<number> {
  const keys: string[] = [];
  for await (const key of from.list()) keys.push(key);
  const advance = progress('Copying files', keys.length);
  const limit = pLimit(AT_ONCE);
  let copied = 0;
  for (let start = 0; start < keys.length; start += BATCH) {
    const copies = keys
      .slice(start, start + BATCH)
      .map((key) => limit(() => copyObject(from, to, key)).finally(advance));
    copied += (await Promise.all(copies)).filter(Boolean).length;
  }
  return copied;
}
