import { calendarDateOf, groupBy, PHASES } from '@clinic-photos/domain';
import type { Episode, Media, Phase } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';

/** One day's files of one phase, so the before and after of a single day are two visits. */
export interface Visit {
  key: string;
  date: string;
  phase: Phase;
  media: Media[];
}

function visitKey({ capturedAt, phase }: Media): string {
  return `${calendarDateOf(capturedAt)}/${phase}`;
}

const byPhase = (first: Visit, second: Visit): number => PHASES.indexOf(first.phase) - PHASES.indexOf(second.phase);

/** In order of date. */
export function visitsOf(media: readonly Media[]): Visit[] {
  return [...groupBy(media, visitKey)]
    .map(([key, group]) => ({ key, date: calendarDateOf(group[0].capturedAt), phase: group[0].phase, media: group }))
    .sort((first, second) => first.date.localeCompare(second.date) || byPhase(first, second));
}

/** Each episode with its visits, which the chart lists phase by phase. */
export function episodeVisits(chart: Pick<Chart, 'episodes' | 'media'>): { episode: Episode; visits: Visit[] }[] {
  const byEpisode = groupBy(chart.media, ({ episodeId }) => episodeId);
  return chart.episodes.map((episode) => ({
    episode,
    visits: visitsOf(byEpisode.get(episode.id) ?? []).sort(byPhase),
  }));
}

export function mediaInChartOrder(chart: Pick<Chart, 'episodes' | 'media'>): Media[] {
  return episodeVisits(chart).flatMap(({ visits }) => visits.flatMap(({ media }) => media));
}
