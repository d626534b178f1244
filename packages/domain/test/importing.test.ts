import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import { decode } from 'bmp-ts';
import { Inflate } from 'pako';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { dateDoubt, dicomInMemory, discTester, fileFormatOf, groupFiles, identityMismatch } from '../src';
import { inspectFile, instantInPath, isSystemFile, pdfIsWhole, pictureIsWhole, statedInstant } from '../src';
import * as pictures from '../src/importing/pictures';
import { dicomFile, element, fileHead } from './dicom-files';
import { adobeRgbJpeg, flatPicture, takenAt } from './picture-files';

const bytes = (text: string) => Buffer.from(text, 'latin1');
const NOW = Date.parse('2027-01-06T12:00:00Z');

test.each([
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'heic'],
  ['\0\0\0\x18ftypavif\0\0\0\0mif1miaf', null],
  ['\xef\xbb\xbf\r\n%PDF-1.7', 'pdf'],
  ['PK\x03\x04letter.pdf%PDF-1.7', null],
  ['\xff\xd8\xff\xe0 a comment on %PDF-1.7', 'jpeg'],
  [`${'%PDF-1.7'.padEnd(128)}DICM`, 'dicom'],
  ['RIFF\0\0\0\0WAVE', null],
])('a file that opens with %j is %s', (head, format) => {
  expect(fileFormatOf(bytes(head))).toBe(format);
});

test('an end mark counts only where it ends the picture or the last revision', () => {
  const cutJpeg = '\xff\xd8\xff\xe1\0\x06\xff\xd8\xff\xd9\xff\xda\0\x02scan';
  expect(pictureIsWhole('jpeg', bytes(cutJpeg))).toBe(false);
  expect(pictureIsWhole('jpeg', bytes(`${cutJpeg}\xff\xd9 and a motion photo's video`))).toBe(true);
  const heic = '\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x14mdattwelve bytes';
  expect([heic, heic.slice(0, -1)].map((file) => pictureIsWhole('heic', bytes(file)))).toEqual([true, false]);
  expect(pdfIsWhole(bytes('%PDF-1.7\n%%EOF\n7 0 obj\n<< /Len'))).toBe(false);
  expect(pdfIsWhole(bytes('%PDF-1.7\n7 0 obj\nendobj\n%%EOF\n\0\0\0<html>'))).toBe(true);
});

const inspector = {
  maxMegapixels: 50,
  loadPictures: async () => pictures,
  loadDicomLibraries: async () => ({ dcmjs: createRequire(import.meta.url)('dcmjs'), Inflate }),
};
const sha256 = (content) => async () => createHash('sha256').update(content).digest('hex');
const inspect = (path, content, isOnDisc?) =>
  inspectFile({ ...dicomInMemory(content), path, sha256: sha256(content) }, inspector, isOnDisc);

test('a stated time keeps its wall clock and its offset, and an impossible one is no time', () => {
  for (const written of ['2024:03:12 23:30:05+09:00', '2024-03-12T23:30:05.25+0900', '2024/03/12 23:30:05 +09']) {
    expect(statedInstant(written)).toBe('2024-03-12T23:30:05.000+09:00');
  }
  expect(statedInstant('2024:03:12 23:30:05   :  ')).toMatch(/^2024-03-12T23:30:05\.000[+-]\d\d:\d\d$/);
  expect(Date.parse(statedInstant('2024-03-12T23:30Z')!)).toBe(Date.parse('2024-03-12T23:30Z'));
  expect(statedInstant('2024-03-12 ')).toMatch(/^2024-03-12T00:00:00/);
  for (const written of [undefined, '', '0000:00:00 00:00:00', '2023:02:29 10:00:00', '2024-03']) {
    expect(statedInstant(written)).toBeNull();
  }
});

test.each([
  ['IMG-20260512-WA0007.jpg', '2026-05-12T00:00:00'],
  ['IMG_20260512_143005.jpg', '2026-05-12T14:30:05'],
  ['20260512143005123.jpg', '2026-05-12T14:30:05'],
  ['WhatsApp Image 2026-05-12 at 14.30.05 (1).jpeg', '2026-05-12T14:30:05'],
  ['Screenshot 2026-05-12 at 2.30.05\u202fPM.png', '2026-05-12T14:30:05'],
  ['photo_2026-05-12_14-30-05.jpg', '2026-05-12T14:30:05'],
  ['knee 25.03.2026.jpg', '2026-03-25T00:00:00'],
  ['knee 03-25-2026.jpg', '2026-03-25T00:00:00'],
  ['May 12, 2026.jpg', '2026-05-12T00:00:00'],
  ['Doe 1980-04-12/12 May 2026/front.jpg', '2026-05-12T00:00:00'],
  ['2026-05-12/knee 03.04.2026.jpg', undefined],
  ['2026-05-12 and 2026-06-12.jpg', undefined],
  ['DSC_0412.JPG', undefined],
  ['4420260512998.jpg', undefined],
])('the date in the name %s is %s', (path, wallClock) => {
  expect(instantInPath(path)?.slice(0, 19)).toBe(wallClock);
});

test('a date is taken from whichever standard field holds it, then from the name, and last from an edit', async () => {
  const xmp = (property) =>
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${property}="2026-03-05T09:15:00+01:00"/></rdf:RDF></x:xmpmeta>`;
  const own = { instant: '2026-03-05T09:15:00.000+01:00', source: null };
  const dated = [
    ...['exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate'].map((name) =>
      flatPicture().withXmp(xmp(name)),
    ),
    flatPicture().withExif({ IFD2: { DateTimeDigitized: '2026:03:05 09:15:00', OffsetTimeDigitized: '+01:00' } }),
    flatPicture().withExif({ IFD2: { DateTimeOriginal: '2026:03:05 09:15:00+01:00' } }),
  ];
  for (const picture of dated) {
    expect((await inspect('IMG-20260512-WA1.jpg', await picture.jpeg().toBuffer())).date).toEqual(own);
  }
  const edited = await flatPicture()
    .withExif({ IFD0: { DateTime: '2026:06:01 10:00:00' } })
    .jpeg()
    .toBuffer();
  expect((await inspect('IMG-20260512-WA1.jpg', edited)).date?.source).toBe('name');
  expect((await inspect('scan.jpg', edited)).date?.source).toBe('saved');
  expect((await inspect('2026-05-12.jpg', await takenAt('1970:01:01 00:03:10'))).date?.source).toBe('name');
});

test.each([
  ['1970-01-01T00:03', null, /never set/],
  ['2000-01-09T17:20', null, /never set/],
  ['2015-01-01T00:12', null, /never set/],
  ['1994-06-01T10:00', null, /before the patient’s birth/],
  ['2031-06-01T10:00', 'typed', /future/],
  ['1995-04-12T00:00', 'name', /date of birth/],
  ['2019-03-12T00:00', 'name', /MRN/],
  ['2015-01-01T00:00', 'name', null],
  ['2015-01-01T11:00', null, null],
  ['1995-01-10T00:00', 'typed', null],
] as const)('the date %s (%s) is doubted with %s', (time, source, doubt) => {
  const said = dateDoubt({ instant: `${time}:00.000+00:00`, source }, { dob: '1995-04-12', mrn: '20190312' }, NOW);
  expect(said).toEqual(doubt && expect.stringMatching(doubt));
});

const colourOf = async (picture) => [...(await sharp(picture).raw().toBuffer()).subarray(0, 3)];
const near = (colour) => colour.map((level) => expect.toSatisfy((found) => Math.abs(found - level) <= 2));

test('a JPEG that names Adobe RGB only in EXIF gets its true colour, and no other is touched', async () => {
  const untagged = await adobeRgbJpeg();
  expect(await colourOf(untagged)).toEqual(near([175, 81, 73]));
  expect(await inspect('_DSC1.JPG', untagged)).toMatchObject({ needsCopy: true });
  expect(await colourOf(pictures.decodableCopy(untagged, 'jpeg'))).toEqual(near([201, 80, 71]));
  const tagged = pictures.withStatedColours(untagged);
  for (const jpeg of [tagged, await takenAt('2026:03:05 09:15:00')])
    expect(pictures.withStatedColours(jpeg)).toBe(jpeg);
});

test('a TIFF is decoded upright, however it is packed; one that would lose something is refused', async () => {
  const raw = { width: 3, height: 2, channels: 3 } as const;
  const source = () =>
    sharp(
      Uint8Array.from({ length: 18 }, (_zero, at) => at * 14),
      { raw },
    );
  const compressions = ['none', 'lzw', 'deflate', 'packbits'] as const;
  for (let orientation = 1; orientation <= 8; orientation++) {
    const tiff = await source()
      .withMetadata({ orientation })
      .tiff({ compression: compressions[orientation % 4] })
      .toBuffer();
    const { data, width } = decode(Buffer.from(pictures.decodableCopy(tiff, 'tiff')), { toRGBA: true });
    const upright = await sharp(tiff, { ignoreIcc: true }).autoOrient().raw().toBuffer({ resolveWithObject: true });
    expect([width, [...data].filter((_level, at) => at % 4 < 3)]).toEqual([upright.info.width, [...upright.data]]);
  }
  const pages = await sharp(Buffer.alloc(18), { raw: { ...raw, pageHeight: 1 } })
    .tiff()
    .toBuffer();
  await expect(inspect('letter.tif', pages)).rejects.toThrow('has 2 pages');
  const whole = await source().tiff({ compression: 'none' }).toBuffer();
  await expect(inspect('cut.tif', whole.subarray(0, 40))).rejects.toThrow('cut short');
  await expect(inspect('DSC_1.NEF', whole)).rejects.toThrow('raw file');
  await expect(
    inspect('print.tif', await source().toColourspace('cmyk').tiff({ compression: 'lzw' }).toBuffer()),
  ).rejects.toThrow('kind of TIFF');
});

test('of an X-ray disc only the images are taken, with the study’s time', async () => {
  const index = Buffer.concat([
    fileHead('1.2.840.10008.1.2.1'),
    element(0x00020002, 'UI', '1.2.840.10008.1.3.10'),
    element(0x00041130, 'CS', 'CD'),
  ]);
  const isOnDisc = discTester(['CD/DICOMDIR', 'CD/VIEWER/logo.jpg', 'CD2/photo.jpg']);
  expect(['CD/VIEWER/logo.jpg', 'CD2/photo.jpg'].map(isOnDisc)).toEqual([true, false]);
  await expect(inspect('renamed.dcm', index)).rejects.toThrow('disc’s index');
  await expect(inspect('CD/VIEWER/logo.jpg', await takenAt('2026:03:05 09:15:00'), true)).rejects.toThrow('viewer');
  const image = dicomFile({ more: [element(0x00080030, 'TM', '1432.5'), element(0x00080201, 'SH', '-0500')] });
  expect((await inspect('CD/P0/IM1', image, true)).date?.instant).toBe('2025-03-01T14:32:00.000-05:00');
  const paths = ['CARD/.Trashes/1.JPG', 'CARD/._1.JPG', 'a/Thumbs.db', 'CARD/DCIM/100CANON/MVI_1.THM', 'CARD/1.JPG'];
  expect(paths.filter((path) => !isSystemFile(path))).toEqual(['CARD/1.JPG']);
});

test.each([
  [{ patientId: 'qc-1', patientName: 'MUELLER^ANNA^M', birthDate: '1980-04-12' }, null],
  [{ patientName: 'Muller^AnnaMaria=ミュラー', birthDate: '1900-01-01' }, null],
  [{ patientName: 'Anonymous^^' }, null],
  [{ patientId: 'QC-01' }, 'patient ID QC-01'],
  [{ patientId: 'QC-1', patientName: 'Müller^Jonas' }, 'the name Müller Jonas'],
  [{ patientName: 'Doe^Anna', birthDate: '1980-12-04' }, 'the name Doe Anna and the birth date 1980-12-04'],
])('a DICOM file of %j differs from Anna Maria Müller in %s', (stated, mismatch) => {
  const patient = { mrn: 'QC-1', fullName: 'Anna Maria Müller', dob: '1980-04-12' };
  expect(identityMismatch({ patientId: null, patientName: null, birthDate: null, ...stated }, patient)).toBe(mismatch);
});

test('photos are split at a pause and between folders, but not where a card begins its next folder', async () => {
  const times = {
    'DCIM/100CANON/IMG_9999.JPG': '09:00:00',
    'DCIM/101CANON/IMG_0001.JPG': '09:03:00',
    'DCIM/101CANON/IMG_0002.JPG': '09:08:00',
    'Doe/1.JPG': '09:08:30',
  };
  const files = [];
  for (const [path, time] of Object.entries(times).reverse()) {
    files.push({ path, findings: await inspect(path, await takenAt(`2026:03:05 ${time}`)) });
  }
  const [first, second, third, fourth] = Object.keys(times);
  expect(groupFiles(files).map((group) => group.map(({ path }) => path))).toEqual([[first, second], [third], [fourth]]);
});
