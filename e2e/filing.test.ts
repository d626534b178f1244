import type { Page } from 'playwright-core';
import { capture, openCapture, takeShots } from './screens/capture';
import { button, choose, dialog, fill, heading, shown } from './screens/controls';
import { chooseFromChartMenu, openNeedsFiling, pickPatient } from './screens/filing';
import { countPainted, mediaTiles, patientDetail, storedTiles } from './screens/patient-detail';
import { openPatient, patientRows } from './screens/patient-list';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PATIENT,
  releaseTest,
  screenshot,
  seedChart,
  test,
} from './support';

/** The keys of everything that the app keeps in the browser's databases. */
function storedKeys(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys: string[] = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name!));
      for (const table of database.objectStoreNames) {
        const found = await done(database.transaction(table).objectStore(table).getAllKeys());
        keys.push(...found.map((key) => `${name}/${String(key)}`));
      }
      database.close();
    }
    return keys;
  });
}

test('acceptance check 10: a revoked device signs out and is empty, and its unsent photos are filed from Needs filing', async ({
  clinic,
  openDevice,
}) => {
  const { patient, episode } = await seedChart(clinic, { photos: [{ phase: 'pre' }] });
  const scenes = await Promise.all([generatedPhoto(5), generatedPhoto(6)]);
  const [phone, desk] = await Promise.all([openDevice({ size: 'phone', camera: scenes[0] }), openDevice()]);
  async function expectWiped(page: Page) {
    await page.getByText('An admin revoked this device').waitFor();
    await expect.poll(() => storedKeys(page)).toEqual(['clinic-photos.secrets/identity']);
    expect(await page.content()).not.toMatch(/Placeholder|QC-157/);
  }
  await openPatient(phone.page, PATIENT.fullName);
  await expect.poll(() => countPainted(mediaTiles(phone.page))).toBe(1);
  await expect.poll(async () => (await storedKeys(phone.page)).join()).toContain('clinic-photos.cache/');
  await phone.goOffline();
  await openCapture(phone.page, { phase: 'Post' });
  await takeShots(phone, scenes);
  await clinic.admin.api.post(`/devices/${phone.id}/revoke`);
  await phone.goOnline();
  await expectWiped(phone.page);
  expect(await capture(phone.page).count()).toBe(0);

  const { page } = desk;
  const bundles = await openNeedsFiling(page);
  await bundles.getByText('From a revoked device · 2 photos').waitFor();
  await screenshot(page, 'needs-filing');
  expect(await accessibilityProblems(page)).toEqual([]);
  await bundles.click();
  const form = shown(page, 'file-bundle');
  await expect.poll(() => countPainted(form.getByTestId('media-tile'))).toBe(2);
  await button(form, 'File to this patient').click();
  await form.getByText('Choose the patient').waitFor();
  await screenshot(page, 'file-bundle');
  expect(await accessibilityProblems(page)).toEqual([]);
  await pickPatient(form, PATIENT.fullName);
  await button(form, 'File to this patient').click();
  await expect.poll(() => storedTiles(page).count()).toBe(3);
  const filed = { patientId: patient.id, episodeId: episode.id, uploadState: 'stored' };
  await expect.poll(() => clinic.doctor.api.records('media')).toMatchObject([filed, filed, filed]);
  expect(await shown(page, 'needs-filing-row').count()).toBe(0);

  await clinic.admin.api.post(`/devices/${desk.id}/revoke`);
  await expectWiped(page);
});

releaseTest(
  'two photos are refiled to another patient with a reason, and a duplicate is merged',
  async ({ clinic, openDevice }) => {
    const zoe = await seedChart(clinic, { photos: [{ phase: 'pre' }, { phase: 'pre' }, { phase: 'pre' }] });
    const bram = await seedChart(clinic, { mrn: 'B-2', fullName: 'Bram Fictional', dob: '1971-05-02' });
    const { page } = await openDevice({ size: 'tablet' });
    const counts = async () => {
      const media = await clinic.doctor.api.records('media');
      return [zoe, bram].map(({ patient }) => media.filter(({ patientId }) => patientId === patient.id).length);
    };
    await openPatient(page, PATIENT.fullName);
    await chooseFromChartMenu(page, 'Select photos');
    for (const index of [0, 1]) await mediaTiles(page).nth(index).click();
    await button(shown(page, 'selection-bar'), 'Refile').click();
    const refile = shown(page, 'refile');
    await button(refile, 'Change patient').click();
    await pickPatient(refile, 'Bram Fictional', 'b-2');
    await button(refile, 'Refile').click();
    await refile.getByText(/^Give the reason/).waitFor();
    await screenshot(page, 'refile');
    expect(await accessibilityProblems(page)).toEqual([]);
    await button(refile, /^Episode:/).click();
    await button(dialog(page), /^Scar revision/).click();
    await fill(refile, { Reason: 'Wrong chart was open' });
    await choose(refile, 'Post');
    await button(refile, 'Refile').click();
    await patientDetail(page)
      .getByText(/^2 photos .* moved to another patient/)
      .waitFor();
    await patientDetail(page)
      .getByText(/Reason: Wrong chart was open/)
      .waitFor();
    await screenshot(page, 'refiled');
    await expect.poll(counts).toEqual([1, 2]);
    const moved = (await clinic.doctor.api.records('media')).filter(({ patientId }) => patientId === bram.patient.id);
    expect(moved).toMatchObject(moved.map(() => ({ episodeId: bram.episode.id, phase: 'post' })));

    await seedChart(clinic, { mrn: 'B-22', fullName: 'Bram Fictionl', dob: '1971-05-02', photos: [{ phase: 'pre' }] });
    await openPatient(page, 'Bram Fictionl');
    await heading(patientDetail(page), 'Bram Fictionl').waitFor();
    await chooseFromChartMenu(page, 'Merge duplicate');
    const merge = shown(page, 'merge-patient');
    await merge.getByText('Choose a possible match').waitFor();
    await screenshot(page, 'merge');
    await pickPatient(merge, 'Bram Fictional');
    await fill(merge, { Reason: 'MRN mistyped' });
    expect(await accessibilityProblems(page)).toEqual([]);
    await button(merge, 'Merge').click();
    await dialog(page).getByText('1 episode and 1 photo will move from MRN B-22 to MRN B-2').waitFor();
    await button(dialog(page), 'Merge').click();
    await heading(patientDetail(page), 'Bram Fictional').waitFor();
    await expect.poll(counts).toEqual([1, 3]);
    await expect.poll(() => patientRows(page).count()).toBe(2);
    await screenshot(page, 'merged');
  },
);
