import type { DeviceState } from '../device-state';
import type { Identity } from '../session/identity';
import type { Sessions } from '../session/sessions';
import { outboxStatus } from '../view/outbox-status';
import type { Courier } from './delivery';
import { type Entry, isUnsent } from './entry';
import { Retirement } from './retirement';
import { Sender } from './sender';

export interface Sending {
  retry(itemId?: string): Promise<void>;
  finish(): Promise<void>;
}

/** Keeps the outbox moving and its status current, whoever is signed in. */
export function startSending(device: DeviceState, identity: Identity, sessions: Sessions): Sending {
  const { outbox, credentials, connection, copies, status, stopped } = device;

  /** An item goes under its author's session, or else under their upload-only credential. */
  function courierFor({ envelope }: Entry): Courier | null {
    const { live } = sessions;
    const key = live?.charts?.key.id === envelope.keyId ? live.charts.key : null;
    if (key && live?.user.id === envelope.authorId) return { send: live.access.send, key };
    const token = credentials.tokenFor(envelope);
    return token ? { send: (call) => connection.send({ ...call, token }), key } : null;
  }

  const retirement = new Retirement({
    outbox,
    credentials,
    copies,
    identity,
    openReplica() {
      const charts = sessions.live?.charts;
      return charts ? { key: charts.key, position: charts.replica.bookmark.position } : null;
    },
  });

  async function onStolen({ envelope: { keyId } }: Entry): Promise<void> {
    if (identity.ownsKey(keyId)) await sessions.end('revoked');
    await outbox.remove(outbox.entries.filter(({ envelope }) => envelope.keyId === keyId));
    await retirement.run();
  }

  const sender = new Sender({ outbox, connection, clock: device.ports.clock, stopped, courierFor, onStolen });
  const publish = (): void => status.setState(outboxStatus(outbox.entries));
  const retire = (): void => void (stopped.aborted || retirement.run());

  outbox.changed.on(({ entry, progressOnly }) => {
    publish();
    if (progressOnly) return;
    sender.pump();
    if (!isUnsent(entry)) retire();
  });
  sessions.changed.on(() => {
    publish();
    sender.resume();
    retire();
  });
  sessions.pulled.on(retire);
  connection.changed.on(sender.pump);

  return {
    retry: (itemId) => sender.retry(itemId),
    async finish() {
      await sender.finish();
      await retirement.idle();
    },
  };
}
