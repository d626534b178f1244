import { calendarDateOf, describeVisit, viewName } from '@clinic-photos/domain';
import type { CompareMode, Media, Pair, Phase, ViewList } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { IconName } from '@/components/Icon';
import { formatInterval } from '@/format/visit';

export type Role = keyof Pair;

export const ROLES: readonly Role[] = ['before', 'after'];
export const ROLE_NAMES: Record<Role, string> = { before: 'Before', after: 'After' };

export const MODES: readonly { value: CompareMode; label: string; icon: IconName }[] = [
  { value: 'sideBySide', label: 'Side by side', icon: 'side-by-side' },
  { value: 'wipe', label: 'Split', icon: 'compare' },
  { value: 'opacity', label: 'Opacity', icon: 'layers-outline' },
];

const PHASE_WORDS: Record<Phase, string> = {
  pre: 'Pre-treatment',
  intra: 'Intra-procedure',
  post: 'Post-treatment',
  followup: 'Follow-up',
};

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

/** Such as "Pre-treatment", "Baseline" or "Follow-up, day 42". */
export function stageOf(media: Media, chart: Chart): string {
  const visit = visitOf(media, chart);
  if (visit === 'Baseline') return visit;
  return [PHASE_WORDS[media.phase], media.phase !== 'pre' && visit?.toLowerCase()].filter(Boolean).join(', ');
}

/** What the photo shows, as far as its record says. */
export function subjectOf(
  { view, bodySite }: Pick<Media, 'view' | 'bodySite'>,
  shotLists: readonly ViewList[],
): string {
  return [view && viewName(view, shotLists), bodySite].filter(Boolean).join(', ') || 'Photo';
}
