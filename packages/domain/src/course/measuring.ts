import { distance, type Point } from '../similarity';

export interface Line {
  from: Point;
  to: Point;
}

/** What a doctor drew on one photo, in fractions of the original. */
export interface Tracing {
  /** The original's width over its height. */
  aspectRatio: number;
  /** Two marks of a ruler in the photo, and how far apart they really are. */
  ruler: Line & { millimetres: number };
  length: Line | null;
  outline: Point[] | null;
}

/** An estimate: it holds for what lies flat in the ruler's plane, square to the lens. */
export interface MeasuredSize {
  lengthMm: number | null;
  areaMm2: number | null;
}

/** Of the photo's long edge. On a shorter stretch of ruler, a slip of the finger spoils every size. */
const SHORTEST_RULER = 0.05;

const inWidths = ({ x, y }: Point, aspectRatio: number): Point => ({ x, y: y / aspectRatio });

function span({ from, to }: Line, aspectRatio: number): number {
  return distance(inWidths(from, aspectRatio), inWidths(to, aspectRatio));
}

/** How wide the whole original is, at the ruler's distance. */
export function widthInMillimetres({ ruler, aspectRatio }: Pick<Tracing, 'ruler' | 'aspectRatio'>): number {
  return ruler.millimetres / span(ruler, aspectRatio);
}

export function rulerProblem(ruler: Line, aspectRatio: number): string | null {
  const isLongEnough = span(ruler, aspectRatio) * Math.min(1, aspectRatio) >= SHORTEST_RULER;
  return isLongEnough ? null : 'Choose two marks that are further apart on the ruler';
}

/** The shoelace formula. A finger that runs past its starting point adds next to nothing. */
function enclosedArea(outline: readonly Point[]): number {
  const twice = outline.reduce((sum, { x, y }, index) => {
    const next = outline[(index + 1) % outline.length] ?? { x, y };
    return sum + x * next.y - next.x * y;
  }, 0);
  return Math.abs(twice) / 2;
}

function crossing(first: Line, second: Line): boolean {
  const side = ({ from, to }: Line, { x, y }: Point): number =>
    (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  return side(first, second.from) * side(first, second.to) < 0 && side(second, first.from) * side(second, first.to) < 0;
}

/** A loop this large, against the whole, is a second lobe and not a slip of the finger. */
const LARGEST_STRAY_LOOP = 0.01;

/** An outline that crosses itself has no one area: a figure of eight would count one half against the other. */
export function outlineProblem(outline: readonly Point[]): string | null {
  const whole = enclosedArea(outline);
  const edges = outline.map((from, index) => ({ from, to: outline[(index + 1) % outline.length] ?? from }));
  for (const [start, edge] of edges.entries()) {
    for (const [end, other] of edges.entries()) {
      if (end <= start + 1 || !crossing(edge, other)) continue;
      const loop = outline.slice(start + 1, end + 1);
      const rest = [...outline.slice(end + 1), ...outline.slice(0, start + 1)];
      const isSlip = (part: readonly Point[]): boolean =>
        outline.length > 12 && enclosedArea(part) <= LARGEST_STRAY_LOOP * whole;
      if (!isSlip(loop) && !isSlip(rest)) return 'The outline crosses itself. Go round the edge once';
    }
  }
  return whole > 0 ? null : 'An outline needs three or more points round the edge';
}

export function measuredSize(tracing: Tracing): MeasuredSize {
  const { length, outline, aspectRatio } = tracing;
  const width = widthInMillimetres(tracing);
  return {
    lengthMm: length && span(length, aspectRatio) * width,
    areaMm2: outline && (enclosedArea(outline) / aspectRatio) * width ** 2,
  };
}

const rounded = (value: number): string => value.toFixed(value < 100 ? 1 : 0);

export function describeLength(millimetres: number): string {
  return `${rounded(millimetres)} mm`;
}

export function describeArea(squareMillimetres: number): string {
  return squareMillimetres < 100 ? `${rounded(squareMillimetres)} mm²` : `${rounded(squareMillimetres / 100)} cm²`;
}

/** Such as "12.4 cm² · 48.0 mm"; empty where only the ruler is marked. */
export function describeSize({ lengthMm, areaMm2 }: MeasuredSize): string {
  const parts = [areaMm2 !== null && describeArea(areaMm2), lengthMm !== null && describeLength(lengthMm)];
  return parts.filter(Boolean).join(' · ');
}
