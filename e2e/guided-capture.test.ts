import { chartPairs, type Media } from '@clinic-photos/domain';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { capture, chooseShotList, finishCapture, openCapture, prompt, takeShots } from './screens/capture';
import { button, choose, dialog, fill, shown } from './screens/controls';
import { drawnPins, editor, saveAnnotations } from './screens/editor';
import { openNeedsFiling } from './screens/filing';
import { mediaTiles, patientDetail } from './screens/patient-detail';
import { submitPatient } from './screens/patient-form';
import { openPatient } from './screens/patient-list';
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

const VIEWS = ['face.front', 'face.oblique-right', 'face.profile-right', 'face.oblique-left', 'face.profile-left'];
const GRID = 200;
const BORDER = 45;
const SEARCH = 5;

/** Grey pixels on a grid in which one step is 0.5% of the picture. */
const onGrid = (picture: Buffer) => sharp(picture).resize(GRID, GRID, { fit: 'fill' }).greyscale().raw().toBuffer();

/** The worst slip of any quarter of the middle, in percent. Another scale, crop or a mirror moves or spoils some. */
async function slip(first: Buffer, second: Buffer): Promise<number> {
  const [a, b] = await Promise.all([onGrid(first), onGrid(second)]);
  const side = GRID / 2 - BORDER;
  const steps = Array.from({ length: 2 * SEARCH + 1 }, (_, index) => index - SEARCH);
  const slipAt = (left: number, top: number) => {
    const tries = steps.flatMap((dx) =>
      steps.map((dy) => {
        let sum = 0;
        for (let y = top; y < top + side; y++)
          for (let x = left; x < left + side; x++) sum += Math.abs(a[y * GRID + x]! - b[(y + dy) * GRID + x + dx]!);
        return { percent: (Math.hypot(dx, dy) / GRID) * 100, difference: sum / side ** 2 };
      }),
    );
    const best = tries.sort((one, other) => one.difference - other.difference)[0]!;
    return best.difference < 8 ? best.percent : Infinity;
  };
  return Math.max(...[BORDER, GRID / 2].flatMap((left) => [BORDER, GRID / 2].map((top) => slipAt(left, top))));
}

async function overlayAlone(page: Page): Promise<Buffer> {
  await capture(page).getByRole('slider', { name: 'Overlay opacity' }).press('End');
  await shown(page, 'before-overlay')
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.decode());
  return shown(page, 'viewfinder').screenshot();
}

test('a post set shot offline on a second device has each view’s overlay, and pairs up', async ({
  clinic,
  openDevice,
}) => {
  await clinic.doctor.api.addPatient(PATIENT);
  const scenes = await Promise.all(VIEWS.map((_, index) => generatedPhoto(index, 960, 1280)));
  const phone = { size: 'phone', camera: scenes[0], cameraSize: { width: 960, height: 1280 } } as const;
  const [first, second] = [await openDevice(phone), await openDevice(phone)];
  const fetchedAhead = new Set<string>();
  second.page.on('requestfinished', (request) => request.url().endsWith('/preview') && fetchedAhead.add(request.url()));
  await openPatient(first.page, PATIENT.fullName);
  await button(patientDetail(first.page), 'Capture').click();
  await chooseShotList(first.page, 'Face');
  await takeShots(first, scenes.slice(0, 2));
  await screenshot(first.page, 'capture-guide');
  expect(await accessibilityProblems(first.page)).toEqual([]);
  await finishCapture(first.page);
  await button(patientDetail(first.page), 'Capture').click();
  await prompt(first.page).getByText('Right profile · 3 of 5').waitFor();
  await takeShots(first, scenes.slice(2));

  const { page } = second;
  await expect.poll(() => fetchedAhead.size).toBe(5);
  await second.goOffline();
  await openPatient(page, PATIENT.fullName);
  await button(patientDetail(page), 'Capture').click();
  await prompt(page).getByText('5 of 5 views saved').waitFor();
  await choose(capture(page), 'Post');
  await second.pointCameraAt(await generatedPhoto(9));
  for (const [index, scene] of scenes.entries()) {
    await prompt(page)
      .getByText(`${index + 1} of 5`)
      .waitFor();
    await expect.poll(async () => slip(await overlayAlone(page), scene)).toBeLessThanOrEqual(1);
    // The screen-size picture, and not the thumbnail that stands in for it.
    const overlay = shown(page, 'before-overlay').locator('img').last();
    await expect.poll(() => overlay.evaluate((image: HTMLImageElement) => image.naturalHeight)).toBe(1280);
    await takeShots(second, [await generatedPhoto(10 + index)]);
  }

  await button(capture(page), 'Review photos').click();
  await button(shown(page, 'review'), /^Right oblique, /).click();
  await shown(page, 'review').getByText('Right oblique · 2 of 5').waitFor();
  await screenshot(page, 'capture-review');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(page, 'Annotate').click();
  await button(page, 'Undo').waitFor();
  await expect.poll(() => page.locator('video').count()).toBe(0);
  await editor(page).getByTestId('zoom-box').click();
  await saveAnnotations(page);
  await expect.poll(() => drawnPins(shown(page, 'review'))).toHaveLength(1);
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();
  await finishCapture(page);
  await second.goOnline();

  const stored = async () =>
    (await clinic.doctor.api.records('media')).filter(({ uploadState }) => uploadState === 'stored');
  await expect.poll(async () => (await stored()).length).toBe(11);
  const media: Media[] = await stored();
  const pairs = chartPairs({ media }).map(({ before, after }) => [
    before.phase,
    before.view,
    after.phase,
    after.view,
    after.side,
  ]);
  expect(pairs.sort()).toEqual(
    VIEWS.map((view) => ['pre', view, 'post', view, /left|right/.exec(view)?.[0] ?? null]).sort(),
  );
  expect(media.filter(({ retakeOf }) => retakeOf)).toMatchObject([{ view: 'face.oblique-right', phase: 'post' }]);
});

for (const [shape, width, height] of [
  ['portrait', 960, 1280],
  ['landscape', 1280, 720],
] as const) {
  test(`in ${shape}, the preview, the overlay and the stored photo agree, and none is mirrored`, async ({
    clinic,
    openDevice,
  }) => {
    await seedChart(clinic);
    const scene = await generatedPhoto(3, width, height);
    const device = await openDevice({ size: 'phone', camera: scene, cameraSize: { width, height } });
    const { page } = device;
    if (width > height) await page.setViewportSize({ width: 844, height: 390 });
    await openPatient(page, PATIENT.fullName);
    await openCapture(page);
    await takeShots(device, [scene]);
    await expect.poll(async () => slip(await shown(page, 'viewfinder').screenshot(), scene)).toBeLessThanOrEqual(1);
    const preview = await shown(page, 'viewfinder').screenshot();
    await chooseShotList(page, 'Wound');
    await takeShots(device, [scene]);
    await capture(page).getByRole('radio', { name: 'Post' }).click();
    await device.pointCameraAt(await generatedPhoto(4));
    await expect.poll(async () => slip(await overlayAlone(page), preview)).toBeLessThanOrEqual(1);
    await screenshot(page, `capture-overlay-${shape}`);
    expect(await accessibilityProblems(page)).toEqual([]);

    const firstStored = async () =>
      (await clinic.doctor.api.records('media')).find(({ uploadState }) => uploadState === 'stored');
    await expect.poll(firstStored).toMatchObject({ width, height });
    const original = await clinic.doctor.api.send('GET', `/media/${(await firstStored())?.id}/content`);
    expect(await slip(Buffer.from(await original.arrayBuffer()), preview)).toBeLessThanOrEqual(1);
    expect(await slip(await sharp(scene).flop().toBuffer(), preview)).toBeGreaterThan(1);
  });
}

releaseTest(
  'shots taken before the patient is known are filed later on another device, which also gets the new list',
  async ({ clinic, openDevice }) => {
    await seedChart(clinic);
    const scene = await generatedPhoto(1);
    const [device, { page: desk }] = await Promise.all([openDevice({ size: 'tablet', camera: scene }), openDevice()]);
    const { page } = device;
    await button(page, 'Shoot first, identify later').click();
    await chooseShotList(page, 'New list');
    await fill(shown(page, 'shot-list-form'), { 'List name': 'Eyelids' });
    await page.getByRole('checkbox', { name: 'Face: Front' }).click();
    await fill(shown(page, 'shot-list-form'), { 'View name': 'Eyes closed' });
    await screenshot(page, 'shot-list-form');
    await button(page, 'Save list').click();
    await button(dialog(page), /^Eyelids/).click();
    expect(await clinic.doctor.api.records('bundle')).toEqual([]);
    await button(prompt(page), 'Skip').click();
    await takeShots(device, [scene, scene]);

    await expect.poll(async () => (await clinic.doctor.api.records('media')).length).toBe(2);
    const [bundle, ...others] = await clinic.doctor.api.records('bundle');
    expect(others).toEqual([]);
    const media = await clinic.doctor.api.records('media');
    expect(media.sort((one, other) => one.capturedAt.localeCompare(other.capturedAt))).toMatchObject([
      { patientId: bundle?.id, view: 'named:eyes closed' },
      { patientId: bundle?.id, view: null },
    ]);

    await (await openNeedsFiling(desk)).getByText('Patient not identified').click();
    await button(desk, 'File to a new patient').click();
    await submitPatient(desk, { ...PATIENT, mrn: 'ER-1', fullName: 'Erin Fictional' });
    await expect.poll(() => mediaTiles(desk).count()).toBe(2);
    await capture(page).getByText('Erin Fictional').waitFor();
    await button(patientDetail(desk), 'Capture').click();
    await chooseShotList(desk, 'Eyelids');
    await button(capture(desk), /^Eyes closed, /).waitFor();
  },
);

test('a shot that is still saving stays with its patient when another is opened', async ({ clinic, openDevice }) => {
  const { patient } = await seedChart(clinic);
  await seedChart(clinic, { mrn: 'B-2', fullName: 'Bram Fictional' });
  const { page } = await openDevice({ size: 'phone', camera: await generatedPhoto(1) });
  await openPatient(page, PATIENT.fullName);
  await openCapture(page);
  const heldEncoder = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const gate = Promise.withResolvers<void>();
    Worker.prototype.postMessage = function (this: Worker, ...message: unknown[]) {
      void gate.promise.then(() => Reflect.apply(postMessage, this, message));
    };
    return gate;
  });
  await button(page, 'Take photo').click();
  await shown(page, 'saving-shot').waitFor();
  await finishCapture(page);
  await button(page, 'Back').click();
  await openPatient(page, 'Bram Fictional');
  await openCapture(page, { phase: 'Post' });
  expect(await clinic.doctor.api.records('media')).toEqual([]);

  await heldEncoder.evaluate((gate) => gate.resolve());
  await expect.poll(() => clinic.doctor.api.records('media')).toMatchObject([{ patientId: patient.id, phase: 'pre' }]);
  expect(await shown(page, 'taken-shot').count()).toBe(0);
});
