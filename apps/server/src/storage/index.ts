import { existsSync } from 'node:fs';
import { isAbsolute, join, relative, sep } from 'node:path';
import type { BlobStore } from './blobs/blob-store';
import { makeFolder } from './blobs/durable';
import { FolderStore } from './blobs/folder-store';
import type { S3Settings } from './blobs/s3-store';
import { ensureKeyFile, readKeyFile } from './crypto/key-file';
import { createKeyring, type Keyring } from './crypto/keyring';
import { checkInstallation } from './db/installation';
import { appliedMigrations, migrate } from './db/migrate';
import type { Db } from './db/schema';
import { openSqlite } from './db/sqlite';
import { OperatorError } from '../runtime/errors';
import type { ChangeRelay } from './writes/change-feed';

/** `db.destroy()` closes all of it. */
export interface Storage {
  db: Db;
  blobs: BlobStore;
  keys: Keyring;
  /** Present where several processes share the database. */
  relay?: ChangeRelay;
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
async function connectToPostgres(url: string): Promise<Pick<Storage, 'db' | 'relay'>> {
  return (await import('./db/postgres')).openPostgres(url);
}

async function openBlobs({ data, s3 }: StorageSettings): Promise<BlobStore> {
  return s3 ? new (await import('./blobs/s3-store')).S3Store(s3) : FolderStore.open(join(data, 'objects'));
}

export async function hasData({ data, databaseUrl }: StorageSettings): Promise<boolean> {
  if (!databaseUrl) return existsSync(join(data, DATABASE_FILE));
  const { db } = await connectToPostgres(databaseUrl);
  return (await appliedMigrations(db).finally(() => db.destroy())).length > 0;
}

/** Opens the stores as they are, with whatever schema they have. */
export async function connectStorage(settings: StorageSettings): Promise<Storage> {
  const { data, keyFile, databaseUrl } = settings;
  const keys = createKeyring(await readKeyFile(keyFile));
  const blobs = await openBlobs(settings);
  if (databaseUrl) return { keys, blobs, ...(await connectToPostgres(databaseUrl)) };
  await makeFolder(data);
  return { keys, blobs, db: openSqlite(join(data, DATABASE_FILE), keys.database) };
}

/** Opens the storage and brings it up to this release, making it and its key on the first start. */
export async function openStorage(settings: StorageSettings): Promise<Storage> {
  if (isInside(settings.data, settings.keyFile)) {
    throw new OperatorError('The master key must be kept outside the data folder. Choose another --key-file.');
  }
  if (!(await hasData(settings))) await ensureKeyFile(settings.keyFile);
  const storage = await connectStorage(settings);
  try {
    await migrate(storage.db);
    await checkInstallation(storage.db, storage.blobs, storage.keys);
    return storage;
  } catch (error) {
    await storage.db.destroy();
    throw error;
  }
}
