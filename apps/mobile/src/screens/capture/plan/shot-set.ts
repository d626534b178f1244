import { baselineOf, catalogueOf, isOptionalView, PHASES, sideOfView, bodySiteSchema } from '@clinic-photos/domain';
import type { ChartCourse, Media, Phase, Shot, ShotView, Side, ViewList } from '@clinic-photos/domain';
import type { ShotFiling } from '../shot-pipeline';

export interface Site {
  bodySite: string;
  side: Side | null;
  siteId: string | null;
}

export const NO_SITE: Site = { bodySite: '', side: null, siteId: null };

/** A list's view, or an earlier free shot to take again, whose series then is the id. */
export interface PlannedView extends ShotView {
  isFree?: boolean;
}

/** One sitting's shots of one site with one list. */
export interface ShotSet {
  id: string;
  /** Null until the first shot has made today's. */
  episodeId: string | null;
  phase: Phase;
  site: Site;
  list: ViewList | null;
  views: readonly PlannedView[];
  /** A photo that the doctor asked to match. */
  afterOf: string | null;
}

/** A press of the shutter whose photo is not in the chart. */
export interface Press {
  number: number;
  state: 'saving' | 'failed';
  capturedAt: string;
  setKey: string;
  viewId: string | null;
  retakeOf: string | null;
}

/** All that the camera's plan is worked out from. */
export interface Sitting {
  chart: ChartCourse;
  presses: readonly Press[];
  clinicLists: readonly ViewList[];
  /** On this device's wall clock. */
  now: string;
}

/** A place in the strip: a view of the set, or a free shot. */
export interface Slot {
  key: string;
  view: PlannedView | null;
  state: 'open' | 'taken' | Press['state'];
  photo: Media | null;
  press: Press | null;
}

export function shotsOfSet({ chart }: Sitting, set: ShotSet): Shot[] {
  return catalogueOf(chart).current.filter(({ setKey }) => setKey === set.id);
}

export function shotsOfSite({ chart }: Sitting, episodeId: string | null, site: Site): Shot[] {
  const { current, siteOf } = catalogueOf(chart);
  const { key } = siteOf(site);
  return current.filter((shot) => shot.photo.episodeId === episodeId && shot.site.key === key);
}

export function isSameSite({ chart }: Sitting, first: Site, second: Site): boolean {
  const { siteOf } = catalogueOf(chart);
  return siteOf(first).key === siteOf(second).key;
}

export function hasShots(sitting: Sitting, set: ShotSet): boolean {
  return sitting.presses.some(({ setKey }) => setKey === set.id) || shotsOfSet(sitting, set).length > 0;
}

function slotFor(key: string, view: PlannedView | null, photo?: Media, press?: Press): Slot {
  return { key, view, photo: photo ?? null, press: press ?? null, state: press?.state ?? (photo ? 'taken' : 'open') };
}

/** The set's views in order, then its other shots. */
export function slotsOf(sitting: Sitting, set: ShotSet): Slot[] {
  const shots = shotsOfSet(sitting, set);
  const presses = sitting.presses.filter(({ setKey }) => setKey === set.id);
  const views = set.views.map((view) =>
    slotFor(
      view.id,
      view,
      shots.filter(({ series }) => series === view.id).at(-1)?.photo,
      presses.filter(({ viewId }) => viewId === view.id).at(-1),
    ),
  );
  const placed = new Set([
    ...views.map(({ photo }) => photo?.id),
    ...presses.map(({ state, retakeOf }) => state === 'saving' && retakeOf),
  ]);
  return [
    ...views,
    ...shots.filter(({ photo }) => !placed.has(photo.id)).map(({ photo }) => slotFor(photo.id, null, photo)),
    ...presses.filter(({ viewId }) => !viewId).map((press) => slotFor(`press ${press.number}`, null, undefined, press)),
  ];
}

const isOpen = ({ view, state }: Slot): boolean => !!view && (state === 'open' || state === 'failed');

export function isComplete(slots: readonly Slot[]): boolean {
  return slots.every((slot) => !isOpen(slot) || isOptionalView(slot.key));
}

/** The next view that lacks a photo. It never wraps round, since an earlier gap was skipped on purpose. */
export function nextOpenKey(slots: readonly Slot[], afterKey: string | null): string | null {
  return slots.slice(slots.findIndex(({ key }) => key === afterKey) + 1).find(isOpen)?.key ?? null;
}

/** Where a set starts or resumes: on the view to match, else after the last view taken, else at its first gap. */
export function startingKey(sitting: Sitting, set: ShotSet): string | null {
  const slots = slotsOf(sitting, set);
  const asked = slots.find(({ key }) => key === catalogueOf(sitting.chart).shotOf(set.afterOf)?.series);
  if (asked?.state === 'open') return asked.key;
  const lastShot = slots.filter(({ view, state }) => view && state !== 'open').at(-1);
  return nextOpenKey(slots, lastShot?.key ?? null) ?? nextOpenKey(slots, null);
}

/** The photo to match: the one asked for, else this view's baseline at this site. */
export function beforePhoto(sitting: Sitting, set: ShotSet, slot: Slot | null): Media | null {
  if (!slot?.view) return null;
  const asked = catalogueOf(sitting.chart).shotOf(set.afterOf);
  if (asked?.series === slot.key) return asked.photo;
  const isEarlier = ({ photo, setKey }: Shot): boolean =>
    setKey !== set.id && PHASES.indexOf(photo.phase) <= PHASES.indexOf(set.phase);
  const earlier = shotsOfSite(sitting, set.episodeId, set.site).filter(
    (shot) => shot.series === slot.key && isEarlier(shot),
  );
  return baselineOf(earlier.map(({ photo }) => photo)) ?? null;
}

/** What the next shot says of itself. */
export function labelsOf(
  sitting: Sitting,
  set: ShotSet,
  slot: Slot | null,
): Omit<ShotFiling, 'patientId' | 'capturedAt'> {
  const view = slot?.view && !slot.view.isFree ? slot.view.id : null;
  return {
    episodeId: set.episodeId,
    phase: set.phase,
    setKey: set.id,
    shotListId: set.list?.id ?? null,
    view,
    // Text that cannot be stored must not cost the photo.
    bodySite: bodySiteSchema.safeParse(set.site.bodySite).data || null,
    side: sideOfView(view ?? '') ?? set.site.side,
    siteId: catalogueOf(sitting.chart).siteOf(set.site).record?.id ?? set.site.siteId,
    afterOf: beforePhoto(sitting, set, slot)?.id ?? null,
  };
}
