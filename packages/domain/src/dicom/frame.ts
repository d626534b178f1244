import { concatBytes } from '../bytes';
import { PHOTO_LONG_EDGE } from '../limits';
import { colourConverter } from './colour';
import type { DicomFrame, DicomWindow } from './display';
import { ascii, cutShort, SYNTAX } from './elements';
import type { DicomHeader } from './header';
import { DEFLATED_SYNTAXES } from './inflate';
import { frameBytesOf, type PixelLayout, pixelLayoutOf, readRows, signOffsetOf } from './samples';
import { DicomError, type DicomSource } from './source';
import { lookUp, tableIn } from './tables';
import { numberOf, TAG, textOf } from './tags';

type Picture = Pick<DicomFrame, 'width' | 'height' | 'channels' | 'samples' | 'reduced'>;
type Tone = Pick<DicomFrame, 'slope' | 'intercept' | 'inverted' | 'window' | 'sigmoid' | 'curve'>;

const UNCOMPRESSED: readonly string[] = [...Object.values(SYNTAX), ...DEFLATED_SYNTAXES];
const BAND_PIXELS = 512 * 1024;
const FRAGMENT = 0xfffee000;
const MAX_COMPRESSED_FRAME_MB = 64;
const MAX_PIXEL_ASPECT = 16;
const COLOUR_TONE: Tone = { slope: 1, intercept: 0, inverted: false, window: { center: 128, width: 256 }, curve: null };

/** Only the server can decode such a file, since a phone has no WebAssembly. */
export const isCompressedDicom = ({ pixels, syntax }: DicomHeader): boolean =>
  pixels !== null && !UNCOMPRESSED.includes(syntax);

const mislabelled = (): DicomError =>
  new DicomError('The image in this DICOM file is not in the format that the file states. Export it again.');

/** Reads a band of rows at a time, and averages blocks of pixels where the image is longer than a photo may be. */
async function readPicture(header: DicomHeader, layout: PixelLayout, bytes: DicomSource): Promise<Picture> {
  const toRgb = colourConverter(header, layout);
  if (frameBytesOf(layout) > bytes.size) throw mislabelled();
  const table = tableIn(header, TAG.modalityTable);
  const offset = signOffsetOf(layout);
  const convert = toRgb ?? ((values) => (table ? values.map((value) => lookUp(table, value - offset)) : values));

  const channels = toRgb ? 3 : 1;
  const step = Math.ceil(Math.max(layout.width, layout.height) / PHOTO_LONG_EDGE);
  const [width, height] = [Math.ceil(layout.width / step), Math.ceil(layout.height / step)];
  const samples = new (toRgb ? Uint8Array : Uint16Array)(width * height * channels);
  const bandRows = step * Math.ceil(BAND_PIXELS / layout.width / step);
  for (let top = 0; top < layout.height; top += bandRows) {
    const band = convert(await readRows(layout, bytes, top, Math.min(bandRows, layout.height - top)));
    samples.set(step === 1 ? band : averaged(band, layout.width, channels, step), (top / step) * width * channels);
  }
  return { width, height, channels, samples, reduced: step > 1 };
}

function averaged(band: ArrayLike<number>, columns: number, channels: number, step: number): Uint32Array {
  const rows = band.length / columns / channels;
  const width = Math.ceil(columns / step);
  const sums = new Uint32Array(width * Math.ceil(rows / step) * channels);
  const counts = new Uint16Array(sums.length);
  for (let row = 0, from = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const block = (Math.floor(row / step) * width + Math.floor(column / step)) * channels;
      for (let to = block; to < block + channels; to++) {
        sums[to] = (sums[to] ?? 0) + (band[from++] ?? 0);
        counts[to] = (counts[to] ?? 0) + 1;
      }
    }
  }
  return sums.map((sum, at) => Math.round(sum / (counts[at] ?? 1)));
}

function windowSpanning(samples: Picture['samples'], slope: number, intercept: number): DicomWindow {
  let [least, most] = [0xffff, 0];
  for (let at = 0; at < samples.length; at++) {
    const sample = samples[at] ?? 0;
    if (sample < least) least = sample;
    if (sample > most) most = sample;
  }
  return { center: ((least + most) / 2) * slope + intercept + 0.5, width: (most - least) * Math.abs(slope) + 1 };
}

/** The file's own window, or else its own table of brightness, or else a window that spans its values. */
function greyTone(header: DicomHeader, layout: PixelLayout, { samples }: Picture): Tone {
  const { dataset } = header;
  const rescaled = tableIn(header, TAG.modalityTable) === null;
  const slope = (rescaled && numberOf(dataset, TAG.slope)) || 1;
  const intercept = rescaled ? (numberOf(dataset, TAG.intercept) ?? 0) - signOffsetOf(layout) * slope : 0;
  const inverted = layout.photometric === 'MONOCHROME1' || textOf(dataset, TAG.presentationShape) === 'INVERSE';
  const tone = { slope, intercept, inverted, curve: null };

  const [center, width] = [numberOf(dataset, TAG.windowCenter), numberOf(dataset, TAG.windowWidth)];
  const shape = textOf(dataset, TAG.windowFunction) === 'SIGMOID' && { sigmoid: true };
  if (center !== null && width !== null && width > 0) return { ...tone, ...shape, window: { center, width } };
  const table = tableIn(header, TAG.displayTable);
  if (!table) return { ...tone, window: windowSpanning(samples, slope, intercept) };
  const { first, entries, top } = table;
  const curve = entries.map((entry) => Math.round((entry * 255) / top));
  return { ...tone, curve, window: { center: first + entries.length / 2, width: entries.length } };
}

/** Both tags give a pixel's height, then its width. */
function pixelAspectOf({ dataset }: DicomHeader): number {
  const ratios = [TAG.pixelSpacing, TAG.pixelAspect].map(
    (tag) => (numberOf(dataset, tag, 1) ?? 0) / (numberOf(dataset, tag, 0) ?? 0),
  );
  return ratios.find((ratio) => ratio >= 1 / MAX_PIXEL_ASPECT && ratio <= MAX_PIXEL_ASPECT) ?? 1;
}

/** `bytes` begins with an uncompressed frame. */
export async function dicomFrameFrom(
  header: DicomHeader,
  layout: PixelLayout,
  bytes: DicomSource,
): Promise<DicomFrame> {
  const picture = await readPicture(header, layout, bytes);
  return {
    ...picture,
    ...(picture.channels === 3 ? COLOUR_TONE : greyTone(header, layout, picture)),
    aspectRatio: (layout.width / layout.height) * pixelAspectOf(header),
    frames: Math.max(1, numberOf(header.dataset, TAG.frames) ?? 1),
  };
}

/** The first frame of a file that is not compressed. */
export async function readDicomFrame(header: DicomHeader): Promise<DicomFrame> {
  const layout = pixelLayoutOf(header);
  const { pixels, walker, encoding } = header;
  if (!pixels || pixels.length === null) throw mislabelled();
  await walker.endOf(pixels, encoding);
  const read: DicomSource['read'] = (offset, length) => walker.read(pixels.valueAt + offset, length);
  return dicomFrameFrom(header, layout, { size: pixels.length, read });
}

/** A frame may lie in several fragments. The table of offsets is often empty, but every frame begins in the same way. */
export async function readCompressedFrame({ pixels, walker, encoding, dataset }: DicomHeader): Promise<Uint8Array> {
  if (!pixels || pixels.length !== null) throw mislabelled();
  const isOnlyFrame = (numberOf(dataset, TAG.frames) ?? 1) <= 1;
  const fragments: Uint8Array[] = [];
  const firstAt = await walker.endOf(await walker.elementAt(pixels.valueAt, encoding), encoding);
  for (let at = firstAt; ;) {
    const { tag, valueAt, length } = await walker.elementAt(at, encoding);
    if (tag !== FRAGMENT) break;
    if (length === null || valueAt + length > walker.source.size) throw cutShort();
    const opening = fragments[0]?.subarray(0, 4);
    if (!isOnlyFrame && opening && ascii(opening) === ascii(await walker.read(valueAt, 4))) break;
    at = valueAt + length;
    if (at - firstAt > MAX_COMPRESSED_FRAME_MB * 1024 * 1024)
      throw new DicomError(`A compressed image over ${MAX_COMPRESSED_FRAME_MB} MB cannot be shown.`);
    fragments.push(await walker.read(valueAt, length));
  }
  return concatBytes(fragments);
}
