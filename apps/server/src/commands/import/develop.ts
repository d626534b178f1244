import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { type DicomLibraries, type ImportedFile, ImportProblem, type Inspector } from '@clinic-photos/domain';
import { PHOTO_LONG_EDGE, type PictureFacts } from '@clinic-photos/domain';
import * as pictures from '@clinic-photos/domain/pictures';
import pLimit from 'p-limit';
import { Inflate } from 'pako';
import sharp from 'sharp';
import { decodePicture } from '../../features/files/pictures';
import { reserveMemory } from '../../runtime/decoding-budget';

const PHOTO_QUALITY = 92;
const MOST_AT_ONCE = 16;
const LARGE_BYTES = 12 * 1024 * 1024;
const NODE_POOL_THREADS = Number(process.env.UV_THREADPOOL_SIZE) || 4;
/** What the decoders that are not sharp's hold for each pixel. */
const UNPACKING_BYTES = 10;

// These are the operator's own files, and this process serves no uploads.
sharp.unblock({ operation: ['VipsForeignLoadTiffBuffer'] });
// Each picture takes one thread of Node's pool, and shares its work among the remaining cores.
sharp.concurrency(Math.ceil(availableParallelism() / NODE_POOL_THREADS));

export const INSPECTOR: Inspector = {
  maxMegapixels: 120,
  loadPictures: async () => pictures,
  // The package does not declare its ES build as one, so Node is given the other.
  loadDicomLibraries: async () => ({
    dcmjs: createRequire(import.meta.url)('dcmjs') as DicomLibraries['dcmjs'],
    Inflate,
  }),
};

const anyFile = pLimit(Math.min(MOST_AT_ONCE, availableParallelism() * 2));
const largeFile = pLimit(2);

/** Keeps every core busy, with few enough files in memory. */
export function inTurn<Result>({ size }: { size: number }, work: () => Promise<Result>): Promise<Result> {
  return size > LARGE_BYTES ? largeFile(() => anyFile(work)) : anyFile(work);
}

export interface DiskFile extends ImportedFile {
  place: string;
}

export function diskFile(place: string, path: string, size: number): DiskFile {
  return {
    ...{ place, path, size },
    async read(offset, length) {
      const handle = await open(place);
      const { buffer, bytesRead } = await handle
        .read(Buffer.allocUnsafeSlow(length), 0, length, offset)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
    async sha256() {
      const hash = createHash('sha256');
      await pipeline(createReadStream(place, { highWaterMark: 1024 * 1024 }), hash);
      return hash.digest('hex');
    },
  };
}

async function displayP3Profile(): Promise<Buffer | undefined> {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } });
  return (await sharp(await dot.withIccProfile('p3').jpeg().toBuffer()).metadata()).icc;
}

/** sharp decodes neither HEIC nor BMP, so they reach it as a JPEG of the highest quality. */
async function unpack(bytes: Buffer, { format, isDisplayP3, pixels }: PictureFacts): Promise<Buffer> {
  const freeMemory = await reserveMemory((pixels * UNPACKING_BYTES) / 1e6);
  try {
    const { width, height, data } =
      format === 'heic'
        ? await (await import('heic-decode')).default({ buffer: bytes })
        : (await import('bmp-ts')).decode(bytes, { toRGBA: true });
    const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer();
    const profile = isDisplayP3 && (await displayP3Profile());
    return profile ? Buffer.from(pictures.withProfile(jpeg, profile).buffer) : jpeg;
  } finally {
    freeMemory();
  }
}

/** What the app makes of a picture too: an upright JPEG in sRGB, of a photo's size and with no metadata. */
export async function develop({ place }: DiskFile, facts: PictureFacts): Promise<Buffer> {
  const bytes = await readFile(place);
  const source = ['heic', 'bmp'].includes(facts.format) ? await unpack(bytes, facts).catch(() => null) : bytes;
  const jpeg =
    source &&
    (await decodePicture(source, (picture) =>
      picture
        .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: PHOTO_QUALITY, optimiseCoding: false }),
    ));
  if (!jpeg) throw new ImportProblem('This picture is damaged, or needs too much memory to be opened.');
  return jpeg;
}
