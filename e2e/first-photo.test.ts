import { approveDevice, inviteFirstDoctor } from './screens/admin';
import { finishCapture, openCapture, takeShots } from './screens/capture';
import { button } from './screens/controls';
import { countPainted, mediaTiles, storedTiles } from './screens/patient-detail';
import { createPatient } from './screens/patient-form';
import { openPatient, patientList } from './screens/patient-list';
import { acceptInvite, pendingCode, setUp, signIn } from './screens/session';
import { shownHash, viewer } from './screens/viewer';
import {
  expect,
  hasSharedData,
  NO_SHARED_DATA,
  PASSWORD,
  PATIENT,
  pictureDistance,
  sha256,
  sharedFile,
  test,
} from './support';
import { ApiClient } from '../scripts/clinic/api-client';

const SCENES = ['ISIC_0000000.jpg', 'Apple_iPhone_5.jpg', 'Landscape_1.jpg'].map((name) =>
  sharedFile(`photos/${name}`),
);
const DOCTOR = { email: 'dana@clinic.example', password: PASSWORD };

test('a new clinic gets three photos from a phone to a workstation', async ({ server, openNewDevice, skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const office = await openNewDevice();
  await setUp(office.page, {
    code: await server.setupCode(),
    clinicName: 'Test Clinic',
    displayName: 'Alex Example',
    email: 'alex@clinic.example',
    password: PASSWORD,
  });
  const inviteCode = await inviteFirstDoctor(office.page, 'Dr Dana Example', DOCTOR.email);

  const [phone, workstation] = await Promise.all([
    openNewDevice({ size: 'phone', camera: SCENES[0] }),
    openNewDevice(),
  ]);
  await acceptInvite(phone.page, inviteCode, PASSWORD);
  await approveDevice(office.page, await pendingCode(phone.page));

  await signIn(workstation.page, DOCTOR);
  const shortCode = await pendingCode(workstation.page);
  const signedIn = workstation.page.waitForResponse(
    (response) => response.url().endsWith('/auth/login') && response.ok(),
  );
  await approveDevice(office.page, shortCode);
  const api = new ApiClient(server.url, await (await signedIn).json());
  await patientList(workstation.page).waitFor();
  let reloads = 0;
  workstation.page.on('load', () => reloads++);

  await createPatient(phone.page, PATIENT);
  await openPatient(workstation.page, PATIENT.fullName);
  await openCapture(phone.page, { phase: 'Pre', bodySite: 'Left cheek' });
  await takeShots(phone, SCENES);
  await finishCapture(phone.page);

  for (const { page } of [workstation, phone]) {
    await expect.poll(() => storedTiles(page).count()).toBe(3);
    await expect.poll(() => countPainted(mediaTiles(page))).toBe(3);
  }
  expect(reloads).toBe(0);

  const photos = (await api.records('media')).sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt));
  expect(photos).toMatchObject(SCENES.map(() => ({ phase: 'pre', bodySite: 'Left cheek', uploadState: 'stored' })));
  for (const [index, photo] of photos.entries()) {
    const bytes = await api.download(`/media/${photo.id}/content`);
    expect(sha256(bytes)).toBe(photo.sha256);
    expect(await pictureDistance(bytes, SCENES[index]), `shot ${index + 1} shows its scene`).toBeLessThan(12);
  }

  const hashesShown = [];
  for (const tile of await mediaTiles(workstation.page).all()) {
    await tile.click();
    await expect.poll(() => countPainted(viewer(workstation.page))).toBe(1);
    hashesShown.push(await shownHash(workstation.page));
    await button(viewer(workstation.page), 'Close').click();
  }
  expect(hashesShown.sort()).toEqual(photos.map((photo) => photo.sha256).sort());
});
