import { finishCapture, openCapture, takeShots } from './screens/capture';
import { openPatient } from './screens/patient-list';
import { expect, generatedPhoto, PATIENT, seedChart, test } from './support';

test('a photo that is unsent when the page goes is stored by the service worker', async ({ clinic, openDevice }) => {
  const { episode } = await seedChart(clinic);
  const scene = await generatedPhoto(1);
  const device = await openDevice({
    size: 'phone',
    camera: scene,
    context: { serviceWorkers: 'allow', permissions: ['camera', 'background-sync'] },
  });
  const { page } = device;
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller), { timeout: 90_000 }).toBe(true);

  await openPatient(page, PATIENT.fullName);
  // This cuts off the page alone, so whatever arrives has come from the worker.
  await page.route(/\/(media|episodes|health|parcels)\b/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await openCapture(page);
  await takeShots(device, [scene]);
  await finishCapture(page);
  expect(await clinic.doctor.api.records('media')).toEqual([]);

  page.once('dialog', (question) => void question.accept());
  await page.goto('/manifest.webmanifest');
  await expect
    .poll(() => clinic.doctor.api.records('media'))
    .toMatchObject([{ patientId: episode.patientId, uploadState: 'stored' }]);
});
