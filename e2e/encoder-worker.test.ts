import { openCapture, takeShots } from './screens/capture';
import { openPatient } from './screens/patient-list';
import { expect, generatedPhoto, PATIENT, seedChart, test } from './support';

// The app encodes on the main thread when its worker is missing, so no other test would notice a broken build of it.
test('the built app encodes shots in its workers by turns, also offline', async ({ clinic, openDevice }) => {
  await seedChart(clinic);
  const picture = await generatedPhoto(1);
  const device = await openDevice({ camera: picture });
  await openPatient(device.page, PATIENT.fullName);
  await expect.poll(() => device.page.workers().length).toBe(2);
  const counters = await Promise.all(
    device.page.workers().map((worker) =>
      worker.evaluateHandle(() => {
        const seen = { count: 0 };
        self.addEventListener('message', () => seen.count++);
        return seen;
      }),
    ),
  );

  await device.goOffline();
  await openCapture(device.page);
  await takeShots(device, [picture, picture]);
  expect(await Promise.all(counters.map((jobs) => jobs.evaluate(({ count }) => count)))).toEqual([1, 1]);
});
