import { button, heading } from './screens/controls';
import { patientDetail } from './screens/patient-detail';
import { patientForm, startNewPatient, submitPatient, typedPatient } from './screens/patient-form';
import { patientList, patientRows, searchPatients } from './screens/patient-list';
import { accessibilityProblems, expect, PATIENT, test } from './support';

async function expectRefusal(page, details, message) {
  await submitPatient(page, details);
  await patientForm(page).getByText(message).waitFor();
  expect(await typedPatient(page)).toEqual({ mrn: details.mrn, fullName: details.fullName, dob: details.dob });
}

test('acceptance checks 1 and 11: an empty clinic gets its first patient, whose MRN cannot be used again', async ({
  clinic,
  openDevice,
}) => {
  const { page } = await openDevice({ size: 'phone' });
  await patientList(page).getByText('No patients yet — scan a wristband or add one.').waitFor();
  expect(await button(patientList(page), 'Scan wristband').isVisible()).toBe(true);
  expect(await patientRows(page).count()).toBe(0);
  expect(await accessibilityProblems(page)).toEqual([]);

  await startNewPatient(page);
  await expectRefusal(page, { ...PATIENT, mrn: 'QC 157/2' }, /^MRN may contain only letters/);
  expect(await accessibilityProblems(page)).toEqual([]);
  const first = { ...PATIENT, fullName: '<img src=x> O’Brien & "Söhne"' };
  await submitPatient(page, first);
  await heading(patientDetail(page), first.fullName).waitFor();

  await clinic.doctor.api.addPatient({ ...PATIENT, mrn: 'RU-88', fullName: 'Иван Примеров' });
  await button(page, 'Back').click();
  await expect.poll(() => patientRows(page).count()).toBe(2);
  for (const [typed, mrn] of Object.entries({ SOHNE: PATIENT.mrn, примеров: 'RU-88' })) {
    await searchPatients(page, typed);
    await expect.poll(() => patientRows(page).allInnerTexts()).toEqual([expect.stringContaining(mrn)]);
  }

  await searchPatients(page, '');
  await startNewPatient(page);
  await expectRefusal(page, { ...PATIENT, mrn: PATIENT.mrn.toLowerCase() }, 'Patient already exists');
  await expect.poll(() => clinic.doctor.api.records('patient')).toHaveLength(2);
  expect(await clinic.doctor.api.records('patient')).toContainEqual(expect.objectContaining(first));
});
