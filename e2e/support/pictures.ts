import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../../scripts/bootstrap/run.js';

/** A file's path, or its bytes. */
export type Picture = string | Buffer;

const SHARED_DATA = path.join(ROOT, '..', 'shared', 'data');
export const hasSharedData = existsSync(SHARED_DATA);
export const NO_SHARED_DATA = 'the public test files in ../shared/data are absent';

export function sharedFile(name: string): string {
  return path.join(SHARED_DATA, name);
}

/** A JPEG of coloured discs, the same for a seed and unlike any other seed's. */
export function generatedPhoto(seed: number, width = 1280, height = 960): Promise<Buffer> {
  let state = seed + 1;
  const next = (limit: number): number => (state = (state * 48271) % 2147483647) % limit;
  const discs = Array.from(
    { length: 150 },
    (_, index) =>
      `<circle cx="${next(400)}" cy="${next(300)}" r="${next(index < 30 ? 90 : 12) + 3}" fill="rgb(${next(256)},${next(256)},${next(256)})"/>`,
  );
  const frame = `width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${discs.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#888' }).jpeg().toBuffer();
}

/** How far two pictures are apart once cropped to 4:3: about 0 for the same scene, and up to 255. */
export async function pictureDistance(first: Picture, second: Picture): Promise<number> {
  const reduce = (picture: Picture): Promise<Buffer> =>
    sharp(picture).autoOrient().resize(16, 12).removeAlpha().raw().toBuffer();
  const [a, b] = await Promise.all([reduce(first), reduce(second)]);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b.readUInt8(index)), 0) / a.length;
}
