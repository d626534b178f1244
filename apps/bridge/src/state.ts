import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import type { DeviceProof } from '@clinic-photos/domain';
import Database from 'better-sqlite3-multiple-ciphers';
import { BridgeError, codeOf } from './errors';

const FORMAT = 1;
const OWNER_ONLY = 0o600;
const CACHE_KIB = 32 * 1024;
const WINDOWS_ADMINISTRATORS = '*S-1-5-32-544';

const SCHEMA = `
  create table settings (name text primary key, value text not null) without rowid;
  create table records (type text, id text, chartId text, body text not null, primary key (type, id));
  create index records_chart on records (chartId, type);
  create table jobs (
    number integer primary key autoincrement, lane text not null, kind text not null, id text not null,
    turn integer not null, tries integer not null default 0, unique (lane, kind, id));
  create index jobs_turn on jobs (lane, turn);
  create index jobs_retried on jobs (lane, tries) where tries > 0;
  create table folders (
    ownerId text, parentId text, name text not null, key text not null,
    primary key (ownerId, parentId), unique (parentId, key)) without rowid;
  create table files (
    number integer primary key autoincrement, ownerId text not null, role text not null, chartId text not null,
    mrn text not null, path text not null, key text not null, version text not null, sha256 text not null,
    inPlace integer not null default 0);
  create index files_owner on files (ownerId);
  create index files_key on files (key);
  create table instances (
    uid text primary key, mediaId text not null, chartId text not null, labels text not null, place text not null,
    status text not null);
  create index instances_media on instances (mediaId);
  create table deliveries (
    number integer primary key autoincrement, mediaId text not null, output text not null, isThere integer not null,
    unique (mediaId, output));
  create table strayCopies (id text primary key, body text not null, reported integer not null default 0);
  create index strayCopies_reported on strayCopies (reported);
`;

export interface Identity extends DeviceProof {
  /** The code that it enrolled with, which is spent. */
  code: string;
}

const identityFile = (folder: string): string => join(folder, 'identity.json');

export function readIdentity(folder: string): Identity | null {
  return existsSync(identityFile(folder)) ? (JSON.parse(readFileSync(identityFile(folder), 'utf8')) as Identity) : null;
}

/** Saved before the server hears of it, so that a crash cannot spend the code for a secret that is lost. */
export function createIdentity(folder: string, code: string): Identity {
  mkdirSync(folder, { recursive: true });
  chmodSync(folder, 0o700);
  if (process.platform === 'win32') {
    const grants = [userInfo().username, WINDOWS_ADMINISTRATORS].map((account) => `${account}:(OI)(CI)F`);
    execFileSync('icacls', [folder, '/inheritance:r', '/grant:r', ...grants]);
  }
  const identity = { deviceId: randomUUID(), deviceSecret: randomBytes(32).toString('hex'), code };
  const draft = `${identityFile(folder)}.new`;
  writeFileSync(draft, JSON.stringify(identity), { mode: OWNER_ONLY, flush: true });
  renameSync(draft, identityFile(folder));
  return identity;
}

type Value = string | number | null;

/** What the bridge knows and has done. Its key comes from the server at each start, and is never saved. */
export class State {
  private readonly db: Database.Database;
  private readonly statements = new Map<string, Database.Statement<Value[]>>();

  constructor(folder: string, hexKey: string) {
    const path = join(folder, 'bridge.db');
    if (!existsSync(path)) writeFileSync(path, '', { mode: OWNER_ONLY, flag: 'a' });
    this.db = new Database(path, { timeout: 1000 });
    try {
      this.db.pragma(`key='raw:${hexKey}'`);
      // The lock ends with the process, so a crash leaves none behind.
      for (const pragma of ['locking_mode=EXCLUSIVE', 'journal_mode=WAL', 'synchronous=FULL', 'temp_store=MEMORY']) {
        this.db.pragma(pragma);
      }
      this.db.pragma(`cache_size=-${CACHE_KIB}`);
      this.db.transaction(() => this.migrate()).immediate();
    } catch (error) {
      this.db.close();
      if (codeOf(error) === 'SQLITE_BUSY') throw new BridgeError('Another bridge is running on this --state folder.');
      if (codeOf(error) !== 'SQLITE_NOTADB') throw error;
      throw new BridgeError('This --state folder is damaged, or is another clinic’s. Enrol again with an empty one.');
    }
  }

  run(sql: string, ...values: Value[]): Database.RunResult {
    return this.statement(sql).run(...values);
  }

  get<Row>(sql: string, ...values: Value[]): Row | undefined {
    return this.statement(sql).get(...values) as Row | undefined;
  }

  all<Row>(sql: string, ...values: Value[]): Row[] {
    return this.statement(sql).all(...values) as Row[];
  }

  atomically<Result>(work: () => Result): Result {
    return this.db.transaction(work)();
  }

  setting(name: string): string | undefined {
    return this.get<{ value: string }>('select value from settings where name = ?', name)?.value;
  }

  set(name: string, value: string): void {
    this.run('insert or replace into settings values (?, ?)', name, value);
  }

  close(): void {
    this.db.close();
  }

  private migrate(): void {
    const format = this.db.pragma('user_version', { simple: true }) as number;
    if (format > FORMAT)
      throw new BridgeError('This --state folder was written by a newer release. Upgrade to use it.');
    if (format === 0) this.db.exec(`${SCHEMA} pragma user_version = ${FORMAT}`);
  }

  private statement(sql: string): Database.Statement<Value[]> {
    const statement = this.statements.get(sql) ?? this.db.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }
}
