import { calendarDateOf } from '../dates';
import type { Media } from '../records/media';
import { byCapture, catalogueOf, type ChartPhotos, groupBy, type Shot } from './catalogue';

export interface Pair {
  before: Media;
  after: Media;
}

const timed = (photo: Media): Pick<Shot, 'photo' | 'time'> => ({ photo, time: Date.parse(photo.capturedAt) });

/** Sorts photos by time, and at one time by phase. */
export const inOrderOfCapture = (first: Media, second: Media): number => byCapture(timed(first), timed(second));

/** A photo that says nothing of itself is not known to show what any other does. */
const keyOf = ({ site, view, rowKey, photo }: Shot): string => (site.key || view ? rowKey : photo.id);

/** Equal for photos that show the same thing: the same view of the same site. */
export function viewKey(media: Media, chart: ChartPhotos): string {
  const shot = catalogueOf(chart).shotOf(media.id);
  return shot ? keyOf(shot) : media.id;
}

const photosOf = (shots: readonly Shot[]): Media[] => shots.map(({ photo }) => photo);

function withPhoto(media: Media, photos: readonly Media[]): Media[] {
  const isAmong = photos.some(({ id }) => id === media.id);
  return isAmong ? [...photos] : [...photos, media].sort(inOrderOfCapture);
}

/** The chart's current photos of the same thing, in order of capture. It always holds the given photo. */
export function seriesOf(media: Media, chart: ChartPhotos): Media[] {
  const key = viewKey(media, chart);
  return withPhoto(media, photosOf(catalogueOf(chart).current.filter((shot) => keyOf(shot) === key)));
}

/** Among photos in order of capture: the latest that is not pre, against the last pre shot of its episode if any. */
function pairWithin(photos: readonly Media[]): Pair | null {
  const pre = photos.filter(({ phase }) => phase === 'pre');
  const after = photos.filter(({ phase }) => phase !== 'pre').at(-1) ?? photos.at(-1);
  if (!after) return null;
  const baselines = after.phase === 'pre' ? [] : pre;
  const before =
    baselines.find(({ id }) => id === after.afterOf) ??
    baselines.filter(({ episodeId }) => episodeId === after.episodeId).at(-1) ??
    baselines[0] ??
    photos.find((photo) => photo !== after);
  return before ? { before, after } : null;
}

const spansTreatment = ({ before, after }: Pair): boolean => before.phase === 'pre' && after.phase !== 'pre';

/** One pair for each view, best first: across a treatment, then the latest visit, then in the order of shooting. */
export function chartPairs(chart: ChartPhotos): Pair[] {
  const visit = ({ after }: Pair): string => calendarDateOf(after.capturedAt);
  return [...groupBy(catalogueOf(chart).current, keyOf).values()]
    .flatMap((shots) => pairWithin(photosOf(shots)) ?? [])
    .sort(
      (first, second) =>
        Number(spansTreatment(second)) - Number(spansTreatment(first)) || visit(second).localeCompare(visit(first)),
    );
}

/** The current photos that are not known to show another site than this one does. */
function possiblyAlike(media: Media, chart: ChartPhotos): Media[] {
  const { current, shotOf } = catalogueOf(chart);
  const key = shotOf(media.id)?.site.key;
  return photosOf(current.filter(({ site }) => !key || !site.key || site.key === key));
}

/** The pair to open on. Where no two photos are known to show the same thing, their phases decide. */
export function bestPair(chart: ChartPhotos): Pair | null {
  const [sameView] = chartPairs(chart);
  if (sameView && spansTreatment(sameView)) return sameView;
  const anySite = pairWithin(photosOf(catalogueOf(chart).current));
  const anyView = (anySite && pairWithin(possiblyAlike(anySite.after, chart))) ?? anySite;
  return anyView && spansTreatment(anyView) ? anyView : (sameView ?? anyView);
}

/** The best pair that holds the given photo, on whichever side it belongs. */
export function pairWith(media: Media, chart: ChartPhotos): Pair | null {
  const widening = [seriesOf(media, chart), possiblyAlike(media, chart), photosOf(catalogueOf(chart).current)];
  const usual = pairWithin(withPhoto(media, widening.find((photos) => photos.some(({ id }) => id !== media.id)) ?? []));
  if (!usual || usual.before.id === media.id || usual.after.id === media.id) return usual;
  const isBaseline = media.phase === 'pre' || inOrderOfCapture(media, usual.before) < 0;
  return isBaseline ? { before: media, after: usual.after } : { before: usual.before, after: media };
}

/** Why the pair is in the wrong order, or null. It may be compared all the same. */
export function orderWarning({ before, after }: Pair): string | null {
  if (timed(before).time > timed(after).time) return 'The before photo was captured later than the after photo.';
  if (after.phase === 'pre' && before.phase !== 'pre' && before.episodeId === after.episodeId)
    return 'The pre photo was captured later than the photo from during or after the procedure.';
  return null;
}
