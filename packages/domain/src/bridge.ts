import { z } from 'zod';
import { idSchema, lineSchema } from './fields';

export const bridgeOutputSchema = z.enum(['folder', 'pacs']);
export type BridgeOutput = z.infer<typeof bridgeOutputSchema>;

export const newBridgeSchema = z.object({ label: lineSchema('A name', 1, 100) });
export const bridgeCodeSchema = z.object({ code: z.string(), expiresAt: z.string() });
export type BridgeCode = z.infer<typeof bridgeCodeSchema>;

export const bridgeStandingSchema = z.object({
  shortCode: z.string(),
  /** Opens the bridge's own database. Null until an admin approves it. */
  stateKey: z.string().nullable(),
});
export type BridgeStanding = z.infer<typeof bridgeStandingSchema>;

export const MAX_BRIDGE_ERROR_LENGTH = 300;

export const outputStatusSchema = z.object({
  output: bridgeOutputSchema,
  /** Files and corrections that have yet to go out. */
  backlog: z.int().nonnegative(),
  /** It names no patient, since admins read it. */
  lastError: z.object({ message: z.string().max(MAX_BRIDGE_ERROR_LENGTH), at: z.iso.datetime() }).nullable(),
  /** Whether what failed has yet to succeed. */
  isFailing: z.boolean(),
});
export type OutputStatus = z.infer<typeof outputStatusSchema>;

/** A copy that is now wrong and that the bridge cannot take back: a photo in the PACS, or a file that someone edited. */
export const strayCopySchema = z.object({
  id: idSchema,
  output: bridgeOutputSchema,
  mediaId: idSchema,
  /** The MRN that the copy is under. */
  mrn: z.string().max(200),
  date: z.iso.date(),
  reason: z.enum(['moved', 'corrected', 'deleted']),
  /** The SOP Instance UID, in a PACS. */
  uid: z.string().max(64).nullable(),
});
export type StrayCopy = z.infer<typeof strayCopySchema>;

export const listedCopySchema = strayCopySchema.extend({ bridgeLabel: z.string(), listedAt: z.string() });
export type ListedCopy = z.infer<typeof listedCopySchema>;

export const MAX_REPORTED_ITEMS = 500;

export const bridgeReportSchema = z.object({
  outputs: z.array(outputStatusSchema).max(bridgeOutputSchema.options.length),
  deliveries: z
    .array(z.object({ mediaId: idSchema, output: bridgeOutputSchema, isThere: z.boolean() }))
    .max(MAX_REPORTED_ITEMS),
  strayCopies: z.array(strayCopySchema).max(MAX_REPORTED_ITEMS),
});
export type BridgeReport = z.infer<typeof bridgeReportSchema>;

export const deliveriesSchema = z.object({
  items: z.array(z.object({ bridgeLabel: z.string(), output: bridgeOutputSchema, deliveredAt: z.string() })),
});
export type Deliveries = z.infer<typeof deliveriesSchema>;

export const BRIDGE_TOKEN_PREFIX = 'bridge.';

/** The columns of the index in each patient's folder. */
export const FOLDER_INDEX_COLUMNS = [
  'File',
  'MRN',
  'Name',
  'Date of birth',
  'Sex',
  'Diagnosis code',
  'Diagnosis',
  'Episode',
  'Episode kind',
  'Episode date',
  'Kind',
  'Phase',
  'Site',
  'Side',
  'View',
  'View id',
  'Captured at',
  'Rotation',
  'Flipped',
  'SHA-256',
  'Marked copy',
  'Marks',
  'File id',
  'Episode id',
  'Retake of',
] as const;
