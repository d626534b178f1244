import { z } from 'zod';
import { episodeSchema } from './episode';
import { authoredFields, changeIdField, idSchema, syncedFields } from './fields';
import { sexSchema } from './patient';

export const newBundleSchema = z.object({ id: idSchema });
export type NewBundle = z.infer<typeof newBundleSchema>;

export const bundleFilingSchema = z.object({ ...changeIdField, patientId: idSchema });
export type BundleFiling = z.infer<typeof bundleFilingSchema>;

/** Why work is in Needs filing. */
export const BUNDLE_REASONS = {
  unidentified: 'Taken before the patient was known',
  mrn_conflict: 'Another patient has this MRN, with a different name or date of birth',
  invalid_details: 'The date of birth that was typed cannot be right',
  deleted_patient: 'Arrived for a patient who has been deleted',
  unknown_patient: 'Its patient or episode did not match the clinic’s records',
  revoked_device: 'Sent by a device after it was revoked',
  deactivated_user: 'Sent after its author’s account was deactivated',
  changed_role: 'Sent after its author stopped being a doctor',
  ended_session: 'Sent after its author’s sign-in had ended',
} as const;
export type BundleReason = keyof typeof BUNDLE_REASONS;

/**
 * Work in Needs filing: safe, but in no patient's chart. Its episodes, media, annotations and
 * comparisons carry the bundle's id as their `patientId` until a doctor files it.
 */
export const bundleSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  deviceId: z.string(),
  reason: z.enum(Object.keys(BUNDLE_REASONS) as BundleReason[]),
  typedPatient: z.object({ mrn: z.string(), fullName: z.string(), dob: z.string(), sex: sexSchema }).nullable(),
  suggestedPatientId: z.string().nullable(),
  /** Episodes that its media name but that lie in another chart. Filing to that chart puts the media back in them. */
  borrowedEpisodes: z.array(episodeSchema),
  status: z.enum(['open', 'filed', 'deleted']),
});
export type Bundle = z.infer<typeof bundleSchema>;
