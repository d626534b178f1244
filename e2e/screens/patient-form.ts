import type { PatientDetails } from '@clinic-photos/domain';
import type { Locator, Page } from 'playwright-core';
import { button, choose, field, fill, heading, shown } from './controls';
import { patientDetail } from './patient-detail';
import { patientList } from './patient-list';

const SEX_NAMES = { F: 'Female', M: 'Male', X: 'Other', unknown: 'Unknown' };

export function patientForm(page: Page): Locator {
  return shown(page, 'patient-form');
}

export async function startNewPatient(page: Page): Promise<void> {
  await button(patientList(page), 'New patient').click();
}

export async function submitPatient(page: Page, { mrn, fullName, dob, sex }: PatientDetails): Promise<void> {
  await fill(patientForm(page), { MRN: mrn, 'Full name': fullName, 'Date of birth': dob });
  await choose(patientForm(page), SEX_NAMES[sex]);
  await button(patientForm(page), 'Save').click();
}

export async function typedPatient(page: Page): Promise<Pick<PatientDetails, 'mrn' | 'fullName' | 'dob'>> {
  const value = (label: string): Promise<string> => field(patientForm(page), label).inputValue();
  return { mrn: await value('MRN'), fullName: await value('Full name'), dob: await value('Date of birth') };
}

/** From the Patient List to the new patient's chart. */
export async function createPatient(page: Page, details: PatientDetails): Promise<void> {
  await startNewPatient(page);
  await submitPatient(page, details);
  await heading(patientDetail(page), details.fullName).waitFor();
}
