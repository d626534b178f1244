import { csvText } from '@clinic-photos/domain';
import type { Packing } from './contents';
import { otherRecords } from './history';
import type { PatientRecord } from './record';
import { nameOf } from './wording';

const RECORD_FORMAT = 1;
const TRAIL_COLUMNS = [
  'position',
  'at',
  'receivedAt',
  'action',
  'userName',
  'deviceLabel',
  'mrn',
  'targetType',
  'targetId',
  'userId',
  'deviceId',
  'id',
  'reason',
] as const;

export function trailCsv({ events }: PatientRecord): string {
  const rows = [TRAIL_COLUMNS, ...events.map((event) => TRAIL_COLUMNS.map((column) => event[column]))];
  return csvText(rows);
}

/** The chart for programs to read. A refile's reason and its other patient are left out, as they are someone else's. */
export function recordJson(record: PatientRecord, { paths, absences, stripped }: Packing): string {
  const { order, clinicName, patient, episodes } = record;
  const withPath = <Item extends { id: string }>(item: Item): Item => ({ ...item, path: paths.get(item.id) ?? null });
  const media = record.media.map((each) => ({
    ...withPath(each),
    absence: absences.get(each.id) ?? null,
    locationRemoved: stripped.has(each.id),
    patientChanges: each.patientChanges.map(({ by, at }) => ({ by, at })),
  }));
  const authors = new Set(record.events.flatMap(({ userId }) => userId ?? []));
  const contents = {
    format: RECORD_FORMAT,
    export: { id: order.id, at: order.at, by: order.by, annotations: order.annotations, clinicName },
    patient,
    episodes,
    media,
    movedAwayMediaIds: record.movedAway.map(({ id }) => id),
    annotations: record.annotations.map(withPath),
    comparisons: record.comparisons.map(withPath),
    filesInNeedsFiling: record.unfiledCount,
    /** Merges, conflicts, and every further type of record. */
    otherRecords: otherRecords(record),
    staff: [...authors].map((id) => ({ id, displayName: nameOf(record, id) })),
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}
