import {
  type Bundle,
  type BundleReason,
  dobProblem,
  isSamePerson,
  mrnKey,
  type NewPatient,
  type Patient,
} from '@clinic-photos/domain';
import type { Intake } from '../../accounts/access';
import { draftBundle } from '../bundles/intake';
import { getPatient } from '../records/charts';
import { joinCharts } from '../records/join';
import { createOnce, type Draft, findRepeat } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import { findPatientIdByMrn, indexPatient } from './store';

/**
 * Takes in a patient who may already have photos, and so is never refused. With a taken MRN they
 * merge into the same person, or else become a bundle with the same id. Null where nothing stands in the way.
 */
export async function divertPatient(
  write: StaffWrite,
  { id, mrn, fullName, dob, sex }: Pick<Patient, 'id' | 'mrn' | 'fullName' | 'dob' | 'sex'>,
  origin: string,
  handOver: BundleReason | null = null,
): Promise<Patient | Bundle | null> {
  const typedPatient = { mrn, fullName, dob, sex };
  const holderId = await findPatientIdByMrn(write, mrn);
  const holder = holderId === undefined ? undefined : await getPatient(write, holderId);
  const holdAs = (reason: BundleReason): Promise<Bundle> =>
    createOnce(write, {
      type: 'bundle',
      id,
      origin: [origin],
      build: () => draftBundle(write, { id, reason, typedPatient, suggestedPatientId: holderId ?? null }),
    });

  if (handOver) return holdAs(handOver);
  if (!holder) return dobProblem(dob) ? holdAs('invalid_details') : null;
  if (!isSamePerson(holder, typedPatient)) return holdAs('mrn_conflict');
  if (holder.deleted) return holdAs('deleted_patient');
  await joinCharts(write, id, holder.id, origin);
  return holder;
}

function draftPatient({ actor, at }: StaffWrite, details: NewPatient): Draft<'patient'> {
  const { id, mrn, fullName, dob, sex, diagnosisCode = null, diagnosisTitle = null, diagnosisUri = null } = details;
  const state = { lastMediaAt: null, createdBy: actor.userId, updatedAt: at, deleted: false, deleteReason: null };
  return { id, mrn, fullName, dob, sex, diagnosisCode, diagnosisTitle, diagnosisUri, ...state };
}

export async function createPatient(write: StaffWrite, intake: Intake, details: NewPatient): Promise<Patient | Bundle> {
  const { id } = details;
  const origin = mrnKey(details.mrn);
  const earlier = (await findRepeat(write, 'patient', id, origin)) ?? (await findRepeat(write, 'bundle', id, origin));
  if (await findRepeat(write, 'patientAlias', id, origin)) return getPatient(write, id);
  if (earlier) return earlier;

  const diverted = (details.queued || intake.queued) && (await divertPatient(write, details, origin, intake.handOver));
  if (diverted) return diverted;
  const patient = draftPatient(write, details);
  await indexPatient(write, patient);
  return createOnce(write, { type: 'patient', id, origin: [origin], build: () => patient });
}
