import { courseOf, groupBy } from '@clinic-photos/domain';
import type { Comparison, Episode, Media, PatientChange, VisitNote } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { episodeVisits } from '@/components/chart/visits';
import type { Visit } from '@/components/chart/visits';
import type { ChartShape } from './chart-view';
import { glanceAt } from './CoursePreview';
import type { CourseGlance } from './CoursePreview';

export type ChartRow = { key: string } & (
  | { type: 'summary' }
  | { type: 'empty' }
  | { type: 'waysBack' }
  | { type: 'episode'; episode: Episode }
  | { type: 'course'; episode: Episode; glance: CourseGlance }
  | { type: 'note'; note: VisitNote }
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
export function chartRows(chart: Chart, { columns, width }: ChartShape): ChartRow[] {
  const rows: ChartRow[] = [{ type: 'summary', key: 'summary' }];
  const comparisons = groupBy(chart.comparisons, ({ episodeId }) => episodeId);
  for (const { episode, visits } of episodeVisits(chart)) {
    rows.push({ type: 'episode', key: episode.id, episode });
    const glance = glanceAt(chart, episode, courseOf(chart, episode.id), width);
    if (glance.course.rows.length > 0) rows.push({ type: 'course', key: `${episode.id}/course`, episode, glance });
    const notes = groupBy(
      chart.records.visitNote.filter((note) => note.episodeId === episode.id && note.text !== ''),
      ({ date }) => date,
    );
    const noteRows = (some: readonly VisitNote[] = []): ChartRow[] =>
      some.map((note) => ({ type: 'note', key: note.id, note }));
    for (const visit of visits) {
      rows.push(...visitRows(episode, visit, columns), ...noteRows(notes.get(visit.date)));
      notes.delete(visit.date);
    }
    // A note outlasts its visit's photos.
    rows.push(...noteRows([...notes.values()].flat()));
    const filed = comparisons.get(episode.id) ?? [];
    if (filed.length > 0) rows.push({ type: 'comparisons', key: `${episode.id}/comparisons` });
    for (const comparison of filed) rows.push({ type: 'comparison', key: comparison.id, comparison });
    rows.push({ type: 'episodeEnd', key: `${episode.id}/end`, empty: visits.length === 0 });
  }
  if (chart.episodes.length === 0) rows.push({ type: 'empty', key: 'empty' });
  if (chart.merges.length + chart.deletedMedia.length > 0) rows.push({ type: 'waysBack', key: 'waysBack' });
  return [...rows, ...movedAwayRows(chart)];
}
