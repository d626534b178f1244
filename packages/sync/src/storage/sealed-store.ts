import { decodeJson, encodeJson } from '../bytes';
import type { Bytes, Cipher, DurableStore, StoreWrite } from '../ports';

/** The key of a device's local data. `id` names the clinic and device that the server derived it for. */
export interface DeviceKey {
  id: string;
  cipher: Cipher;
}

export class DamagedDataError extends Error {
  constructor(options?: ErrorOptions) {
    super('The copy on this device is damaged and cannot be read', options);
    this.name = 'DamagedDataError';
  }
}

export async function openSealed(cipher: Cipher, sealed: Bytes, name: string): Promise<Bytes> {
  try {
    return await cipher.open(sealed, name);
  } catch (cause) {
    throw new DamagedDataError({ cause });
  }
}

/** JSON documents, each sealed under its own key name so that none can stand in for another. */
export class SealedStore {
  constructor(
    private readonly store: DurableStore,
    private readonly cipher: Cipher,
  ) {}

  async read<Document>(keys: readonly string[]): Promise<(Document | null)[]> {
    const values = await this.store.getMany(keys);
    return Promise.all(
      keys.map(async (key, index) => {
        const sealed = values[index];
        return sealed ? (decodeJson(await openSealed(this.cipher, sealed, key)) as Document) : null;
      }),
    );
  }

  keys(prefix: string): Promise<string[]> {
    return this.store.keys(prefix);
  }

  /** A null document deletes its key. */
  async commit(documents: ReadonlyMap<string, unknown>): Promise<void> {
    const writes = await Promise.all(
      [...documents].map(async ([key, document]) => ({
        key,
        value: document === null ? null : await this.cipher.seal(encodeJson(document), key),
      })),
    );
    await this.store.commit(writes);
  }
}

export function deletions(keys: readonly string[]): StoreWrite[] {
  return keys.map((key) => ({ key, value: null }));
}

/** Keeps numbered keys in order when they are listed as text. */
export function orderedKey(prefix: string, number: number): string {
  return prefix + String(number).padStart(12, '0');
}
