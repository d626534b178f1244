import { dobSchema, lineSchema, patientDetailsSchema } from '@clinic-photos/domain';
import type { PatientDetails } from '@clinic-photos/domain';
import { z } from 'zod';
import { today } from '@/format/dates';
import { changedFields } from '@/hooks/changed-fields';

export const patientFormSchema = patientDetailsSchema.extend({
  dob: z.string().min(1, 'Enter the date of birth').pipe(dobSchema(today)),
  diagnosisTitle: lineSchema('A diagnosis', 0, 400),
});
export type PatientValues = z.infer<typeof patientFormSchema>;

export function toValues(patient: Partial<PatientDetails>): PatientValues {
  return {
    mrn: patient.mrn ?? '',
    fullName: patient.fullName ?? '',
    dob: patient.dob ?? '',
    sex: patient.sex ?? 'unknown',
    diagnosisCode: patient.diagnosisCode ?? null,
    diagnosisTitle: patient.diagnosisTitle ?? '',
    diagnosisUri: patient.diagnosisUri ?? null,
  };
}

export function toDetails(values: PatientValues): PatientDetails {
  return { ...values, diagnosisTitle: values.diagnosisTitle || null };
}

/** A diagnosis changes whole, so that two edits cannot merge into one's code and the other's title. */
export function patientChanges(opened: PatientDetails, saved: PatientDetails): Partial<PatientDetails> {
  const changed = changedFields(opened, saved);
  const { diagnosisCode, diagnosisTitle, diagnosisUri } = saved;
  const diagnosis = { diagnosisCode, diagnosisTitle, diagnosisUri };
  return Object.keys(diagnosis).some((field) => field in changed) ? { ...changed, ...diagnosis } : changed;
}
