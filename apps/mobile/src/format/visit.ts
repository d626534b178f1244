import { daysBetween, describeDays } from '@clinic-photos/domain';

/** The time between two calendar dates in either order, such as "6 weeks", or "Same day". */
export function formatInterval(oneDate: string, otherDate: string): string {
  const days = Math.abs(daysBetween(oneDate, otherDate));
  return days === 0 ? 'Same day' : describeDays(days);
}
