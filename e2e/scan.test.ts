import { button, field, fill, heading, shown } from './screens/controls';
import { patientDetail } from './screens/patient-detail';
import { patientForm } from './screens/patient-form';
import { patientRows } from './screens/patient-list';
import { accessibilityProblems, expect, generatedPhoto, PATIENT, screenshot, seedChart, test } from './support';
import { BARCODE_FORMATS, barcodePicture } from './support/barcode';

const scanScreen = (page) => shown(page, 'scan');

async function scan(device, text, format) {
  await device.pointCameraAt(await barcodePicture(text, format), 'contain');
  await button(device.page, 'Scan wristband').click();
}

test('acceptance check 2: an unknown wristband starts a patient, who is given a diagnosis', async ({
  clinic,
  openDevice,
}) => {
  const device = await openDevice({ size: 'phone', camera: await generatedPhoto(1) });
  const { page } = device;
  await scan(device, 'QC-00157', 'Code128');
  await button(page, 'Create patient with MRN QC-00157').waitFor();
  await screenshot(page, 'scan-unknown');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Create patient with MRN QC-00157').click();
  const form = patientForm(page);
  expect(await field(form, 'MRN').inputValue()).toBe('QC-00157');

  await fill(form, { 'Full name': PATIENT.fullName, 'Date of birth': PATIENT.dob, Diagnosis: 'no such illness' });
  await form.getByText('No ICD-11 match').waitFor();
  await page.route('**/lookup', (route) => route.request().postData().includes('q=slow') || route.continue());
  await fill(form, { Diagnosis: 'slow' });
  await form.getByText('ICD-11 search is unavailable').waitFor();
  await fill(form, { Diagnosis: 'ulcer' });
  await button(form, /^Show more/).waitFor();
  await screenshot(page, 'diagnosis-more');
  await button(form, /^Show more/).click();
  await form.getByTestId('diagnosis-match').nth(6).waitFor();
  await fill(form, { Diagnosis: 'scar' });
  await form.getByText('World Health Organization').waitFor();
  await screenshot(page, 'diagnosis-search');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(form, /^Hypertrophic scar/).click();
  await button(form, 'Save').click();

  await patientDetail(page).getByText('EE60.1 Hypertrophic scar').waitFor();
  const diagnosis = { diagnosisCode: 'EE60.1', diagnosisUri: expect.stringContaining('id.who.int') };
  await expect.poll(() => clinic.doctor.api.records('patient')).toMatchObject([{ mrn: 'QC-00157', ...diagnosis }]);

  await button(page, 'Edit patient').click();
  await fill(form, { Diagnosis: 'Scar, raised' });
  await button(form, 'Save').click();
  await expect
    .poll(() => clinic.doctor.api.records('patient'))
    .toMatchObject([{ diagnosisTitle: 'Scar, raised', diagnosisCode: null, diagnosisUri: null }]);
});

test('acceptance check 3: a wristband in each format opens its patient, also offline', async ({
  clinic,
  openDevice,
}) => {
  for (const [index, fullName] of BARCODE_FORMATS.entries()) await seedChart(clinic, { mrn: `0012${index}`, fullName });
  const device = await openDevice({ role: 'therapist', size: 'phone', camera: await generatedPhoto(1) });
  const { page } = device;
  await expect.poll(() => patientRows(page).count()).toBe(BARCODE_FORMATS.length);
  for (const [index, format] of BARCODE_FORMATS.entries()) {
    await scan(device, `0012${index}`, format);
    await heading(patientDetail(page), format).waitFor();
    expect(await page.locator('video').count()).toBe(0);
    await button(page, 'Back').click();
    await device.goOffline();
  }

  await scan(device, '120', 'Code39');
  await scanScreen(page).getByText('No patient has MRN 120').waitFor();
  expect(await button(page, /^Create patient/).count()).toBe(0);
  await device.pointCameraAt(await barcodePicture('00120 Ward 4', 'QRCode'), 'contain');
  await scanScreen(page).getByText('The code says “00120 Ward 4”').waitFor();
});
