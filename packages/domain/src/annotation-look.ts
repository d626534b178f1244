import type { AnnotationItem } from './records/annotation';
import { type Box, type InkMark, type PathMark, setLines, widthInEms, wrapText } from './drawing';
import { movePoint, type PixelSize, type Point, scaleOf, type Similarity } from './similarity';

/** Of the photo's long edge, for a stroke that states none. */
export const USUAL_STROKE_WIDTH = 0.006;

const WHITE = '#FFFFFF';
const GROUND = '#1C1C1E';
const SHADOW = '#00000059';
const LABEL_EMS = 14;
const LABEL_LINES = 3;

export interface AnnotationLayout {
  /** The photo's own pixels. */
  size: PixelSize;
  /** From those to the drawing's. Pins and labels stay upright however it turns the photo. */
  placement: Similarity;
  /** The part of the drawing that shows, which labels keep inside. */
  frame: Box;
  /** A pin's diameter, which also sizes the labels. */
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
  // A line of no length still shows its round ends.
  const through = spots.length === 1 ? [...spots, ...spots] : spots;
  return { kind: 'path', path: `M${through.map(pair).join('L')}`, color, lineWidth };
}

function roundedBox({ x, y, width, height }: Box, radius: number, color: string): PathMark {
  const [r, across, down] = [radius, width - 2 * radius, height - 2 * radius].map(short) as [number, number, number];
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const sides = `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
  return { kind: 'path', path: `M${pair({ x: x + r, y })}${sides}Z`, color };
}

/** White on a dark core inside the chosen colour, which reads on any skin and with any colour. */
function pin(at: Point, number: number, color: string, diameter: number): InkMark[] {
  const size = diameter * (number < 10 ? 0.46 : number < 100 ? 0.38 : 0.28);
  return [
    disc(at, diameter * 0.5, WHITE),
    disc(at, diameter * 0.455, color),
    disc(at, diameter * 0.32, GROUND),
    { kind: 'text', text: `${number}`, x: at.x, y: at.y + size * 0.36, size, bold: true, centered: true, color: WHITE },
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
      const radius = pinSize * (number ? 0.68 : 0.38);
      layer.push(disc(at, radius, SHADOW), { ...disc(at, radius, WHITE), lineWidth: pinSize * 0.07 });
    }
    layer.push(...(number ? pin(at, number, item.color, pinSize) : label(at, item.text ?? '', item.color, layout)));
  }
  return [...layers.stroke, ...layers.label, ...layers.point];
}
