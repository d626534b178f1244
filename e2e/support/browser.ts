import type { BrowserContextOptions, LaunchOptions } from 'playwright-core';
import { findBrowser } from '../../scripts/bootstrap/browser.js';

const TOUCH = { hasTouch: true, isMobile: true };
export const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, ...TOUCH },
  tablet: { viewport: { width: 820, height: 1180 }, ...TOUCH },
  workstation: { viewport: { width: 1440, height: 900 } },
} satisfies Record<string, BrowserContextOptions>;

export async function launchOptions(flags: string[] = []): Promise<LaunchOptions> {
  const executablePath = await findBrowser();
  if (!executablePath) throw new Error('No Chromium or Chrome was found. Run npm test once, or set CHROMIUM_PATH.');
  // No other name resolves, so neither the browser nor a faulty app can leave this machine.
  const loopbackOnly = [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--no-proxy-server',
  ];
  return { executablePath, args: [...loopbackOnly, '--disable-quic', '--disable-gpu', ...flags] };
}
