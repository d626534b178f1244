import { readFileSync } from 'node:fs';
import type { Media } from '@clinic-photos/domain';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { button, fill } from './screens/controls';
import { importFiles } from './screens/import';
import { mediaTiles } from './screens/patient-detail';
import { openPatient } from './screens/patient-list';
import { shownPhoto, viewer } from './screens/viewer';
import { expect, hasSharedData, NO_SHARED_DATA, PATIENT, seedChart, sharedFile, test } from './support';

const CONFIRMED_DATE = '2024-03-11';
const LUMA_TOLERANCE = 4;

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each folder's expected.json has its own fields
type Expected = Record<string, any>;

function samples(folder: string): Expected[] {
  const { files } = JSON.parse(readFileSync(sharedFile(`${folder}/expected.json`), 'utf8'));
  return files.map((file: Expected) => ({ ...file, folder }));
}

async function checkPhoto(page: Page, media: Media, expected: Expected, download: (part: string) => Promise<Buffer>) {
  const scale = Math.min(1, 4096 / Math.max(expected.width, expected.height));
  const size = { width: Math.round(expected.width * scale), height: Math.round(expected.height * scale) };
  expect.soft(media, expected.file).toMatchObject({ kind: 'photo', ...size });
  expect
    .soft(media.capturedAt.replace(/\.\d+/, ''), expected.file)
    .toBe(`${expected.captureTime ?? `${CONFIRMED_DATE}T00:00:00`}${expected.captureOffset ?? '+09:00'}`);

  const original = await download('content');
  expect.soft(await sharp(original).metadata(), expected.file).toMatchObject({ format: 'jpeg', ...size });
  for (const picture of [original, await download('thumbnail')]) {
    const { exif, xmp } = await sharp(picture).metadata();
    expect.soft(exif ?? xmp, expected.file).toBeUndefined();
  }
  const pixels = await sharp(original).resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  const luma = [0, 0, 0, 0];
  for (const [at, value] of pixels.entries()) {
    const pixel = Math.floor(at / 3);
    luma[(pixel >= 2048 ? 2 : 0) + (pixel % 64 >= 32 ? 1 : 0)]! += (value * [0.299, 0.587, 0.114][at % 3]!) / 1024;
  }
  for (const [quadrant, wanted] of (expected.quadrantLuma ?? []).entries()) {
    expect.soft(Math.abs(luma[quadrant]! - wanted), expected.file).toBeLessThan(LUMA_TOLERANCE);
  }
  await shownPhoto(page).first().waitFor();
}

async function checkPdf(page: Page, media: Media, expected: Expected) {
  expect.soft(media, expected.file).toMatchObject({ kind: 'document', sha256: expected.sha256 });
  if (expected.password) {
    await fill(page, { 'PDF password': 'a guess' });
    await button(viewer(page), 'Open').click();
    await viewer(page).getByText('That password is not right.').waitFor();
    await fill(page, { 'PDF password': expected.password });
    await page.keyboard.press('Enter');
  }
  await viewer(page).getByText(`Page 1 of ${expected.pages}`).waitFor();
  const drawn = viewer(page).locator('[aria-busy=false] canvas');
  await expect.poll(() => drawn.count()).toBe(expected.pages);
  const pages = await drawn.evaluateAll((canvases: HTMLCanvasElement[]) =>
    canvases.map((canvas) => ({
      shape: canvas.width / canvas.height,
      text: canvas.textContent,
      inked: canvas
        .getContext('2d')!
        .getImageData(0, 0, canvas.width, canvas.height)
        .data.some((value) => value < 128),
    })),
  );
  const [width, height] = expected.firstPageSizePt;
  const shapeAt = (degrees: number) => expect.closeTo(degrees % 180 ? height / width : width / height, 1);
  expect
    .soft(
      pages.map(({ shape }) => shape),
      expected.file,
    )
    .toEqual(expected.pageRotations.map(shapeAt));
  expect.soft(pages[0]?.inked, expected.file).toBe(true);
  // Readers differ in how they order and shape right-to-left text.
  const words = (text?: string | null) => text?.replace(/[^\p{sc=Latin}\p{sc=Han}\p{sc=Hiragana}]/gu, '') ?? '';
  expect.soft(words(pages[0]?.text), expected.file).toContain(words(expected.firstPageTextStart));
}

async function checkDicom(page: Page, media: Media, expected: Expected) {
  const { sha256, modality, studyDate } = expected;
  expect.soft(media, expected.file).toMatchObject({ kind: 'dicom', sha256, dicomTags: { modality, studyDate } });
  expect.soft(media.capturedAt.slice(0, 10), expected.file).toBe(studyDate ?? CONFIRMED_DATE);
  await (
    expected.hasPixelData ? shownPhoto(page, /^DICOM image/) : viewer(page).getByText('Preview unavailable')
  ).waitFor();
}

test('every public photo, PDF and DICOM file imports in one batch, and opens', async ({ clinic, openDevice, skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const files = ['photos', 'pdf', 'dicom'].flatMap(samples);
  const { api } = clinic.doctor;
  await seedChart(clinic);
  const { page } = await openDevice({ context: { timezoneId: 'Asia/Tokyo', viewport: { width: 1440, height: 8000 } } });
  await openPatient(page, PATIENT.fullName);
  const paths = files.map(({ folder, file }) => sharedFile(`${folder}/${file}`));
  await importFiles(page, paths, { date: CONFIRMED_DATE, otherId: true });
  await page.setViewportSize({ width: 1440, height: 900 });

  const stored = async () => (await api.records('media')).filter(({ uploadState }) => uploadState === 'stored');
  await expect.poll(async () => (await stored()).length, { timeout: 120_000, interval: 500 }).toBe(files.length);
  const unseen = new Map((await stored()).map((media) => [media.id, media]));

  await mediaTiles(page).first().click();
  for (let number = 1; number <= files.length; number += 1) {
    await viewer(page).getByText(`${number} of ${files.length}`, { exact: true }).waitFor();
    const shownId = () => [...unseen.keys()].find((id) => page.url().includes(id));
    await expect.poll(shownId).toBeDefined();
    const media = unseen.get(shownId()!)!;
    unseen.delete(media.id);
    const expected = files.find(({ file }) => file === media.fileName)!;
    const check = { photos: checkPhoto, pdf: checkPdf, dicom: checkDicom }[expected.folder as 'photos'];
    await check(page, media, expected, (part) => api.download(`/media/${media.id}/${part}`));
    await page.keyboard.press('ArrowRight');
  }
}, 400_000);
