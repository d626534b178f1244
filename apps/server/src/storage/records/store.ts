import { type Change, type ChangeType, chartIdOf, type Draft, isLost, type RecordOf } from '@clinic-photos/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { prepared } from '../db/prepared';
import { type Db, flag, type RecordRow, type Scope, type Tables } from '../db/schema';
import { notFound } from '../../runtime/errors';
import { type Page, pageOf, type PageQuery } from '../db/paging';
import { markHistory } from './history';
import type { Write } from '../writes/write';

export function parseRecord<Type extends ChangeType>({ body }: Pick<RecordRow, 'body'>): RecordOf<Type> {
  return JSON.parse(body) as RecordOf<Type>;
}

export function selectRecords({ db, clinicId }: Scope): SelectQueryBuilder<Tables, 'records', object> {
  return db.selectFrom('records').where('clinicId', '=', clinicId);
}

export const selectRow = prepared((scope, { type, id }: Pick<RecordRow, 'type' | 'id'>) =>
  selectRecords(scope).select(['id', 'body', 'origin']).where('type', '=', type).where('id', '=', id),
);

export async function findRecord<Type extends ChangeType>(
  scope: Scope,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | undefined> {
  const [row] = await selectRow(scope, { type, id });
  return row && parseRecord<Type>(row);
}

export async function getRecord<Type extends ChangeType>(
  scope: Scope,
  type: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const record = await findRecord(scope, type, id);
  if (!record) throw notFound(type);
  return record;
}

export async function chartRecords<Type extends ChangeType>(
  scope: Scope,
  type: Type,
  chartId: string,
): Promise<RecordOf<Type>[]> {
  const rows = await selectRecords(scope)
    .select('body')
    .where('chartId', '=', chartId)
    .where('type', '=', type)
    .execute();
  return rows.map(parseRecord<Type>);
}

export async function listRecords<Type extends ChangeType>(
  scope: Scope,
  type: Type,
  { patientId, mediaId, cursor = '', limit }: PageQuery & { patientId?: string; mediaId?: string },
): Promise<Page<RecordOf<Type>>> {
  let query = selectRecords(scope).select('body').where('type', '=', type).where('id', '>', cursor);
  if (patientId) query = query.where('chartId', '=', patientId);
  if (mediaId) query = query.where('mediaId', '=', mediaId);
  const rows = await query
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return pageOf(rows.map(parseRecord<Type>), limit, (record) => record.id);
}

function waits({ type, record }: Change): boolean {
  if (type === 'media') return (isLost(record) || Boolean(record.damaged)) && !record.deleted;
  return (type === 'conflict' || type === 'bundle') && record.status === 'open';
}

/** Every clinic's records that wait for someone. */
export function selectWaiting(db: Db): SelectQueryBuilder<Tables, 'records', object> {
  // A partial index is used only where the query holds its condition as written.
  return db.selectFrom('records').where('waits', '=', sql.lit(1));
}

const upsertRow = prepared(({ db, clinicId }, row: Omit<RecordRow, 'clinicId'>) =>
  db
    .insertInto('records')
    .values({ ...row, clinicId })
    .onConflict((conflict) =>
      conflict.columns(['clinicId', 'type', 'id']).doUpdateSet((held) => ({
        seq: held.ref('excluded.seq'),
        chartId: held.ref('excluded.chartId'),
        waits: held.ref('excluded.waits'),
        bodyLength: held.ref('excluded.bodyLength'),
        body: held.ref('excluded.body'),
      })),
    ),
);

/** Stores the record under the clinic's next sequence number, which is what makes devices pull it. */
export async function saveRecord<Type extends ChangeType>(
  write: Write,
  type: Type,
  draft: Draft<Type>,
  { origin = '', changedAt = write.at }: { origin?: string; changedAt?: string } = {},
): Promise<RecordOf<Type>> {
  const stamped = { ...draft, clinicId: write.clinicId, seq: write.nextSeq(), changedAt };
  const record = { ...stamped, proof: write.proofOf(type, stamped) };
  await markHistory(write, record.seq);
  const body = JSON.stringify(record);
  const mediaId = 'mediaId' in record ? String(record.mediaId) : null;
  await upsertRow(write, {
    type,
    id: draft.id,
    origin,
    mediaId,
    seq: record.seq,
    chartId: chartIdOf(type, draft),
    waits: flag(waits({ type, record } as unknown as Change)),
    bodyLength: body.length,
    body,
  });
  return record as unknown as RecordOf<Type>;
}
