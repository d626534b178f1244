import { calendarDateOf, localDate } from '@clinic-photos/domain';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { formatCount } from './numbers';

dayjs.extend(utc);

// Everything here is read as UTC, so that the device's own zone can never move a date or an hour.

/** A calendar date, such as "6 Jan 2027". The month is a word because 06/01 is ambiguous. */
export function formatDate(date: string): string {
  return dayjs.utc(date).format('D MMM YYYY');
}

/** The date where the photo was taken. */
export function formatCaptureDate(instant: string): string {
  return formatDate(calendarDateOf(instant));
}

/** The date and time on the wall where the photo was taken, such as "6 Jan 2027, 23:30". */
export function formatCaptureTime(instant: string): string {
  return `${formatCaptureDate(instant)}, ${instant.slice(11, 16)}`;
}

/** The zone that an instant was recorded in, such as "UTC+09:00". */
export function formatUtcOffset(instant: string): string {
  return instant.endsWith('Z') ? 'UTC' : `UTC${instant.slice(-6)}`;
}

/** In years, or in months or days for an infant. */
export function formatAge(dob: string, onDate: string): string {
  const since = (unit: 'year' | 'month' | 'day'): number => Math.max(0, dayjs.utc(onDate).diff(dayjs.utc(dob), unit));
  if (since('year') >= 2) return formatCount(since('year'), 'year');
  return since('month') >= 1 ? formatCount(since('month'), 'month') : formatCount(since('day'), 'day');
}

export function today(): string {
  return localDate(Date.now());
}

/** The one date that they share, or the first and the last. */
export function formatDateSpan(dates: readonly string[]): string {
  const distinct = [...new Set(dates)].sort();
  return distinct
    .filter((_date, index) => index === 0 || index === distinct.length - 1)
    .map(formatDate)
    .join(' – ');
}
