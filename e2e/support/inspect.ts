import path from 'node:path';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { ROOT } from '../../scripts/bootstrap/run.js';

/** Writes screenshots/NAME.png, which git ignores. */
export async function screenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: path.join(ROOT, 'screenshots', `${name}.png`), animations: 'disabled' });
}

/** The page's breaches of WCAG 2.2 A and AA, one line each. */
export async function accessibilityProblems(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    return (await (window as unknown as { axe: typeof axe }).axe.run({ runOnly, resultTypes: ['violations'] }))
      .violations;
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`),
  );
}
