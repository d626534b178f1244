import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { deriveKey, type Keyring } from './keyring';

/** PKCS #8 for an Ed25519 key, up to its 32-byte seed (RFC 8410). */
const SEED_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

/** It follows from the master key, so every process and every restored copy signs as the same server. */
export function signingKeyOf(keys: Pick<Keyring, 'audit'>): KeyObject {
  const key = Buffer.concat([SEED_PREFIX, deriveKey(keys.audit, 'signing')]);
  return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
}

export function publicPemOf(signingKey: KeyObject): string {
  return createPublicKey(signingKey).export({ format: 'pem', type: 'spki' }).toString();
}

export function rawPublicKeyOf(key: KeyObject): Buffer {
  return Buffer.from(key.export({ format: 'jwk' }).x ?? '', 'base64url');
}

export function publicKeyFromRaw(raw: Buffer): KeyObject {
  return createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x: raw.toString('base64url') } });
}
