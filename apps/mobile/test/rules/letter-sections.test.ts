import { expect, test } from 'vitest';
import type { Patient } from '@clinic-photos/domain';
import { listingOf } from '@clinic-photos/sync';
import { rowLayout, sectionByLetter, sectionFor } from '@/screens/patient-list/letter-sections';

const NAMES = ['Zoë Test', '山田 花子', 'Émile Test', '3rd Twin', 'ed Test', '’t Hooft', 'Øystein Test', 'Анна Тест'];
const list = sectionByLetter(
  NAMES.map((fullName) => listingOf({ fullName, mrn: '1' } as Patient)).sort((first, second) =>
    first.searchKey < second.searchKey ? -1 : 1,
  ),
  ({ searchKey }) => searchKey,
);

test('names fall under their plain initial, and digits and other scripts come last', () => {
  expect(list.rows.map((row) => (typeof row === 'string' ? row : row.patient.fullName)).join('|')).toBe(
    'E|ed Test|Émile Test|O|Øystein Test|T|’t Hooft|Z|Zoë Test|#|3rd Twin|Анна Тест|山田 花子',
  );
});

test('each row starts where the one above it ends, at any text size', () => {
  const layouts = list.rows.map((_row, index) => rowLayout(list, index, 1.5));
  expect(layouts.map(({ offset }) => offset)).toEqual([
    0,
    ...layouts.slice(0, -1).map(({ offset, length }) => offset + length),
  ]);
});

test('a letter with no patients leads to the next one that has some', () => {
  expect(['A', 'E', 'F', '#'].map((letter) => sectionFor(list, letter)?.letter)).toEqual(['E', 'E', 'O', '#']);
});
