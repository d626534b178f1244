import {
  type AuditAction,
  type Deletion,
  mrnKey,
  type NewPatient,
  type Patient,
  type PatientEdit,
  type PatientRestore,
} from '@clinic-photos/domain';
import { idConflict } from '../errors';
import { chartExists } from '../records/charts';
import { createOnce, getRecord, saveRecord } from '../records/store';
import type { StaffWrite } from '../writes/write';
import { indexPatient } from './store';

export function createPatient(write: StaffWrite, details: NewPatient): Promise<Patient> {
  const { id, mrn, fullName, dob, sex } = details;
  return createOnce(write, {
    type: 'patient',
    id,
    origin: [mrnKey(mrn)],
    build: async () => {
      if (await chartExists(write, id)) throw idConflict();
      const patient = {
        id,
        mrn,
        fullName,
        dob,
        sex,
        diagnosisCode: details.diagnosisCode ?? null,
        diagnosisTitle: details.diagnosisTitle ?? null,
        diagnosisUri: details.diagnosisUri ?? null,
        lastMediaAt: null,
        createdBy: write.actor.userId,
        updatedAt: write.at,
        deleted: false,
        deleteReason: null,
      };
      await indexPatient(write, patient);
      return patient;
    },
  });
}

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

export async function editPatient(
  write: StaffWrite,
  id: string,
  { changeId, ...changed }: PatientEdit,
): Promise<Patient> {
  const patient = await getRecord(write, 'patient', id);
  return (await write.isRepeat(changeId)) ? patient : changePatient(write, 'edit', patient, changed);
}

export async function deletePatient(write: StaffWrite, id: string, { changeId, reason }: Deletion): Promise<Patient> {
  const patient = await getRecord(write, 'patient', id);
  if ((await write.isRepeat(changeId)) || patient.deleted) return patient;
  return changePatient(write, 'delete', patient, { deleted: true, deleteReason: reason });
}

export async function restorePatient(write: StaffWrite, id: string, { changeId }: PatientRestore): Promise<Patient> {
  const patient = await getRecord(write, 'patient', id);
  if ((await write.isRepeat(changeId)) || !patient.deleted) return patient;
  return changePatient(write, 'restore', patient, { deleted: false, deleteReason: null });
}
