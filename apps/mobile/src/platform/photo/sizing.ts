import type { Size } from './types';

export const PHOTO_QUALITY = 0.92;
export const THUMBNAIL_QUALITY = 0.75;

/** The same shape with a long edge of at most `longEdge`; never larger than it was. */
export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The sizes to pass through, none less than half of the one before: a larger step skips pixels and speckles skin. */
export function reductionSteps(size: Size, longEdge: number): Size[] {
  const steps: Size[] = [];
  for (let edge = longEdge; edge < Math.max(size.width, size.height); edge *= 2) steps.unshift(fitWithin(size, edge));
  return steps;
}
