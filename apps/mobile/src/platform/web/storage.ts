import type { Bytes, Ports } from '@clinic-photos/sync';
import { type IDBPDatabase, openDB } from 'idb';
import { reportingFullStorage } from '../storage-full';
import { AFTER_ASCII } from '../ports/encoding';

const FORMAT_VERSION = 1;
const TABLE = 'entries';
/** A closed connection refuses a new transaction and aborts those under way. Safari calls a lost one unknown. */
const LOST_CONNECTION = new Set(['InvalidStateError', 'AbortError', 'UnknownError']);
const ERASED = 'The browser has erased this app’s storage. Reload the page and sign in again.';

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

type Work<Result> = (database: IDBPDatabase) => Promise<Result>;

/** Outlives the browser's own connection, which Safari drops in the background. */
class Connection {
  private reopening: Promise<void> | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private closed = false;

  private constructor(private database: IDBPDatabase) {}

  static async open(name: string): Promise<Connection> {
    return new Connection(
      await openDB(name, FORMAT_VERSION, { upgrade: (created) => void created.createObjectStore(TABLE) }),
    );
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.lastWrite.then(() => this.run(work));
  }

  /** One at a time, so that a write which is tried again never lands on top of a later one. */
  write(work: Work<void>): Promise<void> {
    const written = this.read(work);
    this.lastWrite = written.catch(() => undefined);
    return written;
  }

  /** For good, since another tab owns the database from then on. */
  close(): void {
    this.closed = true;
    this.database.close();
  }

  private async run<Result>(work: Work<Result>): Promise<Result> {
    const { database } = this;
    try {
      return await work(database);
    } catch (error) {
      if (this.closed || !(error instanceof DOMException && LOST_CONNECTION.has(error.name))) throw error;
      if (database === this.database) await (this.reopening ??= this.reopen().finally(() => (this.reopening = null)));
      return work(this.database);
    }
  }

  private async reopen(): Promise<void> {
    this.database.close();
    let erased = false;
    this.database = await openDB(this.database.name, FORMAT_VERSION, {
      // The keys went with it, so a photo that was written to a new database could not be read after a reload.
      upgrade(_created, _from, _to, transaction) {
        erased = true;
        transaction.done.catch(() => undefined);
        transaction.abort();
      },
    }).catch((cause: unknown) => {
      throw erased ? new Error(ERASED, { cause }) : cause;
    });
    if (this.closed) this.database.close();
  }
}

async function openTable<Value extends Bytes | string>(
  name: string,
  durability: IDBTransactionDurability,
): Promise<Table<Value>> {
  const connection = await Connection.open(`clinic-photos.${name}`);
  const getMany: Table<Value>['getMany'] = (keys) =>
    connection.read(async (database) => {
      const { store, done } = database.transaction(TABLE);
      // A failure reaches the caller through the requests.
      done.catch(() => undefined);
      return Promise.all(keys.map(async (key) => ((await store.get(key)) as Value | undefined) ?? null));
    });
  return {
    getMany,
    get: async (key) => (await getMany([key]))[0] ?? null,
    keys: (prefix) =>
      connection.read(
        (database) => database.getAllKeys(TABLE, IDBKeyRange.bound(prefix, prefix + AFTER_ASCII)) as Promise<string[]>,
      ),
    commit: (writes) =>
      reportingFullStorage(() => connection.write((database) => applyAll(database, durability, writes))),
    clear: () => connection.write((database) => database.clear(TABLE)),
    close: () => connection.close(),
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
        // Some builds of WebKit do not tell.
        const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate?.()) ?? {};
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
