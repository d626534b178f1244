import { type Media, MINUTE_MS, proveAuthor, type Role, roleCan, uploadTokenSchema } from '@clinic-photos/domain';
import { fromBase64 } from '../bytes';
import { type DeviceState, NO_SYNC_STATUS } from '../device-state';
import { readJson, type Send } from '../net/transport';
import { OpenCharts } from '../open-charts';
import { sessionIdOf } from '../outbox/credentials';
import { queueLostFile } from '../outbox/lost-file';
import type { Author } from '../outbox/writer';
import { originalName } from '../storage/parts';
import { pullChanges, type Pulled } from '../replica/puller';
import { resendLostRecords } from '../replica/recovery';
import type { Crypto } from '../ports';
import type { DeviceKey, Signer } from '../storage/sealed-store';
import type { SessionUser, SignOutReason } from '../types';
import { SessionTokens } from './session-tokens';
import type { SavedSession } from './saved-session';

const EXPIRY_INTERVAL_MS = 60 * MINUTE_MS;

export interface LiveSessionListener {
  /** The saved session or the user's role has changed. */
  onChanged(session: LiveSession): Promise<void>;
  onEnded(session: LiveSession, reason: SignOutReason): void;
  onPulled(): void;
  onRecovered(): void;
}

function signerOf(crypto: Crypto, { sessionId, authorKey }: SavedSession): Signer | null {
  if (!sessionId || !authorKey) return null;
  const key = fromBase64(authorKey);
  return {
    sessionId,
    sign: async ({ method, path }, body) => proveAuthor(key, method, path, await crypto.sha256(body)),
  };
}

/** Null for an admin. */
export async function deviceKeyOf(crypto: Crypto, id: string, saved: SavedSession): Promise<DeviceKey | null> {
  if (!saved.deviceKey) return null;
  const cipher = await crypto.cipher(fromBase64(saved.deviceKey));
  return { id, cipher, userId: saved.user.id, signer: signerOf(crypto, saved) };
}

/** A signed-in user whose secrets are in memory. It syncs until it is closed, locked or not. */
export class LiveSession {
  readonly tokens: SessionTokens;
  /** Null for an admin. */
  charts: OpenCharts | null = null;
  isResendingLostWork = false;
  private readonly closing = new AbortController();
  private lastExpiryAt = -Infinity;

  constructor(
    private readonly device: DeviceState,
    public saved: SavedSession,
    accessToken: string | null,
    private readonly listener: LiveSessionListener,
  ) {
    this.tokens = new SessionTokens(device.connection, saved.refreshToken, accessToken, {
      onRefreshed: (refreshToken, role) =>
        this.update({ refreshToken }, this.isPromotion(role) ? this.user.role : role),
      onEnded: (reason) => listener.onEnded(this, reason),
    });
  }

  get user(): SessionUser {
    return this.saved.user;
  }

  async open(keyId: string, deviceId: string): Promise<void> {
    const { ports, connection, status } = this.device;
    const key = await deviceKeyOf(ports.crypto, keyId, this.saved);
    if (key) {
      this.charts = await OpenCharts.open(this.device, this.tokens.send, key);
      const { replica } = this.charts;
      replica.damaged.on((media) => {
        // A copy that cannot be queued now is left to the other devices, and to the backup.
        this.resendDamaged(media, { user: this.user, deviceId, key }).catch(() => undefined);
      });
      const { lastSyncAt, firstSyncDone } = replica.bookmark;
      status.setState({
        lastSyncAt,
        firstSyncProgress: firstSyncDone ? null : 0,
        setAsideCount: replica.setAside.length,
      });
    }
    void pullChanges(
      {
        connection,
        clock: ports.clock,
        send: this.tokens.send,
        replica: this.charts?.replica ?? null,
        role: this.user.role,
        resendLostWork: () => this.resendLostWork(deviceId),
        unsentCount: () => status.getState().unsentCount,
        onPulled: (pulled) => this.notePull(pulled),
      },
      this.closing.signal,
    );
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.charts?.close();
    this.device.status.setState(NO_SYNC_STATUS);
  }

  private async resendDamaged(media: Media, author: Author): Promise<void> {
    const isHeld = (await this.device.copies.sizeOf(originalName(media.id))) !== null;
    if (isHeld && !this.closing.signal.aborted) await queueLostFile(this.device, author, this.tokens.send, media);
  }

  private async resendLostWork(deviceId: string): Promise<void> {
    if (!this.charts) return;
    const author = { user: this.user, deviceId, key: this.charts.key };
    const send: Send = (call) => this.tokens.send({ ...call, signal: this.closing.signal });
    this.isResendingLostWork = true;
    try {
      await resendLostRecords(this.charts.replica, send, async (media) => {
        if (!this.closing.signal.aborted) await queueLostFile(this.device, author, send, media);
      });
    } finally {
      this.isResendingLostWork = false;
    }
    this.listener.onRecovered();
  }

  private notePull({ role, position, head, hasMore }: Pulled): void {
    if (this.closing.signal.aborted) return;
    const { status, connection, copies, ports } = this.device;
    const replica = this.charts?.replica;
    status.setState({
      ...(!hasMore && { lastSyncAt: ports.clock.now() }),
      firstSyncProgress: !replica || replica.bookmark.firstSyncDone ? null : position / Math.max(head, 1),
      setAsideCount: replica?.setAside.length ?? 0,
    });
    // The next pull tells the role again, should saving it fail.
    if (role !== this.user.role) this.takeRole(role).catch(() => undefined);
    // Work that is still unsigned needs the old token.
    else if (roleCan(role, 'writeCharts') && !this.saved.authorKey && status.getState().unsentCount === 0) {
      this.renewUploadToken().catch(() => undefined);
    }
    if (connection.serverNow() - this.lastExpiryAt > EXPIRY_INTERVAL_MS) {
      this.lastExpiryAt = connection.serverNow();
      void copies.expire();
    }
    this.listener.onPulled();
  }

  private isPromotion(role: Role): boolean {
    return roleCan(role, 'writeCharts') && !roleCan(this.user.role, 'writeCharts') && this.charts !== null;
  }

  /** A therapist's upload token sends no photo, so a new doctor gets another before they can take one. */
  private async takeRole(role: Role): Promise<void> {
    if (this.isPromotion(role)) await this.renewUploadToken();
    await this.update({}, role);
  }

  private async renewUploadToken(): Promise<void> {
    const { credentials, ports } = this.device;
    const call = { path: '/sync/upload-token', body: { signsWork: true }, signal: this.closing.signal };
    const { uploadToken, authorKey } = readJson(await this.tokens.send(call), uploadTokenSchema);
    if (!this.charts || this.closing.signal.aborted) return;
    await this.update({ authorKey, sessionId: sessionIdOf(uploadToken) }, this.user.role);
    this.charts.key.signer = signerOf(ports.crypto, this.saved);
    await credentials.keep(uploadToken, this.charts.key);
  }

  private async update(secrets: Partial<SavedSession>, role: Role): Promise<void> {
    // The device key is released only at sign-in, and an admin must not keep it.
    if (roleCan(role, 'readCharts') !== roleCan(this.user.role, 'readCharts')) {
      return this.listener.onEnded(this, 'roleChanged');
    }
    this.saved = { ...this.saved, ...secrets, user: role === this.user.role ? this.user : { ...this.user, role } };
    await this.listener.onChanged(this);
  }
}
