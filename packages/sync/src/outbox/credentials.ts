import { MAX_RECEIPTS, sessionEndedSchema } from '@clinic-photos/domain';
import { jwtDecode } from 'jwt-decode';
import { decodeJson, encodeJson, fromBase64, toBase64 } from '../bytes';
import { ApiError } from '../errors';
import type { Connection } from '../net/connection';
import { readJson } from '../net/transport';
import type { DurableStore } from '../ports';
import { Emitter } from '../signals';
import { deletions, type DeviceKey, openSealed } from '../storage/sealed-store';
import { type Entry, type Envelope, isUnsent } from './entry';
import { OUTBOX_PREFIX } from './outbox';

const CREDENTIAL_PREFIX = `${OUTBOX_PREFIX}credential/`;
const SEALED_AS = 'upload-token';

/** Release 0.1.0 named no session: it kept one token for each author. */
export type Holder = Pick<Envelope, 'keyId' | 'authorId' | 'sessionId'>;

interface Credential extends Required<Holder> {
  storeKey: string;
  /** Readable without the device's key, and so erased once there is nothing left for it to send. */
  token: string | null;
  /** For delivered work that a restored server turns out to have lost. */
  sealedToken?: string;
  /** The server has been told that the session and its token are over. */
  ended?: boolean;
}

export function sessionIdOf(token: string): string {
  return jwtDecode<{ sid: string }>(token).sid;
}

function storeKeyOf({ keyId, authorId, sessionId }: Holder): string {
  return `${CREDENTIAL_PREFIX}${keyId}.${authorId}${sessionId ? `.${sessionId}` : ''}`;
}

/** Upload tokens, one for each session, under which its unsent work goes up while it is locked or after it has ended. */
export class UploadCredentials {
  /** A token can be used that could not before. */
  readonly gained = new Emitter();
  private readonly held = new Map<string, Credential>();

  constructor(
    private readonly store: DurableStore,
    private readonly connection: Connection,
  ) {}

  async load(): Promise<void> {
    for (const bytes of await this.store.getMany(await this.store.keys(CREDENTIAL_PREFIX))) {
      if (!bytes) continue;
      const stored = decodeJson(bytes) as Partial<Credential> & Holder & { token: string };
      const { storeKey = storeKeyOf(stored), sessionId = sessionIdOf(stored.token) } = stored;
      this.held.set(storeKey, { ...stored, storeKey, sessionId });
    }
  }

  tokenFor(holder: Holder): string | null {
    return this.find(holder)?.token ?? null;
  }

  async keep(token: string, key: DeviceKey): Promise<void> {
    const holder = { keyId: key.id, authorId: key.userId, sessionId: sessionIdOf(token) };
    const sealedToken = toBase64(await key.cipher.seal(encodeJson(token), SEALED_AS));
    await this.save({ ...holder, storeKey: this.find(holder)?.storeKey ?? storeKeyOf(holder), token, sealedToken });
  }

  /** Ends, here and on the server, the token of each past session that has nothing left to send. */
  async endSpent(current: Holder | null, entries: readonly Entry[], key: DeviceKey | null): Promise<void> {
    const inUse = current && this.find(current);
    const spent: { credential: Credential; receipts: string[] }[] = [];
    for (const credential of [...this.held.values()].filter((held) => held !== inUse)) {
      const carried = entries.filter(({ envelope }) => this.find(envelope) === credential);
      if (carried.some(isUnsent)) await this.revive(credential, key);
      else if (carried.length === 0 || credential.sealedToken) {
        const erased = { ...credential, token: null };
        if (credential.token) await this.save(erased);
        spent.push({ credential: erased, receipts: carried.map(({ receipt }) => receipt?.point ?? '') });
      }
    }
    if (!this.connection.online) return;
    for (const { credential, receipts } of spent) {
      if (!credential.ended && !(await this.endOnServer(credential, receipts))) continue;
      if (receipts.length === 0) await this.drop(credential);
      else if (!credential.ended) await this.save({ ...credential, ended: true });
    }
  }

  private find(holder: Holder): Credential | undefined {
    if (!holder.sessionId) return this.held.get(storeKeyOf(holder));
    return [...this.held.values()].find(({ sessionId }) => sessionId === holder.sessionId);
  }

  private async revive(credential: Credential, key: DeviceKey | null): Promise<void> {
    const { token, sealedToken, keyId } = credential;
    if (token || !sealedToken || key?.id !== keyId) return;
    const opened = decodeJson(await openSealed(key.cipher, fromBase64(sealedToken), SEALED_AS)) as string;
    await this.save({ ...credential, token: opened, ended: false });
    this.gained.emit();
  }

  /** False where the server has lost, or cannot yet vouch for, some of what the token delivered. */
  private async endOnServer({ sessionId }: Credential, receipts: string[]): Promise<boolean> {
    if (receipts.length > MAX_RECEIPTS) return false;
    try {
      const reply = await this.connection.send({ path: '/auth/end-session', body: { sessionId, receipts } });
      return readJson(reply, sessionEndedSchema).ended;
    } catch (error) {
      // A server of release 0.1.0 has no such call.
      if (error instanceof ApiError && error.status === 404) return true;
      throw error;
    }
  }

  private async save(credential: Credential): Promise<void> {
    await this.store.commit([{ key: credential.storeKey, value: encodeJson(credential) }]);
    this.held.set(credential.storeKey, credential);
  }

  private async drop({ storeKey }: Credential): Promise<void> {
    await this.store.commit(deletions([storeKey]));
    this.held.delete(storeKey);
  }
}
