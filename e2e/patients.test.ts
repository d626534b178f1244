import { button, heading } from './screens/controls';
import { patientDetail } from './screens/patient-detail';
import { patientForm, startNewPatient, submitPatient, typedPatient } from './screens/patient-form';
import { patientList, patientRows, searchPatients } from './screens/patient-list';
import { accessibilityProblems, expect, PATIENT, seedChart, test } from './support';

async function expectRefusal(page, details, message) {
  await submitPatient(page, details);
  await patientForm(page).getByText(message).waitFor();
  expect(await typedPatient(page)).toEqual({ mrn: details.mrn, fullName: details.fullName, dob: details.dob });
}

test('acceptance check 1: an empty clinic shows the empty message and Scan wristband', async ({ openDevice }) => {
  const { page } = await openDevice({ size: 'phone' });
  await patientList(page).getByText('No patients yet — scan a wristband or add one.').waitFor();
  expect(await button(patientList(page), 'Scan wristband').isVisible()).toBe(true);
  expect(await patientRows(page).count()).toBe(0);
  expect(await accessibilityProblems(page)).toEqual([]);
});

test('acceptance check 11: an MRN that exists fails with "Patient already exists"', async ({ clinic, openDevice }) => {
  await seedChart(clinic);
  const { page } = await openDevice({ size: 'phone' });
  await patientRows(page).waitFor();
  await startNewPatient(page);
  await expectRefusal(page, { ...PATIENT, fullName: 'Other Person' }, 'Patient already exists');
  await expectRefusal(page, { ...PATIENT, mrn: PATIENT.mrn.toLowerCase() }, 'Patient already exists');
  expect(await clinic.doctor.api.records('patient')).toMatchObject([PATIENT]);
});

test('bad input gets its message and stays in the form until it is corrected', async ({ clinic, openDevice }) => {
  const { page } = await openDevice({ size: 'phone' });
  await startNewPatient(page);
  const mrnRule = 'MRN may contain only letters, digits and hyphens, and is 1–32 characters long';
  const nameRule = 'A full name must be 1–100 characters';
  await expectRefusal(page, { ...PATIENT, mrn: 'QC 157/2' }, mrnRule);
  await expectRefusal(page, { ...PATIENT, fullName: '   ' }, nameRule);
  await expectRefusal(page, { ...PATIENT, mrn: '7'.repeat(33) }, mrnRule);
  await expectRefusal(page, { ...PATIENT, fullName: 'n'.repeat(101) }, nameRule);
  await expectRefusal(
    page,
    { ...PATIENT, dob: `${new Date().getFullYear() + 2}-01-01` },
    'DOB cannot be in the future',
  );
  expect(await accessibilityProblems(page)).toEqual([]);
  expect(await clinic.doctor.api.records('patient')).toEqual([]);

  const corrected = { ...PATIENT, fullName: '<img src=x> O’Brien & "Söhne"' };
  await submitPatient(page, corrected);
  await heading(patientDetail(page), corrected.fullName).waitFor();
  await expect.poll(() => clinic.doctor.api.records('patient')).toMatchObject([corrected]);
});

test('the list is searched by name or MRN, whatever the case, accents or script', async ({ clinic, openDevice }) => {
  await seedChart(clinic);
  await clinic.doctor.api.addPatient({ ...PATIENT, mrn: 'RU-88', fullName: 'Иван Примеров' });
  await clinic.doctor.api.addPatient({ ...PATIENT, mrn: 'JP-99', fullName: '見本 花子' });
  const { page } = await openDevice({ role: 'therapist' });
  await expect.poll(() => patientRows(page).count()).toBe(3);
  expect(await button(page, 'New patient').count()).toBe(0);

  for (const [typed, mrn] of Object.entries({ ZOE: PATIENT.mrn, примеров: 'RU-88', 花子: 'JP-99', 'ru-8': 'RU-88' })) {
    await searchPatients(page, typed);
    await expect.poll(() => patientRows(page).allInnerTexts()).toEqual([expect.stringContaining(mrn)]);
  }
});
