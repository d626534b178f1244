import { createHash, type KeyObject, sign, verify } from 'node:crypto';
import { EXPORT_SEAL_BYTES, EXPORT_SEAL_MARK } from '@clinic-photos/domain';
import { publicKeyFromRaw, rawPublicKeyOf } from '../../../storage/crypto/signing';

// The hash list vouches for the files once they are unpacked. The seal vouches for every byte of the ZIP itself,
// and can be checked without a passphrase.

const SEAL = new RegExp(`^${EXPORT_SEAL_MARK}([0-9a-f]{64})([0-9a-f]{128})$`);

function statementOf(digest: string): Buffer {
  return Buffer.from(EXPORT_SEAL_MARK + digest);
}

/** Passes a ZIP on, with the seal in place of its comment, which must have the seal's length. */
export async function* sealed(zip: AsyncIterable<Uint8Array>, key: KeyObject): AsyncGenerator<Buffer> {
  const hash = createHash('sha256');
  let held = Buffer.alloc(0);
  for await (const piece of zip) {
    const joined = Buffer.concat([held, piece]);
    const ready = joined.subarray(0, -EXPORT_SEAL_BYTES);
    held = joined.subarray(-EXPORT_SEAL_BYTES);
    hash.update(ready);
    yield ready;
  }
  const signature = sign(null, statementOf(hash.digest('hex')), key);
  yield Buffer.from(EXPORT_SEAL_MARK + Buffer.concat([rawPublicKeyOf(key), signature]).toString('hex'));
}

export interface Seal {
  /** The key that the file itself claims, which proves nothing until it is compared with the server's. */
  signer: KeyObject;
  covers(digest: string, key: KeyObject): boolean;
}

export function parseSeal(tail: Buffer): Seal | null {
  const [, signer, signature] = SEAL.exec(tail.toString('latin1')) ?? [];
  if (!signer || !signature) return null;
  return {
    signer: publicKeyFromRaw(Buffer.from(signer, 'hex')),
    covers: (digest, key) => verify(null, statementOf(digest), key, Buffer.from(signature, 'hex')),
  };
}
