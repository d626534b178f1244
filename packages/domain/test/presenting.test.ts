import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyFit,
  boxInDrawing,
  comparedMarks,
  consentOf,
  cornersOf,
  courseOf,
  drawComparison,
  drawCourseSheet,
  enlargementOf,
  filedAlignment,
  framePair,
  inverse,
  movePoint,
  toMatrix,
} from '../src';

const SIZE = { width: 1600, height: 1200 };
const pair = { before: { id: 'before', ...SIZE }, after: { id: 'after', ...SIZE } };
const shrinking = toMatrix({ a: 0.8, b: 0, x: 160, y: 120 }, SIZE, SIZE);
const photosIn = ({ marks }) => marks.filter(({ kind }) => kind === 'photo');
const textOf = ({ marks }) => marks.map(({ text = '' }) => text.replace(/[\u2068\u2069]/g, '')).join(' ');

describe('the scale of an alignment', () => {
  const fit = { matrix: shrinking, basis: 'features', anchor: { x: 0.25, y: 0.5 } };
  const millimetres = { before: 100, after: 150 };

  test.each([
    ['features', {}, 'unscaled', 1],
    ['hand', { millimetres: { before: 100, after: null } }, 'unscaled', 1],
    ['features', { millimetres }, 'ruler', 1.5],
    ['face', {}, 'face', 0.8],
    ['hand', { matchSizes: true, millimetres }, 'matched', 0.8],
  ])('by %s with %j is %s', (basis, rules, sizing, enlargement) => {
    const aligned = applyFit({ ...fit, basis }, pair, rules);
    const [a, b, c] = aligned.matrix;
    expect([aligned.sizing, enlargementOf(aligned.matrix, pair)]).toEqual([sizing, expect.closeTo(enlargement)]);
    expect(a * 0.25 + b * 0.5 + c).toBeCloseTo(0.3);
  });

  test('another resolution, or the camera held the other way, is no scale', () => {
    const after = { id: 'after', width: 600, height: 800 };
    expect(enlargementOf(toMatrix({ a: 2, b: 0, x: 0, y: 0 }, after, SIZE), { ...pair, after })).toBeCloseTo(1);
  });

  test('a comparison that 0.1.0 filed with a scale says that sizes cannot be compared', () => {
    const alignment = filedAlignment({ alignment: shrinking }, pair);
    const [before, after] = [pair.before, pair.after].map((photo) => ({ photo, title: '', subtitle: '' }));
    expect(textOf(drawComparison({ before, after, alignment, patient: null, remarks: [] }))).toContain(
      'cannot be compared',
    );
    expect(filedAlignment({ alignment: [1, 0, 0.1, 0, 1, 0] }, pair).sizing).toBe('unscaled');
  });
});

test('the shared frame has no wedge, and Whole photos cuts nothing off', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const change = fc.tuple(between(-3.2, 3.2), between(0.7, 1.4), between(-300, 300), between(-300, 300));
  const isInside = ({ x, y }, { width, height }) => Math.min(x, y, width - x, height - y) > -0.01;
  fc.assert(
    fc.property(change, ([turn, scale, dx, dy]) => {
      const turned = { a: scale * Math.cos(turn), b: scale * Math.sin(turn), x: 0, y: 0 };
      const middle = movePoint(turned, { x: 800, y: 600 });
      const alignment = toMatrix({ ...turned, x: 800 + dx - middle.x, y: 600 + dy - middle.y }, SIZE, SIZE);
      const framed = (wholePhotos) => Object.values(framePair(pair, { alignment, overlaid: false, wholePhotos }));
      for (const { frame, placement } of framed(false)) {
        expect(cornersOf(frame).every((at) => isInside(movePoint(inverse(placement), at), SIZE))).toBe(true);
        expect(frame.width * frame.height).toBeGreaterThan(0.12 * SIZE.width * SIZE.height);
      }
      for (const { frame, placement } of framed(true))
        expect(cornersOf(SIZE).every((at) => isInside(movePoint(placement, at), frame))).toBe(true);
    }),
    { seed: 17, numRuns: 60 },
  );
});

test('a picture follows the mode and the zoom, and a mask follows its photo through a turn', () => {
  const window = { x: 0.5, y: 0, width: 0.5, height: 0.5 };
  const [before, after] = [{ ...pair.before, rotation: 180 }, pair.after].map((photo) => ({
    photo,
    title: '',
    subtitle: '',
  }));
  const draw = (mode) =>
    photosIn(
      drawComparison({
        before,
        after,
        mode,
        position: 0.25,
        windows: { before: window, after: window },
        alignment: null,
        patient: null,
        remarks: [],
      }),
    );
  expect(draw('opacity').map(({ opacity }) => opacity)).toEqual([undefined, 0.25]);
  const [under, over] = draw('wipe');
  expect([under.mediaId, over.clip.width / under.clip.width]).toEqual(['after', 0.25]);

  const [first, second] = draw('sideBySide');
  const lowerLeft = { x: 0, y: 0.5, width: 0.5, height: 0.5 };
  expect(boxInDrawing(lowerLeft, first)).toEqual(first.clip);
  expect(boxInDrawing(lowerLeft, second)).toBeNull();
});

test('a filed comparison keeps the marks that it was filed with', () => {
  const version = (id, day) => ({
    id,
    mediaId: 'after',
    createdAt: `2025-01-0${day}T10:00:00Z`,
    items: [{}],
    visibleDefault: true,
  });
  const versions = [version('first', 1), version('later', 3)];
  const marksOf = (filed) => {
    const { annotation, shown } = comparedMarks(
      versions,
      'after',
      filed && { createdAt: '2025-01-02T10:00:00Z', ...filed },
    );
    return [annotation.id, shown];
  };
  expect(marksOf(null)).toEqual(['later', true]);
  expect(marksOf({})).toEqual(['first', true]);
  expect(marksOf({ shown: { annotationIds: [] } })).toEqual(['first', false]);
});

describe('the course sheet', () => {
  function sheetOf(views, visits) {
    const media = Array.from({ length: visits }, (_, visit) =>
      views.map((view) => ({
        id: `${view} ${visit}`,
        kind: 'photo',
        episodeId: 'episode',
        phase: visit ? 'followup' : 'pre',
        capturedAt: `2025-01-${10 + visit}T10:00:00Z`,
        view,
        ...SIZE,
      })),
    ).flat();
    const words = {
      nameVisit: ({ date }) => date,
      nameSite: () => '',
      nameView: ({ view }) => view ?? '',
      sizeOn: () => '4.0 mm',
    };
    const pages = drawCourseSheet({ course: courseOf({ media }, 'episode'), heading: [['Name']], ...words });
    return { media, pages };
  }

  test.each([
    [['a', 'b', 'c', 'd', 'e'], 2, 1],
    [['a', 'b', 'c', 'd', 'e', 'f', 'g'], 4, 4],
    [['a'], 12, 1],
    [[null], 5, 1],
  ])('%j over %i visits shows each photo once, on %i pages', (views, visits, count) => {
    const { media, pages } = sheetOf(views, visits);
    expect(pages).toHaveLength(count);
    expect(
      pages
        .flatMap(photosIn)
        .map(({ mediaId }) => mediaId)
        .sort(),
    ).toEqual(media.map(({ id }) => id).sort());
    for (const page of pages) {
      expect(textOf(page)).toMatch(/Name.*4\.0 mm/);
      expect(Math.max(...photosIn(page).map(({ clip }) => clip.y + clip.height))).toBeLessThan(page.height - 80);
    }
  });

  test('a dental set is eight-up, with the patient’s right on the left', () => {
    const order = [
      'profile-right',
      'face-rest',
      'face-smile',
      'occlusal-upper',
      'occlusal-lower',
      'buccal-right',
      'front-bite',
      'buccal-left',
    ];
    const { pages } = sheetOf(
      order.toSorted().map((view) => `dental.${view}`),
      2,
    );
    const read = photosIn(pages[1]).sort((one, other) => one.clip.y - other.clip.y || one.clip.x - other.clip.x);
    expect(read.map(({ mediaId }) => mediaId)).toEqual(order.map((view) => `dental.${view} 1`));
  });
});

describe('consent for teaching', () => {
  const at = (day) => ({ id: `day ${day}`, createdAt: `2025-01-0${day}T10:00:00Z`, purposes: ['teaching'] });
  const signed = (day) => ({ ...at(day), given: { signature: [[[0, 0]]] } });
  const withdrawn = (day, ends = []) => ({ ...at(day), withdrawal: { ends } });
  const onPaper = (paperId) => ({ ...at(1), given: {}, paperId });

  test.each([
    ['with nothing', [], 'none'],
    ['signed for care alone', [{ ...signed(1), purposes: ['care'] }], 'none'],
    ['withdrawn before the signature had synced', [withdrawn(2), signed(1)], 'withdrawn'],
    ['withdrawn on a device with a slow clock', [signed(2), withdrawn(1, ['day 2'])], 'withdrawn'],
    ['signed again', [signed(1), withdrawn(2, ['day 1']), signed(3)], 'given'],
    ['on paper', [onPaper('scan')], 'given'],
    ['on a paper that was refiled to another patient', [onPaper('gone')], 'none'],
  ])('%s', (_, consent, state) => {
    expect(consentOf({ media: [{ id: 'scan' }], records: { consent } }).teaching).toBe(state);
  });
});
