import type { Similarity } from '@clinic-photos/domain';
import { type FeatureMatch, findConsensus } from './consensus';
import { type GreyPicture, matchFeatures } from './features';

/** On smooth skin, noise passes for corners. A second look through a blur finds the real ones. */
const SECOND_LOOK_BLUR_PIXELS = 1.5;

export interface AlignTask {
  source: GreyPicture;
  target: GreyPicture;
}

/** From the source's pixels to the target's. */
export default function align({ source, target }: AlignTask): Similarity | null {
  const sharp = matchFeatures(source, target, 0);
  const withBlurred = (): FeatureMatch[] => [...sharp, ...matchFeatures(source, target, SECOND_LOOK_BLUR_PIXELS)];
  return findConsensus(sharp, target) ?? findConsensus(withBlurred(), target);
}
