import pLimit from 'p-limit';
import { fromBase64 } from '../bytes';
import type { LocalCopies } from '../files/local-copies';
import type { Identity } from '../session/identity';
import { originalName } from '../storage/parts';
import type { DeviceKey } from '../storage/sealed-store';
import type { UploadCredentials } from './credentials';
import type { Entry } from './entry';
import type { Outbox } from './outbox';

export interface RetirementParts {
  outbox: Outbox;
  credentials: UploadCredentials;
  copies: LocalCopies;
  identity: Identity;
  /** The open key and how far its replica has pulled; null while no charts are open. */
  openReplica(): { key: DeviceKey; position: number } | null;
}

/** Takes delivered items out of the outbox once the replica shows them, keeping their files as local copies. */
export class Retirement {
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly parts: RetirementParts) {}

  /** What fails here stays listed as delivered, and is tried again after the next pull. */
  readonly run = (): Promise<void> =>
    this.oneAtATime(() => (this.oneAtATime.pendingCount > 0 ? undefined : this.retire())).catch(() => undefined);

  idle(): Promise<void> {
    return this.oneAtATime(() => undefined);
  }

  private async retire(): Promise<void> {
    const { outbox, credentials, identity } = this.parts;
    const replica = this.parts.openReplica();
    const finished = outbox.entries.filter(({ envelope: { doneAtPosition, keyId, kind } }) => {
      if (doneAtPosition === null) return false;
      if (kind === 'logEvent' || !identity.ownsKey(keyId)) return true;
      return replica !== null && (keyId !== replica.key.id || doneAtPosition <= replica.position);
    });
    for (const entry of finished)
      if (replica?.key.id === entry.envelope.keyId) await this.keepCopies(entry, replica.key);
    await outbox.remove(finished);

    // A revoked device's credentials go as soon as its hand-over has ended.
    if (outbox.addsUnderWay > 0) return;
    const keysInUse = new Set(outbox.entries.map(({ envelope }) => envelope.keyId));
    await credentials.dropWhere(({ keyId }) => !identity.ownsKey(keyId) && !keysInUse.has(keyId));
  }

  private async keepCopies(entry: Entry, key: DeviceKey): Promise<void> {
    const { outbox, copies } = this.parts;
    const { id, fileBytes } = entry.envelope;
    if (fileBytes === null) return;
    await copies.keep(originalName(id), fileBytes, ({ name }) => outbox.readSealed(name));
    const operation = await outbox.readOperation(entry, key).catch(() => null);
    if (operation?.kind !== 'createMedia' || !operation.body.thumbnail) return;
    const thumbnail = fromBase64(operation.body.thumbnail);
    await copies.keep(`${id}.thumbnail`, thumbnail.length, ({ name }) => key.cipher.seal(thumbnail, name));
  }
}
