import { randomUUID } from 'node:crypto';
import { DAY_MS, LOCK_AFTER_MS } from '@clinic-photos/domain';
import { sha256 } from '../scripts/clinic/api-client';
import { capture, openCapture, takeShots } from './screens/capture';
import { button, dialog, field, fill, heading } from './screens/controls';
import { arrivals } from './screens/just-in';
import { countPainted, mediaTiles, patientDetail, storedTiles } from './screens/patient-detail';
import { openPatient, patientList } from './screens/patient-list';
import { scanBand } from './screens/scanner';
import { unlock } from './screens/session';
import { viewer } from './screens/viewer';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PASSWORD,
  PATIENT,
  releaseTest,
  seedChart,
  test,
} from './support';

const FIVE_MBIT = 5_000_000 / 8;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

test('a phone’s shot shows in Just in and in the open chart before its original has arrived', async ({
  clinic,
  openDevice,
}) => {
  // Both earlier photos come from phones whose clocks are fast.
  await seedChart(clinic, { photos: [{ capturedAt: inDays(300) }] });
  await seedChart(clinic, { mrn: 'F-1', fullName: 'Fay Fastclock', photos: [{ capturedAt: inDays(365) }] });
  const scene = await generatedPhoto(7);
  const [{ page: desk }, phone] = await Promise.all([openDevice(), openDevice({ size: 'phone', camera: scene })]);
  await expect.poll(() => arrivals(desk).first().innerText()).toContain('Fay Fastclock');

  const network = await phone.context.newCDPSession(phone.page);
  const speed = { offline: false, latency: 20, downloadThroughput: FIVE_MBIT, uploadThroughput: FIVE_MBIT };
  await network.send('Network.emulateNetworkConditions', speed);
  // The original also waits, so that the result does not depend on this machine's speed.
  let sendOriginal;
  const released = new Promise((resolve) => (sendOriginal = resolve));
  await phone.page.route('**/media/*/**', async (route) => {
    if (route.request().method() === 'PUT') await released;
    await route.continue();
  });
  await openPatient(phone.page, PATIENT.fullName);
  await openCapture(phone.page);
  await takeShots(phone, [scene]);

  const latest = arrivals(desk).first();
  await expect.poll(() => latest.innerText()).toMatch(new RegExp(`${PATIENT.fullName}[^]*Not arrived yet`));
  expect(await latest.innerText()).toContain(clinic.doctor.displayName);
  await expect.poll(() => countPainted(latest.getByTestId('media-tile'))).toBe(2);
  expect(await accessibilityProblems(desk)).toEqual([]);

  await button(latest, new RegExp(PATIENT.fullName)).click();
  await takeShots(phone, [scene]);
  await expect.poll(() => countPainted(mediaTiles(desk))).toBe(3);
  expect(await storedTiles(desk).count()).toBe(1);
  sendOriginal();
  await expect.poll(() => storedTiles(desk).count()).toBe(3);
});

test('the keyboard and a USB scanner run the desk, with WebGL off', async ({ clinic, openDevice }) => {
  const { patient, photos } = await seedChart(clinic, { mrn: 'QC-157', photos: [{ phase: 'pre' }, { phase: 'post' }] });
  const other = await seedChart(clinic, { mrn: '123', fullName: 'Otto Other' });
  const { page } = await openDevice();
  const { keyboard } = page;
  await page.evaluate(() => {
    for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas]) {
      const { getContext } = prototype;
      prototype.getContext = function (kind, ...options) {
        return /webgl|webgpu/.test(kind) ? null : getContext.call(this, kind, ...options);
      };
    }
  });
  const scan = (payload, ending) => scanBand(page, payload, { ending });
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; !(await control.evaluate((element) => element === document.activeElement)); presses += 1) {
      expect(presses).toBeLessThan(60);
      await keyboard.press('Tab');
    }
  }
  await patientList(page).getByText('Otto Other').waitFor();

  await keyboard.press('/');
  await field(page, 'Search patients').and(page.locator(':focus')).waitFor();
  await keyboard.type('zoe');
  await patientList(page).getByText('Otto Other').waitFor({ state: 'hidden' });
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await tabTo(mediaTiles(page).first());
  expect(await patientList(page).isVisible()).toBe(true);
  expect(await accessibilityProblems(page)).toEqual([]);
  await keyboard.press('Enter');
  await expect.poll(() => countPainted(viewer(page))).toBe(1);
  expect(await patientList(page).count()).toBe(0);
  await keyboard.press('ArrowRight');
  await expect.poll(() => page.url()).toContain(photos[1].id);
  await keyboard.press('?');
  await heading(dialog(page), 'Keyboard shortcuts').waitFor();
  expect(await accessibilityProblems(page)).toEqual([]);
  await keyboard.press('Escape');
  await dialog(page).waitFor({ state: 'hidden' });

  // Turned to the patient, the screen shows nobody else.
  await keyboard.press('f');
  await button(viewer(page), 'Leave full screen').waitFor();
  await keyboard.press('Escape');
  await button(viewer(page), 'Full screen').waitFor();
  await keyboard.press('Escape');
  await tabTo(button(patientDetail(page), 'Compare'));
  await keyboard.press('Enter');
  const painted = () =>
    page.locator('img:visible').evaluateAll((all) => all.filter((image) => image.naturalWidth > 320).length);
  await expect.poll(() => page.url()).toContain('compare');
  await expect.poll(painted).toBeGreaterThanOrEqual(2);

  await scan(']C1123', 'Enter');
  await expect.poll(() => page.url()).toMatch(new RegExp(`${other.patient.id}$`));
  await scan('QC-157', 'Tab');
  await expect.poll(() => page.url()).toMatch(new RegExp(`${patient.id}$`));
  await scan('QC-157|1980', 'Enter');
  await dialog(page).getByText('The code says “QC-157|1980”').waitFor();
  await scan('00123', 'Enter');
  await tabTo(button(dialog(page), 'Create patient with MRN 00123'));
  expect(page.url()).toContain(patient.id);
  await keyboard.press('Enter');
  expect(await field(page, 'MRN').inputValue()).toBe('00123');
});

releaseTest('the idle lock and a second tab lose neither typed text nor a shot', async ({ clinic, openDevice }) => {
  await seedChart(clinic);
  const device = await openDevice({ camera: await generatedPhoto(1) });
  const { page: first, context } = device;
  await button(first, 'New patient').click();
  await fill(first, { 'Full name': 'Half Typed' });

  await first.evaluate((idleMs) => {
    const { now } = Date;
    Date.now = () => now() + idleMs;
  }, LOCK_AFTER_MS);
  await heading(first, 'Locked').waitFor();
  expect(await first.content()).not.toMatch(/Half Typed|Placeholder|QC-157/);
  await unlock(first, PASSWORD);
  await expect.poll(() => field(first, 'Full name').inputValue()).toBe('Half Typed');

  const second = await context.newPage();
  await second.goto('/');
  await button(second, 'Use here').click();
  await unlock(second, PASSWORD);
  await expect.poll(() => field(second, 'Full name').inputValue()).toBe('Half Typed');
  await button(second, 'Cancel').click();
  await button(second, 'Discard').click();

  // The shot's encryption is held back until the other tab has asked to take over.
  await openPatient(second, PATIENT.fullName);
  await openCapture(second);
  const shutter = button(capture(second), 'Take photo');
  await shutter.click({ trial: true });
  await second.evaluate(() => {
    const asked = new Promise((resolve) => (new BroadcastChannel('clinic-photos.engine').onmessage = resolve));
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = (...input) => asked.then(() => encrypt(...input));
  });
  await shutter.click();
  await button(first, 'Use here').click();
  await heading(second, 'Open in another tab').waitFor();
  await unlock(first, PASSWORD);
  const states = async () => (await clinic.doctor.api.records('media')).map(({ uploadState }) => uploadState);
  await expect.poll(states).toEqual(['stored']);
});

releaseTest(
  'a click on a photo holds while its thumbnail arrives, and low space is told',
  async ({ clinic, openDevice }) => {
    const { episode } = await seedChart(clinic);
    const { page } = await openDevice();
    const content = await generatedPhoto(1);
    const { uploadUrl } = await clinic.doctor.api.post('/media', {
      id: randomUUID(),
      episodeId: episode.id,
      patientId: episode.patientId,
      kind: 'photo',
      phase: 'pre',
      capturedAt: inDays(0),
      sha256: sha256(content),
      bytes: content.length,
    });
    const tile = arrivals(page).getByTestId('media-tile');
    await tile.locator('[aria-hidden]').first().waitFor();
    await tile.hover();
    await page.mouse.down();
    await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 2 ** 20, usage: 0 })));
    await clinic.doctor.api.send('PUT', uploadUrl, content);
    await expect.poll(() => countPainted(tile)).toBe(1);
    await patientList(page).getByText('This device is low on space').waitFor();
    await page.mouse.up();
    await expect.poll(() => countPainted(viewer(page))).toBe(1);
  },
);
