import type { Locator, Page } from 'playwright-core';
import { button, dialog, shown } from './controls';

export function viewer(page: Page): Locator {
  return shown(page, 'viewer');
}

/** Reads the SHA-256 of the photo on show from its details. */
export async function shownHash(page: Page): Promise<string> {
  await button(viewer(page), 'Details').click();
  await button(dialog(page), 'Technical details').click();
  const hash = await shown(page, 'media-sha256').innerText();
  await button(dialog(page), 'Close').click();
  return hash.replace(/\s/g, '');
}

/** The photo on show; its neighbours are hidden from assistive technology. For a moment, as it sharpens, there are two. */
export function shownPhoto(page: Page, name?: RegExp): Locator {
  return viewer(page).getByTestId('pager').getByRole('img', { name }).last();
}

export async function drag(page: Page, [fromX, fromY]: [number, number], [toX, toY]: [number, number]): Promise<void> {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 8 });
  await page.mouse.up();
}
