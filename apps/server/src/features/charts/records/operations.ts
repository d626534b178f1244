import { randomUUID } from 'node:crypto';
import {
  type AnyRecord,
  type ChangeType,
  type Deed,
  type InputOf,
  type Intake,
  isThumbnail,
  type Ledger,
  mrnKey,
  type Occasion,
  openLedger,
  type OperationName,
  perform,
  RECORD_OPERATIONS,
  type RecordOf,
  type RecordSource,
  type Saved,
} from '@clinic-photos/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { RecordRow, Scope, Tables } from '../../../storage/db/schema';
import { parseRecord, saveRecord, selectRecords, selectRow } from '../../../storage/records/store';
import type { Actor, Write } from '../../../storage/writes/write';
import { createFile, saveThumbnail } from '../../files/store';
import type { FileVault } from '../../files/vault';
import { findPatientIdByMrn, findPatientIdsByMrn, indexMergedPatient, indexPatient } from '../patients/store';

/** A write in a user's name. A command on the server has no device. */
export type AuthoredWrite = Write<Actor & { userId: string }>;

type Row = Pick<RecordRow, 'id' | 'body' | 'origin'>;
const NOT_LOADED = new Error('A record has yet to be loaded');
/** Past this many, a run goes on as if unloaded records were absent, and they are then loaded together. */
const MOST_STOPS = 12;

/** Operations are pure and never wait. One that asks for what is not loaded is stopped, and run again once that is. */
class LoadedRecords implements RecordSource {
  private readonly records = new Map<string, { record: AnyRecord; origin: string } | null>();
  private readonly charts = new Map<string, AnyRecord[]>();
  private readonly mrns = new Map<string, string | undefined>();
  private readonly loads: (() => Promise<unknown>)[] = [];
  private stops = 0;

  constructor(private readonly scope: Scope) {}

  async run<Result>(work: () => Result): Promise<Result> {
    for (;;) {
      try {
        const result = work();
        if (this.loads.length === 0) return result;
      } catch (error) {
        if (this.loads.length === 0) throw error;
      }
      this.stops++;
      for (const load of this.loads.splice(0)) await load();
    }
  }

  find<Type extends ChangeType>(type: Type, id: string): RecordOf<Type> | undefined {
    const held = this.records.get(`${type} ${id}`);
    if (held === undefined) {
      this.loads.push(async () => this.keep(type, await selectRow(this.scope, { type, id }), [id]));
      if (this.stops < MOST_STOPS) throw NOT_LOADED;
    }
    return held?.record as RecordOf<Type> | undefined;
  }

  expect(type: ChangeType, ids: readonly string[]): void {
    const missing = ids.filter((id) => !this.records.has(`${type} ${id}`));
    if (missing.length === 0) return;
    this.stopFor(async () => this.keep(type, await this.select(type).where('id', 'in', missing).execute(), missing));
  }

  inChart<Type extends ChangeType>(type: Type, chartId: string | null): RecordOf<Type>[] {
    const key = `${type} ${chartId}`;
    const load = async (): Promise<unknown> =>
      this.charts.set(
        key,
        this.keep(
          type,
          await this.select(type)
            .where('chartId', chartId ? '=' : 'is', chartId)
            .execute(),
        ),
      );
    return (this.charts.get(key) ?? this.stopFor(load)) as RecordOf<Type>[];
  }

  originOf(type: ChangeType, id: string): string {
    return this.records.get(`${type} ${id}`)?.origin ?? '';
  }

  patientIdByMrn(mrn: string): string | undefined {
    if (!this.mrns.has(mrn)) this.stopFor(async () => this.mrns.set(mrn, await findPatientIdByMrn(this.scope, mrn)));
    return this.mrns.get(mrn);
  }

  async loadMrns(mrns: readonly string[]): Promise<void> {
    const ids = await findPatientIdsByMrn(this.scope, mrns);
    for (const mrn of mrns) this.mrns.set(mrn, ids.get(mrnKey(mrn)));
  }

  noteSaved(type: ChangeType, record: AnyRecord, origin: string): void {
    this.records.set(`${type} ${record.id}`, { record, origin });
    this.charts.clear();
  }

  private select(type: ChangeType): SelectQueryBuilder<Tables, 'records', Row> {
    return selectRecords(this.scope).select(['id', 'body', 'origin']).where('type', '=', type);
  }

  private keep(type: ChangeType, rows: Row[], askedIds: readonly string[] = []): AnyRecord[] {
    for (const id of askedIds) this.records.set(`${type} ${id}`, null);
    return rows.map((row) => {
      const record = parseRecord(row);
      this.records.set(`${type} ${row.id}`, { record, origin: row.origin });
      return record;
    });
  }

  private stopFor(load: () => Promise<unknown>): never {
    this.loads.push(load);
    throw NOT_LOADED;
  }
}

/** Keeps the tables that find a record, or hold its file, in step with it. */
async function index(write: Write, vault: FileVault, ledger: Ledger, { type, record }: Saved): Promise<void> {
  const { db, clinicId } = write;
  if (type === 'patientAlias' && record.merge) await indexMergedPatient(write, record.id, record.merge.duplicate.mrn);
  if (type === 'patient') {
    const held = ledger.before.find(type, record.id);
    const isSame = (['mrn', 'fullName', 'deleted'] as const).every((field) => held?.[field] === record[field]);
    if (ledger.saved.some((other) => other.type === 'patientAlias' && other.record.id === record.id)) {
      await indexMergedPatient(write, record.id, record.mrn);
    } else if (!isSame) await indexPatient(write, record);
  }
  if (type !== 'media') return;
  const mediaId = record.id;
  const held = ledger.before.find(type, mediaId);
  if (!held) await createFile(write, mediaId, vault.newWrappedKey({ clinicId, mediaId }));
  for (const { fromPatientId } of record.patientChanges.slice(held?.patientChanges.length)) {
    const row = { clinicId, mediaId, chartId: fromPatientId };
    await db
      .insertInto('formerCharts')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export interface Circumstances {
  intake?: Intake;
  changeId?: string;
  /** For a recovery, whose records keep their time and are not taken for changes made since. */
  changedAt?: string;
  /** For work that asks after many MRNs, which are then loaded together. */
  mrns?: readonly string[];
}

/** Does pure work on a ledger and commits what it wrote. `read` then sees the records as they were stamped. */
export async function commitLedger<Result = undefined>(
  write: AuthoredWrite,
  vault: FileVault,
  { intake = { handOver: null, queued: false }, changeId = randomUUID(), changedAt, mrns }: Circumstances,
  work: (ledger: Ledger) => void,
  read?: (ledger: Ledger) => Result,
): Promise<Result | undefined> {
  const { clinicId, userId, deviceId } = write.actor;
  const { at } = write;
  const occasion: Occasion = { clinicId, userId, deviceId: deviceId ?? '', at, madeAt: at, changeId, intake };
  const loaded = new LoadedRecords(write);
  if (mrns) await loaded.loadMrns(mrns);
  const ledger = await loaded.run(() => {
    const attempt = openLedger(loaded, occasion);
    work(attempt);
    return attempt;
  });
  for (const saved of ledger.saved) await index(write, vault, ledger, saved);
  for (const { type, record, origin } of ledger.saved) {
    const times = [changedAt ?? at, (changedAt && loaded.find(type, record.id)?.changedAt) ?? ''];
    loaded.noteSaved(type, await saveRecord(write, type, record, { origin, changedAt: times.sort()[1] }), origin);
  }
  for (const note of ledger.audits) await write.audit(note.action, note.targetType, note.targetId, note);
  return loaded.run(() => read?.(openLedger(loaded, occasion)));
}

export async function keepThumbnail(write: Write, vault: FileVault, mediaId: string, base64: string): Promise<void> {
  const sealed = vault.sealThumbnail({ clinicId: write.clinicId, mediaId }, Buffer.from(base64, 'base64'));
  await saveThumbnail(write, mediaId, sealed);
}

/**
 * Runs an operation in the name of the write's user, and resolves to its answer. The input must have passed the
 * operation's schema. A refusal rejects, and leaves the write as it was.
 */
export async function runOperation<Name extends OperationName>(
  write: AuthoredWrite,
  vault: FileVault,
  name: Name,
  input: InputOf<Name>,
  { targetId = '', intake }: { targetId?: string; intake?: Intake } = {},
): Promise<unknown> {
  const deed: Deed = { name, input, targetId };
  const { creates, target = 'patient', answer } = RECORD_OPERATIONS[name];
  const isRepeat = !creates && (await write.isRepeat(input.changeId));
  const id = creates ? String(deed.input.id) : targetId;
  const { seq } = write.head;
  const result = await commitLedger(
    write,
    vault,
    { intake },
    (ledger) => isRepeat || perform(ledger, deed),
    (ledger) => (answer ? answer.read(ledger, input, targetId) : ledger.get(creates ?? target, id)),
  );
  if (!creates || write.head.seq === seq) return result;
  const { thumbnail, includedChangeIds = [] } = input as Partial<InputOf<'createMedia'> & InputOf<'createPatient'>>;
  if (isThumbnail(thumbnail)) await keepThumbnail(write, vault, id, thumbnail);
  for (const changeId of includedChangeIds) await write.isRepeat(changeId);
  return result;
}
