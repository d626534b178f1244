import { z } from 'zod';

export const roleSchema = z.enum(['doctor', 'therapist', 'admin'], 'Choose doctor, therapist or admin');
export type Role = z.infer<typeof roleSchema>;

const ROLES_BY_PERMISSION = {
  readCharts: ['doctor', 'therapist'],
  writeCharts: ['doctor'],
  exportPictures: ['doctor'],
  exportEvidence: ['doctor', 'admin'],
  createBridges: ['doctor'],
  manageStaff: ['admin'],
  manageDevices: ['admin'],
  readAuditLog: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** The one role table behind the server's checks, the sync filter and the visible controls. */
export function roleCan(role: Role, permission: Permission): boolean {
  const allowed: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowed.includes(role);
}
