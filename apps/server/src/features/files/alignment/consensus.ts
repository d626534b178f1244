import {
  distance,
  fitSimilarity,
  type Match,
  movePoint,
  type PixelSize,
  type Point,
  scaleOf,
  type Similarity,
  turnOf,
} from '@clinic-photos/domain';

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

function agreeing(matches: readonly FeatureMatch[], fit: Similarity, withinPixels: number): FeatureMatch[] {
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
      const supporters = agreeing(matches, fit, AGREE_WITHIN_PIXELS);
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

function isTrustworthy(supporters: readonly Match[], { width, height }: PixelSize): boolean {
  const cellOf = ({ x, y }: Point): string => `${Math.floor(x / PLACE_PIXELS)},${Math.floor(y / PLACE_PIXELS)}`;
  const places = [...new Map(supporters.map(({ to }) => [cellOf(to), to])).values()];
  return places.length >= MIN_AGREEING_PLACES && breadthOf(places) >= MIN_BREADTH * Math.min(width, height);
}

/** The shift, turn and scale that most matches agree on, or null where too few do. */
export function findConsensus(matches: readonly FeatureMatch[], target: PixelSize): Similarity | null {
  let supporters = largestAgreement(matches);
  for (let round = 0; round < 3; round++) {
    const fit = fitSimilarity(supporters);
    if (!fit) return null;
    supporters = agreeing(matches, fit, AGREE_WITHIN_PIXELS);
  }
  return isTrustworthy(supporters, target) ? fitSimilarity(supporters) : null;
}
