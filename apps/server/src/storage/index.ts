import { existsSync } from 'node:fs';
import { isAbsolute, join, relative, sep } from 'node:path';
import type { BlobStore } from './blobs/blob-store';
import { makeFolder } from './blobs/durable';
import { FolderStore } from './blobs/folder-store';
import type { S3Settings } from './blobs/s3-store';
import { ensureKeyFile, readKeyFile } from './crypto/key-file';
import { createKeyring, type Keyring } from './crypto/keyring';
import { markChanges } from './db/change-marks';
import { checkInstallation } from './db/installation';
import { appliedMigrations, migrate } from './db/migrate';
import type { PostgresOptions } from './db/postgres';
import type { Db } from './db/schema';
import { SealedText } from './db/sealed-text';
import { openSqlite } from './db/sqlite';
import { tryLock } from './lock';
import { OperatorError } from '../runtime/errors';
import type { ChangeRelay } from './writes/change-feed';

/** `db.destroy()` closes all of it. */
export interface Storage {
  db: Db;
  blobs: BlobStore;
  keys: Keyring;
  /** Present where other processes can write to the database. */
  relay?: ChangeRelay;
  /** The data folder, where the database is SQLite's. */
  folder?: string;
}

export interface StorageSettings {
  data: string;
  keyFile: string;
  databaseUrl?: string;
  s3?: S3Settings;
}

const DATABASE_FILE = 'clinic-photos.db';

export function isInside(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

// The PostgreSQL and S3 libraries load only where they are used, which keeps the start quick.
async function connectToPostgres(url: string, options?: PostgresOptions): Promise<Pick<Storage, 'db' | 'relay'>> {
  return (await import('./db/postgres')).openPostgres(url, options);
}

/** SQLite needs none of this, since its whole file is encrypted. */
function sealed({ db, relay }: Pick<Storage, 'db' | 'relay'>, keys: Keyring): Pick<Storage, 'db' | 'relay'> {
  return { relay, db: db.withPlugin(new SealedText(keys.database)) };
}

async function openBlobs({ data, s3 }: StorageSettings): Promise<BlobStore> {
  return s3 ? new (await import('./blobs/s3-store')).S3Store(s3) : FolderStore.open(join(data, 'objects'));
}

export async function hasData({ data, databaseUrl }: StorageSettings): Promise<boolean> {
  if (!databaseUrl) return existsSync(join(data, DATABASE_FILE));
  const { db } = await connectToPostgres(databaseUrl);
  return (await appliedMigrations(db).finally(() => db.destroy())).length > 0;
}

/** A connection of its own, on which a long read holds up no request. */
export function openEmbeddedDatabase(folder: string, keys: Keyring): Pick<Storage, 'db' | 'relay'> {
  return openSqlite(join(folder, DATABASE_FILE), keys.database);
}

/** Opens the stores as they are, with whatever schema they have, and with no deadline on a statement. */
export async function connectStorage(settings: StorageSettings): Promise<Storage> {
  const { data, keyFile, databaseUrl } = settings;
  const keys = createKeyring(await readKeyFile(keyFile));
  const blobs = await openBlobs(settings);
  if (databaseUrl) return { keys, blobs, ...sealed(await connectToPostgres(databaseUrl, { deadlineMs: 0 }), keys) };
  await makeFolder(data);
  return { keys, blobs, folder: data, ...openEmbeddedDatabase(data, keys) };
}

/** Opens the storage and brings it up to this release, making it and its key on the first start. */
export async function openStorage(settings: StorageSettings): Promise<Storage> {
  if (isInside(settings.data, settings.keyFile)) {
    throw new OperatorError('The master key must be kept outside the data folder. Choose another --key-file.');
  }
  if (!(await hasData(settings))) await ensureKeyFile(settings.keyFile);
  const storage = await connectStorage(settings);
  try {
    const isNew = (await appliedMigrations(storage.db)).length === 0;
    // An upgrade must not seal the records under a wrong key.
    if (!isNew) await checkInstallation(storage.db, storage.blobs, storage.keys);
    await migrate(storage.db);
    if (isNew) await checkInstallation(storage.db, storage.blobs, storage.keys);
    if (storage.folder) await markChanges(storage.db);
  } catch (error) {
    await storage.db.destroy();
    throw error;
  }
  if (!settings.databaseUrl) return storage;
  await storage.db.destroy();
  return { ...storage, ...sealed(await connectToPostgres(settings.databaseUrl), storage.keys) };
}

/** Lets one server at a time use an SQLite folder, and gives the function that frees it. Other commands need no claim. */
export async function claimForServer({ data, databaseUrl }: StorageSettings): Promise<() => void> {
  if (databaseUrl) return () => undefined;
  await makeFolder(data);
  const release = tryLock(join(data, 'server.lock'));
  if (release) return release;
  throw new OperatorError(
    `${data} is in use by another server. Stop that one first. Several servers need PostgreSQL and S3.`,
  );
}
