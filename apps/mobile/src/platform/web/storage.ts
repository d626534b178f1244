import type { Bytes, Ports } from '@clinic-photos/sync';
import { type IDBPDatabase, openDB } from 'idb';
import { reportingFullStorage } from '../storage-full';
import { AFTER_ASCII } from '../ports/encoding';

const FORMAT_VERSION = 1;
const TABLE = 'entries';

interface Table<Value> {
  getMany(keys: readonly string[]): Promise<(Value | null)[]>;
  get(key: string): Promise<Value | null>;
  keys(prefix: string): Promise<string[]>;
  commit(writes: readonly { key: string; value: Value | null }[]): Promise<void>;
  clear(): Promise<void>;
  close(): void;
}

/** IndexedDB would store the whole buffer behind a view, neighbouring bytes included. */
function withoutSlack(value: Bytes | string): Bytes | string {
  return typeof value === 'string' || value.byteLength === value.buffer.byteLength ? value : value.slice();
}

async function applyAll(
  database: IDBPDatabase,
  durability: IDBTransactionDurability,
  writes: readonly { key: string; value: Bytes | string | null }[],
): Promise<void> {
  const transaction = database.transaction(TABLE, 'readwrite', { durability });
  const requests: Promise<unknown>[] = [transaction.done];
  try {
    for (const { key, value } of writes) {
      requests.push(value === null ? transaction.store.delete(key) : transaction.store.put(withoutSlack(value), key));
    }
  } catch (error) {
    // Left alone, the transaction would commit the writes before the one that threw.
    transaction.abort();
    await Promise.allSettled(requests);
    throw error;
  }
  const failure = (await Promise.allSettled(requests)).find((result) => result.status === 'rejected');
  // The transaction holds the cause. The requests that it dropped say only that it aborted.
  if (failure) throw transaction.error ?? failure.reason;
}

async function openTable<Value extends Bytes | string>(
  name: string,
  durability: IDBTransactionDurability,
): Promise<Table<Value>> {
  const database = await openDB(`clinic-photos.${name}`, FORMAT_VERSION, {
    upgrade: (created) => void created.createObjectStore(TABLE),
  });
  return {
    async getMany(keys) {
      const { store } = database.transaction(TABLE);
      return Promise.all(keys.map(async (key) => ((await store.get(key)) as Value | undefined) ?? null));
    },
    get: async (key) => ((await database.get(TABLE, key)) as Value | undefined) ?? null,
    keys: async (prefix) =>
      (await database.getAllKeys(TABLE, IDBKeyRange.bound(prefix, prefix + AFTER_ASCII))) as string[],
    commit: (writes) => reportingFullStorage(() => applyAll(database, durability, writes)),
    clear: () => database.clear(TABLE),
    close: () => database.close(),
  };
}

/** Three databases, so that a shot's commit never queues behind cached downloads. */
export async function openBrowserStorage(): Promise<Pick<Ports, 'store' | 'cache' | 'secrets'> & { close(): void }> {
  const [store, cache, secrets] = await Promise.all([
    openTable<Bytes>('store', 'strict'),
    openTable<Bytes>('cache', 'relaxed'),
    openTable<string>('secrets', 'strict'),
  ]);
  return {
    store,
    cache: {
      read: cache.get,
      write: (key, value) => cache.commit([{ key, value }]),
      remove: (keys) => cache.commit(keys.map((key) => ({ key, value: null }))),
      clear: cache.clear,
      async freeBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return Math.max(0, quota - usage);
      },
    },
    secrets: {
      get: secrets.get,
      set: (key, value) => secrets.commit([{ key, value }]),
      remove: (key) => secrets.commit([{ key, value: null }]),
    },
    close: () => [store, cache, secrets].forEach((table) => table.close()),
  };
}
