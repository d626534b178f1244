import { capture, chooseShotList, openCapture, prompt, takeShots } from './screens/capture';
import { button, field, shown } from './screens/controls';
import { patientDetail } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { stayAway, unlock } from './screens/session';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PASSWORD,
  PATIENT,
  releaseTest,
  screenshot,
  seedChart,
  test,
} from './support';

test('a set outlasts a lock, a full disk, a lost database connection and a crash, and resumes each time', async ({
  server,
  clinic,
  openDevice,
}) => {
  await seedChart(clinic);
  const scene = await generatedPhoto(2);
  const device = await openDevice({ size: 'phone', camera: scene, persistent: true });
  async function expectResumedAt(step: string) {
    await prompt(device.page).getByText(step).waitFor();
    await capture(device.page).getByRole('radio', { name: 'Intra', checked: true }).waitFor();
    expect(await field(capture(device.page), 'Body site').inputValue()).toBe('Chin');
  }
  await openPatient(device.page, PATIENT.fullName);
  await openCapture(device.page, { phase: 'Intra', bodySite: 'Chin' });
  await server.stop('SIGKILL');
  await chooseShotList(device.page, 'Face');
  await takeShots(device, [scene]);

  const stream = await device.page.locator('video').evaluateHandle((video) => video.srcObject);
  await stayAway(device.page);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  await device.page.getByText('1 photo not yet sent').waitFor();
  await unlock(device.page, PASSWORD);
  await expectResumedAt('Right oblique · 2 of 5');

  // Chromium ignores a quota that is lowered under an open database.
  const freeSpace = await device.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(device.page, 'Take photo').click();
  await device.page.getByText(/^The photo was not saved\. .*(storage|space)/).waitFor();
  await button(device.page, 'Right oblique, not saved').waitFor();
  await screenshot(device.page, 'capture-storage-full');
  await freeSpace.evaluate((free) => free());
  await expectResumedAt('Right oblique · 2 of 5');
  // As Safari does in the background.
  await device.page.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    const lost = new Set();
    IDBDatabase.prototype.transaction = function (...options) {
      if (!lost.has(this.name)) this.close();
      lost.add(this.name);
      return transaction.apply(this, options);
    };
  });
  await takeShots(device, [scene]);

  // The page's process dies with no chance to save anything.
  const browser = await device.context.newCDPSession(device.page);
  const crashed = device.page.waitForEvent('crash');
  browser.send('Page.crash').catch(() => undefined);
  await crashed;
  await server.start();
  await device.restart();
  await unlock(device.page, PASSWORD);
  await openPatient(device.page, PATIENT.fullName);
  await button(patientDetail(device.page), 'Capture').click();
  await expectResumedAt('Right profile · 3 of 5');
  expect(await shown(device.page, 'taken-shot').count()).toBe(2);
  const stored = async () =>
    (await clinic.doctor.api.records('media')).map(({ view, uploadState }) => `${view} ${uploadState}`);
  await expect.poll(async () => (await stored()).sort()).toEqual(['face.front stored', 'face.oblique-right stored']);
});

releaseTest(
  'a missing or forbidden camera is explained, and the shutter works once it is allowed',
  async ({ clinic, openDevice }) => {
    await seedChart(clinic);
    const scene = await generatedPhoto(2);
    const device = await openDevice({ size: 'phone', camera: scene, context: { permissions: [] } });
    const { page } = device;
    // Chromium's fake camera cannot be unplugged.
    const plugIn = await page.evaluateHandle(() => {
      const { mediaDevices } = navigator;
      mediaDevices.enumerateDevices = async () => [];
      return () => Reflect.deleteProperty(mediaDevices, 'enumerateDevices');
    });
    await openPatient(page, PATIENT.fullName);
    await openCapture(page);
    await capture(page).getByText('No camera available').waitFor();

    await plugIn.evaluate((restore) => restore());
    await button(capture(page), 'Try again').click();
    await capture(page).getByText('Camera access is off').waitFor();
    expect(await button(page, 'Take photo').isDisabled()).toBe(true);
    await screenshot(page, 'capture-denied');
    expect(await accessibilityProblems(page)).toEqual([]);

    await device.context.grantPermissions(['camera']);
    await takeShots(device, [scene]);
    await prompt(page).getByText('1 photo saved').waitFor();
  },
);
