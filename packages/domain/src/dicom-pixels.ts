import { DicomError, type DicomHeader, dicomText, dicomWord } from './dicom-header';

/** In the modality's own units, such as Hounsfield's. */
export interface DicomWindow {
  center: number;
  width: number;
}

function decimal(header: DicomHeader, tag: number): number | null {
  const value = Number(dicomText(header, tag) ?? NaN);
  return Number.isFinite(value) ? value : null;
}

/** The stored values in uncompressed grey pixel bytes, without the unused high bits and with their sign. */
export function storedValues(header: DicomHeader, bytes: Uint8Array): Int32Array {
  const allocated = dicomWord(header, 0x00280100);
  if (allocated !== 8 && allocated !== 16) throw new DicomError('Only 8-bit and 16-bit images can be shown.');
  const unused = 32 - (dicomWord(header, 0x00280101) ?? allocated);
  const signed = dicomWord(header, 0x00280103) === 1;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return new Int32Array(bytes.length / (allocated / 8)).map((_zero, index) => {
    const raw = allocated === 8 ? view.getUint8(index) : view.getUint16(index * 2, header.littleEndian);
    return signed ? (raw << unused) >> unused : (raw << unused) >>> unused;
  });
}

function rescaleOf(header: DicomHeader): (stored: number) => number {
  const slope = decimal(header, 0x00281053) || 1;
  const intercept = decimal(header, 0x00281052) ?? 0;
  return (stored) => stored * slope + intercept;
}

/** The file's own window, or else one that spans its values. */
export function defaultWindow(header: DicomHeader, stored: Int32Array): DicomWindow {
  const center = decimal(header, 0x00281050);
  const width = decimal(header, 0x00281051);
  if (center !== null && width !== null && width > 0) return { center, width };
  const rescale = rescaleOf(header);
  const first = rescale(stored.reduce((least, value) => Math.min(least, value), Infinity));
  const last = rescale(stored.reduce((most, value) => Math.max(most, value), -Infinity));
  return { center: (first + last + 1) / 2, width: Math.abs(last - first) + 1 };
}

/** One byte of brightness for each value, by the standard's linear window. In MONOCHROME1 the least value is white. */
export function windowedGreys(
  header: DicomHeader,
  stored: Int32Array,
  { center, width }: DicomWindow,
): Uint8ClampedArray {
  const rescale = rescaleOf(header);
  const inverted = dicomText(header, 0x00280004) === 'MONOCHROME1';
  const gain = (inverted ? -255 : 255) / Math.max(width - 1, Number.EPSILON);
  const greys = new Uint8ClampedArray(stored.length);
  stored.forEach((value, index) => (greys[index] = (rescale(value) - center + 0.5) * gain + 127.5));
  return greys;
}
