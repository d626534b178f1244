import {
  type Box,
  centreOf,
  distance,
  type Fit,
  fitSimilarity,
  type Point,
  type Similarity,
} from '@clinic-photos/domain';
import { type FeatureMatch, findConsensus, restsOnSubject } from './consensus';
import { eyeOutline, type Face, findFace } from './face';
import { fitFaces } from './face-fit';
import { matchFeatures } from './features';
import type { Picture } from './pictures';

/** On smooth skin, noise passes for corners. A second look through a blur finds the real ones. */
const SECOND_LOOK_BLUR_PIXELS = 1.5;
/** Of the picture's long edge. */
const MIN_SUBJECT_FACE = 0.14;

/** As `Fit`, between the pixels of the two pictures. */
export interface PixelFit extends Pick<Fit, 'basis' | 'anchor'> {
  similarity: Similarity;
}

/** With a target, the task is to lay the source on it. Without one, it is to find the source's eyes. */
export interface AlignTask {
  source: Picture;
  target?: Picture;
}

export interface AlignResult {
  fit?: PixelFit | null;
  /** In fractions of the picture. */
  eyes?: Box | null;
}

/** A face on a poster, or above a photographed chest, is not what the photo is of. */
function subjectFace(picture: Picture): Face | null {
  const { width, height } = picture;
  const face = findFace(picture);
  if (!face || face.size < MIN_SUBJECT_FACE * Math.max(width, height)) return null;
  return distance(face.centre, { x: width / 2, y: height / 2 }) < 1.2 * face.size ? face : null;
}

function fitFeatures(source: Picture, target: Picture): PixelFit | null {
  const fitOf = (matches: FeatureMatch[]): PixelFit | null => {
    const agreeing = findConsensus(matches);
    const [from, to] = [agreeing.map((match) => match.from), agreeing.map((match) => match.to)];
    const similarity = restsOnSubject(to, target) && fitSimilarity(agreeing);
    return similarity ? { similarity, basis: 'features', anchor: centreOf(from) } : null;
  };
  const sharp = matchFeatures(source, target, 0);
  return fitOf(sharp) ?? fitOf([...sharp, ...matchFeatures(source, target, SECOND_LOOK_BLUR_PIXELS)]);
}

function align(source: Picture, target: Picture): PixelFit | null {
  const [from, to] = [subjectFace(source), subjectFace(target)];
  if (!from && !to) return fitFeatures(source, target);
  if (!from || !to) return null;
  const similarity = fitFaces({ picture: source, face: from }, { picture: target, face: to });
  return similarity && { similarity, basis: 'face', anchor: from.centre };
}

function findEyes(picture: Picture): Box | null {
  const face = findFace(picture);
  if (!face) return null;
  const span = (axis: keyof Point, length: number): [number, number] => {
    const values = eyeOutline(face).map((point) => point[axis] / length);
    return [Math.max(0, Math.min(...values)), Math.min(1, Math.max(...values))];
  };
  const [[left, right], [top, bottom]] = [span('x', picture.width), span('y', picture.height)];
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export default function work({ source, target }: AlignTask): AlignResult {
  return target ? { fit: align(source, target) } : { eyes: findEyes(source) };
}
