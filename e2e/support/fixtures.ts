/* eslint-disable no-empty-pattern -- Vitest reads a fixture's needs from its first parameter. */
import type { Login, Role } from '@clinic-photos/domain';
import { type Browser, chromium } from 'playwright-core';
import { test as base, expect } from 'vitest';
import { type Account, type Clinic, enrolDevice, setUpClinic } from '../../scripts/clinic/clinic';
import { ServerProcess } from '../../scripts/clinic/server-process';
import { signIn, waitUntilSignedIn } from '../screens/session';
import { launchOptions } from './browser';
import { type DeviceOptions, TestDevice } from './device';
import { Guard } from './guard';
import { screenshot } from './inspect';

export const PASSWORD = 'correct horse battery';

interface Fixtures {
  sharedBrowser: () => Promise<Browser>;
  /** A server of this test's own, with no clinic until `clinic` is asked for. */
  server: ServerProcess;
  clinic: Clinic;
  guard: Guard;
  /** A device that the server has never seen, showing the app's first screen. */
  openNewDevice: (options?: DeviceOptions & { address?: string }) => Promise<TestDevice>;
  /** An approved device, signed in as the doctor unless a role or an account is given. */
  openDevice: (options?: DeviceOptions & { role?: Role; account?: Account }) => Promise<TestDevice>;
}

export const test = base.extend<Fixtures>({
  sharedBrowser: [
    async ({}, use): Promise<void> => {
      let browser: Promise<Browser> | undefined;
      await use(() => (browser ??= launchOptions().then((options) => chromium.launch(options))));
      await (await browser)?.close();
    },
    { scope: 'file' },
  ],

  server: async ({ task }, use) => {
    const server = await ServerProcess.start();
    await use(server);
    if (task.result?.state === 'fail') console.log(`The server printed:\n${server.output}`);
    await server.dispose();
  },

  clinic: async ({ server }, use) => use(await setUpClinic(server, 'Test Clinic', PASSWORD)),

  guard: async ({ server, onTestFinished }, use) => {
    const guard = new Guard(server.url);
    onTestFinished(() => expect(guard.faults).toEqual([]));
    await use(guard);
  },

  openNewDevice: async ({ server, guard, sharedBrowser, task }, use) => {
    const devices: TestDevice[] = [];
    await use(async (options = {}) => {
      const device = await TestDevice.create({ url: server.url, guard, sharedBrowser }, options);
      devices.push(device);
      await device.open(options.address);
      return device;
    });
    if (task.result?.state === 'fail') {
      const name = `failures/${task.name.replace(/\W+/g, '-').slice(0, 80)}`;
      await Promise.allSettled(devices.map(({ page }, index) => screenshot(page, `${name}-${index + 1}`)));
    }
    await Promise.all(devices.map((device) => device.dispose()));
  },

  openDevice: async ({ clinic, openNewDevice }, use) =>
    use(async ({ role = 'doctor', account = clinic[role], ...options } = {}) => {
      const device = await openNewDevice(options);
      // Approving while the first sign-in is on its way spares each test the pending screen's wait.
      await device.page.route(
        '**/auth/login',
        async (route) => {
          const login = route.request().postDataJSON() as Login;
          device.id = login.deviceId;
          await enrolDevice(clinic.admin.api, login);
          await route.continue();
        },
        { times: 1 },
      );
      await signIn(device.page, account);
      await waitUntilSignedIn(device.page);
      return device;
    }),
});

/** A journey off the main path, which only `npm run test:release` takes. */
export const releaseTest = test.runIf(process.env.RELEASE);
