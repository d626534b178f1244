import { distance, MAX_STROKE_POINTS, spotsOf } from '@clinic-photos/domain';
import type { AnnotationItem, PixelSize, Point } from '@clinic-photos/domain';
import { insidePicture } from '@/components/zoom/geometry';

/** Finer than a pixel of the largest photo. */
const STEPS = 10_000;
/** In points on the screen. */
const STROKE_SPACING = 2;

/** The nearest spot of the photo, as it is stored. */
export function storedSpot(at: Point): Point {
  const { x, y } = insidePicture(at);
  return { x: Math.round(x * STEPS) / STEPS, y: Math.round(y * STEPS) / STEPS };
}

const onScreen = ({ x, y }: Point, shown: PixelSize): Point => ({ x: x * shown.width, y: y * shown.height });

function distanceToSegment(spot: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((spot.x - from.x) * dx + (spot.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return distance(spot, { x: from.x + share * dx, y: from.y + share * dy });
}

/** The index of the nearest mark within `reach`, where `shown` is the photo's size on the screen, zoom included. */
export function markAt(
  items: readonly AnnotationItem[],
  at: Point,
  { shown, reach, strokes }: { shown: PixelSize; reach: number; strokes: boolean },
): number | null {
  const spot = onScreen(at, shown);
  let nearest: number | null = null;
  let least = reach;
  for (const [index, item] of items.entries()) {
    if ((item.type === 'stroke') !== strokes) continue;
    const spots = spotsOf(item).map((each) => onScreen(each, shown));
    const gap = Math.min(...spots.map((to, step) => distanceToSegment(spot, spots[step - 1] ?? to, to)));
    if (gap <= least) [nearest, least] = [index, gap];
  }
  return nearest;
}

/** Skips spots too close to see. A stroke that is full drops every other spot, and so can go on. */
export function extended(stroke: AnnotationItem, to: Point, shown: PixelSize): AnnotationItem {
  const points = stroke.points ?? [];
  const [lastX, lastY] = points.at(-1) ?? [stroke.x, stroke.y];
  const { x, y } = storedSpot(to);
  if (distance(onScreen({ x: lastX, y: lastY }, shown), onScreen({ x, y }, shown)) < STROKE_SPACING) return stroke;
  const kept = points.length < MAX_STROKE_POINTS ? points : points.filter((_point, step) => step % 2 === 0);
  return { ...stroke, points: [...kept, [x, y]] };
}
