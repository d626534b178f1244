import {
  type Bundle,
  type BundleReason,
  calendarDateOf,
  type Episode,
  type HeldWork,
  type Media,
} from '@clinic-photos/domain';
import { hashSecret } from '../../../storage/crypto/keyring';
import { notFound } from '../../../runtime/errors';
import { authorship } from '../records/authorship';
import { chartExists, holdsEpisode, requireEpisodeIn, resolveChartId } from '../records/charts';
import {
  createOnce,
  type Draft,
  findRecord,
  getRecord,
  saveRecord,
  selectRecords,
} from '../../../storage/records/store';
import type { Intake } from '../../accounts/access';
import type { StaffWrite } from '../../../storage/writes/write';

/** Every device keeps bundles in memory, so a long hand-over goes on in a further one. */
const MAX_HELD_WORK = 200;

type BundleStart = Pick<Bundle, 'id' | 'reason'> & Partial<Pick<Bundle, 'typedPatient' | 'suggestedPatientId'>>;

export function draftBundle(write: StaffWrite, start: BundleStart): Draft<'bundle'> {
  const empty = { typedPatient: null, suggestedPatientId: null, borrowedEpisodes: [] };
  return { ...empty, ...start, ...authorship(write), deviceId: write.actor.deviceId, status: 'open' };
}

/** A deleted bundle comes back with what arrives later, since nobody has seen that. */
export async function reopened(write: StaffWrite, bundle: Bundle): Promise<Bundle> {
  return bundle.status === 'open' ? bundle : saveRecord(write, 'bundle', { ...bundle, status: 'open' });
}

/** Reopening a deleted bundle must not bring back held work that a doctor has turned down. */
function takesMore({ status, heldWork = [] }: Bundle): boolean {
  return status === 'open' ? heldWork.length < MAX_HELD_WORK : status === 'deleted' && heldWork.length === 0;
}

/** The one bundle that holds what this sender has for a chart. Once it is filed, the next takes its place. */
export async function holdingBundle(write: StaffWrite, reason: BundleReason, chartId: string): Promise<Bundle> {
  for (let turn = 0; ; turn++) {
    const digest = hashSecret([write.actor.deviceId, write.actor.userId, chartId, turn].join(' '));
    const id = digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
    const bundle = await findRecord(write, 'bundle', id);
    if (bundle && takesMore(bundle)) return reopened(write, bundle);
    if (await chartExists(write, id)) continue;
    return createOnce(write, {
      type: 'bundle',
      id,
      build: () => draftBundle(write, { id, reason, suggestedPatientId: chartId }),
    });
  }
}

function mayAddTo(write: StaffWrite, { handOver }: Intake, bundle: Bundle): boolean {
  return !handOver || (bundle.deviceId === write.actor.deviceId && takesMore(bundle));
}

/** Where new work for the named chart goes: there, or to a bundle where it would otherwise be hidden or unchecked. */
export async function chartForNewWork(write: StaffWrite, intake: Intake, namedId: string): Promise<string> {
  const chartId = await resolveChartId(write, namedId);
  const patient = await findRecord(write, 'patient', chartId);
  if (patient && !patient.deleted && !intake.handOver) return chartId;
  const bundle = await findRecord(write, 'bundle', chartId);
  if (bundle && mayAddTo(write, intake, bundle)) return (await reopened(write, bundle)).id;
  if (!patient && !bundle && !intake.queued) throw notFound('patient');
  return (await holdingBundle(write, intake.handOver ?? (patient ? 'deleted_patient' : 'unknown_patient'), chartId)).id;
}

export async function noteHeldWork(write: StaffWrite, bundleId: string, work: HeldWork): Promise<void> {
  const bundle = await getRecord(write, 'bundle', bundleId);
  await saveRecord(write, 'bundle', { ...bundle, heldWork: [...(bundle.heldWork ?? []), work] });
}

/** Where an annotation or a comparison goes: to its photo's chart, unless it is handed over and that chart is not the sender's bundle. */
export async function chartForAddition(
  write: StaffWrite,
  intake: Intake,
  photoChartId: string,
  work: HeldWork,
): Promise<string> {
  const chartId = intake.handOver ? await chartForNewWork(write, intake, photoChartId) : photoChartId;
  if (chartId !== photoChartId) await noteHeldWork(write, chartId, work);
  return chartId;
}

/** A bundle that only held files for a chart has nothing left to file once they are refiled. */
export async function closeIfEmptied(write: StaffWrite, chartId: string): Promise<void> {
  const bundle = await findRecord(write, 'bundle', chartId);
  if (!bundle?.suggestedPatientId || bundle.typedPatient || bundle.heldWork?.length) return;
  const left = await selectRecords(write)
    .select('id')
    .where('chartId', '=', chartId)
    .where('type', 'in', ['media', 'episode'])
    .limit(1)
    .execute();
  if (left.length === 0) await saveRecord(write, 'bundle', { ...bundle, status: 'deleted' });
}

type Filing = Pick<Media, 'patientId' | 'episodeId' | 'capturedAt'>;

export async function borrowEpisode(
  write: StaffWrite,
  bundleId: string,
  { episodeId, capturedAt }: Filing,
): Promise<void> {
  const bundle = await findRecord(write, 'bundle', bundleId);
  if (!bundle || (await holdsEpisode(write, bundleId, episodeId))) return;
  const episode: Episode = (await findRecord(write, 'episode', episodeId)) ?? {
    id: episodeId,
    clinicId: write.clinicId,
    seq: 0,
    ...authorship(write),
    patientId: bundleId,
    title: 'Unnamed episode',
    procedureDate: calendarDateOf(capturedAt),
  };
  await saveRecord(write, 'bundle', { ...bundle, borrowedEpisodes: [...bundle.borrowedEpisodes, episode] });
}

/** A file enters a patient's chart only where both its patient and its episode lead there. */
export async function chartForNewFile(write: StaffWrite, intake: Intake, file: Filing): Promise<string> {
  const chartId = await chartForNewWork(write, intake, file.patientId);
  if (await holdsEpisode(write, chartId, file.episodeId)) return chartId;
  if (!intake.queued) await requireEpisodeIn(write, await resolveChartId(write, file.patientId), file.episodeId);
  const bundle =
    (await findRecord(write, 'bundle', chartId)) ?? (await holdingBundle(write, 'unknown_patient', chartId));
  await borrowEpisode(write, bundle.id, file);
  return bundle.id;
}
