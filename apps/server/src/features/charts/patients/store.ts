import {
  DUPLICATE_MRN_MESSAGE,
  ERROR_CODES,
  mrnKey,
  type Patient,
  patientSearchKey,
  searchWords,
} from '@clinic-photos/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { flag, type Scope, type Tables } from '../../../storage/db/schema';
import { Refusal } from '../../../runtime/errors';
import { type Page, pageOf, type PageQuery } from '../../../storage/db/paging';
import { type Draft, parseRecord } from '../../../storage/records/store';
import type { Shortlists } from './shortlist';

/** A deleted patient keeps their MRN. */
export async function findPatientIdByMrn({ db, clinicId }: Scope, mrn: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('patientKeys')
    .select('patientId')
    .where('clinicId', '=', clinicId)
    .where('mrnKey', '=', mrnKey(mrn))
    .executeTakeFirst();
  return row?.patientId;
}

/** Claims the patient's MRN and makes them searchable. */
export async function indexPatient(scope: Scope, patient: Draft<'patient'>): Promise<void> {
  const holder = await findPatientIdByMrn(scope, patient.mrn);
  if (holder && holder !== patient.id)
    throw new Refusal(409, ERROR_CODES.duplicateMrn, DUPLICATE_MRN_MESSAGE, { field: 'mrn' });
  const keys = {
    mrn: patient.mrn,
    mrnKey: mrnKey(patient.mrn),
    searchKey: patientSearchKey(patient),
    deleted: flag(patient.deleted),
  };
  await scope.db
    .insertInto('patientKeys')
    .values({ clinicId: scope.clinicId, patientId: patient.id, ...keys })
    .onConflict((conflict) => conflict.columns(['clinicId', 'patientId']).doUpdateSet(keys))
    .execute();
}

/** A merged patient leaves search and frees their MRN, which the audit log still shows. */
export async function releaseMrn({ db, clinicId }: Scope, patientId: string): Promise<void> {
  await db
    .updateTable('patientKeys')
    .set({ mrnKey: `merged ${patientId}`, deleted: 1 })
    .where('clinicId', '=', clinicId)
    .where('patientId', '=', patientId)
    .execute();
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
  matches = mrn ? matches.where('mrnKey', '=', mrnKey(mrn)) : matches.where('deleted', '=', 0);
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
