import type { ByteRange } from '../../storage/crypto/chunks';
import { invalidInput } from '../../runtime/errors';

/** The bytes that an upload's `Content-Range` says it holds. */
export function parseContentRange(header: string, fileBytes: number): ByteRange {
  const [, first, last, total] = /^bytes (\d+)-(\d+)\/(\d+)$/i.exec(header)?.map(Number) ?? [];
  if (first === undefined || last === undefined) throw invalidInput('Content-Range must read "bytes first-last/total"');
  if (total !== fileBytes || first > last || last >= total) {
    throw invalidInput(`Content-Range must name a part of this file's ${fileBytes} bytes`);
  }
  return { start: first, end: last + 1 };
}

/** The one range that a download asks for; it is empty when past the end. Null means the whole file. */
export function parseRange(header: string | undefined, fileBytes: number): ByteRange | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: last ? Math.min(Number(last) + 1, fileBytes) : fileBytes };
  return last ? { start: Math.max(fileBytes - Number(last), 0), end: fileBytes } : null;
}
