import { type DurableStore, StorageFullError, type StoreWrite } from '../ports';
import type { LocalCopies } from './local-copies';

const NOTABLE_WRITE_BYTES = 64 * 1024;

/** The device's store, for which stored copies give up their space: a new shot matters more than any of them. */
export function roomMakingStore(store: DurableStore, copies: LocalCopies): DurableStore {
  async function commit(writes: readonly StoreWrite[]): Promise<void> {
    try {
      await store.commit(writes);
    } catch (error) {
      if (error instanceof StorageFullError && (await copies.makeRoom())) return commit(writes);
      throw error;
    }
    if (writes.some(({ value }) => value && value.length > NOTABLE_WRITE_BYTES)) void copies.checkSpace();
  }
  return { getMany: (keys) => store.getMany(keys), keys: (prefix) => store.keys(prefix), commit };
}
