import { calendarDateOf, catalogueOf, isOptionalView, PHASES, sideOfView } from '@clinic-photos/domain';
import type { Media, Phase, ShotView, Side, ViewList } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';

export type Records = Pick<Chart, 'episodes' | 'media'>;

export interface Site {
  bodySite: string;
  side: Side | null;
}

/** What a set is of. Its photos are those of the chart that match. */
export interface Choices extends Site {
  /** Null until the first shot has made today's. */
  episodeId: string | null;
  phase: Phase;
  /** Null for free shooting. */
  list: ViewList | null;
  /** The calendar date on which the set began. */
  since: string;
  /** A photo that the doctor asked to match. */
  afterOf: string | null;
}

/** A press of the shutter whose photo is not in the chart. */
export interface Press {
  number: number;
  state: 'saving' | 'failed';
  capturedAt: string;
  choices: Choices;
  viewId: string | null;
  retakeOf: string | null;
}

/** A place in the strip: a view of the list, or a free shot. */
export interface Slot {
  key: string;
  view: ShotView | null;
  state: 'open' | 'taken' | Press['state'];
  photo: Media | null;
  press: Press | null;
}

export function currentPhotosOf(media: readonly Media[], episodeId: string | null): Media[] {
  return catalogueOf({ media }).current.flatMap(({ photo }) => (photo.episodeId === episodeId ? photo : []));
}

const plainSite = (bodySite: string | null): string => (bodySite ?? '').trim().replace(/\s+/g, ' ').toLowerCase();

function isOfSite(shot: Pick<Media, 'bodySite' | 'side'>, viewId: string, site: Site): boolean {
  return plainSite(shot.bodySite) === plainSite(site.bodySite) && (!!sideOfView(viewId) || shot.side === site.side);
}

function isOfVisit(photo: Media, { phase, since }: Choices): boolean {
  return photo.phase === phase && calendarDateOf(photo.capturedAt) >= since;
}

function slotFor(key: string, view: ShotView | null, photo: Media | undefined, press: Press | undefined): Slot {
  return { key, view, photo: photo ?? null, press: press ?? null, state: press?.state ?? (photo ? 'taken' : 'open') };
}

/** The list's views in order, then the visit's other shots. */
export function slotsOf(choices: Choices, media: readonly Media[], presses: readonly Press[]): Slot[] {
  const photos = currentPhotosOf(media, choices.episodeId).filter((photo) => isOfVisit(photo, choices));
  const pressed = presses.filter(
    (press) =>
      press.choices.phase === choices.phase && (press.choices.episodeId ?? choices.episodeId) === choices.episodeId,
  );
  const views = (choices.list?.views ?? []).map((view) =>
    slotFor(
      view.id,
      view,
      photos.filter((photo) => photo.view === view.id && isOfSite(photo, view.id, choices)).at(-1),
      pressed.filter((press) => press.viewId === view.id && isOfSite(press.choices, view.id, choices)).at(-1),
    ),
  );
  const replaced = new Set(pressed.map(({ state, retakeOf }) => state === 'saving' && retakeOf));
  return [
    ...views,
    ...photos
      .filter(({ id, view }) => !view && !replaced.has(id))
      .map((photo) => slotFor(photo.id, null, photo, undefined)),
    ...pressed.filter(({ viewId }) => !viewId).map((press) => slotFor(`press ${press.number}`, null, undefined, press)),
  ];
}

export function isComplete(slots: readonly Slot[]): boolean {
  return slots.every(({ view, photo }) => !view || photo || isOptionalView(view.id));
}

/** The next view that lacks a photo. It never wraps round, since an earlier gap was skipped on purpose. */
export function nextOpenKey(slots: readonly Slot[], afterKey: string | null): string | null {
  const rest = slots.slice(slots.findIndex(({ key }) => key === afterKey) + 1);
  return rest.find(({ view, state }) => view && (state === 'open' || state === 'failed'))?.key ?? null;
}

/** Where a set starts or resumes: on the view to match, else after the last view taken, else at its first gap. */
export function startingKey(choices: Choices, media: readonly Media[], presses: readonly Press[]): string | null {
  const slots = slotsOf(choices, media, presses);
  const asked = slots.find(({ key }) => key === media.find(({ id }) => id === choices.afterOf)?.view);
  if (asked?.state === 'open') return asked.key;
  const lastShot = slots.filter(({ view, state }) => view && state !== 'open').at(-1);
  return nextOpenKey(slots, lastShot?.key ?? null) ?? nextOpenKey(slots, null);
}

/** The photo to match: the one asked for, else the baseline, which is this view's last shot of its earliest phase. */
export function beforePhoto(choices: Choices, slot: Slot | null, media: readonly Media[]): Media | null {
  const viewId = slot?.view?.id ?? null;
  const asked = media.find(({ id }) => id === (viewId || !slot ? choices.afterOf : slot.photo?.afterOf));
  if (asked && asked.view === viewId && (!viewId || isOfSite(asked, viewId, choices))) return asked;
  if (!viewId) return null;
  const order = (phase: Phase): number => PHASES.indexOf(phase);
  const earlier = currentPhotosOf(media, choices.episodeId).filter(
    (photo) =>
      photo.view === viewId &&
      isOfSite(photo, viewId, choices) &&
      order(photo.phase) <= order(choices.phase) &&
      !isOfVisit(photo, choices),
  );
  const firstPhase = PHASES.find((phase) => earlier.some((photo) => photo.phase === phase));
  return earlier.filter(({ phase }) => phase === firstPhase).at(-1) ?? null;
}
