import type { Locator, Page } from 'playwright-core';
import { button, dialog, fill, shown } from './controls';
import { patientDetail } from './patient-detail';

export async function openNeedsFiling(page: Page): Promise<Locator> {
  await shown(page, 'needs-filing-row').click();
  return shown(page, 'bundle-row');
}

/** Searches only where a query is given, and otherwise takes one of the suggestions. */
export async function pickPatient(form: Locator, shownText: string, query?: string): Promise<void> {
  if (query) await fill(form, { 'Search patients': query });
  await form.getByTestId('patient-choice').filter({ hasText: shownText }).click();
}

export async function chooseFromChartMenu(page: Page, action: string): Promise<void> {
  await patientDetail(page).waitFor();
  await button(page, 'More').click();
  await button(dialog(page), action).click();
}
