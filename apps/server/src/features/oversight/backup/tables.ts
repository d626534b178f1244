import { type Kysely, sql } from 'kysely';
import { appliedMigrations } from '../../../storage/db/migrate';
import type { Db } from '../../../storage/db/schema';
import type { Archive, Row, Snapshot } from './archive';
import type { Progress } from './progress';

/** A row keeps its rowid when it changes, so only segments with a changed row are new. */
const SEGMENT_ROWIDS = 256;
/** It ties a database to one blob store, and a restore fills another. */
const NOT_COPIED = 'installation';

type AnyTables = Kysely<Record<string, Row>>;

async function countSegments(db: AnyTables, table: string): Promise<number> {
  const { last } = await db
    .selectFrom(table)
    .select(sql<number | null>`max(rowid)`.as('last'))
    .executeTakeFirstOrThrow();
  return last === null ? 0 : Math.floor(last / SEGMENT_ROWIDS) + 1;
}

/** Saves every table of an SQLite database as it is at one instant. Writers do not wait for it. */
export function saveTables(database: Db, archive: Archive, progress: Progress): Promise<Snapshot> {
  return database.transaction().execute(async (transaction) => {
    const db = transaction as unknown as AnyTables;
    const migration = (await appliedMigrations(transaction)).at(-1) ?? '';
    const counts = new Map<string, number>();
    for (const { name } of await db.introspection.getTables()) {
      if (name !== NOT_COPIED) counts.set(name, await countSegments(db, name));
    }
    const advance = progress(
      'Saving records',
      [...counts.values()].reduce((sum, count) => sum + count),
    );
    const tables = [];
    for (const [name, count] of counts) {
      const segments = [];
      for (let first = 0; first < count * SEGMENT_ROWIDS; first += SEGMENT_ROWIDS) {
        const rows = await db
          .selectFrom(name)
          .selectAll()
          .where('rowid', '>=', first)
          .where('rowid', '<', first + SEGMENT_ROWIDS)
          .orderBy('rowid')
          .execute();
        if (rows.length > 0) segments.push(await archive.saveSegment(rows));
        advance();
      }
      tables.push({ name, segments });
    }
    return { migration, tables };
  });
}

/** Replaces the rows of each table, in SQLite or PostgreSQL. */
export async function loadTables(
  database: Db,
  archive: Archive,
  { tables }: Snapshot,
  progress: Progress,
): Promise<void> {
  const db = database as unknown as AnyTables;
  const advance = progress('Loading records', tables.flatMap(({ segments }) => segments).length);
  for (const { name, segments } of tables) {
    await db.deleteFrom(name).execute();
    for (const segment of segments) {
      await db
        .insertInto(name)
        .values(await archive.readSegment(segment))
        .execute();
      advance();
    }
  }
}
