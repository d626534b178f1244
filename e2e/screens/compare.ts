import type { Locator, Page } from 'playwright-core';
import { button, dialog, field, shown } from './controls';
import { patientDetail } from './patient-detail';

export function compareScreen(page: Page): Locator {
  return shown(page, 'compare');
}

export async function openCompare(page: Page): Promise<void> {
  await button(patientDetail(page), 'Compare').click();
  await compareScreen(page).getByTestId('after-photo').waitFor();
}

export function alignedSwitch(page: Page): Locator {
  return compareScreen(page).getByRole('switch', { name: 'Aligned' });
}

export async function fileComparison(page: Page, note = ''): Promise<void> {
  await button(compareScreen(page), 'File comparison').click();
  await field(dialog(page), 'Note').fill(note);
  await button(dialog(page), 'File').click();
  await button(compareScreen(page), 'Filed').waitFor();
}

export function filedComparisons(page: Page): Locator {
  return patientDetail(page).getByTestId('filed-comparison');
}
