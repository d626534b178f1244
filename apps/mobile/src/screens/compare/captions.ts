import { calendarDateOf, describeVisit, viewName } from '@clinic-photos/domain';
import type { Media, Pair, ViewList } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { formatInterval } from '@/format/visit';

export type Role = keyof Pair;

export const ROLES: readonly Role[] = ['before', 'after'];
export const ROLE_NAMES: Record<Role, string> = { before: 'Before', after: 'After' };

export const pairKey = ({ before, after }: Pair): string => `${before.id}/${after.id}`;

/** Such as "6 weeks apart", or "Same day". */
export function intervalOf({ before, after }: Pair): string {
  const [from, to] = [calendarDateOf(before.capturedAt), calendarDateOf(after.capturedAt)];
  return from === to ? formatInterval(from, to) : `${formatInterval(from, to)} apart`;
}

/** Such as "Day 42", counted in the photo's own episode. */
export function visitOf(media: Media, chart: Chart): string | null {
  const episode = chart.episodes.find(({ id }) => id === media.episodeId);
  return episode ? describeVisit(episode, calendarDateOf(media.capturedAt), media.phase) : null;
}

/** What the photo shows, as far as its record says. */
export function subjectOf({ view, bodySite }: Media, shotLists: readonly ViewList[]): string {
  return [view && viewName(view, shotLists), bodySite].filter(Boolean).join(', ') || 'Photo';
}
