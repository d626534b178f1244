import { once } from 'node:events';
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import type { DicomSource } from '@clinic-photos/domain';
import type { ByteRange } from '../../../storage/crypto/chunks';

export type ReadRange = (range: ByteRange) => AsyncIterable<Buffer>;

/** A stored file as a worker sees it. The worker asks for ranges, so it needs no key and nobody holds the whole. */
export interface LentFile {
  size: number;
  port: MessagePort;
}

async function readOwned(read: ReadRange, range: ByteRange): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(range.end - range.start);
  let at = 0;
  for await (const piece of read(range)) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

/** A failure of storage is thrown as it is, and not as the worker's. */
export async function lendFile<Result>(
  size: number,
  read: ReadRange,
  use: (file: LentFile) => Promise<Result>,
): Promise<Result> {
  const { port1: ours, port2: port } = new MessageChannel();
  const failures: unknown[] = [];
  ours.on('message', (range: ByteRange) => {
    readOwned(read, range).then(
      (bytes) => ours.postMessage(bytes, [bytes.buffer]),
      (error: unknown) => {
        failures.push(error);
        ours.postMessage(null);
      },
    );
  });
  try {
    return await use({ size, port });
  } catch (error) {
    throw failures[0] ?? error;
  } finally {
    ours.close();
  }
}

/** Takes one read at a time. */
export function borrowedFile({ size, port }: LentFile): DicomSource {
  return {
    size,
    async read(start, length) {
      port.postMessage({ start, end: start + length } satisfies ByteRange);
      const [bytes] = (await once(port, 'message')) as [Uint8Array | null];
      if (!bytes) throw new Error('The file could not be read');
      return bytes;
    },
  };
}
