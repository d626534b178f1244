import type { Measurement } from '../records/measurement';
import type { Media } from '../records/media';
import { describeArea, describeLength, type MeasuredSize, measuredSize } from './measuring';
import { inOrderOfCapture } from './pairing';

interface Measured {
  records: { measurement: readonly Measurement[] };
}

const sizes = new WeakMap<readonly Measurement[], Map<string, MeasuredSize>>();

/** By photo, the size in its latest measurement, unless that marks only the ruler. */
export function sizesOf({ records: { measurement } }: Measured): ReadonlyMap<string, MeasuredSize> {
  const known = sizes.get(measurement);
  if (known) return known;
  const inOrder = [...measurement].sort((first, second) => first.version - second.version);
  const latest = [...new Map(inOrder.map((each) => [each.mediaId, each])).values()];
  const found = new Map(
    latest.filter(({ length, outline }) => length ?? outline).map((each) => [each.mediaId, measuredSize(each)]),
  );
  sizes.set(measurement, found);
  return found;
}

/** One site's size over time, in one measure. */
export interface Trend {
  measure: keyof MeasuredSize;
  /** Earliest first. */
  points: { photo: Media; value: number }[];
}

/** By area, unless more of the photos have a length. Null where none has been measured. */
export function trendOf(chart: Measured, sitePhotos: readonly Media[]): Trend | null {
  const photos = sitePhotos.filter(({ id }) => sizesOf(chart).has(id)).sort(inOrderOfCapture);
  const [byArea, byLength] = (['areaMm2', 'lengthMm'] as const).map((measure) => ({
    measure,
    points: photos.flatMap((photo) => {
      const value = sizesOf(chart).get(photo.id)?.[measure];
      return typeof value === 'number' ? [{ photo, value }] : [];
    }),
  })) as [Trend, Trend];
  if (photos.length === 0) return null;
  return byLength.points.length > byArea.points.length ? byLength : byArea;
}

/** Such as "4.1 cm²" and "62% smaller than at baseline (10.8 cm²)". */
export function describeTrend({ measure, points }: Trend): { latest: string; change: string } {
  const inWords = measure === 'areaMm2' ? describeArea : describeLength;
  const last = points.at(-1);
  const baseline = points
    .slice(0, -1)
    .filter(({ photo }) => photo.phase === 'pre')
    .at(-1);
  const first = baseline ?? points[0];
  const latest = inWords(last?.value ?? 0);
  if (!last || !first?.value || first === last) return { latest, change: 'Measure another visit to see the change' };
  const percent = Math.round((100 * (last.value - first.value)) / first.value);
  const against = `${baseline ? 'at baseline' : 'when first measured'} (${inWords(first.value).replace(' ', '\u00a0')})`;
  const change = percent === 0 ? 'The same as' : `${Math.abs(percent)}% ${percent < 0 ? 'smaller' : 'larger'} than`;
  return { latest, change: `${change} ${against}` };
}
