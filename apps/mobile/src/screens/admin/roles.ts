import { roleSchema } from '@clinic-photos/domain';
import type { Role } from '@clinic-photos/domain';
import { ROLE_NAMES } from '@/components/role-names';

export const ROLE_OPTIONS = roleSchema.options.map((value) => ({ value, label: ROLE_NAMES[value] }));

export const ROLE_HINTS: Record<Role, string> = {
  doctor: 'Adds patients, and takes and marks up photos.',
  therapist: 'Sees patients and photos, and changes nothing.',
  admin: 'Manages staff and devices, and sees no photos.',
};
