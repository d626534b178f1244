import {
  BUILT_IN_SHOT_LISTS,
  calendarDateOf,
  catalogueOf,
  currentEpisode,
  findShotList,
  findView,
  followedSites,
  MINUTE_MS,
  PHASES,
  SITTING_MS,
  suggestPhase,
  viewName,
} from '@clinic-photos/domain';
import type { ChartSite, Media, Phase, Shot, ViewList } from '@clinic-photos/domain';
import { isComplete, NO_SITE, shotsOfSite, slotsOf } from './shot-set';
import type { PlannedView, ShotSet, Site, Sitting } from './shot-set';

/** Someone who comes back this soon wants a retake or an extra. No treatment is over by then. */
const SECOND_THOUGHTS_MS = 3 * MINUTE_MS;
/** More free shots than this were a series of events, and not views to take again. */
const MOST_FREE_VIEWS = 6;

/** What the screen that opened the camera asked for. */
export interface CaptureRequest {
  episodeId?: string;
  phase?: Phase;
  afterOf?: string;
  /** A pinned site to open on. */
  siteId?: string;
  /** An overview photo to number lesions on, or `new` to take one first. */
  overview?: string;
}

export const siteOf = ({ name, side, record }: ChartSite): Site => ({
  bodySite: name,
  side,
  siteId: record?.id ?? null,
});

/** An imported or refiled photo may have a view but no list, or a view that its list lacks. */
function listOf({ shotListId, view }: Media, clinicLists: readonly ViewList[]): ViewList | null {
  const own = findShotList(shotListId ?? '', clinicLists);
  if (!view) return own ?? null;
  const holder = [own, ...BUILT_IN_SHOT_LISTS, ...clinicLists].find((list) =>
    list?.views.some(({ id }) => id === view),
  );
  const name = viewName(view, clinicLists);
  return holder ?? { id: view, name, views: [findView(view, clinicLists) ?? { id: view, name, instruction: '' }] };
}

/** The list of the latest guided shot, since free shots in theatre must not hide the one that the pre set used. */
export function earlierList({ clinicLists }: Sitting, shots: readonly Shot[]): ViewList | null {
  const guided = shots.filter(({ photo }) => photo.view).at(-1);
  return guided ? listOf(guided.photo, clinicLists) : null;
}

function freeViews(shots: readonly Shot[]): PlannedView[] {
  return [...new Set(shots.map(({ series }) => series))].map((id, index, all) => ({
    id,
    name: all.length > 1 ? `Earlier photo ${index + 1}` : 'Earlier photo',
    instruction: 'Line the patient up with it',
    isFree: true,
  }));
}

/** Without a list, a follow-up of a named site takes its baseline's shots again. */
function viewsOf(
  sitting: Sitting,
  { id, episodeId, phase, site, list, afterOf }: Omit<ShotSet, 'views'>,
): readonly PlannedView[] {
  if (list) return list.views;
  const { shotOf, siteOf: findSite } = catalogueOf(sitting.chart);
  const asked = shotOf(afterOf);
  if (asked) return freeViews([asked]);
  if (phase === 'pre' || phase === 'intra' || !findSite(site).key) return [];
  const earlier = shotsOfSite(sitting, episodeId, site).filter(({ photo, setKey }) => !photo.view && setKey !== id);
  const followed = earlier.filter(({ view }) => view);
  const baseline = earlier.filter(({ photo }) => photo.phase === 'pre').at(-1) ?? earlier[0];
  const views = freeViews(followed.length > 0 ? followed : earlier.filter(({ setKey }) => setKey === baseline?.setKey));
  return views.length <= MOST_FREE_VIEWS ? views : [];
}

export function withViews(sitting: Sitting, set: Omit<ShotSet, 'views'>): ShotSet {
  return { ...set, views: viewsOf(sitting, set) };
}

export interface Wish {
  episodeId: string | null;
  site: Site;
  /** Where these are left out, the site's own history decides. */
  phase?: Phase;
  list?: ViewList | null;
  /** For a site with no history. */
  usualList?: ViewList | null;
}

export function newSet(sitting: Sitting, { episodeId, site, phase, list, usualList = null }: Wish): ShotSet {
  const shots = shotsOfSite(sitting, episodeId, site);
  const episode = sitting.chart.episodes.find(({ id }) => id === episodeId) ?? null;
  const ownList = shots.length > 0 ? earlierList(sitting, shots) : usualList;
  return withViews(sitting, {
    id: `${Date.parse(sitting.now).toString(36)}-${Math.random().toString(36).slice(2)}`,
    episodeId,
    site,
    phase: phase ?? suggestPhase(episode, shots, calendarDateOf(sitting.now)),
    list: list === undefined ? ownList : list,
    afterOf: null,
  });
}

const ageOf = ({ now }: Sitting, { time }: Shot): number => Math.abs(Date.parse(now) - time);

/** The site's last set, while that is still going on. It is read from stored photos, so it outlasts a crash. */
function resumedSet(sitting: Sitting, { episodeId, site, phase, list }: Wish): ShotSet | null {
  const shots = shotsOfSite(sitting, episodeId, site);
  const last = shots.at(-1);
  if (!last || ageOf(sitting, last) > SITTING_MS || (phase ?? last.photo.phase) !== last.photo.phase) return null;
  const ownList = earlierList(
    sitting,
    shots.filter(({ setKey }) => setKey === last.setKey),
  );
  if (list !== undefined && list?.id !== ownList?.id) return null;
  const set = withViews(sitting, {
    id: last.setKey,
    episodeId,
    site,
    phase: last.photo.phase,
    list: ownList,
    afterOf: null,
  });
  const isOver = set.views.length > 0 && isComplete(slotsOf(sitting, set)) && ageOf(sitting, last) > SECOND_THOUGHTS_MS;
  return isOver ? null : set;
}

export function setFor(sitting: Sitting, wish: Wish): ShotSet {
  return resumedSet(sitting, wish) ?? newSet(sitting, wish);
}

/** Whether the site has been photographed in this sitting, in this phase or a later one. */
export function wasJustShot(sitting: Sitting, episodeId: string | null, site: Site, phase: Phase = 'pre'): boolean {
  const last = shotsOfSite(sitting, episodeId, site).at(-1);
  const isFarEnough = phase === 'followup' || PHASES.indexOf(last?.photo.phase ?? 'pre') >= PHASES.indexOf(phase);
  return !!last && ageOf(sitting, last) <= SITTING_MS && isFarEnough;
}

function setAfter(sitting: Sitting, before: Shot, askedPhase: Phase | undefined): ShotSet {
  const { photo } = before;
  const wish = {
    episodeId: photo.episodeId,
    site: siteOf(before.site),
    list: photo.view ? listOf(photo, sitting.clinicLists) : null,
  };
  const likely = newSet(sitting, wish).phase;
  const isPlanned = sitting.chart.episodes.some(({ id, kind }) => id === photo.episodeId && kind === 'planned');
  const earliest = photo.phase === 'followup' ? 'followup' : 'post';
  const phase = askedPhase ?? (isPlanned || PHASES.indexOf(likely) > PHASES.indexOf(earliest) ? likely : earliest);
  const resumed = resumedSet(sitting, { ...wish, phase });
  const hasRoom = resumed && !slotsOf(sitting, resumed).some((slot) => slot.key === before.series && slot.photo);
  const set = hasRoom && resumed.id !== before.setKey ? resumed : newSet(sitting, { ...wish, phase });
  return withViews(sitting, { ...set, afterOf: photo.id });
}

/** How the camera opens: on the set that was going on, else on the first site that is due. */
export function openingSet(sitting: Sitting, request: CaptureRequest): ShotSet {
  const { chart, now } = sitting;
  const { current, shotOf, siteOf: findSite } = catalogueOf(chart);
  // The request can come from a typed address.
  const phase = PHASES.find((known) => known === request.phase);
  const before = shotOf(request.afterOf);
  if (before) return setAfter(sitting, before, phase);

  const askedId = request.episodeId ?? shotOf(request.overview)?.photo.episodeId;
  const episodeId =
    (chart.episodes.find(({ id }) => id === askedId) ?? currentEpisode(chart, calendarDateOf(now)))?.id ?? null;
  if (request.overview) return newSet(sitting, { episodeId, site: NO_SITE, phase, list: null });
  if (request.siteId) return setFor(sitting, { episodeId, phase, site: siteOf(findSite(request)) });

  const shots = current.filter(({ photo }) => photo.episodeId === episodeId);
  const last = shots.at(-1);
  const resumed = last && resumedSet(sitting, { episodeId, phase, site: siteOf(last.site) });
  if (resumed) return resumed;
  const guided = shots.filter(({ photo }) => photo.view).at(-1);
  const followed = followedSites(chart, episodeId).map(siteOf);
  const due = followed.find((site) => !wasJustShot(sitting, episodeId, site)) ?? followed[0];
  const site = guided && !guided.site.key ? NO_SITE : (due ?? NO_SITE);
  return setFor(sitting, { episodeId, phase, site });
}
