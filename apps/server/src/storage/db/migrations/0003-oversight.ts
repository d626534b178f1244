import { type Kysely, sql } from 'kysely';
import { createTable } from './table';

const text = 'text';

/** Downloads outnumber all other events and come in long runs, so the log's usual pages have indexes without them. */
async function indexAuditLog(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, columns: string[]): ReturnType<typeof db.schema.createIndex> =>
    db.schema.createIndex(`auditEvents_${name}`).on('auditEvents').columns(columns);
  const isShown = sql<boolean>`action <> 'download'`;
  await index('action', ['clinicId', 'action', 'position']).execute();
  await index('actionByUser', ['clinicId', 'userId', 'action', 'position']).execute();
  await index('shown', ['clinicId', 'position']).where(isShown).execute();
  await index('shownByUser', ['clinicId', 'userId', 'position']).where(isShown).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'guesses', {
    columns: { subject: text, forgottenAt: 'integer' },
    key: ['subject'],
    indexes: [['forgottenAt']],
  });
  await createTable(db, 'icdReleases', { columns: { digest: text, entries: text }, key: ['digest'] });
  await createTable(db, 'lockedExports', {
    columns: { clinicId: text, id: text, patientId: text, createdBy: text, createdAt: text, sealedPassphrase: 'bytea' },
    key: ['clinicId', 'id'],
    indexes: [['clinicId', 'patientId']],
  });
  await indexAuditLog(db);
}
