import { calendarDateOf } from './dates';
import type { Media } from './media';

export interface Pair {
  before: Media;
  after: Media;
}

const capturedAt = (media: Media): number => Date.parse(media.capturedAt);
const byCapture = (first: Media, second: Media): number => capturedAt(first) - capturedAt(second);

// A chart's list never changes in place, and callers ask once for each of its photos.
const indexes = new WeakMap<readonly Media[], Map<string, Media>>();

function indexOf(chartMedia: readonly Media[]): Map<string, Media> {
  const index = indexes.get(chartMedia) ?? new Map(chartMedia.map((media) => [media.id, media]));
  indexes.set(chartMedia, index);
  return index;
}

/**
 * Equal for photos that show the same thing: the same view, side and body site. A photo with no view takes after the
 * one that it was framed on or replaces, and one that says nothing of itself has a key of its own.
 */
export function viewKey(media: Media, chartMedia: readonly Media[]): string {
  const index = indexOf(chartMedia);
  const chain = new Set([media]);
  let first = media;
  while (!first.view) {
    const earlier = index.get(first.afterOf ?? first.retakeOf ?? '');
    if (!earlier || chain.has(earlier)) break;
    chain.add(earlier);
    first = earlier;
  }
  const site = first.bodySite?.toLowerCase() ?? '';
  if (first.view || site) return JSON.stringify([first.view, first.side, site]);
  // Photos framed on one that has since been deleted still belong together.
  return first.afterOf ?? first.retakeOf ?? first.id;
}

/** Without the shots that a retake in the list replaces. */
export function currentShots(media: readonly Media[]): Media[] {
  const retaken = new Set(media.map(({ retakeOf }) => retakeOf));
  return media.filter(({ id }) => !retaken.has(id));
}

function currentPhotos(chartMedia: readonly Media[]): Media[] {
  return currentShots(chartMedia)
    .filter(({ kind }) => kind === 'photo')
    .sort(byCapture);
}

/** The chart's current photos of the same thing, in order of capture. It always holds the given photo. */
export function seriesOf(media: Media, chartMedia: readonly Media[]): Media[] {
  const key = viewKey(media, chartMedia);
  const others = currentPhotos(chartMedia).filter(
    (photo) => photo.id !== media.id && viewKey(photo, chartMedia) === key,
  );
  return [...others, media].sort(byCapture);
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
export function chartPairs(chartMedia: readonly Media[]): Pair[] {
  const series = new Map<string, Media[]>();
  for (const photo of currentPhotos(chartMedia)) {
    const key = viewKey(photo, chartMedia);
    const photos = series.get(key) ?? [];
    photos.push(photo);
    series.set(key, photos);
  }
  const visit = ({ after }: Pair): string => calendarDateOf(after.capturedAt);
  return [...series.values()]
    .flatMap((photos) => pairWithin(photos) ?? [])
    .sort(
      (first, second) =>
        Number(spansTreatment(second)) - Number(spansTreatment(first)) || visit(second).localeCompare(visit(first)),
    );
}

/** The pair to open on. Where no two photos are known to show the same thing, their phases decide. */
export function bestPair(chartMedia: readonly Media[]): Pair | null {
  const [sameView] = chartPairs(chartMedia);
  if (sameView && spansTreatment(sameView)) return sameView;
  const anyView = pairWithin(currentPhotos(chartMedia));
  return anyView && spansTreatment(anyView) ? anyView : (sameView ?? anyView);
}

/** The best pair that holds the given photo, on whichever side it belongs. */
export function pairWith(media: Media, chartMedia: readonly Media[]): Pair | null {
  const series = seriesOf(media, chartMedia);
  const photos = series.length > 1 ? series : currentPhotos(chartMedia);
  const usual = pairWithin(photos.includes(media) ? photos : [...photos, media].sort(byCapture));
  if (!usual || usual.before.id === media.id || usual.after.id === media.id) return usual;
  const isBaseline = media.phase === 'pre' || capturedAt(media) < capturedAt(usual.before);
  return isBaseline ? { before: media, after: usual.after } : { before: usual.before, after: media };
}

/** Why the pair is in the wrong order, or null. It may be compared all the same. */
export function orderWarning({ before, after }: Pair): string | null {
  if (capturedAt(before) > capturedAt(after)) return 'The before photo was captured later than the after photo.';
  if (after.phase === 'pre' && before.phase !== 'pre' && before.episodeId === after.episodeId)
    return 'The pre photo was captured later than the photo from during or after the procedure.';
  return null;
}
