import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { capture, openCapture, pendingBadge, takeShots } from './screens/capture';
import { button, dialog } from './screens/controls';
import { openPatient } from './screens/patient-list';
import { stayAway, unlock } from './screens/session';
import { expect, PASSWORD, PATIENT, screenshot, seedChart, test } from './support';

const SHOTS = 5;

test('offline shots survive Change user, and once sent give their space back to a browser that is over its quota', async ({
  server,
  clinic,
  openDevice,
}) => {
  await seedChart(clinic);
  // Noise makes a photo of a real one's size.
  const scene = await sharp(randomBytes(1280 * 960), { raw: { width: 1280, height: 960, channels: 1 } })
    .png()
    .toBuffer();
  const device = await openDevice({ size: 'phone', camera: scene, persistent: true });
  const usage = () => device.page.evaluate(async () => (await navigator.storage.estimate()).usage);
  await openPatient(device.page, PATIENT.fullName);
  await openCapture(device.page);
  await server.stop('SIGKILL');
  await takeShots(device, Array(SHOTS).fill(scene));
  const quotaSize = (await usage()) - 2_000_000;

  await stayAway(device.page);
  await button(device.page, 'Change user').click();
  await dialog(device.page).getByText('nobody can open charts').waitFor();
  await screenshot(device.page, 'change-user-offline');
  await button(dialog(device.page), 'Stay signed in').click();
  await unlock(device.page, PASSWORD);
  await capture(device.page).waitFor();

  // Chromium ignores a quota that is lowered under an open database.
  await device.close();
  await server.start();
  await device.open('/health');
  const devtools = await device.context.newCDPSession(device.page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await seedChart(clinic, { mrn: 'B-2', fullName: 'Bram Fictional' });
  await device.page.goto('/');
  await unlock(device.page, PASSWORD);
  await openPatient(device.page, 'Bram Fictional');
  await openCapture(device.page);
  await takeShots(device, [scene, scene]);
  await pendingBadge(device.page).waitFor({ state: 'hidden' });
  const stored = async () => (await clinic.doctor.api.records('media')).filter((file) => file.uploadState === 'stored');
  await expect.poll(stored).toHaveLength(SHOTS + 2);
});
