import type {
  Annotation,
  ChangeType,
  Comparison,
  Episode,
  EvidenceSummary,
  Media,
  Patient,
  RecordOf,
  ShotList,
  User,
} from '@clinic-photos/domain';
import { findEvents, type PlacedEvent } from '../audit/store';
import type { Scope } from '../../../storage/db/schema';
import { chartIdsOf, readChart } from '../../charts/records/charts';
import { chartRecords, parseRecord, selectRecords } from '../../../storage/records/store';

export interface ExportOrder {
  id: string;
  at: string;
  by: string;
  annotations: boolean;
  /** An admin's export is encrypted, and also holds deleted files. */
  locked: boolean;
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
  events: PlacedEvent[];
  shotLists: ShotList[];
  staff: Map<string, User>;
}

export function isExported(media: Media, { locked }: Pick<ExportOrder, 'locked'>): boolean {
  return locked || !media.deleted;
}

export async function summarise(scope: Scope, patient: Patient, locked: boolean): Promise<EvidenceSummary> {
  const media = (await chartRecords(scope, 'media', patient.id)).filter((each) => isExported(each, { locked }));
  const stored = media.filter(({ uploadState }) => uploadState === 'stored');
  return {
    patientId: patient.id,
    mrn: patient.mrn,
    files: stored.length,
    bytes: stored.reduce((sum, { bytes }) => sum + bytes, 0),
    awaitedFiles: media.length - stored.length,
  };
}

function inOrder<Item>(items: Item[], timeOf: (item: Item) => string): Item[] {
  return items.sort((first, second) => Date.parse(timeOf(first)) - Date.parse(timeOf(second)));
}

async function clinicRecords<Type extends ChangeType>(scope: Scope, type: Type): Promise<RecordOf<Type>[]> {
  return (await selectRecords(scope).select('body').where('type', '=', type).execute()).map(parseRecord<Type>);
}

export async function readRecord(scope: Scope, patient: Patient, order: ExportOrder): Promise<PatientRecord> {
  const rows = await readChart(scope, patient.id);
  const allOf = <Type extends ChangeType>(type: Type): RecordOf<Type>[] =>
    rows.filter((row) => row.type === type).map(parseRecord<Type>);
  const everHeld = inOrder(allOf('media'), ({ capturedAt }) => capturedAt);
  const media = everHeld.filter(({ patientId }) => patientId === patient.id);
  const annotated = new Set(media.filter((each) => order.annotations && isExported(each, order)).map(({ id }) => id));
  const events = await findEvents(scope, { chartIds: await chartIdsOf(scope, patient.id), downloads: true });
  const clinic = scope.db.selectFrom('clinics').select('name').where('id', '=', scope.clinicId);
  return {
    order,
    clinicName: (await clinic.executeTakeFirstOrThrow()).name,
    patient,
    episodes: inOrder(allOf('episode'), ({ procedureDate }) => procedureDate),
    media,
    movedAway: everHeld.filter(({ patientId }) => patientId !== patient.id),
    annotations: allOf('annotation')
      .filter(({ mediaId }) => annotated.has(mediaId))
      .sort((first, second) => first.version - second.version),
    comparisons: inOrder(allOf('comparison'), ({ createdAt }) => createdAt),
    events: events.reverse(),
    shotLists: await clinicRecords(scope, 'shotList'),
    staff: new Map((await clinicRecords(scope, 'user')).map((user) => [user.id, user])),
  };
}
