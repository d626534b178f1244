import {
  type Annotation,
  type AnyRecord,
  type Bundle,
  type Change,
  type ChangeType,
  chartIdOf,
  type Comparison,
  type Episode,
  type EvidenceSummary,
  isLost,
  type Media,
  type Patient,
  type RecordOf,
  type ShotList,
  type User,
} from '@clinic-photos/domain';
import { findEvents, type PlacedEvent } from '../audit/store';
import { selectDevices } from '../../accounts/devices/store';
import type { DeviceRow, Scope } from '../../../storage/db/schema';
import { chartIdsOf, readChart } from '../../charts/records/charts';
import { chartRecords, parseRecord, selectRecords } from '../../../storage/records/store';

export interface ExportOrder {
  id: string;
  at: string;
  by: string;
  annotations: boolean;
  /** An admin's export is encrypted, and also holds deleted files. */
  locked: boolean;
  /** Tells every time that a person reads in the export. */
  clock: Intl.DateTimeFormat;
}

/** One patient's chart and audit trail, each list oldest first. */
export interface PatientRecord {
  order: ExportOrder;
  clinicName: string;
  patient: Patient;
  episodes: Episode[];
  media: Media[];
  /** Once in this chart, and now another patient's. Their files never enter this export. */
  movedAway: Media[];
  annotations: Annotation[];
  comparisons: Comparison[];
  /** Every record of the chart, whatever its type. */
  changes: Change[];
  /** How many files wait in Needs filing with this patient suggested. */
  unfiledCount: number;
  /** Those of `media` that were deleted from Needs filing, and never entered the chart. */
  unfiledIds: Set<string>;
  events: PlacedEvent[];
  shotLists: ShotList[];
  staff: Map<string, User>;
  devices: Map<string, DeviceRow>;
}

export function isExported(media: Media, { locked }: Pick<ExportOrder, 'locked'>): boolean {
  return locked || !media.deleted;
}

/** The files in Needs filing that were sent for this chart, or under its MRN. */
async function unfiledMedia(scope: Scope, patientId: string): Promise<Record<'waiting' | 'deleted', Media[]>> {
  const chartIds = await chartIdsOf(scope, patientId);
  const isForChart = ({ status, suggestedPatientId }: Bundle): boolean =>
    status !== 'filed' && chartIds.includes(suggestedPatientId ?? '');
  const media: Media[] = [];
  for (const { id } of (await clinicRecords(scope, 'bundle')).filter(isForChart)) {
    media.push(...(await chartRecords(scope, 'media', id)));
  }
  return { waiting: media.filter(({ deleted }) => !deleted), deleted: media.filter(({ deleted }) => deleted) };
}

export async function summarise(scope: Scope, patient: Patient, locked: boolean): Promise<EvidenceSummary> {
  const unfiled = await unfiledMedia(scope, patient.id);
  const everything = [...(await chartRecords(scope, 'media', patient.id)), ...unfiled.deleted];
  const media = everything.filter((each) => isExported(each, { locked }));
  const stored = media.filter(({ uploadState }) => uploadState === 'stored');
  const lostFiles = media.filter(isLost).length;
  return {
    patientId: patient.id,
    mrn: patient.mrn,
    files: stored.length,
    bytes: stored.reduce((sum, { bytes }) => sum + bytes, 0),
    awaitedFiles: media.length - stored.length - lostFiles,
    unfiledFiles: unfiled.waiting.length,
    lostFiles,
  };
}

/** A refile's reason and its other chart may name another patient, so they stay out of this one's record. */
function withoutOthers<Item extends AnyRecord>(record: Item): Item {
  const edits = record.edits?.filter(({ to }) => !('patientId' in to));
  return { ...record, edits, formerChartIds: undefined, proof: undefined };
}

/** The same goes for a conflict about which chart a record belongs in. */
function isOwnBusiness({ type, record }: Change, { annotations }: ExportOrder): boolean {
  if (type !== 'conflict') return true;
  const { proposed, current, targetType } = record;
  const namesChart = 'patientId' in current.values || 'intoPatientId' in proposed.values;
  return !namesChart && (annotations || targetType !== 'annotation');
}

function inOrder<Item>(items: Item[], timeOf: (item: Item) => string): Item[] {
  return items.sort((first, second) => Date.parse(timeOf(first)) - Date.parse(timeOf(second)));
}

async function clinicRecords<Type extends ChangeType>(scope: Scope, type: Type): Promise<RecordOf<Type>[]> {
  return (await selectRecords(scope).select('body').where('type', '=', type).execute()).map(parseRecord<Type>);
}

export async function readRecord(scope: Scope, patient: Patient, order: ExportOrder): Promise<PatientRecord> {
  const changes = (await readChart(scope, patient.id))
    .map((row) => ({ type: row.type, record: withoutOthers(parseRecord(row)) }) as Change)
    .filter((change) => isOwnBusiness(change, order));
  const allOf = <Type extends ChangeType>(type: Type): RecordOf<Type>[] =>
    changes.flatMap((change) => (change.type === type ? (change.record as RecordOf<Type>) : []));
  const unfiled = await unfiledMedia(scope, patient.id);
  const unfiledIds = new Set([...unfiled.waiting, ...unfiled.deleted].map(({ id }) => id));
  const everHeld = allOf('media').filter(({ id }) => !unfiledIds.has(id));
  const media = inOrder(
    [...everHeld.filter(({ patientId }) => patientId === patient.id), ...unfiled.deleted.map(withoutOthers)],
    ({ capturedAt }) => capturedAt,
  );
  const bundleIds = new Set(unfiled.deleted.map(({ patientId }) => patientId));
  const chartIds = [...(await chartIdsOf(scope, patient.id)), ...bundleIds];
  const annotated = new Set(media.filter((each) => order.annotations && isExported(each, order)).map(({ id }) => id));
  const events = await findEvents(scope, { chartIds, downloads: true });
  const clinic = scope.db.selectFrom('clinics').select('name').where('id', '=', scope.clinicId);
  return {
    order,
    clinicName: (await clinic.executeTakeFirstOrThrow()).name,
    patient: withoutOthers(patient),
    changes: changes.filter(({ type, record }) => chartIdOf(type, record) === patient.id),
    unfiledCount: unfiled.waiting.length,
    unfiledIds,
    episodes: inOrder(allOf('episode'), ({ procedureDate }) => procedureDate),
    media,
    movedAway: everHeld.filter(({ patientId }) => patientId !== patient.id),
    annotations: allOf('annotation')
      .filter(({ mediaId }) => annotated.has(mediaId))
      .sort((first, second) => first.version - second.version),
    comparisons: inOrder(allOf('comparison'), ({ createdAt }) => createdAt),
    events: events.reverse().map((event) => (event.action === 'refile' ? { ...event, reason: null } : event)),
    shotLists: await clinicRecords(scope, 'shotList'),
    staff: new Map((await clinicRecords(scope, 'user')).map((user) => [user.id, user])),
    devices: new Map((await selectDevices(scope).execute()).map((device) => [device.id, device])),
  };
}
