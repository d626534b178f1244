import { type Draft, mrnKey, patientSearchKey } from '@clinic-photos/domain';
import { flag, type PatientKeysRow, type Scope } from '../../../storage/db/schema';

/** The patient who holds an MRN, as a deleted one still does, or else a merged one who had it. */
export async function findPatientIdByMrn({ db, clinicId }: Scope, mrn: string): Promise<string | undefined> {
  for (const column of ['mrnKey', 'mergedMrnKey'] as const) {
    const keys = db.selectFrom('patientKeys').select('patientId').where('clinicId', '=', clinicId);
    const row = await keys.where(column, '=', mrnKey(mrn)).executeTakeFirst();
    if (row) return row.patientId;
  }
  return undefined;
}

/** The same for many MRNs at once, by `mrnKey`. */
export async function findPatientIdsByMrn(
  { db, clinicId }: Scope,
  mrns: readonly string[],
): Promise<Map<string | null, string>> {
  const ids = new Map<string | null, string>();
  for (const column of ['mergedMrnKey', 'mrnKey'] as const) {
    const keys = db.selectFrom('patientKeys').select(['patientId', column]).where('clinicId', '=', clinicId);
    for (const row of await keys.where(column, 'in', mrns.map(mrnKey)).execute()) ids.set(row[column], row.patientId);
  }
  return ids;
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
