import type { z } from 'zod';
import { isSameValue, type Values, valuesOf } from '../fields';
import type { ConflictSide } from '../records/conflict';
import { type AnyRecord, type ChangeType, chartIdOf, type RecordOf } from '../records/definition';
import { isBoundFor } from './intake';
import type { Ledger } from './ledger';
import { change, linksOf } from './moves';

/** The label of a conflict about the chart that a record is in. */
export const PATIENT_LABEL = 'Patient';

export function nameOfChart(ledger: Ledger, id: string): string {
  const chartId = ledger.resolveChartId(id);
  const patient = ledger.find('patient', chartId) ?? ledger.find('bundle', chartId)?.typedPatient;
  return patient ? `${patient.fullName}, MRN ${patient.mrn}` : 'Needs filing';
}

/** Splits values by their fields' labels. */
export function byLabel(ledger: Ledger, type: ChangeType, values: Values): Map<string, Values> {
  const labels: Record<string, string | undefined> = ledger.definitionOf(type).fields;
  const groups = new Map<string, Values>();
  for (const [field, value] of Object.entries(values)) {
    const label = field === 'patientId' ? PATIENT_LABEL : (labels[field] ?? field);
    if (value !== undefined) groups.set(label, { ...groups.get(label), [field]: value });
  }
  return groups;
}

/** The values of one label, in words. */
export function phraseOf(ledger: Ledger, type: ChangeType, values: Values): string {
  if (typeof values.patientId === 'string') return `In the chart of ${nameOfChart(ledger, values.patientId)}`;
  if ('deleted' in values) return values.deleted ? `Deleted: ${values.deleteReason as string}` : 'Not deleted';
  const own = ledger.definitionOf(type).phrase?.(values);
  if (own) return own;
  const [link] = linksOf(ledger, type, values);
  const named = link && ledger.find(link.type, link.id);
  if (named) return ledger.definitionOf(link.type).describe(named);
  const given = Object.values(values).filter((value) => value !== null && value !== '');
  return given.map((value) => (typeof value === 'string' ? value : JSON.stringify(value))).join(' ') || 'None';
}

/** Who made a record, and when. */
export function makerOf(record: AnyRecord): Pick<ConflictSide, 'by' | 'at'> {
  if ('capturedBy' in record) return { by: record.capturedBy, at: record.receivedAt ?? record.capturedAt };
  const {
    createdBy = '',
    createdAt,
    updatedAt,
  } = record as { createdBy?: string; createdAt?: string; updatedAt?: string };
  return { by: createdBy, at: createdAt ?? updatedAt ?? '' };
}

/** These fields of a record as they stand, with whoever last changed one of them. */
export function sideOf(ledger: Ledger, type: ChangeType, record: AnyRecord, fields: string[]): ConflictSide {
  const values = valuesOf(record, fields);
  const last = record.edits?.filter(({ to }) => fields.some((field) => field in to)).at(-1);
  const { by, at } = last ?? makerOf(record);
  return { values, text: phraseOf(ledger, type, values), by, at };
}

/** Keeps both sides for a doctor to choose from. The record stays as it is. */
export function openConflict(
  ledger: Ledger,
  type: ChangeType,
  record: AnyRecord,
  label: string,
  proposal: Pick<ConflictSide, 'values'> & Partial<ConflictSide>,
  current = sideOf(ledger, type, record, Object.keys(proposal.values)),
): void {
  const id = ledger.newId('conflict', record.id, label, JSON.stringify([current.values, proposal.values]));
  const { userId: by, madeAt: at } = ledger.occasion;
  ledger.create('conflict', id, [], () => ({
    id,
    ...ledger.authorship,
    patientId: chartIdOf(type, record),
    targetType: type,
    targetId: record.id,
    subject: ledger.definitionOf(type).describe(record),
    label,
    current,
    proposed: { by, at, text: phraseOf(ledger, type, proposal.values), ...proposal },
    status: 'open' as const,
    settledBy: null,
    settledAt: null,
  }));
}

export function differs(record: object, values: Values): boolean {
  return Object.entries(values).some(([field, value]) => !isSameValue((record as Values)[field], value));
}

/** For values that came from outside, but not as an operation's input: whether every operation would take them. */
export function areValid(ledger: Ledger, type: ChangeType, record: object, values: Values): boolean {
  const { schema, operations } = ledger.definitionOf(type);
  const shapes = Object.values(operations).map(({ input }) => input.shape as Record<string, z.ZodType | undefined>);
  const isTaken = ([field, value]: [string, unknown]): boolean =>
    value === null || shapes.every((shape) => shape[field]?.safeParse(value).success ?? true);
  return Object.entries(values).every(isTaken) && schema.safeParse({ ...record, ...values }).success;
}

/** A reference means something only in the chart where its author chose it, so that chart goes with it. */
export function withChart(ledger: Ledger, type: ChangeType, values: Values, chartId: string): Values {
  return linksOf(ledger, type, values).length > 0 ? { patientId: ledger.resolveChartId(chartId), ...values } : values;
}

/**
 * Changes the fields that still hold what their author saw, and opens a conflict for each label whose fields do not.
 * Where the author saw the record in another chart, the whole edit is one conflict. Without `seen`, all of it applies.
 */
export function edit<Type extends ChangeType>(
  ledger: Ledger,
  type: Type,
  record: RecordOf<Type>,
  wanted: Partial<RecordOf<Type>>,
  { seen, reason }: { seen?: Values; reason?: string } = {},
): void {
  // A recovery may have replayed this edit before its device sent it again.
  if (ledger.before.find(type, record.id)?.edits?.some(({ id }) => id === ledger.occasion.changeId)) return;
  const values: Values = Object.fromEntries(Object.entries(wanted).filter(([, value]) => value !== undefined));
  if (typeof values.patientId === 'string') values.patientId = ledger.resolveChartId(values.patientId);
  if (!seen) return change(ledger, type, record, values as typeof wanted, reason);
  if (!differs(record, values)) return;

  const chartId = chartIdOf(type, record);
  const changesChart = 'patientId' in values && values.patientId !== chartId;
  const agreesOnChart = 'patientId' in values && !changesChart;
  if (chartId && typeof seen.patientId === 'string' && !agreesOnChart && !isBoundFor(ledger, chartId, seen.patientId)) {
    const proposal = { values: withChart(ledger, type, values, seen.patientId), reason };
    return openConflict(ledger, type, record, PATIENT_LABEL, proposal, sideOf(ledger, type, record, ['patientId']));
  }

  const fresh: Values = {};
  const seenGroups = byLabel(ledger, type, seen);
  for (const [label, given] of byLabel(ledger, type, values)) {
    if (!differs(record, given)) continue;
    const group = { ...seenGroups.get(label), ...given };
    const goesWithChart = changesChart && ('patientId' in group || linksOf(ledger, type, group).length > 0);
    const hasChanged = (field: string): boolean =>
      field in seen && [seen, group].every((other) => !isSameValue((record as Values)[field], other[field]));
    if (goesWithChart || !Object.keys(group).some(hasChanged)) Object.assign(fresh, given);
    else
      openConflict(ledger, type, record, label, {
        values: areValid(ledger, type, record, group) ? group : given,
        reason,
      });
  }
  if (Object.keys(fresh).length > 0) change(ledger, type, record, fresh as typeof wanted, reason);
}
