import {
  type Annotation,
  type Bundle,
  type Change,
  type Comparison,
  type Episode,
  HELD_VERSION,
  type Media,
  type Patient,
  type PatientAlias,
  type User,
} from '@clinic-photos/domain';
import { annotationVersions } from '../annotations/versions';
import { chartForNewWork } from '../bundles/intake';
import { hostPhoto } from '../comparisons/service';
import { Refusal } from '../../../runtime/errors';
import type { FileVault } from '../../files/vault';
import { divertPatient } from '../patients/arrival';
import { findPatientIdByMrn, indexPatient } from '../patients/store';
import { chartExists, holdsEpisode, resolveChartId } from '../records/charts';
import { joinCharts } from '../records/join';
import { ANY_ORIGIN, findRecord } from '../../../storage/records/store';
import { findAccountByEmail, saveAccount } from '../../accounts/staff/store';
import type { StaffWrite } from '../../../storage/writes/write';
import { clinicHistory, type Cursor, isStale } from './cursor';
import { isNewer, RECOVERY, saveRecovered } from './recovered';
import { recoverMedia } from './recover-media';

/** A lost account comes back deactivated and with no password, so that its work keeps its author's name. */
async function recoverUser(write: StaffWrite, { id, email, displayName, role }: User): Promise<void> {
  if (await findRecord(write, 'user', id)) return;
  const freeEmail = (await findAccountByEmail(write.db, email)) ? `${id}@recovered.invalid` : email;
  const closed = { active: 0, passwordHash: null, passwordResetAt: null } as const;
  await saveAccount(write, { clinicId: write.clinicId, id, email: freeEmail, displayName, role, ...closed });
  await write.audit('restore', 'user', id);
}

async function recoverPatient(write: StaffWrite, lost: Patient): Promise<void> {
  if ((await resolveChartId(write, lost.id)) !== lost.id) return;
  const held = await findRecord(write, 'patient', lost.id);
  if (!held && ((await chartExists(write, lost.id)) || (await divertPatient(write, lost, ANY_ORIGIN)))) return;
  if (held && held.updatedAt >= lost.updatedAt) return;
  const patient = { ...lost, lastMediaAt: held?.lastMediaAt ?? null };
  if (held) {
    if (await findPatientIdByMrn(write, lost.mrn)) patient.mrn = held.mrn;
    // A deletion is not repeated over photos that have arrived since.
    if (lost.deleted && held.lastMediaAt !== lost.lastMediaAt)
      Object.assign(patient, { deleted: held.deleted, deleteReason: held.deleteReason });
  }
  await indexPatient(write, patient);
  await saveRecovered(write, 'patient', patient, patient.id);
}

async function recoverBundle(write: StaffWrite, lost: Bundle): Promise<void> {
  const held = await findRecord(write, 'bundle', lost.id);
  const known = new Set(held?.heldWork?.map(({ id }) => id));
  const lostWork = lost.heldWork?.filter(({ id }) => !known.has(id)) ?? [];
  if (held && lostWork.length > 0) {
    return saveRecovered(write, 'bundle', { ...held, heldWork: [...(held.heldWork ?? []), ...lostWork] }, lost.id);
  }
  if (await chartExists(write, lost.id)) return;
  // Its alias files it again.
  await saveRecovered(write, 'bundle', { ...lost, status: lost.status === 'deleted' ? 'deleted' : 'open' }, lost.id);
}

async function recoverAlias(write: StaffWrite, { id, patientId }: PatientAlias): Promise<void> {
  const into = await findRecord(write, 'patient', await resolveChartId(write, patientId));
  if (into && !into.deleted && into.id !== id && (await resolveChartId(write, id)) === id)
    await joinCharts(write, id, into.id);
}

async function recoverEpisode(write: StaffWrite, lost: Episode): Promise<void> {
  const held = await findRecord(write, 'episode', lost.id);
  if (held && !isNewer(lost, held)) return;
  const chartId = held?.patientId ?? (await resolveChartId(write, lost.patientId));
  const patientId = (await chartExists(write, chartId)) ? chartId : await chartForNewWork(write, RECOVERY, chartId);
  await saveRecovered(write, 'episode', { ...lost, patientId }, patientId);
}

/** Held work goes back to its bundle for as long as nobody has filed that. */
async function isStillHeld(write: StaffWrite, { id, patientId }: Annotation | Comparison): Promise<boolean> {
  const bundle = await findRecord(write, 'bundle', patientId);
  return bundle?.status !== 'filed' && (bundle?.heldWork?.some((work) => work.id === id) ?? false);
}

async function recoverAnnotation(write: StaffWrite, lost: Annotation): Promise<void> {
  const media = await findRecord(write, 'media', lost.mediaId);
  if (!media || (await findRecord(write, 'annotation', lost.id))) return;
  if (await isStillHeld(write, lost)) return saveRecovered(write, 'annotation', lost, lost.patientId);
  const taken = [HELD_VERSION, ...(await annotationVersions(write, media))];
  const version = taken.includes(lost.version) ? Math.max(...taken) + 1 : lost.version;
  await saveRecovered(write, 'annotation', { ...lost, patientId: media.patientId, version }, media.patientId);
}

async function recoverComparison(write: StaffWrite, lost: Comparison): Promise<void> {
  const before = await findRecord(write, 'media', lost.beforeMediaId);
  const after = await findRecord(write, 'media', lost.afterMediaId);
  if (!before || !after || (await findRecord(write, 'comparison', lost.id))) return;
  if (await isStillHeld(write, lost)) return saveRecovered(write, 'comparison', lost, lost.patientId);
  const host = await hostPhoto(write, before, after);
  const { patientId, episodeId: photoEpisodeId }: Media = host ?? after;
  const episodeId = (await holdsEpisode(write, patientId, lost.episodeId)) ? lost.episodeId : photoEpisodeId;
  await saveRecovered(
    write,
    'comparison',
    { ...lost, patientId, episodeId, withdrawn: lost.withdrawn || !host },
    patientId,
  );
}

async function recoverRecord(write: StaffWrite, vault: FileVault, { type, record }: Change): Promise<void> {
  switch (type) {
    case 'user':
      return recoverUser(write, record);
    case 'patient':
      return recoverPatient(write, record);
    case 'bundle':
      return recoverBundle(write, record);
    case 'patientAlias':
      return recoverAlias(write, record);
    case 'shotList':
      return (await findRecord(write, type, record.id)) ? undefined : saveRecovered(write, type, record);
    case 'episode':
      return recoverEpisode(write, record);
    case 'media':
      return recoverMedia(write, vault, record);
    case 'annotation':
      return recoverAnnotation(write, record);
    case 'comparison':
      return recoverComparison(write, record);
  }
}

/** Takes back records from a history that the server has lost, and answers with the media whose files it lacks. */
export async function recoverRecords(
  write: StaffWrite,
  vault: FileVault,
  cursor: Cursor,
  changes: Change[],
): Promise<string[]> {
  if (cursor.view !== 'charts' || !(await isStale(write, await clinicHistory(write), cursor))) {
    throw new Refusal(409, 'nothing_lost', 'The server has lost nothing that this cursor covers');
  }
  const missingFiles: string[] = [];
  for (const change of changes) {
    await recoverRecord(write, vault, change);
    const media = change.type === 'media' && (await findRecord(write, 'media', change.record.id));
    if (media && media.uploadState !== 'stored') missingFiles.push(media.id);
  }
  return missingFiles;
}
