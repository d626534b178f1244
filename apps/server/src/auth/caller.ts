import { ERROR_CODES, type Role } from '@clinic-photos/domain';
import type { Db } from '../db/schema';
import { Refusal } from '../errors';
import type { Services } from '../services';
import type { StaffActor } from '../writes/write';

export interface Credential extends StaffActor {
  /** Null for an upload token, which outlives its session. */
  sessionId: string | null;
  uploadOnly: boolean;
}

export interface Caller extends Credential {
  role: Role;
}

export function invalidToken(): Refusal {
  return new Refusal(401, ERROR_CODES.invalidToken, 'Your session has ended. Sign in again');
}

export function deviceRevoked(): Refusal {
  return new Refusal(401, ERROR_CODES.deviceRevoked, "An admin has revoked this device's access");
}

export function userDeactivated(): Refusal {
  return new Refusal(401, ERROR_CODES.userDeactivated, 'This account has been deactivated');
}

/** The holder's role as it is now. Refuses unless their device, account and session are all in good standing. */
export async function currentRole(db: Db, credential: Credential): Promise<Role> {
  const standing = await db
    .selectFrom('users')
    .innerJoin('devices', 'devices.clinicId', 'users.clinicId')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', credential.sessionId))
    .select(['role', 'active', 'status', 'stolen', 'sessions.id as sessionId'])
    .where('users.clinicId', '=', credential.clinicId)
    .where('users.id', '=', credential.userId)
    .where('devices.id', '=', credential.deviceId)
    .executeTakeFirst();
  if (!standing) throw invalidToken();
  if (standing.stolen && credential.uploadOnly) {
    throw new Refusal(401, ERROR_CODES.deviceStolen, 'An admin has marked this device as stolen');
  }
  if (standing.status === 'revoked') throw deviceRevoked();
  if (!standing.active) throw userDeactivated();
  if (standing.status !== 'approved' || standing.sessionId !== credential.sessionId) throw invalidToken();
  return standing.role;
}

export async function authenticate(
  { db, tokens, now }: Pick<Services, 'db' | 'tokens' | 'now'>,
  token: string,
): Promise<Caller> {
  const claims = await tokens.read(token);
  if (!claims) throw invalidToken();
  const credential = {
    clinicId: claims.clinicId,
    userId: claims.sub,
    deviceId: claims.deviceId,
    sessionId: claims.use === 'access' ? claims.sid : null,
    uploadOnly: claims.use === 'upload',
  };
  // Standing comes before expiry, so that a device that was away learns of its revocation.
  const role = await currentRole(db, credential);
  if (claims.use === 'access' && claims.exp * 1000 <= now()) throw invalidToken();
  return { ...credential, role };
}
