import { calendarDateOf } from '../dates';
import type { Episode } from '../records/episode';
import { PHASES } from '../fields';
import { MINUTE_MS } from '../limits';
import type { Media } from '../records/media';
import type { Site } from '../records/site';
import { sideOfView } from '../views';
import { type ChartSite, siteFinder, type SiteLabel } from './sites';

/** After a longer pause, the same view again is a second round. */
export const SITTING_MS = 60 * MINUTE_MS;

export interface ChartPhotos {
  /** Without deleted media. */
  media: readonly Media[];
  /** These still link the photos that were taken before and after them. */
  deletedMedia?: readonly Media[];
  movedMedia?: readonly Media[];
  records?: { site: readonly Site[] };
}

export interface ChartCourse extends ChartPhotos {
  episodes: readonly Episode[];
}

/** A photo, and what it is of. */
export interface Shot {
  photo: Media;
  time: number;
  /** Where it was taken. */
  date: string;
  site: ChartSite;
  /** A list's view; or, for a free shot that has been followed up, the id of the first of its series; or null. */
  view: string | null;
  /** What `view` is, or would be once the shot is followed up. */
  series: string;
  /** Equal for the same site and view. */
  rowKey: string;
  setKey: string;
  /** A retake has taken its place. */
  replaced: boolean;
}

export interface Catalogue {
  /** In order of capture. */
  shots: readonly Shot[];
  /** Without those that were retaken. */
  current: readonly Shot[];
  shotOf: (mediaId: string | null | undefined) => Shot | undefined;
  siteOf: (label: SiteLabel) => ChartSite;
  /** Those with a photo in order of their first, then those that are only pinned so far. */
  sites: readonly ChartSite[];
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** By time. Dates that were typed share one time, and then Pre comes before Post. */
export function byCapture(first: Pick<Shot, 'photo' | 'time'>, second: Pick<Shot, 'photo' | 'time'>): number {
  return first.time - second.time || PHASES.indexOf(first.photo.phase) - PHASES.indexOf(second.photo.phase);
}

/** Finds the first photo of each chain of links, in time that grows with the chart and not with its square. */
function chainStarts(earlierOf: (photo: Media) => Media | undefined): (photo: Media) => Media {
  const starts = new Map<Media, Media>();
  return (photo) => {
    const chain = new Set<Media>();
    let start = photo;
    for (let next: Media | undefined = photo; next && !chain.has(next); next = earlierOf(next)) {
      start = starts.get(next) ?? next;
      if (starts.has(next)) break;
      chain.add(next);
    }
    for (const link of chain) starts.set(link, start);
    return start;
  };
}

const sittingOf = ({ episodeId, phase, capturedAt }: Media): string =>
  `${episodeId} ${phase} ${calendarDateOf(capturedAt)}`;

/** A left profile is marked left whatever its site's side, which the other views of its set tell. */
function siteLabels(photos: readonly Media[]): (photo: Media) => SiteLabel {
  const isSided = ({ view }: Media): boolean => !!view && !!sideOfView(view);
  const nameOf = ({ bodySite }: Media): string => bodySite?.toLowerCase() ?? '';
  const setOf = (photo: Media): string => `${photo.setKey ?? sittingOf(photo) + photo.shotListId} ${nameOf(photo)}`;
  const listOf = (photo: Media): string => `${photo.shotListId} ${nameOf(photo)}`;
  const plainViews = photos.filter((photo) => photo.view && !isSided(photo));
  const byList = groupBy(plainViews, listOf);
  // Only a change of side within a set tells anything new.
  const bySet = new Map(
    [...groupBy(plainViews, setOf)].map(([key, set]) => [
      key,
      set.filter(({ side }, at) => side !== set[at - 1]?.side),
    ]),
  );
  return (photo) => {
    if (!isSided(photo)) return photo;
    const siblings = bySet.get(setOf(photo)) ?? [];
    const told =
      siblings.filter(({ capturedAt }) => Date.parse(capturedAt) <= Date.parse(photo.capturedAt)).at(-1) ??
      siblings[0] ??
      (photo.shotListId ? byList.get(listOf(photo))?.[0] : undefined);
    return { bodySite: photo.bodySite, siteId: photo.siteId, side: told?.side ?? null };
  };
}

/** Photos from before sets were stored, and those that programs send, are put in the set that they were taken in. */
function inferSets(shots: readonly Shot[]): void {
  const open = new Map<string, { id: string; views: Set<string | null>; lastTime: number }>();
  for (const shot of shots) {
    const { id, view, retakeOf, setKey } = shot.photo;
    const sitting = `${sittingOf(shot.photo)} ${shot.site.key}`;
    const last = open.get(sitting);
    const isNewRound = !last || (view && !retakeOf && last.views.has(view) && shot.time - last.lastTime > SITTING_MS);
    const isLast = last && (setKey ? setKey === last.id : !isNewRound);
    const set = isLast ? last : { id: setKey ?? id, views: new Set<string | null>(), lastTime: 0 };
    set.views.add(view);
    set.lastTime = shot.time;
    open.set(sitting, set);
    shot.setKey = set.id;
  }
}

function build({ media, deletedMedia = [], movedMedia = [], ...chart }: ChartPhotos): Catalogue {
  const sites = chart.records?.site ?? [];
  const photos = media.filter(({ kind }) => kind === 'photo');
  const records = new Map([...movedMedia, ...deletedMedia, ...photos].map((photo) => [photo.id, photo]));
  const siteOf = siteFinder(sites);
  const labelOf = siteLabels(photos);
  const ownSites = new Map(photos.map((photo) => [photo, siteOf(labelOf(photo))]));
  const ownSite = (photo: Media): ChartSite => ownSites.get(photo) ?? siteOf(labelOf(photo));

  // The camera of 0.1.0 kept the link when the doctor moved on to the other knee.
  const seriesStart = chainStarts((photo) => {
    const earlier = photo.view ? undefined : records.get(photo.afterOf ?? photo.retakeOf ?? '');
    const keys = earlier && [ownSite(photo).key, ownSite(earlier).key];
    return keys && (keys.includes('') || keys[0] === keys[1]) ? earlier : undefined;
  });
  const firstAttempt = chainStarts((photo) => records.get(photo.retakeOf ?? ''));
  const overviews = new Set(sites.map(({ overviewId }) => overviewId));
  const followed = new Set(
    photos
      .filter((photo) => overviews.has(photo.id) || (photo.afterOf && seriesStart(photo) !== photo))
      .map(seriesStart),
  );

  const shots = photos
    .map((photo): Shot => {
      const start = seriesStart(photo);
      const site = ownSite(photo).key ? ownSite(photo) : ownSite(start);
      const view = start.view ?? (followed.has(start) ? start.id : null);
      const when = { time: Date.parse(photo.capturedAt), date: calendarDateOf(photo.capturedAt) };
      return {
        photo,
        ...when,
        site,
        view,
        series: start.view ?? start.id,
        rowKey: `${site.key}\n${view ?? ''}`,
        setKey: '',
        replaced: false,
      };
    })
    .sort(byCapture);
  inferSets(shots);

  const attemptKey = ({ photo, rowKey }: Shot): string =>
    `${firstAttempt(photo).id} ${photo.episodeId} ${photo.phase} ${rowKey}`;
  for (const attempts of groupBy(shots, attemptKey).values()) {
    const retaken = new Set(attempts.map(({ photo }) => photo.retakeOf));
    const kept = attempts.filter(({ photo }) => !retaken.has(photo.id)).at(-1) ?? attempts[0];
    for (const attempt of attempts) attempt.replaced = attempt !== kept;
  }

  const byId = new Map(shots.map((shot) => [shot.photo.id, shot]));
  const pinned = sites.filter(
    ({ overviewId, closed, mergedIntoId }) => !closed && !mergedIntoId && byId.has(overviewId ?? ''),
  );
  return {
    shots,
    current: shots.filter(({ replaced }) => !replaced),
    shotOf: (mediaId) => byId.get(mediaId ?? ''),
    siteOf,
    sites: [...new Set([...shots.map(({ site }) => site), ...pinned.map(({ id }) => siteOf({ siteId: id }))])],
  };
}

// A chart's lists never change in place, and screens ask once for each of its photos.
const built = new WeakMap<readonly Media[], { chart: ChartPhotos; catalogue: Catalogue }>();

/** Says what each photo of a chart is of. Everything that pairs, lists or overlays photos reads it from here. */
export function catalogueOf(chart: ChartPhotos): Catalogue {
  const known = built.get(chart.media);
  const isCurrent =
    known?.chart.deletedMedia === chart.deletedMedia &&
    known?.chart.movedMedia === chart.movedMedia &&
    known?.chart.records?.site === chart.records?.site;
  if (known && isCurrent) return known.catalogue;
  const catalogue = build(chart);
  built.set(chart.media, { chart, catalogue });
  return catalogue;
}
