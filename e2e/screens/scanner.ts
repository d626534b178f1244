import type { Page } from 'playwright-core';

const SHIFT = 8;

/**
 * Sends the keys of a scanner with the US layout, which the computer's own layout turns into `arrivesAs`. Each key
 * carries its time, as a real one does, so a busy machine does not change the pace.
 */
export async function scanBand(
  page: Page,
  band: string,
  { arrivesAs = band, ending = 'Enter', paceMs = 5 } = {},
): Promise<void> {
  const keys = [...band].map((sign, at) => ({
    key: arrivesAs[at],
    text: arrivesAs[at],
    ...(/\d/.test(sign) && { code: `Digit${sign}` }),
    ...(/[A-Z]/.test(sign) && { code: `Key${sign}`, modifiers: SHIFT }),
  }));
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now();
  await Promise.all(
    [...keys, { key: ending, code: ending }].flatMap((key, at) =>
      (['keyDown', 'keyUp'] as const).map((type) =>
        devtools.send('Input.dispatchKeyEvent', { ...key, type, timestamp: (start + at * paceMs) / 1000 }),
      ),
    ),
  );
  await devtools.detach();
}
