import type { Ports } from '@clinic-photos/sync';

type NameTable = readonly (readonly [name: string, pattern: RegExp])[];

// First match wins: every browser also claims to be the ones below it.
const BROWSERS: NameTable = [
  ['Edge', /Edg(e|A|iOS)?\//],
  ['Opera', /OPR\//],
  ['Samsung Internet', /SamsungBrowser\//],
  ['Firefox', /Firefox\/|FxiOS\//],
  ['Chrome', /Chrome\/|CriOS\//],
  ['Safari', /Safari\//],
];
const SYSTEMS: NameTable = [
  ['Windows', /Windows/],
  ['iPhone', /iPhone/],
  ['iPad', /iPad/],
  ['Android', /Android/],
  ['ChromeOS', /CrOS/],
  ['Mac', /Macintosh/],
  ['Linux', /Linux/],
];

/** A label by which an admin can tell this device in the approval list, such as "Chrome on Windows". */
export function describeBrowser(browser: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>): Ports['device'] {
  const nameFrom = (table: NameTable): string | undefined =>
    table.find(([, pattern]) => pattern.test(browser.userAgent))?.[0];
  const claimedSystem = nameFrom(SYSTEMS);
  // An iPad claims to be a Mac.
  const system = claimedSystem === 'Mac' && browser.maxTouchPoints > 1 ? 'iPad' : claimedSystem;
  const label = [nameFrom(BROWSERS) ?? 'Browser', system].filter(Boolean).join(' on ');

  if (system === 'iPhone') return { kind: 'phone', label };
  if (system === 'Android') return { kind: browser.userAgent.includes('Mobile') ? 'phone' : 'tablet', label };
  return { kind: system === 'iPad' ? 'tablet' : 'workstation', label };
}
