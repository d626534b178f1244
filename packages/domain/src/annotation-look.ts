import type { AnnotationItem } from './records/annotation';
import { type Box, type InkMark, type PathMark, setLines, widthInEms, wrapText } from './drawing';
import { distance, movePoint, type PixelSize, type Point, scaleOf, type Similarity } from './similarity';

/** Of the photo's long edge, for a stroke that states none. */
export const USUAL_STROKE_WIDTH = 0.006;

const WHITE = '#FFFFFF';
const GROUND = '#1C1C1E';
const SHADOW = '#00000059';
const LABEL_EMS = 14;
const LABEL_LINES = 3;
/** Radii, as shares of the pin size. */
const PIN = { dot: 0.16, number: 0.27 };
/** From a point to the places for its number, in the order tried: close to it, then further off. */
const NUMBER_SIDES = [0.48, 0.95].flatMap((reach) =>
  [-45, -135, 45, 135, -90, 0, 180, 90]
    .map((degrees) => (degrees * Math.PI) / 180)
    .map((angle) => ({ x: reach * Math.cos(angle), y: reach * Math.sin(angle) })),
);

export interface AnnotationLayout {
  /** The photo's own pixels. */
  size: PixelSize;
  /** From those to the drawing's. Pins and labels stay upright however it turns the photo. */
  placement: Similarity;
  /** The part of the drawing that shows, which labels keep inside. */
  frame: Box;
  /** About the width of a point with its number. It also sizes the labels. */
  pinSize: number;
  /** The index of an item to ring. */
  highlighted?: number | null;
}

export const exportedPinSize = ({ width, height }: PixelSize): number => Math.max(width, height) / 28;

/** Each item's number: points count from 1 in the order that they were placed, and other marks have none. */
export function pointNumbers(items: readonly AnnotationItem[]): (number | null)[] {
  let count = 0;
  return items.map(({ type }) => (type === 'point' ? ++count : null));
}

/** The spots that an item passes through, in fractions of the photo. */
export function spotsOf({ type, x, y, points }: AnnotationItem): Point[] {
  return type === 'stroke' && points?.length ? points.map(([x, y]) => ({ x, y })) : [{ x, y }];
}

const short = (value: number): number => Math.round(value * 100) / 100;
const pair = ({ x, y }: Point): string => `${short(x)} ${short(y)}`;

function disc({ x, y }: Point, radius: number, color: string): PathMark {
  const [left, right] = [pair({ x: x - radius, y }), pair({ x: x + radius, y })];
  // Arcs shorter than their chord grow to fit it, so rounding cannot flatten the circle.
  return { kind: 'path', path: `M${left}A.01 .01 0 0 0 ${right}A.01 .01 0 0 0 ${left}Z`, color };
}

function line(spots: readonly Point[], lineWidth: number, color: string): PathMark {
  // A canvas leaves out a line of no length, so a dot gets the least that shows its round ends.
  const through = spots.length === 1 ? [...spots, ...spots.map(({ x, y }) => ({ x: x + 0.02, y }))] : spots;
  return { kind: 'path', path: `M${through.map(pair).join('L')}`, color, lineWidth };
}

function roundedBox({ x, y, width, height }: Box, radius: number, color: string): PathMark {
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(short) as [number, number, number];
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const sides = `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
  return { kind: 'path', path: `M${pair({ x: x + r, y })}${sides}Z`, color };
}

/** The first side of a point where its number covers least of the other points and numbers, and stays in the frame. */
function placeNumber(at: Point, taken: readonly Point[], { frame, pinSize }: AnnotationLayout): Point {
  const [room, edge] = [2 * PIN.number * pinSize, PIN.number * pinSize];
  const near = taken.filter((other) => distance(at, other) < 3 * room);
  const sides = NUMBER_SIDES.map(({ x, y }) => ({ x: at.x + x * pinSize, y: at.y + y * pinSize }));
  const crowding = sides.map(({ x, y }) => {
    const isInside = Math.min(x - frame.x, y - frame.y, frame.x + frame.width - x, frame.y + frame.height - y) >= edge;
    return near.reduce((sum, other) => sum + Math.max(0, room - distance({ x, y }, other)), isInside ? 0 : 2 * room);
  });
  return sides[crowding.indexOf(Math.min(...crowding))] ?? at;
}

/** A small dot on the exact spot, and beside it the number: white on dark, which reads on any skin. */
function pin(at: Point, beside: Point, number: number, color: string, pinSize: number): InkMark[] {
  const size = pinSize * (number < 10 ? 0.42 : number < 100 ? 0.36 : 0.26);
  const [x, y] = [beside.x, beside.y + size * 0.36];
  return [
    line([at, beside], pinSize * 0.05, color),
    disc(beside, pinSize * PIN.number, GROUND),
    { kind: 'text', text: `${number}`, x, y, size, bold: true, centered: true, color: WHITE },
    disc(at, pinSize * PIN.dot, WHITE),
    disc(at, pinSize * PIN.dot * 0.72, color),
  ];
}

/** A dot on the exact spot, with its words above it, or below where there is no room. */
function label(at: Point, text: string, color: string, { frame, pinSize }: AnnotationLayout): InkMark[] {
  const dot = [disc(at, pinSize * 0.2, WHITE), disc(at, pinSize * 0.15, color)];
  const cutOff = at.x < frame.x - 1 || at.x > frame.x + frame.width + 1;
  if (text.trim() === '' || cutOff) return dot;
  const size = pinSize * 0.43;
  const all = wrapText(text.trim().replace(/\s+/g, ' '), Math.min(LABEL_EMS, frame.width / size - 2));
  const lines = all
    .slice(0, LABEL_LINES)
    .map((each, row) => (row === LABEL_LINES - 1 && all[row + 1] ? `${each}…` : each));
  const style = { size, bold: true, centered: true, color: WHITE };
  const [rim, inset, stem] = [pinSize * 0.06, size * 0.25, pinSize * 0.55];
  const width = (Math.max(...lines.map(widthInEms)) + 0.8) * size;
  const height = setLines(lines, style, { x: 0, y: 0 }).bottom + 2 * inset;
  const above = at.y - stem - height - rim >= frame.y;
  const x = Math.max(frame.x + rim, Math.min(at.x - width / 2, frame.x + frame.width - width - rim));
  const y = above ? at.y - stem - height : at.y + stem;
  return [
    line([at, { x: at.x, y: y + height / 2 }], rim, color),
    roundedBox({ x: x - rim, y: y - rim, width: width + 2 * rim, height: height + 2 * rim }, size / 2 + rim, color),
    roundedBox({ x, y, width, height }, size / 2, GROUND),
    ...setLines(lines, style, { x: x + width / 2, y: y + inset }).marks,
    ...dot,
  ];
}

/** How marks look, for the editor, the overlays and every export. Strokes lie lowest and pins on top. */
export function drawAnnotation(items: readonly AnnotationItem[], layout: AnnotationLayout): InkMark[] {
  const { size, placement, pinSize, highlighted } = layout;
  const longEdge = Math.max(size.width, size.height) * scaleOf(placement);
  const place = ({ x, y }: Point): Point => movePoint(placement, { x: x * size.width, y: y * size.height });
  const numbers = pointNumbers(items);
  const taken = items.filter(({ type }) => type === 'point').map(place);
  const layers: Record<AnnotationItem['type'], InkMark[]> = { stroke: [], label: [], point: [] };

  for (const [index, item] of items.entries()) {
    const layer = layers[item.type];
    const ringed = index === highlighted;
    if (item.type === 'stroke') {
      const spots = spotsOf(item).map(place);
      const width = (item.width || USUAL_STROKE_WIDTH) * longEdge;
      const edge = ringed ? line(spots, width + pinSize / 4, WHITE) : line(spots, width * 1.35, SHADOW);
      layer.push(edge, line(spots, width, item.color));
      continue;
    }
    const at = place(item);
    const number = numbers[index];
    if (ringed) {
      const radius = pinSize * 0.38;
      layer.push(disc(at, radius, SHADOW), { ...disc(at, radius, WHITE), lineWidth: pinSize * 0.07 });
    }
    if (!number) {
      layer.push(...label(at, item.text ?? '', item.color, layout));
      continue;
    }
    const beside = placeNumber(at, taken, layout);
    taken.push(beside);
    layer.push(...pin(at, beside, number, item.color, pinSize));
  }
  return [...layers.stroke, ...layers.label, ...layers.point];
}
