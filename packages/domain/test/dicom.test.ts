import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { Inflate } from 'pako';
import { describe, expect, test } from 'vitest';
import { hasSharedData, NO_SHARED_DATA, sharedFile } from '../../../e2e/support/pictures';
import {
  adjustedWindow,
  checkDicomIsWhole,
  decodeDicomFrame,
  DicomError,
  dicomInMemory,
  dicomSummaryOf,
  encodeDicomFrame,
  readCompressedFrame,
  readDicomFrame,
  readDicomHeader,
  renderDicomFrame,
} from '../src';
import { delimited, dicomFile, element, expectedSummary, EXPLICIT, fileHead, item, words } from './dicom-files';

const libraries = { dcmjs: createRequire(import.meta.url)('dcmjs'), Inflate };
const headerOf = (bytes) => readDicomHeader(libraries, dicomInMemory(bytes));
const frameOf = async (bytes) => readDicomFrame(await headerOf(bytes));
const greysOf = (frame, window = frame.window) => [
  ...renderDicomFrame(frame, window).rgba.filter((_, at) => at % 4 === 0),
];
const windowTags = (center, width) => [element(0x00281050, 'DS', center), element(0x00281051, 'DS', width)];
const table = (tag, descriptor, entries) =>
  delimited(tag, 'SQ', [
    item(Buffer.concat([element(0x00283002, 'US', descriptor), element(0x00283006, 'OW', entries)])),
  ]);

function deflated(file) {
  const dataset = file.subarray(fileHead(EXPLICIT).length);
  return Buffer.concat([fileHead(`${EXPLICIT}.99`), deflateRawSync(dataset, { level: 1 })]);
}

test('an enhanced image takes its spacing, rescale and window from the first frame’s functional groups', async () => {
  const group = (tag, ...elements) => element(tag, 'SQ', item(Buffer.concat(elements)));
  const shared = group(
    0x52009229,
    group(0x00289110, element(0x00280030, 'DS', '0.5\\1')),
    group(0x00289145, element(0x00281052, 'DS', '-1000'), element(0x00281053, 'DS', '2')),
  );
  const frames = ['-699.5', '900'].map((center) => item(group(0x00289132, ...windowTags(center, '201'))));
  const frame = await frameOf(dicomFile({ more: [shared, delimited(0x52009230, 'SQ', frames)] }));
  expect(frame).toMatchObject({ aspectRatio: 2, slope: 2, intercept: -1000 });
  expect(greysOf(frame)).toEqual([0, 0, 255, 255]);
});

test('a sigmoid window has soft ends, also once it has travelled', async () => {
  const more = [...windowTags('100', '200'), element(0x00281056, 'CS', 'SIGMOID')];
  expect(greysOf(decodeDicomFrame(encodeDicomFrame(await frameOf(dicomFile({ more })))))).toEqual([30, 128, 225, 250]);
});

test.for([
  ['with no window, the values span black to white', {}, [0, 85, 170, 255]],
  ['the first of the file’s windows is used', { more: windowTags('150.5\\9', '201\\9') }, [0, 64, 191, 255]],
  ['in MONOCHROME1 the least value is white', { photometric: 'MONOCHROME1' }, [255, 170, 85, 0]],
  [
    'signed values drop their unused bits and are rescaled',
    {
      signed: true,
      bits: [16, 12],
      pixels: words(-100, 0x0fce, 0xf032, 100),
      more: [...windowTags('-999.5', '401'), element(0x00281052, 'DS', '-1000'), element(0x00281053, 'DS', '2')],
    },
    [0, 64, 191, 255],
  ],
  [
    'a table of brightness stands in for a window',
    { pixels: words(0, 11, 12, 99), more: [table(0x00283010, words(4, 10, 8), words(5, 200, 210, 250))] },
    [5, 200, 210, 250],
  ],
  [
    'a modality table stands in for a rescale',
    { pixels: words(0, 1, 2, 3), more: [table(0x00283000, words(4, 0, 16), words(510, 0, 20, 40))] },
    [255, 0, 10, 20],
  ],
  ['explicit elements that are labelled implicit are read', { syntax: '1.2.840.10008.1.2' }, [0, 85, 170, 255]],
])('%s', async ([, options, greys]) => {
  expect(greysOf(decodeDicomFrame(encodeDicomFrame(await frameOf(dicomFile(options)))))).toEqual(greys);
});

test.for(['MONOCHROME1', 'MONOCHROME2'])(
  'brighter is brighter in %s, and a window never closes',
  async (photometric) => {
    const frame = await frameOf(dicomFile({ photometric }));
    expect(greysOf(frame, adjustedWindow(frame, frame.window, { brighter: 0.1 }))[1]).toBeGreaterThan(
      greysOf(frame)[1],
    );
    expect(adjustedWindow(frame, frame.window, { flatter: -50 }).width).toBe(2);
  },
);

test('pixels that are not square keep their shape', async () => {
  expect((await frameOf(dicomFile({ more: [element(0x00280030, 'DS', '0.5\\1')] }))).aspectRatio).toBe(2);
});

test('a large file gives its first frame from small reads, and an overlong frame is averaged down', async () => {
  const [columns, rows] = [4098, 300];
  const frameValues = new Uint16Array(columns * rows).map((_, at) => Math.floor(at / columns) * 10 + (at % 2) * 2);
  const pixels = Buffer.concat([Buffer.from(frameValues.buffer)], frameValues.byteLength * 8);
  const file = dicomFile({ columns, rows, frames: 8, pixels, more: [element(0x00291000, 'OB', Buffer.alloc(8e6))] });
  const reads = [];
  const read = async (offset, length) => (reads.push(length), file.subarray(offset, offset + length));

  const frame = await readDicomFrame(await readDicomHeader(libraries, { size: file.length, read }));

  expect(frame).toMatchObject({ width: 2049, height: 150, reduced: true, frames: 8 });
  expect([frame.samples[0], frame.samples.at(-1)]).toEqual([6, 2986]);
  expect(Math.max(...reads)).toBeLessThan(1.1e6);
  expect(reads.reduce((sum, length) => sum + length)).toBeLessThan(3.5e6);
});

test('a deflated file is inflated no further than its limit, and still gives its first frame', async () => {
  const header = await headerOf(deflated(dicomFile({ pixels: Buffer.concat([words(0, 100, 200, 300)], 80e6) })));
  expect(greysOf(await readDicomFrame(header))).toEqual([0, 85, 170, 255]);
  await expect(header.walker.read(79e6, 8)).rejects.toThrow('Only the first 64 MB');
});

test('a compressed frame is gathered from its fragments, up to the next frame', async () => {
  const pixels = ['SOI!aa', 'bbbb', 'SOI!cc'].map((text) => Buffer.from(text));
  const header = await headerOf(dicomFile({ syntax: '1.2.840.10008.1.2.4.50', frames: 2, pixels }));
  expect(Buffer.from(await readCompressedFrame(header)).toString()).toBe('SOI!aabbbb');
});

test('a file in a maker’s own syntax is not called damaged', async () => {
  const header = await headerOf(Buffer.concat([fileHead('1.2.3.4'), Buffer.alloc(99, 0xee)]));
  expect(header).toMatchObject({ syntax: '1.2.3.4', pixels: null });
});

const nested = (depth) => delimited(0x00291000, 'SQ', depth ? [nested(depth - 1)] : []);

test.for([
  ['This is not a DICOM file', Buffer.from('%PDF-1.7'.repeat(40))],
  ['cut short', dicomFile().subarray(0, -1)],
  ['cut short', dicomFile().subarray(0, 170)],
  ['cut short', dicomFile({ pixels: [words(1, 2), words(3, 4)] }).subarray(0, -10)],
  ['cut short', deflated(dicomFile()).subarray(0, -10)],
  ['not in the format that the file states', dicomFile({ pixels: [words(1, 2, 3, 4)] })],
  ['not in the format that the file states', dicomFile({ rows: 65535, columns: 65535 })],
  ['nested more than 64 levels', dicomFile({ more: [nested(70)] })],
  ['Only 8-bit and 16-bit', dicomFile({ bits: [32, 32] })],
])('a bad file is told: %s', async ([message, file]) => {
  const open = async () => {
    const header = await headerOf(file);
    await checkDicomIsWhole(header);
    await readDicomFrame(header);
  };
  await expect(open()).rejects.toThrow(message);
});

test('a file with changed bytes gives a frame or a message, and never another error', async () => {
  const more = [element(0x00080005, 'CS', 'GB18030'), element(0x00100010, 'PN', 'A^B'), ...windowTags('1', '2')];
  const sound = dicomFile({ more: [...more, table(0x00283010, words(2, 0, 8), words(1, 2))] });
  const changes = fc.array(fc.tuple(fc.integer({ min: 132, max: sound.length - 1 }), fc.nat(255)), { maxLength: 4 });
  const property = fc.asyncProperty(changes, async (changed) => {
    const file = Buffer.from(sound);
    for (const [at, byte] of changed) file[at] = byte;
    try {
      const header = await headerOf(file);
      dicomSummaryOf(header);
      decodeDicomFrame(encodeDicomFrame(await readDicomFrame(header)));
    } catch (error) {
      expect(error).toBeInstanceOf(DicomError);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

// Their pixels are checked through the server, which has the decoders.
describe.skipIf(!hasSharedData)(`public DICOM files (skipped where ${NO_SHARED_DATA})`, () => {
  const load = (name) => readFileSync(sharedFile(`dicom/${name}`));

  test.for(hasSharedData ? JSON.parse(load('expected.json')).files : [])('$file has its tags', async (expected) => {
    const header = await headerOf(load(expected.file));
    await checkDicomIsWhole(header);
    expect(dicomSummaryOf(header)).toMatchObject(expectedSummary(expected));
    expect([header.syntax, header.pixels !== null]).toEqual([expected.transferSyntax, expected.hasPixelData]);
  });
});
