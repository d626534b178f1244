import { compareScreen, openCompare } from './screens/compare';
import { button, dialog, field } from './screens/controls';
import { chooseFromChartMenu } from './screens/filing';
import { chooseFiles, importButton, importScreen } from './screens/import';
import { countPainted, mediaTiles, patientDetail } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { signIn, stayAway, unlock, waitUntilSignedIn } from './screens/session';
import { expect, generatedPhoto, PASSWORD, PATIENT, seedChart, test } from './support';

test('chosen files, a note and an export outlast the lock, unseen, and none passes to the next user', async ({
  clinic,
  openDevice,
}) => {
  await seedChart(clinic, { photos: [{ phase: 'pre' }, { phase: 'post' }] });
  const { page } = await openDevice();
  async function lock() {
    await stayAway(page);
    expect(await page.content()).not.toMatch(/Placeholder|QC-157|Scar revision|knee\.jpg|Swelling|blob:/);
  }
  await openPatient(page, PATIENT.fullName);

  await button(patientDetail(page), 'Import').click();
  await chooseFiles(page, { 'knee.jpg': Buffer.from(await generatedPhoto(5)) });
  await importScreen(page)
    .getByLabel(/^Date taken/)
    .fill('2024-03-01');
  await lock();
  await unlock(page, PASSWORD);
  await importButton(page).click();
  await expect.poll(() => countPainted(mediaTiles(page))).toBe(3);

  await openCompare(page);
  await button(compareScreen(page), 'File comparison').click();
  await field(dialog(page), 'Note').fill('Swelling is down');
  await lock();
  await unlock(page, PASSWORD);
  await button(dialog(page), 'File').click();
  await expect.poll(() => clinic.doctor.api.records('comparison')).toMatchObject([{ note: 'Swelling is down' }]);
  await expect.poll(() => countPainted(compareScreen(page).getByTestId('after-photo'))).toBe(1);
  await page.keyboard.press('Escape');

  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  async function exportBehindLock() {
    const held = new Promise((resolve) => page.route('**/exports', resolve, { times: 1 }));
    await button(page, 'Export').click();
    const route = await held;
    await lock();
    await route.fulfill({ response: await route.fetch() });
  }
  await chooseFromChartMenu(page, 'Export record');
  await exportBehindLock();
  await field(page, 'Password').fill(PASSWORD);
  expect(downloads).toHaveLength(0);
  await unlock(page, PASSWORD);
  await page.getByText(/^Exported .*\.zip/).waitFor();
  await expect.poll(() => downloads).toHaveLength(1);

  await exportBehindLock();
  await button(page, 'Change user').click();
  await signIn(page, clinic.therapist);
  await waitUntilSignedIn(page);
  expect(await page.getByText(/^Export/).count()).toBe(0);
  expect(downloads).toHaveLength(1);
});
