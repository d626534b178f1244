import Database from 'better-sqlite3-multiple-ciphers';
import { type DialectAdapter, Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError, systemCodeOf } from '../../runtime/errors';
import type { Db, Tables } from './schema';

export const IN_MEMORY = ':memory:';
const PAGE_CACHE_KIB = 64 * 1024;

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

export function openSqlite(path: string, key: Buffer): Db {
  const connection = connect(path, key);
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => void connection.close() };
  return new Kysely<Tables>({ dialect: new AtomicMigrationDialect({ database }) });
}

/** Reads every page in use, each of which carries its own authentication code. */
export async function findDamagedPages(db: Db): Promise<string[]> {
  const { rows } = await sql<{ finding: string }>`select quick_check as finding from pragma_quick_check`.execute(db);
  return rows.filter(({ finding }) => finding !== 'ok').map(({ finding }) => `The database is damaged: ${finding}`);
}
