import { approveDevice, auditEvents, openTab, pressAndConfirm } from './screens/admin';
import { button, choose, dialog, field, fill, heading, shown } from './screens/controls';
import { mediaTiles, patientDetail } from './screens/patient-detail';
import { openPatient, patientList, patientRows, searchPatients } from './screens/patient-list';
import { acceptInvite, pendingCode, signIn, waitUntilSignedIn } from './screens/session';
import { viewer } from './screens/viewer';
import { accessibilityProblems, expect, PASSWORD, releaseTest, screenshot, seedChart, test } from './support';

const AWKWARD = `=1+1 <img src=x onerror="alert(1)"> O'Neil ../a\\b`;

test('acceptance check 9: a delete needs a reason, hides the photo, and shows in the Audit Log', async ({
  clinic,
  openDevice,
}) => {
  const { patient, photos } = await seedChart(clinic, { fullName: AWKWARD, photos: [{}, {}, {}, {}] });
  const [{ page }, { page: admin }] = await Promise.all([openDevice({ size: 'phone' }), openDevice({ role: 'admin' })]);
  await openPatient(page, AWKWARD);
  await mediaTiles(page).first().click();
  await button(viewer(page), 'Delete').click();
  await button(page, 'Delete 1 photo').click();
  await page.getByText('A reason must be').waitFor();
  expect(await accessibilityProblems(page)).toEqual([]);
  await fill(page, { Reason: AWKWARD });
  await button(page, 'Delete 1 photo').click();
  await expect.poll(() => mediaTiles(page).count()).toBe(3);

  await openTab(admin, 'Audit Log');
  await fill(admin, { 'Filter by MRN': patient.mrn.toLowerCase() });
  const deletes = auditEvents(admin).filter({ hasText: 'Deleted a photo or file' });
  expect(await deletes.innerText()).toMatch(new RegExp(`MRN ${patient.mrn}\\s+Taken [^]+Dr Dana Example on `));
  expect(await deletes.innerText()).toContain(`Reason: ${AWKWARD}`);
  expect(await accessibilityProblems(admin)).toEqual([]);
  // The patient's name is the same text, and must not be there a second time.
  expect((await admin.content()).match(/Neil/g)).toHaveLength(1);
  expect(await admin.locator('img[src="x"]').count()).toBe(0);

  await button(page, 'More').click();
  await button(page, 'Select photos').click();
  for (const index of [0, 1]) await mediaTiles(page).nth(index).click();
  await button(shown(page, 'selection-bar'), 'Delete').click();
  await fill(page, { Reason: 'Blurred' });
  await button(page, 'Delete 2 photos').click();
  await expect.poll(() => mediaTiles(page).count()).toBe(1);
  await deletes.nth(2).waitFor();
  const deleted = (await clinic.doctor.api.records('media')).filter((media) => media.deleted);
  expect(deleted.map((media) => media.deleteReason).sort()).toEqual([AWKWARD, 'Blurred', 'Blurred']);
  expect(deleted.map((media) => media.uploadState)).toEqual(photos.slice(1).map(() => 'stored'));

  await button(page, 'More').click();
  await button(dialog(page), 'Delete patient').click();
  await fill(page, { Reason: AWKWARD });
  await button(shown(page, 'deletion'), 'Delete patient').click();
  await patientDetail(page).getByText(`Reason: ${AWKWARD}`).waitFor();
  await button(page, 'All patients').click();
  await patientList(page).getByText('No patients yet').waitFor();
  await searchPatients(page, patient.mrn);
  await patientRows(page).filter({ hasText: 'Deleted patient' }).click();
  await button(page, 'Bring back').click();
  await heading(patientDetail(page), AWKWARD).waitFor();
  expect(await mediaTiles(page).count()).toBe(1);
  expect(await page.locator('img[src="x"]').count()).toBe(0);
  await auditEvents(admin).filter({ hasText: 'Brought back a patient' }).waitFor();
});

releaseTest(
  'an admin resets, changes and deactivates staff, marks a device as stolen, and reads it all in the log',
  async ({ clinic, openDevice, openNewDevice }) => {
    const member = {
      displayName: AWKWARD,
      email: 'awkward@clinic.example',
      password: PASSWORD,
      role: 'doctor',
    } as const;
    const { api } = await clinic.addStaff(member);
    const [{ page: admin }, { page }] = await Promise.all([
      openDevice({ role: 'admin' }),
      openNewDevice({ size: 'phone' }),
    ]);

    const guess = { email: clinic.therapist.email, password: 'not the password' };
    const [wrong, slowed] = [
      page.getByText('Wrong e-mail or password'),
      page.getByText(/^Too many wrong tries. Try again in/),
    ];
    for (let tries = 0; tries <= 5; tries++) {
      await Promise.all([page.waitForResponse('**/auth/login'), signIn(page, guess)]);
      await page.getByRole('button', { name: 'Sign in' }).and(page.locator('[aria-busy="false"]')).waitFor();
      await (tries < 5 ? wrong : slowed).waitFor();
    }

    await button(admin, /awkward@/).click();
    await heading(admin, AWKWARD).waitFor();
    expect(await accessibilityProblems(admin)).toEqual([]);
    await pressAndConfirm(admin, /Reset password/, 'Reset password');
    await acceptInvite(page, await shown(admin, 'invite-code').innerText(), PASSWORD);
    await expect(api.get('/patients')).rejects.toThrow('401');
    await button(admin, 'Done').click();
    await choose(admin, 'Therapist');
    await button(dialog(admin), 'Change role').click();
    await admin.getByText('Role changed').waitFor();
    await button(admin, 'Back').click();

    const shortCode = await pendingCode(page);
    await approveDevice(admin, shortCode);
    await button(dialog(page), 'OK').click();
    await waitUntilSignedIn(page);
    expect(await button(page, 'New patient').count()).toBe(0);

    await openTab(admin, 'Staff');
    await button(admin, /awkward@/).click();
    await pressAndConfirm(admin, /Deactivate/, 'Deactivate');
    await page.getByText('Your account was deactivated').waitFor();
    await pressAndConfirm(admin, /Reactivate/, 'Reactivate');
    await admin.getByText('Reactivated').waitFor();
    await button(admin, 'Back').click();

    await openTab(admin, 'Devices');
    await pressAndConfirm(admin, new RegExp(`^Mark as stolen .* ${shortCode}$`), 'Mark as stolen');
    await admin.getByText('Stolen', { exact: true }).waitFor();
    expect((await clinic.admin.api.devices()).filter((device) => device.stolen)).toMatchObject([{ shortCode }]);

    await openTab(admin, 'Audit Log');
    for (const verb of ['Invited', 'Reset the password of', 'Changed the role of', 'Deactivated', 'Reactivated'])
      await auditEvents(admin).getByText(`${verb} ${AWKWARD}`, { exact: true }).waitFor();
    await button(admin, /^Filter by action/).click();
    await button(dialog(admin), 'Changed a role').click();
    await expect
      .poll(() => auditEvents(admin).allInnerTexts())
      .toEqual([expect.stringContaining('From doctor to therapist')]);
    await screenshot(admin, 'audit-by-action');
    await button(admin, /^Filter by action/).click();
    await button(dialog(admin), 'All actions').click();
    await button(admin, /^Filter by user/).click();
    await button(dialog(admin), /^Dr Dana/).click();
    await expect
      .poll(() => auditEvents(admin).allInnerTexts())
      .toEqual([expect.stringContaining('Signed in'), expect.stringContaining('Set their password')]);

    const { patient } = await seedChart(clinic);
    const episode = { title: 'Review', procedureDate: '2024-03-12' };
    await Promise.all(Array.from({ length: 49 }, () => clinic.doctor.api.addEpisode(patient, episode)));
    await field(admin, 'Filter by MRN').fill(patient.mrn);
    await button(admin, 'Older events').click();
    await expect.poll(() => auditEvents(admin).allInnerTexts()).toEqual([expect.stringContaining('Created a patient')]);
    await button(admin, 'Newer events').click();
    await expect.poll(() => auditEvents(admin).count()).toBe(50);
  },
);
