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

export const reasonSchema = paragraphSchema('A reason', 1, 500);

/** An edit that carries a `changeId` is applied once, so a late repeat undoes no later edit. */
export const changeIdField = { changeId: idSchema.optional() };

export const deletionSchema = z.object({ ...changeIdField, reason: reasonSchema });
export type Deletion = z.infer<typeof deletionSchema>;

/** What the server stamps on every synced record. `seq` rises with each change in the clinic; `changedAt` is its time. */
export const syncedFields = { id: z.string(), clinicId: z.string(), seq: z.number(), changedAt: z.string().optional() };
export const authoredFields = { createdBy: z.string(), createdAt: z.string() };
