import {
  centreOf,
  chain,
  distance,
  fitSimilarity,
  inverse,
  type Match,
  movePoint,
  type Point,
  type Similarity,
  turnOf,
} from '@clinic-photos/domain';
import { type FeatureMatch, findConsensus, settle } from './consensus';
import { type Face, partsOf, pointsAt } from './face';
import { cutSquare, cv, holding, matOf, type Picture, squareAt } from './pictures';

export interface PicturedFace {
  picture: Picture;
  face: Face;
}

/** The corners of the eyes, the bridge of the nose and its base, which a smile or a treatment hardly moves. */
const STEADY_LANDMARKS = [33, 133, 362, 263, 168, 6, 197, 195, 8, 9, 2];
/** With the forehead and the temples, which lie at other depths and so show a turn of the head. */
const POSE_LANDMARKS = [...STEADY_LANDMARKS, 151, 127, 356, 234, 454];
/** Of a face's size. Points that stay further apart once fitted show two different views. */
const MAX_MESH_RESIDUE = 0.035;
const MAX_KEYPOINT_RESIDUE = 0.07;

/** The ends of the eyes, the base of the nose and its root. */
const MIDDLE_LANDMARKS = [33, 263, 2, 168];

const SQUARE_EDGE = 160;
/** Patches are matched within this radius of the square's middle. */
const REACH_PIXELS = 50;
const PATCH_PIXELS = 20;
const PATCH_STEP = 7;
const SEARCH_PIXELS = 12;
const MIN_LIKENESS = 0.7;
/** A slight turn of the head moves near and far patches this much against each other, and a fit should split that. */
const PARALLAX_PIXELS = 8;
const MIN_AGREEING_PATCHES = 30;
/** In a profile, how many of them must lie around the eye, and how many around the ear. */
const MIN_PATCHES_AT_EACH = 4;

function fitPoints(from: readonly Point[], to: readonly Point[], tolerance: number): Similarity | null {
  const matches = from.flatMap((point, index): Match[] => (to[index] ? [{ from: point, to: to[index] }] : []));
  const fit = fitSimilarity(matches);
  if (!fit) return null;
  const squares = matches.reduce((sum, match) => sum + distance(movePoint(fit, match.from), match.to) ** 2, 0);
  return Math.sqrt(squares / matches.length) <= tolerance ? fit : null;
}

/** Finds each patch of a square of the target again in the source, near where a rough fit puts it. */
function matchPatches(source: Picture, target: Picture, onTarget: Similarity, rough: Similarity): FeatureMatch[] {
  const onSource = chain(onTarget, inverse(rough));
  return holding((hold) => {
    const [from, to] = [cutSquare(source, onSource, SQUARE_EDGE), cutSquare(target, onTarget, SQUARE_EDGE)].map(
      (pixels) => {
        const image = hold(matOf({ width: SQUARE_EDGE, height: SQUARE_EDGE, pixels }));
        cv.cvtColor(image, image, cv.COLOR_RGB2GRAY as number);
        return image;
      },
    ) as [ReturnType<typeof matOf>, ReturnType<typeof matOf>];
    const around = ({ x, y }: Point, edge: number): InstanceType<typeof cv.Rect> =>
      new cv.Rect(x - edge / 2, y - edge / 2, edge, edge);
    const likeness = hold(new cv.Mat());
    const [middle, reach] = [SQUARE_EDGE / 2, REACH_PIXELS];
    const matches: FeatureMatch[] = [];
    for (let y = middle - reach; y <= middle + reach; y += PATCH_STEP) {
      for (let x = middle - reach; x <= middle + reach; x += PATCH_STEP) {
        if (Math.hypot(x - middle, y - middle) > reach) continue;
        const searched = hold(from.roi(around({ x, y }, PATCH_PIXELS + 2 * SEARCH_PIXELS)));
        const patch = hold(to.roi(around({ x, y }, PATCH_PIXELS)));
        cv.matchTemplate(searched, patch, likeness, cv.TM_CCOEFF_NORMED as number);
        const best = Math.max(...likeness.data32F);
        const at = likeness.data32F.indexOf(best);
        const [dx, dy] = [(at % likeness.cols) - SEARCH_PIXELS, Math.floor(at / likeness.cols) - SEARCH_PIXELS];
        // A best match at the rim of the search is only a slope towards one that lies beyond.
        if (best < MIN_LIKENESS || Math.max(Math.abs(dx), Math.abs(dy)) === SEARCH_PIXELS) continue;
        const found = movePoint(onSource, { x: x + dx, y: y + dy });
        matches.push({ from: found, to: movePoint(onTarget, { x, y }), turn: turnOf(rough), ratio: 1 - best });
      }
    }
    return matches;
  });
}

/** The patches within a disc of the target's head that agree on one fit. There are none unless most of them do. */
function agreeingPatches(
  source: PicturedFace,
  target: PicturedFace,
  rough: Similarity,
  disc: { centre: Point; radius: number },
): Match[] {
  const square = squareAt(disc.centre, (disc.radius * SQUARE_EDGE) / REACH_PIXELS, target.face.turn, SQUARE_EDGE);
  const matches = matchPatches(source.picture, target.picture, square, rough);
  const agreeing = findConsensus(matches);
  if (agreeing.length < Math.max(MIN_AGREEING_PATCHES, matches.length / 2)) return [];
  return settle(matches, agreeing, PARALLAX_PIXELS);
}

/** The detector's points are too rough to align by, so they only say where to match the head itself. */
function fitProfiles(source: PicturedFace, target: PicturedFace): Similarity | null {
  const rough = fitPoints(source.face.keypoints, target.face.keypoints, MAX_KEYPOINT_RESIDUE * target.face.size);
  if (!rough) return null;
  const { eyes, ears } = partsOf(target.face);
  const depth = distance(eyes, ears);
  const agreeing = agreeingPatches(source, target, rough, { centre: centreOf([eyes, ears]), radius: 0.75 * depth });
  const holds = (part: Point): boolean =>
    agreeing.filter(({ to }) => distance(to, part) < depth / 3).length >= MIN_PATCHES_AT_EACH;
  return holds(eyes) && holds(ears) ? fitSimilarity(agreeing) : null;
}

/** From the source's pixels to the target's, or null where the two are not the same view of a face. */
export function fitFaces(source: PicturedFace, target: PicturedFace): Similarity | null {
  const [from, to] = [source.face.mesh, target.face.mesh];
  if (!from || !to) return fitProfiles(source, target);
  const fitOn = (landmarks: readonly number[]): Similarity | null =>
    fitPoints(pointsAt(from, landmarks), pointsAt(to, landmarks), MAX_MESH_RESIDUE * target.face.size);
  const rough = fitOn(POSE_LANDMARKS) && fitOn(STEADY_LANDMARKS);
  if (!rough) return null;
  // Where the eyes and nose still look alike, they are more exact than the landmarks.
  const middle = { centre: centreOf(pointsAt(to, MIDDLE_LANDMARKS)), radius: 0.3 * target.face.size };
  return fitSimilarity(agreeingPatches(source, target, rough, middle)) ?? rough;
}
