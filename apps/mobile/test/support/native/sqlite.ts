import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { phone } from '../phone';

interface Statement {
  reader: boolean;
  raw(): { all(values: unknown[]): unknown[][] };
  run(values: unknown[]): { changes: number; lastInsertRowid: number };
  columns(): { name: string }[];
}

const NO_PAGE_LIMIT = 1 << 30;

function toBound(value: unknown) {
  if (!(value instanceof Uint8Array)) return value;
  // Swift passes a null pointer for an empty blob, which SQLite takes as NULL.
  return value.length === 0 && Platform.OS === 'ios' ? null : Buffer.from(value);
}

const toColumn = (value: unknown) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);

class NativeStatement {
  statement!: Statement;
  rows: unknown[][] = [];

  async runAsync(database: NativeDatabase, primitives: object, blobs: object) {
    const values = Object.assign([], primitives, blobs).map(toBound);
    database.applyDiskLimit();
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    const rows = this.statement.raw().all(values);
    this.rows = rows.map((row) => row.map(toColumn));
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => (this.statement.reader ? this.statement.columns().map(({ name }) => name) : []);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  connection;

  constructor(file: string) {
    const Database = require('better-sqlite3-multiple-ciphers');
    this.connection = new Database(file);
    this.connection.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
    phone.databases.push(this.connection);
  }

  /** A cap on pages makes SQLite itself report a full disk. */
  applyDiskLimit() {
    this.connection.pragma(`max_page_count = ${phone.diskIsFull ? 1 : NO_PAGE_LIMIT}`);
  }

  async prepareAsync(native: NativeStatement, source: string) {
    // This build speaks SQLCipher's file format but lacks that one pragma.
    const asksVersion = source === 'PRAGMA cipher_version';
    native.statement = this.connection.prepare(asksVersion ? `SELECT '4' WHERE ${phone.hasSqlCipher}` : source);
  }

  initAsync = async () => {};
  execAsync = async (source: string) => void this.connection.exec(source);
  isInTransactionAsync = async () => this.connection.inTransaction;
  closeAsync = async () => void this.connection.close();
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return path.join(phone.folder, 'documents', 'SQLite');
  },
  ensureDatabasePathExistsAsync: async (file: string) => fs.mkdirSync(path.dirname(file), { recursive: true }),
};
