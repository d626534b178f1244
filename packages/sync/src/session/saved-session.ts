import { normalizePassword } from '@clinic-photos/domain';
import { decodeJson, encodeJson, fromBase64, toBase64 } from '../bytes';
import { InputError } from '../errors';
import type { Bytes, Cipher, Passkeys, Ports } from '../ports';
import type { PasskeyState, SessionUser } from '../types';

const SESSION_SECRET = 'session';
const PASSKEY_SECRET = 'passkey';

export interface SessionSecrets {
  refreshToken: string;
  /** In base64; null for an admin. */
  deviceKey: string | null;
  /** Signs queued work. In base64. */
  authorKey?: string;
}

/** Stays readable, so that the lock screen can name the user and their work can be sent meanwhile. */
interface SessionOwner {
  user: SessionUser;
  /** Given together with `authorKey`. */
  sessionId?: string;
}

export type SavedSession = SessionOwner & SessionSecrets;

/** How the password gives the session's key. Both in base64. */
interface PasswordLock {
  salt: string;
  /** Once the password has been changed, it gives only the key that opens this one. */
  sealedKey?: string;
}

type StoredSession = SessionOwner & ({ secrets: SessionSecrets } | (PasswordLock & { sealed: string }));

/** The session's key, sealed by a passkey's secret. Both in base64. */
interface StoredPasskey {
  id: string;
  sealedKey: string;
}

/** Keeps the session between launches: as it is in a keystore, and wrapped by the password anywhere else. */
export class SavedSessions {
  private wrapping: { lock: PasswordLock; key: Bytes; cipher: Cipher } | null = null;

  constructor(private readonly ports: Ports) {}

  /** The saved user, and their secrets where no password guards them. */
  async peek(): Promise<(SessionOwner & { secrets: SessionSecrets | null }) | null> {
    const stored = await this.read();
    return (
      stored && { user: stored.user, sessionId: stored.sessionId, secrets: 'secrets' in stored ? stored.secrets : null }
    );
  }

  async create(session: SavedSession, password: string): Promise<void> {
    await this.removePasskey();
    this.wrapping = await this.newWrapping(password);
    await this.save(session);
  }

  /** The session's key stays, so that its passkey still opens it, and the change is a single write. */
  async rewrap(session: SavedSession, password: string): Promise<void> {
    const { wrapping } = this;
    const outer = await this.newWrapping(password);
    if (!wrapping || !outer) return;
    const sealedKey = toBase64(await outer.cipher.seal(wrapping.key, SESSION_SECRET));
    this.wrapping = { ...wrapping, lock: { ...outer.lock, sealedKey } };
    await this.save(session);
  }

  async save({ user, sessionId, ...secrets }: SavedSession): Promise<void> {
    const { wrapping } = this;
    if (!wrapping && this.ports.keyGuard.kind === 'password') throw new Error('The session is not unlocked');
    const stored: StoredSession = wrapping
      ? {
          user,
          sessionId,
          ...wrapping.lock,
          sealed: toBase64(await wrapping.cipher.seal(encodeJson(secrets), SESSION_SECRET)),
        }
      : { user, sessionId, secrets };
    await this.ports.secrets.set(SESSION_SECRET, JSON.stringify(stored));
  }

  /** Checks that the saved user is the one at the device: by the password, or with none by asking the system. */
  async unlock(password: string): Promise<SavedSession> {
    const stored = await this.read();
    if (!stored) throw new InputError('The session has ended. Sign in again.');
    const { keyGuard } = this.ports;
    const { user, sessionId } = stored;
    if ('secrets' in stored) {
      const confirmed = keyGuard.kind === 'keystore' && (await keyGuard.confirmOwner());
      if (!confirmed) throw new InputError('The device did not confirm who you are. Try again.');
      return { user, sessionId, ...stored.secrets };
    }
    const lock = { salt: stored.salt, sealedKey: stored.sealedKey };
    const passkey = password === '' ? await this.readPasskey() : null;
    const wrapping = await (passkey ? this.wrappingFrom(passkey, lock) : this.wrappingFor(password, lock));
    const opened = await wrapping?.cipher.open(fromBase64(stored.sealed), SESSION_SECRET).catch(() => null);
    if (!opened) throw new InputError('Wrong password', 'password');
    this.wrapping = wrapping;
    return { user, sessionId, ...(decodeJson(opened) as SessionSecrets) };
  }

  async clear(): Promise<void> {
    this.wrapping = null;
    await this.ports.secrets.remove(SESSION_SECRET);
    await this.removePasskey();
  }

  async passkeyState(): Promise<PasskeyState> {
    if (await this.readPasskey()) return 'on';
    return (await this.passkeys?.areAvailable()) ? 'off' : 'unavailable';
  }

  async addPasskey({ id: userId, email, displayName }: SessionUser, deviceId: string): Promise<void> {
    const { wrapping, passkeys, ports } = this;
    if (!wrapping || !passkeys) throw new InputError('This device cannot unlock with a passkey.');
    // Passkeys follow their owner to other devices, where one under the same id would replace this one.
    const ownerId = await ports.crypto.sha256(encodeJson([userId, deviceId]));
    const { id, secret } = await passkeys.create({ id: ownerId, name: email, displayName });
    const sealedKey = await (await ports.crypto.cipher(secret)).seal(wrapping.key, PASSKEY_SECRET);
    if (wrapping.lock.salt !== this.wrapping?.lock.salt) throw new InputError('The session has ended. Sign in again.');
    const stored: StoredPasskey = { id: toBase64(id), sealedKey: toBase64(sealedKey) };
    await ports.secrets.set(PASSKEY_SECRET, JSON.stringify(stored));
  }

  removePasskey(): Promise<void> {
    return this.passkeys ? this.ports.secrets.remove(PASSKEY_SECRET) : Promise.resolve();
  }

  private get passkeys(): Passkeys | undefined {
    const { keyGuard } = this.ports;
    return keyGuard.kind === 'password' ? keyGuard.passkeys : undefined;
  }

  private async readPasskey(): Promise<StoredPasskey | null> {
    const saved = this.passkeys && (await this.ports.secrets.get(PASSKEY_SECRET));
    return saved ? (JSON.parse(saved) as StoredPasskey) : null;
  }

  private async wrappingFrom({ id, sealedKey }: StoredPasskey, lock: PasswordLock): Promise<SavedSessions['wrapping']> {
    const { passkeys, ports } = this;
    if (!passkeys) return null;
    try {
      const opener = await ports.crypto.cipher(await passkeys.secretOf(fromBase64(id)));
      const key = await opener.open(fromBase64(sealedKey), PASSKEY_SECRET);
      return { lock, key, cipher: await ports.crypto.cipher(key) };
    } catch {
      throw new InputError('The device did not confirm who you are. Try again, or use your password.');
    }
  }

  private async read(): Promise<StoredSession | null> {
    const saved = await this.ports.secrets.get(SESSION_SECRET);
    return saved ? (JSON.parse(saved) as StoredSession) : null;
  }

  private newWrapping(password: string): Promise<SavedSessions['wrapping']> {
    return this.wrappingFor(password, { salt: toBase64(this.ports.crypto.randomBytes(16)) });
  }

  private async wrappingFor(password: string, lock: PasswordLock): Promise<SavedSessions['wrapping']> {
    const { keyGuard, crypto } = this.ports;
    if (keyGuard.kind !== 'password') return null;
    const derived = await keyGuard.deriveKey(normalizePassword(password), fromBase64(lock.salt));
    const cipher = await crypto.cipher(derived);
    if (!lock.sealedKey) return { lock, key: derived, cipher };
    const key = await cipher.open(fromBase64(lock.sealedKey), SESSION_SECRET).catch(() => null);
    return key && { lock, key, cipher: await crypto.cipher(key) };
  }
}
