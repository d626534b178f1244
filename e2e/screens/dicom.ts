import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import { shown } from './controls';

export function dicomImage(page: Page): Locator {
  return shown(page, 'dicom-image').locator('canvas');
}

export function shownWindow(page: Page): Promise<string> {
  return shown(page, 'dicom-window').innerText();
}

/** The mean brightness of the image as it is on the screen, from 0 to 255. */
export async function shownBrightness(page: Page): Promise<number> {
  const { channels } = await sharp(await dicomImage(page).screenshot()).stats();
  return channels[0]?.mean ?? NaN;
}
