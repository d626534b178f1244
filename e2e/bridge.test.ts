import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { openReceiver } from '../apps/bridge/test/receiver';
import { ROOT } from '../scripts/bootstrap/run.js';
import { approveDevice, auditEvents, openTab, pressAndConfirm } from './screens/admin';
import { button, dialog, fill, heading, shown } from './screens/controls';
import { mediaTiles, patientDetail } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { signIn, unlock } from './screens/session';
import { viewer } from './screens/viewer';
import { accessibilityProblems, expect, PASSWORD, releaseTest, screenshot, seedChart, test } from './support';

releaseTest(
  'a doctor makes a bridge, and an admin approves it, ticks off a wrong copy and revokes it',
  async ({ server, clinic, openDevice }) => {
    const { patient, photos } = await seedChart(clinic, { photos: [{ phase: 'pre' }] });
    const [{ page }, { page: admin }] = await Promise.all([
      openDevice({ size: 'phone' }),
      openDevice({ role: 'admin' }),
    ]);
    await button(page, 'Account').click();
    await button(page, 'Folder or PACS bridge').click();
    await fill(page, { Name: 'Plastics shared drive' });
    await screenshot(page, 'bridge-new');
    await button(page, 'Create code').click();
    const [, ...command] = (await shown(page, 'bridge-command').innerText()).split(' ');
    expect(await accessibilityProblems(page)).toEqual([]);
    await screenshot(page, 'bridge-code');
    await button(page, 'Done').click();

    const cwd = path.dirname(server.dataFolder);
    const pacs = await openReceiver();
    const bridge = spawn(process.execPath, [path.join(ROOT, 'dist/cli.js'), ...command, '--pacs', pacs.address], {
      cwd,
    });
    onTestFinished(() => void bridge.kill('SIGKILL'));
    const ended = once(bridge, 'close');
    const [waiting] = await once(bridge.stderr, 'data');
    await approveDevice(admin, /code (\w+)/.exec(String(waiting))![1]!);
    await admin.getByText(/Folder: up to date\s+PACS: up to date/).waitFor();
    const file = path.join(cwd, 'photos', `${patient.mrn} ${patient.fullName}`, 'index.csv');
    await expect.poll(() => existsSync(file)).toBe(true);
    expect(statSync(file).mode & 0o047).toBe(0o040 & ~process.umask());

    await openPatient(page, patient.fullName);
    await mediaTiles(page).first().click();
    await button(viewer(page), 'Details').click();
    await shown(page, 'deliveries')
      .getByText(/PACS · Plastics shared drive/)
      .waitFor();
    await screenshot(page, 'bridge-deliveries');

    pacs.answer = () => 0xa700;
    await clinic.doctor.api.post(`/media/${photos[0]!.id}/delete`, { reason: 'Wrong patient' });
    await button(admin, /Wrong copies to remove/).click();
    await admin
      .getByText(/PACS: 1 file waiting\s+Last error .*status A700/)
      .last()
      .waitFor();
    expect(await shown(admin, 'stray-copy').innerText()).toContain(pacs.photos()[0].SOPInstanceUID);
    expect(await accessibilityProblems(admin)).toEqual([]);
    await screenshot(admin, 'bridge-status');
    await admin.setViewportSize({ width: 375, height: 812 });
    await shown(admin, 'stray-copy').scrollIntoViewIfNeeded();
    await screenshot(admin, 'bridge-status-phone');
    await pressAndConfirm(admin, new RegExp(`^Removed: MRN ${patient.mrn}`), 'Yes, it is gone');
    await shown(admin, 'stray-copy').waitFor({ state: 'detached' });
    await pressAndConfirm(admin, /^Revoke Plastics shared drive/, 'Revoke');
    expect(await ended).toEqual([1, null]);
    await openTab(admin, 'Audit Log');
    await auditEvents(admin)
      .filter({ hasText: /Exported a photo.*A bridge on Plastics/s })
      .first()
      .waitFor();
  },
);

test('a link opens its patient after sign-in, also beside an open tab, and the MRN goes in no address', async ({
  server,
  clinic,
  openDevice,
}) => {
  const { patient } = await seedChart(clinic, { mrn: 'LINK-77' });
  await seedChart(clinic, { mrn: 'LINK-78', fullName: 'Second Patient' });
  const { page, context } = await openDevice();
  const addresses: string[] = [];
  context.on('request', (request) => addresses.push(request.url().split('#')[0]!, request.headers().referer ?? ''));
  await button(page, 'Account').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
  await page.goto(`${server.url}/#mrn=link-77`);
  await signIn(page, { email: clinic.doctor.email, password: PASSWORD });
  await patientDetail(page).getByText(patient.fullName).first().waitFor();
  addresses.push(page.url());

  const second = await context.newPage();
  await second.goto(`${server.url}/#mrn=LINK-78`);
  await unlock(second, PASSWORD);
  await patientDetail(second).getByText('Second Patient').first().waitFor();
  addresses.push(second.url());
  await second.evaluate(() => (location.hash = 'mrn=LINK-79'));
  await heading(dialog(second), 'No patient has MRN LINK-79').waitFor();
  expect([...addresses, second.url()].filter((address) => /link-7/i.test(address))).toEqual([]);
});
