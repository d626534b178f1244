import type { PixelSize, Point } from '@clinic-photos/domain';
import type * as OpenCv from '@techstark/opencv-js';
import type { FeatureMatch } from './consensus';
import { cv, type Hold, holding, matOf, type Picture } from './pictures';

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

function describe(picture: Picture, blurPixels: number, hold: Hold): { features: Feature[]; descriptors: OpenCv.Mat } {
  const image = hold(matOf(picture));
  cv.cvtColor(image, image, cv.COLOR_RGB2GRAY as number);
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
export function matchFeatures(source: Picture, target: Picture, blurPixels: number): FeatureMatch[] {
  // OpenCV throws on a picture that has no room for a feature.
  if (Math.min(source.width, source.height, target.width, target.height) <= 2 * PATCH_PIXELS) return [];
  return holding((hold) => {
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
  });
}
