import { normalizePassword } from '@clinic-photos/domain';
import { decodeJson, encodeJson, fromBase64, toBase64 } from '../bytes';
import { InputError } from '../errors';
import type { Cipher, Ports } from '../ports';
import type { SessionUser } from '../types';

const SESSION_SECRET = 'session';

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

type StoredSession = SessionOwner & ({ secrets: SessionSecrets } | { salt: string; sealed: string });

/** Keeps the session between launches: as it is in a keystore, and wrapped by the password anywhere else. */
export class SavedSessions {
  private wrapping: { salt: string; cipher: Cipher } | null = null;

  constructor(private readonly ports: Ports) {}

  /** The saved user, and their secrets where no password guards them. */
  async peek(): Promise<(SessionOwner & { secrets: SessionSecrets | null }) | null> {
    const stored = await this.read();
    return (
      stored && { user: stored.user, sessionId: stored.sessionId, secrets: 'secrets' in stored ? stored.secrets : null }
    );
  }

  async create(session: SavedSession, password: string): Promise<void> {
    this.wrapping = await this.wrappingFor(password, toBase64(this.ports.crypto.randomBytes(16)));
    await this.save(session);
  }

  async save({ user, sessionId, ...secrets }: SavedSession): Promise<void> {
    const { wrapping } = this;
    if (!wrapping && this.ports.keyGuard.kind === 'password') throw new Error('The session is not unlocked');
    const stored: StoredSession = wrapping
      ? {
          user,
          sessionId,
          salt: wrapping.salt,
          sealed: toBase64(await wrapping.cipher.seal(encodeJson(secrets), SESSION_SECRET)),
        }
      : { user, sessionId, secrets };
    await this.ports.secrets.set(SESSION_SECRET, JSON.stringify(stored));
  }

  /** Checks that the saved user is the one at the device. */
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
    const wrapping = await this.wrappingFor(password, stored.salt);
    const opened = await wrapping?.cipher.open(fromBase64(stored.sealed), SESSION_SECRET).catch(() => null);
    if (!opened) throw new InputError('Wrong password', 'password');
    this.wrapping = wrapping;
    return { user, sessionId, ...(decodeJson(opened) as SessionSecrets) };
  }

  async clear(): Promise<void> {
    this.wrapping = null;
    await this.ports.secrets.remove(SESSION_SECRET);
  }

  private async read(): Promise<StoredSession | null> {
    const saved = await this.ports.secrets.get(SESSION_SECRET);
    return saved ? (JSON.parse(saved) as StoredSession) : null;
  }

  private async wrappingFor(password: string, salt: string): Promise<SavedSessions['wrapping']> {
    const { keyGuard, crypto } = this.ports;
    if (keyGuard.kind !== 'password') return null;
    return {
      salt,
      cipher: await crypto.cipher(await keyGuard.deriveKey(normalizePassword(password), fromBase64(salt))),
    };
  }
}
