import type { Bytes, DurableStore, StoreWrite } from '../ports';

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
