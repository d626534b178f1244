import { expect, test } from 'vitest';
import { annotationItemSchema, MAX_STROKE_POINTS } from '@clinic-photos/domain';
import type { AnnotationItem } from '@clinic-photos/domain';
import { draftFrom, isChanged, redone, sizeProblem, undone, withItems } from '@/screens/editor/draft';
import { extended, markAt } from '@/screens/editor/geometry';

const SHOWN = { width: 400, height: 300 };
const POINT: AnnotationItem = { type: 'point', x: 0.5, y: 0.5, color: 'red' };
const STROKE: AnnotationItem = {
  type: 'stroke',
  x: 0,
  y: 0.5,
  points: [
    [0, 0.5],
    [1, 0.5],
  ],
  color: 'red',
};

test('a typed note is undone in one step, and undoing everything leaves nothing to save', () => {
  let draft = withItems(draftFrom(null), [POINT]);
  for (const text of ['S', 'So', 'Sore']) draft = withItems(draft, [{ ...POINT, text }], 'text 0');
  expect(undone(draft).items).toEqual([POINT]);
  expect(redone(undone(draft)).items).toEqual(draft.items);
  expect([draft, undone(undone(draft))].map(isChanged)).toEqual([true, false]);
});

test('a tap finds a stroke between its spots, and zooming in tells near points apart', () => {
  const find = (strokes: boolean, scale: number) =>
    markAt(
      [POINT, STROKE],
      { x: 0.52, y: 0.5 },
      { shown: { width: 400 * scale, height: 300 * scale }, reach: 15, strokes },
    );
  expect([find(true, 1), find(false, 1), find(false, 4)]).toEqual([1, 0, null]);
});

test('a stroke that leaves the photo or never ends stays valid, and too much drawing is refused', () => {
  let stroke = STROKE;
  for (let step = 0; step < MAX_STROKE_POINTS + 50; step++)
    stroke = extended(stroke, { x: 0.5 + 0.6 * Math.cos(step), y: 0.5 + 0.6 * Math.sin(step) }, SHOWN);
  expect(annotationItemSchema.safeParse(stroke).error).toBeUndefined();
  expect(sizeProblem([stroke])).toBeNull();
  expect(sizeProblem(Array(100).fill(stroke))).toMatch(/as much drawing as it can/);
  expect(sizeProblem(Array(501).fill(POINT))).toMatch(/500 marks/);
});
