import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { MAX_FILE_BYTES, MAX_IMPORT_FILES, UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { StorageFullError } from '@clinic-photos/sync';
import type { Chart, NewFile, RecordWriter } from '@clinic-photos/sync';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { allSaved } from '@/engine/unsaved-work';
import { pickFiles, pickFolder, pickFromGallery } from '@/platform/file-picker';
import { PdfView } from '@/platform/pdf-view';
import { sweepPlainFiles } from '@/platform/photo';
import { Batch } from '@/screens/import/batch';
import { isReady, planGroups } from '@/screens/import/plan';
import { dicomFile } from '../../../../packages/domain/test/dicom-files';
import { adobeRgbJpeg, flatPicture } from '../../../../packages/domain/test/picture-files';
import { uprightJpeg } from '../platform/photo-contract';
import { filesAtRest, leaveFile, phone } from '../support/phone';
import { cornersPicture, describePicture, noisePicture } from '../support/pictures';
import { blankPng, samplePdf, takenLateInTokyo } from '../support/sample-files';

const patient = { id: 'p', mrn: 'QC-01', fullName: 'Zoë Placeholder', dob: '1980-01-06' };
const chart = { id: 'p', patient, episodes: [], media: [] } as unknown as Chart;

async function batchOf(files: Record<string, Uint8Array>, pick = pickFiles) {
  phone.chosenFiles = files;
  const batch = new Batch({ patientId: patient.id });
  await batch.add(await pick());
  for (const { group, undated } of plansOf(batch)) if (undated.length > 0) batch.change(group, { day: '2020-02-02' });
  return batch;
}

const plansOf = (batch: Batch) =>
  planGroups(batch.state.getState().groups, { charts: new Map([['p', chart]]), clinicLists: [], now: Date.now() });

const refusals = (batch: Batch) =>
  Object.fromEntries(batch.state.getState().refused.map(({ path, problem }) => [path, problem]));

/** Reads each file as the outbox does. */
async function save(batch: Batch, fullFor?: string) {
  const added: (NewFile['details'] & { bytes: Buffer; sha256?: string })[] = [];
  async function add({ details, content }: NewFile) {
    if (details.fileName === fullFor) throw new StorageFullError();
    if (!('sha256' in content)) return added.push({ ...details, bytes: Buffer.from(content) });
    const parts = [];
    for (let at = 0; at < content.size; at += UPLOAD_PART_BYTES) parts.push(await content.read(at, UPLOAD_PART_BYTES));
    return added.push({ ...details, bytes: Buffer.concat(parts), sha256: await content.sha256() });
  }
  const write = { run: async () => '', reserveFile: () => ({ add, cancel() {} }) } as unknown as RecordWriter;
  void batch.save(plansOf(batch).filter(isReady), write);
  await allSaved();
  return added;
}

test('gallery photos are stored upright, with their own time and no location, and no copy stays', async () => {
  const files = {
    'late.jpg': await takenLateInTokyo(await cornersPicture(480, 640)),
    'turned.jpg': await cornersPicture(480, 640, 6),
  };
  const added = await save(await batchOf(files, pickFromGallery!));

  expect(added.map(({ capturedAt }) => capturedAt)).toEqual([
    '2024-03-12T23:30:00.000+09:00',
    expect.stringMatching(/^2020-02-02T00:00/),
  ]);
  for (const { bytes } of added) expect(await describePicture(bytes)).toEqual(uprightJpeg([480, 640]));
  expect(filesAtRest()).toEqual([]);
  expect(phone.bitmaps.size).toBe(0);
});

test('a PDF and a DICOM file are known by content, and are hashed and read in parts', async () => {
  const files = { IM0001: dicomFile({ patientId: 'qc-1' }), 'consent 50%.jpg': samplePdf('Consent', 3_000_000) };
  const batch = await batchOf(files);
  expect(plansOf(batch).map(({ entries }) => entries[0]?.mismatch)).toEqual(['patient ID qc-1', null]);
  const added = await save(batch);

  expect(added.map(({ kind, capturedAt, dicomTags }) => [kind, capturedAt.slice(0, 16), dicomTags])).toEqual([
    ['dicom', '2025-03-01T00:00', { modality: 'DX', studyDate: '2025-03-01' }],
    ['document', '2020-02-02T00:00', undefined],
  ]);
  for (const [index, bytes] of Object.values(files).entries()) {
    expect(added[index]?.bytes.equals(bytes)).toBe(true);
    expect(added[index]?.sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
  }
  expect(phone.largestRead).toBeLessThanOrEqual(UPLOAD_PART_BYTES);
  expect(filesAtRest()).toEqual([]);
});

test('each bad file says what is wrong with it, and stops no other', async () => {
  const jpeg = await noisePicture(200, 200);
  const cut = (bytes: Buffer) => bytes.subarray(0, -20);
  const png = await sharp(jpeg).png().toBuffer();
  const batch = await batchOf({
    'empty.pdf': Buffer.alloc(0),
    'notes.dcm': Buffer.from('Not a scan at all. '.repeat(20)),
    'cut.jpg': cut(jpeg),
    'cut.png': cut(png),
    'cut.webp': cut(await sharp(jpeg).webp().toBuffer()),
    'cut.pdf': cut(samplePdf('Letter')),
    'cut.dcm': dicomFile().subarray(0, -3),
    'spoilt.png': Buffer.from(png).fill(7, 100, 400),
    'huge.png': await blankPng(10_000, 10_000),
    'huge.pdf': samplePdf('Atlas', MAX_FILE_BYTES.document),
    'good.jpg': jpeg,
    'good (1).jpg': jpeg,
  });
  expect((await save(batch)).map(({ fileName }) => fileName)).toEqual(['good.jpg']);

  const cutShort = expect.stringContaining('is cut short');
  expect(refusals(batch)).toEqual({
    'empty.pdf': 'The file is empty.',
    'notes.dcm': expect.stringContaining('not a JPEG, PNG, WebP, HEIC, TIFF, BMP, DICOM or PDF file'),
    ...Object.fromEntries(['jpg', 'png', 'webp', 'pdf', 'dcm'].map((type) => [`cut.${type}`, cutShort])),
    'spoilt.png': 'This picture is damaged, and could not be opened.',
    'huge.png': 'Pictures can have up to 52 megapixels on this device; this one has 100.',
    'huge.pdf': 'PDFs can be up to 50 MB; this file is larger.',
    'good (1).jpg': expect.stringContaining('second copy'),
  });
  expect(filesAtRest()).toEqual([]);
});

test('a card is imported in its true colours, and what a full device stops is left for another try', async () => {
  const batch = await batchOf(
    {
      'DCIM/100NIKON/_DSC1.JPG': await adobeRgbJpeg(),
      'DCIM/100NIKON/scan.tif': await flatPicture([201, 80, 71]).tiff({ compression: 'lzw' }).toBuffer(),
      '.Trashes/_DSC0.JPG': await noisePicture(20, 20),
    },
    pickFolder,
  );
  const first = await save(batch, 'scan.tif');
  expect(batch.state.getState()).toMatchObject({ imported: 1, stoppedBy: 'This device is out of storage space' });
  const added = [...first, ...(await save(batch))];

  expect(added.map(({ fileName }) => fileName)).toEqual(['_DSC1.JPG', 'scan.tif']);
  for (const { bytes } of added) expect(Math.abs((await sharp(bytes).stats()).channels[0]!.mean - 201)).toBeLessThan(3);
  // Only the card's own three.
  expect(filesAtRest()).toHaveLength(3);
});

test('files that are never imported leave no copy: too many, or left behind; the lock’s sweep spares chosen ones', async () => {
  const letter = samplePdf('Letter');
  phone.chosenFiles = { letter };
  const many = Array(MAX_IMPORT_FILES + 1).fill((await pickFiles())[0]);
  await expect(new Batch({ patientId: 'p' }).add(many)).rejects.toThrow('Up to 3,000 files');
  (await batchOf({ letter })).close();
  expect(filesAtRest()).toEqual([]);

  const waiting = await batchOf({ letter });
  leaveFile('cache/DocumentPicker/from-a-crash', letter);
  sweepPlainFiles();
  expect(filesAtRest()).toHaveLength(1);
  waiting.close();
  expect(filesAtRest()).toEqual([]);

  phone.chosenFiles = null;
  expect(await pickFiles()).toEqual([]);
});

test('the PDF view reports pages, a password and damage, and its plain file goes with it', async () => {
  const bytes = new Uint8Array(samplePdf('Consent'));
  const reports = { onPage: jest.fn(), onNeedsPassword: jest.fn(), onError: jest.fn() };
  render(<PdfView bytes={bytes} password="secret" zoom={1} {...reports} />);
  const native = await waitFor(() => screen.UNSAFE_getByType('RNPDFPdfView' as never), { timeout: 30_000 });
  const say = (message: string) => fireEvent(native, 'change', { nativeEvent: { message } });

  expect(native.props.password).toBe('secret');
  expect(fs.readFileSync(native.props.path).equals(bytes)).toBe(true);
  say('error|Password required or incorrect password.');
  say('loadComplete|3|595|842');
  say('pageChanged|2|3');
  say(`error|Load pdf failed. path=${native.props.path}`);
  expect(reports.onNeedsPassword).toHaveBeenCalledTimes(1);
  expect(reports.onPage.mock.calls).toEqual([
    [1, 3],
    [2, 3],
  ]);
  expect(reports.onError.mock.calls).toEqual([
    [new Error('It may be damaged, or of a kind that cannot be shown. It is stored as it was imported.')],
  ]);

  screen.unmount();
  expect(filesAtRest()).toEqual([]);
});
