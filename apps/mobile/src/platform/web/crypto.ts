import { normalizePassword } from '@clinic-photos/domain';
import type { Bytes, Cipher, Crypto } from '@clinic-photos/sync';
import { NONCE_BYTES, toHex, toUtf8 } from '../ports/encoding';

/** Part of the stored format: a key wrapped at one count does not open at another. */
const PBKDF2_ROUNDS = 600_000;
const KEY_BITS = 256;

function randomBytes(length: number): Bytes {
  return crypto.getRandomValues(new Uint8Array(length));
}

async function createCipher(keyBytes: Bytes): Promise<Cipher> {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  const gcm = (iv: Bytes, name: string): AesGcmParams => ({ name: 'AES-GCM', iv, additionalData: toUtf8(name) });
  return {
    async seal(plain, name) {
      const nonce = randomBytes(NONCE_BYTES);
      const body = new Uint8Array(await crypto.subtle.encrypt(gcm(nonce, name), key, plain));
      const sealed = new Uint8Array(NONCE_BYTES + body.length);
      sealed.set(nonce);
      sealed.set(body, NONCE_BYTES);
      return sealed;
    },
    async open(sealed, name) {
      const nonce = sealed.subarray(0, NONCE_BYTES);
      return new Uint8Array(await crypto.subtle.decrypt(gcm(nonce, name), key, sealed.subarray(NONCE_BYTES)));
    },
  };
}

export const browserCrypto: Crypto = {
  randomBytes,
  randomUuid: () => crypto.randomUUID(),
  sha256: async (bytes) => toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
  cipher: createCipher,
};

export async function deriveKey(password: string, salt: Bytes): Promise<Bytes> {
  const secret = await crypto.subtle.importKey('raw', toUtf8(normalizePassword(password)), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const pbkdf2 = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ROUNDS };
  return new Uint8Array(await crypto.subtle.deriveBits(pbkdf2, secret, KEY_BITS));
}
