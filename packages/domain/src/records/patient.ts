import { z } from 'zod';
import { edit, sideOf } from '../charts/conflicts';
import {
  borrowEpisode,
  chartExists,
  draftBundle,
  getPatient,
  holdingBundle,
  mediaBySight,
  requireShown,
} from '../charts/intake';
import { ANY_ORIGIN, derivedId, type Ledger } from '../charts/ledger';
import {
  absorbDetails,
  alreadyMerged,
  draftPatient,
  fileBundleTo,
  holderOfMrn,
  joinCharts,
  type MergeChoices,
  mergeNote,
} from '../charts/merge';
import { change } from '../charts/moves';
import { duplicateMrn } from '../errors';
import { calendarDateSchema, idSchema, reasonSchema, seenField, syncedFields, valuesSchema } from '../fields';
import { mrnKey } from '../mrn';
import {
  DETAIL_LABELS,
  detailsOf,
  dobProblem,
  isSamePerson,
  type PatientDetails,
  patientDetailsSchema,
  phraseDetails,
  storedDetailsSchema,
} from '../patient-details';
import { type Bundle, type BundleReason, bundleSchema, chartDeletionSchema, deleteBundle } from './bundle';
import { defineOperation, type RecordDefinition } from './definition';

export const newPatientSchema = patientDetailsSchema
  .extend({
    id: idSchema,
    dob: calendarDateSchema('DOB'),
    /** Set by a device that may already hold photos of the patient, who then merges or goes to Needs filing, and is never refused. */
    queued: z.boolean().optional(),
    /** What was corrected while the patient waited in a queue. Their identity is judged after it. */
    corrected: patientDetailsSchema.partial().optional(),
    /** The edits that `corrected` holds. They are sent as well, in case the patient had already arrived without it. */
    includedChangeIds: z.array(idSchema).max(1000).optional(),
  })
  .superRefine(({ dob, queued }, context) => {
    const message = queued ? undefined : dobProblem(dob);
    if (message) context.addIssue({ code: 'custom', path: ['dob'], message });
  });
export type NewPatient = z.infer<typeof newPatientSchema>;

export const patientSchema = storedDetailsSchema.extend({
  ...syncedFields,
  /** `capturedAt` of the latest media, so that the list needs no media rows. */
  lastMediaAt: z.string().nullable(),
  /** The server's clock when its latest media arrived. */
  lastReceivedAt: z.string().nullish(),
  createdBy: z.string(),
  createdAt: z.string().optional(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  deleteReason: z.string().nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

declare module './definition' {
  interface RecordTypes {
    patient: Patient;
  }
}

/** The patient with this MRN, or the chart into which this same person was merged when they had it. */
function claimantOf(ledger: Ledger, details: PatientDetails): Patient | undefined {
  const id = ledger.patientIdByMrn(details.mrn);
  if (!id) return undefined;
  const alias = ledger.find('patientAlias', id);
  const patient = getPatient(ledger, id);
  const known = [patient, alias?.merge?.duplicate ?? ledger.find('patient', id) ?? patient];
  return !alias || known.some((each) => isSamePerson(each, details)) ? patient : undefined;
}

/** Why a patient who may already have photos can neither have a chart nor merge into the claimant's. */
function obstacleTo(details: PatientDetails, claimant: Patient | undefined): BundleReason | null {
  if (!claimant) return dobProblem(details.dob) ? 'invalid_details' : null;
  if (!isSamePerson(claimant, details)) return 'mrn_conflict';
  return claimant.deleted ? 'deleted_patient' : null;
}

/** Takes in a patient who is never refused: they merge, or become a bundle with the same id. False where nothing stands in the way. */
function divert(ledger: Ledger, id: string, details: PatientDetails, origin: string): boolean {
  const claimant = claimantOf(ledger, details);
  const reason = ledger.occasion.intake.handOver ?? obstacleTo(details, claimant);
  if (reason) {
    const start = { id, reason, typedPatient: detailsOf(details), suggestedPatientId: claimant?.id ?? null };
    ledger.create('bundle', id, [origin], () => draftBundle(ledger, start));
  } else if (claimant) {
    const merge = mergeNote(ledger, details, 'Added again with the same MRN, name and date of birth');
    joinCharts(ledger, { id, patientId: claimant.id, merge }, origin);
    absorbDetails(ledger, claimant.id, details, () => ({ by: ledger.occasion.userId, at: ledger.occasion.madeAt }));
  }
  return Boolean(reason ?? claimant);
}

function createPatient(ledger: Ledger, { id, queued, corrected, ...typed }: NewPatient): void {
  const origin = mrnKey(typed.mrn);
  if ((['patient', 'bundle', 'patientAlias'] as const).some((type) => ledger.findRepeat(type, id, origin))) return;
  const { intake } = ledger.occasion;
  const details = detailsOf(intake.unsent ? typed : { ...typed, ...corrected });
  if (!intake.unsent && (queued || intake.queued) && divert(ledger, id, details, origin)) return;
  if (claimantOf(ledger, details)) throw duplicateMrn();
  ledger.create('patient', id, [origin], () => draftPatient(ledger, id, details));
}

/** A bundle keeps its id, so the patient that it becomes needs another. */
const ownChartId = (bundleId: string): string => derivedId(bundleId, 'patient');

/** Corrects what was typed for a patient who became a bundle. Once that clears the obstacle, they get their chart. */
function editTypedPatient(ledger: Ledger, bundle: Bundle, details: PatientDetails): void {
  const claimant = claimantOf(ledger, details);
  const mayLeave = ['mrn_conflict', 'invalid_details'].includes(bundle.reason) && !ledger.occasion.intake.unsent;
  const suggested = mayLeave && { suggestedPatientId: claimant?.id ?? null };
  const corrected = ledger.save('bundle', { ...bundle, typedPatient: detailsOf(details), ...suggested });
  ledger.audit('edit', 'bundle', corrected);
  if (!mayLeave || bundle.status !== 'open' || obstacleTo(details, claimant)) return;
  const id = ownChartId(bundle.id);
  const patient = claimant ?? ledger.create('patient', id, [], () => draftPatient(ledger, id, details));
  fileBundleTo(ledger, corrected, patient.id);
}

const patientEditSchema = patientDetailsSchema.partial().extend(seenField);

function editPatient(ledger: Ledger, { seen, ...values }: z.infer<typeof patientEditSchema>, id: string): void {
  const bundle = ledger.find('bundle', id);
  if (bundle?.typedPatient && bundle.status !== 'filed') {
    return editTypedPatient(ledger, bundle, { ...bundle.typedPatient, ...values });
  }
  const patient = getPatient(ledger, id);
  const edited = { ...patient, ...values };
  const isOwnChart = [id, ownChartId(id), ledger.find('patientAlias', id)?.merge?.undone?.patientId].includes(
    patient.id,
  );
  const staysSamePerson = isSamePerson(patient, edited) && mrnKey(patient.mrn) === mrnKey(edited.mrn);
  // Whoever corrected a duplicate did not mean to give another person's name or MRN to the chart that it joined.
  if (!isOwnChart && !staysSamePerson) throw alreadyMerged();
  edit(ledger, 'patient', patient, values, { seen });
}

/** Files that arrived unseen by the doctor who deletes the patient go to Needs filing. */
function deletePatient(ledger: Ledger, deletion: z.infer<typeof chartDeletionSchema>, id: string): void {
  if (ledger.find('bundle', id)) return deleteBundle(ledger, deletion, id);
  const patient = getPatient(ledger, id);
  if (patient.deleted) return;
  // Whoever deleted a duplicate did not mean the patient that it turned out to be.
  if (patient.id !== id) throw alreadyMerged();
  for (const media of mediaBySight(ledger, id, deletion.seenMediaIds).unseen) {
    const { id: patientId } = holdingBundle(ledger, 'deleted_patient', id);
    borrowEpisode(ledger, patientId, media);
    change(ledger, 'media', media, { patientId }, 'Arrived while the patient was being deleted');
  }
  change(ledger, 'patient', patient, { deleted: true, deleteReason: deletion.reason }, deletion.reason);
}

function mergePatient(ledger: Ledger, id: string, intoId: string, reason: string, choices?: MergeChoices): void {
  const into = getPatient(ledger, intoId);
  const bundle = ledger.find('bundle', id);
  if (bundle) return fileBundleTo(ledger, bundle, into.id);
  const duplicate = getPatient(ledger, id);
  if (duplicate.id === into.id) return;
  if (duplicate.id !== id) throw alreadyMerged();
  requireShown(into);
  joinCharts(ledger, { id, patientId: into.id, merge: mergeNote(ledger, duplicate, reason) });
  absorbDetails(ledger, into.id, duplicate, (fields) => sideOf(ledger, 'patient', duplicate, fields), choices);
}

/** A patient who was made offline may have become a bundle, or have merged. */
const answer = {
  schema: z.union([patientSchema, bundleSchema]),
  read(ledger: Ledger, input: object, targetId: string): Patient | Bundle {
    const id = ledger.resolveChartId('id' in input ? String(input.id) : targetId);
    return ledger.find('bundle', id) ?? ledger.get('patient', id);
  },
};

const operations = {
  createPatient: defineOperation({
    label: 'New patient',
    summary: 'Create a patient',
    route: 'POST /patients',
    creates: 'patient',
    input: newPatientSchema,
    example: (number) => ({ mrn: `EX-${number}`, fullName: `Sample ${number}`, dob: '1980-04-12', sex: 'F' as const }),
    apply: createPatient,
    answer,
  }),
  editPatient: defineOperation({
    label: 'Patient edit',
    summary: 'Change the patient’s details',
    route: 'PATCH /patients/:id',
    target: 'patient',
    input: patientEditSchema,
    example: (number) => (number % 2 ? { fullName: `Renamed ${number}` } : { diagnosisTitle: `Finding ${number}` }),
    apply: editPatient,
    answer,
  }),
  deletePatient: defineOperation({
    label: 'Patient deletion',
    summary: 'Delete the patient',
    route: 'POST /patients/:id/delete',
    target: 'patient',
    input: chartDeletionSchema,
    example: (number) => ({ reason: `Entered by mistake ${number}` }),
    apply: deletePatient,
    answer,
  }),
  restorePatient: defineOperation({
    label: 'Patient restore',
    summary: 'Restore the patient',
    route: 'POST /patients/:id/restore',
    target: 'patient',
    input: z.object({}),
    example: () => ({}),
    apply(ledger, _, id) {
      const patient = getPatient(ledger, id);
      if (patient.deleted) change(ledger, 'patient', patient, { deleted: false, deleteReason: null });
    },
    answer,
  }),
  mergePatient: defineOperation({
    label: 'Patient merge',
    summary: 'Merge the patient into another',
    route: 'POST /patients/:id/merge',
    target: 'patient',
    input: z.object({
      intoPatientId: idSchema,
      reason: reasonSchema,
      choices: z.object({ kept: valuesSchema, duplicate: valuesSchema, take: z.array(z.string()) }).optional(),
    }),
    refers: { intoPatientId: 'patient' },
    example: (number) => ({ reason: `Entered twice ${number}` }),
    apply: (ledger, { intoPatientId, reason, choices }, id) => mergePatient(ledger, id, intoPatientId, reason, choices),
    answer,
  }),
};

export const PATIENT = {
  name: 'patient',
  path: null,
  schema: patientSchema,
  home: 'directory',
  references: {},
  fields: { ...DETAIL_LABELS, deleted: 'Deletion', deleteReason: 'Deletion' },
  describe: ({ fullName, mrn }) => `${fullName}, MRN ${mrn}`,
  phrase: phraseDetails,
  operations,
  change(ledger, patient, values, reason) {
    const holder = values.mrn && holderOfMrn(ledger, values.mrn);
    if (holder && holder.id !== patient.id) throw duplicateMrn();
    ledger.amend('patient', { ...patient, updatedAt: ledger.occasion.at }, values, reason);
  },
  accept(ledger, patient, { targetId, current, proposed: { values, reason } }) {
    const { intoPatientId } = values;
    if (typeof intoPatientId === 'string') return mergePatient(ledger, targetId, intoPatientId, reason ?? 'Recovered');
    if (values.deleted && patient.id !== targetId) throw alreadyMerged();
    edit(ledger, 'patient', patient, values, { seen: current.values, reason });
  },
  recoverMissing(ledger, lost) {
    if (chartExists(ledger, lost.id) || divert(ledger, lost.id, lost, ANY_ORIGIN)) return;
    ledger.save('patient', { ...lost, lastMediaAt: null, lastReceivedAt: null });
  },
} satisfies RecordDefinition<'patient'>;
