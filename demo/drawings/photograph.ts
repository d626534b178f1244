import { movePoint, type Point } from '@clinic-photos/domain';
import sharp from 'sharp';
import { type Drawing, moved, seededRandom } from './svg';

const PIXELS_PER_UNIT = 2;

export interface Photograph {
  jpeg: Buffer;
  width: number;
  height: number;
  /** Where a point of the drawing ended up, in fractions of the photo. */
  place: (point: Point) => Point;
}

/** Renders a drawing as a hand-held camera would see it: each seed shifts, turns and lights it a little differently. */
export async function photograph({ width, height, background, body }: Drawing, seed: number): Promise<Photograph> {
  const random = seededRandom(seed);
  const wobble = (reach: number): number => (random() - 0.5) * 2 * reach;
  const [x, y] = [width / 2, height / 2];
  const [shift, turn, scale] = [
    { x: x + wobble(18), y: y + wobble(14) },
    (wobble(3.5) * Math.PI) / 180,
    1.02 + wobble(0.04),
  ];
  const [a, b] = [scale * Math.cos(turn), scale * Math.sin(turn)];
  const held = { a, b, ...movePoint({ a, b, ...shift }, { x: -x, y: -y }) };
  const hand = `matrix(${[a, b, -b, a, held.x, held.y].join(' ')})`;
  const place = (point: Point): Point => ({
    x: movePoint(held, point).x / width,
    y: movePoint(held, point).y / height,
  });
  const size = { width: width * PIXELS_PER_UNIT, height: height * PIXELS_PER_UNIT };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${width} ${height}">${moved(hand, body)}</svg>`;
  const jpeg = await sharp(Buffer.from(svg))
    .flatten({ background })
    .linear(1 + wobble(0.03))
    .jpeg({ quality: 88 })
    .toBuffer();
  return { jpeg, ...size, place };
}
