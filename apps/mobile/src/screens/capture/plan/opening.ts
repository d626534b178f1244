import {
  BUILT_IN_SHOT_LISTS,
  calendarDateOf,
  daysBetween,
  findShotList,
  findView,
  MINUTE_MS,
  PHASES,
  sideOfView,
  viewName,
} from '@clinic-photos/domain';
import type { Episode, Media, Phase, ViewList } from '@clinic-photos/domain';
import { currentPhotosOf, isComplete, slotsOf } from './shot-set';
import type { Choices, Records, Site } from './shot-set';

/** Long enough for a review at one year that comes late. */
const EPISODE_LAPSES_AFTER_DAYS = 400;
/** Surgery counts 30 days as the post-operative period. */
const POST_OPERATIVE_DAYS = 30;
const SET_RESUMES_WITHIN_MS = 60 * MINUTE_MS;

/** What the screen that opened the camera asked for. */
export interface CaptureRequest {
  episodeId?: string;
  phase?: Phase;
  afterOf?: string;
}

/** The episode with the nearest procedure, photo or creation, unless all of those are long past. */
function currentEpisode({ episodes, media }: Records, today: string): Episode | null {
  const daysAway = (date: string): number => Math.abs(daysBetween(calendarDateOf(date), today));
  const ranked = episodes.map((episode) => {
    const lastPhoto = currentPhotosOf(media, episode.id).at(-1);
    const dates = [episode.procedureDate, episode.createdAt, lastPhoto?.capturedAt ?? episode.createdAt];
    return { episode, idleDays: Math.min(...dates.map(daysAway)), procedureDays: daysAway(episode.procedureDate) };
  });
  const [nearest] = ranked
    .filter(({ episode, idleDays }) => episode.procedureDate >= today || idleDays <= EPISODE_LAPSES_AFTER_DAYS)
    .sort((first, second) => first.idleDays - second.idleDays || first.procedureDays - second.procedureDays);
  return nearest?.episode ?? null;
}

/** On the day itself the date cannot tell, so it is post once the day has photos. */
function likelyPhase(episode: Episode | null, photos: readonly Media[], today: string): Phase {
  const daysSince = episode ? daysBetween(episode.procedureDate, today) : 0;
  if (daysSince > POST_OPERATIVE_DAYS) return 'followup';
  if (daysSince > 0) return 'post';
  return daysSince === 0 && photos.some(({ capturedAt }) => calendarDateOf(capturedAt) === today) ? 'post' : 'pre';
}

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

/** The side that the doctor chose, as opposed to one that comes with the view. */
export function siteOf({ bodySite, side, view }: Media): Site {
  return { bodySite: bodySite ?? '', side: view && sideOfView(view) ? null : side };
}

/** The list and site of the episode's latest guided set, or else of its latest photo. */
export function earlierSetup(photos: readonly Media[], clinicLists: readonly ViewList[]): Site & Pick<Choices, 'list'> {
  const model = photos.filter(({ view }) => view).at(-1) ?? photos.at(-1);
  return model ? setupLike(model, photos, clinicLists) : { list: null, bodySite: '', side: null };
}

function setupLike(
  model: Media,
  photos: readonly Media[],
  clinicLists: readonly ViewList[],
): Site & Pick<Choices, 'list'> {
  // A profile does not say which side was chosen for its set, but the front view does.
  const tellsSide = (photo: Media): boolean =>
    photo.shotListId === model.shotListId && photo.bodySite === model.bodySite && !sideOfView(photo.view ?? '');
  const sided = tellsSide(model) ? model : (photos.filter(tellsSide).at(-1) ?? model);
  return { ...siteOf(sided), list: listOf(model, clinicLists) };
}

function phaseAfter(before: Media, likely: Phase): Phase {
  const earliest = before.phase === 'followup' ? 'followup' : 'post';
  return PHASES.indexOf(likely) > PHASES.indexOf(earliest) ? likely : earliest;
}

/** How the camera opens. It is worked out from stored photos alone, so a set resumes after a lock or a crash. */
export function openingChoices(
  records: Records,
  request: CaptureRequest,
  now: string,
  clinicLists: readonly ViewList[],
): Choices {
  const today = calendarDateOf(now);
  const before = records.media.find(({ id, kind }) => id === request.afterOf && kind === 'photo');
  const episodeId = request.episodeId ?? before?.episodeId;
  const episode = records.episodes.find(({ id }) => id === episodeId) ?? currentEpisode(records, today);
  const photos = currentPhotosOf(records.media, episode?.id ?? null);
  const likely = likelyPhase(episode, photos, today);
  // The request can come from a typed address.
  const askedPhase = PHASES.find((phase) => phase === request.phase);
  const common = { episodeId: episode?.id ?? null, since: today, afterOf: null };

  if (before) {
    const setup = setupLike(before, photos, clinicLists);
    const phase = askedPhase ?? phaseAfter(before, likely);
    return { ...common, ...setup, list: before.view ? setup.list : null, phase, afterOf: before.id };
  }

  const last = photos.at(-1);
  const isRecent = last && Math.abs(Date.parse(now) - Date.parse(last.capturedAt)) <= SET_RESUMES_WITHIN_MS;
  if (last && isRecent && (askedPhase ?? last.phase) === last.phase) {
    const setup = setupLike(last, photos, clinicLists);
    const resumed = { ...common, ...setup, phase: last.phase, since: calendarDateOf(last.capturedAt) };
    if (!resumed.list || !isComplete(slotsOf(resumed, records.media, []))) return resumed;
  }
  return { ...common, ...earlierSetup(photos, clinicLists), phase: askedPhase ?? likely };
}
