import { courseOf, measuredSize } from '@clinic-photos/domain';
import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import { capture, prompt, takeShots } from './screens/capture';
import { button, choose, fill, heading, shown } from './screens/controls';
import { openCourse, patientDetail } from './screens/patient-detail';
import { submitPatient } from './screens/patient-form';
import { openPatient } from './screens/patient-list';
import { viewer } from './screens/viewer';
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
import { barcodePicture } from './support/barcode';

const PORTRAIT = { width: 960, height: 1280 };
const FACE = ['front', 'oblique-right', 'profile-right', 'oblique-left', 'profile-left'].map((view) => `face.${view}`);
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Counts in the page, so that no helper can tap unseen. Each reading starts the count again. */
async function tapCounter(page: Page) {
  const counted = await page.evaluateHandle(() => {
    const taps: number[] = [];
    addEventListener('pointerdown', ({ clientY }) => taps.push(clientY / innerHeight), true);
    return taps;
  });
  return () => counted.evaluate((taps) => taps.splice(0));
}

async function spotOn(screen: Locator, x: number, y: number): Promise<[number, number]> {
  const box = await screen.getByTestId('zoom-box').boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

test('six moles take 16 taps, a five-view follow-up 8, and each further patient on the round 2', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const moles = await api.addPatient(PATIENT);
  const baseline = FACE.map((view) => ({ phase: 'pre', view, shotListId: 'face', capturedAt: daysAgo(20) }) as const);
  const face = await seedChart(clinic, { mrn: 'F-2', fullName: 'Fay Fictional', photos: baseline });
  const scene = await generatedPhoto(1, PORTRAIT.width, PORTRAIT.height);
  const device = await openDevice({ size: 'phone', camera: scene, cameraSize: PORTRAIT });
  const { page } = device;
  const taps = await tapCounter(page);
  const shutter = button(capture(page), 'Take photo');
  const map = shown(page, 'lesion-map');

  await page.getByText(PATIENT.fullName).click();
  await button(patientDetail(page), 'Start a mole map').click();
  await shutter.click();
  for (let number = 1; number <= 6; number++) {
    await map.getByTestId('zoom-box').waitFor();
    await page.mouse.click(...(await spotOn(map, number / 7, 0.2 + (number % 3) / 5)));
    await prompt(page).getByText(`Lesion ${number} · Close-up`).waitFor();
    await shutter.click();
  }
  await button(capture(page), 'Lesion 6, done').waitFor();
  await screenshot(page, 'mole-map');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(capture(page), 'Done').click();
  expect(await taps()).toHaveLength(16);
  await button(patientDetail(page), 'Course of Lesion 4').click();
  await heading(shown(page, 'course'), 'Lesion 4').waitFor();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await taps();
  await page.getByText('Fay Fictional').click();
  await button(patientDetail(page), 'Capture').click();
  for (const index of FACE.keys()) {
    await prompt(page)
      .getByText(`${index + 1} of 5`)
      .waitFor();
    await shutter.click();
  }
  await button(capture(page), 'Done').click();
  expect(await taps()).toHaveLength(8);

  const next = await seedChart(clinic, { mrn: 'W-3', fullName: 'Wim Fictional' });
  await button(patientDetail(page), 'Capture').click();
  await device.pointCameraAt(await barcodePicture('W-3', 'QRCode'), 'contain');
  await taps();
  await button(capture(page), 'Next patient').click();
  await shown(page, 'capture-name').getByText('Wim Fictional').waitFor();
  await shutter.click({ trial: true });
  await device.pointCameraAt(await sharp(scene).blur(6).toBuffer());
  await shutter.click();
  const heights = await taps();
  expect([heights.length, heights.every((height) => height > 0.8)]).toEqual([2, true]);

  await capture(page).getByText('That photo looks blurred').waitFor();
  await screenshot(page, 'capture-blurred');
  await device.pointCameraAt(scene);
  await button(capture(page), 'Retake').click();
  await shutter.dblclick();
  await fill(capture(page), { 'Body site': 'Shin' });
  // It is busy until the retake is saved.
  await button(capture(page), 'Apply').and(page.locator('[aria-busy=false]')).click();

  const photosOf = async ({ id }) => (await api.records('media')).filter(({ patientId }) => patientId === id);
  await expect
    .poll(async () =>
      (await photosOf(next.patient)).map(({ bodySite, retakeOf }) => `${bodySite} ${!!retakeOf}`).sort(),
    )
    .toEqual(['Shin false', 'Shin true']);
  const lesions = (await photosOf(moles)).map(({ bodySite, phase }) => `${bodySite} ${phase}`).sort();
  expect(lesions).toEqual([1, 2, 3, 4, 5, 6].map((number) => `Lesion ${number} pre`).concat('null pre'));
  const { rows } = courseOf({ media: await photosOf(face.patient) }, face.episode.id);
  expect(rows.map(({ photos }) => photos.length)).toEqual([2, 2, 2, 2, 2]);
});

test('a wound is measured on a turned photo within 2%, and its course shows the change and a note', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const patient = await api.addPatient(PATIENT);
  const episode = await api.addEpisode(patient, {
    title: 'Ulcer',
    kind: 'monitoring',
    procedureDate: daysAgo(18).slice(0, 10),
  });
  // The photo is 120 mm wide. The ruler runs for 100 mm down its foot, and the wound is 40 by 20 mm.
  const drawing =
    '<rect width="1200" height="900" fill="#c9a080"/><path d="M100 800h1000" stroke="#fff" stroke-width="20"/><ellipse cx="500" cy="300" rx="200" ry="100" fill="#a22"/>';
  const jpeg = await sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${drawing}</svg>`),
  )
    .jpeg()
    .toBuffer();
  const wound = { bodySite: 'Heel', side: 'left', view: 'wound.close-up', width: 1200, height: 900 } as const;
  const first = await api.addFile(episode, jpeg, { ...wound, phase: 'pre', capturedAt: daysAgo(18) });
  const latest = await api.addFile(episode, jpeg, { ...wound, phase: 'followup', capturedAt: daysAgo(0) });
  const ruler = { from: { x: 0, y: 1 }, to: { x: 1, y: 1 }, millimetres: 100 };
  const square = [
    [0, 0],
    [0.5, 0],
    [0.5, 0.25],
    [0, 0.25],
  ].map(([x, y]) => ({ x, y }));
  await api.post('/measurements', {
    id: crypto.randomUUID(),
    mediaId: first.id,
    aspectRatio: 1,
    ruler,
    length: null,
    outline: square,
  });

  const { page } = await openDevice({ size: 'phone' });
  await openPatient(page, PATIENT.fullName);
  const pair = patientDetail(page).getByTestId('course-pair');
  await pair.getByText('Day 18').waitFor();
  expect((await pair.boundingBox()).y).toBeLessThan(page.viewportSize().height / 2);
  await patientDetail(page).getByTestId('media-tile').last().click();
  await button(viewer(page), 'Refile').click();
  await button(shown(page, 'refile'), 'Turn right').click();
  await button(shown(page, 'refile'), 'Refile').click();

  const course = await openCourse(page);
  await course.getByTestId('media-tile').last().click();
  await button(viewer(page), 'Measure').click();
  const measure = shown(page, 'measure');
  await measure.locator('img').first().waitFor();
  const turned = (x: number, y: number) => spotOn(measure, 1 - y / 900, x / 1200);
  const colourAt = async ([x, y]: [number, number]) =>
    (
      await sharp(await page.screenshot({ clip: { x, y, width: 1, height: 1 } }))
        .raw()
        .toBuffer()
    )[1];
  await expect.poll(async () => colourAt(await turned(500, 300))).toBeLessThan(60);
  for (const x of [100, 1100]) await page.mouse.click(...(await turned(x, 800)));
  await choose(measure, '10 cm');
  await page.mouse.move(...(await turned(700, 300)));
  await page.mouse.down();
  for (let step = 1; step <= 40; step++) {
    const angle = (step * Math.PI) / 20;
    await page.mouse.move(...(await turned(500 + 200 * Math.cos(angle), 300 + 100 * Math.sin(angle))));
  }
  await page.mouse.up();
  await choose(measure, 'Length');
  for (const x of [300, 700]) await page.mouse.click(...(await turned(x, 300)));
  await measure.getByText(/mm \(estimate\)/).waitFor();
  await screenshot(page, 'measure');
  await button(measure, 'Save').click();
  await button(viewer(page), 'Close').click();

  await course.getByText(/^On .+ · 5[01]% smaller than at baseline/).waitFor();
  await button(course, /^Add a note/).click();
  await fill(page, { Note: 'Clean and dry' });
  await button(page, 'Save').click();
  await course.getByText('Clean and dry').waitFor();
  await screenshot(page, 'course-wound');
  expect(await accessibilityProblems(page)).toEqual([]);
  const saved = async () => (await api.records('measurement')).find(({ mediaId }) => mediaId === latest.id);
  await expect.poll(saved).toBeDefined();
  const { lengthMm, areaMm2 } = measuredSize(await saved());
  for (const error of [lengthMm / 40, areaMm2 / (Math.PI * 200)]) expect(Math.abs(error - 1)).toBeLessThan(0.02);
});

releaseTest(
  'shooting goes on when an offline patient’s MRN turns out to be taken, and the photos are then split by scanning',
  async ({ clinic, openDevice }) => {
    const { api } = clinic.doctor;
    const scene = await generatedPhoto(2);
    const device = await openDevice({ size: 'phone', camera: scene });
    const { page } = device;
    await device.goOffline();
    const holder = await api.addPatient(PATIENT);
    const operation = await api.addEpisode(holder, { title: 'Graft', procedureDate: daysAgo(5).slice(0, 10) });
    const other = await api.addPatient({ ...PATIENT, mrn: 'B-2', fullName: 'Bram Fictional' });
    await button(page, 'New patient').click();
    await submitPatient(page, { ...PATIENT, fullName: 'Mistyped Fictional' });
    await button(patientDetail(page), 'Capture').click();
    await takeShots(device, [scene]);
    await device.goOnline();
    await capture(page).getByText('This MRN is taken').waitFor();
    await takeShots(device, [scene, scene]);
    await button(capture(page), 'Done').click();
    await button(page, 'File it').click();

    const filing = shown(page, 'file-bundle');
    await button(filing, 'They are of several patients').click();
    await filing.getByTestId('media-tile').first().click();
    await device.pointCameraAt(await barcodePicture('B-2', 'QRCode'), 'contain');
    await button(filing, 'Scan wristband').click();
    await filing.getByText('Bram Fictional').waitFor();
    await button(filing, 'File 1 photo to this patient').click();
    await expect.poll(() => filing.getByTestId('media-tile').count()).toBe(2);
    await filing.getByTestId('patient-choice').click();
    await filing.getByRole('radio', { name: 'Post', checked: true }).waitFor();
    await screenshot(page, 'file-into-episode');
    await button(filing, 'File to this patient').click();

    const filed = async () =>
      (await api.records('media')).map(
        ({ patientId, episodeId, phase }) => `${patientId} ${episodeId === operation.id} ${phase}`,
      );
    await expect
      .poll(async () => (await filed()).sort())
      .toEqual([`${holder.id} true post`, `${holder.id} true post`, `${other.id} false pre`].sort());
    await heading(patientDetail(page), 'Graft').waitFor();
    expect(await heading(patientDetail(page), 'Visit').count()).toBe(0);
  },
);
