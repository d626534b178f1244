import type { LocalCopies } from '../files/local-copies';
import { type Bytes, type DurableStore, StorageFullError, type StoreWrite } from '../ports';

const NOTABLE_WRITE_BYTES = 64 * 1024;

/** The device's store, for which copies and then files that the server has just taken give up their space to a new shot or a pull. */
export function roomMakingStore(
  store: DurableStore,
  copies: LocalCopies,
  releaseDeliveredFile = (): Promise<boolean> => Promise.resolve(false),
): DurableStore {
  async function commit(writes: readonly StoreWrite[]): Promise<void> {
    try {
      await store.commit(writes);
    } catch (error) {
      if (error instanceof StorageFullError && ((await copies.makeRoom()) || (await releaseDeliveredFile())))
        return commit(writes);
      throw error;
    }
    if (writes.some(({ value }) => value && value.length > NOTABLE_WRITE_BYTES)) void copies.checkSpace();
  }
  return { getMany: (keys) => store.getMany(keys), keys: (prefix) => store.keys(prefix), commit };
}

/** A store that can fetch values before they are asked for. Each is given out once, unless it is written first. */
export class ReadAheadStore implements DurableStore {
  private readonly fetched = new Map<string, Promise<Bytes | null>>();

  constructor(private readonly store: DurableStore) {}

  /** Call it while nothing is being written under the prefix. */
  async readAhead(prefix: string): Promise<void> {
    const keys = await this.keys(prefix);
    const values = this.store.getMany(keys).catch(() => []);
    keys.forEach((key, at) =>
      this.fetched.set(
        key,
        values.then((all) => all[at] ?? null),
      ),
    );
  }

  async getMany(keys: readonly string[]): Promise<(Bytes | null)[]> {
    if (!keys.some((key) => this.fetched.has(key))) return this.store.getMany(keys);
    const values = await Promise.all(keys.map(async (key) => (await this.fetched.get(key)) ?? null));
    for (const key of keys) this.fetched.delete(key);
    return values.includes(null) ? this.store.getMany(keys) : values;
  }

  keys(prefix: string): Promise<string[]> {
    return this.store.keys(prefix);
  }

  commit(writes: readonly StoreWrite[]): Promise<void> {
    for (const { key } of writes) this.fetched.delete(key);
    return this.store.commit(writes);
  }
}
