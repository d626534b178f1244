import { createHash, type Hash, type KeyObject, sign } from 'node:crypto';
import { Readable } from 'node:stream';
import { ReadableStream as WebReadable } from 'node:stream/web';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { EXPORT_SEAL_BYTES } from '@clinic-photos/domain';
import { configure, ZipWriter } from '@zip.js/zip.js';
import { sealed } from './seal';

export const HASH_LIST = 'SHA256SUMS';
export const HASH_LIST_SIGNATURE = 'SHA256SUMS.sig';
const PIECE_BYTES = 256 * 1024;
/** Each holds a photo and its pictures in memory for as long as its reader takes. */
export const MAX_OPEN_EXPORTS = 4;

// The library writes two ZIPs at a time by default, so two slow readers would hold back every other export.
configure({ maxWorkers: MAX_OPEN_EXPORTS });

export type ZipContent = Buffer | { pieces: AsyncIterable<Buffer>; size: number };

export interface ZipEntry {
  path: string;
  content: ZipContent;
}

/** Encrypting is work for this thread, so other requests get a turn between pieces. */
async function* hashedPieces(content: ZipContent, hash: Hash): AsyncGenerator<Uint8Array> {
  for await (const piece of 'pieces' in content ? content.pieces : [content]) {
    hash.update(piece);
    for (let start = 0; start < piece.length; start += PIECE_BYTES) {
      await nextTurn();
      yield new Uint8Array(piece.subarray(start, start + PIECE_BYTES));
    }
  }
}

async function writeEntries(zip: ZipWriter<unknown>, entries: AsyncIterable<ZipEntry>, key: KeyObject): Promise<void> {
  async function add({ path, content }: ZipEntry): Promise<string> {
    const hash = createHash('sha256');
    // `Readable.toWeb` would end the process when the reader leaves in the middle of a file.
    const readable = WebReadable.from(hashedPieces(content, hash));
    const source = { readable: readable as ReadableStream, size: 'pieces' in content ? content.size : content.length };
    await zip.add(path, source);
    return `${hash.digest('hex')}  ${path}\n`;
  }

  const lines = [];
  for await (const entry of entries) lines.push(await add(entry));
  const list = Buffer.from(lines.join(''));
  await add({ path: HASH_LIST, content: list });
  await add({ path: HASH_LIST_SIGNATURE, content: sign(null, list, key) });
  await zip.close(new Uint8Array(EXPORT_SEAL_BYTES));
}

/** Streams the entries with their signed hash list, as fast as the reader takes them. A passphrase means AES-256. */
export function zipOf(entries: AsyncIterable<ZipEntry>, key: KeyObject, passphrase?: string): Readable {
  const pipe = new TransformStream<Uint8Array, Uint8Array>();
  const output = Readable.from(sealed(pipe.readable, key), { objectMode: false });
  // Photos do not compress.
  const zip = new ZipWriter(pipe.writable, { level: 0, password: passphrase, useWebWorkers: false });
  writeEntries(zip, entries, key).catch((error: Error) => {
    void pipe.writable.abort(error).catch(() => undefined);
    output.destroy(error);
  });
  return output;
}
