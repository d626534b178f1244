import { lostReceiptsSchema, MAX_RECEIPTS } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { fromBase64 } from '../bytes';
import type { LocalCopies } from '../files/local-copies';
import { readJson, type Send } from '../net/transport';
import type { Identity } from '../session/identity';
import { originalName } from '../storage/parts';
import type { DeviceKey } from '../storage/sealed-store';
import type { UploadCredentials } from './credentials';
import { type Entry, isBeyondHandOver, isUnsent } from './entry';
import type { Outbox } from './outbox';

interface OpenReplica {
  key: DeviceKey;
  /** How far it has pulled. */
  position: number;
  send: Send;
}

export interface RetirementParts {
  outbox: Outbox;
  credentials: UploadCredentials;
  copies: LocalCopies;
  identity: Identity;
  /** Null while no charts are open. */
  openReplica(): OpenReplica | null;
}

/** Takes delivered items out of the outbox once the replica shows them, keeping their files as local copies. */
export class Retirement {
  private readonly oneAtATime = pLimit(1);
  private hasPulled = false;

  constructor(private readonly parts: RetirementParts) {}

  /** What fails here stays listed as delivered, and is tried again after the next pull. */
  readonly run = (): Promise<void> =>
    this.oneAtATime(() => (this.oneAtATime.pendingCount > 0 ? undefined : this.retire())).catch(() => undefined);

  notePull(): void {
    this.hasPulled = true;
  }

  idle(): Promise<void> {
    return this.oneAtATime(() => undefined);
  }

  private async retire(): Promise<void> {
    const { outbox, credentials, identity } = this.parts;
    const replica = this.parts.openReplica();
    await outbox.remove(
      outbox.entries.filter((entry) => {
        const { keyId, kind } = entry.envelope;
        if (!identity.ownsKey(keyId)) return !isUnsent(entry) || isBeyondHandOver(entry);
        return !isUnsent(entry) && (kind === 'logEvent' || (replica !== null && keyId !== replica.key.id));
      }),
    );

    // A revoked device's credentials go as soon as its hand-over has ended.
    if (outbox.addsUnderWay === 0) {
      const keysInUse = new Set(outbox.entries.map(({ envelope }) => envelope.keyId));
      await credentials.dropWhere(({ keyId }) => !identity.ownsKey(keyId) && !keysInUse.has(keyId));
    }
    if (replica) await this.retireShown(replica);
  }

  /** The server may have been put back to an older copy since it answered, so each receipt is checked first. */
  private async retireShown({ key, position, send }: OpenReplica): Promise<void> {
    const { outbox } = this.parts;
    const isShown = ({ envelope }: Entry): boolean => (envelope.doneAtPosition ?? Infinity) <= position;
    const delivered = outbox.entries.filter((entry) => !isUnsent(entry) && entry.envelope.keyId === key.id);
    const due = this.hasPulled ? delivered : delivered.filter(isShown);
    this.hasPulled = false;

    for (let start = 0; start < due.length; start += MAX_RECEIPTS) {
      const batch = due.slice(start, start + MAX_RECEIPTS);
      const receipts = batch.map(({ envelope }) => envelope.receipt ?? '');
      const { lost } = readJson(await send({ path: '/sync/receipts', body: { receipts } }), lostReceiptsSchema);
      for (const entry of batch) if (lost.includes(entry.envelope.receipt ?? '')) await outbox.startOver(entry);
      const finished = batch.filter(isShown);
      for (const entry of finished) await this.keepCopies(entry, key);
      await outbox.remove(finished);
    }
  }

  private async keepCopies(entry: Entry, key: DeviceKey): Promise<void> {
    const { outbox, copies } = this.parts;
    const { id, fileBytes } = entry.envelope;
    if (fileBytes === null || this.parts.openReplica()?.key !== key) return;
    await copies.keep(originalName(id), fileBytes, ({ name }) => outbox.readSealed(name));
    const operation = await outbox.readOperation(entry, key).catch(() => null);
    if (operation?.kind !== 'createMedia' || !operation.body.thumbnail) return;
    const thumbnail = fromBase64(operation.body.thumbnail);
    await copies.keep(`${id}.thumbnail`, thumbnail.length, ({ name }) => key.cipher.seal(thumbnail, name));
  }
}
