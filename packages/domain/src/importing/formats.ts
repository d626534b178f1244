import { looksLikeDicom } from '../dicom';
import { viewOf } from '../dicom/elements';

/** A PDF's signature may stand anywhere in its first kilobyte. */
export const FILE_HEAD_BYTES = 1024;
export const PDF_TAIL_BYTES = 64 * 1024;

export type PictureFormat = 'jpeg' | 'png' | 'webp' | 'heic' | 'tiff' | 'bmp';
export type FileFormat = PictureFormat | 'pdf' | 'dicom';

// In order, since any file may quote a PDF's signature.
const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|(mif1|msf1)([^]{4}){1,12}hei[cx])/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['bmp', /^BM[^]{12}[\f(48l|]\0\0\0/],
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

/** Its pages form a chain, which a damaged file may close into a ring. The pages' own data is checked with the header. */
function tiffIsWhole(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  const little = bytes[0] === 0x49;
  const passed = new Set<number>();
  for (let link = 4; link + 4 <= bytes.length && !passed.has(link);) {
    passed.add(link);
    const page = view.getUint32(link, little);
    if (page === 0) return passed.size > 1;
    if (page + 2 > bytes.length) return false;
    link = page + 2 + 12 * view.getUint16(page, little);
  }
  return false;
}

const IS_WHOLE: Record<PictureFormat, (bytes: Uint8Array) => boolean> = {
  jpeg: jpegIsWhole,
  png: pngIsWhole,
  webp: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
  heic: heicIsWhole,
  tiff: tiffIsWhole,
  bmp: (bytes) => viewOf(bytes).getUint32(2, true) <= bytes.length,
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

const SYSTEM_FOLDER = /(^|\/)(\.[^/]*|__MACOSX|@eaDir|\$RECYCLE\.BIN|System Volume Information)\//i;
const SYSTEM_FILE = /(^|\/)(\.[^/]*|thumbs\.db|desktop\.ini|[^/]*\.(ctg|thm|xmp|aae|lrv))$/i;
const DISC_INDEX = /(^|\/)DICOMDIR(\.|;1|\.;1)?$/i;

/** What systems and cameras leave beside photos. Some of it, such as a bin's files and thumbnails, would pass for photos. */
export const isSystemFile = (path: string): boolean => SYSTEM_FOLDER.test(path) || SYSTEM_FILE.test(path);

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/') + 1);
export const fileNameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/**
 * Tells which of these paths lie on an X-ray disc, which has an index at its top. Its viewer brings icons, previews and
 * manuals, so only the DICOM files there are the patient's.
 */
export function discTester(paths: readonly string[]): (path: string) => boolean {
  const discs = [...new Set(paths.filter((path) => DISC_INDEX.test(path)).map(folderOf))];
  // A photo that was chosen together with an index, and with no folder, is not the viewer's.
  return (path) => path.includes('/') && discs.some((disc) => path.startsWith(disc));
}
