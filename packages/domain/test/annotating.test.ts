import { expect, test } from 'vitest';
import { distance, drawAnnotatedPhoto, drawAnnotation, drawComparison, drawingAsSvg, originsOf } from '../src';
import type { Annotation, AnnotationItem, InkMark } from '../src';

const SIZE = { width: 1600, height: 1200 };
const LAYOUT = { size: SIZE, placement: { a: 1, b: 0, x: 0, y: 0 }, frame: { x: 0, y: 0, ...SIZE }, pinSize: 50 };
const mark = (type: AnnotationItem['type'], x: number, y: number, text?: string) => ({
  type,
  x,
  y,
  text,
  color: 'red',
});
const textsOf = (marks: InkMark[] = []) => marks.filter((each) => each.kind === 'text');
/** Each number's place, and that of its point, where its leader line starts. */
const pinsOf = (marks = []) =>
  marks.flatMap((each, at) => {
    if (each.kind !== 'text') return [];
    const [x, y, numberX, numberY] = marks[at - 2].path.match(/-?[\d.]+/g).map(Number);
    return { text: each.text, dot: { x, y }, number: { x: numberX, y: numberY } };
  });

test('thirteen points on a forehead each keep their spot, and no number hides a point or another number', () => {
  const spots = Array.from({ length: 13 }, (_, at) => [0.4 + 0.025 * (at % 5), 0.2 + 0.035 * Math.floor(at / 5)]);
  const pins = pinsOf(
    drawAnnotation(
      spots.map(([x, y]) => mark('point', x, y)),
      LAYOUT,
    ),
  );
  expect(pins.map(({ dot }) => [dot.x, dot.y])).toEqual(
    spots.map(([x, y]) => [Math.round(x * 1600), Math.round(y * 1200)]),
  );
  for (const pin of pins) {
    for (const other of pins) {
      expect(distance(pin.number, other.dot)).toBeGreaterThan(0.43 * LAYOUT.pinSize);
      if (other !== pin) expect(distance(pin.number, other.number)).toBeGreaterThan(0.53 * LAYOUT.pinSize);
    }
  }
});

test('points are numbered among themselves, and follow an alignment', () => {
  const items = [mark('stroke', 0, 0), mark('point', 0.25, 0.5), mark('label', 0.5, 0.5), mark('point', 0.5, 0.5)];
  const photo = { photo: { id: 'm', ...SIZE }, title: '', subtitle: '', items };
  const { marks } = drawComparison({
    before: photo,
    after: photo,
    alignment: { matrix: [1, 0, 0.1, 0, 1, 0], sizing: 'unscaled' },
    wholePhotos: true,
    patient: null,
    remarks: [],
  });
  const pins = marks.flatMap((each) =>
    each.kind === 'photo'
      ? pinsOf(each.overlay).map(
          ({ text, dot }) => `${text} at ${Math.round(((dot.x - each.clip.x) / each.clip.width) * 176) * 10}`,
        )
      : [],
  );
  expect(pins).toEqual(['1 at 400', '2 at 800', '1 at 560', '2 at 960']);
});

test.each([
  [0, 0],
  [1, 1],
])('a long label at the corner %d, %d keeps its three lines inside the photo', (x, y) => {
  const lines = textsOf(drawAnnotation([mark('label', x, y, '山'.repeat(500))], LAYOUT));
  expect(lines).toHaveLength(3);
  for (const line of lines) {
    expect(Math.abs(line.x - 800)).toBeLessThan(800 - 6.5 * line.size);
    expect(Math.abs(line.y - 600)).toBeLessThan(600 - line.size);
  }
});

test('an annotated copy keeps markup as text, and a height that can be painted', () => {
  const items = Array.from({ length: 500 }, (_item, at) =>
    mark(at ? 'point' : 'label', 0.5, 0.5, '<script>&'.repeat(55)),
  );
  const drawing = drawAnnotatedPhoto({ photo: { id: 'm', ...SIZE }, items, caption: '<i>Dr' });
  const svg = drawingAsSvg(drawing, () => 'photo.jpg');
  expect(svg).not.toMatch(/<script|<i>/);
  expect(svg).toContain('The record holds the other notes');
  expect(drawing.height).toBeLessThan(4096);
});

test('a mark is credited to the version that gave it its place and words', () => {
  const [kept, reworded] = [mark('point', 0.1, 0.1, 'Kept'), mark('point', 0.2, 0.2, 'Old')];
  const versions = [
    [kept, reworded],
    [kept, { ...reworded, text: 'New' }],
    [kept, reworded],
  ].map((items, at) => ({ id: `v${at + 1}`, items }) as unknown as Annotation);
  const origins = versions.map((version) => originsOf(version, versions).map(({ id }) => id));
  expect(origins).toEqual([
    ['v1', 'v1'],
    ['v1', 'v2'],
    ['v1', 'v3'],
  ]);
});
