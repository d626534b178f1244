import { type OwnStanding, ownStandingSchema, roleCan } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import { readJson } from '../net/transport';
import { atMost, Emitter, pause } from '../signals';
import type { SessionState, SignOutReason } from '../types';
import type { Identity } from './identity';
import type { Sessions } from './sessions';

const INTERVALS_MS: Partial<Record<SessionState['phase'], number>> = { pending: 1000, locked: 3000 };
const IDLE_INTERVAL_MS = 10_000;
/** How long an unlock waits for a server that may not be there. */
const BRIEF_WAIT_MS = 1500;

function reasonToEnd({ status, session }: OwnStanding, state: SessionState): SignOutReason | null {
  if (status === 'revoked') return 'revoked';
  if (!session || state.phase !== 'locked') return null;
  if (session.state !== 'live') return session.state;
  return roleCan(session.role, 'readCharts') === roleCan(state.user.role, 'readCharts') ? null : 'roleChanged';
}

/** With no session to hold `/sync` open, asks how the device stands, and the session that is locked on it. */
export class StandingWatch {
  constructor(
    private readonly device: DeviceState,
    private readonly identity: Identity,
    private readonly sessions: Sessions,
  ) {}

  async run(onApproved: () => Promise<void>): Promise<void> {
    const { connection, ports, stopped } = this.device;
    const { sessions, identity } = this;
    const askNow = new Emitter();
    sessions.changed.on(() => askNow.emit());
    connection.changed.on(() => askNow.emit());
    const ask = async (): Promise<void> => {
      if (await this.ask()) await onApproved();
    };

    while (!stopped.aborted) {
      await connection.untilOnline(stopped);
      if (!sessions.live) await (identity.enrolled ? ask().catch(() => connection.probe()) : connection.probe());
      const intervalMs = (!sessions.live && INTERVALS_MS[sessions.state.phase]) || IDLE_INTERVAL_MS;
      if (connection.online) await pause(ports.clock, intervalMs, stopped, askNow);
    }
  }

  /** Before an unlock, so that a session that has ended draws no chart. It never rejects. */
  askBriefly(): Promise<void> {
    return this.device.connection.online
      ? atMost(this.device.ports.clock, BRIEF_WAIT_MS, this.ask())
      : Promise.resolve();
  }

  /** Ends the session where the server has, and says whether the device is approved. */
  private async ask(): Promise<boolean> {
    const { sessions, identity } = this;
    const { proof } = identity;
    const asked = sessions.state;
    const userId = asked.phase === 'locked' ? asked.user.id : undefined;
    const reply = await this.device.connection.send({ path: '/auth/device-status', body: { ...proof, userId } });
    const standing = readJson(reply, ownStandingSchema);
    if (identity.deviceId !== proof.deviceId) return false;
    const reason = reasonToEnd(standing, asked);
    // Someone may have signed in since the server answered.
    if (reason) await sessions.end(reason, () => reason === 'revoked' || sessions.state === asked);
    return standing.status === 'approved';
  }
}
