import { expect, test } from 'vitest';
import { fileFormatOf, pdfIsWhole, pictureIsWhole, statedInstant } from '../src';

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

test('a stated time keeps its wall clock, and an impossible one is no time', () => {
  expect(statedInstant('2024:03:12 23:30:05', '+09:00', NOW)).toBe('2024-03-12T23:30:05.000+09:00');
  expect(statedInstant('2024:03:12 23:30:05', '   :  ', NOW)).toMatch(/^2024-03-12T23:30:05\.000[+-]\d\d:\d\d$/);
  expect(statedInstant('2024-03-12T23:30', undefined, NOW)).toMatch(/^2024-03-12T23:30:00/);
  expect(statedInstant('2024-03-12 ', undefined, NOW)).toMatch(/^2024-03-12T00:00:00/);
  for (const written of [undefined, '', '0000:00:00 00:00:00', '2023:02:29 10:00:00', '2031:01:01 10:00:00']) {
    expect(statedInstant(written, undefined, NOW)).toBeNull();
  }
});
