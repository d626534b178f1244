import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { samplePdf } from '../apps/mobile/test/support/sample-files';
import { ROOT } from '../scripts/bootstrap/run.js';
import { approveDevice, inviteFirstDoctor, openTab } from './screens/admin';
import { button, dialog, field, fill, heading, shown } from './screens/controls';
import { mediaTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { acceptInvite, offlineBanner, pendingCode, signIn, unlock, waitUntilSignedIn } from './screens/session';
import { accessibilityProblems, expect, PASSWORD, PATIENT, releaseTest, screenshot, seedChart, test } from './support';

const pathOf = (page: { url(): string }) => page.url().replace(/^http:\/\/[^/]+/, '');

test('the setup link leads to a doctor on an approved device, and revoking it says why', async ({
  server,
  openNewDevice,
}) => {
  const code = await server.setupCode();
  const { page: admin } = await openNewDevice({ address: `/#setup=${code}` });
  expect(await field(admin, 'Setup code').inputValue()).toBe(code);
  expect(admin.url()).not.toContain(code);
  expect(await accessibilityProblems(admin)).toEqual([]);
  await fill(admin, {
    'Clinic name': 'Test Clinic',
    'Your name': 'Alex Example',
    'E-mail': 'admin@clinic.example',
    Password: PASSWORD,
  });
  await field(admin, 'Password').press('Enter');
  const lostInvite = await inviteFirstDoctor(admin, 'Dana Example', 'dana@clinic.example');
  await button(admin, /Dana Example.*Code not used/).click();
  await button(admin, /Make a new code/).click();
  const invite = await shown(admin, 'invite-code').innerText();
  expect(invite).not.toBe(lostInvite);
  await button(admin, 'Done').click();
  await button(admin, 'Back').click();

  const { page: phone } = await openNewDevice({ size: 'phone', context: { colorScheme: 'dark' } });
  await acceptInvite(phone, invite, PASSWORD);
  const shortCode = await pendingCode(phone);
  await phone.reload();
  expect(await pendingCode(phone)).toBe(shortCode);
  expect(await accessibilityProblems(phone)).toEqual([]);
  await button(admin, /^1 device is waiting/).waitFor();
  expect(await accessibilityProblems(admin)).toEqual([]);
  await approveDevice(admin, shortCode);
  await phone.getByText('This device is now approved').waitFor();
  await fill(phone, { Password: PASSWORD });
  await button(phone, 'Sign in').click();
  await waitUntilSignedIn(phone);

  await button(admin, /^Revoke /)
    .and(admin.getByRole('button', { name: new RegExp(`^(?!.*${shortCode})`) }))
    .click();
  await dialog(admin)
    .getByText(/only admin.*recover-admin admin@clinic.example/)
    .waitFor();
  await screenshot(admin, 'revoke-own-device');
  await button(dialog(admin), 'Cancel').click();

  await admin.getByRole('heading', { name: 'Waiting for approval' }).waitFor({ state: 'hidden' });
  await button(admin, new RegExp(`^Revoke .* ${shortCode}$`)).click();
  await admin.getByRole('alertdialog').waitFor();
  expect(await accessibilityProblems(admin)).toEqual([]);
  await button(admin.getByRole('alertdialog'), 'Revoke').click();
  await phone.getByText('An admin revoked this device').waitFor();
  expect(await accessibilityProblems(phone)).toEqual([]);
});

releaseTest('a refused sign-in says why and keeps what was typed, also offline', async ({ clinic, openNewDevice }) => {
  const device = await openNewDevice();
  const { page } = device;
  await signIn(page, { email: 'doctor', password: PASSWORD });
  await page.getByText('Enter an e-mail address such as').waitFor();
  await signIn(page, { email: clinic.doctor.email, password: 'not the password' });
  await page.getByText('Wrong e-mail or password').waitFor();
  await button(page, 'Forgot your password?').click();
  await page.getByText(/Ask an admin for a reset code.*restored/s).waitFor();
  await screenshot(page, 'forgotten-password');

  await device.goOffline();
  await offlineBanner(page).waitFor();
  await button(page, 'Sign in').click();
  await page.getByRole('alert').getByText('cannot be reached').waitFor();
  expect(await field(page, 'E-mail').inputValue()).toBe(clinic.doctor.email);
});

releaseTest('a PDF that could not be fetched offline opens once the server is back', async ({ clinic, openDevice }) => {
  const { episode } = await seedChart(clinic);
  const device = await openDevice({ size: 'phone' });
  const { page, context } = device;
  // Or the device might fetch it ahead.
  await context.route('**/media/*/content*', (route) => route.fulfill({ status: 503 }));
  await clinic.doctor.api.addFile(episode, samplePdf('Referral'), { kind: 'document' });
  await openPatient(page, PATIENT.fullName);
  await mediaTiles(page).waitFor();
  await device.goOffline();
  await context.unroute('**/media/*/content*');
  await mediaTiles(page).click();
  await page.getByText('The PDF did not open').waitFor();
  await device.goOnline();
  await page.getByText('Page 1 of 1').waitFor();
});

test('Back, Forward, a reload and the lock keep the place, and show nothing while locked', async ({
  clinic,
  openDevice,
}) => {
  const { patient } = await seedChart(clinic);
  const { page } = await openDevice();
  const chart = `/app/patients/${patient.id}`;
  await button(page, new RegExp(PATIENT.fullName)).click();
  await expect.poll(() => pathOf(page)).toBe(chart);
  await page.goBack();
  await heading(page, 'Patients').waitFor();
  await page.goForward();
  await button(page, 'New episode').waitFor();
  expect(await page.title()).toBe('Clinic Photo Records');

  const changed = 'another long password';
  await button(page, 'Account').click();
  await button(page, 'Change password').click();
  await fill(page, { 'Current password': 'not the password', 'New password': changed, 'Repeat it': changed });
  await field(page, 'Repeat it').press('Enter');
  await page.getByText('This is not your current password').waitFor();
  await screenshot(page, 'change-password');
  await fill(page, { 'Current password': PASSWORD });
  await field(page, 'Repeat it').press('Enter');
  await page.getByText('Password changed').waitFor();

  await page.reload();
  await unlock(page, PASSWORD);
  await page.getByText('Wrong password').waitFor();
  await button(page, 'Forgot your password?').click();
  await page.getByText('Then choose “Change user”').waitFor();
  expect(await accessibilityProblems(page)).toEqual([]);
  await unlock(page, changed);
  await button(page, 'New episode').waitFor();
  expect(pathOf(page)).toBe(chart);

  await button(page, 'Back').click();
  await button(page, 'Account').click();
  await button(page, 'Lock').click();
  await heading(page, 'Locked').waitFor();
  expect(await page.content()).not.toContain(PATIENT.mrn);
  await button(page, 'Change user').click();
  await signIn(page, clinic.admin);
  await heading(page, 'Staff').waitFor();
  await expect.poll(() => pathOf(page)).toBe('/app/staff');

  await page.goto(chart);
  await unlock(page, PASSWORD);
  await heading(page, 'Staff').waitFor();
});

releaseTest(
  'an admin’s forms show refusals, keep typed text, invite a list and correct names',
  async ({ clinic, openDevice }) => {
    const { page } = await openDevice({ role: 'admin', size: 'phone' });
    await button(page, 'Invite staff').click();
    await fill(page, { Name: 'Second Dana', 'E-mail': clinic.doctor.email });
    await button(page, 'Create invite').click();
    await expect.poll(() => field(page, 'E-mail').getAttribute('aria-invalid')).toBe('true');

    await page.goBack();
    await button(page, 'Keep editing').click();
    expect(await field(page, 'Name').inputValue()).toBe('Second Dana');
    await expect.poll(() => pathOf(page)).toBe('/app/staff/invite');
    await button(page, 'Cancel').click();
    await button(page, 'Discard').click();
    await heading(page, 'Staff').waitFor();

    await button(page, 'Invite staff').click();
    await button(page, 'Paste a list of people instead').click();
    await fill(page, { People: `Ida Example\tida@clinic.example\tTherapist\nJo Example <${clinic.doctor.email}>` });
    await button(page, 'Create invites').click();
    await page.getByText(/^Jo Example.*already has an account/).waitFor();
    await screenshot(page, 'invite-list');
    await fill(page, { People: 'Jo Exmaple <jo@clinic.example>' });
    await button(page, 'Create invites').click();
    await expect.poll(() => shown(page, 'invite-code').count()).toBe(2);
    await button(page, 'Done').click();
    await button(page, /Jo Exmaple/).click();
    await button(page, 'Correct name or e-mail').click();
    await fill(page, { Name: 'Jo Example', 'E-mail': 'jo.example@clinic.example' });
    await screenshot(page, 'correct-staff');
    await button(page, 'Save').click();
    await heading(page, 'Jo Example').waitFor();
    await button(page, 'Back').click();
    await openTab(page, 'Devices');
    await button(page, /^Rename /)
      .first()
      .click();
    await fill(page, { Name: 'Theatre 2' });
    await button(page, 'Save').click();
    await button(page, /^Rename Theatre 2/).waitFor();
    await screenshot(page, 'devices');

    await button(page, 'Account').click();
    await page.getByRole('dialog').waitFor();
    expect(await accessibilityProblems(page)).toEqual([]);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
);

releaseTest('one tab runs the app, and “Use here” moves it either way', async ({ openDevice }) => {
  const { page: first, context } = await openDevice();
  const second = await context.newPage();
  await second.goto('/');
  for (const [here, there] of [
    [second, first],
    [first, second],
  ] as const) {
    await button(here, 'Use here').click();
    await heading(here, 'Locked').waitFor();
    await heading(there, 'Open in another tab').waitFor();
    expect(await button(there, 'Account').count()).toBe(0);
  }
});

releaseTest(
  'a recovery code from the server lets an admin in on a new device, whose list shows each device’s sync',
  async ({ server, clinic, openNewDevice }) => {
    const storage = ['--data', server.dataFolder, '--key-file', server.keyFile];
    const command = ['dist/cli.js', 'recover-admin', clinic.admin.email, ...storage];
    const { stdout } = await promisify(execFile)(process.execPath, command, { cwd: ROOT });
    await clinic.doctor.api.get('/sync?unsent=3');
    const { page } = await openNewDevice();
    await button(page, 'Recover admin access').click();
    await fill(page, {
      'Recovery code': /Recovery code: (\S+)/.exec(stdout)[1],
      'New password': 'another long password',
    });
    await button(page, 'Recover access').click();
    await page.getByRole('tab', { name: 'Devices' }).click();
    await page.getByText('3 unsent').waitFor();
    await page.getByText('Last sync').first().waitFor();
    await page.getByRole('img', { name: 'QR code of the server’s address' }).waitFor();
    expect(await accessibilityProblems(page)).toEqual([]);
  },
);
