import {
  type AuditAction,
  type Bundle,
  type ChartDeletion,
  isSamePerson,
  type Patient,
  type PatientEdit,
  type PatientMerge,
  type PatientRestore,
} from '@clinic-photos/domain';
import { borrowEpisode, holdingBundle } from '../bundles/intake';
import { deleteBundle, fileBundle, mediaBySight } from '../bundles/service';
import { Refusal } from '../../../runtime/errors';
import { refileMedia } from '../media/refile';
import { getPatient, requireShown } from '../records/charts';
import { joinCharts } from '../records/join';
import { findRecord, saveRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import { indexPatient } from './store';

async function changePatient(
  write: StaffWrite,
  action: AuditAction,
  patient: Patient,
  changed: Partial<Patient>,
): Promise<Patient> {
  const updated = { ...patient, ...changed, updatedAt: write.at };
  await indexPatient(write, updated);
  await write.audit(action, 'patient', patient.id, { patientId: patient.id });
  return saveRecord(write, 'patient', updated);
}

/** An edit of a patient who became a bundle corrects what was typed, and never the patient that it was filed to. */
export async function editPatient(
  write: StaffWrite,
  id: string,
  { changeId, ...changed }: PatientEdit,
): Promise<Patient | Bundle> {
  const bundle = await findRecord(write, 'bundle', id);
  if (bundle?.typedPatient) {
    if (await write.isRepeat(changeId)) return bundle;
    const { mrn, fullName, dob, sex } = { ...bundle.typedPatient, ...changed };
    await write.audit('edit', 'bundle', id, { patientId: id });
    return saveRecord(write, 'bundle', { ...bundle, typedPatient: { mrn, fullName, dob, sex } });
  }
  const patient = await getPatient(write, id);
  if (await write.isRepeat(changeId)) return patient;
  // Whoever corrected a duplicate did not mean to give another person's name or MRN to the chart that it joined.
  if (patient.id !== id && !isSamePerson(patient, { ...patient, ...changed })) throw alreadyMerged();
  return changePatient(write, 'edit', patient, changed);
}

function alreadyMerged(): Refusal {
  return new Refusal(409, 'already_merged', 'This patient has since been merged into another. Check that chart first');
}

/** Files that arrived unseen by the doctor who deleted the patient go to Needs filing. */
async function holdUnseenMedia(write: StaffWrite, patientId: string, deletion: ChartDeletion): Promise<void> {
  const { unseen } = await mediaBySight(write, patientId, deletion);
  if (unseen.length === 0) return;
  const bundle = await holdingBundle(write, 'deleted_patient', patientId);
  for (const media of unseen) await borrowEpisode(write, bundle.id, media);
  const mediaIds = unseen.map(({ id }) => id);
  await refileMedia(write, { mediaIds, patientId: bundle.id, reason: 'Arrived while the patient was being deleted' });
}

export async function deletePatient(write: StaffWrite, id: string, deletion: ChartDeletion): Promise<Patient | Bundle> {
  if (await findRecord(write, 'bundle', id)) return deleteBundle(write, id, deletion);
  const patient = await getPatient(write, id);
  if ((await write.isRepeat(deletion.changeId)) || patient.deleted) return patient;
  // Whoever deleted a duplicate did not mean the patient that it turned out to be.
  if (patient.id !== id) throw alreadyMerged();
  await holdUnseenMedia(write, id, deletion);
  return changePatient(write, 'delete', await getPatient(write, id), { deleted: true, deleteReason: deletion.reason });
}

export async function restorePatient(write: StaffWrite, id: string, { changeId }: PatientRestore): Promise<Patient> {
  const patient = await getPatient(write, id);
  if ((await write.isRepeat(changeId)) || !patient.deleted) return patient;
  return changePatient(write, 'restore', patient, { deleted: false, deleteReason: null });
}

/** Merges a duplicate into the true patient, and answers with that patient. The duplicate's record keeps the reason. */
export async function mergePatient(
  write: StaffWrite,
  id: string,
  { changeId, intoPatientId, reason }: PatientMerge,
): Promise<Patient> {
  const into = await getPatient(write, intoPatientId);
  if (await write.isRepeat(changeId)) return into;
  if (await findRecord(write, 'bundle', id)) await fileBundle(write, id, { patientId: into.id });
  const duplicate = await getPatient(write, id);
  if (duplicate.id !== into.id) {
    if (duplicate.id !== id) throw alreadyMerged();
    requireShown(into);
    await saveRecord(write, 'patient', { ...duplicate, deleted: true, deleteReason: reason, updatedAt: write.at });
    await joinCharts(write, id, into.id);
  }
  return getPatient(write, into.id);
}
