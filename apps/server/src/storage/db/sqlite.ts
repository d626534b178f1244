import Database from 'better-sqlite3-multiple-ciphers';
import { type DialectAdapter, Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError, systemCodeOf } from '../../runtime/errors';
import type { ChangeRelay } from '../writes/change-feed';
import type { Db, Tables } from './schema';

export const IN_MEMORY = ':memory:';
const PAGE_CACHE_KIB = 64 * 1024;
const BULK_CACHE_KIB = 256 * 1024;
const WATCH_EVERY_MS = 250;

// SQLite can roll back schema changes, though Kysely assumes not; a crash must not leave half a migration.
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrationAdapter();
  }
}

function connect(path: string, key: Buffer): Database.Database {
  const connection = new Database(path);
  try {
    if (path !== IN_MEMORY) {
      connection.pragma(`cipher='sqlcipher'`);
      connection.pragma('legacy=4');
      connection.pragma(`key="x'${key.toString('hex')}'"`);
    }
    connection.pragma('journal_mode=WAL');
    connection.pragma('synchronous=FULL');
    connection.pragma('fullfsync=ON');
    // Temporary files would not be encrypted.
    connection.pragma('temp_store=MEMORY');
    connection.pragma(`cache_size=-${PAGE_CACHE_KIB}`);
    return connection;
  } catch (error) {
    connection.close();
    if (systemCodeOf(error) !== 'SQLITE_NOTADB') throw error;
    throw new OperatorError(
      `The master key does not open ${path}. Name the key that this data was made with, using --key-file.`,
    );
  }
}

/** Hears what an operator's command writes beside the server: `data_version` moves with other connections' commits. */
function watchOtherWriters(connection: Database.Database): ChangeRelay {
  return {
    publish: () => undefined,
    listen(onChange) {
      let seen: unknown;
      const timer = setInterval(() => {
        if (!connection.open) return clearInterval(timer);
        try {
          const version = connection.pragma('data_version', { simple: true });
          if (version === seen) return;
          for (const id of connection.prepare<[], string>('select id from clinics').pluck().all()) onChange(id);
          seen = version;
        } catch {
          // Requests report a failing database, and the next look catches up.
        }
      }, WATCH_EVERY_MS).unref();
    },
  };
}

export function openSqlite(path: string, key: Buffer): { db: Db; relay: ChangeRelay } {
  const connection = connect(path, key);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => void connection.close() };
  const db = new Kysely<Tables>({ dialect: new AtomicMigrationDialect({ database }) });
  return { db, relay: watchOtherWriters(connection) };
}

/**
 * Suits this connection to one very large transaction on an empty database. Keys of random ids are written all over, so
 * they must fit in the cache; and a rollback journal, unlike the log, holds no copy of new pages.
 */
export async function prepareBulkLoad(db: Db): Promise<void> {
  await sql`pragma journal_mode = truncate`.execute(db);
  await sql`pragma cache_size = ${sql.lit(-BULK_CACHE_KIB)}`.execute(db);
}

/** Within a transaction, builds a table's indexes after its rows are loaded: one sort costs less than scattered writes. */
export async function indexAfter(db: Db, table: string, load: () => Promise<void>): Promise<void> {
  const { rows: indexes } = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_master where type = 'index' and tbl_name = ${table} and sql is not null`.execute(db);
  for (const { name } of indexes) await db.schema.dropIndex(name).execute();
  await load();
  for (const index of indexes) await sql.raw(index.sql).execute(db);
}

/** Reads every page in use, each of which carries its own authentication code. */
export async function findDamagedPages(db: Db): Promise<string[]> {
  const { rows } = await sql<{ finding: string }>`select quick_check as finding from pragma_quick_check`.execute(db);
  return rows.filter(({ finding }) => finding !== 'ok').map(({ finding }) => `The database is damaged: ${finding}`);
}
