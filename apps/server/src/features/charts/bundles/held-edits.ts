import { episodeEditSchema, idSchema, patientEditSchema, refileSchema } from '@clinic-photos/domain';
import { z } from 'zod';
import type { Scope } from '../../../storage/db/schema';
import { resolveChartId } from '../records/charts';
import { findRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import type { Intake } from '../../accounts/access';
import { chartForNewWork, noteHeldWork } from './intake';

const ACTIONS = {
  editPatient: 'Change the patient’s details',
  deletePatient: 'Delete the patient',
  restorePatient: 'Restore the patient',
  mergePatient: 'Merge the patient into another',
  editEpisode: 'Change an episode',
  deleteMedia: 'Delete a file',
  refile: 'Refile',
  fileBundle: 'File unidentified photos',
  deleteBundle: 'Delete unidentified photos',
} as const;

const FIELD_NAMES = {
  mrn: 'MRN',
  fullName: 'Name',
  dob: 'DOB',
  sex: 'Sex',
  diagnosisCode: 'Diagnosis code',
  diagnosisTitle: 'Diagnosis',
  title: 'Title',
  procedureDate: 'Procedure date',
  phase: 'Phase',
  view: 'View',
  side: 'Side',
  bodySite: 'Body site',
  reason: 'Reason',
} as const;

const FILES_NAMED = 20;

export const heldEditQuerySchema = z.object({
  kind: z.enum(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]),
  /** The record that the edit would alter. */
  targetId: idSchema,
  chartId: idSchema,
});

/** The body of any edit, as it was queued. */
export const heldEditSchema = z
  .object({ ...patientEditSchema.shape, ...episodeEditSchema.shape, ...refileSchema.shape, intoPatientId: idSchema })
  .partial()
  .extend({ changeId: idSchema });

type HeldEdit = z.infer<typeof heldEditQuerySchema> & z.infer<typeof heldEditSchema>;

async function nameOfChart(scope: Scope, id: string): Promise<string> {
  const chartId = await resolveChartId(scope, id);
  const patient =
    (await findRecord(scope, 'patient', chartId)) ?? (await findRecord(scope, 'bundle', chartId))?.typedPatient;
  return patient ? `${patient.fullName}, MRN ${patient.mrn}` : 'Needs filing';
}

async function nameFiles(scope: Scope, mediaIds: string[]): Promise<string[]> {
  const names: string[] = [];
  for (const id of mediaIds.slice(0, FILES_NAMED)) {
    const media = await findRecord(scope, 'media', id);
    const takenAt = media?.capturedAt.slice(0, 19).replace('T', ' ');
    if (media) names.push(`File: taken ${takenAt} (${await nameOfChart(scope, media.patientId)})`);
  }
  return mediaIds.length > FILES_NAMED ? [...names, `And ${mediaIds.length - FILES_NAMED} more files`] : names;
}

async function describeEdit(scope: Scope, edit: HeldEdit): Promise<string> {
  const destinationId = edit.intoPatientId ?? edit.patientId;
  const episode = await findRecord(scope, 'episode', edit.episodeId ?? edit.targetId);
  const fields = Object.entries(FIELD_NAMES).flatMap(([field, name]) => {
    const value = edit[field as keyof typeof FIELD_NAMES];
    return value === undefined ? [] : [`${name}: ${value ?? 'none'}`];
  });
  return [
    ACTIONS[edit.kind],
    ...(await nameFiles(scope, edit.mediaIds ?? [edit.targetId])),
    ...(destinationId ? [`To: ${await nameOfChart(scope, destinationId)}`] : []),
    ...(episode ? [`Episode: ${episode.title}`] : []),
    ...fields,
  ].join('\n');
}

/** A revoked device may change no chart, so its edit is only written down, for a doctor to repeat or to let go. */
export async function holdEdit(write: StaffWrite, { handOver }: Intake, edit: HeldEdit): Promise<void> {
  if (await write.isRepeat(edit.changeId)) return;
  if (edit.kind === 'deleteMedia' && (await findRecord(write, 'media', edit.targetId))?.deleted) return;
  const bundleId = await chartForNewWork(write, { handOver: handOver ?? 'revoked_device', queued: true }, edit.chartId);
  await noteHeldWork(write, bundleId, { id: edit.changeId, kind: 'edit', note: await describeEdit(write, edit) });
  await write.audit('edit', 'bundle', bundleId, { patientId: bundleId });
}
