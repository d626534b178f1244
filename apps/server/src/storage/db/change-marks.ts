import { randomUUID } from 'node:crypto';
import { type Kysely, sql } from 'kysely';
import type { Db } from './schema';

/** A row keeps its rowid when it changes, so a change touches one run of them. */
export const RUN_ROWIDS = 256;
export const MARKS_TABLE = 'changeMarks';
/** Under this name stands the mark of every run that has not changed since marking began. */
const UNCHANGED = '';

type Marks = Kysely<Record<typeof MARKS_TABLE, { tableName: string; run: number; mark: string }>>;

function triggersFor(table: string): string[] {
  return Object.entries({ insert: 'new', update: 'new', delete: 'old' }).map(
    ([event, row]) =>
      `CREATE TRIGGER "marks_${table}_${event}" after ${event} on "${table}" begin
        insert into "${MARKS_TABLE}" values ('${table}', ${row}.rowid / ${RUN_ROWIDS}, hex(randomblob(8)))
        on conflict do update set mark = excluded.mark; end`,
  );
}

/**
 * Has SQLite give each run of rows a new random mark whenever it changes, in every table that there is. A backup then
 * reads only the runs whose mark it has not seen. Unlike a count, a random mark tells two copies' histories apart.
 */
export async function markChanges(db: Db): Promise<void> {
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== MARKS_TABLE);
  const wanted = tables.flatMap(({ name }) => triggersFor(name));
  const { rows: present } = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_master where type = 'trigger' and name like 'marks_%'`.execute(db);
  if (present.length === wanted.length && present.every((trigger) => wanted.includes(trigger.sql))) return;

  await db.transaction().execute(async (transaction) => {
    const statements = [
      ...present.map(({ name }) => `drop trigger "${name}"`),
      `drop table if exists "${MARKS_TABLE}"`,
      `create table "${MARKS_TABLE}" ("tableName" text, run integer, mark text, primary key ("tableName", run)) without rowid`,
      `insert into "${MARKS_TABLE}" values ('${UNCHANGED}', 0, '${randomUUID()}')`,
      ...wanted,
    ];
    for (const statement of statements) await sql.raw(statement).execute(transaction);
  });
}

/** Gives a function that names a run as it now is. Runs of one name hold the same rows. */
export async function readMarks(db: Db): Promise<(table: string, run: number) => string> {
  const rows = await (db as unknown as Marks).selectFrom(MARKS_TABLE).selectAll().execute();
  const marks = new Map(rows.map(({ tableName, run, mark }) => [`${tableName} ${run}`, mark]));
  // A new column, or a VACUUM, changes rows without a trigger.
  const schema = await sql<{ version: number }>`select schema_version as version from pragma_schema_version`.execute(
    db,
  );
  const unchanged = marks.get(`${UNCHANGED} 0`);
  return (table, run) => `${table} ${run} ${schema.rows[0]?.version} ${marks.get(`${table} ${run}`) ?? unchanged}`;
}
