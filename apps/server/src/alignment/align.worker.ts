import type { Similarity } from '@clinic-photos/domain';
import { findConsensus } from './consensus';
import { type GreyPicture, matchFeatures } from './features';

export interface AlignTask {
  source: GreyPicture;
  target: GreyPicture;
}

/** From the source's pixels to the target's. */
export default function align({ source, target }: AlignTask): Similarity | null {
  return findConsensus(matchFeatures(source, target), target);
}
