import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const auditActionSchema = z.enum([
  'view',
  'create',
  'annotate',
  'delete',
  'export',
  'signin',
  'edit',
  'refile',
  'merge',
  'restore',
  'upload',
  'download',
  'invite',
  'set_password',
  'reset_password',
  'change_role',
  'deactivate',
  'reactivate',
  'approve',
  'revoke',
  'mark_stolen',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** What only a device can know: that a person was shown something, or saved a picture. */
export const deviceEventSchema = z.object({
  id: idSchema,
  action: z.enum(['view', 'export']),
  targetType: z.enum(['patient', 'media', 'comparison']),
  targetId: idSchema,
  patientId: idSchema,
  at: instantSchema,
  /** What an export was for, where that was not care. */
  reason: z.enum(['teaching', 'publication']).optional(),
});
export type DeviceEvent = z.infer<typeof deviceEventSchema>;

export const auditEventSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  /** Null for what the operator did with the `clinic-photos` command. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  deviceId: z.string().nullable(),
  deviceLabel: z.string().nullable(),
  action: auditActionSchema,
  targetType: z.string(),
  targetId: z.string(),
  patientId: z.string().nullable(),
  /** Admins know a patient by MRN alone. */
  mrn: z.string().nullable(),
  at: z.string(),
  /** The server's clock; later than `at` for what happened offline. */
  receivedAt: z.string(),
  /** What its author gave for a deletion, a refile or a merge, what an export was for, or what an account or device changed from and to. */
  reason: z.string().nullish(),
  /** When its target was captured, where that is a photo or file. It tells which, and shows nothing of it. */
  capturedAt: z.string().optional(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
