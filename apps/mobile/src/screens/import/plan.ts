import {
  bodySiteSchema,
  calendarDateOf,
  catalogueOf,
  ChartFiling,
  dateDoubt,
  derivedId,
  episodeDetailsSchema,
  findShotList,
  identityMismatch,
  isOptionalView,
  movedToDay,
  twinFinder,
} from '@clinic-photos/domain';
import type {
  Episode,
  FileDate,
  FiledEpisode,
  Findings,
  Media,
  Oriented,
  Patient,
  Phase,
  ShotView,
  SiteLabel,
  ViewList,
} from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { PickedFile } from '@/platform/file-picker';

export const NEW_EPISODE = 'new';

export interface Item extends Oriented {
  key: number;
  file: PickedFile;
  path: string;
  findings: Findings;
  isLeftOut?: boolean;
  /** Chosen by hand, and empty for none. The photos after it go on from there in the list. */
  viewId?: string;
}

/** Files of one patient and one visit. Whatever the doctor has not chosen is left undefined, and is suggested. */
export interface Group {
  key: string;
  items: readonly Item[];
  /** Empty until one is chosen. */
  patientId: string;
  /** For the files whose date is missing or doubted, or for all where none is. */
  day?: string;
  episodeId?: string;
  title?: string;
  procedureDate?: string;
  phase?: Phase;
  /** Empty for none. */
  listId?: string;
  site?: SiteLabel;
}

export interface Entry {
  item: Item;
  date: FileDate | null;
  doubt: string | null;
  view: ShotView | null;
  /** Its record, where it is in the chart already. */
  twin: Media | undefined;
  /** What a DICOM file says of its patient that is not true of this one. */
  mismatch: string | null;
}

export interface Filing {
  episode: FiledEpisode;
  /** The chart's, and those that earlier groups begin. */
  episodes: readonly Episode[];
  /** This group begins it. */
  isNewEpisode: boolean;
  phase: Phase;
  site: SiteLabel;
}

/** A group as it would be imported now. */
export interface Plan {
  group: Group;
  chart: Chart | undefined;
  patient: Patient | null;
  entries: Entry[];
  /** Those that are neither left out nor in the chart. */
  wanted: Entry[];
  /** The files that the group's date is asked for. */
  undated: Entry[];
  list: ViewList | undefined;
  /** Null until the patient and the dates are known. */
  filing: Filing | null;
  problems: Partial<Record<'patient' | 'day' | 'title' | 'procedureDate' | 'bodySite', string>>;
}

export const isReady = (plan: Plan): plan is Plan & { filing: Filing; patient: Patient } =>
  plan.wanted.length > 0 && !!plan.filing && !Object.values(plan.problems).some(Boolean);

export const photosOf = (entries: readonly Entry[]): Entry[] =>
  entries.filter(({ item }) => item.findings.kind === 'photo' && !item.isLeftOut);

export function listFits({ views }: ViewList, photos: number): boolean {
  return photos <= views.length && photos >= views.filter(({ id }) => !isOptionalView(id)).length;
}

type FindTwin = ReturnType<typeof twinFinder>;

function datedPlan(group: Group, chart: Chart | undefined, findTwin: FindTwin | undefined, now: number): Plan {
  const patient = chart?.patient && !chart.patient.deleted ? chart.patient : null;
  const entries = group.items.map((item): Entry => {
    const { findings } = item;
    return {
      item,
      date: findings.date,
      doubt: findings.date && dateDoubt(findings.date, patient, now),
      view: null,
      twin: findTwin?.(item),
      mismatch: patient && findings.kind === 'dicom' ? identityMismatch(findings.summary, patient) : null,
    };
  });
  const wanted = entries.filter(({ item, twin }) => !item.isLeftOut && !twin);
  const undated = wanted.filter(({ date, doubt }) => !date || doubt);
  const typed = group.day ? movedToDay(null, group.day) : null;
  const typedDoubt = typed && dateDoubt(typed, patient, now);
  const lacksDay = !typed && (undated.length > 0 || !!group.day);
  const day = typedDoubt ? `This date ${typedDoubt}` : lacksDay ? 'Enter the date' : undefined;
  if (group.day && !day) {
    for (const entry of undated.length > 0 ? undated : wanted) {
      Object.assign(entry, { date: movedToDay(entry.date, group.day), doubt: null });
    }
  }
  const problems = { patient: patient ? undefined : 'Choose the patient', day };
  return { group, chart, patient, entries, wanted, undated, list: undefined, filing: null, problems };
}

const startOf = ({ wanted, entries }: Plan): string | undefined => (wanted[0] ?? entries[0])?.date?.instant;

/** The one site that the episode has photos of, so that the new ones join its rows of the course. */
function onlySite(chart: Chart, episodeId: string): SiteLabel {
  const shots = catalogueOf(chart).current.filter(({ photo }) => photo.episodeId === episodeId);
  const [site, ...others] = new Set(shots.map((shot) => shot.site));
  return site && others.length === 0 ? { bodySite: site.name, side: site.side, siteId: site.record?.id } : {};
}

function file(plan: Plan, chart: Chart, suggestions: ChartFiling, instant: string): void {
  const { group, problems } = plan;
  const ownId = derivedId('import', group.key, chart.id);
  const episodes = [...suggestions.episodes];
  const chosenId = group.episodeId === NEW_EPISODE ? ownId : group.episodeId;
  const twinEpisodeId = plan.entries.find(({ twin }) => twin)?.twin?.episodeId;
  const known =
    episodes.find(({ id }) => id === (chosenId ?? twinEpisodeId)) ??
    (group.episodeId === NEW_EPISODE ? null : suggestions.episodeAt(instant));
  const episode: FiledEpisode = known ?? {
    id: ownId,
    title: group.title ?? 'Visit',
    kind: group.procedureDate ? 'procedure' : 'monitoring',
    procedureDate: group.procedureDate || calendarDateOf(instant),
  };
  const issues = known ? [] : (episodeDetailsSchema.safeParse(episode).error?.issues ?? []);
  for (const { path, message } of issues) problems[path[0] === 'title' ? 'title' : 'procedureDate'] = message;
  const phase = group.phase ?? suggestions.phaseAt(instant, episode);
  const site = group.site ?? (photosOf(plan.entries).length > 0 ? onlySite(chart, episode.id) : {});
  problems.bodySite = bodySiteSchema.safeParse(site.bodySite ?? '').error?.issues[0]?.message;
  plan.filing = { episode, episodes, isNewEpisode: !known, phase, site };
  if (isReady(plan)) suggestions.note(instant, episode, photosOf(plan.wanted).length > 0 ? phase : null);
}

/** A list is suggested only for as many photos as it has views. */
function listFor(
  { group, entries, chart, filing }: Plan,
  lists: readonly ViewList[],
  lastId?: string,
): ViewList | undefined {
  const photos = photosOf(entries);
  const chosenId = group.listId ?? photos.find(({ twin }) => twin?.shotListId)?.twin?.shotListId;
  if (typeof chosenId === 'string') return findShotList(chosenId, lists);
  const usedId = chart?.media
    .filter((each) => each.episodeId === filing?.episode.id && each.shotListId)
    .at(-1)?.shotListId;
  return [usedId, lastId]
    .map((id) => findShotList(id ?? '', lists))
    .find((list) => list && listFits(list, photos.length));
}

/** A photo that is in the chart already keeps its turn, so the rest of an interrupted set gets the right views. */
function giveViews(photos: readonly Entry[], { views }: ViewList): void {
  let next = 0;
  for (const entry of photos) {
    const viewId = entry.item.viewId ?? entry.twin?.view;
    if (viewId === '') continue;
    const chosen = views.findIndex(({ id }) => id === viewId);
    if (chosen >= 0) next = chosen;
    entry.view = views[next++] ?? null;
  }
}

export interface Surroundings {
  charts: ReadonlyMap<string, Chart>;
  clinicLists: readonly ViewList[];
  /** The list that was last chosen for any group. */
  lastListId?: string;
  now: number;
}

export function planGroups(groups: readonly Group[], { charts, clinicLists, lastListId, now }: Surroundings): Plan[] {
  const helpers = new Map(
    [...charts].map(([id, chart]) => [id, { findTwin: twinFinder(chart), suggestions: new ChartFiling(chart) }]),
  );
  const plans = groups.map((group) =>
    datedPlan(group, charts.get(group.patientId), helpers.get(group.patientId)?.findTwin, now),
  );
  const timeOf = (plan: Plan): number => Date.parse(startOf(plan) ?? '') || 0;
  for (const plan of [...plans].sort((first, second) => timeOf(first) - timeOf(second))) {
    const { chart, group, problems } = plan;
    const [instant, suggestions] = [startOf(plan), helpers.get(group.patientId)?.suggestions];
    if (chart && suggestions && instant && !problems.patient && !problems.day) file(plan, chart, suggestions, instant);
    plan.list = listFor(plan, clinicLists, lastListId);
    if (plan.list) giveViews(photosOf(plan.entries), plan.list);
  }
  return plans;
}
