import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { findShotList, MAX_FILE_BYTES } from '@clinic-photos/domain';
import sharp from 'sharp';
import { blankPng, samplePdf, takenLateInTokyo } from '../apps/mobile/test/support/sample-files';
import { dicomFile } from '../packages/domain/test/dicom-files';
import { adobeRgbJpeg, flatPicture, takenAt } from '../packages/domain/test/picture-files';
import { button, choose, dialog, field, fill } from './screens/controls';
import { chooseFolder, dragFilesIn, importButton, importGroup, importScreen, importTile } from './screens/import';
import { mediaTiles, patientDetail, storedTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { unlock } from './screens/session';
import { viewer } from './screens/viewer';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PASSWORD,
  PATIENT,
  releaseTest,
  screenshot,
  test,
} from './support';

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
    '_DSC1.JPG': await adobeRgbJpeg(),
    'IMG-20240313-WA0007.tif': await flatPicture([201, 80, 71])
      .withIccProfile('p3')
      .tiff({ compression: 'lzw' })
      .toBuffer(),
  };
  const at = (name: string) => path.join(folder, name);
  for (const [name, bytes] of Object.entries(files)) await writeFile(at(name), bytes);
  await truncate(at('huge.dcm'), MAX_FILE_BYTES.dicom + 1);
  await mkdir(at('camera'));
  await writeFile(at('camera/reset.jpg'), await takenAt('1970:01:01 00:03:10'));

  const { api } = clinic.doctor;
  const patient = await api.addPatient(PATIENT);
  const device = await openDevice({
    context: { timezoneId: 'Pacific/Pago_Pago', serviceWorkers: 'allow', viewport: { width: 1280, height: 3000 } },
  });
  const { page } = device;
  await openPatient(page, PATIENT.fullName);
  await button(patientDetail(page), 'Import').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(
    await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name)),
  ).not.toContainEqual(expect.stringMatching(/pdf|heic|hash-wasm|pictures-/));
  await device.goOffline();

  const drop = await dragFilesIn(page, [...Object.keys(files), 'camera'].map(at));
  await page.getByText(`Drop to import for ${PATIENT.fullName}`).waitFor();
  await drop();
  const form = importScreen(page);
  await importButton(page).waitFor();
  const says = {
    'empty.jpg': /empty/,
    'cut.jpg': /cut short/,
    'notes.dcm': /not a JPEG, PNG, WebP, HEIC, TIFF, BMP, DICOM or PDF/,
    'huge.dcm': /up to 200 MB/,
  };
  for (const [name, words] of Object.entries(says)) {
    expect(await form.getByTestId('import-refusal').filter({ hasText: name }).innerText()).toMatch(words);
  }
  await form.getByText(/The DICOM file has patient ID OTHER-9/).waitFor();
  await form.getByText(/1 Jan 1970, 00:03 looks like that of a clock that was never set/).waitFor();
  await importGroup(page, '13 Mar 2024 (from the name)').waitFor();
  await screenshot(page, 'import-questions');
  expect(await accessibilityProblems(page)).toEqual([]);

  await fill(importGroup(page, '12 Mar 2024, 23:30'), { 'Episode title': 'Graft', 'Procedure date': '2024-03-10' });
  for (const day of await field(form, 'Date taken or written').all()) await day.fill('2024-03-14');
  await choose(importGroup(page, '5 May 2024'), 'Post');
  await importButton(page).click();
  expect(await dialog(page).innerText()).toMatch(/OTHER-9.*QC-157204/);
  await button(dialog(page), 'Go back').click();
  await importTile(page, 'IM0001').click();
  await button(form, 'Leave out').click();
  await button(form, 'Import 6 files').click();
  await button(dialog(page), 'Import them all').click();
  await form.getByText(/^6 files imported/).waitFor();
  await button(form, 'Done').click();

  await mediaTiles(page).getByText('consent.pdf').click();
  await expect.poll(() => viewer(page).locator('canvas').textContent()).toBe('Consent to treatment');
  expect(await accessibilityProblems(page)).toEqual([]);
  await button(viewer(page), 'Close').click();
  await device.goOnline();
  await expect.poll(() => storedTiles(page).count()).toBe(6);

  const [episode, ...otherEpisodes] = await api.records('episode');
  expect([episode?.title, otherEpisodes]).toEqual(['Graft', []]);
  const filed = { episodeId: episode?.id, patientId: patient.id, phase: 'post' };
  const stored = (await api.records('media')).sort((a, b) => a.fileName!.localeCompare(b.fileName!));
  expect(stored).toMatchObject([
    { ...filed, fileName: '_DSC1.JPG' },
    { ...filed, kind: 'document', capturedAt: expect.stringMatching(/^2024-03-14T00:00:00.*-11:00/) },
    { ...filed, capturedAt: '2024-03-13T00:00:00.000-11:00', dateSource: 'name' },
    { ...filed, kind: 'photo', capturedAt: '2024-03-12T23:30:00.000+09:00' },
    { ...filed, kind: 'photo', width: 4096, height: 2621 },
    { ...filed, capturedAt: '2024-03-14T00:03:10.000-11:00', dateSource: 'typed' },
  ]);
  for (const { id } of [stored[0]!, stored[2]!]) {
    const [red] = (await sharp(await api.download(`/media/${id}/content`)).stats()).channels;
    expect(Math.abs(red!.mean - 201)).toBeLessThan(3);
  }

  for (const [kind, limit] of Object.entries(MAX_FILE_BYTES)) {
    const tooLarge = { ...stored[0], id: randomUUID(), kind, bytes: limit + 1 };
    await expect(api.post('/media', tooLarge)).rejects.toThrow(`up to ${limit / 2 ** 20} MB`);
  }
});

releaseTest(
  'an orthodontist’s card of 80 photos of 10 patients becomes 10 sets in at most 50 clicks',
  async ({ clinic, openDevice, onTestFinished }) => {
    const card = await mkdtemp(path.join(os.tmpdir(), 'clinic-card-'));
    onTestFinished(() => rm(card, { recursive: true }));
    await mkdir(path.join(card, 'DCIM/100CANON'), { recursive: true });
    const { api } = clinic.doctor;
    const views = findShotList('dental')!.views.map(({ id }) => id);
    const patients = [];
    for (let visit = 0; visit < 10; visit++) {
      const patient = await api.addPatient({
        ...PATIENT,
        mrn: `OR-${visit}`,
        fullName: `Sample ${'ABCDEFGHIJ'[visit]}`,
      });
      await api.addEpisode(patient, { title: 'Braces', procedureDate: visit % 2 ? '2025-09-01' : '2026-03-20' });
      patients.push(patient);
      for (const shot of views.keys()) {
        const photo = await takenAt(`2026:03:05 ${10 + visit}:0${shot}:00`, [25 * visit, 30 * shot, 120]);
        await writeFile(path.join(card, `DCIM/100CANON/IMG_${visit * 8 + shot + 1}.JPG`), photo);
      }
    }
    const { page } = await openDevice();
    await page.evaluate(() => addEventListener('pointerdown', () => (window.clicks = (window.clicks ?? 0) + 1), true));
    const form = importScreen(page);
    async function openCard() {
      await button(page, 'Import photos').click();
      await chooseFolder(page, card);
    }
    async function givePatient(visit) {
      const group = importGroup(page, `, ${10 + visit}:00`);
      await group.getByRole('searchbox').click();
      await page.keyboard.insertText(`OR-${visit}`);
      await group.getByTestId('patient-choice').click();
    }

    await openCard();
    for (const visit of patients.keys()) {
      await givePatient(visit);
      if (visit > 0) continue;
      await button(form, /^Shot list/).click();
      await button(dialog(page), /^Dental/).click();
      await importTile(page, 'IMG_2.JPG').click();
      await button(form, 'Earlier').click();
    }
    await importTile(page, 'IMG_79.JPG').click();
    await button(form, 'Flip').click();
    await screenshot(page, 'import-card');
    await button(form, 'Same for every Upper occlusal').click();
    await button(form, 'Import 80 files').click();
    await form.waitFor({ state: 'detached', timeout: 90_000 });
    // Two more are made in the system's own dialog.
    expect((await page.evaluate(() => window.clicks)) + 2).toBeLessThanOrEqual(50);

    await expect.poll(async () => (await api.records('media')).length, { timeout: 60_000 }).toBe(80);
    const stored = new Map((await api.records('media')).map((media) => [media.fileName, media]));
    for (const [visit, { id: patientId }] of patients.entries()) {
      for (const [shot, view] of views.entries()) {
        const taken = visit === 0 && shot < 2 ? 1 - shot : shot;
        const media = stored.get(`IMG_${visit * 8 + taken + 1}.JPG`)!;
        expect(media).toMatchObject({ patientId, view, shotListId: 'dental', phase: visit % 2 ? 'followup' : 'pre' });
        expect(!!media.flipped).toBe(view === 'dental.occlusal-upper');
      }
    }

    await writeFile(path.join(card, 'DCIM/100CANON/IMG_81.JPG'), await takenAt('2026:03:05 10:09:00'));
    await openCard();
    await givePatient(0);
    await form.getByText('8 photos were in this chart before, and will be skipped.').waitFor();
    await page.setViewportSize({ width: 375, height: 800 });
    await importTile(page, 'IMG_81.JPG').click();
    await screenshot(page, 'import-phone');
    await page.evaluate(
      () => (Blob.prototype.arrayBuffer = Worker.prototype.postMessage = () => new Promise(() => {})),
    );
    await button(form, 'Import 1 file').click();
    await form.getByText('Importing 1 file, 1 to go').waitFor();
    page.on('dialog', (leaving) => void leaving.accept());
    await page.reload();
    await unlock(page, PASSWORD);
    await form.getByText(/An import was interrupted, and 1 file is left\. Sample A: IMG_81\.JPG/).waitFor();
  },
  180_000,
);
