import type { Page } from 'playwright-core';
import { button, dialog, fill, shown } from './controls';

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
  await page.getByRole('tab', { name: 'Devices' }).click();
  await button(page, new RegExp(`^Approve .* ${shortCode}$`)).click();
  await button(dialog(page), 'Approve').click();
}
