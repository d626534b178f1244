import type { ChangeType, RecordOf } from '@clinic-photos/domain';
import type { SelectQueryBuilder } from 'kysely';
import { prepared } from '../db/prepared';
import type { RecordRow, Scope, Tables } from '../db/schema';
import { idConflict, notFound } from '../../runtime/errors';
import { type Page, pageOf, type PageQuery } from '../db/paging';
import { markHistory } from './history';
import type { Write } from '../writes/write';

/** A record before the server has stamped it. */
export type Draft<Type extends ChangeType> = Omit<RecordOf<Type>, 'clinicId' | 'seq'> & { id: string };

/** The origin of a record that its own create did not make, so that this create, should it still come, is a repeat. */
export const ANY_ORIGIN = '*';

export function parseRecord<Type extends ChangeType>({ body }: Pick<RecordRow, 'body'>): RecordOf<Type> {
  return JSON.parse(body) as RecordOf<Type>;
}

export function selectRecords({ db, clinicId }: Scope): SelectQueryBuilder<Tables, 'records', object> {
  return db.selectFrom('records').where('clinicId', '=', clinicId);
}

const selectRow = prepared((scope, { type, id }: Pick<RecordRow, 'type' | 'id'>) =>
  selectRecords(scope).select(['body', 'origin']).where('type', '=', type).where('id', '=', id),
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

function chartIdOf(type: ChangeType, record: { id: string; patientId?: string }): string | null {
  return type === 'patient' || type === 'bundle' ? record.id : (record.patientId ?? null);
}

const upsertRow = prepared(({ db, clinicId }, row: Omit<RecordRow, 'clinicId'>) =>
  db
    .insertInto('records')
    .values({ ...row, clinicId })
    .onConflict((conflict) =>
      conflict.columns(['clinicId', 'type', 'id']).doUpdateSet((held) => ({
        seq: held.ref('excluded.seq'),
        chartId: held.ref('excluded.chartId'),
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
  const record = { ...draft, clinicId: write.clinicId, seq: write.nextSeq(), changedAt };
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
    bodyLength: body.length,
    body,
  });
  return record as unknown as RecordOf<Type>;
}

interface Creation<Type extends ChangeType> {
  type: Type;
  id: string;
  /** What must be equal for a second create with this id to count as a repeat. */
  origin?: string[];
  /** Checks the rules and writes whatever else belongs to the record. It does not run for a repeat. */
  build: () => Promise<Draft<Type>> | Draft<Type>;
}

/** The record that an earlier create with this id made. Refuses an id that was first sent for something else. */
export async function findRepeat<Type extends ChangeType>(
  scope: Scope,
  type: Type,
  id: string,
  origin: string,
): Promise<RecordOf<Type> | undefined> {
  const [existing] = await selectRow(scope, { type, id });
  if (existing && existing.origin !== origin && existing.origin !== ANY_ORIGIN) throw idConflict();
  return existing && parseRecord<Type>(existing);
}

/** Creates and audits a record, or returns it as it now stands when this create is a repeat. */
export async function createOnce<Type extends ChangeType>(
  write: Write,
  creation: Creation<Type>,
): Promise<RecordOf<Type>> {
  const { type, id } = creation;
  const origin = creation.origin?.join(' ') ?? '';
  const existing = await findRepeat(write, type, id, origin);
  if (existing) return existing;
  const draft = await creation.build();
  const record = await saveRecord(write, type, draft, { origin });
  await write.audit(type === 'annotation' ? 'annotate' : 'create', type, id, {
    patientId: chartIdOf(type, draft) ?? undefined,
  });
  return record;
}
