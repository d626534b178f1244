import { daysBetween } from '@clinic-photos/domain';
import { formatCount } from './numbers';

const DAYS_PER_YEAR = 365.25;

/** In the unit that a clinic would use: days for a fortnight, weeks to 12, months to two years, then years. */
function formatDays(days: number): string {
  if (days < 14) return days === 7 ? '1 week' : formatCount(days, 'day');
  const weeks = Math.round(days / 7);
  if (weeks <= 12) return formatCount(weeks, 'week');
  const months = Math.round((days / DAYS_PER_YEAR) * 12);
  if (months < 24) return months === 12 ? '1 year' : formatCount(months, 'month');
  return formatCount(Math.round((days / DAYS_PER_YEAR) * 2) / 2, 'year');
}

/** The time between two calendar dates in either order, such as "6 weeks", or "Same day". */
export function formatInterval(oneDate: string, otherDate: string): string {
  const days = Math.abs(daysBetween(oneDate, otherDate));
  return days === 0 ? 'Same day' : formatDays(days);
}

/** A visit's calendar date counted from the procedure, such as "3 days before" or "6 weeks after". */
export function formatVisit(visitDate: string, procedureDate: string): string {
  const days = daysBetween(procedureDate, visitDate);
  return days === 0 ? 'Procedure day' : `${formatDays(Math.abs(days))} ${days < 0 ? 'before' : 'after'}`;
}
