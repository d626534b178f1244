import { courseOf, groupBy } from '@clinic-photos/domain';
import type { Comparison, CourseVisit, Episode, Media, PatientChange } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { episodeVisits } from '@/components/chart/visits';
import type { Visit } from '@/components/chart/visits';

export type ChartRow = { key: string } & (
  | { type: 'summary' }
  | { type: 'empty' }
  | { type: 'waysBack' }
  | { type: 'episode'; episode: Episode }
  | { type: 'timeline'; episode: Episode; visits: readonly CourseVisit[] }
  | { type: 'visit'; episode: Episode; visit: Visit }
  | { type: 'tiles'; media: readonly Media[] }
  | { type: 'comparisons' }
  | { type: 'comparison'; comparison: Comparison }
  | { type: 'episodeEnd'; empty: boolean }
  | { type: 'movedAway'; change: PatientChange; media: readonly Media[] }
);

function visitRows(episode: Episode, visit: Visit, columns: number): ChartRow[] {
  const key = `${episode.id}/${visit.key}`;
  const rows: ChartRow[] = [{ type: 'visit', key, episode, visit }];
  for (let start = 0; start < visit.media.length; start += columns) {
    rows.push({ type: 'tiles', key: `${key}/${start}`, media: visit.media.slice(start, start + columns) });
  }
  return rows;
}

/** One row for each refile that took files out of this chart, however many it took. */
function movedAwayRows({ id, movedMedia }: Chart): ChartRow[] {
  const moves = movedMedia.flatMap((media) => {
    // After a merge, the change names this patient by an earlier id.
    const fromHere = media.patientChanges.filter(({ fromPatientId }) => fromPatientId === id);
    const change = fromHere.at(-1) ?? media.patientChanges[0];
    return change ? [{ media, change }] : [];
  });
  return [...groupBy(moves, ({ change }) => `${change.at}/${change.toPatientId}`)].map(([key, group]) => ({
    type: 'movedAway',
    key,
    change: group[0].change,
    media: group.map(({ media }) => media),
  }));
}

/** The whole chart as rows of one list, so that only the tiles near the screen are mounted. */
export function chartRows(chart: Chart, columns: number): ChartRow[] {
  const rows: ChartRow[] = [{ type: 'summary', key: 'summary' }];
  const comparisons = groupBy(chart.comparisons, ({ episodeId }) => episodeId);
  for (const { episode, visits } of episodeVisits(chart)) {
    rows.push({ type: 'episode', key: episode.id, episode });
    const course = courseOf(chart, episode.id).visits;
    if (course.length > 0) rows.push({ type: 'timeline', key: `${episode.id}/timeline`, episode, visits: course });
    for (const visit of visits) rows.push(...visitRows(episode, visit, columns));
    const filed = comparisons.get(episode.id) ?? [];
    if (filed.length > 0) rows.push({ type: 'comparisons', key: `${episode.id}/comparisons` });
    for (const comparison of filed) rows.push({ type: 'comparison', key: comparison.id, comparison });
    rows.push({ type: 'episodeEnd', key: `${episode.id}/end`, empty: visits.length === 0 });
  }
  if (chart.episodes.length === 0) rows.push({ type: 'empty', key: 'empty' });
  if (chart.merges.length + chart.deletedMedia.length > 0) rows.push({ type: 'waysBack', key: 'waysBack' });
  return [...rows, ...movedAwayRows(chart)];
}
