import { z } from 'zod';
import { Ledger, type Occasion, type RecordSource, type Registry } from '../charts/ledger';
import { idSchema, instantSchema, type Values } from '../fields';
import { ALIGNMENT } from './alignment';
import { ANNOTATION } from './annotation';
import { BUNDLE } from './bundle';
import { COMPARISON } from './comparison';
import { CONFLICT } from './conflict';
import { CONSENT, CONSENT_WORDING } from './consent';
import type { AnyOperation, Change, ChangeType } from './definition';
import { EPISODE } from './episode';
import { MEASUREMENT } from './measurement';
import { MEDIA } from './media';
import { PATIENT } from './patient';
import { PATIENT_ALIAS } from './patient-alias';
import { SHOT_LIST } from './shot-list';
import { SITE } from './site';
import { USER } from './user';
import { VISIT_NOTE } from './visit-note';

export * from './alignment';
export * from './annotation';
export * from './bundle';
export * from './comparison';
export * from './conflict';
export * from './consent';
export * from './definition';
export * from './episode';
export * from './measurement';
export * from './media';
export * from './patient';
export * from './patient-alias';
export * from './shot-list';
export * from './site';
export * from './visit-note';

/** Every type of record. One that follows another to a new chart is listed after it. */
const DEFINITIONS = {
  user: USER,
  shotList: SHOT_LIST,
  consentWording: CONSENT_WORDING,
  patient: PATIENT,
  bundle: BUNDLE,
  patientAlias: PATIENT_ALIAS,
  episode: EPISODE,
  visitNote: VISIT_NOTE,
  media: MEDIA,
  site: SITE,
  measurement: MEASUREMENT,
  annotation: ANNOTATION,
  comparison: COMPARISON,
  alignment: ALIGNMENT,
  consent: CONSENT,
  conflict: CONFLICT,
};

export const RECORDS: Registry = DEFINITIONS;
export const RECORD_TYPES = Object.keys(RECORDS) as ChangeType[];

/** What the audit log and the evidence call a target of this type, if it is a record. */
export function recordName(type: string): string | undefined {
  return RECORD_TYPES.includes(type as ChangeType) ? RECORDS[type as ChangeType].name : undefined;
}

type Definitions = typeof DEFINITIONS;
/** The types that a device keeps with their chart. */
export type ChartType = { [Type in ChangeType]: Definitions[Type]['home'] extends 'chart' ? Type : never }[ChangeType];
export const CHART_TYPES = RECORD_TYPES.filter((type) => RECORDS[type].home === 'chart') as ChartType[];

const changeOptions = RECORD_TYPES.map((type) => z.object({ type: z.literal(type), record: RECORDS[type].schema }));
export const changeSchema = z.discriminatedUnion(
  'type',
  changeOptions as [(typeof changeOptions)[number]],
) as z.ZodType<Change>;

type OperationsOf<Type extends ChangeType> = Definitions[Type]['operations'];
export type OperationName = { [Type in ChangeType]: keyof OperationsOf<Type> }[ChangeType];

const stampFields = {
  /** An edit that carries one is applied once, so a late repeat undoes no later edit. */
  changeId: idSchema.optional(),
  /** When it was done on the device. */
  madeAt: instantSchema.optional(),
};
type Stamp = z.infer<z.ZodObject<typeof stampFields>>;

// Worked out for each name beforehand: left generic, it is too large a union for the compiler.
type Inputs = {
  [Name in OperationName]: Stamp &
    {
      [Type in ChangeType]: OperationsOf<Type> extends Record<Name, { input: infer Schema }> ? z.output<Schema> : never;
    }[ChangeType];
};
export type InputOf<Name extends OperationName> = Inputs[Name];

/** Every operation by its name, with the fields that all of them take added to its input. */
export const RECORD_OPERATIONS = Object.fromEntries(
  RECORD_TYPES.flatMap((type) => Object.entries(RECORDS[type].operations)).map(([name, operation]) => [
    name,
    { ...operation, input: operation.input.safeExtend(stampFields) },
  ]),
) as unknown as Record<OperationName, AnyOperation>;

export function openLedger(source: RecordSource, occasion: Occasion): Ledger {
  return new Ledger(RECORDS, source, occasion);
}

/** An operation with its checked input. `targetId` is what `:id` in its route stands for. */
export interface Deed {
  name: OperationName;
  input: Stamp & Values;
  targetId: string;
}

/** Runs an operation on a ledger. */
export function perform(ledger: Ledger, { name, input: { changeId, madeAt, ...input }, targetId }: Deed): void {
  const operation = RECORD_OPERATIONS[name];
  const { at } = ledger.occasion;
  const occasion = {
    changeId: operation.creates ? String(input.id) : (changeId ?? ledger.occasion.changeId),
    // A device's clock may be ahead, but nothing was done after it arrived.
    madeAt: madeAt && Date.parse(madeAt) < Date.parse(at) ? new Date(madeAt).toISOString() : at,
    namedChartId: input.patientId as string | undefined,
  };
  ledger.within(occasion, (part) => operation.apply(part, input, targetId));
}

/** The records that an operation's input names, each with the field that names it. */
export function namedBy({
  name,
  input,
}: Pick<Deed, 'name' | 'input'>): { field: string; type: ChangeType; id: string }[] {
  return Object.entries(RECORD_OPERATIONS[name].refers ?? {}).flatMap(([field, named]) => {
    const [type] = [named].flat() as [ChangeType];
    return [input[field]].flat().flatMap((id) => (typeof id === 'string' ? [{ field, type, id }] : []));
  });
}
