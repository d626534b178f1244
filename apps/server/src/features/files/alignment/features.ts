import { createRequire } from 'node:module';
import type { PixelSize, Point } from '@clinic-photos/domain';
import type * as OpenCv from '@techstark/opencv-js';
import type { FeatureMatch } from './consensus';

/** One byte for each pixel, row by row. */
export interface GreyPicture extends PixelSize {
  pixels: Uint8Array;
}

interface Feature extends Point {
  angle: number;
}

/** The package's types leave these methods out. */
interface Orb extends OpenCv.ORB {
  setFastThreshold(threshold: number): void;
  detect(image: OpenCv.Mat, corners: OpenCv.KeyPointVector): void;
  compute(image: OpenCv.Mat, corners: OpenCv.KeyPointVector, descriptors: OpenCv.Mat): void;
}

interface Corner {
  pt: Point;
  angle: number;
  octave: number;
  response: number;
}

interface Candidates {
  get(index: number): { distance: number; trainIdx: number };
  delete(): void;
}

type Hold = <Held extends { delete(): void }>(object: Held) => Held;

const CANDIDATES = 12_000;
const GRID_CELLS = 10;
const FEATURES_PER_CELL = 28;
const LEVELS = 8;
const LEVEL_SCALE = 1.2;
const PATCH_PIXELS = 31;
/** Low, because skin has little contrast. */
const CORNER_THRESHOLD = 5;
/** A match counts only where the runner-up is clearly worse. */
const DISTINCT_RATIO = 0.85;

// The module is a thenable that resolves to itself, so importing or awaiting it never ends.
const cv = createRequire(import.meta.url)('@techstark/opencv-js') as typeof OpenCv;
await new Promise<void>((resolve) => Object.assign(cv, { onRuntimeInitialized: resolve }));

/** The strongest corners of each cell, so that hair or a ruler cannot take them all. */
function spreadOut(corners: OpenCv.KeyPointVector, { width, height }: PixelSize): Corner[] {
  const taken = new Map<number, number>();
  return Array.from({ length: corners.size() }, (_, index) => corners.get(index) as Corner)
    .sort((first, second) => second.response - first.response)
    .filter(({ pt }) => {
      const cell = Math.floor((pt.y / height) * GRID_CELLS) * GRID_CELLS + Math.floor((pt.x / width) * GRID_CELLS);
      const count = taken.get(cell) ?? 0;
      taken.set(cell, count + 1);
      return count < FEATURES_PER_CELL;
    });
}

function describe(
  picture: GreyPicture,
  blurPixels: number,
  hold: Hold,
): { features: Feature[]; descriptors: OpenCv.Mat } {
  const image = hold(new cv.Mat(picture.height, picture.width, cv.CV_8UC1));
  image.data.set(picture.pixels);
  if (blurPixels > 0) cv.GaussianBlur(image, image, new cv.Size(0, 0), blurPixels);
  hold(new cv.CLAHE(3, new cv.Size(8, 8))).apply(image, image);

  const orb = hold(new cv.ORB(CANDIDATES, LEVEL_SCALE, LEVELS, PATCH_PIXELS) as Orb);
  orb.setFastThreshold(CORNER_THRESHOLD);
  const corners = hold(new cv.KeyPointVector());
  orb.detect(image, corners);
  const kept = hold(new cv.KeyPointVector());
  for (const corner of spreadOut(corners, picture)) kept.push_back(corner);
  const descriptors = hold(new cv.Mat());
  orb.compute(image, kept, descriptors);

  const features = Array.from({ length: kept.size() }, (_, index) => {
    const { pt, angle, octave } = kept.get(index) as Corner;
    // OpenCV names a pixel by its corner, at the level where it was found.
    const half = LEVEL_SCALE ** octave / 2;
    return { x: pt.x + half, y: pt.y + half, angle: (angle * Math.PI) / 180 };
  });
  return { features, descriptors };
}

/** Features that look alike in both pictures. */
export function matchFeatures(source: GreyPicture, target: GreyPicture, blurPixels: number): FeatureMatch[] {
  // OpenCV throws on a picture that has no room for a feature.
  if (Math.min(source.width, source.height, target.width, target.height) <= 2 * PATCH_PIXELS) return [];
  // WebAssembly memory is not collected.
  const held: { delete(): void }[] = [];
  const hold: Hold = (object) => (held.push(object), object);
  try {
    const [first, second] = [describe(source, blurPixels, hold), describe(target, blurPixels, hold)];
    if (first.features.length < 2 || second.features.length < 2) return [];
    const nearest = hold(new cv.DMatchVectorVector());
    hold(new cv.BFMatcher(cv.NORM_HAMMING as number, false)).knnMatch(
      first.descriptors,
      second.descriptors,
      nearest,
      2,
    );
    return first.features.flatMap((from, index) => {
      const candidates = hold(nearest.get(index) as Candidates);
      const best = candidates.get(0);
      const ratio = best.distance / candidates.get(1).distance;
      const to = second.features[best.trainIdx];
      return to && ratio < DISTINCT_RATIO ? [{ from, to, turn: to.angle - from.angle, ratio }] : [];
    });
  } finally {
    for (const object of held) object.delete();
  }
}
