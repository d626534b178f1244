import { z } from 'zod';
import { widthInMillimetres } from './course/measuring';
import { shownAlignment } from './course/orientation';
import { longEdgeOf, originalSizeOf, type PairOf, type Pictured } from './framing';
import { type Fit, fitSchema, type StoredFit } from './records/alignment';
import { type Matrix, matrixSchema, type Sizing, sizingSchema } from './records/comparison';
import { type Measurement, measurementsOf } from './records/measurement';

/** All are null where there is no trustworthy match. */
export const foundAlignmentSchema = z.object({
  matrix: matrixSchema.nullable(),
  sizing: sizingSchema.nullable(),
  fit: fitSchema.nullable(),
});

/** Where to mask a photo's eyes, in its fractions, or null where no face was found. */
export const foundEyesSchema = z.object({
  eyes: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }).nullable(),
});

export interface Aligned {
  /** From fractions of the after photo's original to the before photo's. */
  matrix: Matrix;
  sizing: Sizing;
}

export const SIZES_MATCHED = 'Sizes were matched, so they cannot be compared.';

/** Less than this is rounding. */
const UNSCALED_WITHIN = 0.01;

/** 1 where an alignment only turns and shifts. A camera's long edge spans the same view at any resolution. */
export function enlargementOf([a, b, , d, e]: Matrix, { before, after }: PairOf<Pictured>): number {
  const area = (photo: Pictured): number => {
    const size = originalSizeOf(photo);
    return (size.width * size.height) / longEdgeOf(size) ** 2;
  };
  return Math.sqrt((Math.abs(a * e - b * d) * area(before)) / area(after));
}

export interface ScaleRules {
  /** The doctor asked for it, and is told that sizes can then not be compared. */
  matchSizes?: boolean;
  /** The real width of each original, where a ruler is calibrated on it. */
  millimetres?: PairOf<number | null>;
}

export function rulerWidths(measurements: readonly Measurement[], pair: PairOf<Pictured>): PairOf<number | null> {
  const widthOf = ({ id }: Pictured): number | null =>
    measurementsOf(measurements, id).map(widthInMillimetres).at(-1) ?? null;
  return { before: widthOf(pair.before), after: widthOf(pair.after) };
}

/**
 * Scaling would make a grown lesion look unchanged, so the scale comes only from rulers, from a face, or on request.
 * Null where one photo has been flipped since the fit was found.
 */
export function applyFit(fit: Fit, pair: PairOf<Pictured>, { matchSizes, millimetres }: ScaleRules): Aligned | null {
  if (!shownAlignment(fit.matrix, pair.after, pair.before)) return null;
  function enlarged(enlargement: number): Matrix {
    const [[a, b, c, d, e, f], { x, y }] = [fit.matrix, fit.anchor];
    const by = enlargement / enlargementOf(fit.matrix, pair);
    return [a * by, b * by, c + (a * x + b * y) * (1 - by), d * by, e * by, f + (d * x + e * y) * (1 - by)];
  }
  const alongLongEdge = (width: number, photo: Pictured): number =>
    (width * longEdgeOf(originalSizeOf(photo))) / originalSizeOf(photo).width;

  if (millimetres?.before && millimetres.after && !matchSizes) {
    const ratio = alongLongEdge(millimetres.after, pair.after) / alongLongEdge(millimetres.before, pair.before);
    return { matrix: enlarged(ratio), sizing: 'ruler' };
  }
  if (fit.basis === 'face') return { matrix: fit.matrix, sizing: 'face' };
  return matchSizes ? { matrix: fit.matrix, sizing: 'matched' } : { matrix: enlarged(1), sizing: 'unscaled' };
}

/** A filed alignment that scales, and does not say on what grounds, is taken to have matched the sizes. */
export function filedAlignment(
  { alignment, sizing }: { alignment: Matrix | null; sizing?: Sizing | null },
  pair: PairOf<Pictured>,
): Aligned | null {
  if (!alignment || !shownAlignment(alignment, pair.after, pair.before)) return null;
  if (sizing && sizing !== 'unscaled') return { matrix: alignment, sizing };
  const scales = Math.abs(enlargementOf(alignment, pair) - 1) > UNSCALED_WITHIN;
  return { matrix: alignment, sizing: scales ? 'matched' : 'unscaled' };
}

/** What was done to the after photo, as every screen and export says it. */
export function describeAlignment({ matrix, sizing }: Aligned, pair: PairOf<Pictured>): string {
  const scaled = `scaled to ${Math.round(100 * enlargementOf(matrix, pair))}%`;
  return {
    unscaled: 'The after photo is turned and shifted, and not scaled.',
    face: `The after photo is turned, shifted and ${scaled} to fit the face.`,
    ruler: `The after photo is turned, shifted and ${scaled} by the two rulers.`,
    matched: `The after photo is turned, shifted and ${scaled}. ${SIZES_MATCHED}`,
  }[sizing];
}

/** What the server finds in a photo depends on how a doctor has turned it, so kept answers are named by this. */
export const turnKeyOf = (...photos: Pictured[]): string =>
  photos.map(({ rotation = 0, flipped }) => `${rotation}${flipped ? 'f' : ''}`).join('-');

/** The fit that the server has synced for this pair: null where it found none, and undefined where it has not said. */
export function storedFitOf(stored: readonly StoredFit[], { before, after }: PairOf<Pictured>): Fit | null | undefined {
  const turned = turnKeyOf(before, after);
  return stored.find(
    (each) => each.beforeMediaId === before.id && each.afterMediaId === after.id && each.turned === turned,
  )?.fit;
}
