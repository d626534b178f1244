import { z } from 'zod';

export const idSchema = z.guid('An id must be a UUID').toLowerCase();
export const sha256Schema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'sha256 must be 64 hexadecimal digits');

/** An instant that keeps the UTC offset it was written with. */
export const instantSchema = z.iso.datetime({ offset: true, error: 'Use an ISO 8601 time with its UTC offset' });

export function calendarDateSchema(label: string): z.ZodISODate {
  return z.iso.date({ error: `${label} must be a real date, written YYYY-MM-DD`, abort: true });
}

// NUL and unpaired surrogates cannot be stored as text by every database.
const UNSTORABLE = /[\0\p{Cs}]/u;

function boundedText(tidy: (text: string) => string, min: number, max: number, message: string): z.ZodString {
  return z
    .string(message)
    .overwrite((text) => tidy(text.normalize('NFC')))
    .refine((text) => text.length <= 2 * max && [...text].length >= min && [...text].length <= max, message)
    .refine((text) => !UNSTORABLE.test(text), 'The text holds a character that cannot be stored');
}

function lengthMessage(label: string, min: number, max: number): string {
  return min > 0 ? `${label} must be ${min}–${max} characters` : `${label} can be up to ${max} characters`;
}

/** One line of typed text; stray and repeated white space is dropped. */
export function lineSchema(label: string, min: number, max: number): z.ZodString {
  return boundedText((text) => text.replace(/\s+/g, ' ').trim(), min, max, lengthMessage(label, min, max));
}

export function paragraphSchema(label: string, min: number, max: number): z.ZodString {
  return boundedText((text) => text.trim(), min, max, lengthMessage(label, min, max));
}

export const PHASES = ['pre', 'intra', 'post', 'followup'] as const;
export const phaseSchema = z.enum(PHASES, 'Phase must be pre, intra, post or followup');
export type Phase = z.infer<typeof phaseSchema>;
export const PHASE_NAMES: Record<Phase, string> = { pre: 'Pre', intra: 'Intra', post: 'Post', followup: 'Follow-up' };

export const sideSchema = z.enum(['left', 'right'], 'Side must be left or right');
export type Side = z.infer<typeof sideSchema>;

const FRACTION_RULE = 'Coordinates are fractions of the picture, from 0 to 1';
export const fractionSchema = z.number(FRACTION_RULE).min(0, FRACTION_RULE).max(1, FRACTION_RULE);

export const reasonSchema = paragraphSchema('A reason', 1, 500);

const MAX_NESTING = 16;

function isShallow(value: unknown, levels = MAX_NESTING): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((part) => isShallow(part, levels - 1));
}

/** Some of a record's fields, by name. */
export const valuesSchema = z
  .record(z.string(), z.unknown())
  .refine((values) => isShallow(values), `Values can be nested ${MAX_NESTING} deep`);
export type Values = z.infer<typeof valuesSchema>;

/** What an edit's author saw in the fields that they change. Where one has changed since, a conflict opens. */
export const seenField = { seen: valuesSchema.optional() };

export const deletionSchema = z.object({ ...seenField, reason: reasonSchema });

/** One change of a record's fields. `at` is when its author made it. */
const editSchema = z.object({
  id: z.string(),
  by: z.string(),
  at: z.string(),
  from: valuesSchema,
  to: valuesSchema,
  reason: z.string().optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** What the server stamps on every synced record. */
export const syncedFields = {
  id: z.string(),
  clinicId: z.string(),
  /** Rises with each change in the clinic. */
  seq: z.number(),
  changedAt: z.string().optional(),
  /** Oldest first. They name a value's author in a conflict, and are replayed on a server that has lost them. */
  edits: z.array(editSchema).optional(),
  /** The charts that it has left, by a refile, a merge or a filing. */
  formerChartIds: z.array(z.string()).optional(),
  /** The server's signature of this version, by which it knows its own record after a restore. */
  proof: z.string().optional(),
};
export const authoredFields = { createdBy: z.string(), createdAt: z.string() };

function inKeyOrder(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)));
}

/** The same text for equal values, whatever the order of their keys. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value ?? null, inKeyOrder);
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || canonicalJson(first) === canonicalJson(second);
}

/** These fields of a record, with null for one that it lacks. */
export function valuesOf(record: object, fields: readonly string[]): Values {
  return Object.fromEntries(fields.map((field) => [field, (record as Values)[field] ?? null]));
}
