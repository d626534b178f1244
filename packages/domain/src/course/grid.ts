import { type Phase, PHASES } from '../fields';
import type { Media } from '../records/media';
import { catalogueOf, type ChartPhotos, groupBy, type Shot } from './catalogue';
import type { ChartSite } from './sites';

/** A column: one day's sets of one phase. A site's second set of that day is in the next round. */
export interface CourseVisit {
  key: string;
  date: string;
  phase: Phase;
  /** From 1. */
  round: number;
}

/** One view of one site, over time. A site's free shots that nobody followed up share the row whose view is null. */
export interface CourseRow {
  key: string;
  site: ChartSite;
  view: string | null;
  /** Earliest first. */
  photos: [Media, ...Media[]];
  byVisit: ReadonlyMap<string, readonly Media[]>;
}

export interface Course {
  visits: CourseVisit[];
  /** Site by site. */
  rows: CourseRow[];
}

/** Numbered sites in order of number, after the others, which keep their order. */
export const byPin = (first: ChartSite, second: ChartSite): number =>
  (first.record?.pin?.number ?? 0) - (second.record?.pin?.number ?? 0);

/** A set opens a further round where it repeats a view that its site already has in this one. */
function visitsOfShots(shots: readonly Shot[]): Map<Shot, CourseVisit> {
  const visits = new Map<string, CourseVisit>();
  const placed = new Map<Shot, CourseVisit>();
  for (const day of groupBy(shots, ({ date, photo, site }) => `${date} ${photo.phase} ${site.key}`).values()) {
    const { date, photo } = day[0];
    let round = 1;
    const taken = new Set<string | null>();
    for (const set of groupBy(day, ({ setKey }) => setKey).values()) {
      if (set.some(({ view }) => view && taken.has(view))) {
        round += 1;
        taken.clear();
      }
      const key = `${date}/${photo.phase}/${round}`;
      const visit = visits.get(key) ?? { key, date, phase: photo.phase, round };
      visits.set(key, visit);
      for (const shot of set) {
        taken.add(shot.view);
        placed.set(shot, visit);
      }
    }
  }
  return placed;
}

function inOrder(first: CourseVisit, second: CourseVisit): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return PHASES.indexOf(first.phase) - PHASES.indexOf(second.phase) || first.round - second.round;
}

/** An episode's current photos with views down and visits across; with `siteKey`, those of one site. */
export function courseOf(chart: ChartPhotos, episodeId: string, siteKey?: string): Course {
  const shots = catalogueOf(chart).current.filter(
    ({ photo, site }) => photo.episodeId === episodeId && (siteKey === undefined || site.key === siteKey),
  );
  const visitOf = visitsOfShots(shots);
  const photoOf = ({ photo }: Shot): Media => photo;
  const rows = [...groupBy(shots, ({ site }) => site.key).values()]
    .sort(([first], [second]) => byPin(first.site, second.site))
    .flatMap((ofSite) =>
      [...groupBy(ofSite, ({ rowKey }) => rowKey).values()].sort(([first], [second]) => +!first.view - +!second.view),
    )
    .map((row): CourseRow => {
      const [first, ...later] = row;
      const cells = [...groupBy(row, (shot) => visitOf.get(shot)?.key ?? '')];
      return {
        key: first.rowKey,
        site: first.site,
        view: first.view,
        photos: [first.photo, ...later.map(photoOf)],
        byVisit: new Map(cells.map(([key, cell]) => [key, cell.map(photoOf)])),
      };
    });
  return { visits: [...new Set(visitOf.values())].sort(inOrder), rows };
}

/** What later photos of one row are held against: the last Pre, or where there is none the earliest photo. */
export function baselineOf(photos: readonly Media[]): Media | undefined {
  return photos.filter(({ phase }) => phase === 'pre').at(-1) ?? photos[0];
}

/** The sites that an episode follows: each with a photo or a pin in it, short of those that a doctor has closed. */
export function followedSites(chart: ChartPhotos, episodeId: string | null): ChartSite[] {
  const { current, sites, shotOf } = catalogueOf(chart);
  const shown = new Set(current.filter(({ photo }) => photo.episodeId === episodeId).map(({ site }) => site));
  const isPinnedHere = ({ record }: ChartSite): boolean => shotOf(record?.overviewId)?.photo.episodeId === episodeId;
  return sites
    .filter((site) => site.key && !site.record?.closed && (shown.has(site) || isPinnedHere(site)))
    .sort(byPin);
}

/** The row's photo at the last of these visits that has one. */
export function latestUpTo({ byVisit }: CourseRow, visits: readonly CourseVisit[]): Media | undefined {
  const last = visits.filter(({ key }) => byVisit.has(key)).at(-1);
  return last && byVisit.get(last.key)?.at(-1);
}
