import type { DeviceKind } from '@clinic-photos/domain';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A null value deletes the key. */
export interface StoreWrite {
  key: string;
  value: Bytes | null;
}

/** Thrown by a store or a cache that has no room left. */
export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('This device is out of storage space', options);
    this.name = 'StorageFullError';
  }
}

/** Holds the replica, the outbox and unsent files. Keys are ASCII and tell nothing of a patient. */
export interface DurableStore {
  /** One result per key, in order; null where there is none. */
  getMany(keys: readonly string[]): Promise<(Bytes | null)[]>;
  /** Keys that start with the prefix, in ascending order. */
  keys(prefix: string): Promise<string[]>;
  /** Applies all the writes or none, and resolves only once they would survive a power cut. */
  commit(writes: readonly StoreWrite[]): Promise<void>;
}

/** Holds copies of what the server has. Nothing is flushed, so an entry may be lost or cut short. */
export interface FileCache {
  /** Names hold only letters, digits, dots and hyphens. */
  read(name: string): Promise<Bytes | null>;
  write(name: string, bytes: Bytes): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
  clear(): Promise<void>;
  /** Room left for this app on the device. */
  freeBytes(): Promise<number>;
}

/** Small durable values: the keychain on a phone, and readable from the profile in a browser. */
export interface SecretStore {
  /** Names hold only letters, digits, dots and hyphens. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag; `name` in UTF-8 is the associated data. */
export interface Cipher {
  seal(plain: Bytes, name: string): Promise<Bytes>;
  /** Rejects when the bytes, the name or the key differ from those sealed. */
  open(sealed: Bytes, name: string): Promise<Bytes>;
}

export interface Crypto {
  randomBytes(length: number): Bytes;
  randomUuid(): string;
  /** In lower-case hexadecimal. */
  sha256(bytes: Bytes): Promise<string>;
  cipher(key: Bytes): Promise<Cipher>;
}

/** Passkeys that give a secret of 32 bytes, always the same one, once the system has checked who holds the device. */
export interface Passkeys {
  areAvailable(): Promise<boolean>;
  /** Replaces any earlier passkey with the same `owner.id`. */
  create(owner: { id: string; name: string; displayName: string }): Promise<{ id: Bytes; secret: Bytes }>;
  secretOf(id: Bytes): Promise<Bytes>;
}

/** How the session and the device key are guarded between launches. */
export type KeyGuard =
  /** The secret store is safe by itself, and the system checks who holds the device. */
  | { kind: 'keystore'; confirmOwner(): Promise<boolean> }
  /** The secret store is readable, so they are wrapped by a slow hash of the password: 32 bytes. */
  | { kind: 'password'; deriveKey(password: string, salt: Bytes): Promise<Bytes>; passkeys?: Passkeys };

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: Bytes;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  arrayBuffer(): Promise<ArrayBuffer>;
  body?: { getReader(): { read(): Promise<{ value?: Bytes }> } } | null;
}

/** Must follow no redirect and use no HTTP cache. */
export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}

/** Everything that the engine needs from a phone, a browser or a test. */
export interface Ports {
  store: DurableStore;
  cache: FileCache;
  secrets: SecretStore;
  crypto: Crypto;
  keyGuard: KeyGuard;
  fetch: Fetch;
  clock: Clock;
  device: { kind: DeviceKind; label: string };
  /** A browser's own origin, or a phone build's preset; null where the user must type it. */
  defaultServerUrl: string | null;
}
