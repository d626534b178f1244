import { z } from 'zod';
import { latestDateOnEarth } from './dates';
import {
  calendarDateSchema,
  changeIdField,
  deletionSchema,
  idSchema,
  lineSchema,
  reasonSchema,
  syncedFields,
} from './fields';
import { mrnKey, mrnSchema } from './mrn';

export const sexSchema = z.enum(['F', 'M', 'X', 'unknown'], 'Sex must be F, M, X or unknown');
export type Sex = z.infer<typeof sexSchema>;

/** A form passes the device's own date; the server cannot know it, and allows any zone's. */
export function dobSchema(today: () => string): z.ZodISODate {
  return calendarDateSchema('DOB')
    .refine((dob) => dob <= today(), 'DOB cannot be in the future')
    .refine((dob) => dob >= '1880', 'DOB cannot be before 1880');
}

export const patientDetailsSchema = z.object({
  mrn: mrnSchema,
  fullName: lineSchema('A full name', 1, 100),
  dob: dobSchema(() => latestDateOnEarth(Date.now())),
  sex: sexSchema,
  diagnosisCode: lineSchema('A diagnosis code', 1, 40).nullish(),
  diagnosisTitle: lineSchema('A diagnosis', 1, 400).nullish(),
  diagnosisUri: lineSchema('A diagnosis URI', 1, 300).nullish(),
});
export type PatientDetails = z.infer<typeof patientDetailsSchema>;

export function dobProblem(dob: string): string | undefined {
  return patientDetailsSchema.shape.dob.safeParse(dob).error?.issues[0]?.message;
}

export const newPatientSchema = patientDetailsSchema
  .extend({
    id: idSchema,
    dob: calendarDateSchema('DOB'),
    /** Set by a device that may already hold photos of the patient, who then merges or goes to Needs filing, and is never refused. */
    queued: z.boolean().optional(),
  })
  .superRefine(({ dob, queued }, context) => {
    const message = queued ? undefined : dobProblem(dob);
    if (message) context.addIssue({ code: 'custom', path: ['dob'], message });
  });
export type NewPatient = z.infer<typeof newPatientSchema>;

/** Only the fields that changed, so that two edits of one patient merge. */
export const patientEditSchema = patientDetailsSchema.partial().extend(changeIdField);
export type PatientEdit = z.infer<typeof patientEditSchema>;

export const patientMergeSchema = z.object({ ...changeIdField, intoPatientId: idSchema, reason: reasonSchema });
export type PatientMerge = z.infer<typeof patientMergeSchema>;

/** Deletes a patient or a bundle. With `seenMediaIds`, any other file or held work in it stays in Needs filing. */
export const chartDeletionSchema = deletionSchema.extend({ seenMediaIds: z.array(idSchema).max(25_000).optional() });
export type ChartDeletion = z.infer<typeof chartDeletionSchema>;

export const patientRestoreSchema = z.object(changeIdField);
export type PatientRestore = z.infer<typeof patientRestoreSchema>;

export const patientSchema = z.object({
  ...syncedFields,
  mrn: z.string(),
  fullName: z.string(),
  dob: z.string(),
  sex: sexSchema,
  diagnosisCode: z.string().nullable(),
  diagnosisTitle: z.string().nullable(),
  diagnosisUri: z.string().nullable(),
  /** `capturedAt` of the latest media, so that the list needs no media rows. */
  lastMediaAt: z.string().nullable(),
  /** The server's clock when its latest media arrived. */
  lastReceivedAt: z.string().nullish(),
  createdBy: z.string(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  deleteReason: z.string().nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

/** Says for good that `id`, a merged patient or a filed bundle, now means `patientId`. */
export const patientAliasSchema = z.object({ ...syncedFields, patientId: z.string() });
export type PatientAlias = z.infer<typeof patientAliasSchema>;

type Identity = Pick<PatientDetails, 'mrn' | 'fullName' | 'dob'>;

// Stricter than search: in Indic, Thai and Japanese script a mark makes another name, so only accents go.
function nameKey(fullName: string): string {
  return fullName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\p{P}\s]/gu, '');
}

export function isSamePerson(first: Identity, second: Identity): boolean {
  return (
    mrnKey(first.mrn) === mrnKey(second.mrn) &&
    first.dob === second.dob &&
    nameKey(first.fullName) === nameKey(second.fullName)
  );
}
