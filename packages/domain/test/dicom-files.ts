import assert from 'node:assert/strict';
import type { DicomFrame } from '../src';

export const EXPLICIT = '1.2.840.10008.1.2.1';
const UNDEFINED_LENGTH = 0xffffffff;

export const words = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);

function head(tag: number, vr: string, length: number) {
  const name = words(tag >>> 16, tag);
  if (!vr) return Buffer.concat([name, words(length, length >>> 16)]);
  const size = /OB|OW|SQ|UN/.test(vr) ? words(0, length, length >>> 16) : words(length);
  return Buffer.concat([name, Buffer.from(vr), size]);
}

/** Explicit and little-endian, or implicit where `vr` is empty. */
export function element(tag: number, vr: string, value: Buffer | string) {
  const bytes = typeof value === 'string' ? Buffer.from(value.length % 2 ? `${value} ` : value, 'latin1') : value;
  return Buffer.concat([head(tag, vr, bytes.length), bytes]);
}

export const item = (content: Buffer) => element(0xfffee000, '', content);

/** An element of undefined length. */
export const delimited = (tag: number, vr: string, items: Buffer[]) =>
  Buffer.concat([head(tag, vr, UNDEFINED_LENGTH), ...items, head(0xfffee0dd, '', 0)]);

export const fileHead = (syntax: string) =>
  Buffer.concat([Buffer.alloc(128), Buffer.from('DICM'), element(0x00020010, 'UI', syntax)]);

/** A made-up grey image. An array of `pixels` holds the fragments of a compressed one. */
export function dicomFile({
  syntax = EXPLICIT,
  patientId = 'QC-1',
  photometric = 'MONOCHROME2',
  columns = 2,
  rows = 2,
  frames = 1,
  bits = [16, 16],
  signed = false,
  more = [] as Buffer[],
  pixels = words(0, 100, 200, 300) as Buffer | Buffer[],
} = {}) {
  return Buffer.concat([
    fileHead(syntax),
    element(0x00080020, 'DA', '20250301'),
    element(0x00080060, 'CS', 'DX'),
    element(0x00100020, 'LO', patientId),
    element(0x00280004, 'CS', photometric),
    element(0x00280008, 'IS', String(frames)),
    element(0x00280010, 'US', words(rows)),
    element(0x00280011, 'US', words(columns)),
    element(0x00280100, 'US', words(bits[0]!)),
    element(0x00280101, 'US', words(bits[1]!)),
    element(0x00280103, 'US', words(Number(signed))),
    ...more,
    Array.isArray(pixels)
      ? delimited(0x7fe00010, 'OB', [Buffer.alloc(0), ...pixels].map(item))
      : element(0x7fe00010, 'OW', pixels),
  ]);
}

interface Statistics {
  min: number;
  max: number;
  mean: number;
  quadrantMeans: number[];
  channelMeans?: number[];
  lossyCodec?: boolean;
}

/** An entry of the public files' expected.json. */
export interface ExpectedDicom {
  file: string;
  modality: string | null;
  studyDate: string | null;
  patientName: string | null;
  transferSyntax: string;
  hasPixelData: boolean;
  rows: number | null;
  columns: number | null;
  frames: number;
  photometric: string;
  rescaleSlope: number | null;
  rescaleIntercept: number | null;
  windowCenter: number | null;
  windowWidth: number | null;
  firstFrame: Statistics;
  firstFrameRgb?: Statistics;
}

export const expectedSummary = ({ modality, studyDate, patientName, columns, rows }: ExpectedDicom) => ({
  tags: { modality, studyDate },
  patientName,
  width: columns,
  height: rows,
});

/** Of the values as the file stores them. */
function statisticsOf({ width, height, channels, samples, slope, intercept }: DicomFrame, expected: ExpectedDicom) {
  const offset = channels === 1 ? (intercept - (expected.rescaleIntercept ?? 0)) / slope : 0;
  const quadrants = [0, 1, 2, 3].map(() => ({ sum: 0, count: 0 }));
  const channelSums = [0, 0, 0];
  let [min, max] = [Infinity, -Infinity];
  for (let at = 0; at < samples.length; at++) {
    const value = samples[at]! + offset;
    const pixel = (at / channels) | 0;
    const quadrant = quadrants[(pixel >= (height >> 1) * width ? 2 : 0) + (pixel % width >= width >> 1 ? 1 : 0)]!;
    quadrant.sum += value;
    quadrant.count++;
    channelSums[at % channels]! += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return {
    min,
    max,
    mean: quadrants.reduce((total, { sum }) => total + sum, 0) / samples.length,
    quadrantMeans: quadrants.map(({ sum, count }) => sum / count),
    channelMeans: channelSums.map((sum) => sum / (width * height)),
  };
}

/** Exact, but for the rounding of a lossy codec or of a conversion to RGB. */
export function assertFrameIsExpected(frame: DicomFrame, expected: ExpectedDicom) {
  const { columns, rows, frames, photometric, rescaleSlope, windowCenter, windowWidth } = expected;
  assert.deepEqual(
    [frame.width, frame.height, frame.frames, frame.inverted, frame.slope],
    [columns, rows, frames, photometric === 'MONOCHROME1', rescaleSlope ?? 1],
  );
  if (windowWidth !== null && frame.channels === 1)
    assert.deepEqual([frame.window.center, frame.window.width], [windowCenter, windowWidth]);

  const wanted = expected.firstFrameRgb ?? expected.firstFrame;
  const found = statisticsOf(frame, expected);
  const tolerance = expected.firstFrameRgb || expected.firstFrame.lossyCodec ? 1 : 0.006;
  for (const name of ['min', 'max', 'mean', 'quadrantMeans', 'channelMeans'] as const) {
    const values = [found[name]].flat();
    const close = [wanted[name] ?? []].flat().every((value, at) => Math.abs(value - values[at]!) <= tolerance);
    assert.ok(close, `${expected.file}: ${name} is ${found[name]}, not ${wanted[name]}`);
  }
}
