import type { PixelSize } from '../similarity';

/** The check is tuned to a copy with this long edge. */
export const CHECKED_LONG_EDGE = 512;

export interface Pixels extends PixelSize {
  /** Red, green, blue and alpha, row by row. */
  rgba: Uint8Array | Uint8ClampedArray;
}

export type ShotFlaw = 'blur' | 'glare';

const TILE = 32;
const BUSIEST_TILES = 12;
const COARSE_STEP = 3;
/** Of the picture's width and height. The edges hold the room, which may rightly be soft or bright. */
const MIDDLE = { blur: 0.7, glare: 0.5 };
const LEAST_SHARPNESS = 0.235;
const BURNT_LEVEL = 245;
const BRIGHT_LEVEL = 170;
/** How much more red than blue the rim of a highlight on skin or flesh has. */
const LEAST_WARMTH = 25;
const MOST_BURNT = 0.014;

function greyOf({ rgba, width, height }: Pixels): Uint8Array {
  const grey = new Uint8Array(width * height);
  for (let at = 0, from = 0; at < grey.length; at++, from += 4)
    grey[at] = (77 * (rgba[from] ?? 0) + 150 * (rgba[from + 1] ?? 0) + 29 * (rgba[from + 2] ?? 0) + 128) >> 8;
  return grey;
}

/** The squared second differences of a tile, between pixels that lie `stride` apart in memory. */
function bending(grey: Uint8Array, width: number, corner: number, stride: number, every = 1): number {
  let sum = 0;
  for (let y = 0; y < TILE; y += every) {
    for (let at = corner + y * width, end = at + TILE; at < end; at += every) {
      const bend = (grey[at - stride] ?? 0) + (grey[at + stride] ?? 0) - 2 * (grey[at] ?? 0);
      sum += bend * bend;
    }
  }
  return sum;
}

/** Where each tile of the picture's middle starts. */
function tilesOf({ width, height }: PixelSize, share: number): number[] {
  const starts = (length: number): number[] => {
    const count = Math.floor((length * share) / TILE);
    return Array.from({ length: count }, (_, at) => Math.floor((length - count * TILE) / 2) + at * TILE);
  };
  return starts(height).flatMap((y) => starts(width).map((x) => y * width + x));
}

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * Fine detail against coarse in the busiest tiles, in the worst of four directions, since a shaken hand blurs only one.
 * Being a ratio, it does not fall with brightness or contrast, and so not on dark skin.
 */
function sharpness(grey: Uint8Array, picture: PixelSize): number {
  const { width } = picture;
  const corners = tilesOf(picture, MIDDLE.blur)
    .map((corner) => ({
      corner,
      detail: sum([1, width].map((way) => bending(grey, width, corner, way * COARSE_STEP, 2))),
    }))
    .sort((first, second) => second.detail - first.detail)
    .slice(0, BUSIEST_TILES)
    .map(({ corner }) => corner);
  const along = (stride: number): number => sum(corners.map((corner) => bending(grey, width, corner, stride)));
  const ratios = [1, width, width + 1, width - 1].map((way) => Math.sqrt(along(way) / along(way * COARSE_STEP)));
  // A picture with no detail at all gives no ratio, and no alarm.
  return Math.min(...ratios.filter(Number.isFinite));
}

/** Only on the patient. A camera that exposes for dark skin burns the white sheet beside it, and that does no harm. */
function burntShare(grey: Uint8Array, picture: Pixels): number {
  const { rgba, width } = picture;
  const tiles = tilesOf(picture, MIDDLE.glare).map((corner) => {
    let [burnt, warmth] = [0, 0];
    for (let y = 0; y < TILE; y++) {
      for (let at = corner + y * width, end = at + TILE; at < end; at++) {
        const level = grey[at] ?? 0;
        if (level >= BURNT_LEVEL) burnt++;
        else if (level >= BRIGHT_LEVEL) warmth += (rgba[4 * at] ?? 0) - (rgba[4 * at + 2] ?? 0) - LEAST_WARMTH;
      }
    }
    return warmth > 0 ? burnt : 0;
  });
  return sum(tiles) / (tiles.length * TILE ** 2);
}

/** What looks wrong with a shot, or null. Darkness is never a flaw: a limit on it would flag well-lit dark skin. */
export function flawOf(picture: Pixels): ShotFlaw | null {
  const grey = greyOf(picture);
  if (sharpness(grey, picture) < LEAST_SHARPNESS) return 'blur';
  return burntShare(grey, picture) > MOST_BURNT ? 'glare' : null;
}
