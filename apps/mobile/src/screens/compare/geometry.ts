import {
  alignmentProblem,
  centreOf,
  distance,
  fitSimilarity,
  pixelSizeOf,
  shownSize,
  storedAlignment,
  toMatrix,
  toStored,
} from '@clinic-photos/domain';
import type { Fit, Media, Pair, PixelSize, Point } from '@clinic-photos/domain';
import type { Role } from './captions';

export const PANE_GAP = 4;

/** A record that gives no size gets this frame, inside which its picture still keeps its own shape. */
const USUAL_SIZE: PixelSize = { width: 1600, height: 1200 };
/** Of a photo's long edge. Closer landmarks turn a slip of the finger into a large error. */
const MIN_LANDMARK_GAP = 0.05;

export const originalSize = (media: Media): PixelSize => pixelSizeOf(media) ?? USUAL_SIZE;
/** As it is shown. */
export const sizeOf = (media: Media): PixelSize => shownSize(originalSize(media), media);
export const ratioOf = (media: Media): number => sizeOf(media).width / sizeOf(media).height;

export interface PaneLayout extends Record<Role, PixelSize> {
  stacked: boolean;
}

/** Two frames of equal height in a row, or of equal width in a stack, whichever shows more of the photos. */
export function layOutPanes(room: PixelSize, ratios: Record<Role, number>): PaneLayout {
  const { before, after } = ratios;
  const height = Math.min(room.height, (room.width - PANE_GAP) / (before + after));
  const width = Math.min(room.width, (room.height - PANE_GAP) / (1 / before + 1 / after));
  const stacked = width ** 2 * (1 / before + 1 / after) > height ** 2 * (before + after);
  const frame = (ratio: number): PixelSize =>
    stacked ? { width, height: width / ratio } : { width: height * ratio, height };
  return { stacked, before: frame(before), after: frame(after) };
}

/** Up to two on each photo, in its fractions. */
export type Landmarks = Record<Role, readonly Point[]>;

/** Adds a landmark, or once there are two moves the nearer one. */
export function withLandmark(points: readonly Point[], at: Point): readonly Point[] {
  const [first, second] = points;
  if (!first || !second) return [...points, at];
  return distance(first, at) <= distance(second, at) ? [at, second] : [first, at];
}

/** Both are null until all four landmarks are placed. */
export function alignByLandmarks(landmarks: Landmarks, pair: Pair): { fit: Fit | null; problem: string | null } {
  const [before, after] = [sizeOf(pair.before), sizeOf(pair.after)];
  const inPixels = (points: readonly Point[], { width, height }: PixelSize): Point[] =>
    points.map(({ x, y }) => ({ x: x * width, y: y * height }));
  const [from1, from2] = inPixels(landmarks.after, after);
  const [to1, to2] = inPixels(landmarks.before, before);
  if (!from1 || !from2 || !to1 || !to2) return { fit: null, problem: null };

  const gap = (first: Point, second: Point, { width, height }: PixelSize): number =>
    distance(first, second) / Math.max(width, height);
  const fit = fitSimilarity([
    { from: from1, to: to1 },
    { from: from2, to: to2 },
  ]);
  if (!fit || Math.min(gap(from1, from2, after), gap(to1, to2, before)) < MIN_LANDMARK_GAP)
    return { fit: null, problem: 'Choose two landmarks that are further apart' };
  const matrix = toMatrix(fit, after, before);
  const problem = alignmentProblem(matrix, after, before);
  if (problem) return { fit: null, problem };
  const anchor = toStored(centreOf(landmarks.after), pair.after);
  return { fit: { matrix: storedAlignment(matrix, pair.after, pair.before), basis: 'hand', anchor }, problem };
}
