import type { Patient } from '@clinic-photos/domain';
import type { RecordRow, Scope } from '../../../storage/db/schema';
import { notFound } from '../../../runtime/errors';
import { chartRecords, findRecord, getRecord, selectRecords } from '../../../storage/records/store';

export type ChangeRow = Pick<RecordRow, 'type' | 'seq' | 'body'>;
export const CHANGE_COLUMNS = ['type', 'seq', 'body'] as const;

/** Rows are already JSON, so a page of changes is joined and never parsed. */
export function changesJson(rows: ChangeRow[]): string {
  return `[${rows.map(({ type, body }) => `{"type":"${type}","record":${body}}`).join(',')}]`;
}

/** The chart that an id means now. A merge repoints earlier aliases, so there is never more than one step. */
export async function resolveChartId(scope: Scope, id: string): Promise<string> {
  return (await findRecord(scope, 'patientAlias', id))?.patientId ?? id;
}

/** The id of a chart, then every id that has been merged or filed into it. */
export async function chartIdsOf(scope: Scope, id: string): Promise<string[]> {
  const chartId = await resolveChartId(scope, id);
  return [chartId, ...(await chartRecords(scope, 'patientAlias', chartId)).map((alias) => alias.id)];
}

export async function requireChart(scope: Scope, id: string): Promise<void> {
  await selectRecords(scope)
    .select('id')
    .where('type', 'in', ['patient', 'bundle', 'patientAlias'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('patient'));
}

export async function getPatient(scope: Scope, id: string): Promise<Patient> {
  return getRecord(scope, 'patient', await resolveChartId(scope, id));
}

/** All of one chart in the order of change, with the photos that were refiled out of it. */
export async function readChart(scope: Scope, id: string): Promise<ChangeRow[]> {
  const [chartId = id, ...aliasIds] = await chartIdsOf(scope, id);
  const movedAway = scope.db
    .selectFrom('formerCharts')
    .select('mediaId')
    .where('clinicId', '=', scope.clinicId)
    .where('chartId', 'in', [chartId, ...aliasIds]);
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
