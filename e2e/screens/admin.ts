import type { Locator, Page } from 'playwright-core';
import { button, dialog, fill, heading, shown } from './controls';

/** Gives the invite code. */
export async function inviteFirstDoctor(page: Page, name: string, email: string): Promise<string> {
  await button(page, 'Invite the first doctor').click();
  await fill(page, { Name: name, 'E-mail': email });
  await button(page, 'Create invite').click();
  const code = await shown(page, 'invite-code').innerText();
  await button(page, 'Done').click();
  return code;
}

export async function approveDevice(page: Page, shortCode: string): Promise<void> {
  await openTab(page, 'Devices');
  await pressAndConfirm(page, new RegExp(`^Approve .* ${shortCode}$`), 'Approve');
}

export async function openTab(page: Page, name: 'Staff' | 'Devices' | 'Audit Log' | 'Status'): Promise<void> {
  await page.getByRole('tab', { name }).click();
  await heading(page, name).waitFor();
}

/** Presses a button, and then the one of the question that follows. */
export async function pressAndConfirm(page: Page, name: string | RegExp, answer: string): Promise<void> {
  await button(page, name).click();
  await button(dialog(page), answer).click();
}

export function auditEvents(page: Page): Locator {
  return shown(page, 'audit-event');
}
