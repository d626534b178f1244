import type { Locator, Page } from 'playwright-core';
import { shown } from './controls';

export function patientDetail(page: Page): Locator {
  return shown(page, 'patient-detail');
}

export function mediaTiles(page: Page): Locator {
  return patientDetail(page).getByTestId('media-tile');
}

export function storedTiles(page: Page): Locator {
  return mediaTiles(page).and(page.getByRole('button', { name: /Stored$/ }));
}

/** How many of these elements hold a picture that the browser has decoded. */
export function countPainted(elements: Locator): Promise<number> {
  return elements.evaluateAll(
    (all) =>
      all.filter((element) => [...element.querySelectorAll('img')].some((image) => image.naturalWidth > 0)).length,
  );
}

export function chartList(page: Page): Locator {
  return patientDetail(page).getByTestId('chart-list');
}

export async function openCourse(page: Page): Promise<Locator> {
  await patientDetail(page).getByTestId('open-course').click();
  return shown(page, 'course');
}
