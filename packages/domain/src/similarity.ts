import type { Matrix } from './records/comparison';

export interface Point {
  x: number;
  y: number;
}

export interface PixelSize {
  width: number;
  height: number;
}

/**
 * A shift, a turn and a uniform scale, and by its form nothing else: (px, py) goes to
 * (a·px − b·py + x, b·px + a·py + y).
 */
export interface Similarity extends Point {
  a: number;
  b: number;
}

/** A point, and where it should end up. */
export interface Match {
  from: Point;
  to: Point;
}

/** How far a matrix may be from a similarity. It covers the rounding of a reduced picture's size. */
const WARP_TOLERANCE = 0.004;
const MAX_ALIGNMENT_SCALE = 8;

export function movePoint({ a, b, x, y }: Similarity, point: Point): Point {
  return { x: a * point.x - b * point.y + x, y: b * point.x + a * point.y + y };
}

/** Does `first`, and then `second`. */
export function chain(first: Similarity, second: Similarity): Similarity {
  const { a, b } = second;
  return { a: a * first.a - b * first.b, b: b * first.a + a * first.b, ...movePoint(second, first) };
}

export function inverse({ a, b, x, y }: Similarity): Similarity {
  const back = { a: a / (a * a + b * b), b: -b / (a * a + b * b), x: 0, y: 0 };
  return { ...back, ...movePoint(back, { x: -x, y: -y }) };
}

export function scaleOf({ a, b }: Similarity): number {
  return Math.hypot(a, b);
}

/** Clockwise, in radians. */
export function turnOf({ a, b }: Similarity): number {
  return Math.atan2(b, a);
}

export function distance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function centreOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

/** The least-squares fit, which is exact for two matches. Null where the points all coincide. */
export function fitSimilarity(matches: readonly Match[]): Similarity | null {
  const source = centreOf(matches.map(({ from }) => from));
  const target = centreOf(matches.map(({ to }) => to));
  let [dot, cross, spread] = [0, 0, 0];
  for (const { from, to } of matches) {
    const [fx, fy, tx, ty] = [from.x - source.x, from.y - source.y, to.x - target.x, to.y - target.y];
    dot += fx * tx + fy * ty;
    cross += fx * ty - fy * tx;
    spread += fx * fx + fy * fy;
  }
  if (spread === 0) return null;
  const turn = { a: dot / spread, b: cross / spread, x: 0, y: 0 };
  const turned = movePoint(turn, source);
  return { ...turn, x: target.x - turned.x, y: target.y - turned.y };
}

/** From a similarity between two pictures' pixels to a matrix between their fractions. */
export function toMatrix({ a, b, x, y }: Similarity, from: PixelSize, to: PixelSize): Matrix {
  return [
    (a * from.width) / to.width,
    (-b * from.height) / to.width,
    x / to.width,
    (b * from.width) / to.height,
    (a * from.height) / to.height,
    y / to.height,
  ];
}

function inPixels([a, b, c, d, e, f]: Matrix, from: PixelSize, to: PixelSize): Matrix {
  return [
    (a * to.width) / from.width,
    (b * to.width) / from.height,
    c * to.width,
    (d * to.height) / from.width,
    (e * to.height) / from.height,
    f * to.height,
  ];
}

/** The nearest similarity between the pictures' pixels. Whatever is drawn through it cannot be warped. */
export function toSimilarity(matrix: Matrix, from: PixelSize, to: PixelSize): Similarity {
  const [a, b, x, d, e, y] = inPixels(matrix, from, to);
  return { a: (a + e) / 2, b: (d - b) / 2, x, y };
}

/** Null where the record does not say. */
export function pixelSizeOf({ width, height }: { width: number | null; height: number | null }): PixelSize | null {
  return width && height ? { width, height } : null;
}

/** Why the matrix may not be used to lay one photo on the other, or null. */
export function alignmentProblem(matrix: Matrix, from: PixelSize | null, to: PixelSize | null): string | null {
  if (!from || !to) return 'An alignment needs the width and height of both photos';
  const [a, b, , d, e] = inPixels(matrix, from, to);
  const similarity = toSimilarity(matrix, from, to);
  if (!(Math.hypot(a - e, b + d) <= 2 * WARP_TOLERANCE * scaleOf(similarity)))
    return 'An alignment may only shift, turn and scale a photo evenly';
  const scale = (scaleOf(similarity) * from.width) / to.width;
  if (scale > MAX_ALIGNMENT_SCALE || scale < 1 / MAX_ALIGNMENT_SCALE)
    return `An alignment may scale a photo by up to ${MAX_ALIGNMENT_SCALE} times`;
  const centre = movePoint(similarity, { x: from.width / 2, y: from.height / 2 });
  const reach = (Math.hypot(from.width, from.height) * scaleOf(similarity) + Math.hypot(to.width, to.height)) / 2;
  return distance(centre, { x: to.width / 2, y: to.height / 2 }) < reach
    ? null
    : 'An alignment must leave the photos overlapping';
}
