import type { Locator, Page } from 'playwright-core';

type Scope = Page | Locator;

export function button(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function heading(scope: Scope, name: string): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function field(scope: Scope, label: string): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function choose(scope: Scope, option: string): Promise<void> {
  await scope.getByRole('radio', { name: option, exact: true }).click();
}

/** Types into fields by their labels. */
export async function fill(scope: Scope, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

/** Covered screens stay in the page, so only the visible one counts. */
export function shown(scope: Scope, testId: string): Locator {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function dialog(page: Page): Locator {
  return page.locator('[aria-modal="true"]').last();
}
