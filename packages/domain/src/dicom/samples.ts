import { cutShort, SYNTAX } from './elements';
import type { DicomHeader } from './header';
import { DicomError, type DicomSource } from './source';
import { numberOf, TAG, textOf } from './tags';

/** How an uncompressed frame's bytes are arranged. */
export interface PixelLayout {
  width: number;
  height: number;
  samplesPerPixel: number;
  bitsAllocated: number;
  bitsStored: number;
  signed: boolean;
  planar: boolean;
  photometric: string;
  littleEndian: boolean;
}

export function pixelLayoutOf({ dataset, encoding, pixels }: DicomHeader): PixelLayout {
  if (!pixels) throw new DicomError('This DICOM file holds no image.');
  const [width, height, bitsAllocated] = [TAG.columns, TAG.rows, TAG.bitsAllocated].map((tag) =>
    numberOf(dataset, tag),
  );
  if (!width || !height) throw new DicomError('This DICOM file does not state the size of its image.');
  if (bitsAllocated !== 8 && bitsAllocated !== 16) throw new DicomError('Only 8-bit and 16-bit images can be shown.');
  const littleEndian = encoding !== SYNTAX.bigEndian;
  if (!littleEndian && bitsAllocated === 8 && pixels.vr === 'OW')
    throw new DicomError('An 8-bit image that is packed in big-endian words cannot be shown.');
  return {
    width,
    height,
    samplesPerPixel: numberOf(dataset, TAG.samplesPerPixel) ?? 1,
    bitsAllocated,
    bitsStored: Math.min(numberOf(dataset, TAG.bitsStored) || bitsAllocated, bitsAllocated),
    signed: numberOf(dataset, TAG.signed) === 1,
    planar: numberOf(dataset, TAG.planar) === 1,
    photometric: textOf(dataset, TAG.photometric) ?? 'MONOCHROME2',
    littleEndian,
  };
}

/** What `readRows` has added to each stored value. */
export const signOffsetOf = ({ signed, bitsStored }: PixelLayout): number => (signed ? 2 ** (bitsStored - 1) : 0);

/** Two pixels share their colour: Y Y Cb Cr. */
const isSubsampled = ({ photometric }: PixelLayout): boolean => photometric === 'YBR_FULL_422';

export function frameBytesOf(layout: PixelLayout): number {
  const { width, height, samplesPerPixel, bitsAllocated } = layout;
  return (width * height * (isSubsampled(layout) ? 2 : samplesPerPixel) * bitsAllocated) / 8;
}

async function readValues(layout: PixelLayout, frame: DicomSource, from: number, count: number): Promise<Uint16Array> {
  const size = layout.bitsAllocated / 8;
  const bytes = await frame.read(from * size, count * size);
  if (bytes.length < count * size) throw cutShort();
  const [low, high] = layout.littleEndian ? [0, 1] : [1, 0];
  const mask = 2 ** layout.bitsStored - 1;
  const signBit = signOffsetOf(layout);
  const values = new Uint16Array(count);
  for (let at = 0; at < count; at++) {
    const raw = size === 1 ? (bytes[at] ?? 0) : (bytes[at * 2 + low] ?? 0) | ((bytes[at * 2 + high] ?? 0) << 8);
    values[at] = (raw & mask) ^ signBit;
  }
  return values;
}

/** Each pixel's samples side by side, without their unused high bits, and shifted so that none is negative. */
export async function readRows(
  layout: PixelLayout,
  frame: DicomSource,
  top: number,
  rows: number,
): Promise<Uint16Array> {
  const { width, height, samplesPerPixel, planar } = layout;
  const [from, count] = [top * width, rows * width];
  if (isSubsampled(layout)) {
    const shared = await readValues(layout, frame, from * 2, count * 2);
    return new Uint16Array(count * 3).map((_zero, at) => {
      const [pixel, sample] = [Math.floor(at / 3), at % 3];
      return shared[(pixel >> 1) * 4 + (sample === 0 ? pixel & 1 : sample + 1)] ?? 0;
    });
  }
  if (!planar || samplesPerPixel === 1)
    return readValues(layout, frame, from * samplesPerPixel, count * samplesPerPixel);

  const values = new Uint16Array(count * samplesPerPixel);
  for (let sample = 0; sample < samplesPerPixel; sample++) {
    const plane = await readValues(layout, frame, sample * width * height + from, count);
    plane.forEach((value, at) => (values[at * samplesPerPixel + sample] = value));
  }
  return values;
}
