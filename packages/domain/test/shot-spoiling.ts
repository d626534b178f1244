import sharp from 'sharp';
import { CHECKED_LONG_EDGE, type Pixels } from '../src';

const WORKING_EDGE = 2 * CHECKED_LONG_EDGE;

function kernel(reach: number, holds: (x: number, y: number) => boolean) {
  const side = 2 * reach + 1;
  const cells = Array.from(
    { length: side ** 2 },
    (_, at) => +holds((at % side) - reach, Math.floor(at / side) - reach),
  );
  return { width: side, height: side, kernel: cells };
}

/** A lens out of focus spreads each point over a disc, here in percent of the long edge across. */
export const defocus = (percent: number) => (edge: number) => {
  const radius = (edge * percent) / 200;
  return kernel(Math.ceil(radius), (x, y) => Math.hypot(x, y) <= radius);
};

/** A shaken hand spreads it along a line. */
export const shake = (percent: number, degrees: number) => (edge: number) => {
  const [half, turn] = [(edge * percent) / 200, (degrees * Math.PI) / 180];
  const onLine = (x, y) => Math.abs(y * Math.cos(turn) - x * Math.sin(turn)) <= 0.5 && Math.hypot(x, y) <= half;
  return kernel(Math.ceil(half), onLine);
};

/** The copy that the app would check, had the photo been taken with this blur and exposure, and a sensor's noise. */
export async function shotOf(file: string | Buffer, { blur = null, exposure = 1 } = {}): Promise<Pixels> {
  const fit = (edge: number) => ({ width: edge, height: edge, fit: 'inside' as const, withoutEnlargement: true });
  const scene = sharp(file).autoOrient().resize(fit(WORKING_EDGE)).removeAlpha().raw();
  const { data: pixels, info } = await scene.toBuffer({ resolveWithObject: true });
  const spread = blur && blur(Math.max(info.width, info.height));
  const data = spread ? await sharp(pixels, { raw: info }).convolve(spread).raw().toBuffer() : pixels;
  let seed = 1;
  const noisy = new Uint8ClampedArray(data.length);
  for (let at = 0; at < data.length; at++) {
    seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
    noisy[at] = data[at] * exposure + ((seed >>> 16) % 5) - 2;
  }
  const copy = sharp(noisy, { raw: info })
    .resize({ ...fit(CHECKED_LONG_EDGE), kernel: 'linear' })
    .ensureAlpha();
  const small = await copy.raw().toBuffer({ resolveWithObject: true });
  return { rgba: small.data, width: small.info.width, height: small.info.height };
}
