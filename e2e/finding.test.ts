import { randomUUID } from 'node:crypto';
import { button, field, shown } from './screens/controls';
import { patientList, patientRows, searchPatients } from './screens/patient-list';
import { accessibilityProblems, expect, generatedPhoto, screenshot, seedChart, test } from './support';

test('patients are found offline by their care, listed and sorted, and their comparisons fill the Album', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const mrn = 'NORTH-WING-2027-0000000000048151';
  const photos = [{ phase: 'pre', capturedAt: '2024-03-11T09:00:00.000Z' }, { phase: 'post' }];
  const chart = await seedChart(clinic, { mrn, fullName: 'Zoë Müller', diagnosisTitle: 'Keloid', photos });
  const [beforeMediaId, afterMediaId] = chart.photos.map(({ id }) => id);
  await api.post('/comparisons', { id: randomUUID(), episodeId: chart.episode.id, beforeMediaId, afterMediaId });
  await api.addPatient({ mrn: '77', fullName: 'Ann Young', dob: '1991-12-24', sex: 'F' });
  const gone = await api.addPatient({ mrn: '78', fullName: 'Gil Gone', dob: '1970-01-01', sex: 'M' });
  await api.post(`/patients/${gone.id}/delete`, { reason: 'Test entry' });

  const device = await openDevice({ size: 'phone' });
  const { page } = device;
  const names = async () => (await patientRows(page).allInnerTexts()).map((row) => /Zoë|Ann|Gil/.exec(row)?.[0]);
  await expect.poll(names).toEqual(['Ann', 'Zoë']);
  expect(await patientRows(page).last().innerText()).toContain('Scar revision');
  const ending = await patientRows(page).getByText('48151').boundingBox();
  expect(ending.x + ending.width).toBeLessThan(390);
  await screenshot(page, 'patient-list-phone');
  expect(await accessibilityProblems(page)).toEqual([]);

  await button(patientList(page), /^Sorted by/).click();
  await button(page, 'Last name').click();
  await expect.poll(names).toEqual(['Zoë', 'Ann']);

  await button(patientList(page), 'Album').click();
  await shown(page, 'album-card')
    .getByText(/^Consent/)
    .waitFor();
  await screenshot(page, 'album-phone');
  expect(await accessibilityProblems(page)).toEqual([]);
  await field(page, 'Search the album').fill('rhinoplasty');
  await shown(page, 'album').getByText('No results').waitFor();
  await button(page, 'Back').click();

  await device.goOffline();
  for (const [typed, name] of Object.entries({
    'mueller scar': 'Zoë',
    '24/12/91': 'Ann',
    keloid: 'Zoë',
    gone: 'Gil',
  })) {
    await searchPatients(page, typed);
    await expect.poll(names).toEqual([name]);
  }
  expect(await patientRows(page).innerText()).toContain('Deleted patient');

  await searchPatients(page, '');
  await patientRows(page).first().focus();
  await page.keyboard.press('Tab');
  expect(await patientRows(page).and(page.locator(':focus')).count()).toBe(0);

  await page.setViewportSize({ width: 1440, height: 900 });
  await device.goOnline();
  const bundle = await api.post('/bundles', { id: randomUUID() });
  await api.addFile(
    await api.addEpisode(bundle, { title: 'Visit', procedureDate: '2025-01-01' }),
    await generatedPhoto(7),
  );
  await shown(page, 'arrival').filter({ hasText: 'Which patient?' }).locator('img').waitFor();
  await button(page, 'Blur pictures').click();
  const filters = () =>
    shown(page, 'just-in')
      .locator('img')
      .evaluateAll((all) => all.map((each) => each.style.filter));
  await expect.poll(filters).toEqual(Array(3).fill(expect.stringContaining('blur(24px)')));
  await screenshot(page, 'just-in-blurred');

  await button(patientList(page), 'Album').click();
  await shown(page, 'album-card').waitFor();
  await screenshot(page, 'album-workstation');
  await shown(page, 'album-card').click();
  await shown(page, 'compare').waitFor();
});
