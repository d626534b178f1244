import pLimit from 'p-limit';
import { decodeJson, encodeJson } from '../bytes';
import type { Bytes, DurableStore, StoreWrite } from '../ports';
import { Emitter } from '../signals';
import { type FilePart, originalName, partsOf } from '../storage/parts';
import { DamagedDataError, deletions, type DeviceKey, openSealed, orderedKey } from '../storage/sealed-store';
import type { FileSource } from '../types';
import { type Entry, type Envelope, OUTBOX_FORMAT, UNSENT } from './entry';
import type { Operation } from './operations';

/** Unsent work is not cache: a wipe spares every key with this prefix. */
export const OUTBOX_PREFIX = 'outbox/';
const ENVELOPE_PREFIX = `${OUTBOX_PREFIX}item/`;
const PAYLOAD_PREFIX = `${OUTBOX_PREFIX}payload/`;
const PARTS_PER_COMMIT = 8;

export type NewEnvelope = Omit<Envelope, 'format' | 'order' | 'fileBytes' | keyof typeof UNSENT>;

export interface OutboxChange {
  entry: Entry;
  /** Only the transfer moved on; what the charts hold is the same. */
  progressOnly: boolean;
}

export function bodyName(envelope: Pick<Envelope, 'id'>): string {
  return `${envelope.id}.body`;
}

export function fileParts({ id, fileBytes }: Pick<Envelope, 'id' | 'fileBytes'>): FilePart[] {
  return partsOf(originalName(id), fileBytes ?? 0);
}

function payloadKeys(envelope: Envelope): string[] {
  return [bodyName(envelope), ...fileParts(envelope).map((part) => part.name)].map((name) => PAYLOAD_PREFIX + name);
}

function envelopeWrite(envelope: Envelope): StoreWrite {
  return { key: orderedKey(ENVELOPE_PREFIX, envelope.order), value: encodeJson(envelope) };
}

function newEntry(envelope: Envelope, operation: Operation | null): Entry {
  return {
    envelope,
    operation,
    offset: null,
    furthestOffset: 0,
    inFlight: false,
    resting: false,
    parked: false,
    mismatched: false,
  };
}

function withoutThumbnail(operation: Operation): Operation {
  return operation.kind === 'createMedia' ? { ...operation, body: { ...operation.body, thumbnail: null } } : operation;
}

/** The durable, ordered list of what this device has done and the replica does not yet show. */
export class Outbox {
  entries: readonly Entry[] = [];
  readonly changed = new Emitter<OutboxChange>();
  readonly addsEnded = new Emitter();
  private readonly expectedAdds = new Set<object>();
  private nextOrder = 1;
  private revealedKeyId: string | null = null;
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly store: DurableStore) {}

  async load(): Promise<void> {
    const keys = await this.store.keys(ENVELOPE_PREFIX);
    const stored = await this.store.getMany(keys);
    this.entries = stored.flatMap((bytes) => (bytes ? [newEntry(decodeJson(bytes) as Envelope, null)] : []));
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
    const [sealed] = await this.store.getMany([PAYLOAD_PREFIX + name]);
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
    const fileBytes = file?.size ?? null;
    const parts = fileParts({ id: fields.id, fileBytes });
    const seal = async (name: string, plain: Bytes): Promise<StoreWrite> => ({
      key: PAYLOAD_PREFIX + name,
      value: await key.cipher.seal(plain, name),
    });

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
        writes.push(await seal(name, plain));
      }
      writes.push(await seal(bodyName(fields), encodeJson(operation.body)));
      await this.append({ ...fields, fileBytes }, withoutThumbnail(operation), writes);
    } catch (error) {
      if (parts.length > PARTS_PER_COMMIT) {
        await this.store.commit(deletions(parts.map(({ name }) => PAYLOAD_PREFIX + name))).catch(() => undefined);
      }
      throw error;
    } finally {
      release();
    }
  }

  /**
   * Records how sending went. A full disk must not stop the uploads that would free it, so a failed
   * write is let go: after a restart the item is sent again, and the server applies it once.
   */
  async update(entry: Entry, changes: Partial<Envelope>): Promise<void> {
    entry.envelope = { ...entry.envelope, ...changes };
    this.changed.emit({ entry, progressOnly: false });
    await this.commitFor(entry, () => [envelopeWrite(entry.envelope)]).catch(() => undefined);
  }

  /** For an item of which the server has lost what it had taken. */
  startOver(entry: Entry): Promise<void> {
    entry.offset = null;
    entry.furthestOffset = 0;
    return this.update(entry, UNSENT);
  }

  setParked(entry: Entry, parked: boolean): void {
    if (entry.parked === parked) return;
    entry.parked = parked;
    this.changed.emit({ entry, progressOnly: false });
  }

  noteProgress(entry: Entry): void {
    this.changed.emit({ entry, progressOnly: true });
  }

  async remove(removed: readonly Entry[]): Promise<void> {
    if (removed.length === 0) return;
    await this.oneAtATime(async () => {
      const keys = removed.flatMap(({ envelope }) => [envelopeWrite(envelope).key, ...payloadKeys(envelope)]);
      await this.store.commit(deletions(keys));
      const gone = new Set(removed);
      this.entries = this.entries.filter((entry) => !gone.has(entry));
    });
    for (const entry of removed) this.changed.emit({ entry, progressOnly: false });
  }

  private commitFor(entry: Entry, writes: () => StoreWrite[]): Promise<void> {
    return this.oneAtATime(() => (this.entries.includes(entry) ? this.store.commit(writes()) : undefined));
  }

  private append(
    fields: NewEnvelope & Pick<Envelope, 'fileBytes'>,
    operation: Operation,
    writes: StoreWrite[],
  ): Promise<void> {
    return this.oneAtATime(async () => {
      const envelope: Envelope = { ...fields, ...UNSENT, format: OUTBOX_FORMAT, order: this.nextOrder++ };
      await this.store.commit([...writes, envelopeWrite(envelope)]);
      const entry = newEntry(envelope, envelope.keyId === this.revealedKeyId ? operation : null);
      this.entries = [...this.entries, entry];
      this.changed.emit({ entry, progressOnly: false });
    });
  }
}
