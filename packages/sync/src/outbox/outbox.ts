import pLimit from 'p-limit';
import { decodeJson, encodeJson } from '../bytes';
import type { Bytes, DurableStore, StoreWrite } from '../ports';
import { Emitter } from '../signals';
import { type FilePart, originalName, partsOf } from '../storage/parts';
import { DamagedDataError, deletions, type DeviceKey, openSealed, orderedKey } from '../storage/sealed-store';
import type { FileSource } from '../types';
import { awaitsRetry, type Entry, type Envelope, isStuck, isUnsent, NOT_STARTED, type Progress } from './entry';
import { type Operation, routeOf } from './operations';

/** Unsent work is not cache: a wipe spares every key with this prefix. */
export const OUTBOX_PREFIX = 'outbox/';
const ENVELOPE_PREFIX = `${OUTBOX_PREFIX}item/`;
const PAYLOAD_PREFIX = `${OUTBOX_PREFIX}payload/`;
const OUTBOX_FORMAT = 1;
const PARTS_PER_COMMIT = 8;

export type NewEnvelope = Omit<Envelope, 'order' | 'fileBytes' | 'sessionId' | 'proof'>;

/** An item as it is stored, with what must outlive a restart of its progress. */
interface StoredItem extends Envelope, Pick<Progress, 'recordSent' | 'tries' | 'problem'> {
  format: typeof OUTBOX_FORMAT;
  failed: boolean;
  refused: boolean;
  doneAtPosition: number | null;
  receipt: string | null;
}

export interface OutboxChange {
  entry: Entry;
  /** Only the transfer moved on; what the charts hold is the same. */
  progressOnly: boolean;
}

export function payloadKey(name: string): string {
  return PAYLOAD_PREFIX + name;
}

export function bodyName(envelope: Pick<Envelope, 'id'>): string {
  return `${envelope.id}.body`;
}

export function fileParts({ id, fileBytes }: Pick<Envelope, 'id' | 'fileBytes'>): FilePart[] {
  return partsOf(originalName(id), fileBytes ?? 0);
}

function fileKeys(envelope: Pick<Envelope, 'id' | 'fileBytes'>): string[] {
  return fileParts(envelope).map(({ name }) => payloadKey(name));
}

function payloadKeys(envelope: Envelope): string[] {
  return [payloadKey(bodyName(envelope)), ...fileKeys(envelope)];
}

function itemKey({ order }: Envelope): string {
  return orderedKey(ENVELOPE_PREFIX, order);
}

function itemWrite(entry: Entry): StoreWrite {
  const { envelope, state, recordSent, tries, problem, receipt } = entry;
  const stored: StoredItem = {
    ...envelope,
    format: OUTBOX_FORMAT,
    recordSent,
    tries,
    problem,
    failed: awaitsRetry(entry),
    refused: state === 'refused',
    doneAtPosition: receipt?.position ?? null,
    receipt: receipt?.point ?? null,
  };
  return { key: itemKey(envelope), value: encodeJson(stored) };
}

/** Spreading would give each entry a layout of its own in V8, and every walk of the queue would be several times slower. */
function newEntry(envelope: Envelope, progress: Partial<Progress> = {}): Entry {
  return Object.assign({ envelope: Object.assign({}, envelope), operation: null }, NOT_STARTED, progress);
}

function entryOf(stored: StoredItem): Entry {
  const {
    format: _,
    failed,
    refused,
    doneAtPosition,
    receipt: point,
    recordSent,
    tries,
    problem,
    ...envelope
  } = stored;
  const receipt = doneAtPosition === null ? null : { position: doneAtPosition, point };
  const state = receipt ? 'delivered' : refused ? 'refused' : failed ? 'failed' : 'ready';
  return newEntry(envelope, { state, recordSent, tries, problem, receipt });
}

function withoutThumbnail(operation: Operation): Operation {
  return operation.kind === 'createMedia' ? { ...operation, body: { ...operation.body, thumbnail: null } } : operation;
}

async function sealedWrite({ cipher }: DeviceKey, name: string, plain: Bytes): Promise<StoreWrite> {
  return { key: payloadKey(name), value: await cipher.seal(plain, name) };
}

async function sealAndSign(
  envelope: NewEnvelope,
  operation: Operation,
  key: DeviceKey,
): Promise<{ write: StoreWrite; signature: Pick<Envelope, 'sessionId' | 'proof'> }> {
  const { signer } = key;
  const body = encodeJson(operation.body);
  const [write, proof] = await Promise.all([
    sealedWrite(key, bodyName(envelope), body),
    signer?.sign(routeOf(envelope.kind, envelope), body),
  ]);
  return { write, signature: { sessionId: signer?.sessionId, proof } };
}

/** The durable, ordered list of what this device has done and the replica does not yet show. */
export class Outbox {
  entries: readonly Entry[] = [];
  readonly changed = new Emitter<OutboxChange>();
  readonly addsEnded = new Emitter();
  private readonly expectedAdds = new Set<object>();
  private readonly released = new WeakSet<Entry>();
  private nextOrder = 1;
  private revealedKeyId: string | null = null;
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly store: DurableStore) {}

  async load(): Promise<void> {
    const stored = await this.store.getMany(await this.store.keys(ENVELOPE_PREFIX));
    this.entries = stored.flatMap((bytes) => (bytes ? [entryOf(decodeJson(bytes) as StoredItem)] : []));
    this.nextOrder = (this.entries.at(-1)?.envelope.order ?? 0) + 1;

    // A crash in the middle of a large import leaves parts that no item names.
    const named = new Set(this.entries.flatMap(({ envelope }) => payloadKeys(envelope)));
    const orphans = (await this.store.keys(PAYLOAD_PREFIX)).filter((key) => !named.has(key));
    if (orphans.length > 0) await this.store.commit(deletions(orphans)).catch(() => undefined);
  }

  /** Reads the items that this key opens, so that they show in the charts. */
  async reveal(key: DeviceKey): Promise<void> {
    this.revealedKeyId = key.id;
    for (const entry of this.entries) {
      if (entry.envelope.keyId !== key.id) continue;
      try {
        entry.operation = withoutThumbnail(await this.readOperation(entry, key));
      } catch (error) {
        if (!(error instanceof DamagedDataError)) throw error;
      }
    }
  }

  conceal(): void {
    this.revealedKeyId = null;
    for (const entry of this.entries) entry.operation = null;
  }

  async readOperation({ envelope }: Entry, key: DeviceKey): Promise<Operation> {
    const name = bodyName(envelope);
    const body = decodeJson(await openSealed(key.cipher, await this.readSealed(name), name));
    return { kind: envelope.kind, body } as Operation;
  }

  async readSealed(name: string): Promise<Bytes> {
    const [sealed] = await this.store.getMany([payloadKey(name)]);
    if (!sealed) throw new DamagedDataError();
    return sealed;
  }

  get addsUnderWay(): number {
    return this.expectedAdds.size;
  }

  /** Says that an item is on its way, so that its author's credential is kept. Returns a function that ends this. */
  expectAdd(): () => void {
    const add = {};
    this.expectedAdds.add(add);
    return () => {
      if (this.expectedAdds.delete(add) && this.addsUnderWay === 0) this.addsEnded.emit();
    };
  }

  /** Resolves once the item and all of its file are durable. */
  async add(
    fields: NewEnvelope,
    operation: Operation,
    key: DeviceKey,
    file?: Pick<FileSource, 'size' | 'read'>,
  ): Promise<void> {
    const sized = { ...fields, fileBytes: file?.size ?? null };
    const parts = fileParts(sized);
    const release = this.expectAdd();
    try {
      let writes: StoreWrite[] = [];
      for (const { name, start, end } of parts) {
        if (writes.length === PARTS_PER_COMMIT) {
          await this.store.commit(writes);
          writes = [];
        }
        const plain = await file?.read(start, end - start);
        if (plain?.length !== end - start) throw new Error('The file changed while it was being read');
        writes.push(await sealedWrite(key, name, plain));
      }
      const { write, signature } = await sealAndSign(fields, operation, key);
      await this.append({ ...sized, ...signature }, operation, [...writes, write]);
    } catch (error) {
      if (parts.length > PARTS_PER_COMMIT) await this.store.commit(deletions(fileKeys(sized))).catch(() => undefined);
      throw error;
    } finally {
      release();
    }
  }

  /**
   * Replaces the body of an item, and says whether it could: not while it is on its way, once the server has answered for
   * it, or for anyone but its author. The server may still hold the earlier body, if the answer to that was lost.
   */
  async amend(entry: Entry, operation: Operation, key: DeviceKey): Promise<boolean> {
    const { state, recordSent, envelope } = entry;
    if (recordSent || state === 'sending' || state === 'amending' || envelope.authorId !== key.userId) return false;
    this.move(entry, { state: 'amending' });
    try {
      const { write, signature } = await sealAndSign(envelope, operation, key);
      const amended = newEntry({ ...envelope, ...signature });
      await this.commitFor(entry, () => [write, itemWrite(amended)]);
      Object.assign(entry, amended, { operation: this.ifRevealed(envelope, operation) });
      return true;
    } finally {
      if (entry.state === 'amending') Object.assign(entry, { state: state === 'resting' ? 'ready' : state });
      this.changed.emit({ entry, progressOnly: false });
    }
  }

  /** For progress that a restart may forget. */
  move(entry: Entry, changes: Partial<Progress>): void {
    const [wasStuck, wasUnsent] = [isStuck(entry), isUnsent(entry)];
    Object.assign(entry, changes);
    this.changed.emit({ entry, progressOnly: wasStuck === isStuck(entry) && wasUnsent === isUnsent(entry) });
  }

  /**
   * For progress that is stored. A full disk must not stop the uploads that would free it, so a failed
   * write is let go: after a restart the item is sent again, and the server applies it once.
   */
  async update(entry: Entry, changes: Partial<Progress>): Promise<void> {
    this.move(entry, changes);
    await this.commitFor(entry, () => [itemWrite(entry)]).catch(() => undefined);
  }

  /** For an item of which the server has lost what it had taken. */
  startOver(entry: Entry): Promise<void> {
    return this.update(entry, NOT_STARTED);
  }

  /**
   * Gives up the file of the oldest delivered item, and says whether there was one. A full device cannot save the pull
   * that would retire it. This does not wait its turn, since the write that needs the room may be the outbox's own.
   */
  async releaseDeliveredFile(): Promise<boolean> {
    const entry = this.entries.find((held) => !isUnsent(held) && held.envelope.fileBytes && !this.released.has(held));
    if (!entry) return false;
    this.released.add(entry);
    await this.store.commit(deletions(fileKeys(entry.envelope)));
    return true;
  }

  async remove(removed: readonly Entry[]): Promise<void> {
    if (removed.length === 0) return;
    await this.oneAtATime(async () => {
      const keys = removed.flatMap(({ envelope }) => [itemKey(envelope), ...payloadKeys(envelope)]);
      await this.store.commit(deletions(keys));
      const gone = new Set(removed);
      this.entries = this.entries.filter((entry) => !gone.has(entry));
    });
    for (const entry of removed) this.changed.emit({ entry, progressOnly: false });
  }

  private ifRevealed({ keyId }: Envelope, operation: Operation): Operation | null {
    return keyId === this.revealedKeyId ? withoutThumbnail(operation) : null;
  }

  private commitFor(entry: Entry, writes: () => StoreWrite[]): Promise<void> {
    return this.oneAtATime(() => (this.entries.includes(entry) ? this.store.commit(writes()) : undefined));
  }

  private append(fields: Omit<Envelope, 'order'>, operation: Operation, writes: StoreWrite[]): Promise<void> {
    return this.oneAtATime(async () => {
      const entry = newEntry({ ...fields, order: this.nextOrder++ });
      await this.store.commit([...writes, itemWrite(entry)]);
      entry.operation = this.ifRevealed(entry.envelope, operation);
      this.entries = [...this.entries, entry];
      this.changed.emit({ entry, progressOnly: false });
    });
  }
}
