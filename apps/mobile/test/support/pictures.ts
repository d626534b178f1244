import sharp from 'sharp';

const COLOURS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };

/** Reading order. Any turn or mirroring changes it. */
export const UPRIGHT_CORNERS = Object.keys(COLOURS);

/** For each EXIF orientation, which of the upright corners are stored where, in reading order. */
const STORED_CORNERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** A geotagged JPEG that shows as `width` by `height` with UPRIGHT_CORNERS once its orientation is applied. */
export async function cornersPicture(width: number, height: number, orientation = 1) {
  const corners = [...STORED_CORNERS[orientation - 1]!].flatMap((index) => Object.values(COLOURS)[Number(index)]!);
  const stored = orientation > 4 ? { width: height, height: width } : { width, height };
  return sharp(Buffer.from(corners), { raw: { width: 2, height: 2, channels: 3 } })
    .resize({ ...stored, fit: 'fill', kernel: 'nearest' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** What a viewer that knows nothing of EXIF would show. */
export async function describePicture(jpeg: Uint8Array) {
  const { format, exif } = await sharp(jpeg).metadata();
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const colourAt = (x: number, y: number) => {
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
    return Object.entries(COLOURS).find(([, rgb]) => rgb.every((v, i) => Math.abs(v - data[at + i]!) < 60))?.[0];
  };
  const corners = [0.2, 0.8].flatMap((y) => [0.2, 0.8].map((x) => colourAt(x, y)));
  return { format, width, height, corners, hasExif: exif !== undefined };
}

/** Compresses badly, so that a modest size already needs several upload parts. */
export function noisePicture(width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}
