import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { BlobStore } from '../../src/storage/blobs/blob-store';
import { createKeyring, KEY_BYTES } from '../../src/storage/crypto/keyring';
import { DamagedDataError } from '../../src/storage/crypto/seal';
import { migrate } from '../../src/storage/db/migrate';
import { IN_MEMORY, openSqlite } from '../../src/storage/db/sqlite';
import type { Storage } from '../../src/storage';

function memoryBlobs(): BlobStore {
  const objects = new Map<string, Buffer>();
  const notes = new Map<string, Buffer>();
  const put: BlobStore['put'] = async (key, body) => void objects.set(key, await buffer(body));
  return {
    put,
    replace: put,
    async *read(key, { start, end }) {
      const object = objects.get(key);
      if (!object) throw new DamagedDataError(`Stored object ${key} is missing`);
      yield object.subarray(start, end);
    },
    remove: async (key) => void objects.delete(key),
    async *list(prefix = '') {
      yield* [...objects.keys()].filter((key) => key.startsWith(prefix)).sort();
    },
    sizeOf: async (key) => objects.get(key)?.length ?? null,
    putNote: async (name, body) => void notes.set(name, body),
    getNote: async (name) => notes.get(name) ?? null,
    check: async () => undefined,
  };
}

export async function openMemoryStorage(): Promise<Storage> {
  const keys = createKeyring(randomBytes(KEY_BYTES));
  const { db } = openSqlite(IN_MEMORY, keys.database);
  await migrate(db);
  return { db, keys, blobs: memoryBlobs() };
}
