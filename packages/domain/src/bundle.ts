import { z } from 'zod';
import { authoredFields, changeIdField, idSchema, syncedFields } from './fields';
import { sexSchema } from './patient';

export const newBundleSchema = z.object({ id: idSchema });
export type NewBundle = z.infer<typeof newBundleSchema>;

export const bundleFilingSchema = z.object({ ...changeIdField, patientId: idSchema });
export type BundleFiling = z.infer<typeof bundleFilingSchema>;

/**
 * Work in Needs filing: safe, but in no patient's chart. Its episodes, media, annotations and
 * comparisons carry the bundle's id as their `patientId` until a doctor files it.
 */
export const bundleSchema = z.object({
  ...syncedFields,
  ...authoredFields,
  deviceId: z.string(),
  reason: z.enum(['unidentified', 'mrn_conflict', 'revoked_device', 'deactivated_user']),
  typedPatient: z.object({ mrn: z.string(), fullName: z.string(), dob: z.string(), sex: sexSchema }).nullable(),
  suggestedPatientId: z.string().nullable(),
  status: z.enum(['open', 'filed', 'deleted']),
});
export type Bundle = z.infer<typeof bundleSchema>;
