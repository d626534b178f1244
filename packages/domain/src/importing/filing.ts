import { catalogueOf, type ChartCourse, type ChartPhotos, SITTING_MS } from '../course/catalogue';
import { currentEpisode, kindOf, suggestPhase } from '../course/episodes';
import { calendarDateOf, daysBetween } from '../dates';
import type { Phase } from '../fields';
import { MINUTE_MS } from '../limits';
import type { Episode } from '../records/episode';
import { firstCapturedAt, type Media } from '../records/media';
import { hasNoTime } from './capture-dates';
import { folderOf } from './formats';
import { type Findings, keptName } from './inspect';

/** A longer pause between two shots may hide a change of patient. */
export const GROUP_GAP_MS = 4 * MINUTE_MS;
/** A photo from longer before a procedure is not taken for its Pre photo. */
const LONGEST_WAIT_DAYS = 730;

export interface InspectedFile {
  path: string;
  findings: Findings;
}

const byName = new Intl.Collator('en', { numeric: true }).compare;
const timeOf = ({ findings }: InspectedFile): number => (findings.date ? Date.parse(findings.date.instant) : Infinity);

/** By time, and then by name, with IMG_9 before IMG_10. Files with no date come last. */
export const byTaking = (first: InspectedFile, second: InspectedFile): number =>
  timeOf(first) - timeOf(second) || byName(first.path, second.path);

/** Files of different lots never share a group. A card's numbered folders are one, as are those of a study. */
function lotOf({ path, findings }: InspectedFile): string {
  const day = findings.date ? calendarDateOf(findings.date.instant) : '';
  if (findings.kind === 'dicom') {
    const { patientId, patientName, birthDate } = findings.summary;
    return JSON.stringify([day, patientId, patientName, birthDate, !patientId && !patientName && folderOf(path)]);
  }
  return `${day} ${findings.kind} ${folderOf(path).replace(/(^|\/)\d{3}\w{5}\/$/, '$1')}`;
}

/** Splits files into what was probably made of one patient in one go, in order of time. */
export function groupFiles<File extends InspectedFile>(files: readonly File[]): File[][] {
  const groups: File[][] = [];
  const latest = new Map<string, File[]>();
  for (const file of [...files].sort(byTaking)) {
    const lot = lotOf(file);
    const group = latest.get(lot);
    const last = group?.at(-1);
    const isAfterPause = last && file.findings.kind === 'photo' && timeOf(file) - timeOf(last) > GROUP_GAP_MS;
    if (group && !isAfterPause) group.push(file);
    else {
      const started = [file];
      groups.push(started);
      latest.set(lot, started);
    }
  }
  return groups;
}

/** Finds the record that a file already has in a chart, also where that has been deleted or refiled since. */
export function twinFinder({
  media,
  deletedMedia = [],
  movedMedia = [],
}: ChartPhotos): (file: InspectedFile) => Media | undefined {
  const known = new Map<string, Media>();
  const nameAndTime = (name: string | null, instant: string): string => `${instant.slice(0, 19)} ${name}`;
  for (const record of [...movedMedia, ...deletedMedia, ...media]) {
    const { kind, sha256, sourceSha256, fileName, capturedAt } = record;
    known.set(sha256, record);
    if (sourceSha256) known.set(sourceSha256, record);
    // Release 0.1.0 kept no hash of the file that a photo was made from.
    else if (kind === 'photo' && fileName)
      known.set(nameAndTime(fileName, firstCapturedAt(record) ?? capturedAt), record);
  }
  return ({ path, findings: { sha256, date } }) =>
    known.get(sha256) ??
    (date && !hasNoTime(date.instant) ? known.get(nameAndTime(keptName(path), date.instant)) : undefined);
}

export type FiledEpisode = Pick<Episode, 'id' | 'title' | 'procedureDate' | 'kind'>;

interface Visit {
  date: string;
  time: number;
  episodeId: string;
  phase: Phase;
}

/** Suggests where one patient's groups belong. Note them in order of time, since each bears on those after it. */
export class ChartFiling {
  /** The chart's own, and those that this import begins. */
  readonly episodes: Episode[];
  private readonly visits: Visit[];

  constructor(private readonly chart: ChartCourse) {
    this.episodes = [...chart.episodes];
    this.visits = catalogueOf(chart).current.map(({ date, time, photo: { episodeId, phase } }) => ({
      ...{ date, time, episodeId, phase },
    }));
  }

  /** Null where files of this instant begin a new one. */
  episodeAt(instant: string): Episode | null {
    const date = calendarDateOf(instant);
    const sitting = this.nearest(this.visits, instant, SITTING_MS);
    const episodes = this.episodes.filter(({ id, procedureDate }) =>
      sitting ? id === sitting.episodeId : daysBetween(date, procedureDate) <= LONGEST_WAIT_DAYS,
    );
    return currentEpisode({ ...this.chart, episodes }, date);
  }

  /** The rest of a visit that is partly in has its phase. Only a procedure's own day can hold several. */
  phaseAt(instant: string, episode: FiledEpisode): Phase {
    const date = calendarDateOf(instant);
    const own = this.visits.filter(({ episodeId }) => episodeId === episode.id);
    const isProcedureDay = kindOf(episode) === 'procedure' && date === episode.procedureDate;
    const earlier = own.filter(({ time }) => time < Date.parse(instant));
    const sitting = this.nearest(own, instant, isProcedureDay ? GROUP_GAP_MS : Infinity);
    return sitting?.phase ?? suggestPhase(episode, earlier, date);
  }

  /** `phase` is null for a letter or an X-ray, which makes no later photo a follow-up. */
  note(instant: string, episode: FiledEpisode, phase: Phase | null): void {
    if (phase)
      this.visits.push({ date: calendarDateOf(instant), time: Date.parse(instant), episodeId: episode.id, phase });
    if (this.chart.episodes.some(({ id }) => id === episode.id)) return;
    // A new episode has no photos yet to keep it current, so the day of its creation stands for the latest.
    const begun = { clinicId: '', seq: 0, patientId: '', createdBy: '', ...episode, createdAt: instant };
    const at = this.episodes.findIndex(({ id }) => id === episode.id);
    this.episodes[at < 0 ? this.episodes.length : at] = begun;
  }

  private nearest(visits: readonly Visit[], instant: string, reachMs: number): Visit | undefined {
    const [date, time] = [calendarDateOf(instant), Date.parse(instant)];
    const away = (visit: Visit): number => Math.abs(visit.time - time);
    return visits
      .filter((visit) => visit.date === date && away(visit) <= reachMs)
      .sort((first, second) => away(first) - away(second))[0];
  }
}
