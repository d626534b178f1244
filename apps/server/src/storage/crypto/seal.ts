import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const CIPHER = 'aes-256-gcm';
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
const FORMAT_VERSION = 1;

/** Stored bytes are missing, cut short or altered. */
export class DamagedDataError extends Error {}

/** Opens ciphertext that is followed by its tag. */
export function decrypt(key: Buffer, nonce: Buffer, sealed: Buffer, boundTo?: Buffer): Buffer {
  try {
    const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    if (boundTo) decipher.setAAD(boundTo);
    const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
    decipher.final();
    return plain;
  } catch (cause) {
    throw new DamagedDataError('Stored data failed its integrity check', { cause });
  }
}

/** Encrypts a small value so that it opens only under the same `name`: version, nonce, ciphertext, tag. */
export function seal(key: Buffer, name: string, plain: Buffer, nonce = randomBytes(NONCE_BYTES)): Buffer {
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(name));
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key: Buffer, name: string, sealed: Buffer): Buffer {
  if (sealed[0] !== FORMAT_VERSION) throw new DamagedDataError('Stored data has an unknown format');
  return decrypt(key, sealed.subarray(1, 1 + NONCE_BYTES), sealed.subarray(1 + NONCE_BYTES), Buffer.from(name));
}
