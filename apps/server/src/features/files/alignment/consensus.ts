import {
  distance,
  fitSimilarity,
  type Match,
  movePoint,
  type Point,
  scaleOf,
  type Similarity,
  turnOf,
} from '@clinic-photos/domain';
import type { Picture } from './pictures';

/** Two features that look alike, with the turn between their own orientations. */
export interface FeatureMatch extends Match {
  turn: number;
  /** How unlike they are, against the runner-up. Lower is better. */
  ratio: number;
}

/** Every two of this many best matches propose a fit, so the same photos always give the same answer. */
const PROPOSERS = 70;
const AGREE_WITHIN_PIXELS = 4;
const AGREE_WITHIN_TURN = Math.PI / 6;
const MIN_PROPOSER_GAP_PIXELS = 30;
const MAX_SCALE = 3;
/** Counted in cells of a grid, since one corner is found again at each level of detail. */
const MIN_AGREEING_PLACES = 10;
const PLACE_PIXELS = 16;
/** Of the picture's short edge. Agreement along a ruler or within a label says nothing of the patient. */
const MIN_BREADTH = 0.06;
/** The radii of the picture's middle and of its very centre, as shares of its short edge. */
const MIDDLE = 0.17;
const CENTRE = 0.08;
/** Less of the picture than this may be no skin at all. */
const MIN_FLESH = 0.03;
const MIN_PLACES_IN_REGION = 3;
const MIN_SHARE_OF_USUAL = 0.4;

function agreeing(
  matches: readonly FeatureMatch[],
  fit: Similarity,
  withinPixels = AGREE_WITHIN_PIXELS,
): FeatureMatch[] {
  const turn = turnOf(fit);
  return matches.filter(
    (match) =>
      distance(movePoint(fit, match.from), match.to) < withinPixels &&
      Math.cos(match.turn - turn) > Math.cos(AGREE_WITHIN_TURN),
  );
}

function largestAgreement(matches: readonly FeatureMatch[]): FeatureMatch[] {
  const proposers = matches.toSorted((one, other) => one.ratio - other.ratio).slice(0, PROPOSERS);
  let largest: FeatureMatch[] = [];
  for (const [index, first] of proposers.entries()) {
    for (const second of proposers.slice(index + 1)) {
      const fit = distance(first.from, second.from) > MIN_PROPOSER_GAP_PIXELS && fitSimilarity([first, second]);
      if (!fit || scaleOf(fit) > MAX_SCALE || scaleOf(fit) < 1 / MAX_SCALE) continue;
      const supporters = agreeing(matches, fit);
      if (supporters.length > largest.length) largest = supporters;
    }
  }
  return largest;
}

/** The points' standard deviation across their narrowest direction. */
function breadthOf(points: readonly Point[]): number {
  const mean = (of: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const [meanX, meanY] = [mean(({ x }) => x), mean(({ y }) => y)];
  const xx = mean(({ x }) => (x - meanX) ** 2);
  const yy = mean(({ y }) => (y - meanY) ** 2);
  const xy = mean(({ x, y }) => (x - meanX) * (y - meanY));
  return Math.sqrt(Math.max(0, (xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy)));
}

/** Skin of any tone, and wounds, are redder than they are green or blue. Drapes, gowns and most walls are not. */
function isFlesh({ width, pixels }: Picture, { x, y }: Point): boolean {
  const [red = 0, green = 0, blue = 0] = pixels.subarray(3 * (Math.floor(y) * width + Math.floor(x)));
  return red > 35 && red > 1.12 * green && red > 1.15 * blue;
}

/**
 * Whether a fit that these points support is sure, and rests on the subject: it must hold in the middle of the picture,
 * and on its skin, about as well as it does elsewhere.
 */
export function restsOnSubject(supported: readonly Point[], picture: Picture): boolean {
  const { width, height } = picture;
  const shortEdge = Math.min(width, height);
  const columns = Math.floor(width / PLACE_PIXELS);
  const held = new Set(
    supported.map(({ x, y }) => Math.floor(y / PLACE_PIXELS) * columns + Math.floor(x / PLACE_PIXELS)),
  );
  const places = Array.from({ length: columns * Math.floor(height / PLACE_PIXELS) }, (_, index) => ({
    x: ((index % columns) + 0.5) * PLACE_PIXELS,
    y: (Math.floor(index / columns) + 0.5) * PLACE_PIXELS,
    held: held.has(index),
  }));
  const agreeing = places.filter((place) => place.held);
  if (agreeing.length < MIN_AGREEING_PLACES || breadthOf(agreeing) < MIN_BREADTH * shortEdge) return false;

  const holdsIn = (region: typeof places, least = MIN_PLACES_IN_REGION): boolean => {
    const count = region.filter((place) => place.held).length;
    const usual = (region.length * agreeing.length) / places.length;
    return count >= Math.max(least, MIN_SHARE_OF_USUAL * usual);
  };
  const within = (radius: number): typeof places =>
    places.filter((place) => distance(place, { x: width / 2, y: height / 2 }) < radius * shortEdge);
  const flesh = places.filter((place) => isFlesh(picture, place));
  return (
    holdsIn(within(MIDDLE)) &&
    holdsIn(within(CENTRE), 1) &&
    (flesh.length < MIN_FLESH * places.length || holdsIn(flesh))
  );
}

/** Fits to the supporters and takes all that agree with that fit, a few times over. */
export function settle(matches: readonly FeatureMatch[], first: FeatureMatch[], withinPixels?: number): FeatureMatch[] {
  let supporters = first;
  for (let round = 0; round < 3; round++) {
    const fit = fitSimilarity(supporters);
    if (!fit) return [];
    supporters = agreeing(matches, fit, withinPixels);
  }
  return supporters;
}

/** The largest group of matches that agree on one shift, turn and scale. */
export function findConsensus(matches: readonly FeatureMatch[]): FeatureMatch[] {
  return settle(matches, largestAgreement(matches));
}
