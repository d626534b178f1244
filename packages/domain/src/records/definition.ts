import type { z } from 'zod';
import type { Ledger } from '../charts/ledger';
import type { Values } from '../fields';
import type { Permission } from '../roles';
import type { Conflict } from './conflict';

/** Each record's file adds its type here. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RecordTypes {}

export type ChangeType = keyof RecordTypes;
export type RecordOf<Type extends ChangeType> = RecordTypes[Type];
export type AnyRecord = RecordOf<ChangeType>;
export type Change = { [Type in ChangeType]: { type: Type; record: RecordOf<Type> } }[ChangeType];
/** A record before the server has stamped it. */
export type Draft<Type extends ChangeType> = Omit<RecordOf<Type>, 'clinicId' | 'seq'> & { id: string };

export interface Reference<Item> {
  type: ChangeType | ((record: Item) => ChangeType);
  /** What becomes of this record when the one that it names goes to another chart: it goes too, or stays, or stays with these values. */
  whenItLeaves: 'follow' | 'stay' | Partial<Item>;
}

type IdField<Item> = Exclude<Extract<keyof Item, `${string}Id`>, 'clinicId' | 'deviceId' | 'patientId'>;

/** What a device that resends a lost record can be trusted with. */
export interface Report {
  /** The record bears the server's own signature. */
  isProven: boolean;
  isByDoctor: boolean;
}

/** All that the rest of the product knows of one type of record. The optional rules replace a default. */
export interface RecordDefinition<Type extends ChangeType> {
  /** As the audit log and the evidence name it, in lower case. */
  name: string;
  /** Where the API lists and reads it, unless it has routes of its own. */
  path: string | null;
  schema: z.ZodType<RecordOf<Type>>;
  /** A device keeps it with its chart, or in memory for the whole clinic. */
  home: 'chart' | 'directory';
  /** Every field that holds another record's id, apart from its chart's `patientId`. */
  references: Record<IdField<RecordOf<Type>>, Reference<RecordOf<Type>>>;
  /** The fields that can be edited, with their labels. Fields that share a label change together. */
  fields: Partial<Record<keyof RecordOf<Type>, string>>;
  /** Tells it from the others of its chart, in a few words. */
  describe(record: RecordOf<Type>): string;
  operations: Record<string, AnyOperation>;

  /** Words for the values of one label. By default they are listed. */
  phrase?(values: Partial<RecordOf<Type>>): string | undefined;
  /** The rules for a change of its fields or chart, whatever asked for it. The default is `ledger.amend`. */
  change?(ledger: Ledger, record: RecordOf<Type>, values: Partial<RecordOf<Type>>, reason?: string): void;
  /** Stores it as a merge, a filing or a recovery brings it to a chart. The default is `ledger.save`. */
  arrive?(ledger: Ledger, record: RecordOf<Type>): void;
  /** Carries out the proposed side of a conflict about it. The default is an edit. */
  accept?(ledger: Ledger, record: RecordOf<Type>, conflict: Conflict): void;
  /** Puts back a proven record that the server lacks. By default it arrives in its chart. */
  recoverMissing?(ledger: Ledger, lost: RecordOf<Type>, report: Report): void;
  /** Puts back what a record has lost besides its edits. */
  recoverState?(ledger: Ledger, held: RecordOf<Type>, lost: RecordOf<Type>, report: Report): void;
}

/** One thing that a user can do to records. Its name and route are stored in devices' queues, so they never change. */
export interface OperationDefinition<Schema extends z.ZodObject> {
  /** A noun for the list of uploads, such as "Patient edit". */
  label: string;
  /** An order, such as "Change an episode", for the API's document and for Needs filing. */
  summary: string;
  route: `${'POST' | 'PATCH'} /${string}`;
  /** `writeCharts` by default. */
  permission?: Permission;
  /** The type of the record that the input's `id` is for. */
  creates?: ChangeType;
  /** The type of the record that `:id` in the route names. */
  target?: ChangeType;
  /** Without `changeId` and `madeAt`, which every operation takes. */
  input: Schema;
  /** The input's fields that name a record, or with brackets a list of them. */
  refers?: Partial<Record<keyof z.output<Schema>, ChangeType | [ChangeType]>>;
  /** Those of them whose records it alters. A queue keeps the order of such work. */
  alters?: (keyof z.output<Schema> & string)[];
  /** A valid input apart from ids, which differs for each number. */
  example(number: number): Partial<z.output<Schema>>;
  /** Pure: it reads and writes only through the ledger, and may be run again. */
  apply(ledger: Ledger, input: z.output<Schema>, targetId: string): void;
  /** The server's answer, where that is not simply the created or targeted record. */
  answer?: { schema: z.ZodType; read(ledger: Ledger, input: z.output<Schema>, targetId: string): unknown };
}

export interface AnyOperation extends Omit<OperationDefinition<z.ZodObject>, 'refers' | 'example'> {
  refers?: Partial<Record<string, ChangeType | [ChangeType]>>;
  example(number: number): Values;
}

export function defineOperation<Schema extends z.ZodObject>(
  operation: OperationDefinition<Schema>,
): OperationDefinition<Schema> {
  return operation;
}

/** The chart that a record lies in, or is. Null for one that belongs to the whole clinic. */
export function chartIdOf(type: ChangeType, record: { id: string; patientId?: string | null }): string | null {
  return type === 'patient' || type === 'bundle' ? record.id : (record.patientId ?? null);
}
