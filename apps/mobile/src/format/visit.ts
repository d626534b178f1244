import { daysBetween, describeDays, describeEpisodeDate } from '@clinic-photos/domain';
import type { Dated } from '@clinic-photos/domain';
import { formatDate } from './dates';

/** The time between two calendar dates in either order, such as "6 weeks", or "Same day". */
export function formatInterval(oneDate: string, otherDate: string): string {
  const days = Math.abs(daysBetween(oneDate, otherDate));
  return days === 0 ? 'Same day' : describeDays(days);
}

/** Such as "Procedure date 6 Oct 2026", or "Monitored since 6 Oct 2026". */
export function formatEpisodeDate(episode: Dated): string {
  return `${describeEpisodeDate(episode)} ${formatDate(episode.procedureDate)}`;
}

export function formatRound(visitName: string, round: number): string {
  return round > 1 ? `${visitName}, set ${round}` : visitName;
}
