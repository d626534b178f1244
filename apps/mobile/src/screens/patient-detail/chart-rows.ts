import { PHASES, type Episode, type Media, type Phase } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';

export type ChartRow = { key: string } & (
  | { type: 'episode'; episode: Episode }
  | { type: 'phase'; phase: Phase; media: readonly Media[] }
  | { type: 'tiles'; media: readonly Media[] }
  | { type: 'episodeEnd'; episode: Episode; mediaCount: number }
);

interface EpisodeGroup {
  episode: Episode;
  phases: { phase: Phase; media: Media[] }[];
}

function groupByEpisode({ episodes, media }: Pick<Chart, 'episodes' | 'media'>): EpisodeGroup[] {
  const mediaByEpisode = new Map<string, Media[]>(episodes.map((episode) => [episode.id, []]));
  for (const item of media) mediaByEpisode.get(item.episodeId)?.push(item);
  return episodes.map((episode) => ({
    episode,
    phases: PHASES.map((phase) => ({
      phase,
      media: mediaByEpisode.get(episode.id)?.filter((item) => item.phase === phase) ?? [],
    })).filter((group) => group.media.length > 0),
  }));
}

/** The media as the chart lays them out, which is the order that the viewer pages in. */
export function mediaInChartOrder(chart: Pick<Chart, 'episodes' | 'media'>): Media[] {
  return groupByEpisode(chart).flatMap(({ phases }) => phases.flatMap(({ media }) => media));
}

/** The whole chart as rows of one list, so that only the tiles near the screen are mounted. */
export function chartRows(chart: Pick<Chart, 'episodes' | 'media'>, columns: number): ChartRow[] {
  const rows: ChartRow[] = [];
  for (const { episode, phases } of groupByEpisode(chart)) {
    const mediaCount = phases.reduce((count, { media }) => count + media.length, 0);
    rows.push({ type: 'episode', key: episode.id, episode });
    for (const { phase, media } of phases) {
      const key = `${episode.id}/${phase}`;
      rows.push({ type: 'phase', key, phase, media });
      for (let start = 0; start < media.length; start += columns) {
        rows.push({ type: 'tiles', key: `${key}/${start}`, media: media.slice(start, start + columns) });
      }
    }
    rows.push({ type: 'episodeEnd', key: `${episode.id}/end`, episode, mediaCount });
  }
  return rows;
}
