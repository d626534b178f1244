import { PREVIEW_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { DECODING_BUDGET_MB, reserveMemory } from '../../runtime/decoding-budget';

const MAX_INPUT_PIXELS = 120_000_000;
const MEGABYTE = 1_000_000;
/** What a decoder that works in strips holds: this much, and this many rows. */
const STRIPS = { bytes: 16 * MEGABYTE, rows: 512 };
const SIZES = {
  thumbnail: { edge: THUMBNAIL_LONG_EDGE, quality: 75 },
  preview: { edge: PREVIEW_LONG_EDGE, quality: 85 },
};

// The cache would keep decoded patient photos in memory, and none is ever read twice.
sharp.cache(false);
// Uploads reach only the decoders of ordinary photo formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`) });

// Each task holds an original in memory and one of Node's four pool threads, which disk writes need too.
const limit = pLimit(3);

export function rawBytesOf({ width, height, channels, depth }: Metadata): number {
  return width * height * channels * (depth === 'ushort' ? 2 : 1);
}

/** Only a baseline JPEG and a plain PNG are decoded in strips. A small file of another kind can need gigabytes. */
function decodingBytesOf(header: Metadata): number {
  const { format, isProgressive, chromaSubsampling, height } = header;
  const raw = rawBytesOf(header);
  const strips = STRIPS.bytes + raw * Math.min(STRIPS.rows / height, 1);
  // A progressive JPEG keeps two bytes for every sample, and subsampling leaves half of them.
  if (format === 'jpeg') return strips + (isProgressive ? raw * (chromaSubsampling === '4:2:0' ? 1 : 2) : 0);
  if (format === 'png') return strips + (isProgressive ? raw : 0);
  return strips + 3 * raw;
}

/**
 * Decodes a picture within the server's budget, upright and in sRGB. `extraBytes` is what `finish` holds beside the decoder. Null
 * where it is no picture that can be read, or needs more than the whole budget.
 */
export async function decodePicture(
  original: Buffer,
  finish: (picture: Sharp) => Sharp,
  extraBytes = 0,
): Promise<Buffer | null> {
  const open = (bytes: Uint8Array): Sharp =>
    sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS });
  const header = await open(original)
    .metadata()
    .catch(() => null);
  const megabytes = header ? (decodingBytesOf(header) + extraBytes) / MEGABYTE : Infinity;
  if (megabytes > DECODING_BUDGET_MB) return null;
  const mayNameColours = header?.format === 'jpeg' && header.exif && !header.icc;
  const source = mayNameColours
    ? (await import('@clinic-photos/domain/pictures')).withStatedColours(original)
    : original;
  const freeMemory = await reserveMemory(megabytes);
  return finish(open(source))
    .toBuffer()
    .catch(() => null)
    .finally(freeMemory);
}

/** An upright JPEG with no metadata, or null where the original cannot be decoded. */
export function reducePicture(size: keyof typeof SIZES, readOriginal: () => Promise<Buffer>): Promise<Buffer | null> {
  const { edge, quality } = SIZES[size];
  return limit(async () =>
    decodePicture(await readOriginal(), (picture) =>
      picture
        .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality, optimiseCoding: false }),
    ),
  );
}

/** As the picture is shown, upright. Null where it cannot be read. */
export function pictureSize(readOriginal: () => Promise<Buffer>): Promise<{ width: number; height: number } | null> {
  return limit(async () =>
    sharp(await readOriginal())
      .metadata()
      .then(
        ({ autoOrient }) => autoOrient,
        () => null,
      ),
  );
}
