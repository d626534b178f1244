import { PREVIEW_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);
const MAX_INPUT_PIXELS = 120_000_000;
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

export function isJpeg(bytes: Buffer): boolean {
  return bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

/** An upright JPEG with no metadata, or null where the original is not a picture that can be read. */
export function reducePicture(size: keyof typeof SIZES, readOriginal: () => Promise<Buffer>): Promise<Buffer | null> {
  const { edge, quality } = SIZES[size];
  return limit(async () =>
    sharp(await readOriginal(), { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality, optimiseCoding: false })
      .toBuffer()
      .catch(() => null),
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
