import { existsSync } from 'node:fs';
import { isAbsolute, join, relative, sep } from 'node:path';
import type { BlobStore } from './blobs/blob-store';
import { makeFolder } from './blobs/durable';
import { FolderStore } from './blobs/folder-store';
import { ensureKeyFile, readKeyFile } from './crypto/key-file';
import { createKeyring, type Keyring } from './crypto/keyring';
import { migrate } from './db/migrate';
import type { Db } from './db/schema';
import { openSqlite } from './db/sqlite';
import { OperatorError } from './errors';

export interface Storage {
  db: Db;
  blobs: BlobStore;
  keys: Keyring;
}

export interface StorageSettings {
  data: string;
  keyFile: string;
}

const DATABASE_FILE = 'clinic-photos.db';

function isInside(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

export function hasData({ data }: StorageSettings): boolean {
  return existsSync(join(data, DATABASE_FILE));
}

/** Opens the data folder, making it and its key on the first start. */
export async function openStorage(settings: StorageSettings): Promise<Storage> {
  const { data, keyFile } = settings;
  if (isInside(data, keyFile)) {
    throw new OperatorError('The master key must be kept outside the data folder. Choose another --key-file.');
  }
  if (!hasData(settings)) await ensureKeyFile(keyFile);
  const keys = createKeyring(await readKeyFile(keyFile));
  await makeFolder(data);
  const db = openSqlite(join(data, DATABASE_FILE), keys.database);
  try {
    await migrate(db);
    return { db, keys, blobs: await FolderStore.open(join(data, 'objects')) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
