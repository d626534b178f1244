import type { Episode } from '@clinic-photos/domain';
import type { RecordRow, Scope } from '../db/schema';
import { notFound, wrongPatient } from '../errors';
import { findRecord, getRecord, selectRecords } from './store';

export type ChangeRow = Pick<RecordRow, 'type' | 'seq' | 'body'>;
export const CHANGE_COLUMNS = ['type', 'seq', 'body'] as const;

/** Rows are already JSON, so a page of changes is joined and never parsed. */
export function changesJson(rows: ChangeRow[]): string {
  return `[${rows.map(({ type, body }) => `{"type":"${type}","record":${body}}`).join(',')}]`;
}

/** A chart belongs to a patient, or to a bundle while the patient is not known. */
export async function chartExists(scope: Scope, chartId: string): Promise<boolean> {
  return Boolean((await findRecord(scope, 'patient', chartId)) ?? (await findRecord(scope, 'bundle', chartId)));
}

export async function requireChart(scope: Scope, chartId: string): Promise<void> {
  if (!(await chartExists(scope, chartId))) throw notFound('patient');
}

export async function requireEpisodeIn(scope: Scope, chartId: string, episodeId: string): Promise<Episode> {
  const episode = await getRecord(scope, 'episode', episodeId);
  if (episode.patientId === chartId) return episode;
  await requireChart(scope, chartId);
  throw wrongPatient('This episode belongs to another patient', 'episodeId');
}

/** All of one chart in the order of change, with the photos that were refiled out of it. */
export async function readChart(scope: Scope, chartId: string): Promise<ChangeRow[]> {
  const movedAway = scope.db
    .selectFrom('formerCharts')
    .select('mediaId')
    .where('clinicId', '=', scope.clinicId)
    .where('chartId', '=', chartId);
  const rows = await selectRecords(scope)
    .select(CHANGE_COLUMNS)
    .where('chartId', '=', chartId)
    .unionAll(
      selectRecords(scope)
        .select(CHANGE_COLUMNS)
        .where('type', '=', 'media')
        .where('id', 'in', movedAway)
        .where('chartId', '!=', chartId),
    )
    .execute();
  if (rows.length === 0) throw notFound('patient');
  return rows.sort((first, second) => first.seq - second.seq);
}
