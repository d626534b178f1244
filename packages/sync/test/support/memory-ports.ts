import { createCipheriv, createDecipheriv, createHash, pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';
import { type Ports, StorageFullError } from '../../src';

export const sha256 = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');

export const nodeCrypto: Ports['crypto'] = {
  randomBytes: (length) => new Uint8Array(randomBytes(length)),
  randomUuid: () => randomUUID(),
  sha256: async (bytes) => sha256(bytes),
  cipher: async (key) => ({
    async seal(plain, name) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(name));
      return new Uint8Array(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
    },
    async open(sealed, name) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12)).setAAD(Buffer.from(name));
      decipher.setAuthTag(sealed.subarray(-16));
      return new Uint8Array(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]));
    },
  }),
};

/** What a device keeps across restarts. */
export class MemoryDisk {
  store = new Map<string, Uint8Array<ArrayBuffer>>();
  cache = new Map<string, Uint8Array<ArrayBuffer>>();
  secrets = new Map<string, string>();
  full = false;
  /** As a browser's: what would pass it is refused, and deleting always works. */
  quotaBytes = Infinity;

  usedBytes() {
    return [...this.store.values(), ...this.cache.values()].reduce((sum, { length }) => sum + length, 0);
  }

  private requireRoom(bytes: number) {
    const isOverQuota = this.quotaBytes < Infinity && this.usedBytes() + bytes > this.quotaBytes;
    if (bytes > 0 && (this.full || isOverQuota)) throw new StorageFullError();
  }

  /** Everything at rest, to search for what must not be readable. */
  contents() {
    const parts = [...this.store, ...this.cache, ...this.secrets].flat();
    return Buffer.concat(parts.map((part) => Buffer.from(part)));
  }

  ports(): Pick<Ports, 'store' | 'cache' | 'secrets'> {
    return {
      store: {
        getMany: async (keys) => keys.map((key) => this.store.get(key) ?? null),
        keys: async (prefix) => [...this.store.keys()].filter((key) => key.startsWith(prefix)).sort(),
        commit: async (writes) => {
          this.requireRoom(writes.reduce((sum, { value }) => sum + (value?.length ?? 0), 0));
          for (const { key, value } of writes) {
            if (value) this.store.set(key, value);
            else this.store.delete(key);
          }
        },
      },
      cache: {
        read: async (name) => this.cache.get(name) ?? null,
        write: async (name, bytes) => {
          this.requireRoom(bytes.length);
          this.cache.set(name, bytes);
        },
        remove: async (names) => names.forEach((name) => this.cache.delete(name)),
        clear: async () => this.cache.clear(),
        freeBytes: async () => (this.full ? 0 : 2 ** 36),
      },
      secrets: {
        get: async (name) => this.secrets.get(name) ?? null,
        set: async (name, value) => void this.secrets.set(name, value),
        remove: async (name) => void this.secrets.delete(name),
      },
    };
  }
}

export const KEY_GUARDS: Record<string, Ports['keyGuard']> = {
  phone: { kind: 'keystore', confirmOwner: async () => true },
  workstation: {
    kind: 'password',
    deriveKey: async (password, salt) => new Uint8Array(pbkdf2Sync(password, salt, 10, 32, 'sha256')),
  },
};
