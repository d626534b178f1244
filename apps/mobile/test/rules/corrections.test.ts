import { expect, test } from 'vitest';
import { correctionsOf, OWN_EPISODES, refileFormSchema, valuesOf } from '@/screens/refile/refile-values';

const photo = (id, time, fields = {}) => ({
  ...{ id, kind: 'photo', episodeId: 'E', phase: 'pre', view: null, side: null, bodySite: 'Heel' },
  capturedAt: `1970-01-01T${time}:00+09:00`,
  ...fields,
});
const media = [photo('a', '09:00'), photo('b', '09:05', { rotation: 90, bodySite: 'Shin', episodeId: 'F' })];
const opened = valuesOf('P', media);
const correct = (changes) =>
  correctionsOf(opened, { ...opened, ...changes }, media).map(([files, values]) => [
    files.map(({ id }) => id).join(),
    values,
  ]);

test('a form that was not touched corrects nothing, also where the photos differ', () => {
  expect(correct({})).toEqual([]);
  expect(correct({ moves: ['left', 'right', 'flip', 'flip'] })).toEqual([]);
});

test('each photo keeps its time of day and turns from how it is shown, before any of them changes patient', () => {
  expect(
    correct({ date: '2025-05-06', moves: ['right'], patientId: 'Q', episodeId: OWN_EPISODES, reason: 'Wrong' }),
  ).toEqual([
    ['a', { capturedAt: '2025-05-06T09:00:00+09:00', rotation: 90, flipped: false }],
    ['b', { capturedAt: '2025-05-06T09:05:00+09:00', rotation: 180, flipped: false }],
    ['a,b', { patientId: 'Q', reason: 'Wrong' }],
  ]);
});

test('an impossible date is refused', () => {
  const accepts = (date) => refileFormSchema(opened).safeParse({ ...opened, date }).success;
  expect(['0026-01-01', '2926-01-01', '2025-01-01'].map(accepts)).toEqual([false, false, true]);
});
