import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { defaultWindow, dicomKeyTags, dicomWord, readDicomHeader, storedValues, windowedGreys } from '../src';

const FOLDER = new URL('../../../../shared/data/dicom/', import.meta.url);
const present = existsSync(FOLDER);
const load = (name) => readFileSync(new URL(name, FOLDER));
const files = present ? JSON.parse(load('expected.json').toString()).files : [];
const headerOf = (bytes) =>
  readDicomHeader({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) });
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

async function firstFrame({ file, rows, columns, bitsAllocated }) {
  const bytes = load(file);
  const header = await headerOf(bytes);
  const { offset } = header.pixels;
  return {
    header,
    stored: storedValues(header, bytes.subarray(offset, offset + (rows * columns * bitsAllocated) / 8)),
  };
}

test('a file of another kind is named as such', async () => {
  await expect(headerOf(Buffer.from('%PDF-1.7'.repeat(40)))).rejects.toThrow('not a DICOM file');
});

describe.skipIf(!present)('public DICOM files (skipped where ../shared/data is absent)', () => {
  test.for(files.filter(({ file }) => file !== 'image_dfl.dcm'))('$file has its expected values', async (expected) => {
    const header = await headerOf(load(expected.file));
    expect(dicomKeyTags(header)).toEqual({ modality: expected.modality, studyDate: expected.studyDate });
    expect([header.syntax, header.pixels !== null]).toEqual([expected.transferSyntax, expected.hasPixelData]);
    expect([dicomWord(header, 0x00280010), dicomWord(header, 0x00280011)]).toEqual([expected.rows, expected.columns]);
    if (!header.pixels?.length || expected.firstFrame.valuesAre !== 'grey') return;
    expect(mean((await firstFrame(expected)).stored)).toBeCloseTo(expected.firstFrame.mean, 2);
  });

  test('in a MONOCHROME1 X-ray the densest tissue is white', async () => {
    const expected = files.find(({ file }) => file === 'CR-MONO1-10-chest.dcm');
    const { header, stored } = await firstFrame(expected);
    const greys = windowedGreys(header, stored, defaultWindow(header, stored));
    expect(greys[stored.indexOf(expected.firstFrame.min)]).toBeGreaterThan(200);
    expect(greys[stored.indexOf(expected.firstFrame.max)]).toBeLessThan(100);
  });

  test.for(['CTImage.dcm', 'RG1_J2KI.dcm'])('half of %s is reported as cut short', async (file) => {
    const bytes = load(file);
    await expect(headerOf(bytes.subarray(0, bytes.length / 2))).rejects.toThrow('cut short');
  });

  test('a deflated file is refused by name', async () => {
    await expect(headerOf(load('image_dfl.dcm'))).rejects.toThrow('Deflated');
  });
});
