import { latestDateOnEarth, localInstant } from './dates';
import { looksLikeDicom } from './dicom';
import { viewOf } from './dicom/elements';
import { instantSchema } from './fields';

export const MAX_IMPORT_FILES = 500;
/** A PDF's signature may stand anywhere in its first kilobyte. */
export const FILE_HEAD_BYTES = 1024;
export const PDF_TAIL_BYTES = 64 * 1024;

export type PictureFormat = 'jpeg' | 'png' | 'webp' | 'heic';
export type FileFormat = PictureFormat | 'pdf' | 'dicom';

// In order, since any file may quote a PDF's signature.
const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|(mif1|msf1)([^]{4}){1,12}hei[cx])/],
  ['pdf', /^(?!PK)[^]*%PDF-\d/],
];

const asText = (bytes: Uint8Array): string => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** From a file's first bytes, since its name may have no extension or the wrong one. */
export function fileFormatOf(head: Uint8Array): FileFormat | null {
  // First, since the 128 bytes before its signature may hold another format's.
  if (looksLikeDicom(head)) return 'dicom';
  const text = asText(head.subarray(0, FILE_HEAD_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0] ?? null;
}

function jpegIsWhole(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  let at = 2;
  // Past the headers, whose own small picture has an end mark too, to the start of the scan.
  while (at + 4 <= bytes.length && !(bytes[at] === 0xff && bytes[at + 1] === 0xda)) {
    at += bytes[at] === 0xff && bytes[at + 1] !== 0xff ? 2 + view.getUint16(at + 2) : 1;
  }
  for (let end = bytes.length - 1; end > at; end -= 1) {
    if (bytes[end] === 0xd9 && bytes[end - 1] === 0xff) return true;
  }
  return false;
}

function pngIsWhole(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  for (let at = 8; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (asText(bytes.subarray(at + 4, at + 8)) === 'IEND') return true;
  }
  return false;
}

function heicIsWhole(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = view.getUint32(at);
    // 1 says that a 64-bit length follows, and 0 that the box runs to the end of the file.
    const length = stated === 1 ? view.getUint32(at + 8) * 2 ** 32 + view.getUint32(at + 12) : stated;
    if (asText(bytes.subarray(at + 4, at + 8)) === 'mdat') return at + length <= bytes.length;
    at += Math.max(8, length);
  }
  return false;
}

const IS_WHOLE: Record<PictureFormat, (bytes: Uint8Array) => boolean> = {
  jpeg: jpegIsWhole,
  png: pngIsWhole,
  webp: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
  heic: heicIsWhole,
};

/** Decoders fill the missing part of a truncated picture with grey, and say nothing. */
export function pictureIsWhole(format: PictureFormat, bytes: Uint8Array): boolean {
  return IS_WHOLE[format](bytes);
}

/** A PDF has an end mark after each revision, so the last one must have no object after it. */
export function pdfIsWhole(tail: Uint8Array): boolean {
  const [afterLastMark, ...earlier] = asText(tail).split('%%EOF').reverse();
  return earlier.length > 0 && !/\d\s+obj\b/.test(afterLastMark ?? '');
}

/**
 * The instant that a file states, from a date and perhaps a time, such as EXIF's `2027:01:06 23:30:00`.
 * With no offset it is read on this device's clock. Null where it is missing, impossible or in the future.
 */
export function statedInstant(written: string | undefined, offset: string | undefined, now: number): string | null {
  const parts = /^(\d{4})\D?(\d\d)\D?(\d\d)(?:\D(\d\d):(\d\d)(?::(\d\d))?)?/.exec(written?.trim() ?? '');
  if (!parts) return null;
  const [, year, month, day, hour = '00', minute = '00', second = '00'] = parts;
  const date = `${year}-${month}-${day}`;
  const wallClock = `${date}T${hour}:${minute}:${second}.000`;
  const isInstant = (zone: string): boolean => instantSchema.safeParse(wallClock + zone).success;
  if (!isInstant('Z') || date < '1900' || date > latestDateOnEarth(now)) return null;
  return wallClock + (offset && isInstant(offset) ? offset : localInstant(Date.parse(wallClock)).slice(-6));
}
