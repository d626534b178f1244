import { z } from 'zod';
import { chartExists, draftBundle, mediaBySight } from '../charts/intake';
import type { Ledger } from '../charts/ledger';
import { alreadyFiled, fileBundleTo } from '../charts/merge';
import { change } from '../charts/moves';
import { idConflict } from '../errors';
import { authoredFields, idSchema, isSameValue, reasonSchema, syncedFields } from '../fields';
import { storedDetailsSchema } from '../patient-details';
import { defineOperation, type RecordDefinition } from './definition';
import { episodeSchema } from './episode';

/** Why work is in Needs filing. */
const bundleReasonSchema = z.enum([
  'unidentified',
  'mrn_conflict',
  'invalid_details',
  'deleted_patient',
  'unknown_patient',
  'revoked_device',
  'deactivated_user',
  'changed_role',
  'ended_session',
  'unproven_recovery',
]);
export type BundleReason = z.infer<typeof bundleReasonSchema>;

/** Handed-over work on records that lie outside the bundle. Filing adds an annotation or a comparison, and never applies an edit. */
const heldWorkSchema = z.object({
  id: z.string(),
  kind: z.enum(['annotation', 'comparison', 'edit']),
  /** What an edit would have done, in words. */
  note: z.string().nullable(),
});
export type HeldWork = z.infer<typeof heldWorkSchema>;

/**
 * Work in Needs filing: safe, but in no patient's chart. Its episodes, media, annotations and
 * comparisons carry the bundle's id as their `patientId` until a doctor files it.
 */
export const bundleSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  deviceId: z.string(),
  reason: bundleReasonSchema,
  typedPatient: storedDetailsSchema
    .partial({ diagnosisCode: true, diagnosisTitle: true, diagnosisUri: true })
    .nullable(),
  suggestedPatientId: z.string().nullable(),
  /** Episodes that its media name but that lie in another chart. Filing to that chart puts the media back in them. */
  borrowedEpisodes: z.array(episodeSchema),
  heldWork: z.array(heldWorkSchema).optional(),
  status: z.enum(['open', 'filed', 'deleted']),
});
export type Bundle = z.infer<typeof bundleSchema>;

declare module './definition' {
  interface RecordTypes {
    bundle: Bundle;
  }
}

/** Deletes a patient or a bundle. With `seenMediaIds`, any other file or held work in it stays in Needs filing. */
export const chartDeletionSchema = z.object({
  reason: reasonSchema,
  seenMediaIds: z.array(idSchema).max(25_000).optional(),
});

/** Hides what the doctor saw. The bundle stays open if more has arrived since. */
export function deleteBundle(
  ledger: Ledger,
  { reason, seenMediaIds }: z.infer<typeof chartDeletionSchema>,
  id: string,
): void {
  const bundle = ledger.get('bundle', id);
  if (bundle.status === 'deleted') return;
  if (bundle.status === 'filed') throw alreadyFiled();
  const { seen, unseen } = mediaBySight(ledger, id, seenMediaIds);
  for (const media of seen) change(ledger, 'media', media, { deleted: true, deleteReason: reason }, reason);
  const hasUnseenWork = bundle.heldWork?.some((work) => seenMediaIds?.includes(work.id) === false);
  if (unseen.length > 0 || hasUnseenWork) return;
  ledger.audit('delete', 'bundle', ledger.save('bundle', { ...bundle, status: 'deleted' }), reason);
}

const operations = {
  createBundle: defineOperation({
    label: 'Unidentified patient',
    summary: 'Open a bundle for an unidentified patient',
    route: 'POST /bundles',
    creates: 'bundle',
    input: z.object({ id: idSchema }),
    example: () => ({}),
    apply(ledger, { id }) {
      ledger.create('bundle', id, [], () => {
        if (chartExists(ledger, id)) throw idConflict();
        return draftBundle(ledger, { id, reason: ledger.occasion.intake.handOver ?? 'unidentified' });
      });
    },
  }),
  fileBundle: defineOperation({
    label: 'Filing',
    summary: 'File unidentified photos',
    route: 'POST /bundles/:id/file',
    target: 'bundle',
    input: z.object({ patientId: idSchema }),
    refers: { patientId: 'patient' },
    example: () => ({}),
    apply: (ledger, { patientId }, id) => fileBundleTo(ledger, ledger.get('bundle', id), patientId),
  }),
  deleteBundle: defineOperation({
    label: 'Deletion',
    summary: 'Delete unidentified photos',
    route: 'POST /bundles/:id/delete',
    target: 'bundle',
    input: chartDeletionSchema,
    example: (number) => ({ reason: `Test shots ${number}` }),
    apply: deleteBundle,
  }),
};

export const BUNDLE = {
  name: 'photos in Needs filing',
  path: '/bundles',
  schema: bundleSchema,
  home: 'directory',
  references: { suggestedPatientId: { type: 'patient', whenItLeaves: 'stay' } },
  fields: {},
  describe: ({ typedPatient }) => typedPatient?.fullName ?? 'Unidentified patient',
  operations,
  accept: (ledger, bundle, { proposed }) => fileBundleTo(ledger, bundle, String(proposed.values.intoPatientId)),
  recoverMissing(ledger, lost) {
    // Its alias files it again.
    if (!chartExists(ledger, lost.id))
      ledger.save('bundle', lost.status === 'filed' ? { ...lost, status: 'open' } : lost);
  },
  recoverState(ledger, held, lost, { isProven }) {
    const known = new Set(held.heldWork?.map(({ id }) => id));
    const lostWork = lost.heldWork?.filter(({ id }) => !known.has(id)) ?? [];
    const isNewer = (lost.changedAt ?? '') > (held.changedAt ?? '');
    const { typedPatient } = isNewer ? lost : held;
    if (isProven && (lostWork.length > 0 || !isSameValue(typedPatient, held.typedPatient)))
      ledger.save('bundle', { ...held, typedPatient, heldWork: [...(held.heldWork ?? []), ...lostWork] });
  },
} satisfies RecordDefinition<'bundle'>;
