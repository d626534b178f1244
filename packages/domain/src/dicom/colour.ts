import type { DicomHeader } from './header';
import { type PixelLayout, signOffsetOf } from './samples';
import { DicomError } from './source';
import { lookUp, paletteOf } from './tables';

type ToRgb = (values: Uint16Array) => Uint8ClampedArray;

function fromYbr(scale: number): ToRgb {
  return (values) => {
    const rgb = new Uint8ClampedArray(values.length);
    for (let at = 0; at < values.length; at += 3) {
      const luma = (values[at] ?? 0) * scale;
      const blue = (values[at + 1] ?? 0) * scale - 128;
      const red = (values[at + 2] ?? 0) * scale - 128;
      rgb[at] = luma + 1.402 * red;
      rgb[at + 1] = luma - 0.344136 * blue - 0.714136 * red;
      rgb[at + 2] = luma + 1.772 * blue;
    }
    return rgb;
  };
}

function fromPalette(header: DicomHeader, offset: number): ToRgb {
  const palette = paletteOf(header);
  if (!palette) throw new DicomError('The colour palette of this image cannot be read.');
  return (values) => {
    const rgb = new Uint8ClampedArray(values.length * 3);
    palette.forEach((table, channel) => {
      values.forEach((value, at) => (rgb[at * 3 + channel] = (lookUp(table, value - offset) * 255) / table.top));
    });
    return rgb;
  };
}

/** Turns a colour image's values into 8-bit red, green and blue. Null for a grey image. */
export function colourConverter(header: DicomHeader, layout: PixelLayout): ToRgb | null {
  const scale = 255 / (2 ** layout.bitsStored - 1);
  switch (`${layout.photometric}/${layout.samplesPerPixel}`) {
    case 'MONOCHROME1/1':
    case 'MONOCHROME2/1':
      return null;
    case 'PALETTE COLOR/1':
      return fromPalette(header, signOffsetOf(layout));
    case 'RGB/3':
      return (values) => new Uint8ClampedArray(scale === 1 ? values : values.map((value) => value * scale + 0.5));
    case 'YBR_FULL/3':
    case 'YBR_FULL_422/3':
      return fromYbr(scale);
    default:
      throw new DicomError('The colours of this image are stored in a way that cannot be shown.');
  }
}
