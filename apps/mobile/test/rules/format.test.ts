import { expect, test } from 'vitest';
import { formatAge, formatCaptureTime, formatDateSpan, formatUtcOffset } from '@/format/dates';

test.each([
  ['2027-01-06T23:30:00.000-11:00', '6 Jan 2027, 23:30', 'UTC-11:00'],
  ['2027-01-06T00:30:00+14:00', '6 Jan 2027, 00:30', 'UTC+14:00'],
  ['2027-01-06T12:00:00Z', '6 Jan 2027, 12:00', 'UTC'],
])('%s shows the wall clock of where it was taken', (instant, time, zone) => {
  expect([formatCaptureTime(instant), formatUtcOffset(instant)]).toEqual([time, zone]);
});

test.each([
  ['1980-01-07', '46 years'],
  ['1980-01-06', '47 years'],
  ['2025-06-01', '19 months'],
  ['2027-01-05', '1 day'],
  ['2027-01-07', '0 days'],
])('someone born on %s is %s old on 6 January 2027', (dob, age) => {
  expect(formatAge(dob, '2027-01-06')).toBe(age);
});

test('a span names its first and last dates once each', () => {
  expect(formatDateSpan(['2027-01-06', '2027-01-06'])).toBe('6 Jan 2027');
  expect(formatDateSpan(['2027-03-01', '2026-12-31', '2027-01-06'])).toBe('31 Dec 2026 – 1 Mar 2027');
});
