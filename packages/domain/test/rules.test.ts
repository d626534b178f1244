import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  calendarDateOf,
  dobSchema,
  fileSizeProblem,
  instantAtOffset,
  isSamePerson,
  mrnKey,
  mrnSchema,
  patientDetailsSchema,
  patientSearchKey,
  retryDelayMs,
  searchWords,
} from '../src';

const problem = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('MRNs', () => {
  test.each([
    [' QC-157\r\n', 'QC-157'],
    ['ＱＣ－１５７', 'QC-157'],
    ['QC–157', 'QC-157'],
    ['00123', '00123'],
  ])('%j is read as %s', (typed, clean) => expect(mrnSchema.parse(typed)).toBe(clean));

  test.each(['', 'QC 157', 'QC/157', 'A'.repeat(33)])('%j is refused with the rule', (typed) => {
    expect(problem(mrnSchema, typed)).toMatch(/letters, digits and hyphens/);
  });

  test('case does not count, and leading zeros do', () => {
    expect(mrnKey('qc-157')).toBe(mrnKey('QC-157'));
    expect(mrnKey('00123')).not.toBe(mrnKey('123'));
  });
});

describe('patient details', () => {
  const { fullName } = patientDetailsSchema.shape;

  test('a name is 1–100 characters in any script', () => {
    expect(fullName.parse('𠮷'.repeat(100))).toHaveLength(200);
    expect(problem(fullName, 'a'.repeat(101))).toBe('A full name must be 1–100 characters');
    expect(problem(fullName, '   ')).toBe('A full name must be 1–100 characters');
    expect(problem(fullName, 'a\0b')).toMatch(/cannot be stored/);
  });

  test('a date of birth is a real date, today at the latest', () => {
    const dob = dobSchema(() => '2027-01-06');
    expect(dob.parse('2027-01-06')).toBe('2027-01-06');
    expect(problem(dob, '2027-01-07')).toBe('DOB cannot be in the future');
    expect(problem(dob, '2023-02-29')).toMatch(/real date/);
  });

  test('one person is the same MRN, name and date of birth', () => {
    const typed = { mrn: 'qc-1', fullName: 'Zoë Sample', dob: '1980-02-03' };
    expect(isSamePerson(typed, { ...typed, mrn: 'QC-1', fullName: 'ZOE SAMPLE' })).toBe(true);
    expect(isSamePerson(typed, { ...typed, dob: '1980-03-02' })).toBe(false);
    expect(isSamePerson(typed, { ...typed, fullName: 'Zia Sample' })).toBe(false);
  });

  test.each([
    ['राम', 'रीमा'],
    ['สมชาย มี', 'สมชาย มู'],
    ['さとう', 'さどう'],
  ])('%s and %s, which differ by a vowel or voicing mark, are two people', (first, second) => {
    const rest = { mrn: 'QC-1', dob: '1980-02-03' };
    expect(isSamePerson({ ...rest, fullName: first }, { ...rest, fullName: second })).toBe(false);
  });
});

describe('search', () => {
  const finds = (query, fullName) =>
    searchWords(query).every((word) => patientSearchKey({ fullName, mrn: 'QC-157' }).includes(word));

  test.each([
    ['jose', 'José Sample'],
    ['sample, JOSÉ', 'Jose Sample'],
    ["o'example", 'Pat O’Example'],
    ['lukasz', 'Łukasz Próbka'],
    ['strasse', 'Uwe Straße'],
    ['ΟΔΟΣ', 'Νίκος Οδός'],
    ['ИВАН', 'Иван Пример'],
    ['山田太郎', '山田 太郎'],
    ['やまだ', 'ﾔﾏﾀﾞ ﾀﾛｳ'],
    ['علی', 'عَلِي مثال'],
    ['qc157', 'Anyone'],
  ])('%s finds %s', (query, fullName) => expect(finds(query, fullName)).toBe(true));

  test('every word must match', () => expect(finds('jose other', 'José Sample')).toBe(false));
});

test('an instant keeps its offset, its moment and its local date', () => {
  expect(calendarDateOf(instantAtOffset(Date.parse('2027-01-06T14:30:00Z'), 540))).toBe('2027-01-06');
  expect(instantAtOffset(Date.parse('2027-01-06T01:00:00Z'), -210)).toBe('2027-01-05T21:30:00.000-03:30');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: -720, max: 840 }), (moment, offset) => {
      expect(Date.parse(instantAtOffset(moment, offset))).toBe(moment);
    }),
    { seed: 1 },
  );
});

test('retries wait 2^n seconds, up to 5 minutes', () => {
  expect([1, 2, 3, 4, 9].map(retryDelayMs)).toEqual([2000, 4000, 8000, 16_000, 300_000]);
});

test('a file past its limit is refused with the limit named', () => {
  expect(fileSizeProblem('dicom', 200 * 2 ** 20)).toBeNull();
  expect(fileSizeProblem('dicom', 200 * 2 ** 20 + 1)).toMatch(/200 MB/);
  expect(fileSizeProblem('document', 50 * 2 ** 20 + 1)).toMatch(/50 MB/);
});
