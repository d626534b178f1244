import type { Locator, Page } from 'playwright-core';
import type { TestDevice } from '../support/device';
import type { Picture } from '../support/pictures';
import { button, choose, dialog, fill, shown } from './controls';
import { patientDetail } from './patient-detail';

export function capture(page: Page): Locator {
  return shown(page, 'capture');
}

export function pendingBadge(page: Page): Locator {
  return shown(page, 'pending-badge');
}

/** From a patient's chart. */
export async function openCapture(page: Page, { phase = 'Pre', bodySite = '' } = {}): Promise<void> {
  await button(patientDetail(page), 'Capture').click();
  await choose(capture(page), phase);
  if (bodySite) await fill(capture(page), { 'Body site': bodySite });
}

/** Photographs each picture in turn, and waits until the app has confirmed each shot. */
export async function takeShots(device: TestDevice, pictures: Picture[]): Promise<void> {
  const screen = capture(device.page);
  const shutter = button(screen, 'Take photo');
  const taken = screen.getByTestId('taken-shot');
  for (const picture of pictures) {
    await shutter.click({ trial: true });
    await device.pointCameraAt(picture);
    const before = await taken.count();
    await shutter.click();
    await taken.nth(before).waitFor({ state: 'attached' });
  }
}

export async function finishCapture(page: Page): Promise<void> {
  await button(capture(page), 'Done').click();
  await patientDetail(page).waitFor();
}

export async function chooseShotList(page: Page, name: string): Promise<void> {
  await button(capture(page), /^Shot list:/).click();
  await button(dialog(page), new RegExp(`^${name}`)).click();
}

export function prompt(page: Page): Locator {
  return capture(page).getByTestId('prompt');
}
