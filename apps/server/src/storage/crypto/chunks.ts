import { createCipheriv } from 'node:crypto';
import { CIPHER, DamagedDataError, decrypt, NONCE_BYTES, TAG_BYTES } from './seal';

export const CHUNK_BYTES = 64 * 1024;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

/** From `start` up to, and not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

// A key encrypts one object, once, so a chunk's index is a safe nonce, and pins the chunk to its place.
function nonceOf(index: number): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(index, NONCE_BYTES - 4);
  return nonce;
}

/** Regroups a stream into runs of `size` bytes (the last may be shorter), without copying. */
export async function* runsOf(
  source: AsyncIterable<Buffer> | Iterable<Buffer>,
  size: number,
): AsyncGenerator<Buffer[]> {
  let run: Buffer[] = [];
  let room = size;
  for await (let piece of source) {
    while (piece.length >= room) {
      yield [...run, piece.subarray(0, room)];
      piece = piece.subarray(room);
      run = [];
      room = size;
    }
    if (piece.length > 0) run.push(piece);
    room -= piece.length;
  }
  if (run.length > 0) yield run;
}

export async function* encryptChunks(
  key: Buffer,
  plain: AsyncIterable<Buffer> | Iterable<Buffer>,
): AsyncGenerator<Buffer> {
  let index = 0;
  for await (const run of runsOf(plain, CHUNK_BYTES)) {
    const cipher = createCipheriv(CIPHER, key, nonceOf(index++));
    for (const piece of run) yield cipher.update(piece);
    cipher.final();
    yield cipher.getAuthTag();
  }
}

export function sealedLength(plainBytes: number): number {
  return plainBytes + Math.ceil(plainBytes / CHUNK_BYTES) * TAG_BYTES;
}

/** Decrypts a range of an object of `plainBytes`, reading only the chunks that hold it. */
export async function* decryptChunks(
  key: Buffer,
  plainBytes: number,
  { start, end }: ByteRange,
  readSealed: (range: ByteRange) => AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let index = Math.floor(start / CHUNK_BYTES);
  let position = index * CHUNK_BYTES;
  const sealed = readSealed({
    start: index * SEALED_CHUNK_BYTES,
    end: Math.min(Math.ceil(end / CHUNK_BYTES) * SEALED_CHUNK_BYTES, sealedLength(plainBytes)),
  });
  for await (const run of runsOf(sealed, SEALED_CHUNK_BYTES)) {
    const plain = decrypt(key, nonceOf(index++), run.length === 1 && run[0] ? run[0] : Buffer.concat(run));
    yield plain.subarray(Math.max(start - position, 0), end - position);
    position += plain.length;
  }
  if (position < end) throw new DamagedDataError('A stored file is cut short');
}
