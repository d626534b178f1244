import { type DurableStore, StorageFullError, type StoreWrite } from '../ports';
import type { LocalCopies } from './local-copies';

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
