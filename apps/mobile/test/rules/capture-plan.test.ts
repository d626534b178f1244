import { expect, test } from 'vitest';
import { findShotList } from '@clinic-photos/domain';
import type { Episode, Media } from '@clinic-photos/domain';
import { openingChoices } from '@/screens/capture/plan/opening';
import { beforePhoto, slotsOf, startingKey } from '@/screens/capture/plan/shot-set';
import { rollOf } from '@/screens/capture/viewfinder/level';

const NOW = '2027-01-06T10:00:00.000+09:00';
const LONG_AGO = '2020-01-01T00:00:00.000Z';

const episode = (procedureDate: string, id = 'E') => ({ id, procedureDate, createdAt: LONG_AGO }) as Episode;

function photo(id: string, at: string, details: Partial<Media> = {}) {
  const blank = { view: null, side: null, bodySite: null, shotListId: null, retakeOf: null, afterOf: null };
  return {
    id,
    kind: 'photo',
    episodeId: 'E',
    phase: 'pre',
    capturedAt: `${at}:00.000+09:00`,
    ...blank,
    ...details,
  } as Media;
}

function open(episodes: Episode[], media: Media[] = [], request = {}) {
  const choices = openingChoices({ episodes, media }, request, NOW, []);
  const key = startingKey(choices, media, []);
  const slot = slotsOf(choices, media, []).find((candidate) => candidate.key === key) ?? null;
  return { ...choices, key, before: beforePhoto(choices, slot, media)?.id };
}

test.each([
  ['2027-01-20', 'E', 'pre'],
  ['2027-01-06', 'E', 'pre'],
  ['2027-01-05', 'E', 'post'],
  ['2026-12-07', 'E', 'post'],
  ['2026-12-06', 'E', 'followup'],
  ['2026-01-02', 'E', 'followup'],
  ['2024-03-12', null, 'pre'],
])('a procedure on %s opens episode %s in phase %s', (date, episodeId, phase) => {
  expect(open([episode(date)])).toMatchObject({ episodeId, phase });
});

test('the nearest episode is current, and photos keep an old one so', () => {
  expect(open([episode('2027-06-01', 'planned'), episode('2027-01-02')]).episodeId).toBe('E');
  expect(open([episode('2023-01-01')], [photo('a', '2026-11-01T09:00')]).episodeId).toBe('E');
});

test('an unfinished set resumes after its last view, and hours later the day moves on to post', () => {
  const oblique = { view: 'face.oblique-right', side: 'right', shotListId: 'face' } as const;
  expect(open([episode('2027-01-06')], [photo('a', '2027-01-06T09:50', oblique)])).toMatchObject({
    phase: 'pre',
    side: null,
    key: 'face.profile-right',
  });
  expect(open([episode('2027-01-06')], [photo('a', '2027-01-06T07:00', oblique)])).toMatchObject({
    phase: 'post',
    key: 'face.front',
    before: undefined,
  });
});

test('the overlay is the current baseline of the same view, site and side', () => {
  const heel = { view: 'wound.locating', bodySite: 'Heel', side: 'left' } as const;
  const media = [
    photo('blurred', '2026-12-01T09:00', heel),
    photo('baseline', '2026-12-01T09:01', { ...heel, retakeOf: 'blurred' }),
    photo('other side', '2026-12-01T09:02', { ...heel, side: 'right' }),
    photo('other site', '2026-12-01T09:03', { ...heel, bodySite: 'Shin' }),
    photo('post', '2026-12-09T09:00', { ...heel, phase: 'post' }),
  ];
  const episodes = [episode('2026-12-02')];
  expect(open(episodes, media)).toMatchObject({
    list: findShotList('wound'),
    bodySite: 'Heel',
    side: 'left',
    before: 'baseline',
  });
  expect(open(episodes, media, { afterOf: 'other side' })).toMatchObject({ side: 'right', before: 'other side' });
});

test('Take after on a free shot matches it in a later phase, even before the procedure date', () => {
  const media = [photo('free', '2027-01-06T09:55', { bodySite: 'Chin' })];
  expect(open([episode('2027-02-01')], media, { afterOf: 'free' })).toMatchObject({
    phase: 'post',
    list: null,
    bodySite: 'Chin',
    before: 'free',
  });
});

test('the level reads the same upright, sideways and with either platform’s sign, and not when flat', () => {
  const held = (degrees: number) => ({
    x: Math.sin((degrees * Math.PI) / 180),
    y: -Math.cos((degrees * Math.PI) / 180),
    z: 0.1,
  });
  for (const turn of [0, 90, 180, 270]) expect(rollOf(held(turn + 4))).toBeCloseTo(4);
  expect(rollOf({ x: 0.1, y: 0, z: -1 })).toBeNull();
});
