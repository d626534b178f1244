import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto';

export const cryptoModule = {
  randomUUID,
  getRandomValues: (array: Uint8Array) => randomFillSync(array),
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm.replace('-', '')).update(data).digest()),
};

class EncryptionKey {
  constructor(readonly key: Uint8Array) {}

  static async import(bytes: Uint8Array) {
    if (bytes.length !== 32) throw new Error(`Invalid key byte length: '${bytes.length}'`);
    return new EncryptionKey(Uint8Array.from(bytes));
  }
}

class SealedData {
  constructor(
    readonly content: Uint8Array,
    readonly ivSize: number,
    readonly tagSize: number,
  ) {}

  static fromCombined(combined: unknown, { ivLength = 12, tagLength = 16 } = {}) {
    // Kotlin takes a ByteArray here, although the types also allow base64.
    if (!ArrayBuffer.isView(combined)) throw new Error('Cannot convert the argument to a ByteArray');
    if (combined.byteLength < ivLength + tagLength) throw new Error('Invalid SealedData config');
    return new SealedData(Uint8Array.from(combined as Uint8Array), ivLength, tagLength);
  }

  async combined() {
    return Uint8Array.from(this.content);
  }
}

export const aesModule = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plain: Uint8Array, { key }: EncryptionKey, { nonce = 12, tagLength = 16, additionalData = '' }) {
    const iv = randomBytes(nonce);
    const cipher = createCipheriv('aes-256-gcm', key, iv, { authTagLength: tagLength });
    cipher.setAAD(Buffer.from(additionalData, 'base64'));
    const content = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    return new SealedData(content, nonce, tagLength);
  },
  async decryptAsync({ content, ivSize, tagSize }: SealedData, { key }: EncryptionKey, { additionalData = '' }) {
    const decipher = createDecipheriv('aes-256-gcm', key, content.subarray(0, ivSize), { authTagLength: tagSize });
    decipher.setAAD(Buffer.from(additionalData, 'base64')).setAuthTag(content.subarray(-tagSize));
    return new Uint8Array(Buffer.concat([decipher.update(content.subarray(ivSize, -tagSize)), decipher.final()]));
  },
};
