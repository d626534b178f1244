import sharp from 'sharp';
import { type Drawing, moved, seededRandom } from './svg';

const PIXELS_PER_UNIT = 2;

export interface Photograph {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** Renders a drawing as a hand-held camera would see it: each seed shifts, turns and lights it a little differently. */
export async function photograph({ width, height, background, body }: Drawing, seed: number): Promise<Photograph> {
  const random = seededRandom(seed);
  const wobble = (reach: number): number => (random() - 0.5) * 2 * reach;
  const [x, y] = [width / 2, height / 2];
  const hand = `translate(${x + wobble(18)} ${y + wobble(14)}) rotate(${wobble(3.5)}) scale(${1.02 + wobble(0.04)}) translate(${-x} ${-y})`;
  const size = { width: width * PIXELS_PER_UNIT, height: height * PIXELS_PER_UNIT };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${width} ${height}">${moved(hand, body)}</svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .flatten({ background })
    .linear(1 + wobble(0.03))
    .jpeg({ quality: 88 })
    .toBuffer();
  return { jpeg, ...size };
}
