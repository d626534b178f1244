import { type Media, UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { ApiError, OfflineError } from '../errors';
import { type Send, TRANSFER_TIMEOUT_MS } from '../net/transport';
import type { Bytes } from '../ports';
import type { FilePart } from '../storage/parts';

const SLOWEST_BYTES_PER_MS = 30;
const RANGE_BYTES = 4 * UPLOAD_PART_BYTES;

export type RemoteFile = Pick<Media, 'id' | 'bytes' | 'sha256'>;

export function copyName({ id }: Pick<Media, 'id'>, path: string): string {
  return `${id}.${path.replace(/[^A-Za-z0-9-]/g, '.')}`;
}

export function requireSound(isSound: boolean): void {
  if (!isSound) throw new OfflineError('The file was damaged on its way here. Try again.');
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof ApiError && error.status === 404) return null;
  throw error;
}

/** It starts as a JPEG and has the end marker, which some encoders follow with more. */
export function isWholeJpeg(bytes: Bytes): boolean {
  let end = bytes.length - 1;
  while (end > 2 && !(bytes[end - 1] === 0xff && bytes[end] === 0xd9)) end--;
  return bytes[0] === 0xff && bytes[1] === 0xd8 && end > 2;
}

export async function downloadWhole(send: Send, file: RemoteFile, path: string): Promise<Bytes> {
  const timeoutMs = TRANSFER_TIMEOUT_MS + (path === 'content' ? file.bytes / SLOWEST_BYTES_PER_MS : 0);
  return (await send({ path: `/media/${file.id}/${path}`, timeoutMs })).bytes;
}

export async function downloadRange(send: Send, file: RemoteFile, start: number, end: number): Promise<Bytes> {
  const { bytes } = await send({
    path: `/media/${file.id}/content`,
    headers: { range: `bytes=${start}-${end - 1}` },
    timeoutMs: TRANSFER_TIMEOUT_MS + (end - start) / SLOWEST_BYTES_PER_MS,
  });
  requireSound(bytes.length === end - start);
  return bytes;
}

/** Gives an original's parts, asked for in order, holding one range at a time. The last comes only if the hash matches. */
export function checkedParts(send: Send, file: RemoteFile): (part: FilePart) => Promise<Bytes> {
  const hash = sha256.create();
  let range: Bytes = new Uint8Array();
  return async ({ start, end }) => {
    const within = start % RANGE_BYTES;
    if (within === 0) range = await downloadRange(send, file, start, Math.min(start + RANGE_BYTES, file.bytes));
    const plain = range.subarray(within, within + end - start);
    hash.update(plain);
    if (end === file.bytes) requireSound(bytesToHex(hash.digest()) === file.sha256);
    return plain;
  };
}
