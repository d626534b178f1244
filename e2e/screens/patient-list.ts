import type { Locator, Page } from 'playwright-core';
import { field, shown } from './controls';
import { patientDetail } from './patient-detail';

export function patientList(page: Page): Locator {
  return shown(page, 'patient-list');
}

export function patientRows(page: Page): Locator {
  return patientList(page).getByTestId('patient-row');
}

export async function searchPatients(page: Page, text: string): Promise<void> {
  await field(patientList(page), 'Search patients').fill(text);
}

export async function openPatient(page: Page, fullName: string): Promise<void> {
  await patientRows(page).filter({ hasText: fullName }).click();
  await patientDetail(page).waitFor();
}
