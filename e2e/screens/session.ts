import { type ClinicSetup, type Credentials, LOCK_AFTER_MS } from '@clinic-photos/domain';
import type { Locator, Page } from 'playwright-core';
import { button, fill, heading, shown } from './controls';

export async function setUp(
  page: Page,
  { code, clinicName, displayName, email, password }: ClinicSetup,
): Promise<void> {
  await heading(page, 'Set up your clinic').waitFor();
  await fill(page, {
    'Setup code': code,
    'Clinic name': clinicName,
    'Your name': displayName,
    'E-mail': email,
    Password: password,
  });
  await button(page, 'Create clinic').click();
}

export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await fill(page, { 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
}

export async function waitUntilSignedIn(page: Page): Promise<void> {
  await button(page, 'Account').waitFor();
}

export async function acceptInvite(page: Page, code: string, password: string): Promise<void> {
  await button(page, 'Use an invite code').click();
  await fill(page, { 'Invite code': code, 'New password': password });
  await button(page, 'Set password and sign in').click();
}

/** Waits for the pending screen, and gives the short code that it shows. */
export async function pendingCode(page: Page): Promise<string> {
  await heading(page, 'Device pending approval').waitFor();
  return shown(page, 'device-short-code').innerText();
}

/** Moves the page's clock on, and waits for the idle lock. */
export async function stayAway(page: Page): Promise<void> {
  await page.evaluate((idleMs) => {
    const { now } = Date;
    Date.now = () => now() + idleMs;
  }, LOCK_AFTER_MS);
  await heading(page, 'Locked').waitFor();
}

export async function unlock(page: Page, password: string): Promise<void> {
  await heading(page, 'Locked').waitFor();
  await fill(page, { Password: password });
  await button(page, 'Unlock').click();
}

export function offlineBanner(page: Page): Locator {
  return shown(page, 'offline-banner');
}
