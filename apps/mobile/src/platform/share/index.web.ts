import type { Bytes } from '@clinic-photos/sync';
import { untilUnlocked } from '@/engine/lock';
import type { SaveFile, SaveStreamedFile } from './types';

export type { OutgoingFile } from './types';

const BATCH_BYTES = 8 * 1024 * 1024;

async function download(name: string, mimeType: string, parts: BlobPart[]): Promise<void> {
  await untilUnlocked();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  // The download holds the bytes from the click on.
  URL.revokeObjectURL(link.href);
}

export const saveFile: SaveFile = ({ name, mimeType, bytes }) => download(name, mimeType, [bytes]);

export const saveStreamedFile: SaveStreamedFile = async ({ name, mimeType, produce }) => {
  // A blob leaves the page's memory, and the browser moves large ones to disk.
  const blobs: Blob[] = [];
  const batch: Bytes[] = [];
  let batchBytes = 0;
  await produce((piece) => {
    batch.push(piece);
    batchBytes += piece.length;
    if (batchBytes < BATCH_BYTES) return;
    blobs.push(new Blob(batch.splice(0)));
    batchBytes = 0;
  });
  // A blob that found no room says so only when it is read.
  await Promise.all(blobs.map((blob) => blob.slice(-1).arrayBuffer())).catch((cause: unknown) => {
    throw new Error('The browser has no room for this file. Free some disk space, or leave private browsing.', {
      cause,
    });
  });
  await download(name, mimeType, [...blobs, ...batch]);
};
