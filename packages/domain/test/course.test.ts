import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  afterFlip,
  afterTurn,
  bestPair,
  catalogueOf,
  courseOf,
  describeVisit,
  measuredSize,
  outlineProblem,
  pairWith,
  ROTATIONS,
  rulerProblem,
  shownAlignment,
  storedAlignment,
  suggestFiling,
  toShown,
  toStored,
  visitEpisode,
} from '../src';

const BLANK = { view: null, side: null, bodySite: null, shotListId: null, retakeOf: null, afterOf: null };
const photo = (id, at, fields = {}) => ({
  ...BLANK,
  id,
  kind: 'photo',
  episodeId: 'E',
  phase: 'pre',
  capturedAt: `2027-01-${at}:00+09:00`,
  ...fields,
});
const episode = (procedureDate, kind?, id = 'E') => ({ id, kind, procedureDate, createdAt: '2020-01-01T00:00:00Z' });
const rows = (chart) => courseOf(chart, 'E').rows.map(({ photos }) => photos.map(({ id }) => id).join(' '));
const without = (media, id) => ({
  media: media.filter((item) => item.id !== id),
  deletedMedia: media.filter((item) => item.id === id),
});

describe('rows', () => {
  test('a left knee that 0.1.0 framed on the right one has its own row and comparison', () => {
    const [left, right] = ['left', 'right'].map((side) => ({ bodySite: 'Knee', side }));
    const media = [
      photo('right', '01T09:00', right),
      photo('left', '01T09:01', left),
      photo('right2', '09T09:00', { ...right, phase: 'post', afterOf: 'right' }),
      photo('left2', '09T09:01', { ...left, phase: 'post', afterOf: 'right' }),
    ];
    expect(rows({ media })).toEqual(['right right2', 'left left2']);
    expect(pairWith(media[3], { media })?.before.id).toBe('left');
  });

  test('deleting the middle of three attempts, or of a series, leaves the rest as they were', () => {
    const front = { view: 'face.front' };
    const attempts = [
      photo('a', '01T09:00', front),
      photo('b', '01T09:01', { ...front, retakeOf: 'a' }),
      photo('c', '01T09:02', { ...front, retakeOf: 'b' }),
    ];
    expect(['a', 'b', 'c'].map((id) => rows(without(attempts, id)))).toEqual([['c'], ['c'], ['b']]);
    const series = [
      photo('a', '01T09:00'),
      photo('other', '01T09:01'),
      photo('b', '05T09:00', { afterOf: 'a' }),
      photo('c', '09T09:00', { afterOf: 'b' }),
    ];
    expect(rows(without(series, 'b'))).toEqual(['a c', 'other']);
    expect(rows(without(series, 'a'))).toEqual(['b c', 'other']);
  });

  test('a retake that is refiled to another view gives the first view its shot back', () => {
    const media = [
      photo('a', '01T09:00', { view: 'face.front' }),
      photo('b', '01T09:01', { view: 'nose.base', retakeOf: 'a' }),
    ];
    expect(rows({ media })).toEqual(['a', 'b']);
  });

  test('a profile belongs to the site of its set, whatever side the view shows', () => {
    const set = (day, side) => [
      photo(`front${side}`, `${day}:00`, { bodySite: 'Cheek', side, view: 'face.front', shotListId: 'face' }),
      photo(`profile${side}`, `${day}:01`, {
        bodySite: 'Cheek',
        side: 'right',
        view: 'face.profile-right',
        shotListId: 'face',
      }),
    ];
    const { shots } = catalogueOf({ media: [...set('01T09', 'left'), ...set('01T10', null)] });
    expect(shots.map(({ site }) => site.side)).toEqual(['left', 'left', null, null]);
  });

  test('a wound shot morning and evening has two visits, with or without stored sets', () => {
    const wound = { bodySite: 'Heel', view: 'wound.close-up' };
    const rounds = (media) => courseOf({ media }, 'E').visits.map(({ round }) => round);
    expect(rounds([photo('a', '01T08:00', wound), photo('b', '01T19:00', wound)])).toEqual([1, 2]);
    expect(
      rounds([photo('a', '01T08:00', { ...wound, setKey: 'x' }), photo('b', '01T08:05', { ...wound, setKey: 'y' })]),
    ).toEqual([1, 2]);
    expect(rounds([photo('a', '01T08:00', wound), photo('b', '01T19:00', { ...wound, bodySite: 'Shin' })])).toEqual([
      1,
    ]);
  });

  test('at one time, Pre is before Post', () => {
    const media = [photo('a', '01T12:00', { phase: 'post' }), photo('b', '01T12:00')];
    for (const pair of [bestPair({ media }), ...media.map((each) => pairWith(each, { media }))])
      expect(pair?.before.id).toBe('b');
    expect(rows({ media })).toEqual(['b a']);
  });

  test('a chain of 5,000 follow-ups is one row', () => {
    const media = Array.from({ length: 5000 }, (_, at) =>
      photo(`${at}`, '01T09:00', { afterOf: at ? `${at - 1}` : null }),
    );
    expect(courseOf({ media: media.reverse() }, 'E').rows).toHaveLength(1);
  });
});

describe('suggestions', () => {
  const suggest = (episodes, media = [], site?) => {
    const { episode, phase } = suggestFiling({ episodes, media }, '2027-01-06', site);
    return `${episode?.id} ${phase}`;
  };

  test.each([
    ['2027-01-20', undefined, 'E pre'],
    ['2027-01-06', 'procedure', 'E pre'],
    ['2027-01-05', undefined, 'E post'],
    ['2026-12-07', undefined, 'E post'],
    ['2026-12-06', undefined, 'E followup'],
    ['2024-03-12', undefined, 'undefined pre'],
    ['2026-12-16', 'planned', 'E pre'],
    ['2024-03-12', 'planned', 'E pre'],
    ['2026-12-16', 'monitoring', 'E pre'],
  ])('an episode of %s, %s, suggests %s', (date, kind, expected) => {
    expect(suggest([episode(date, kind)])).toBe(expected);
  });

  test('the nearest episode is current, and photos keep an old one so', () => {
    expect(suggest([episode('2027-06-01', undefined, 'later'), episode('2027-01-02')])).toBe('E post');
    expect(suggest([episode('2023-01-01')], [photo('a', '01T09:00')])).toBe('E followup');
  });

  test('each site has its own first set', () => {
    const media = [photo('a', '06T09:00', { bodySite: 'Heel', side: 'left' })];
    const both = (kind) =>
      ['left', 'right'].map((side) => suggest([episode('2027-01-06', kind)], media, { bodySite: 'heel ', side }));
    expect(both('procedure')).toEqual(['E post', 'E pre']);
    expect(both('monitoring')).toEqual(['E followup', 'E pre']);
  });

  test('two devices start the same visit, and no other chart or day does', () => {
    const ids = [
      visitEpisode('a', '2027-01-06'),
      visitEpisode('a', '2027-01-06'),
      visitEpisode('b', '2027-01-06'),
      visitEpisode('a', '2027-01-07'),
    ];
    expect(new Set(ids.map(({ id }) => id)).size).toBe(3);
  });

  test.each([
    ['procedure', '2026-12-29', 'pre', '3 days before'],
    ['procedure', '2027-01-01', 'post', 'Procedure day'],
    ['procedure', '2027-01-19', 'post', 'Day 18'],
    ['procedure', '2027-07-02', 'followup', 'Day 182 (6 months)'],
    ['planned', '2027-01-22', 'pre', 'Consultation'],
    ['monitoring', '2027-01-01', 'pre', 'Baseline'],
    ['monitoring', '2027-01-19', 'followup', 'Day 18'],
  ])('in a %s episode, %s reads as it should', (kind, date, phase, words) => {
    expect(describeVisit(episode('2027-01-01', kind), date, phase)).toBe(words);
  });
});

describe('measuring', () => {
  const shape = (count, radius) => Array.from({ length: count }, (_, at) => radius((2 * Math.PI * at) / count));

  test('drawn shapes come within 2%, at any shape, scale and turn, with every tap up to a pixel off', () => {
    const slips = fc.infiniteStream(fc.integer({ min: -100, max: 100 }));
    const scene = [
      fc.constantFrom([1600, 1200], [1200, 1600], [1920, 1080]),
      fc.integer({ min: 10, max: 16 }),
      fc.integer({ min: 0, max: 359 }),
      slips,
    ] as const;
    fc.assert(
      fc.property(...scene, ([width, height], perMm, degrees, slip) => {
        const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
        const tap = (x, y) => ({
          x: 0.5 + ((x * cos - y * sin) * perMm + slip.next().value / 100) / width,
          y: 0.5 + ((x * sin + y * cos) * perMm + slip.next().value / 100) / height,
        });
        const size = measuredSize({
          aspectRatio: width / height,
          ruler: { from: tap(-25, 20), to: tap(25, 20), millimetres: 50 },
          length: { from: tap(0, -12), to: tap(0, 12) },
          outline: shape(60, (angle) => tap(24 * Math.cos(angle), 12 * Math.sin(angle))),
        });
        expect(Math.abs(size.lengthMm / 24 - 1)).toBeLessThan(0.02);
        expect(Math.abs(size.areaMm2 / (Math.PI * 24 * 12) - 1)).toBeLessThan(0.02);
      }),
      { seed: 15 },
    );
  });

  test('a figure of eight and a speck of ruler are refused, and a finger that overshoots is not', () => {
    expect(outlineProblem(shape(41, (angle) => ({ x: Math.cos(angle), y: Math.sin(2 * angle) })))).toMatch(/crosses/);
    expect(
      outlineProblem([
        { x: 0, y: 0 },
        { x: 1, y: 1 },
        { x: 1, y: 0 },
        { x: 0, y: 0.5 },
      ]),
    ).toMatch(/crosses/);
    const round = shape(40, (angle) => ({ x: Math.cos(angle), y: Math.sin(angle) }));
    expect(outlineProblem([...round, { x: 0.95, y: 0.1 }, { x: 1.02, y: 0.2 }])).toBeNull();
    expect(rulerProblem({ from: { x: 0.5, y: 0.5 }, to: { x: 0.52, y: 0.5 } }, 4 / 3)).toMatch(/further apart/);
  });
});

describe('rotation and flip', () => {
  const all = ROTATIONS.flatMap((rotation) => [false, true].map((flipped) => ({ rotation, flipped })));
  const spot = { x: 0.25, y: 0.125 };

  test('a turn and a flip act on what is shown, and a spot finds its way back', () => {
    for (const orientation of all) {
      const { x, y } = toShown(spot, orientation);
      expect(toStored({ x, y }, orientation)).toEqual(spot);
      expect(toShown(spot, afterTurn(orientation))).toEqual({ x: 1 - y, y: x });
      expect(toShown(spot, afterFlip(orientation))).toEqual({ x: 1 - x, y });
    }
  });

  test('an alignment outlasts a turn, and lapses when only one photo is flipped', () => {
    const shift = [1, 0, 0.25, 0, 1, 0];
    for (const after of all)
      for (const before of all) {
        const stored = storedAlignment(shift, after, before);
        expect(shownAlignment(stored, after, before)?.map((value) => value + 0)).toEqual(shift);
        expect(shownAlignment(stored, afterFlip(after), before)).toBeNull();
      }
  });
});
