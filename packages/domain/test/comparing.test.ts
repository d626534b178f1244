import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  alignmentProblem,
  bestPair,
  chartPairs,
  drawComparison,
  drawingAsSvg,
  fitSimilarity,
  movePoint,
  orderWarning,
  pairWith,
  toMatrix,
  toSimilarity,
  viewKey,
  wrapText,
} from '../src';

const shot = (id, phase, day, fields = {}) => ({
  id,
  phase,
  kind: 'photo',
  episodeId: 'nose',
  capturedAt: `2025-03-${String(day).padStart(2, '0')}T10:00:00Z`,
  view: null,
  side: null,
  bodySite: null,
  afterOf: null,
  retakeOf: null,
  ...fields,
});
const ids = (pair) => pair && `${pair.before.id}>${pair.after.id}`;
const [front, profile] = [{ view: 'face.front' }, { view: 'face.profile-left' }];

test('the best pair is the same view, pre against the latest, without retaken shots or documents', () => {
  const media = [
    shot('blurred', 'pre', 1, front),
    shot('front', 'pre', 2, { ...front, retakeOf: 'blurred' }),
    shot('profile', 'pre', 2, profile),
    shot('profile-post', 'post', 9, profile),
    shot('front-post', 'post', 9, front),
    shot('front-late', 'followup', 20, front),
    shot('scan', 'followup', 25, { ...front, kind: 'dicom' }),
  ];
  expect(chartPairs({ media }).map(ids)).toEqual(['front>front-late', 'profile>profile-post']);
  expect(ids(bestPair({ media }))).toBe('front>front-late');
  expect([0, 2, 4].map((at) => ids(pairWith(media[at], { media })))).toEqual([
    'blurred>front-late',
    'profile>profile-post',
    'front>front-post',
  ]);
  expect(bestPair({ media: media.slice(0, 1) })).toBeNull();
});

test('a second treatment is compared with its own pre photo, and bare photos pair by phase', () => {
  const revision = { ...front, episodeId: 'revision' };
  const twice = [
    shot('a', 'pre', 1, front),
    shot('b', 'post', 5, front),
    shot('c', 'pre', 10, revision),
    shot('d', 'post', 15, revision),
  ];
  expect(ids(bestPair({ media: twice }))).toBe('c>d');
  expect(ids(bestPair({ media: twice.slice(0, 3) }))).toBe('a>b');
  expect(ids(bestPair({ media: [shot('a', 'pre', 1), shot('b', 'intra', 2), shot('c', 'post', 3)] }))).toBe('a>c');
});

test('sides and sites keep photos apart, and a chain of after shots joins them, even in a loop', () => {
  const media = [
    shot('left', 'pre', 1, { bodySite: 'Knee', side: 'left' }),
    shot('right', 'post', 2, { bodySite: 'Knee', side: 'right' }),
    shot('typed', 'post', 2, { bodySite: 'knee', side: 'left' }),
    shot('bare', 'pre', 1),
    shot('framed', 'post', 2, { afterOf: 'bare' }),
    shot('later', 'followup', 3, { afterOf: 'framed' }),
    shot('loop', 'post', 3, { afterOf: 'loop' }),
  ];
  const keys = media.map((each) => viewKey(each, { media }));
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 1, 0, 3, 3, 3, 6]);
});

test('the order is judged by instants, whatever their zones, and by phases', () => {
  const [pre, post] = [shot('a', 'pre', 1), shot('b', 'post', 2)];
  expect(orderWarning({ before: pre, after: post })).toBeNull();
  expect(orderWarning({ before: { ...pre, capturedAt: '2025-03-02T15:00:00+09:00' }, after: post })).toBeNull();
  expect(orderWarning({ before: post, after: pre })).toMatch(/captured later/);
  expect(orderWarning({ before: post, after: shot('c', 'pre', 3) })).toMatch(/pre photo/);
});

test('between any two shapes, two matches give a similarity that passes, and a stretch or a mirror of it does not', () => {
  const size = fc.record({ width: fc.integer({ min: 1000, max: 4096 }), height: fc.integer({ min: 1000, max: 4096 }) });
  const property = fc.property(size, size, fc.integer({ min: -180, max: 180 }), (from, to, degrees) => {
    const [a, b] = [Math.cos, Math.sin].map((of) => 0.8 * of((degrees * Math.PI) / 180));
    const truth = { a, b, x: 300, y: 200 };
    const fit = fitSimilarity(
      [
        { x: 10, y: 20 },
        { x: 700, y: 500 },
      ].map((point) => ({ from: point, to: movePoint(truth, point) })),
    );
    const matrix = toMatrix(fit, from, to);
    for (const part of ['a', 'b', 'x', 'y']) expect(toSimilarity(matrix, from, to)[part]).toBeCloseTo(truth[part]);
    expect(alignmentProblem(matrix, from, to)).toBeNull();
    for (const factor of [0.98, -1])
      expect(
        alignmentProblem(
          matrix.map((value, at) => (at < 2 ? value * factor : value)),
          from,
          to,
        ),
      ).toMatch(/evenly/);
  });
  fc.assert(property, { seed: 5 });
});

test('wrapping loses no letter and strands no accent', () => {
  for (const text of ['Ana '.repeat(25), '山田'.repeat(50), 'e\u0301'.repeat(50), 'محمد بن عبد الله '.repeat(6)]) {
    const lines = wrapText(text, 20).map((line) => line.slice(1, -1));
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(lines.filter((line) => /^\p{M}/u.test(line))).toEqual([]);
  }
});

test('in the SVG of a comparison a name stays text, and an alignment is declared', () => {
  const photo = (id) => ({ photo: { id, width: 800, height: 600 }, title: id, subtitle: '' });
  const picture = {
    before: photo('first'),
    after: photo('second'),
    alignment: { matrix: [1.1, 0, 0, 0, 1.1, 0], sizing: 'matched' },
    remarks: [],
  };
  const patient = { name: '</text><script>山田 & \u0007', identifiers: 'MRN 1' };
  const svg = drawingAsSvg(drawComparison({ ...picture, patient }), (id) => `${id}.jpg`);
  expect(svg).toContain('&#60;/text&#62;&#60;script&#62;山田 &#38;  ');
  expect(svg).toContain('scaled to 110%');
  expect(svg).toMatch(/transform="matrix\(2\.2\d* 0 0 2\.2\d* 1672 /);
});
