import type { Bytes, Passkeys } from '@clinic-photos/sync';
import { toUtf8 } from '../ports/encoding';
import { browserCrypto } from './crypto';
import { describeBrowser } from './device';

/** Part of the stored format: a passkey gives another secret for other words. */
const ASK_FOR_SECRET = { prf: { eval: { first: toUtf8('clinic-photos/unlock/1') } } };
const IS_IP_ADDRESS = /^([\d.]+|\[.*\])$/;
const ES256 = -7;
const RS256 = -257;
const NO_SECRET = 'This device’s passkeys cannot unlock the app, which takes iOS 18 or Android 14. Use your password.';

// No server checks the signature. What unlocks is the secret, which the system gives only to the device's owner.
const challenge = (): Bytes => browserCrypto.randomBytes(32);

function secretIn(credential: PublicKeyCredential): Bytes | null {
  const secret = credential.getClientExtensionResults().prf?.results?.first;
  return secret ? new Uint8Array(secret as ArrayBuffer) : null;
}

async function secretOf(id: Bytes): Promise<Bytes> {
  const credential = await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
      extensions: ASK_FOR_SECRET,
    },
  });
  const secret = secretIn(credential as PublicKeyCredential);
  if (!secret) throw new Error(NO_SECRET);
  return secret;
}

export const browserPasskeys: Passkeys = {
  async areAvailable() {
    // At a shared desk, the face or PIN that the system checks is not the signed-in user's.
    if (describeBrowser(navigator).kind === 'workstation') return false;
    if (IS_IP_ADDRESS.test(location.hostname) || !('PublicKeyCredential' in window)) return false;
    return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
  },
  async create(owner) {
    const publicKey: PublicKeyCredentialCreationOptions = {
      rp: { name: 'Clinic Photo Records' },
      user: { ...owner, id: toUtf8(owner.id) },
      challenge: challenge(),
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'required',
        userVerification: 'required',
      },
      extensions: ASK_FOR_SECRET,
    };
    const credential = (await navigator.credentials.create({ publicKey }).catch((cause: unknown) => {
      throw new Error('No passkey was made. Your password still unlocks the app.', { cause });
    })) as PublicKeyCredential;
    if (!credential.getClientExtensionResults().prf?.enabled) throw new Error(NO_SECRET);
    const id = new Uint8Array(credential.rawId);
    // Some systems give the secret only at a later use.
    return { id, secret: secretIn(credential) ?? (await secretOf(id)) };
  },
  secretOf,
};
