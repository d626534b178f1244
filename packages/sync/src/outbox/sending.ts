import { roleCan } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import { InputError } from '../errors';
import type { Identity } from '../session/identity';
import type { Sessions } from '../session/sessions';
import { outboxStatus } from '../view/outbox-status';
import type { Courier } from './delivery';
import { canDiscard, type Entry, isAddition, isBeyondHandOver, isUnsent } from './entry';
import { permissionFor } from './operations';
import { Retirement } from './retirement';
import { Sender } from './sender';

export interface Sending {
  retry(itemId?: string): Promise<void>;
  discard(itemId: string): Promise<void>;
  finish(): Promise<void>;
}

/** Keeps the outbox moving and its status current, whoever is signed in. */
export function startSending(device: DeviceState, identity: Identity, sessions: Sessions): Sending {
  const { outbox, credentials, connection, copies, status, stopped } = device;
  const isHandOver = ({ envelope }: Entry): boolean => !identity.ownsKey(envelope.keyId);
  /** A revoked device's edit has no session to wait for, and goes to Needs filing as a note. */
  const needsAuthor = (entry: Entry): boolean => !isAddition(entry) && !isHandOver(entry);
  /** A sign-in follows the approval at once. A retry between the two would put a photo in Needs filing. */
  const awaitsSignIn = (entry: Entry): boolean =>
    sessions.state.phase === 'pending' && entry.envelope.problem !== null && !isHandOver(entry);

  function authorsCourier({ envelope: { keyId, authorId, kind } }: Entry): Courier | null {
    const { live } = sessions;
    if (live?.charts?.key.id !== keyId || live.user.id !== authorId) return null;
    return roleCan(live.user.role, permissionFor(kind))
      ? { send: live.access.send, key: live.charts.key, isAuthor: true }
      : null;
  }

  /** An item goes under its author's session, or else under their upload-only credential. */
  function courierFor(entry: Entry): Courier | null {
    const { live } = sessions;
    if (entry.mismatched && live?.isResendingLostWork) return null;
    const token = !needsAuthor(entry) && !awaitsSignIn(entry) && credentials.tokenFor(entry.envelope);
    const key = live?.charts?.key.id === entry.envelope.keyId ? live.charts.key : null;
    return (
      authorsCourier(entry) ??
      (token ? { send: (call) => connection.send({ ...call, token }), key, isAuthor: false } : null)
    );
  }

  function parkEdits(entry: Entry): void {
    outbox.setParked(entry, isUnsent(entry) && needsAuthor(entry) && !authorsCourier(entry));
  }

  const retirement = new Retirement({
    outbox,
    credentials,
    copies,
    identity,
    openReplica() {
      const { live } = sessions;
      if (!live?.charts) return null;
      return { key: live.charts.key, position: live.charts.replica.bookmark.position, send: live.access.send };
    },
  });
  const retire = (): void => void (stopped.aborted || retirement.run());

  async function onStolen({ envelope: { keyId } }: Entry): Promise<void> {
    if (identity.ownsKey(keyId)) await sessions.end('revoked');
    await outbox.remove(outbox.entries.filter(({ envelope }) => envelope.keyId === keyId));
    await retirement.run();
  }

  const sender = new Sender({
    outbox,
    connection,
    clock: device.ports.clock,
    stopped,
    courierFor,
    isHandOver,
    onStolen,
    onNeedsAuthor: (entry) => outbox.setParked(entry, !authorsCourier(entry)),
  });
  const publish = (): void => status.setState(outboxStatus(outbox.entries));

  outbox.changed.on(({ entry, progressOnly }) => {
    publish();
    if (isHandOver(entry) && isBeyondHandOver(entry)) retire();
    if (progressOnly) return;
    if (!isAddition(entry)) parkEdits(entry);
    sender.pump();
    if (!isUnsent(entry)) retire();
  });
  outbox.addsEnded.on(retire);
  sessions.changed.on(() => {
    outbox.entries.forEach(parkEdits);
    publish();
    sender.resume();
    void sender.retry((entry) => isHandOver(entry) && entry.envelope.failed);
    retire();
  });
  sessions.pulled.on(() => {
    retirement.notePull();
    sender.pump();
    retire();
  });
  // What was refused may have named a record that the server now has again.
  sessions.recovered.on(() => void sender.retry(({ envelope, mismatched }) => envelope.refused || mismatched));
  connection.changed.on(sender.pump);

  return {
    retry: (itemId) => sender.retry(({ envelope }) => !itemId || envelope.id === itemId),
    async discard(itemId) {
      const chosen = outbox.entries.filter(({ envelope }) => envelope.id === itemId);
      if (!chosen.every(canDiscard)) throw new InputError('Only a change that cannot be sent can be discarded');
      await outbox.remove(chosen);
    },
    async finish() {
      await sender.finish();
      await retirement.idle();
    },
  };
}
