import { type Kysely, sql } from 'kysely';
import { createTable } from './table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('auditEvents').addColumn('reason', 'text').execute();
  await db.schema.alterTable('patientKeys').addColumn('mergedMrnKey', 'text').execute();
  await sql`update "patientKeys" set "mergedMrnKey" = upper(mrn) where "mrnKey" like 'merged %'`.execute(db);
  await db.schema.createIndex('patientKeys_merged').on('patientKeys').columns(['clinicId', 'mergedMrnKey']).execute();
  await createTable(db, 'followers', {
    columns: { clinicId: 'text', deviceId: 'text', cursorAt: 'text' },
    key: ['clinicId', 'deviceId'],
  });
}
