import type { Bytes, Cipher, Crypto } from '@clinic-photos/sync';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import { NONCE_BYTES, TAG_BYTES, toHex, toUtf8 } from '../ports/encoding';

async function createCipher(keyBytes: Bytes): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async seal(plain, name) {
      const sealed = await aesEncryptAsync(plain, key, {
        nonce: { length: NONCE_BYTES },
        tagLength: TAG_BYTES,
        additionalData: toUtf8(name),
      });
      return (await sealed.combined()) as Bytes;
    },
    async open(sealed, name) {
      const parts = AESSealedData.fromCombined(sealed, { ivLength: NONCE_BYTES, tagLength: TAG_BYTES });
      const plain = (await aesDecryptAsync(parts, key, { additionalData: toUtf8(name) })) as Bytes;
      // Android hands back its whole output buffer, which a crypto provider may size generously.
      return plain.subarray(0, sealed.length - NONCE_BYTES - TAG_BYTES);
    },
  };
}

export const phoneCrypto: Crypto = {
  // Not getRandomBytes, which can fall back to Math.random in a development build.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  randomUuid: () => randomUUID(),
  sha256: async (bytes) => toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
  cipher: createCipher,
};
