import type { StaffWrite } from '../writes/write';

export function authorship({ actor, at }: StaffWrite): { createdBy: string; createdAt: string } {
  return { createdBy: actor.userId, createdAt: at };
}
