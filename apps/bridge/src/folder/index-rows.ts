import { csvText, type CsvValue, FOLDER_INDEX_COLUMNS, kindOf, notesOf } from '@clinic-photos/domain';
import type { Charts, Kept } from '../charts';
import type { Slot } from './written-files';

type Row = Partial<Record<(typeof FOLDER_INDEX_COLUMNS)[number], CsvValue>>;

function episodeCells(episode: Kept<'episode'> | undefined): Row {
  if (!episode) return {};
  const { id, title, procedureDate } = episode;
  return { Episode: title, 'Episode kind': kindOf(episode), 'Episode date': procedureDate, 'Episode id': id };
}

/** One row for each file. An episode with no file has a row of its own, and so has a patient with no episode. */
export function indexOf(charts: Charts, chartId: string, pathOf: (slot: Slot) => string | undefined): string {
  const patient = charts.liveChart(chartId)?.patient;
  const files = charts
    .inChart('media', chartId)
    .sort(
      (first, second) =>
        Date.parse(first.capturedAt) - Date.parse(second.capturedAt) || (first.id < second.id ? -1 : 1),
    )
    .flatMap(({ id }): Row[] => {
      const [filing, path] = [charts.filingOf(id), pathOf({ ownerId: id, role: 'original' })];
      if (!filing || !path) return [];
      const { media, episode, view } = filing;
      return [
        {
          File: path,
          ...episodeCells(patient && episode),
          Kind: media.kind,
          Phase: media.phase,
          Site: media.bodySite,
          Side: media.side,
          View: view,
          'View id': media.view,
          'Captured at': media.capturedAt,
          Rotation: media.rotation ?? 0,
          Flipped: media.flipped ? 'yes' : '',
          'SHA-256': media.sha256,
          'Marked copy': pathOf({ ownerId: id, role: 'marked' }),
          Marks: notesOf(charts.marksOn(id)?.items ?? []).join('; '),
          'File id': id,
          'Retake of': media.retakeOf,
        },
      ];
    });
  const listed = new Set(files.map((row) => row['Episode id']));
  const empty = charts.inChart('episode', chartId).filter(({ id, deleted }) => patient && !deleted && !listed.has(id));
  const rows = [...files, ...empty.map(episodeCells)];
  const details: Row = {
    MRN: patient?.mrn,
    Name: patient?.fullName,
    'Date of birth': patient?.dob,
    Sex: patient?.sex,
    'Diagnosis code': patient?.diagnosisCode,
    Diagnosis: patient?.diagnosisTitle,
  };
  const cellsOf = (row: Row): CsvValue[] => FOLDER_INDEX_COLUMNS.map((column) => row[column] ?? details[column]);
  return csvText([FOLDER_INDEX_COLUMNS, ...(rows.length > 0 ? rows : [{}]).map(cellsOf)]);
}
