import type { AnnotationItem } from '../records/annotation';
import type { Matrix } from '../records/comparison';
import type { PixelSize, Point } from '../similarity';

export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

/**
 * How a photo is shown: mirrored left to right if flipped, and then turned clockwise. Whatever is stored about a photo
 * (marks, pins, measurements, alignments) stays in fractions of the original.
 */
export interface Oriented {
  rotation?: Rotation | null;
  flipped?: boolean | null;
}

const TURNS: Record<Rotation, Matrix> = {
  0: [1, 0, 0, 0, 1, 0],
  90: [0, -1, 1, 1, 0, 0],
  180: [-1, 0, 1, 0, -1, 1],
  270: [0, 1, 0, -1, 0, 1],
};
const MIRROR: Matrix = [-1, 0, 1, 0, 1, 0];

/** `inner` first, then `outer`. */
function compose([a, b, c, d, e, f]: Matrix, [g, h, i, j, k, l]: Matrix): Matrix {
  return [a * g + b * j, a * h + b * k, a * i + b * l + c, d * g + e * j, d * h + e * k, d * i + e * l + f];
}

const apply = ([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point => ({ x: a * x + b * y + c, y: d * x + e * y + f });
const turned = (degrees: number): Rotation => ((degrees + 360) % 360) as Rotation;

function showing({ rotation, flipped }: Oriented): Matrix {
  const turn = TURNS[rotation ?? 0];
  return flipped ? compose(turn, MIRROR) : turn;
}

function storing({ rotation, flipped }: Oriented): Matrix {
  const turnBack = TURNS[turned(-(rotation ?? 0))];
  return flipped ? compose(MIRROR, turnBack) : turnBack;
}

export const isAsTaken = ({ rotation, flipped }: Oriented): boolean => !rotation && !flipped;
export const isSideways = ({ rotation }: Oriented): boolean => rotation === 90 || rotation === 270;

export const toShown = (stored: Point, photo: Oriented): Point => apply(showing(photo), stored);
export const toStored = (shown: Point, photo: Oriented): Point => apply(storing(photo), shown);

export function shownSize(size: PixelSize, photo: Oriented): PixelSize {
  return isSideways(photo) ? { width: size.height, height: size.width } : size;
}

/** The shown picture's width over its height, or null where the record gives no size. */
export function shownShape(photo: Oriented & { width: number | null; height: number | null }): number | null {
  const { width, height } = photo;
  if (!width || !height) return null;
  return isSideways(photo) ? height / width : width / height;
}

/** Turns what is shown a quarter clockwise, or with -1 the other way. */
export function afterTurn({ rotation, flipped }: Oriented, quarters = 1): { rotation: Rotation; flipped: boolean } {
  return { rotation: turned((rotation ?? 0) + 90 * quarters), flipped: !!flipped };
}

/** Mirrors what is shown from left to right, however it has been turned. */
export function afterFlip({ rotation, flipped }: Oriented): { rotation: Rotation; flipped: boolean } {
  return { rotation: turned(-(rotation ?? 0)), flipped: !flipped };
}

export function shownItems(items: readonly AnnotationItem[], photo: Oriented): readonly AnnotationItem[] {
  if (isAsTaken(photo)) return items;
  return items.map((item) => ({
    ...item,
    ...toShown(item, photo),
    points: item.points?.map(([x, y]) => {
      const shown = toShown({ x, y }, photo);
      return [shown.x, shown.y];
    }),
  }));
}

/** An alignment between the originals, as one between the shown photos. Null where a later flip has undone it. */
export function shownAlignment(stored: Matrix | null, after: Oriented, before: Oriented): Matrix | null {
  if (!stored) return null;
  const shown = compose(showing(before), compose(stored, storing(after)));
  const [a, b, , d, e] = shown;
  return a * e - b * d > 0 ? shown : null;
}

export function storedAlignment(shown: Matrix, after: Oriented, before: Oriented): Matrix {
  return compose(storing(before), compose(shown, showing(after)));
}

/** In the order that SVG and a canvas take. */
export type Transform = [a: number, b: number, c: number, d: number, e: number, f: number];

/** From the original's pixels to the shown picture's. */
export function orientingTransform(original: PixelSize, photo: Oriented): Transform {
  const [a, b, c, d, e, f] = showing(photo);
  const { width, height } = shownSize(original, photo);
  return [a, d, b, e, c * width, f * height];
}
