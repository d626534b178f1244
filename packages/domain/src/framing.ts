import type { AnnotationItem } from './records/annotation';
import { drawAnnotation, exportedPinSize } from './annotation-look';
import type { Matrix } from './records/comparison';
import { type Oriented, shownAlignment, shownItems, shownSize, toShown } from './course/orientation';
import type { Box, PhotoMark } from './drawing';
import {
  chain,
  inverse,
  movePoint,
  type PixelSize,
  pixelSizeOf,
  type Point,
  type Similarity,
  toSimilarity,
} from './similarity';

/** As much of a photo's record as drawing it needs. */
export interface Pictured extends Oriented {
  id: string;
  width: number | null;
  height: number | null;
}

export type PairOf<Each> = Record<'before' | 'after', Each>;

/** The part of a photo that shows. `placement` takes the shown photo's pixels, of which it has `size`, to the frame's. */
export interface Pane {
  size: PixelSize;
  frame: PixelSize;
  placement: Similarity;
}

/** A record that gives no size gets this frame, inside which its picture still keeps its own shape. */
const USUAL_SIZE: PixelSize = { width: 1600, height: 1200 };
const UNMOVED: Similarity = { a: 1, b: 0, x: 0, y: 0 };
/** The shared area's sides are sought among this many columns. */
const COLUMNS = 120;

export const originalSizeOf = (photo: Pictured): PixelSize => pixelSizeOf(photo) ?? USUAL_SIZE;
export const shownSizeOf = (photo: Pictured): PixelSize => shownSize(originalSizeOf(photo), photo);
export const longEdgeOf = ({ width, height }: PixelSize): number => Math.max(width, height);

/** From a photo's pixels to a frame's, with the two centres together. By default it just fits inside. */
export function centredIn(
  photo: PixelSize,
  frame: PixelSize,
  scale = Math.min(frame.width / photo.width, frame.height / photo.height),
): Similarity {
  return { a: scale, b: 0, x: (frame.width - photo.width * scale) / 2, y: (frame.height - photo.height * scale) / 2 };
}

export function cornersOf({ x = 0, y = 0, width, height }: PixelSize & Partial<Point>): Point[] {
  return [x, x + width].flatMap((across) => [y, y + height].map((down) => ({ x: across, y: down })));
}

export function boxAround(points: readonly Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Null where they do not meet. */
export function overlapOf(first: Box, second: Box): Box | null {
  const [x, y] = [Math.max(first.x, second.x), Math.max(first.y, second.y)];
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The largest upright box that lies in both photos, in the fixed one's pixels. */
function sharedArea(fixed: PixelSize, moved: PixelSize, placement: Similarity): Box | null {
  const back = inverse(placement);
  /** The stretch of one column that the moved photo covers. */
  function columnAt(x: number): { x: number; top: number; bottom: number } {
    const start = movePoint(back, { x, y: 0 });
    const limits = (at: number, slope: number, length: number): [number, number] => {
      if (Math.abs(slope) < 1e-9)
        return at > -1e-6 && at < length + 1e-6 ? [-Infinity, Infinity] : [Infinity, -Infinity];
      return slope > 0 ? [-at / slope, (length - at) / slope] : [(length - at) / slope, -at / slope];
    };
    const [across, down] = [limits(start.x, -back.b, moved.width), limits(start.y, back.a, moved.height)];
    return { x, top: Math.max(0, across[0], down[0]), bottom: Math.min(fixed.height, across[1], down[1]) };
  }

  const reach = overlapOf({ x: 0, y: 0, ...fixed }, boxAround(cornersOf(moved).map((at) => movePoint(placement, at))));
  if (!reach) return null;
  const columns = Array.from({ length: COLUMNS + 1 }, (_, step) => columnAt(reach.x + (reach.width * step) / COLUMNS));
  let largest: Box = { x: 0, y: 0, width: 0, height: 0 };
  // What the photos share is convex, so a box lies in it if its two sides do.
  for (const [index, left] of columns.entries()) {
    for (const right of columns.slice(index + 1)) {
      const y = Math.max(left.top, right.top);
      const [width, height] = [right.x - left.x, Math.min(left.bottom, right.bottom) - y];
      if (width * height > largest.width * largest.height) largest = { x: left.x, y, width, height };
    }
  }
  return largest.width > 0 ? largest : null;
}

export function wholePane(photo: Pictured): Pane {
  const size = shownSizeOf(photo);
  return { size, frame: size, placement: UNMOVED };
}

function cutTo({ size, placement }: Omit<Pane, 'frame'>, { x, y, width, height }: Box): Pane {
  return { size, frame: { width, height }, placement: chain(placement, { ...UNMOVED, x: -x, y: -y }) };
}

export interface PairFraming {
  /** Between the originals. */
  alignment: Matrix | null;
  /** One photo lies over the other, so they need one frame even without an alignment. */
  overlaid: boolean;
  wholePhotos: boolean;
}

/** Aligned photos share one frame: the area that both cover, or else one that holds the whole of each. */
export function framePair(pair: PairOf<Pictured>, { alignment, overlaid, wholePhotos }: PairFraming): PairOf<Pane> {
  const [before, after] = [wholePane(pair.before), wholePane(pair.after)];
  const shown = shownAlignment(alignment, pair.after, pair.before);
  if (!shown && !overlaid) return { before, after };
  const placement = shown
    ? toSimilarity(shown, after.size, before.size)
    : centredIn(after.size, before.size, longEdgeOf(before.size) / longEdgeOf(after.size));
  const around = boxAround([...cornersOf(before.size), ...cornersOf(after.size).map((at) => movePoint(placement, at))]);
  const frame = wholePhotos ? around : (sharedArea(before.size, after.size, placement) ?? around);
  return { before: cutTo(before, frame), after: cutTo({ ...after, placement }, frame) };
}

/** `window` is the part that a zoom shows, in fractions of the pane's frame. */
export function zoomedPane(pane: Pane, window: Box | undefined): Pane {
  if (!window) return pane;
  const { width, height } = pane.frame;
  return cutTo(pane, {
    x: window.x * width,
    y: window.y * height,
    width: window.width * width,
    height: window.height * height,
  });
}

/** From the shown photo's pixels to those of a box that has the pane's shape. */
export function placementIn(
  { frame, placement }: Pane,
  { x = 0, y = 0, width }: PixelSize & Partial<Point>,
): Similarity {
  return chain(placement, { a: width / frame.width, b: 0, x, y });
}

/** The pane and its marks, in a box of the pane's shape. */
export function drawPane(photo: Pictured, pane: Pane, clip: Box, items: readonly AnnotationItem[] = []): PhotoMark {
  const [{ size }, placement] = [pane, placementIn(pane, clip)];
  const overlay = drawAnnotation(shownItems(items, photo), {
    size,
    placement,
    frame: clip,
    pinSize: exportedPinSize(clip),
  });
  const orientation = { rotation: photo.rotation, flipped: photo.flipped };
  return { kind: 'photo', mediaId: photo.id, size, orientation, placement, clip, overlay };
}

/** Where a box in fractions of the original falls in a drawing, or null where it is cut off. */
export function boxInDrawing(box: Box, { size, orientation = {}, placement, clip }: PhotoMark): Box | null {
  const shown = cornersOf(box).map((corner) => toShown(corner, orientation));
  return overlapOf(
    boxAround(shown.map(({ x, y }) => movePoint(placement, { x: x * size.width, y: y * size.height }))),
    clip,
  );
}
