import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { AuditAction } from '../audit';
import { idConflict, notFound } from '../errors';
import { type Values, valuesOf } from '../fields';
import type { BundleReason } from '../records/bundle';
import {
  type AnyRecord,
  type Change,
  type ChangeType,
  chartIdOf,
  type Draft,
  type RecordDefinition,
  type RecordOf,
} from '../records/definition';

/** The origin of a record that its own create did not make, so that this create, should it still come, is a repeat. */
export const ANY_ORIGIN = '*';

/** The records as they were before an operation: the server's database, or a device's replica. */
export interface RecordSource {
  find<Type extends ChangeType>(type: Type, id: string): RecordOf<Type> | undefined;
  /** With null, those that belong to the whole clinic. */
  inChart<Type extends ChangeType>(type: Type, chartId: string | null): RecordOf<Type>[];
  /** What the record's first create said, which tells a repeat from a reused id. */
  originOf(type: ChangeType, id: string): string;
  /** The patient who holds an MRN, or else a merged one who had it. Only the server knows. */
  patientIdByMrn(mrn: string): string | undefined;
  /** Says that these are about to be read, so that they can be loaded together. */
  expect(type: ChangeType, ids: readonly string[]): void;
}

/** How new work reached the server. */
export interface Intake {
  /** Why its sender may no longer write to charts; all that they send then goes to Needs filing. */
  handOver: BundleReason | null;
  /** It comes from a device's queue, perhaps with the only copy of a photo, so a mismatch must not refuse it. */
  queued: boolean;
  /** A device is showing its own unsent work, and leaves it to the server to put any in Needs filing. */
  unsent?: boolean;
  /** The server had it once, and lost it in a restore. */
  recovering?: boolean;
  /** The sender's clock, in milliseconds since 1970. */
  deviceTime?: number;
  /** Where a file's author has since refiled it, by an edit that cannot follow yet. */
  refiledTo?: { patientId: string; episodeId: string };
}

/** Who does an operation, when and how. */
export interface Occasion {
  clinicId: string;
  userId: string;
  deviceId: string;
  /** The server's clock. */
  at: string;
  /** When its author did it, which is earlier for work done offline. */
  madeAt: string;
  /** The same on the device and the server, and each time that it is sent. */
  changeId: string;
  intake: Intake;
  /** The chart that its input names, which may since have been merged. */
  namedChartId?: string;
}

export interface AuditNote {
  action: AuditAction;
  targetType: ChangeType;
  targetId: string;
  patientId?: string;
  reason?: string;
  /** When it was done, where that is not when it arrived. */
  at?: string;
}

export type Registry = { readonly [Type in ChangeType]: RecordDefinition<Type> };
export type Saved = Change & { origin: string };

/** A UUID that the device and the server both work out from the same words. */
export function derivedId(...words: (string | number)[]): string {
  return bytesToHex(sha256(words.join(' '))).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function actionOf(values: Values): AuditAction {
  if (!('deleted' in values)) return 'edit';
  return values.deleted ? 'delete' : 'restore';
}

/** What one operation reads and writes. The source is never altered: the server commits `saved`, and a device shows it. */
export class Ledger implements RecordSource {
  readonly audits: AuditNote[] = [];
  private readonly written = new Map<string, Saved>();
  private readonly lastSteps = new Map<string, () => void>();

  constructor(
    readonly registry: Registry,
    readonly before: RecordSource,
    readonly occasion: Occasion,
  ) {}

  get saved(): Saved[] {
    return [...this.written.values()];
  }

  get authorship(): { createdBy: string; createdAt: string } {
    return { createdBy: this.occasion.userId, createdAt: this.occasion.madeAt };
  }

  /** In an order in which each names only those before it. */
  get types(): ChangeType[] {
    return Object.keys(this.registry) as ChangeType[];
  }

  definitionOf<Type extends ChangeType>(type: Type): RecordDefinition<Type> {
    return this.registry[type];
  }

  /** An id for a further record that this operation makes. */
  newId(...purpose: (string | number)[]): string {
    return derivedId(this.occasion.changeId, ...purpose);
  }

  find<Type extends ChangeType>(type: Type, id: string): RecordOf<Type> | undefined {
    return (this.written.get(`${type} ${id}`)?.record as RecordOf<Type> | undefined) ?? this.before.find(type, id);
  }

  get<Type extends ChangeType>(type: Type, id: string): RecordOf<Type> {
    const record = this.find(type, id);
    if (!record) throw notFound(type);
    return record;
  }

  inChart<Type extends ChangeType>(type: Type, chartId: string | null): RecordOf<Type>[] {
    const unchanged = this.before.inChart(type, chartId).filter(({ id }) => !this.written.has(`${type} ${id}`));
    const changed = this.saved.filter((saved) => saved.type === type && chartIdOf(type, saved.record) === chartId);
    return [...unchanged, ...changed.map(({ record }) => record as RecordOf<Type>)];
  }

  originOf(type: ChangeType, id: string): string {
    return this.before.find(type, id) ? this.before.originOf(type, id) : ANY_ORIGIN;
  }

  patientIdByMrn(mrn: string): string | undefined {
    return this.before.patientIdByMrn(mrn);
  }

  expect(type: ChangeType, ids: readonly string[]): void {
    this.before.expect(type, ids);
  }

  /** The chart that an id means now. A merge repoints earlier aliases, so there is never more than one step. */
  resolveChartId(id: string): string {
    return this.find('patientAlias', id)?.patientId ?? id;
  }

  /** Stores a record as it is given. A change of what someone entered belongs in `amend`. */
  save<Type extends ChangeType>(type: Type, draft: Draft<Type>, origin = ANY_ORIGIN): RecordOf<Type> {
    const key = `${type} ${draft.id}`;
    const held: AnyRecord | undefined = this.find(type, draft.id);
    const record = { ...draft, clinicId: this.occasion.clinicId, seq: held?.seq ?? 0 } as unknown as AnyRecord;
    const leftId = held && chartIdOf(type, held);
    if (leftId && leftId !== chartIdOf(type, record)) {
      record.formerChartIds = [...new Set([...(held.formerChartIds ?? []), leftId])];
    }
    this.written.set(key, { type, record, origin: this.written.get(key)?.origin ?? origin } as Saved);
    return record as RecordOf<Type>;
  }

  /** The record that an earlier create with this id made. Refuses an id that was first sent for something else. */
  findRepeat<Type extends ChangeType>(type: Type, id: string, origin: string): RecordOf<Type> | undefined {
    const existing = this.find(type, id);
    if (existing && ![origin, ANY_ORIGIN].includes(this.originOf(type, id))) throw idConflict();
    return existing;
  }

  /** Makes and audits a record, unless this create is a repeat: one with the same id and `origin`. */
  create<Type extends ChangeType>(type: Type, id: string, origin: string[], build: () => Draft<Type>): RecordOf<Type> {
    const existing = this.findRepeat(type, id, origin.join(' '));
    if (existing) return existing;
    const draft = build();
    const { namedChartId } = this.occasion;
    const isRedirected = namedChartId && 'patientId' in draft && this.find('patientAlias', namedChartId);
    const record = this.save(
      type,
      isRedirected ? { ...draft, formerChartIds: [namedChartId] } : draft,
      origin.join(' '),
    );
    this.audit(type === 'annotation' ? 'annotate' : 'create', type, record);
    return record;
  }

  /** Changes fields, audits that, and keeps on the record what they were and who changed them. */
  amend<Type extends ChangeType>(
    type: Type,
    record: RecordOf<Type>,
    values: Partial<RecordOf<Type>>,
    reason?: string,
    action = actionOf(values),
  ): RecordOf<Type> {
    const { changeId: id, userId: by, madeAt: at } = this.occasion;
    const fields = Object.keys(values);
    const made = { id, by, at, from: valuesOf(record, fields), to: values, ...(reason && { reason }) };
    const logged = fields.length > 0 && { edits: [...(record.edits ?? []), made] };
    const amended = this.save(type, { ...record, ...values, ...logged });
    this.audit(action, type, amended, reason);
    if (chartIdOf(type, record) !== chartIdOf(type, amended)) this.audit(action, type, record, reason);
    return amended;
  }

  /** Notes an event in the trail of the chart that holds the record. */
  audit(
    action: AuditAction,
    type: ChangeType,
    record: { id: string; patientId?: string | null },
    reason?: string,
  ): void {
    const patientId = chartIdOf(type, record) ?? undefined;
    this.audits.push({ action, targetType: type, targetId: record.id, patientId, reason });
  }

  /** Leaves a step until the operation's end, where it runs once however often it was asked for. */
  lastly(name: string, step: () => void): void {
    this.lastSteps.set(name, step);
  }

  runLastSteps(): void {
    for (const step of this.lastSteps.values()) step();
    this.lastSteps.clear();
  }

  /** Does part of the work on another occasion. Where that throws, none of the part is kept. */
  within(occasion: Partial<Occasion>, work: (ledger: Ledger) => void): void {
    const part = new Ledger(this.registry, this, { ...this.occasion, ...occasion });
    work(part);
    part.runLastSteps();
    for (const [key, saved] of part.written) this.written.set(key, saved);
    for (const note of part.audits) this.audits.push({ at: part.occasion.madeAt, ...note });
  }
}
