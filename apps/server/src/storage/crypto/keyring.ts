import { createHash, createHmac, hkdfSync } from 'node:crypto';

export const KEY_BYTES = 32;

export function deriveKey(parent: Buffer, ...purpose: string[]): Buffer {
  return Buffer.from(hkdfSync('sha256', parent, 'clinic-photos/1', JSON.stringify(purpose), KEY_BYTES));
}

/** One key for each use, all derived from the master key. */
export type Keyring = Record<
  'database' | 'fileKeys' | 'thumbnails' | 'tokens' | 'refresh' | 'devices' | 'audit' | 'lan',
  Buffer
>;

export function createKeyring(masterKey: Buffer): Keyring {
  return {
    database: deriveKey(masterKey, 'database'),
    fileKeys: deriveKey(masterKey, 'file keys'),
    thumbnails: deriveKey(masterKey, 'thumbnails'),
    tokens: deriveKey(masterKey, 'tokens'),
    refresh: deriveKey(masterKey, 'refresh tokens'),
    devices: deriveKey(masterKey, 'devices'),
    audit: deriveKey(masterKey, 'audit'),
    lan: deriveKey(masterKey, 'local network'),
  };
}

export function sha256Of(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** For random secrets, which need no slow hash. */
export function hashSecret(secret: string): string {
  return sha256Of(secret);
}

export function keyedHash(key: Buffer, text: string): string {
  return createHmac('sha256', key).update(text).digest('hex');
}
