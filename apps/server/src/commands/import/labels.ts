import { stat } from 'node:fs/promises';
import {
  BUILT_IN_SHOT_LISTS,
  calendarDateOf,
  type ChartCourse,
  ChartFiling,
  dateDoubt,
  derivedId,
  type FiledEpisode,
  groupBy,
  groupFiles,
  identityMismatch,
  type InspectedFile,
  instantSpacer,
  isSameName,
  localInstant,
  type Media,
  type Patient,
  type Values,
} from '@clinic-photos/domain';
import type { DiskFile } from './develop';
import { episodeFolderOf, type IndexRow, phaseInPath } from './folders';

const LOOSE_FILES_TITLE = 'Imported';
const MAX_TITLE_LENGTH = 120;

export interface PhotoOptions {
  fileTimes?: boolean;
  otherIds?: boolean;
}

export interface FoundFile extends InspectedFile {
  file: DiskFile;
  /** Its line in the bridge's index. */
  row: IndexRow | undefined;
  twin: Media | undefined;
}

export interface Labelled {
  found: FoundFile;
  episode: FiledEpisode;
  /** Checked by the operation's own schema. */
  labels: Values;
}

/** The same in every run, so that even two at once add nothing twice. */
export const mediaIdOf = (patientId: string, { findings, twin }: FoundFile): string =>
  twin?.id ?? derivedId('import', patientId, findings.sha256);

/** What the app would ask about a file. Nobody can answer here, so it is left out. */
export async function questionOn(found: FoundFile, patient: Patient, options: PhotoOptions): Promise<string | null> {
  const { findings, file, row } = found;
  if (row) return null;
  if (findings.kind === 'dicom') {
    const { summary } = findings;
    const isNamed = options.otherIds && (summary.patientName ?? summary.birthDate);
    const mismatch = identityMismatch(isNamed ? { ...summary, patientId: null } : summary, patient);
    if (mismatch) return `This may be another patient’s: it has ${mismatch}. Import it in the app if it is right.`;
  }
  if (!findings.date && options.fileTimes) {
    findings.date = { instant: localInstant((await stat(file.place)).mtime.getTime()), source: 'saved' };
  }
  const remedy = 'Put the date in its name or its folder’s, as in 2026-05-12';
  if (!findings.date) return `Nothing says when it was made. ${remedy}, or give --file-times.`;
  const doubt = dateDoubt(findings.date, patient, Date.now());
  return doubt && `Its date, ${calendarDateOf(findings.date.instant)}, ${doubt}. ${remedy}, or import it in the app.`;
}

export function episodeOfRow(row: IndexRow, patientId: string, { episodes }: ChartCourse): FiledEpisode {
  const id = derivedId('import', patientId, row['Episode id']);
  const [title, procedureDate] = [row.Episode, row['Episode date']];
  return (
    episodes.find((each) => [id, row['Episode id']].includes(each.id)) ??
    episodes.find((each) => each.title === title && each.procedureDate === procedureDate) ?? {
      ...{ id, title, procedureDate },
      kind: row['Episode kind'] as FiledEpisode['kind'],
    }
  );
}

/** The labels that the bridge's index gives its files. */
export function labelsFromIndex(files: readonly FoundFile[], patientId: string, chart: ChartCourse): Labelled[] {
  const listed = files.flatMap((found) => (found.row ? { found, row: found.row } : []));
  const newIds = new Map(listed.map(({ found, row }) => [row['File id'], mediaIdOf(patientId, found)]));
  const sittings = groupBy(listed, ({ row }) => [row['Episode id'], row['Captured at'].slice(0, 10), row.Site].join());
  return [...sittings.values()].flatMap((sitting) =>
    sitting.map(({ found, row }) => {
      const has = (list: (typeof BUILT_IN_SHOT_LISTS)[number], view: string): boolean =>
        list.views.some(({ id }) => id === view);
      const lists = BUILT_IN_SHOT_LISTS.filter((list) => has(list, row['View id']));
      const list = lists.find((each) => sitting.every((other) => has(each, other.row['View id']))) ?? lists[0];
      const labels = {
        ...{ phase: row.Phase, capturedAt: row['Captured at'], bodySite: row.Site, side: row.Side || null },
        ...{ view: row['View id'] || null, shotListId: list?.id, retakeOf: newIds.get(row['Retake of']) },
        ...{ rotation: Number(row.Rotation), flipped: row.Flipped === 'yes' },
      };
      return { found, labels, episode: episodeOfRow(row, patientId, chart) };
    }),
  );
}

/** A sub-folder says nothing sure of a procedure's date, so its episode is monitoring until a doctor gives it one. */
export function labelsFromFolders(files: readonly FoundFile[], patientId: string, chart: ChartCourse): Labelled[] {
  const filing = new ChartFiling(chart);
  const spaced = instantSpacer();
  // A doctor may have renamed or merged a folder's episode since the last run.
  const earlier = new Map(files.flatMap(({ path, twin }) => (twin ? [[episodeFolderOf(path), twin.episodeId]] : [])));
  return groupFiles(files.filter(({ row }) => !row)).flatMap((group) =>
    group.map((found) => {
      const { instant = '', source } = found.findings.date ?? {};
      const folder = episodeFolderOf(found.path);
      const title = [...(folder.trim() || LOOSE_FILES_TITLE)].slice(0, MAX_TITLE_LENGTH).join('');
      const id = derivedId('import', patientId, folder);
      const episode =
        (folder ? filing.episodes.find((each) => each.id === earlier.get(folder)) : filing.episodeAt(instant)) ??
        filing.episodes.find((each) => each.id === id || isSameName(each.title, title)) ??
        ({ id, title, kind: 'monitoring', procedureDate: calendarDateOf(instant) } as const);
      const phase = phaseInPath(found.path) ?? filing.phaseAt(instant, episode);
      filing.note(instant, episode, found.findings.kind === 'photo' ? phase : null);
      return { found, episode, labels: { phase, capturedAt: spaced(instant), dateSource: source } };
    }),
  );
}
