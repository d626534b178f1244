import {
  alignmentProblem,
  centreOf,
  distance,
  fitSimilarity,
  shownSizeOf,
  storedAlignment,
  toMatrix,
  toStored,
} from '@clinic-photos/domain';
import type { CompareMode, ComparisonPicture, Fit, Pair, PairOf, Pane, PixelSize, Point } from '@clinic-photos/domain';
import { fitInside, windowOf } from '@/components/zoom/geometry';
import type { ZoomLayout, ZoomPose } from '@/components/zoom/geometry';
import type { Role } from './captions';

export const PANE_GAP = 4;
export const GRIP = 44;

/** Of a photo's long edge. Closer landmarks turn a slip of the finger into a large error. */
const MIN_LANDMARK_GAP = 0.05;

export const ratioOf = ({ frame }: Pane): number => frame.width / frame.height;

/** Whether two photos that are not aligned have lost a part to their shared frame. */
export const isCut = ({ before, after }: PairOf<Pane>): boolean =>
  [before, after].some(
    ({ size, placement: { a }, frame }) => size.width * size.height * a * a > 1.01 * frame.width * frame.height,
  );

/** Two boxes of equal height in a row, or of equal width in a stack, whichever shows more of the photos. */
export function layOutPanes(room: PixelSize, panes: PairOf<Pane>): PairOf<ZoomLayout> & { stacked: boolean } {
  const [before, after] = [ratioOf(panes.before), ratioOf(panes.after)];
  const height = Math.min(room.height, (room.width - PANE_GAP) / (before + after));
  const width = Math.min(room.width, (room.height - PANE_GAP) / (1 / before + 1 / after));
  const stacked = width ** 2 * (1 / before + 1 / after) > height ** 2 * (before + after);
  const lay = (ratio: number): ZoomLayout =>
    stacked
      ? { box: { width, height: width / ratio }, frame: { width: room.width, height: width / ratio } }
      : { box: { width: height * ratio, height }, frame: { width: height * ratio, height: room.height } };
  return { stacked, before: lay(before), after: lay(after) };
}

/** How far the dividing line moves. It stops short of the screen's edges, where a drag would be the system's. */
export const splitTravel = (room: PixelSize, box: PixelSize): number => Math.min(box.width, room.width - GRIP);

/** What the zoom leaves in sight of each photo, and where the slider stands in that. */
export function whatShows(
  room: PixelSize,
  panes: PairOf<Pane>,
  mode: CompareMode,
  pose: ZoomPose,
  slid: number,
): Pick<ComparisonPicture, 'windows' | 'position'> {
  if (mode === 'sideBySide') {
    const { before, after } = layOutPanes(room, panes);
    return { windows: { before: windowOf(pose, before), after: windowOf(pose, after) } };
  }
  const box = fitInside(room, ratioOf(panes.before));
  const window = windowOf(pose, { frame: room, box });
  const inSight = window.width * box.width * pose.scale;
  const position = mode === 'wipe' ? 0.5 + ((slid - 0.5) * splitTravel(room, box)) / inSight : slid;
  return { windows: { before: window, after: window }, position };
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
  const [before, after] = [shownSizeOf(pair.before), shownSizeOf(pair.after)];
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
    return { fit: null, problem: 'Choose two spots that are further apart' };
  const matrix = toMatrix(fit, after, before);
  const problem = alignmentProblem(matrix, after, before);
  if (problem) return { fit: null, problem };
  const anchor = toStored(centreOf(landmarks.after), pair.after);
  return { fit: { matrix: storedAlignment(matrix, pair.after, pair.before), basis: 'hand', anchor }, problem };
}
