import type { Locator, Page } from 'playwright-core';
import { button, shown } from './controls';

export function viewer(page: Page): Locator {
  return shown(page, 'viewer');
}

/** Opens the details of the photo on show, and gives its SHA-256. */
export async function shownHash(page: Page): Promise<string> {
  await button(viewer(page), 'Details').click();
  return (await shown(page, 'media-sha256').innerText()).replace(/\s/g, '');
}
