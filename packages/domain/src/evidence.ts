import { z } from 'zod';
import { idSchema } from './fields';

/** What an export of a patient's record would hold. It names nobody, since admins read it. */
export const evidenceSummarySchema = z.object({
  patientId: z.string(),
  mrn: z.string(),
  files: z.number(),
  bytes: z.number(),
  /** Known to the server, but still on a device. */
  awaitedFiles: z.number(),
  /** In Needs filing, perhaps for this patient. */
  unfiledFiles: z.number(),
  /** Their originals were lost in a restore. */
  lostFiles: z.number(),
});
export type EvidenceSummary = z.infer<typeof evidenceSummarySchema>;

export const newExportSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  annotations: z.boolean(),
  /** Such as "Europe/Paris": the zone of every time that a person reads in it. */
  timeZone: z.string().max(100).optional(),
});
export type NewExport = z.infer<typeof newExportSchema>;

/** An admin's export, as doctors see it. */
export const lockedExportSchema = z.object({
  id: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  passphrase: z.string(),
});
export type LockedExport = z.infer<typeof lockedExportSchema>;

/** Tells nothing of the patient, and lets a doctor match a file to its passphrase. */
export function exportFileName(exportId: string): string {
  return `evidence-${exportId.slice(0, 8)}.zip`;
}

/** An export ends with its seal, as the ZIP's comment: this mark, then a public key and a signature in hexadecimal. */
export const EXPORT_SEAL_MARK = 'clinic-photos seal 1 ';
export const EXPORT_SEAL_BYTES = EXPORT_SEAL_MARK.length + 2 * (32 + 64);
