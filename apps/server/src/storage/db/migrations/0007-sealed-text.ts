import { type Kysely, PostgresAdapter, sql } from 'kysely';

type Row = Record<string, unknown>;
const TABLES_WITH_TEXT = ['clinics', 'users', 'devices', 'guesses', 'records', 'patientKeys', 'auditEvents'];
const PAGE_ROWS = 500;

/** Writes a table afresh, which seals its text. An update would leave the readable rows in the table's files. */
async function rewrite(db: Kysely<Record<string, Row>>, table: string): Promise<void> {
  await sql`create temporary table unsealed as select * from ${sql.table(table)}`.execute(db);
  await sql`truncate ${sql.table(table)}`.execute(db);
  await sql`declare unsealed_rows no scroll cursor for select * from unsealed`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(PAGE_ROWS)} from unsealed_rows`.execute(db);
    if (rows.length === 0) break;
    await db.insertInto(table).values(rows).execute();
  }
  await sql`close unsealed_rows`.execute(db);
  await sql`drop table unsealed`.execute(db);
  // The planner's statistics hold samples of each column.
  await sql`analyze ${sql.table(table)}`.execute(db);
}

export async function up(db: Kysely<Record<string, Row>>): Promise<void> {
  // Names are now searched and sorted in memory.
  await db.schema.dropIndex('patientKeys_clinicId_deleted_searchKey_patientId').execute();
  if (!(db.getExecutor().adapter instanceof PostgresAdapter)) return;
  for (const table of TABLES_WITH_TEXT) await rewrite(db, table);
}
