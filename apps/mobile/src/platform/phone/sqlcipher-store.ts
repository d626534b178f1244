import type { Bytes, DurableStore, StoreWrite } from '@clinic-photos/sync';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { reportingFullStorage } from '../storage-full';
import { AFTER_ASCII } from '../ports/encoding';

const FORMAT_VERSION = 1;

// On iOS only fullfsync reaches the flash. auto_vacuum gives a sent photo's space back, and must come before WAL.
const SETTINGS = `
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_size_limit = 0;`;
const SCHEMA = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value BLOB NOT NULL);
  PRAGMA user_version = ${FORMAT_VERSION};`;

async function prepare(database: SQLiteDatabase, hexKey: string): Promise<void> {
  await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  // Plain SQLite ignores the key without a word.
  if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
    throw new Error('This build cannot encrypt its records, as it lacks SQLCipher. Install the clinic’s own build.');
  }
  await database.execAsync(SETTINGS);
  const format = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (!format?.user_version) await database.execAsync(SCHEMA);
  else if (format.user_version > FORMAT_VERSION)
    throw new Error('A newer version saved these records. Update the app.');
}

// Not withTransactionAsync: SQLite rolls back by itself on a full disk, and a second rollback would hide the cause.
async function applyAll(database: SQLiteDatabase, writes: readonly StoreWrite[]): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    for (const { key, value } of writes) {
      if (value === null) await database.runAsync('DELETE FROM entries WHERE key = ?', key);
      // iOS binds an empty blob as NULL.
      else await database.runAsync("INSERT OR REPLACE INTO entries VALUES (?, coalesce(?, x''))", key, value);
    }
    await database.execAsync('COMMIT');
  } catch (error) {
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}

export async function openSqlCipherStore(name: string, hexKey: string): Promise<DurableStore> {
  // A connection of our own is not offered to Expo's development tools.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    await reportingFullStorage(() => prepare(database, hexKey));
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  // Reads wait too, or they would see half of a commit on the shared connection.
  const inTurn = pLimit(1);
  return {
    getMany: (keys) =>
      inTurn(async () => {
        const rows = await database.getAllAsync<{ value: Bytes | null }>(
          `SELECT entries.value FROM json_each(?) AS wanted
           LEFT JOIN entries ON entries.key = wanted.value ORDER BY wanted.rowid`,
          JSON.stringify(keys),
        );
        return rows.map((row) => row.value);
      }),
    keys: (prefix) =>
      inTurn(async () => {
        const rows = await database.getAllAsync<{ key: string }>(
          'SELECT key FROM entries WHERE key >= ? AND key < ? ORDER BY key',
          prefix,
          prefix + AFTER_ASCII,
        );
        return rows.map((row) => row.key);
      }),
    commit: (writes) => inTurn(() => reportingFullStorage(() => applyAll(database, writes))),
  };
}
