import type { Patient, Sex } from '@clinic-photos/domain';
import { formatDate } from './dates';

export const SEX_NAMES: Record<Sex, string> = { F: 'Female', M: 'Male', X: 'Other', unknown: 'Unknown' };

/** The two identifiers that are checked beside a name. */
export function formatIdentifiers(patient: Pick<Patient, 'mrn' | 'dob'>): string {
  return `MRN ${patient.mrn} · DOB ${formatDate(patient.dob)}`;
}
