import { readFile } from 'node:fs/promises';
import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import sharp from 'sharp';
import { compareScreen } from './screens/compare';
import { button, choose, dialog, field } from './screens/controls';
import { annotationSwitch, drawnPins, editor, onPhoto, openEditor, saveAnnotations } from './screens/editor';
import { mediaTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { unlock } from './screens/session';
import { drag, viewer } from './screens/viewer';
import { accessibilityProblems, expect, PASSWORD, PATIENT, screenshot, seedChart, sha256, test } from './support';

const MARKUP = '<img src=x onerror=alert(1)> & 山田';
const at = (x, y) => expect.objectContaining({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });

async function exported(page, opener, choice) {
  await opener.click();
  await choose(dialog(page), choice);
  const [download] = await Promise.all([page.waitForEvent('download'), button(dialog(page), 'Export').click()]);
  await dialog(page).waitFor({ state: 'hidden' });
  return readFile(await download.path());
}

async function isRed(picture, left, top) {
  const [red, green, blue] = await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return red > 225 && green < 90 && blue < 80;
}

test('acceptance check 5: two points and a label are saved as version 1, and the switch hides them', async ({
  clinic,
  openDevice,
}) => {
  const { api } = clinic.doctor;
  const { photos } = await seedChart(clinic, {
    photos: [
      { phase: 'pre', capturedAt: '2024-03-09T10:00:00Z' },
      { phase: 'post', capturedAt: '2024-03-19T10:00:00Z' },
    ],
  });
  const device = await openDevice();
  const { page } = device;
  await page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.includes('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  const tap = async (x, y) => page.mouse.click(...(await onPhoto(page, x, y)));
  await openPatient(page, PATIENT.fullName);
  await mediaTiles(page).first().click();
  await openEditor(page);

  await tap(0.25, 0.3);
  await field(page, 'Note for point 1').fill(MARKUP);
  // The second point is placed while zoomed in, and then dragged.
  await page.mouse.move(...(await onPhoto(page, 0.6, 0.6)));
  await page.mouse.wheel(0, -600);
  await expect
    .poll(() =>
      editor(page)
        .getByTestId('zoom-box')
        .evaluate((box) => box.style.transform),
    )
    .toContain('scale(4)');
  await tap(0.58, 0.62);
  await page.mouse.move(...(await onPhoto(page, 0.58, 0.62)));
  await page.mouse.down();
  await page.mouse.move(...(await onPhoto(page, 0.62, 0.65)), { steps: 5 });
  await editor(page).getByTestId('loupe').locator('img').waitFor();
  await screenshot(page, 'editor-loupe');
  await page.mouse.up();
  await expect.poll(() => drawnPins(editor(page))).toEqual([at(0.25, 0.3), at(0.62, 0.65)]);
  await button(editor(page), /^Same note/).click();
  expect(await field(editor(page), 'Note for point 2').inputValue()).toBe(MARKUP);
  await field(editor(page), 'Note for point 2').fill('');
  await page.keyboard.press('Enter');
  await page.keyboard.press('0');
  await choose(editor(page), 'Label');
  await tap(0.8, 0.2);
  await field(page, 'Label text').fill('<b>Scar</b>');
  await choose(editor(page), 'Point');
  await tap(0.1, 0.9);
  await button(editor(page), 'Undo').click();
  expect(await accessibilityProblems(page)).toEqual([]);
  await screenshot(page, 'editor');

  await button(editor(page), 'Close').click();
  await button(dialog(page), 'Keep editing').click();
  await saveAnnotations(page);
  await expect.poll(() => drawnPins(viewer(page))).toEqual([at(0.25, 0.3), at(0.62, 0.65)]);
  const panel = viewer(page).getByTestId('annotation-panel');
  expect(await panel.innerText()).toContain('Version 1 · 2 points, 1 label');
  expect(await panel.innerText()).toContain(MARKUP);
  expect(await viewer(page).getByTestId('annotation-overlay').textContent()).toContain('<b>Scar</b>');
  await annotationSwitch(viewer(page)).click();
  await panel.getByText('Annotations hidden').waitFor();
  expect(await viewer(page).getByTestId('annotation-overlay').count()).toBe(0);
  await expect
    .poll(() => api.records('annotation'))
    .toMatchObject([
      {
        version: 1,
        visibleDefault: true,
        items: [{ type: 'point', text: MARKUP }, { type: 'point' }, { type: 'label' }],
      },
    ]);

  // Offline, a stroke outlasts a lock and becomes version 2.
  await device.goOffline();
  await openEditor(page);
  await choose(editor(page), 'Pen');
  await choose(editor(page), 'Red');
  await choose(editor(page), 'Broad');
  await drag(page, await onPhoto(page, 0.3, 0.8), await onPhoto(page, 0.7, 0.8));
  await page.evaluate((idleMs) => {
    const { now } = Date;
    Date.now = () => now() + idleMs;
  }, LOCK_AFTER_MS);
  await unlock(page, PASSWORD);
  await saveAnnotations(page);
  await device.goOnline();
  await panel.getByText('Version 2 · 2 points, 1 label, 1 stroke').waitFor();
  await expect.poll(async () => (await api.records('annotation')).length).toBe(2);

  const exportPhoto = (choice) => exported(page, button(viewer(page), 'Export'), choice);
  expect(await isRed(await exportPhoto('Annotations on'), 800, 960)).toBe(true);
  expect(sha256(await exportPhoto('Annotations off'))).toBe(photos[0].sha256);
  await button(panel, 'Versions').click();
  await button(dialog(page), /^Version 1/).click();
  await panel.getByText('Older version 1 of 2 · 2 points, 1 label', { exact: true }).waitFor();

  await button(viewer(page), 'Compare').click();
  await expect.poll(() => drawnPins(compareScreen(page))).toEqual([at(0.25, 0.3), at(0.62, 0.65)]);
  const exportPair = (choice) => exported(page, button(page, 'Export picture'), choice);
  expect(await isRed(await exportPair('Annotations on'), 856, 1016)).toBe(true);
  expect(await isRed(await exportPair('Annotations off'), 856, 1016)).toBe(false);
  await annotationSwitch(compareScreen(page)).click();
  await compareScreen(page).getByText('annotations hidden').waitFor();
  expect(await drawnPins(compareScreen(page))).toEqual([]);
});

test('acceptance check 6: a therapist sees the points, and no control to edit or delete', async ({
  clinic,
  openDevice,
}) => {
  const { patient, photos } = await seedChart(clinic, { photos: [{ phase: 'pre' }] });
  const items = [
    { type: 'point', x: 0.45, y: 0.5, text: 'Upper trapezius', color: 'red' },
    { type: 'point', x: 0.55, y: 0.45, color: '#007AFF' },
  ];
  const version = (visibleDefault) => ({ id: crypto.randomUUID(), mediaId: photos[0].id, items, visibleDefault });
  await clinic.doctor.api.post('/annotations', version(true));
  const { page } = await openDevice({ role: 'therapist', size: 'phone' });
  await openPatient(page, patient.fullName);
  await mediaTiles(page).waitFor();
  expect(await button(page, /^(Capture|Import|New episode|Edit.*)$/).count()).toBe(0);
  await mediaTiles(page).click();

  await expect.poll(() => drawnPins(viewer(page))).toEqual([at(0.45, 0.5), at(0.55, 0.45)]);
  await button(viewer(page), '1 Upper trapezius').waitFor();
  expect(await button(viewer(page), /Annotate|Delete|Refile|Export|Take after/).count()).toBe(0);
  expect(await accessibilityProblems(page)).toEqual([]);
  const [{ size }] = await drawnPins(viewer(page));
  await viewer(page).getByTestId('zoom-box').hover();
  await page.mouse.wheel(0, -600);
  await expect
    .poll(async () => (await viewer(page).getByTestId('zoom-box').boundingBox()).width)
    .toBeCloseTo(4 * 390, 0);
  await expect.poll(async () => (await drawnPins(viewer(page)))[0].size).toBeCloseTo(size, 0);
  expect(await drawnPins(viewer(page))).toEqual([at(0.45, 0.5), at(0.55, 0.45)]);

  await expect(clinic.therapist.api.post('/annotations', version(true))).rejects.toMatchObject({ status: 403 });
  await clinic.doctor.api.post('/annotations', version(false));
  await viewer(page).getByText('Version 2 · Annotations hidden').waitFor();
  expect(await drawnPins(viewer(page))).toEqual([]);
});
