import type { SignInResult } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import type { DeviceState } from '../device-state';
import { InputError } from '../errors';
import { type Holder, sessionIdOf } from '../outbox/credentials';
import { OUTBOX_PREFIX } from '../outbox/outbox';
import { ROSTER_PREFIX } from '../replica/roster';
import { Emitter } from '../signals';
import { deletions } from '../storage/sealed-store';
import type { SessionApi, SessionState, SignOutReason } from '../types';
import type { Identity } from './identity';
import { deviceKeyOf, LiveSession } from './live-session';
import { type SavedSession, SavedSessions } from './saved-session';

/** Who is signed in on this device. Every change of that runs alone, so none can interleave with a wipe. */
export class Sessions {
  live: LiveSession | null = null;
  /** Whose upload token is in use: the signed-in user's, locked or not. */
  holder: Holder | null = null;
  /** A session began or ended. */
  readonly changed = new Emitter();
  readonly pulled = new Emitter();
  /** The server has been given back the records that it had lost. */
  readonly recovered = new Emitter();
  private readonly saved: SavedSessions;
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly device: DeviceState,
    private readonly identity: Identity,
  ) {
    this.saved = new SavedSessions(device.ports);
  }

  get state(): SessionState {
    return this.device.status.getState().session;
  }

  /** A phone syncs behind its lock screen; a workstation cannot until it has the password. */
  restore(): Promise<void> {
    return this.oneAtATime(async () => {
      const saved = await this.saved.peek();
      if (saved) this.hold(saved);
      if (saved?.secrets) await this.open({ user: saved.user, sessionId: saved.sessionId, ...saved.secrets }, null);
      // Still sealed, it comes off the disk while the password is typed.
      else if (saved) await this.device.ports.store.readAhead(ROSTER_PREFIX);
      if (saved) this.show({ phase: 'locked', user: saved.user });
      else if (this.identity.waiting) this.showPending(this.identity.waiting.shortCode);
      else this.show({ phase: 'signedOut', reason: null });
    });
  }

  begin(result: SignInResult, password: string): Promise<void> {
    const { credentials, outbox, ports } = this.device;
    const { id, email, displayName, role } = result.user;
    const user = { id, email, displayName, role, clinicId: result.clinic.id, clinicName: result.clinic.name };
    const { refreshToken, deviceKey, authorKey, uploadToken } = result;
    const saved = { user, sessionId: sessionIdOf(result.accessToken), refreshToken, deviceKey, authorKey };
    // Until the session is saved, its token would pass for that of one that has ended.
    const release = outbox.expectAdd();
    return this.oneAtATime(async () => {
      const key = await deviceKeyOf(ports.crypto, this.identity.keyIdFor(user.clinicId), saved);
      if (uploadToken && key) await credentials.keep(uploadToken, key);
      await this.saved.create(saved, password);
      // Only now, so that a device too full to save the new session keeps the old one.
      const replaced = this.live;
      await this.closeLive();
      this.hold(saved);
      replaced?.tokens.signOut();
      await this.open(saved, result.accessToken);
      this.show({ phase: 'active', user, passwordResetAt: result.passwordResetAt });
    }).finally(release);
  }

  lock(): void {
    const { state } = this;
    if (state.phase === 'active') this.show({ phase: 'locked', user: state.user });
  }

  /** The system's prompt may stay open for long, so a revocation does not wait behind it. Nothing opens before `checked`. */
  async unlock(password: string, checked: Promise<void>): Promise<void> {
    const saved = await this.saved.unlock(password).finally(() => checked);
    await this.oneAtATime(async () => {
      if (this.state.phase !== 'locked' || this.state.user.id !== saved.user.id) return;
      if (!this.live) await this.open(saved, null);
      this.show({ phase: 'active', user: this.live?.user ?? saved.user, passwordResetAt: null });
    });
  }

  /** Once the server has taken the new password. */
  usePassword(session: LiveSession, password: string): Promise<void> {
    return this.oneAtATime(async () => {
      if (session === this.live) await this.saved.rewrap(session.saved, password);
    });
  }

  readonly passkey: SessionApi['passkey'] = {
    state: () => this.saved.passkeyState(),
    add: async () => {
      const { state } = this;
      // Or whoever finds a locked phone could enrol their own.
      if (state.phase !== 'active') throw new InputError('Unlock the app first.');
      await this.saved.addPasskey(state.user, this.identity.deviceId);
    },
    remove: () => this.saved.removePasskey(),
  };

  showPending(shortCode: string): void {
    this.show({ phase: 'pending', shortCode });
  }

  /** `stillApplies` is asked when its turn has come: a late refusal must not sign out the next user. */
  end(reason: SignOutReason | null, stillApplies = (): boolean => true): Promise<void> {
    return this.oneAtATime(async () => {
      if (!stillApplies()) return;
      const { waiting } = this.identity;
      try {
        const { live } = this;
        await this.closeLive();
        await this.saved.clear();
        this.holder = null;
        if (waiting) await this.identity.markEnrolled();
        if (reason === null) live?.tokens.signOut();
        if (reason === 'revoked' || reason === 'roleChanged') await this.wipe();
        // Last, so that a crash before it leaves a device that learns of its revocation again.
        if (reason === 'revoked') await this.identity.renew();
      } finally {
        this.show({ phase: 'signedOut', reason, ...(reason === 'approved' && { email: waiting?.email }) });
      }
    });
  }

  stop(): Promise<void> {
    return this.oneAtATime(() => this.closeLive());
  }

  private async open(saved: SavedSession, accessToken: string | null): Promise<void> {
    const live = new LiveSession(this.device, saved, accessToken, {
      onChanged: (session) => this.oneAtATime(() => this.save(session)),
      // A wipe that fails is done again when the device next asks for its standing.
      onEnded: (session, reason) => void this.end(reason, () => session === this.live).catch(() => undefined),
      onPulled: () => this.pulled.emit(),
      onRecovered: () => this.recovered.emit(),
    });
    await live.open(this.identity.keyIdFor(saved.user.clinicId), this.identity.deviceId);
    this.live = live;
  }

  private async save(session: LiveSession): Promise<void> {
    if (session !== this.live) return;
    const { state } = this;
    if ('user' in state && state.user.role !== session.user.role) this.show({ ...state, user: session.user });
    await this.saved.save(session.saved);
    this.hold(session.saved);
  }

  private hold({ user, sessionId }: Pick<SavedSession, 'user' | 'sessionId'>): void {
    this.holder = { keyId: this.identity.keyIdFor(user.clinicId), authorId: user.id, sessionId };
  }

  private async closeLive(): Promise<void> {
    const { live } = this;
    this.live = null;
    await live?.close();
  }

  private async wipe(): Promise<void> {
    const { ports, copies } = this.device;
    await copies.clear();
    const keys = await ports.store.keys('');
    await ports.store.commit(deletions(keys.filter((key) => !key.startsWith(OUTBOX_PREFIX))));
  }

  private show(session: SessionState): void {
    this.device.status.setState({ session, deviceId: this.identity.deviceId });
    this.changed.emit();
  }
}
