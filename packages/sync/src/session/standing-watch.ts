import { deviceStandingSchema } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import { readJson } from '../net/transport';
import { Emitter, pause } from '../signals';
import type { Identity } from './identity';
import type { Sessions } from './sessions';

const PENDING_INTERVAL_MS = 1000;
const IDLE_INTERVAL_MS = 10_000;

/** With no session to hold `/sync` open, asks whether the device has been approved or revoked. */
export async function watchStanding(
  { connection, ports, stopped }: DeviceState,
  identity: Identity,
  sessions: Sessions,
  onApproved: () => Promise<void>,
): Promise<void> {
  const askNow = new Emitter();
  sessions.changed.on(() => askNow.emit());
  connection.changed.on(() => askNow.emit());

  async function ask(): Promise<void> {
    const { proof } = identity;
    const reply = await connection.send({ path: '/auth/device-status', body: proof });
    const { status } = readJson(reply, deviceStandingSchema);
    if (identity.deviceId !== proof.deviceId || sessions.live) return;
    if (status === 'revoked') await sessions.end('revoked');
    if (status === 'approved') await onApproved();
  }

  while (!stopped.aborted) {
    await connection.untilOnline(stopped);
    if (!sessions.live) await (identity.enrolled ? ask().catch(() => connection.probe()) : connection.probe());
    if (!connection.online) continue;
    await pause(
      ports.clock,
      sessions.state.phase === 'pending' ? PENDING_INTERVAL_MS : IDLE_INTERVAL_MS,
      stopped,
      askNow,
    );
  }
}
