import { calendarDateOf } from '../dates';
import { notFound, Refusal, wrongPatient } from '../errors';
import type { Bundle, BundleReason, HeldWork } from '../records/bundle';
import type { Draft } from '../records/definition';
import type { Episode } from '../records/episode';
import type { Media } from '../records/media';
import type { Patient } from '../records/patient';
import { derivedId, type Intake, type Ledger } from './ledger';

/** Every device keeps bundles in memory, so a long hand-over goes on in a further one. */
const MAX_HELD_WORK = 200;

/** A chart belongs to a patient, or to a bundle while the patient is not known. */
export function chartExists(ledger: Ledger, id: string): boolean {
  return (['patient', 'bundle', 'patientAlias'] as const).some((type) => ledger.find(type, id));
}

export function getPatient(ledger: Ledger, id: string): Patient {
  return ledger.get('patient', ledger.resolveChartId(id));
}

/** Nothing is moved into a deleted patient's chart, where no doctor would see it. */
export function requireShown(patient: Patient | undefined): void {
  if (patient?.deleted) throw new Refusal(409, 'patient_deleted', 'This patient has been deleted. Restore them first');
}

export function holdsEpisode(ledger: Ledger, chartId: string, episodeId: string): boolean {
  if (ledger.find('episode', episodeId)?.patientId === chartId) return true;
  return ledger.find('bundle', chartId)?.borrowedEpisodes.some(({ id }) => id === episodeId) ?? false;
}

export function requireEpisodeIn(ledger: Ledger, chartId: string, episodeId: string): void {
  if (holdsEpisode(ledger, chartId, episodeId)) return;
  ledger.get('episode', episodeId);
  if (!chartExists(ledger, chartId)) throw notFound('patient');
  throw wrongPatient('This episode belongs to another patient', 'episodeId');
}

/** Whether a record in the first chart is in the second, or waits in Needs filing to join it. */
export function isBoundFor(ledger: Ledger, chartId: string, otherId: string): boolean {
  const resolvedId = ledger.resolveChartId(otherId);
  if (chartId === resolvedId) return true;
  const suggestedId = ledger.find('bundle', chartId)?.suggestedPatientId;
  return Boolean(suggestedId && ledger.resolveChartId(suggestedId) === resolvedId);
}

type BundleStart = Pick<Bundle, 'id' | 'reason'> & Partial<Pick<Bundle, 'typedPatient' | 'suggestedPatientId'>>;

export function draftBundle(ledger: Ledger, start: BundleStart): Draft<'bundle'> {
  const empty = { typedPatient: null, suggestedPatientId: null, borrowedEpisodes: [] };
  return { ...empty, ...start, ...ledger.authorship, deviceId: ledger.occasion.deviceId, status: 'open' };
}

/** A deleted bundle comes back with what arrives later, since nobody has seen that. */
export function reopened(ledger: Ledger, bundle: Bundle): Bundle {
  return bundle.status === 'open' ? bundle : ledger.save('bundle', { ...bundle, status: 'open' });
}

/** Reopening a deleted bundle must not bring back held work that a doctor has turned down. */
function takesMore({ status, heldWork = [] }: Bundle): boolean {
  return status === 'open' ? heldWork.length < MAX_HELD_WORK : status === 'deleted' && heldWork.length === 0;
}

/** The one bundle that holds what this sender has for a chart. Once it is filed, the next takes its place. */
export function holdingBundle(ledger: Ledger, reason: BundleReason, chartId: string): Bundle {
  const { deviceId, userId } = ledger.occasion;
  for (let turn = 0; ; turn++) {
    const id = derivedId(deviceId, userId, chartId, turn);
    const bundle = ledger.find('bundle', id);
    if (bundle && takesMore(bundle)) return reopened(ledger, bundle);
    if (chartExists(ledger, id)) continue;
    return ledger.create('bundle', id, [], () => draftBundle(ledger, { id, reason, suggestedPatientId: chartId }));
  }
}

/** Where new work for the named chart goes: there, or to a bundle where it would otherwise be hidden or unchecked. */
export function chartForNewWork(ledger: Ledger, namedId: string, intake: Intake = ledger.occasion.intake): string {
  const { handOver, queued, unsent } = intake;
  const chartId = ledger.resolveChartId(namedId);
  const patient = ledger.find('patient', chartId);
  if (unsent || (patient && !patient.deleted && !handOver)) return chartId;
  const bundle = ledger.find('bundle', chartId);
  const mayAdd = bundle && (!handOver || (bundle.deviceId === ledger.occasion.deviceId && takesMore(bundle)));
  if (mayAdd) return reopened(ledger, bundle).id;
  if (!patient && !bundle && !queued) throw notFound('patient');
  return holdingBundle(ledger, handOver ?? (patient ? 'deleted_patient' : 'unknown_patient'), chartId).id;
}

export function noteHeldWork(ledger: Ledger, bundleId: string, work: HeldWork): void {
  const bundle = ledger.get('bundle', bundleId);
  ledger.save('bundle', { ...bundle, heldWork: [...(bundle.heldWork ?? []), work] });
}

/** Where work on a photo goes: to its chart, unless the work is handed over and that chart is not the sender's bundle. */
export function chartForAddition(ledger: Ledger, photoChartId: string, work: HeldWork): string {
  const chartId = ledger.occasion.intake.handOver ? chartForNewWork(ledger, photoChartId) : photoChartId;
  if (chartId !== photoChartId) noteHeldWork(ledger, chartId, work);
  return chartId;
}

/** A bundle that only held files for a chart has nothing left to file once they are refiled. */
export function closeIfEmptied(ledger: Ledger, chartId: string): void {
  const bundle = ledger.find('bundle', chartId);
  if (bundle?.status !== 'open' || !bundle.suggestedPatientId || bundle.typedPatient || bundle.heldWork?.length) return;
  if (ledger.inChart('media', chartId).length + ledger.inChart('episode', chartId).length > 0) return;
  ledger.save('bundle', { ...bundle, status: 'deleted' });
}

type Filing = Pick<Media, 'patientId' | 'episodeId' | 'capturedAt'>;

export function borrowEpisode(ledger: Ledger, bundleId: string, { episodeId, capturedAt }: Filing): void {
  const bundle = ledger.find('bundle', bundleId);
  if (!bundle || holdsEpisode(ledger, bundleId, episodeId)) return;
  const episode: Episode = ledger.find('episode', episodeId) ?? {
    id: episodeId,
    clinicId: ledger.occasion.clinicId,
    seq: 0,
    ...ledger.authorship,
    patientId: bundleId,
    title: 'Unnamed episode',
    procedureDate: calendarDateOf(capturedAt),
  };
  ledger.save('bundle', { ...bundle, borrowedEpisodes: [...bundle.borrowedEpisodes, episode] });
}

/** A file enters a patient's chart only where both its patient and its episode lead there. */
export function chartForNewFile(ledger: Ledger, file: Filing, intake: Intake = ledger.occasion.intake): string {
  const chartId = chartForNewWork(ledger, file.patientId, intake);
  if (intake.unsent || holdsEpisode(ledger, chartId, file.episodeId)) return chartId;
  if (!intake.queued) requireEpisodeIn(ledger, ledger.resolveChartId(file.patientId), file.episodeId);
  const bundle = ledger.find('bundle', chartId) ?? holdingBundle(ledger, 'unknown_patient', chartId);
  borrowEpisode(ledger, bundle.id, file);
  return bundle.id;
}

/** A chart's files, by whether the doctor who is deleting it had them on their device. */
export function mediaBySight(
  ledger: Ledger,
  chartId: string,
  seenMediaIds: readonly string[] | undefined,
): Record<'seen' | 'unseen', Media[]> {
  const shown = ledger.inChart('media', chartId).filter((media) => !media.deleted);
  const seenIds = new Set(seenMediaIds ?? shown.map(({ id }) => id));
  return { seen: shown.filter(({ id }) => seenIds.has(id)), unseen: shown.filter(({ id }) => !seenIds.has(id)) };
}
