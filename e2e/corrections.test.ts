import { auditEvents, openTab } from './screens/admin';
import { button, choose, dialog, fill, heading, shown } from './screens/controls';
import { chooseFromChartMenu, pickPatient } from './screens/filing';
import { mediaTiles, patientDetail } from './screens/patient-detail';
import { patientForm } from './screens/patient-form';
import { openPatient } from './screens/patient-list';
import { accessibilityProblems, expect, PATIENT, screenshot, seedChart, test } from './support';

test('an edit that meets a colleague’s is a conflict, which a therapist sees and a doctor settles', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const { patient, photos } = await seedChart(clinic, { photos: [{ phase: 'pre' }] });
  const [{ page }, desk] = await Promise.all([openDevice({ size: 'phone' }), openDevice({ role: 'therapist' })]);
  await openPatient(page, PATIENT.fullName);
  await button(page, 'Edit patient').click();
  await fill(patientForm(page), { 'Date of birth': '1980-06-01' });
  await api.send('PATCH', `/patients/${patient.id}`, JSON.stringify({ dob: '1981-01-06' }));
  await api.post(`/media/${photos[0].id}/delete`, {
    reason: 'Wrong patient',
    seen: { patientId: photos[0].episodeId },
  });
  await openPatient(desk.page, PATIENT.fullName);
  await shown(desk.page, 'conflict').waitFor();
  await button(patientForm(page), 'Save').dblclick();

  await expect.poll(() => shown(desk.page, 'conflict').count()).toBe(2);
  await patientDetail(desk.page).getByText('In conflict').waitFor();
  expect(await shown(desk.page, 'conflict').getByRole('button').count()).toBe(0);
  await screenshot(desk.page, 'conflict-therapist');
  await screenshot(page, 'conflict-chart');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Keep In this chart').click();
  await button(page, 'Back').click();
  await shown(page, 'needs-filing-row').click();
  await shown(page, 'conflict').getByText(PATIENT.mrn).waitFor();
  await page.getByText('Conflict settled').waitFor({ state: 'hidden' });
  await screenshot(page, 'conflict-list');
  await button(shown(page, 'conflict'), /^Use /).click();
  await page.getByText('Nothing needs filing').waitFor();
  await expect.poll(() => shown(desk.page, 'conflict').count()).toBe(0);
  expect(await api.get(`/patients/${patient.id}`)).toMatchObject({ dob: '1980-06-01' });
});

test('a merge and a deletion are both undone, and the admin reads their reasons', async ({ clinic, openDevice }) => {
  const { api } = clinic.doctor;
  const { patient, photos } = await seedChart(clinic, { photos: [{ phase: 'pre' }] });
  const twin = { mrn: 'TW-2', fullName: 'Ada Placeholder', diagnosisTitle: 'Keloid' };
  await seedChart(clinic, { ...twin, photos: [{ phase: 'pre' }] });
  await api.post(`/media/${photos[0].id}/delete`, { reason: 'Thought it was blurred' });
  const [{ page }, admin] = await Promise.all([openDevice({ size: 'phone' }), openDevice({ role: 'admin' })]);
  await openPatient(page, twin.fullName);
  await chooseFromChartMenu(page, 'Merge duplicate');
  const merge = shown(page, 'merge-patient');
  await pickPatient(merge, PATIENT.fullName);
  await choose(merge, twin.fullName);
  await fill(merge, { Reason: 'Entered twice' });
  await screenshot(page, 'merge-choices');
  await button(merge, 'Merge').click();
  await button(dialog(page), 'Merge').click();
  await expect.poll(() => api.get(`/patients/${patient.id}`)).toMatchObject({ ...twin, mrn: PATIENT.mrn });

  await button(page, 'Undo merge').scrollIntoViewIfNeeded();
  await screenshot(page, 'merge-note');
  await button(page, 'Undo merge').click();
  await fill(dialog(page), { Reason: 'They are twins' });
  await screenshot(page, 'merge-undo');
  await button(dialog(page), 'Undo merge').click();
  await heading(patientDetail(page), PATIENT.fullName).waitFor();
  await button(page, /^Deleted files/).click();
  await shown(page, 'deleted-file').waitFor();
  await screenshot(page, 'deleted-files');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, /^Bring back/).click();
  await button(page, 'Back').click();
  await expect.poll(() => mediaTiles(page).count()).toBe(1);
  await expect.poll(async () => (await api.get('/patients?mrn=TW-2')).items).toMatchObject([twin]);

  await openTab(admin.page, 'Audit Log');
  await auditEvents(admin.page)
    .getByText(/^Taken .*\sReason: Thought it was blurred/)
    .waitFor();
  await screenshot(admin.page, 'audit-reasons');
});
