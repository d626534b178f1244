import { z } from 'zod';
import { latestDateOnEarth } from './dates';
import { calendarDateSchema, isSameValue, lineSchema, type Values, valuesOf } from './fields';
import { mrnSchema } from './mrn';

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

/** The details as a record holds them. */
export const storedDetailsSchema = z.object({
  mrn: z.string(),
  fullName: z.string(),
  dob: z.string(),
  sex: sexSchema,
  diagnosisCode: z.string().nullable(),
  diagnosisTitle: z.string().nullable(),
  diagnosisUri: z.string().nullable(),
});

export const DETAIL_LABELS = {
  mrn: 'MRN',
  fullName: 'Name',
  dob: 'DOB',
  sex: 'Sex',
  diagnosisCode: 'Diagnosis',
  diagnosisTitle: 'Diagnosis',
  diagnosisUri: 'Diagnosis',
} as const;

const SEX_WORDS = { F: 'Female', M: 'Male', X: 'Other', unknown: 'Unknown' } as const;

export function detailsOf(details: PatientDetails): z.infer<typeof storedDetailsSchema> {
  const { mrn, fullName, dob, sex, diagnosisCode = null, diagnosisTitle = null, diagnosisUri = null } = details;
  return { mrn, fullName, dob, sex, diagnosisCode, diagnosisTitle, diagnosisUri };
}

/** The values of one label, in words. */
export function phraseDetails(values: Partial<PatientDetails>): string {
  const { mrn, fullName, dob, sex, diagnosisTitle, diagnosisCode } = values;
  const diagnosis = [diagnosisTitle, diagnosisCode && `(${diagnosisCode})`].filter(Boolean).join(' ');
  return mrn ?? fullName ?? dob ?? (sex && SEX_WORDS[sex]) ?? (diagnosis || 'None');
}

// Stricter than search: in Indic, Thai and Japanese script a mark makes another name, so only accents go.
function nameKey(fullName: string): string {
  return fullName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\p{P}\s]/gu, '');
}

type Identity = Pick<PatientDetails, 'fullName' | 'dob' | 'sex'>;

/** Whether two patients who claim one MRN can be merged without asking. An unknown sex contradicts nothing. */
export function isSamePerson(first: Identity, second: Identity): boolean {
  const sexesAgree = first.sex === second.sex || [first.sex, second.sex].includes('unknown');
  return first.dob === second.dob && nameKey(first.fullName) === nameKey(second.fullName) && sexesAgree;
}

const MERGED_FIELDS = [['fullName'], ['dob'], ['sex'], ['diagnosisCode', 'diagnosisTitle', 'diagnosisUri']] as const;

function isEmpty(values: Values): boolean {
  return Object.entries(values).every(([field, value]) => value === null || (field === 'sex' && value === 'unknown'));
}

export interface Difference {
  label: string;
  kept: Values;
  /** The duplicate's. */
  values: Values;
}

function offeredDetails(kept: PatientDetails, duplicate: Partial<PatientDetails>): Difference[] {
  return MERGED_FIELDS.map((fields) => ({
    label: DETAIL_LABELS[fields[0]],
    kept: valuesOf(kept, fields),
    values: valuesOf(duplicate, fields),
  })).filter(({ values }) => !isEmpty(values));
}

/** What a duplicate has and the kept patient lacks. */
export function missingDetails(kept: PatientDetails, duplicate: Partial<PatientDetails>): Values {
  const missing = offeredDetails(kept, duplicate).filter((each) => isEmpty(each.kept));
  return Object.fromEntries(missing.flatMap(({ values }) => Object.entries(values)));
}

/** What both have, and differently. The kept patient's MRN is never in question. */
export function differingDetails(kept: PatientDetails, duplicate: Partial<PatientDetails>): Difference[] {
  const isSameName = nameKey(kept.fullName) === nameKey(duplicate.fullName ?? '');
  return offeredDetails(kept, duplicate).filter(
    (each) => !isEmpty(each.kept) && !isSameValue(each.kept, each.values) && !('fullName' in each.values && isSameName),
  );
}
