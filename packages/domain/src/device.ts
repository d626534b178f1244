import { z } from 'zod';
import { outputStatusSchema } from './bridge';
import { idSchema, lineSchema } from './fields';

export const deviceKindSchema = z.enum(['phone', 'tablet', 'workstation']);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const deviceStatusSchema = z.enum(['pending', 'approved', 'revoked']);
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** Device ids travel in synced records, so a device proves itself with a secret. */
export const deviceProofSchema = z.object({
  deviceId: idSchema,
  deviceSecret: z.string().min(32, 'deviceSecret must be 32 characters or more').max(256),
});
export type DeviceProof = z.infer<typeof deviceProofSchema>;

export const deviceFieldsSchema = deviceProofSchema.extend({
  deviceKind: deviceKindSchema,
  deviceLabel: lineSchema('A device label', 1, 100),
});
export type DeviceFields = z.infer<typeof deviceFieldsSchema>;

export const deviceStandingSchema = z.object({ status: deviceStatusSchema, stolen: z.boolean() });
export type DeviceStanding = z.infer<typeof deviceStandingSchema>;

export const deviceEditSchema = z.object({ label: deviceFieldsSchema.shape.deviceLabel });
export type DeviceEdit = z.infer<typeof deviceEditSchema>;

export const deviceRevocationSchema = z.object({ stolen: z.boolean().optional() });

export const deviceSchema = deviceStandingSchema.extend({
  id: z.string(),
  clinicId: z.string(),
  /** Who signed in on it last. */
  userId: z.string().nullable(),
  kind: deviceKindSchema,
  label: z.string(),
  shortCode: z.string(),
  lastSeenAt: z.string(),
  lastSyncAt: z.string().nullable(),
  unsentCount: z.number(),
  /** Only on a bridge, whose `kind` is `workstation`. */
  bridge: z.object({ outputs: z.array(outputStatusSchema) }).optional(),
});
export type Device = z.infer<typeof deviceSchema>;
