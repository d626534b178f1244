import { z } from 'zod';
import { type Matrix, matrixSchema } from './records/comparison';
import { movePoint, type PixelSize, scaleOf, toMatrix, toSimilarity } from './similarity';

const pointSchema = z.object({ x: z.number(), y: z.number() });

/** How one photo lies on another, at whatever scale fits best. `applyFit` decides whether that scale may be used. */
export const fitSchema = z.object({
  matrix: matrixSchema,
  basis: z.enum(['face', 'features', 'hand']),
  /** The middle of what the fit rests on, in fractions of the photo that is moved. It stays put at any scale. */
  anchor: pointSchema,
});
export type Fit = z.infer<typeof fitSchema>;

/** Both are null where there is no trustworthy match. */
export const foundAlignmentSchema = z.object({ matrix: matrixSchema.nullable(), fit: fitSchema.nullable() });

/** Where to mask a photo's eyes, in its fractions, or null where no face was found. */
export const foundEyesSchema = z.object({
  eyes: pointSchema.extend({ width: z.number(), height: z.number() }).nullable(),
});

/** Where an alignment's scale came from. `matched` is the one that can hide a change of size. */
export const sizingSchema = z.enum(['unscaled', 'face', 'ruler', 'matched']);
export type Sizing = z.infer<typeof sizingSchema>;

export interface Aligned {
  matrix: Matrix;
  sizing: Sizing;
}

export const SIZES_MATCHED = 'Sizes were matched, so they cannot be compared.';

/** Less than this is rounding. */
const UNSCALED_WITHIN = 0.01;

/** The pixel scale that changes nothing. A camera's long edge spans the same view at any resolution or way of holding it. */
const sameView = (from: PixelSize, to: PixelSize): number =>
  Math.max(to.width, to.height) / Math.max(from.width, from.height);

/** How much an alignment enlarges the photo that it moves: 1 where it only turns and shifts. */
export function enlargementOf(matrix: Matrix, from: PixelSize, to: PixelSize): number {
  return scaleOf(toSimilarity(matrix, from, to)) / sameView(from, to);
}

export interface ScaleRules {
  /** The doctor asked for it, and is told that sizes can then not be compared. */
  matchSizes?: boolean;
  /** The real width of each whole photo, where a ruler is calibrated on it. */
  millimetres?: { from: number | null; to: number | null };
}

/** Scaling would make a grown lesion look unchanged, so the scale comes only from rulers, from a face, or on request. */
export function applyFit(fit: Fit, from: PixelSize, to: PixelSize, { matchSizes, millimetres }: ScaleRules): Aligned {
  const free = toSimilarity(fit.matrix, from, to);
  function atScale(scale: number): Matrix {
    const anchor = { x: fit.anchor.x * from.width, y: fit.anchor.y * from.height };
    const turned = { a: (free.a * scale) / scaleOf(free), b: (free.b * scale) / scaleOf(free), x: 0, y: 0 };
    const [place, moved] = [movePoint(free, anchor), movePoint(turned, anchor)];
    return toMatrix({ ...turned, x: place.x - moved.x, y: place.y - moved.y }, from, to);
  }

  if (millimetres?.from && millimetres.to && !matchSizes)
    return { matrix: atScale(millimetres.from / from.width / (millimetres.to / to.width)), sizing: 'ruler' };
  if (fit.basis === 'face') return { matrix: fit.matrix, sizing: 'face' };
  if (matchSizes) return { matrix: fit.matrix, sizing: 'matched' };
  return { matrix: atScale(sameView(from, to)), sizing: 'unscaled' };
}

/** A filed alignment that scales, and does not say on what grounds, is taken to have matched the sizes. */
export function filedAlignment(
  { alignment, sizing }: { alignment: Matrix | null; sizing?: Sizing | null },
  after: PixelSize,
  before: PixelSize,
): Aligned | null {
  if (!alignment) return null;
  if (sizing && sizing !== 'unscaled') return { matrix: alignment, sizing };
  const scales = Math.abs(enlargementOf(alignment, after, before) - 1) > UNSCALED_WITHIN;
  return { matrix: alignment, sizing: scales ? 'matched' : 'unscaled' };
}

/** What was done to the after photo, as every screen and export says it. */
export function describeAlignment({ matrix, sizing }: Aligned, after: PixelSize, before: PixelSize): string {
  const scaled = `scaled to ${Math.round(100 * enlargementOf(matrix, after, before))}%`;
  return {
    unscaled: 'The after photo is turned and shifted, and not scaled.',
    face: `The after photo is turned, shifted and ${scaled} to fit the face.`,
    ruler: `The after photo is turned, shifted and ${scaled} by the two rulers.`,
    matched: `The after photo is turned, shifted and ${scaled}. ${SIZES_MATCHED}`,
  }[sizing];
}
