import { distance, MAX_OUTLINE_POINTS, outlineProblem, rulerProblem } from '@clinic-photos/domain';
import type { Line, PixelSize, Point, Tracing } from '@clinic-photos/domain';

export type Tool = 'ruler' | 'length' | 'outline';

/** A tracing that is still being made. Points are fractions of the original. */
export interface Draft extends Record<Tool, readonly Point[]> {
  millimetres: number | null;
}

/** In points on the screen. */
const TRACE_SPACING = 3;

const ends = (line: Line | null): Point[] => (line ? [line.from, line.to] : []);
const lineOf = ([from, to]: readonly Point[]): Line | null => (from && to ? { from, to } : null);

export function draftOf(tracing: Tracing | undefined): Draft {
  if (!tracing) return { ruler: [], length: [], outline: [], millimetres: null };
  const { ruler, length, outline } = tracing;
  return { ruler: ends(ruler), length: ends(length), outline: outline ?? [], millimetres: ruler.millimetres };
}

const apart = (first: Point, second: Point, { width, height }: PixelSize): number =>
  distance({ x: first.x * width, y: first.y * height }, { x: second.x * width, y: second.y * height });

/** The index of the nearest point within `reach`, where `shown` is the original's size on the screen; or -1. */
export function nearest(points: readonly Point[], at: Point, shown: PixelSize, reach = Infinity): number {
  const gaps = points.map((point) => apart(point, at, shown));
  const least = Math.min(...gaps);
  return least <= reach ? gaps.indexOf(least) : -1;
}

export const withMoved = (points: readonly Point[], index: number, to: Point): Point[] =>
  points.map((point, at) => (at === index ? to : point));

/** A tap adds a point. Once a line has both its ends, it moves the nearer one. */
export function withTap(points: readonly Point[], tool: Tool, at: Point, shown: PixelSize): readonly Point[] {
  if (tool === 'outline') return points.length < MAX_OUTLINE_POINTS ? [...points, at] : points;
  return points.length < 2 ? [...points, at] : withMoved(points, nearest(points, at, shown), at);
}

/** An outline that is full drops every other point, and so can go on. */
export function withTrace(points: readonly Point[], to: Point, shown: PixelSize): readonly Point[] {
  const last = points.at(-1);
  if (last && apart(last, to, shown) < TRACE_SPACING) return points;
  return [...(points.length < MAX_OUTLINE_POINTS ? points : points.filter((_point, at) => at % 2 === 0)), to];
}

/** The tracing so far, and what keeps it from being saved. */
export function finish(draft: Draft, aspectRatio: number): { tracing: Tracing | null; problem: string | null } {
  const [marks, { millimetres }] = [lineOf(draft.ruler), draft];
  const scaleProblem = marks && rulerProblem(marks, aspectRatio);
  if (!marks || !millimetres || scaleProblem) return { tracing: null, problem: scaleProblem };
  const problem = draft.outline.length > 2 ? outlineProblem(draft.outline) : null;
  const outline = draft.outline.length > 2 && !problem ? [...draft.outline] : null;
  return { tracing: { aspectRatio, ruler: { ...marks, millimetres }, length: lineOf(draft.length), outline }, problem };
}
