import type { StaffWrite } from '../../../storage/writes/write';

export function authorship({ actor, at }: StaffWrite): { createdBy: string; createdAt: string } {
  return { createdBy: actor.userId, createdAt: at };
}
