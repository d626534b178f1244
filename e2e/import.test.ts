import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { MAX_FILE_BYTES } from '@clinic-photos/domain';
import { blankPng, samplePdf, takenLateInTokyo } from '../apps/mobile/test/support/sample-files';
import { dicomFile } from '../packages/domain/test/dicom-files';
import { button, choose, dialog, fill } from './screens/controls';
import { dragFilesIn, importButton, importRow, importScreen } from './screens/import';
import { mediaTiles, patientDetail, storedTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { viewer } from './screens/viewer';
import { accessibilityProblems, expect, generatedPhoto, PATIENT, test } from './support';

test('files dropped on a chart are imported offline, and each bad one says why it was not', async ({
  clinic,
  openDevice,
  onTestFinished,
}) => {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'clinic-import-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const photo = await generatedPhoto(1);
  const files = {
    'late.pdf': await takenLateInTokyo(photo),
    'panorama.png': await blankPng(12_500, 8000),
    'consent.pdf': samplePdf('Consent to treatment'),
    IM0001: dicomFile({ patientId: 'OTHER-9' }),
    'empty.jpg': Buffer.alloc(0),
    'cut.jpg': photo.subarray(0, 5000),
    'notes.dcm': Buffer.from('Not a scan'),
    'huge.dcm': dicomFile(),
  };
  const at = (name: string) => path.join(folder, name);
  for (const [name, bytes] of Object.entries(files)) await writeFile(at(name), bytes);
  await truncate(at('huge.dcm'), MAX_FILE_BYTES.dicom + 1);
  await mkdir(at('series'));

  const { api } = clinic.doctor;
  const patient = await api.addPatient(PATIENT);
  const device = await openDevice({ context: { timezoneId: 'Pacific/Pago_Pago', serviceWorkers: 'allow' } });
  const { page } = device;
  await openPatient(page, PATIENT.fullName);
  await button(patientDetail(page), 'Import').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(
    await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name)),
  ).not.toContainEqual(expect.stringMatching(/pdf|heic|hash-wasm|read-/));
  await device.goOffline();

  const drop = await dragFilesIn(page, [...Object.keys(files), 'series'].map(at));
  await page.getByText(`Drop to import for ${PATIENT.fullName}`).waitFor();
  await drop();
  await importButton(page).click();
  const form = importScreen(page);
  await form.getByText('Enter the date').waitFor();
  await form.getByText('Choose a phase').waitFor();
  const says = {
    'late.pdf': /Photo .* 12 Mar 2024, 23:30/,
    IM0001: /Patient ID OTHER-9 is not this MRN/,
    'empty.jpg': /empty/,
    'cut.jpg': /cut short/,
    'notes.dcm': /not a JPEG, PNG, WebP, HEIC, DICOM or PDF/,
    'huge.dcm': /up to 200 MB/,
    series: /folder/,
  };
  for (const [name, words] of Object.entries(says)) expect(await importRow(page, name).innerText()).toMatch(words);
  expect(await accessibilityProblems(page)).toEqual([]);

  await choose(form, 'Post');
  await fill(form, { 'Episode title': 'Graft', 'Procedure date': '2024-03-10', 'Date taken or written': '2024-03-13' });
  await importButton(page).click();
  expect(await dialog(page).innerText()).toMatch(/OTHER-9.*QC-157204/);
  await button(dialog(page), 'Go back').click();
  await button(form, 'Remove IM0001').click();
  await button(form, 'Import 3 files').click();
  await form.getByText(/^3 files imported\. 5 files left out/).waitFor();
  await button(form, 'Done').click();

  await mediaTiles(page).getByText('consent.pdf').click();
  await expect.poll(() => viewer(page).locator('canvas').textContent()).toBe('Consent to treatment');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(viewer(page), 'Close').click();
  await device.goOnline();
  await expect.poll(() => storedTiles(page).count()).toBe(3);

  const [episode, ...otherEpisodes] = await api.records('episode');
  expect([episode?.title, otherEpisodes]).toEqual(['Graft', []]);
  const filed = { episodeId: episode?.id, patientId: patient.id, phase: 'post' };
  const stored = (await api.records('media')).sort((a, b) => a.fileName!.localeCompare(b.fileName!));
  expect(stored).toMatchObject([
    { ...filed, kind: 'document', capturedAt: '2024-03-13T00:00:00.002-11:00' },
    { ...filed, kind: 'photo', capturedAt: '2024-03-12T23:30:00.000+09:00' },
    { ...filed, kind: 'photo', width: 4096, height: 2621 },
  ]);

  for (const [kind, limit] of Object.entries(MAX_FILE_BYTES)) {
    const tooLarge = { ...stored[0], id: randomUUID(), kind, bytes: limit + 1 };
    await expect(api.post('/media', tooLarge)).rejects.toThrow(`up to ${limit / 2 ** 20} MB`);
  }
});
