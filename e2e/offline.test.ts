import { finishCapture, openCapture, pendingBadge, takeShots } from './screens/capture';
import { countPainted, mediaTiles, storedTiles } from './screens/patient-detail';
import { createPatient } from './screens/patient-form';
import { openPatient } from './screens/patient-list';
import { offlineBanner, unlock } from './screens/session';
import { expect, generatedPhoto, PASSWORD, PATIENT, seedChart, test } from './support';

const scenes = await Promise.all([1, 2, 3].map((seed) => generatedPhoto(seed)));

test('acceptance check 4: photos taken offline wait, then reach a second device', async ({ clinic, openDevice }) => {
  await seedChart(clinic);
  const [phone, workstation] = await Promise.all([openDevice({ size: 'phone', camera: scenes[0] }), openDevice()]);
  await openPatient(phone.page, PATIENT.fullName);
  await openPatient(workstation.page, PATIENT.fullName);
  // The app encodes on the main thread when its workers are missing, so only this notices a broken build of them.
  await expect.poll(() => phone.page.workers().length).toBe(2);
  const encoderJobs = await Promise.all(
    phone.page.workers().map((worker) =>
      worker.evaluateHandle(() => {
        const seen = { count: 0 };
        self.addEventListener('message', () => seen.count++);
        return seen;
      }),
    ),
  );

  await phone.goOffline();
  await offlineBanner(phone.page).waitFor();
  await openCapture(phone.page, { phase: 'Pre' });
  await takeShots(phone, scenes);
  await pendingBadge(phone.page).getByText('3 pending', { exact: true }).waitFor();
  for (const jobs of encoderJobs) expect(await jobs.evaluate(({ count }) => count)).toBeGreaterThan(0);
  expect(await offlineBanner(phone.page).count()).toBe(1);
  expect(await clinic.doctor.api.records('media')).toEqual([]);

  await phone.goOnline();
  await finishCapture(phone.page);
  await expect.poll(() => storedTiles(phone.page).count()).toBe(3);
  await expect.poll(() => pendingBadge(phone.page).or(offlineBanner(phone.page)).count()).toBe(0);
  await expect.poll(() => countPainted(storedTiles(workstation.page))).toBe(3);
  expect(await clinic.doctor.api.records('media')).toMatchObject(
    scenes.map(() => ({ phase: 'pre', uploadState: 'stored' })),
  );
});

test('a patient and a photo made while the server is down survive a browser restart', async ({
  server,
  clinic,
  openDevice,
}) => {
  const phone = await openDevice({ size: 'phone', camera: scenes[0], persistent: true });
  await server.stop('SIGKILL');
  await createPatient(phone.page, PATIENT);
  await openCapture(phone.page);
  await takeShots(phone, scenes.slice(0, 1));
  await phone.close();

  await server.start();
  await phone.open();
  await unlock(phone.page, PASSWORD);
  await openPatient(phone.page, PATIENT.fullName);
  await expect.poll(() => storedTiles(phone.page).count()).toBe(1);
  expect(await mediaTiles(phone.page).count()).toBe(1);
  const patients = await clinic.doctor.api.records('patient');
  expect(patients).toMatchObject([PATIENT]);
  expect(await clinic.doctor.api.records('media')).toMatchObject([
    { patientId: patients[0].id, uploadState: 'stored' },
  ]);
});
