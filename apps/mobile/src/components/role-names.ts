import type { Role } from '@clinic-photos/domain';

export const ROLE_NAMES: Record<Role, string> = { doctor: 'Doctor', therapist: 'Therapist', admin: 'Admin' };
