import type { Locator, Page } from 'playwright-core';
import { pendingBadge } from './capture';
import { shown } from './controls';

export async function openUploads(page: Page): Promise<Locator> {
  await pendingBadge(page).click();
  return shown(page, 'uploads');
}

export function uploadRows(page: Page): Locator {
  return shown(page, 'upload-row');
}
