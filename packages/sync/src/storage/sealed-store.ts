import { decodeJson, encodeJson } from '../bytes';
import type { Bytes, Cipher, DurableStore, StoreWrite } from '../ports';

/** Proves that a write was made in one session. Its key is on the device only for as long as that session is. */
export interface Signer {
  sessionId: string;
  sign(route: { method: string; path: string }, body: Bytes): Promise<string>;
}

/** The key of a device's local data, in the hands of a signed-in user. */
export interface DeviceKey {
  /** Names the clinic and device that the server derived it for. */
  id: string;
  cipher: Cipher;
  userId: string;
  /** Null in a session that release 0.1.0 began, until it has reached the server. */
  signer: Signer | null;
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

function parserOf<Document>(json: Bytes | null | undefined): (() => Document) | null {
  return json ? () => decodeJson(json) as Document : null;
}

/** JSON documents, each sealed under its own key name so that none can stand in for another. */
export class SealedStore {
  constructor(
    private readonly store: DurableStore,
    private readonly cipher: Cipher,
  ) {}

  async read<Document>(keys: readonly string[]): Promise<(Document | null)[]> {
    return (await this.readUnparsed<Document>(keys)).map((parse) => parse && parse());
  }

  /** Opens the documents, and leaves each to be parsed when it is needed. */
  async readUnparsed<Document>(keys: readonly string[]): Promise<((() => Document) | null)[]> {
    const values = await this.store.getMany(keys);
    const opened = await Promise.all(
      keys.map(async (key, at) => values[at] && openSealed(this.cipher, values[at], key)),
    );
    return opened.map(parserOf<Document>);
  }

  keys(prefix: string): Promise<string[]> {
    return this.store.keys(prefix);
  }

  /** A null document deletes its key. */
  async seal(key: string, document: unknown): Promise<StoreWrite> {
    return { key, value: document === null ? null : await this.cipher.seal(encodeJson(document), key) };
  }

  commitSealed(writes: readonly StoreWrite[]): Promise<void> {
    return this.store.commit(writes);
  }

  async commit(documents: ReadonlyMap<string, unknown>): Promise<void> {
    await this.commitSealed(await Promise.all([...documents].map(([key, document]) => this.seal(key, document))));
  }
}

export function deletions(keys: readonly string[]): StoreWrite[] {
  return keys.map((key) => ({ key, value: null }));
}

/** Keeps numbered keys in order when they are listed as text. */
export function orderedKey(prefix: string, number: number): string {
  return prefix + String(number).padStart(12, '0');
}
