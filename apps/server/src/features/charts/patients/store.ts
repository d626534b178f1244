import { type Draft, mrnKey, type Patient, patientSearchKey, searchWords } from '@clinic-photos/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { flag, type PatientKeysRow, type Scope, type Tables } from '../../../storage/db/schema';
import { type Page, pageOf, type PageQuery } from '../../../storage/db/paging';
import { parseRecord } from '../../../storage/records/store';
import { resolveChartId } from '../records/charts';
import type { Shortlists } from './shortlist';

/** The patient who holds an MRN, as a deleted one still does, or else a merged one who had it. */
export async function findPatientIdByMrn({ db, clinicId }: Scope, mrn: string): Promise<string | undefined> {
  for (const column of ['mrnKey', 'mergedMrnKey'] as const) {
    const keys = db.selectFrom('patientKeys').select('patientId').where('clinicId', '=', clinicId);
    const row = await keys.where(column, '=', mrnKey(mrn)).executeTakeFirst();
    if (row) return row.patientId;
  }
  return undefined;
}

async function saveKeys(
  { db, clinicId }: Scope,
  patientId: string,
  keys: Omit<PatientKeysRow, 'clinicId' | 'patientId'>,
): Promise<void> {
  await db
    .insertInto('patientKeys')
    .values({ clinicId, patientId, ...keys })
    .onConflict((conflict) => conflict.columns(['clinicId', 'patientId']).doUpdateSet(keys))
    .execute();
}

/** Claims the patient's MRN and makes them searchable. */
export function indexPatient(scope: Scope, patient: Draft<'patient'>): Promise<void> {
  const { id, mrn, deleted } = patient;
  const keys = { mrn, mrnKey: mrnKey(mrn), mergedMrnKey: null, searchKey: patientSearchKey(patient) };
  return saveKeys(scope, id, { ...keys, deleted: flag(deleted) });
}

/** A merged patient leaves search and frees their MRN, which the audit log still shows. */
export function indexMergedPatient(scope: Scope, id: string, mrn: string): Promise<void> {
  return saveKeys(scope, id, { mrn, mrnKey: `merged ${id}`, mergedMrnKey: mrnKey(mrn), searchKey: '', deleted: 1 });
}

type KeysQuery = SelectQueryBuilder<Tables, 'patientKeys', object>;

// SQLite keeps the order of a cross join. Given `in`, it would walk the index of names instead.
function keysOf({ db, clinicId }: Scope, patientIds: string[]): KeysQuery {
  const listed = sql<{ column1: string }>`(values ${sql.join(patientIds.map((id) => sql`(${id})`))})`.as('listed');
  return db
    .selectFrom(listed)
    .crossJoin('patientKeys')
    .where('clinicId', '=', clinicId)
    .whereRef('patientId', '=', 'column1');
}

export async function searchPatients(
  scope: Scope,
  shortlists: Shortlists,
  { q = '', mrn, cursor, limit }: PageQuery & { q?: string; mrn?: string },
): Promise<Page<Patient>> {
  const { db, clinicId } = scope;
  const words = searchWords(q);
  const shortlist = await shortlists.find(scope, words);
  if (shortlist?.length === 0) return { items: [], nextCursor: null };
  const keys = db.selectFrom('patientKeys').where('clinicId', '=', clinicId);
  let matches = (shortlist ? keysOf(scope, shortlist) : keys).select(['patientId', 'searchKey']);
  const holderId = mrn && (await resolveChartId(scope, (await findPatientIdByMrn(scope, mrn)) ?? ''));
  matches = mrn ? matches.where('patientId', '=', holderId ?? '') : matches.where('deleted', '=', 0);
  // Search words hold no punctuation, and so none of LIKE's wildcards.
  for (const word of words) matches = matches.where('searchKey', 'like', `%${word}%`);
  if (cursor) {
    const last = keys
      .select(['searchKey', 'patientId'])
      .where('patientId', '=', cursor)
      .$asTuple('searchKey', 'patientId');
    matches = matches.where((row) => row(row.refTuple('searchKey', 'patientId'), '>', last));
  }
  const rows = await db
    .selectFrom(
      matches
        .orderBy('searchKey')
        .orderBy('patientId')
        .limit(limit + 1)
        .as('matches'),
    )
    .crossJoin('records')
    .select('body')
    .where('records.clinicId', '=', clinicId)
    .where('type', '=', 'patient')
    .whereRef('id', '=', 'patientId')
    .orderBy('searchKey')
    .orderBy('patientId')
    .execute();
  return pageOf(rows.map(parseRecord<'patient'>), limit, (patient) => patient.id);
}
