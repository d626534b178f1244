import { dicomFile, element } from '../packages/domain/test/dicom-files';
import { button, dialog, fill, shown } from './screens/controls';
import { chooseFromChartMenu, pickPatient } from './screens/filing';
import { dicomImage, shownBrightness, shownWindow } from './screens/dicom';
import { importFiles } from './screens/import';
import { countPainted, mediaTiles, storedTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { drag, viewer } from './screens/viewer';
import { accessibilityProblems, expect, PATIENT, seedChart, test } from './support';

const SIDE = 64;

/** Runs from 0 at the top to 63 at the bottom, each row as one run of RLE. */
function compressedRamp() {
  const header = Buffer.from(Uint32Array.from({ length: 16 }, (_, at) => [1, 64][at] ?? 0).buffer);
  const runs = Buffer.from(Array.from({ length: SIDE }, (_, row) => [257 - SIDE, row]).flat());
  return dicomFile({
    syntax: '1.2.840.10008.1.2.5',
    patientId: PATIENT.mrn,
    columns: SIDE,
    rows: SIDE,
    bits: [8, 8],
    more: [element(0x00281050, 'DS', '32'), element(0x00281051, 'DS', '64')],
    pixels: [Buffer.concat([header, runs])],
  });
}

test('acceptance check 8: an imported DICOM file shows with no WebGL, and a drag or a key changes its brightness', async ({
  clinic,
  openDevice,
}) => {
  const { patient, episode } = await seedChart(clinic);
  const video = dicomFile({ syntax: '1.2.840.10008.1.2.4.102', pixels: [Buffer.alloc(8)] });
  await clinic.doctor.api.addFile(episode, video, { kind: 'dicom', phase: 'followup' });
  const { page } = await openDevice({ size: 'workstation' });
  await openPatient(page, patient.fullName);
  await importFiles(page, { 'ramp.dcm': compressedRamp() });
  await expect.poll(() => countPainted(storedTiles(page))).toBe(1);
  await storedTiles(page).first().click();

  const brightness = () => shownBrightness(page);
  await expect.poll(brightness).toBeCloseTo(127.5, -1);
  expect(await shown(page, 'dicom-tags').innerText()).toMatch(/^DX · Study date .*2025$/);
  expect(await shownWindow(page)).toBe('Window 64 · Level 32');
  expect(await accessibilityProblems(page)).toEqual([]);

  await drag(page, [720, 500], [720, 350]);
  await expect.poll(brightness).toBeGreaterThan(180);
  // On a photo these two would close the viewer and turn the page.
  await drag(page, [720, 250], [720, 600]);
  await expect.poll(brightness).toBeLessThan(70);
  await drag(page, [900, 400], [600, 400]);
  await expect.poll(() => shownWindow(page)).toMatch(/^Window 2\d /);
  await button(viewer(page), 'Reset').click();
  await expect.poll(brightness).toBeCloseTo(127.5, -1);

  await page.keyboard.press('b');
  await expect.poll(() => shownWindow(page)).toBe('Window 64 · Level 29');
  await page.keyboard.press('w');
  await expect.poll(() => shownWindow(page)).toBe('Window 74 · Level 29');
  await page.keyboard.press('r');
  await expect.poll(() => shownWindow(page)).toBe('Window 64 · Level 32');

  await page.keyboard.press('ArrowRight');
  await viewer(page).getByText('Preview unavailable').waitFor();
  expect(await dicomImage(page).count()).toBe(0);

  await seedChart(clinic, { mrn: 'B-2', fullName: 'Bram Fictional' });
  await button(viewer(page), 'Close').click();
  await chooseFromChartMenu(page, 'Select photos');
  await mediaTiles(page).first().click();
  await button(shown(page, 'selection-bar'), 'Refile').click();
  const refile = shown(page, 'refile');
  await button(refile, 'Change patient').click();
  await pickPatient(refile, 'Bram Fictional', 'b-2');
  await fill(refile, { Reason: 'Wrong chart' });
  await button(refile, 'Refile').click();
  expect(await dialog(page).innerText()).toMatch(/1 DICOM file has patient ID QC-157204.*Bram Fictional/);
});
