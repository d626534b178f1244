import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import { devices } from 'playwright-core';
import sharp from 'sharp';
import { capture, finishCapture, openCapture } from './screens/capture';
import { button, heading } from './screens/controls';
import { openPatient } from './screens/patient-list';
import { offlineBanner, pendingCode, signIn, unlock, waitUntilSignedIn } from './screens/session';
import { accessibilityProblems, expect, generatedPhoto, PASSWORD, PATIENT, seedChart, test } from './support';
import { TestDevice } from './support/device';
import { Guard } from './support/guard';

/** Chromium's made-up camera has no flash or larger stills, so this answers as Chrome on Android does. */
function offerStills(jpeg) {
  ImageCapture.prototype.getPhotoCapabilities = async () => ({
    imageWidth: { min: 320, max: 8160 },
    imageHeight: { min: 240, max: 6120 },
    fillLightMode: ['off', 'auto', 'flash'],
  });
  ImageCapture.prototype.takePhoto = async (settings) => {
    window.stillSettings = settings;
    return new Blob([Uint8Array.from(atob(jpeg), (letter) => letter.charCodeAt(0))], { type: 'image/jpeg' });
  };
  delete Navigator.prototype.storage;
}

function passTime(page, where) {
  return page.evaluate(
    ([visibility, ms]) => {
      const show = (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      };
      show(visibility);
      const { now } = Date;
      Date.now = () => now() + ms;
      show('visible');
    },
    [where === 'in the background' ? 'hidden' : 'visible', LOCK_AFTER_MS],
  );
}

test('a phone’s browser asks to install, takes a flash still offline, warns, and unlocks by passkey', async ({
  server,
  clinic,
  sharedBrowser,
  onTestFinished,
}) => {
  await seedChart(clinic);
  // A passkey needs a name.
  const url = server.url.replace('127.0.0.1', 'localhost');
  const guard = new Guard(url);
  const options = {
    size: 'phone',
    camera: await generatedPhoto(1),
    context: { userAgent: devices['Pixel 7'].userAgent },
  };
  const phone = await TestDevice.create({ url, guard, sharedBrowser }, options);
  onTestFinished(() => phone.dispose());
  await phone.open('about:blank');
  const { page } = phone;
  const onItsSide = await sharp(await generatedPhoto(2, 2000, 1500))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await page.addInitScript(offerStills, onItsSide.toString('base64'));
  const system = await phone.context.newCDPSession(page);
  await system.send('WebAuthn.enable');
  const { authenticatorId } = await system.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf: true,
    },
  });

  await page.goto('/');
  await heading(page, 'Install the app first').waitFor();
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Continue in the browser').click();
  await signIn(page, clinic.doctor);
  await pendingCode(page);
  await clinic.admin.api.approveDevice((await clinic.admin.api.devices()).find(({ kind }) => kind === 'phone').id);
  await waitUntilSignedIn(page);

  await passTime(page, 'in the background');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Unlock, and use face or fingerprint next time').click();
  await page.getByText('Face or fingerprint unlock is on').waitFor();
  // Only the passkey can open what a reload has sealed.
  await page.reload();
  await openPatient(page, PATIENT.fullName);

  await phone.goOffline();
  await openCapture(page);
  await button(capture(page), /^Flash/).click();
  await button(capture(page), 'Take photo').click();
  await offlineBanner(page).getByText('may erase unsent photos').waitFor();
  expect(await page.evaluate(() => window.stillSettings)).toEqual({
    fillLightMode: 'auto',
    imageWidth: 4096,
    imageHeight: 3072,
  });
  await finishCapture(page);

  const asked = new Promise((resolve) => system.once('WebAuthn.credentialAsserted', resolve));
  await passTime(page, 'in the background');
  await asked;
  await heading(page, PATIENT.fullName).waitFor();

  await system.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
  await passTime(page, 'on the screen');
  expect(await heading(page, 'Locked').count()).toBe(0);
  await passTime(page, 'in the background');
  await page.getByText('did not confirm who you are').waitFor();
  await button(page, 'Use password').click();
  await unlock(page, PASSWORD);
  await heading(page, PATIENT.fullName).waitFor();

  await phone.goOnline();
  await expect
    .poll(() => clinic.doctor.api.records('media'))
    .toMatchObject([{ uploadState: 'stored', width: 1500, height: 2000 }]);
  await offlineBanner(page).waitFor({ state: 'detached' });
  await button(page, 'Back').click();
  await button(page, 'Account').click();
  await button(page, 'Turn off face or fingerprint unlock').click();
  await page.getByText('Face or fingerprint unlock is off').waitFor();
  expect(guard.faults).toEqual([]);
});
