import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags, type IncludeTagsOptions } from 'exifreader';
import { imageSize } from 'image-size';
import { concatBytes } from '../bytes';
import { viewOf } from '../dicom/elements';
import type { PictureFormat } from './formats';
import type { PictureHeader } from './inspect';
import { tiffAsBmp, tiffPage } from './tiff';

const domParser = new DOMParser({ onError: onErrorStopParsing });

function readTags(bytes: Uint8Array, includeTags: IncludeTagsOptions): ExpandedTags {
  try {
    return ExifReader.load(bytes, { expanded: true, includeTags, domParser });
  } catch {
    // Broken metadata does not spoil a picture. The doctor is asked for its date.
    return {};
  }
}

/** A camera set to Adobe RGB embeds no profile. By the DCF standard it leaves the space open, and names rule R03. */
function isUntaggedAdobeRgb({ exif, icc }: ExpandedTags): boolean {
  const space = exif?.ColorSpace?.value;
  if (!exif || space === 1 || Object.keys(icc ?? {}).length > 0) return false;
  const [greenX = 0, divisor = 1] = [exif.PrimaryChromaticities?.value[2] ?? []].flat();
  return space === 2 || exif.InteroperabilityIndex?.value[0] === 'R03' || Math.abs(greenX / divisor - 0.21) < 0.005;
}

/** PNG advises the form of e-mail, `5 Mar 2026 09:15:00 +0100`, and many programs write EXIF's. */
function pngTime(written: string | undefined): string | undefined {
  const time = written && /[a-z]{3}/i.test(written) ? Date.parse(written) : NaN;
  return Number.isNaN(time) ? written : new Date(time).toISOString();
}

/** Reads a picture's header without decoding it, and throws where there is none. */
export function readPictureHeader(bytes: Uint8Array, format: PictureFormat): PictureHeader {
  const { width, height } = format === 'tiff' ? tiffPage(bytes) : imageSize(bytes);
  const tags = readTags(bytes, { exif: true, icc: true, xmp: true, iptc: true, png: true });
  const { exif, icc, xmp, iptc, pngText } = tags;
  type Tag = { description: string } | undefined;
  const written = (date: Tag, rest?: Tag, between = ''): string | undefined =>
    date && [date.description.trim(), rest?.description].join(between);
  const stated = (texts: (string | undefined)[]): string[] => texts.flatMap((text) => text || []);
  return {
    pixels: width * height,
    takenAt: stated([
      written(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal),
      written(xmp?.DateTimeOriginal),
      written(xmp?.DateCreated),
      written(iptc?.['Date Created'], iptc?.['Time Created'], ' '),
      written(exif?.DateTimeDigitized, exif?.OffsetTimeDigitized),
      written(xmp?.DateTimeDigitized),
      written(xmp?.CreateDate),
      written(iptc?.['Digital Creation Date'], iptc?.['Digital Creation Time'], ' '),
      pngTime(written(pngText?.['Creation Time'])),
    ]),
    savedAt: stated([written(exif?.DateTime, exif?.OffsetTime), written(xmp?.ModifyDate)]),
    isDisplayP3: /\bP3\b/.test(icc?.['ICC Description']?.description ?? ''),
    needsCopy: format === 'tiff' || (format === 'jpeg' && isUntaggedAdobeRgb(tags)),
  };
}

/** Four letters, or a number in 32 bits with the high byte first. */
function packed(...fields: (string | number)[]): Uint8Array {
  const bytes = new Uint8Array(fields.length * 4);
  for (const [index, field] of fields.entries()) {
    if (typeof field === 'number') viewOf(bytes).setInt32(index * 4, field);
    else bytes.set(new TextEncoder().encode(field), index * 4);
  }
  return bytes;
}

/** An ICC profile of Adobe RGB (1998), from its published primaries adapted to D50, and its gamma of 563/256. */
function adobeRgbProfile(): Uint8Array {
  const fixed = (...values: number[]): number[] => values.map((value) => Math.round(value * 0x10000));
  const white = fixed(0.9642, 1, 0.82491);
  const gamma = packed('curv', 0, 1, 563 << 16);
  const tags = Object.entries({
    desc: packed('desc', 0, 12, 'Wide', ' RGB', ' 98', ...new Array<number>(20).fill(0)),
    cprt: packed('text', 0, 'None', 0),
    wtpt: packed('XYZ ', 0, ...white),
    rXYZ: packed('XYZ ', 0, ...fixed(0.60974, 0.31111, 0.01947)),
    gXYZ: packed('XYZ ', 0, ...fixed(0.20528, 0.62567, 0.06087)),
    bXYZ: packed('XYZ ', 0, ...fixed(0.14919, 0.06322, 0.74457)),
    ...{ rTRC: gamma, gTRC: gamma, bTRC: gamma },
  });
  const header = new Uint8Array(128);
  let size = header.length + 4 + 12 * tags.length;
  const table = tags.map(([name, { length }]) => packed(name, (size += length) - length, length));
  header.set(packed(size, 0, 0x02100000, 'mntr', 'RGB ', 'XYZ ', 0, 0, 0, 'acsp', 0, 0, 0, 0, 0, 0, 0, ...white));
  return concatBytes([header, packed(tags.length), ...table, ...tags.map(([, data]) => data)]);
}

/** The JPEG with a profile of under 64 KB in it, after the segments that have to come first. */
export function withProfile(jpeg: Uint8Array, profile: Uint8Array): Uint8Array<ArrayBuffer> {
  let at = 2;
  while (jpeg[at] === 0xff && [0xe0, 0xe1].includes(jpeg[at + 1] ?? 0)) at += 2 + viewOf(jpeg).getUint16(at + 2);
  const name = new TextEncoder().encode('ICC_PROFILE\0\x01\x01');
  const marker = packed(0xffe20000 + 2 + name.length + profile.length);
  return concatBytes([jpeg.subarray(0, at), marker, name, profile, jpeg.subarray(at)]);
}

/** Decoders heed only a profile, and would understate the redness in a JPEG that names Adobe RGB in EXIF alone. */
export function withStatedColours(jpeg: Uint8Array): Uint8Array {
  return isUntaggedAdobeRgb(readTags(jpeg, { exif: true, icc: true })) ? withProfile(jpeg, adobeRgbProfile()) : jpeg;
}

/** For a picture whose header says `needsCopy`: a file that every browser and phone decodes, in its true colours. */
export function decodableCopy(bytes: Uint8Array, format: PictureFormat): Uint8Array {
  return format === 'tiff' ? tiffAsBmp(bytes) : withStatedColours(bytes);
}
