import { UPLOAD_PART_BYTES } from '@clinic-photos/domain';

export interface FilePart {
  /** The name that the part is sealed under, the same in the outbox and in the cache. */
  name: string;
  start: number;
  end: number;
}

/** The parts of a file that cover the bytes from `from` up to `to`. */
export function partsOf(fileName: string, fileBytes: number, from = 0, to = fileBytes): FilePart[] {
  const parts: FilePart[] = [];
  for (let index = Math.floor(from / UPLOAD_PART_BYTES); index * UPLOAD_PART_BYTES < Math.min(to, fileBytes); index++) {
    const start = index * UPLOAD_PART_BYTES;
    parts.push({ name: `${fileName}.${index}`, start, end: Math.min(start + UPLOAD_PART_BYTES, fileBytes) });
  }
  return parts;
}

export function originalName(mediaId: string): string {
  return `${mediaId}.content`;
}
