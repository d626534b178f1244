import type { Page } from 'playwright-core';
import { capture, finishCapture, openCapture, takeShots } from './screens/capture';
import { button, choose, field, fill, heading, shown } from './screens/controls';
import { countPainted, mediaTiles, patientDetail, storedTiles } from './screens/patient-detail';
import { patientForm } from './screens/patient-form';
import { openPatient, patientList, patientRows } from './screens/patient-list';
import { shownPhoto, viewer } from './screens/viewer';
import { accessibilityProblems, expect, generatedPhoto, PATIENT, releaseTest, seedChart, test } from './support';

async function typeMrn(page: Page, mrn: string): Promise<void> {
  await fill(shown(page, 'scan'), { MRN: mrn });
  await button(page, 'Find patient').click();
}

releaseTest(
  'a typed MRN opens its patient, and an unknown one starts a new patient',
  async ({ clinic, openDevice }) => {
    await seedChart(clinic, { mrn: 'A-00123' });
    const { page } = await openDevice({ size: 'phone' });
    await patientRows(page).waitFor();
    await button(page, 'Scan wristband').click();
    await typeMrn(page, ' a-00123 ');
    await heading(patientDetail(page), PATIENT.fullName).waitFor();

    await button(page, 'Back').click();
    await button(page, 'Scan wristband').click();
    await typeMrn(page, 'A-123');
    await button(page, 'Create patient with MRN A-123').click();
    expect(await field(patientForm(page), 'MRN').inputValue()).toBe('A-123');
    expect(page.url()).not.toContain('A-123');
  },
);

test('an edit keeps a colleague’s change, and dates stay put in any zone', async ({ clinic, openDevice }) => {
  const { patient } = await seedChart(clinic, { photos: [{ capturedAt: '2024-03-10T00:30:00.000+09:00' }] });
  const { page } = await openDevice({ context: { timezoneId: 'Pacific/Pago_Pago' } });
  expect(await patientRows(page).innerText()).toMatch(/10 Mar 2024[^]*DOB 6 Jan 1980/);
  await openPatient(page, PATIENT.fullName);
  await button(page, 'Edit patient').click();
  await fill(patientForm(page), { Diagnosis: 'Keloid' });
  await clinic.doctor.api.send('PATCH', `/patients/${patient.id}`, JSON.stringify({ fullName: 'Zoë Renamed' }));
  await page.getByText('Zoë Renamed').first().waitFor({ state: 'attached' });
  await button(patientForm(page), 'Save').click();

  await patientDetail(page).getByText('Keloid').waitFor();
  await expect
    .poll(() => clinic.doctor.api.records('patient'))
    .toMatchObject([{ fullName: 'Zoë Renamed', dob: '1980-01-06', diagnosisTitle: 'Keloid' }]);
});

releaseTest('shots go to the episode and phase chosen at the shutter', async ({ clinic, openDevice }) => {
  const { episode: earlier } = await seedChart(clinic);
  const picture = await generatedPhoto(1);
  const device = await openDevice({ size: 'phone', camera: picture });
  const { page } = device;
  await openPatient(page, PATIENT.fullName);
  await button(patientDetail(page), 'New episode').click();
  await fill(shown(page, 'episode-form'), { Title: 'Laser', 'Procedure date': '2025-02-03' });
  await button(page, 'Save').click();

  await openCapture(page, { phase: 'Intra', bodySite: ' Left  cheek ' });
  await takeShots(device, [picture]);
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, /^Episode: Laser/).click();
  await button(page, /^Scar revision/).click();
  await choose(capture(page), 'Follow-up');
  // Leaving at once must not cost the shot.
  await button(page, 'Take photo').click();
  await finishCapture(page);

  await expect.poll(() => storedTiles(page).count()).toBe(2);
  const media = await clinic.doctor.api.records('media');
  const laser = (await clinic.doctor.api.records('episode')).find(({ title }) => title === 'Laser');
  expect(media.sort((first, second) => first.capturedAt.localeCompare(second.capturedAt))).toMatchObject([
    { episodeId: laser?.id, phase: 'intra', bodySite: 'Left cheek' },
    { episodeId: earlier.id, phase: 'followup' },
  ]);
});

test('a therapist can only look, and only what was shown is audited', async ({ clinic, openDevice }) => {
  const { patient, episode, photos } = await seedChart(clinic, {
    photos: [{ phase: 'post', bodySite: 'Chin' }, { phase: 'post', bodySite: 'Brow' }, { phase: 'followup' }],
  });
  const { page } = await openDevice({ role: 'therapist', size: 'phone' });
  await patientRows(page).waitFor();
  expect(await button(patientList(page), 'New patient').count()).toBe(0);
  await openPatient(page, PATIENT.fullName);
  await expect.poll(() => countPainted(mediaTiles(page))).toBe(3);
  expect(await button(page, /^(New|Edit|Capture|Add)/).count()).toBe(0);
  expect(await accessibilityProblems(page)).toEqual([]);

  await mediaTiles(page).first().click();
  await shownPhoto(page, /Chin/).waitFor();
  await button(viewer(page), 'Next').click();
  await shownPhoto(page, /Brow/).waitFor();

  // A photo that syncs in ahead of the one on show does not take its place.
  await clinic.doctor.api.addFile(episode, await generatedPhoto(9), { phase: 'pre' });
  await viewer(page).getByText('3 of 4').waitFor();
  await expect.poll(async () => (await shownPhoto(page, /Brow/).boundingBox())?.x).toBe(0);
  expect(await accessibilityProblems(page)).toEqual([]);

  const viewed = async () => {
    const route = `/audit-events?patientId=${patient.id}`;
    const { items } = await clinic.admin.api.get<{ items: { action: string; targetId: string }[] }>(route);
    return items.flatMap(({ action, targetId }) => (action === 'view' ? [targetId] : [])).sort();
  };
  await expect.poll(viewed).toEqual([patient.id, photos[0]?.id, photos[1]?.id].sort());
});
