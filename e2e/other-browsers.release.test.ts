import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder, By, Key, until } from 'selenium-webdriver';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { expect, PASSWORD, PATIENT, seedChart, sha256, test } from './support';
import { inOwnNetwork } from './support/own-network';

const PORT = 4444;
const WAIT_MS = 60_000;

// Playwright drives only its own builds of these browsers. These are the system's, each with its made-up camera.
const BROWSERS = {
  WebKit: {
    driver: ['xvfb-run', '--auto-servernum', 'WebKitWebDriver', `--port=${PORT}`],
    // As it comes, this WebKit has no `navigator.storage`, like Safari before version 17.
    capabilities: {
      browserName: 'MiniBrowser',
      'webkitgtk:browserOptions': { args: ['--automation', '--enable-mock-capture-devices=true'] },
    },
  },
  Firefox: {
    driver: [process.env.GECKODRIVER_PATH ?? 'geckodriver', `--port=${PORT}`],
    capabilities: {
      browserName: 'firefox',
      'moz:firefoxOptions': {
        args: ['-headless'],
        prefs: { 'media.navigator.streams.fake': true, 'media.navigator.permission.disabled': true },
      },
    },
  },
};

async function startBrowser({ driver: [command, ...args], capabilities }) {
  const home = mkdtempSync(join(tmpdir(), 'clinic-browser-'));
  const env = { PATH: process.env.PATH, HOME: home, TMPDIR: home };
  const driver = spawn(command, args, { env, stdio: 'ignore', detached: true });
  const url = `http://127.0.0.1:${PORT}`;
  onTestFinished(() => {
    process.kill(-driver.pid, 'SIGKILL');
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  });
  await expect.poll(async () => (await fetch(`${url}/status`)).ok).toBe(true);
  return new Builder().usingServer(url).withCapabilities(capabilities).build();
}

inOwnNetwork(import.meta.filename, () => {
  test.for(Object.keys(BROWSERS))(
    '%s keeps a photo taken with the server down, and sends it after a reload',
    async (name, { server, clinic }) => {
      await seedChart(clinic);
      const browser = await startBrowser(BROWSERS[name]);
      const visible = (locator) =>
        browser.wait(
          async () => {
            const all = await browser.findElements(locator);
            for (const element of all) if (await element.isDisplayed().catch(() => false)) return element;
          },
          WAIT_MS,
          `Nothing shows ${locator}`,
        );
      const control = (label) =>
        visible(
          By.xpath(
            `//*[self::button or self::input or @role="button"][@aria-label="${label}" or normalize-space()="${label}"]`,
          ),
        );
      const press = async (label) =>
        (await browser.wait(until.elementIsEnabled(await control(label)), WAIT_MS)).click();
      const text = (words) => visible(By.xpath(`//*[text()[contains(., "${words}")]]`));
      const byId = (id) => visible(By.css(`[data-testid="${id}"]`));

      await browser.get(server.url);
      await (await control('E-mail')).sendKeys(clinic.doctor.email);
      await (await control('Password')).sendKeys(PASSWORD, Key.ENTER);
      await text('Device pending approval');
      const pending = (await clinic.admin.api.devices()).find(({ status }) => status === 'pending');
      await clinic.admin.api.approveDevice(pending.id);
      await (await byId('patient-row')).click();
      await press('Capture');
      await browser.executeAsyncScript('navigator.serviceWorker.ready.then(() => arguments[0]())');

      await server.stop();
      await press('Take photo');
      await text('may erase unsent photos');
      await press('Done');
      await byId('media-tile');
      // WebDriver's own refresh goes round the service worker in Firefox.
      await browser.get(await browser.getCurrentUrl());
      await (await control('Password')).sendKeys(PASSWORD, Key.ENTER);
      await text(PATIENT.fullName);

      await server.start();
      const { api } = clinic.doctor;
      await expect.poll(() => api.records('media'), { timeout: WAIT_MS }).toMatchObject([{ uploadState: 'stored' }]);
      const [photo] = await api.records('media');
      const bytes = await api.download(`/media/${photo.id}/content`);
      expect(sha256(bytes)).toBe(photo.sha256);
      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: photo.width, height: photo.height });
      expect(Math.max(...(await sharp(bytes).stats()).channels.map(({ mean }) => mean)), 'not black').toBeGreaterThan(
        10,
      );

      await (await byId('media-tile')).click();
      const widths = () => browser.executeScript('return [...document.images].map((image) => image.naturalWidth)');
      await expect.poll(widths).toContain(photo.width);
      await browser.quit();
    },
  );
});
