import { catalogueOf, followedSites, isSameName, LESION_CLOSE_UP } from '@clinic-photos/domain';
import type { ChartSite, Phase, Side, ViewList } from '@clinic-photos/domain';
import { earlierList, newSet, openingSet, setFor, siteOf, wasJustShot, withViews } from './opening';
import type { CaptureRequest, Wish } from './opening';
import {
  hasShots,
  isComplete,
  isSameSite,
  NO_SITE,
  nextOpenKey,
  shotsOfSet,
  shotsOfSite,
  slotsOf,
  startingKey,
} from './shot-set';
import type { ShotSet, Site, Sitting, Slot } from './shot-set';

/** What the shutter fills next: a slot of a set, or with a null key a new free shot of it. */
interface Place {
  set: ShotSet;
  key: string | null;
}

/** The camera's state. Each function below is one thing that a doctor can do to it. */
export interface Plan extends Place {
  /** Where the doctor was before turning back for a retake. */
  returnTo: Place | null;
  /** The other sets that were shot since the camera opened, latest last. */
  left: readonly ShotSet[];
  /** A set that was shot before its site was named, and can still be given it. */
  unnamed: ShotSet | null;
  chosenPhase: Phase | null;
  listIsChosen: boolean;
  /** What has been chosen since the last shot, and so is meant for the next. */
  fresh: { phase?: boolean; side?: 'forAnySite' | 'forThisSite' };
}

export function openPlan(sitting: Sitting, request: CaptureRequest): Plan {
  const set = openingSet(sitting, request);
  const unchosen = { returnTo: null, left: [], unnamed: null, chosenPhase: null, listIsChosen: false, fresh: {} };
  return { set, key: startingKey(sitting, set), ...unchosen };
}

function enter(sitting: Sitting, plan: Plan, set: ShotSet): Plan {
  if (set.id === plan.set.id && set.views === plan.set.views) return { ...plan, set };
  const left = [...plan.left, ...(hasShots(sitting, plan.set) ? [plan.set] : [])].filter(({ id }) => id !== set.id);
  return { ...plan, set, left, key: startingKey(sitting, set), returnTo: null };
}

/** Back to the set of this sitting that fits the wish, or else on to the site's own. */
function goTo(sitting: Sitting, plan: Plan, wish: Wish): Plan {
  const fits = ({ episodeId, site, phase, list }: ShotSet): boolean =>
    episodeId === wish.episodeId &&
    isSameSite(sitting, site, wish.site) &&
    phase === (wish.phase ?? phase) &&
    (wish.list === undefined || wish.list?.id === list?.id);
  const known = [...plan.left, plan.set].filter((set) => fits(set) && hasShots(sitting, set)).at(-1);
  return enter(sitting, plan, known ? { ...known, site: wish.site } : setFor(sitting, wish));
}

/** Another episode brings its own site, list and phase. Only a site that was named and not yet shot goes along. */
export function chooseEpisode(sitting: Sitting, plan: Plan, episodeId: string | null): Plan {
  if (episodeId === plan.set.episodeId) return plan;
  const { site, list } = plan.set;
  const isUnused = !hasShots(sitting, plan.set) && shotsOfSite(sitting, plan.set.episodeId, site).length === 0;
  const set =
    episodeId && !(isUnused && site.bodySite)
      ? openingSet(sitting, { episodeId })
      : setFor(sitting, { episodeId, ...(isUnused ? { site, usualList: list } : { site: NO_SITE }) });
  return { ...enter(sitting, plan, set), unnamed: null, chosenPhase: null, listIsChosen: false, fresh: {} };
}

export function choosePhase(sitting: Sitting, plan: Plan, phase: Phase): Plan {
  const { episodeId, site, list, afterOf } = plan.set;
  const kept =
    list ?? (plan.listIsChosen || afterOf ? null : earlierList(sitting, shotsOfSite(sitting, episodeId, site)));
  const next = goTo(sitting, plan, { episodeId, site, phase, list: kept });
  const matching =
    afterOf && !hasShots(sitting, next.set) ? enter(sitting, next, withViews(sitting, { ...next.set, afterOf })) : next;
  return { ...matching, chosenPhase: phase, fresh: { ...plan.fresh, phase: true } };
}

export function chooseList(sitting: Sitting, plan: Plan, list: ViewList | null): Plan {
  const { episodeId, site, phase } = plan.set;
  return { ...goTo(sitting, plan, { episodeId, site, phase, list }), listIsChosen: true };
}

/** A second round of the same site. */
export function startNewSet(sitting: Sitting, plan: Plan): Plan {
  const { episodeId, site, list, phase } = plan.set;
  const set = newSet(sitting, { episodeId, site, list, phase: phase === 'pre' ? undefined : phase });
  return { ...enter(sitting, plan, set), unnamed: null };
}

export function startOverview(sitting: Sitting, plan: Plan): Plan {
  const set = newSet(sitting, {
    episodeId: plan.set.episodeId,
    site: NO_SITE,
    list: null,
    phase: plan.chosenPhase ?? undefined,
  });
  return { ...enter(sitting, plan, set), unnamed: null, listIsChosen: false };
}

/** Goes to a site with its own list, phase and overlay. A phase that was used for another site is not guessed for a new one. */
export function chooseSite(sitting: Sitting, plan: Plan, site: Site): Plan {
  const { episodeId, list } = plan.set;
  const isKnown = shotsOfSite(sitting, episodeId, site).length > 0;
  const keepsPhase = plan.fresh.phase || plan.chosenPhase === 'intra' || (isKnown && plan.chosenPhase !== 'pre');
  const phase = (keepsPhase && plan.chosenPhase) || undefined;
  const usualList = list ?? (site.siteId && !isKnown && !plan.listIsChosen ? LESION_CLOSE_UP : null);
  return {
    ...goTo(sitting, plan, { episodeId, site, phase, usualList }),
    unnamed: null,
    fresh: { phase: plan.fresh.phase },
  };
}

const saysMore = (site: Site, than: Site): boolean =>
  (!than.bodySite.trim() || isSameName(than.bodySite, site.bodySite)) && (!than.side || than.side === site.side);

/** As `chooseSite`, but a name or side that the shots so far lack may be meant for them too. */
function nameSite(sitting: Sitting, plan: Plan, site: Site): Plan {
  const isShotAsNamed = shotsOfSet(sitting, plan.set).some((shot) =>
    isSameSite(sitting, siteOf(shot.site), plan.set.site),
  );
  const shot = (!isShotAsNamed && plan.unnamed) || plan.set;
  if (!hasShots(sitting, shot) || !saysMore(site, shot.site)) return chooseSite(sitting, plan, site);
  if (isSameSite(sitting, site, shot.site)) return { ...enter(sitting, plan, { ...shot, site }), unnamed: null };
  const goesOn = shot.views.length > 0 && !isComplete(slotsOf(sitting, shot));
  return { ...(goesOn ? enter(sitting, plan, { ...shot, site }) : chooseSite(sitting, plan, site)), unnamed: shot };
}

/** A side belongs to the name that it was chosen for, so another name starts without it. */
export function typeSite(sitting: Sitting, plan: Plan, bodySite: string): Plan {
  const { site } = plan.set;
  const isBeingTyped = bodySite !== '' && (bodySite.startsWith(site.bodySite) || site.bodySite.startsWith(bodySite));
  const keepsSide = (plan.fresh.side === 'forAnySite' && isBeingTyped) || isSameName(bodySite, site.bodySite);
  const typed = { bodySite, side: keepsSide ? site.side : null, siteId: null };
  return { ...nameSite(sitting, plan, typed), fresh: keepsSide ? plan.fresh : { phase: plan.fresh.phase } };
}

export function chooseSide(sitting: Sitting, plan: Plan, side: Side | null): Plan {
  const { bodySite } = plan.set.site;
  const fresh = { ...plan.fresh, side: bodySite.trim() ? 'forThisSite' : 'forAnySite' } as const;
  return { ...nameSite(sitting, plan, { bodySite, side, siteId: null }), fresh };
}

/** The side that a recent site without one would take. */
export const waitingSide = ({ fresh, set }: Plan): Side | null => (fresh.side ? set.site.side : null);

export function chooseRecentSite(sitting: Sitting, plan: Plan, site: Site): Plan {
  const chosen = { ...site, side: site.side ?? (site.siteId ? null : waitingSide(plan)) };
  return { ...nameSite(sitting, plan, chosen), fresh: { phase: plan.fresh.phase } };
}

/** Once the earlier shots have been given the site, or left without it. */
export function settleUnnamed(sitting: Sitting, plan: Plan, applied: boolean): Plan {
  const { unnamed, set } = plan;
  if (!unnamed) return plan;
  if (applied && (set.id === unnamed.id || hasShots(sitting, set))) return { ...plan, unnamed: null };
  if (applied) return { ...enter(sitting, plan, { ...unnamed, site: set.site }), unnamed: null };
  return set.id === unnamed.id ? chooseSite(sitting, { ...plan, set: unnamed }, set.site) : { ...plan, unnamed: null };
}

export function currentSlot(sitting: Sitting, { set, key }: Place, slots = slotsOf(sitting, set)): Slot | null {
  return (
    slots.find((slot) => slot.key === key) ??
    slots.find(({ view, photo, state }) => view && !photo && state === 'failed') ??
    null
  );
}

/** Goes to a view. After a retake, the camera comes back to where it was. */
export function chooseSlot(sitting: Sitting, plan: Plan, key: string, set = plan.set): Plan {
  const isRetake = slotsOf(sitting, set).some((slot) => slot.key === key && (slot.photo || slot.state === 'saving'));
  const returnTo = isRetake ? (plan.returnTo ?? { set: plan.set, key: plan.key }) : null;
  return { ...enter(sitting, plan, set), key, returnTo };
}

/** Retakes a photo of any set that was shot since the camera opened. */
export function retake(sitting: Sitting, plan: Plan, photoId: string): Plan {
  for (const set of [plan.set, ...plan.left]) {
    const slot = slotsOf(sitting, set).find(({ photo }) => photo?.id === photoId);
    if (slot) return chooseSlot(sitting, plan, slot.key, set);
  }
  return plan;
}

/** Moves on: to skip a view, to give up a retake, or after a shot. */
export function advance(sitting: Sitting, plan: Plan): Plan {
  const { returnTo } = plan;
  if (returnTo) return { ...enter(sitting, plan, returnTo.set), key: returnTo.key, returnTo: null };
  const slot = currentSlot(sitting, plan);
  return { ...plan, key: slot?.view ? nextOpenKey(slotsOf(sitting, plan.set), slot.key) : null };
}

export interface DueSite {
  site: ChartSite;
  done: boolean;
  current: boolean;
}

/** The episode's sites, with those that have been shot in this sitting ticked off. */
export function dueSites(sitting: Sitting, plan: Plan): DueSite[] {
  const { episodeId, phase } = plan.set;
  const shotHere = [...plan.left, plan.set].filter(
    (set) => set.episodeId === episodeId && sitting.presses.some(({ setKey }) => setKey === set.id),
  );
  return followedSites(sitting.chart, episodeId).map((site) => ({
    site,
    done:
      shotHere.some((set) => isSameSite(sitting, set.site, siteOf(site))) ||
      wasJustShot(sitting, episodeId, siteOf(site), phase),
    current: isSameSite(sitting, plan.set.site, siteOf(site)),
  }));
}

export function nextDueSite(sitting: Sitting, plan: Plan): ChartSite | null {
  const sites = dueSites(sitting, plan);
  const from = sites.findIndex(({ current }) => current);
  return [...sites.slice(from + 1), ...sites].find(({ done, current }) => !done && !current)?.site ?? null;
}

/** Numbered lesions follow one another as a list's views do. Any other site waits for a tap, since extras are common. */
export function afterShot(sitting: Sitting, plan: Plan): Plan {
  const next = { ...advance(sitting, plan), fresh: {} };
  const isLastView = !plan.returnTo && plan.key !== null && next.key === null;
  const isPinned = !!catalogueOf(sitting.chart).siteOf(plan.set.site).record?.pin;
  const due = isLastView && isPinned ? nextDueSite(sitting, next) : null;
  if (!due?.record?.pin) return next;
  // Its press is not in the sitting yet.
  const moved = chooseSite(sitting, next, siteOf(due));
  return { ...moved, left: [...moved.left.filter(({ id }) => id !== plan.set.id), plan.set] };
}
