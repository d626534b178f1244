import { MAX_UPLOAD_TRIES, retryDelayMs } from '@clinic-photos/domain';
import { finishCapture, openCapture, pendingBadge, takeShots } from './screens/capture';
import { button, dialog, fill, heading } from './screens/controls';
import { patientDetail } from './screens/patient-detail';
import { patientForm } from './screens/patient-form';
import { openPatient } from './screens/patient-list';
import { openUploads, uploadRows } from './screens/uploads';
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

test('acceptance check 12: an upload fails after five tries, and Retry stores it', async ({ clinic, openDevice }) => {
  await seedChart(clinic);
  const scene = await generatedPhoto(1);
  const device = await openDevice({ size: 'phone', camera: scene });
  const { page } = device;
  let failing = true;
  let tries = 0;
  await page.route('**/media/*/**', (route) => {
    if (!failing || route.request().method() !== 'PUT') return route.continue();
    tries += 1;
    return route.fulfill({ status: 500, json: { code: 'internal', message: 'The server had a problem' } });
  });
  await openPatient(page, PATIENT.fullName);
  await openCapture(page);
  await page.clock.install();
  await takeShots(device, [scene]);
  const uploads = await openUploads(page);
  const row = uploadRows(page);
  await row.getByText(/try \d of 5/).waitFor();
  await screenshot(page, 'uploads-trying');

  for (let tried = 1; tried < MAX_UPLOAD_TRIES; tried++) {
    await row.getByText(new RegExp(`try [${tried}-4] of 5|tried 5 times`)).waitFor();
    await page.clock.fastForward(retryDelayMs(tried));
  }
  await row.getByText('The server had a problem (tried 5 times)').waitFor();
  await page.clock.fastForward(retryDelayMs(MAX_UPLOAD_TRIES));
  expect(await row.innerText()).toMatch(/Zoë Placeholder · QC-157204[^]*Failed/);
  expect(await button(row, 'Discard').count()).toBe(0);
  expect(await button(uploads, 'Retry all').count()).toBe(1);
  await screenshot(page, 'uploads-failed');
  expect(await accessibilityProblems(page)).toEqual([]);
  expect(tries).toBe(5);

  failing = false;
  await button(row, 'Retry').click();
  await uploads.getByText('Everything is stored').waitFor();
  await uploads.getByText(/Last synced/).waitFor();
  await screenshot(page, 'uploads-empty');
  expect(await clinic.doctor.api.records('media')).toMatchObject([{ uploadState: 'stored' }]);
  await button(page, 'Back').click();
  await finishCapture(page);
  expect(await pendingBadge(page).count()).toBe(0);
});

releaseTest(
  'a refused change is discarded after a question, and an unreadable record shows as set aside',
  async ({ clinic, openDevice }) => {
    await seedChart(clinic);
    const device = await openDevice({ size: 'phone' });
    const { page } = device;
    await openPatient(page, PATIENT.fullName);
    await device.goOffline();
    await button(page, 'Edit patient').click();
    await fill(patientForm(page), { MRN: 'B-2' });
    await button(patientForm(page), 'Save').click();
    await patientDetail(page).getByText('B-2').first().waitFor();
    await seedChart(clinic, { mrn: 'B-2', fullName: 'Bram Fictional' });
    await device.goOnline();

    const uploads = await openUploads(page);
    await uploadRows(page).getByText('MRN B-2 belongs to Bram Fictional').waitFor();
    await page.route(
      '**/sync?*',
      async (route) => {
        const json = await (await route.fetch()).json();
        json.changes.unshift({ type: 'patient', record: { id: 'from a later version' } });
        await route.fulfill({ json });
      },
      { times: 1 },
    );
    // A held call is answered only when something changes.
    await expect
      .poll(async () => {
        await clinic.doctor.api.addPatient({ ...PATIENT, mrn: `E-${Date.now()}`, fullName: 'Later Fictional' });
        return uploads.innerText();
      })
      .toContain('1 record set aside');
    await screenshot(page, 'uploads-refused');
    expect(await accessibilityProblems(page)).toEqual([]);

    await button(uploads, 'Discard').click();
    await button(dialog(page), 'Keep').click();
    await button(uploads, 'Discard').click();
    await heading(dialog(page), 'Discard this patient edit?').waitFor();
    await button(dialog(page), 'Discard').click();
    await uploads.getByText('Everything is stored').waitFor();
    await button(page, 'Back').click();
    await patientDetail(page).getByText(PATIENT.mrn).first().waitFor();
    await pendingBadge(page).getByText('1 set aside').waitFor();
  },
);
