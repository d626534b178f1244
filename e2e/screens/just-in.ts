import type { Locator, Page } from 'playwright-core';
import { shown } from './controls';

export function arrivals(page: Page): Locator {
  return shown(page, 'just-in').getByTestId('arrival');
}
