import type { Locator, Page } from 'playwright-core';
import { button, dialog, shown } from './controls';

export function viewer(page: Page): Locator {
  return shown(page, 'viewer');
}

/** Reads the SHA-256 of the photo on show from its details. */
export async function shownHash(page: Page): Promise<string> {
  await button(viewer(page), 'Details').click();
  const hash = await shown(page, 'media-sha256').innerText();
  await button(dialog(page), 'Close').click();
  return hash.replace(/\s/g, '');
}
