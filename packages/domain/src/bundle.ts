import { z } from 'zod';
import { episodeSchema } from './episode';
import { authoredFields, changeIdField, idSchema, syncedFields } from './fields';
import { sexSchema } from './patient';

export const newBundleSchema = z.object({ id: idSchema });
export type NewBundle = z.infer<typeof newBundleSchema>;

export const bundleFilingSchema = z.object({ ...changeIdField, patientId: idSchema });
export type BundleFiling = z.infer<typeof bundleFilingSchema>;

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
]);
export type BundleReason = z.infer<typeof bundleReasonSchema>;

/** The version of an annotation that waits in a bundle while its photo is in a chart. Filing gives it the next number. */
export const HELD_VERSION = 0;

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
  typedPatient: z.object({ mrn: z.string(), fullName: z.string(), dob: z.string(), sex: sexSchema }).nullable(),
  suggestedPatientId: z.string().nullable(),
  /** Episodes that its media name but that lie in another chart. Filing to that chart puts the media back in them. */
  borrowedEpisodes: z.array(episodeSchema),
  heldWork: z.array(heldWorkSchema).optional(),
  status: z.enum(['open', 'filed', 'deleted']),
});
export type Bundle = z.infer<typeof bundleSchema>;
