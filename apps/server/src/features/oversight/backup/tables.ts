import { type Kysely, sql, SqliteAdapter } from 'kysely';
import { appliedMigrations } from '../../../storage/db/migrate';
import { MARKS_TABLE, readMarks, RUN_ROWIDS } from '../../../storage/db/change-marks';
import type { Db } from '../../../storage/db/schema';
import { indexAfter } from '../../../storage/db/sqlite';
import { forEachAtOnce } from '../../../runtime/at-once';
import { type Archive, type Ledger, type Row, segmentsOf, type Snapshot } from './archive';
import type { Progress } from './progress';

/** The first two tie a database to where it stands, and the others hold what is made or sent again. */
const NOT_COPIED = ['installation', MARKS_TABLE, 'previews', 'spareParts', 'heldParcels', 'passedParcels'];

type AnyTables = Kysely<Record<string, Row>>;

async function countRuns(db: AnyTables, table: string): Promise<number> {
  const { last } = await db
    .selectFrom(table)
    .select(sql<number | null>`max(rowid)`.as('last'))
    .executeTakeFirstOrThrow();
  return last === null ? 0 : Math.floor(last / RUN_ROWIDS) + 1;
}

function readRun(db: AnyTables, table: string, run: number): Promise<Row[]> {
  return db
    .selectFrom(table)
    .selectAll()
    .where('rowid', '>=', run * RUN_ROWIDS)
    .where('rowid', '<', (run + 1) * RUN_ROWIDS)
    .orderBy('rowid')
    .execute();
}

/**
 * Saves every table of an SQLite database as it is at one instant, one segment for each run of rows. It reads only the
 * runs whose change mark is not among the `held` segments'. Writers do not wait for it.
 */
export function saveTables(
  database: Db,
  archive: Archive,
  held: Ledger['segments'],
  progress: Progress,
): Promise<Snapshot & Pick<Ledger, 'segments'>> {
  return database.transaction().execute(async (transaction) => {
    const db = transaction as unknown as AnyTables;
    const migration = (await appliedMigrations(transaction)).at(-1) ?? '';
    const markOf = await readMarks(transaction);
    const counts = new Map<string, number>();
    for (const { name } of await db.introspection.getTables()) {
      if (!NOT_COPIED.includes(name)) counts.set(name, await countRuns(db, name));
    }
    const advance = progress(
      'Saving records',
      [...counts.values()].reduce((sum, count) => sum + count),
    );
    const tables = [];
    const byMark: Ledger['segments'] = {};
    for (const [name, count] of counts) {
      const marks = Array.from({ length: count }, (_, run) => markOf(name, run));
      await forEachAtOnce(marks.entries(), async ([run, mark]) => {
        const rows = held[mark] ? [] : await readRun(db, name, run);
        const segment = rows.length > 0 ? await archive.saveSegment(rows) : held[mark];
        if (segment) byMark[mark] = segment;
        advance();
      });
      tables.push({ name, segments: marks.flatMap((mark) => byMark[mark] ?? []) });
    }
    return { migration, tables, segments: byMark };
  });
}

/** Replaces the rows of each table, in SQLite or PostgreSQL. */
export async function loadTables(
  database: Db,
  archive: Archive,
  snapshot: Snapshot,
  progress: Progress,
): Promise<void> {
  const db = database as unknown as AnyTables;
  const advance = progress('Loading records', segmentsOf(snapshot).length);
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  for (const { name, segments } of snapshot.tables) {
    const load = async (): Promise<void> => {
      await db.deleteFrom(name).execute();
      for (const segment of segments) {
        const rows = await archive.readSegment(segment);
        await db.insertInto(name).values(rows).execute();
        advance();
      }
    };
    await (isSqlite ? indexAfter(database, name, load) : load());
  }
}
