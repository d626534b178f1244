import type { Kysely } from 'kysely';
import { createTable } from './table';

type Keys = Kysely<{
  patientKeys: Record<'clinicId' | 'patientId' | 'mrn' | 'mrnKey' | 'mergedMrnKey', string> & { deleted: number };
}>;

// Not in SQL, since a backup that is restored into PostgreSQL is sealed already.
async function keepMergedMrns(db: Keys): Promise<void> {
  const deleted = await db.selectFrom('patientKeys').selectAll().where('deleted', '=', 1).execute();
  for (const { clinicId, patientId, mrn } of deleted.filter(({ mrnKey }) => mrnKey.startsWith('merged '))) {
    const patient = db.updateTable('patientKeys').where('clinicId', '=', clinicId).where('patientId', '=', patientId);
    await patient.set({ mergedMrnKey: mrn.toUpperCase() }).execute();
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('auditEvents').addColumn('reason', 'text').execute();
  await db.schema.alterTable('patientKeys').addColumn('mergedMrnKey', 'text').execute();
  await keepMergedMrns(db as Keys);
  await db.schema.createIndex('patientKeys_merged').on('patientKeys').columns(['clinicId', 'mergedMrnKey']).execute();
  await createTable(db, 'followers', {
    columns: { clinicId: 'text', deviceId: 'text', cursorAt: 'text' },
    key: ['clinicId', 'deviceId'],
  });
}
