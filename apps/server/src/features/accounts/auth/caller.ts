import { type BundleReason, ERROR_CODES, type Role, roleCan } from '@clinic-photos/domain';
import { prepared } from '../../../storage/db/prepared';
import { type Db, type DeviceRow, ENDED, type Flag, SIGNED_OUT } from '../../../storage/db/schema';
import { Refusal } from '../../../runtime/errors';
import type { Services } from '../../services';
import type { StaffActor } from '../../../storage/writes/write';

export interface Credential extends StaffActor {
  sessionId: string;
  uploadOnly: boolean;
}

export interface Caller extends Credential {
  /** For an upload token, the role under which its work was done. */
  role: Role;
  handOver: BundleReason | null;
  /** What shows that the work is this user's: their access token, its signature, or nothing. A client that never signs is presumed. */
  authorship: 'session' | 'proven' | 'presumed' | 'unproven';
  /** When the token was given, in ms since 1970. */
  issuedAt: number;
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

export function needsSignIn(): Refusal {
  return new Refusal(403, ERROR_CODES.needsSignIn, 'This waits until its author signs in again');
}

/** Null where the server does not know the user or the session, as after a restore. */
interface Standing extends Pick<DeviceRow, 'status' | 'stolen'> {
  role: Role | null;
  active: Flag | null;
  refreshHash: string | null;
  sessionExpiresAt: string | null;
}

const selectStanding = prepared(({ db, clinicId }, holder: Pick<Credential, 'userId' | 'deviceId' | 'sessionId'>) =>
  db
    .selectFrom('devices')
    .leftJoin('users', (join) =>
      join.onRef('users.clinicId', '=', 'devices.clinicId').on('users.id', '=', holder.userId),
    )
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', holder.sessionId))
    .select(['role', 'active', 'status', 'stolen', 'refreshHash', 'sessions.expiresAt as sessionExpiresAt'])
    .where('devices.clinicId', '=', clinicId)
    .where('devices.id', '=', holder.deviceId),
);

async function standingOf(db: Db, { clinicId, userId, deviceId, sessionId }: Credential): Promise<Standing> {
  const [standing] = await selectStanding({ db, clinicId }, { userId, deviceId, sessionId });
  if (!standing) throw invalidToken();
  return standing;
}

export function isSignedIn(refreshHash: string | null): boolean {
  return refreshHash !== null && refreshHash !== SIGNED_OUT && refreshHash !== ENDED;
}

/** The holder's role as it is now. Refuses unless their device, account and session are all in good standing. */
export async function currentRole(db: Db, credential: Credential): Promise<Role> {
  const { role, active, status, refreshHash } = await standingOf(db, credential);
  if (status === 'revoked') throw deviceRevoked();
  if (active === 0) throw userDeactivated();
  if (!role || status !== 'approved' || !isSignedIn(refreshHash)) throw invalidToken();
  return role;
}

/** Why an upload token's work goes to Needs filing; null while its holder could as well sign in and file it. */
function handOverReason(standing: Standing, signsWork: boolean, now: number): BundleReason | null {
  const { role, active, status, stolen, refreshHash, sessionExpiresAt } = standing;
  if (stolen) throw new Refusal(401, ERROR_CODES.deviceStolen, 'An admin has marked this device as stolen');
  if (status === 'pending' || refreshHash === ENDED) throw invalidToken();
  if (status === 'revoked') return 'revoked_device';
  if (!role || !active) return 'deactivated_user';
  if (!roleCan(role, 'writeCharts')) return 'changed_role';
  if (refreshHash === SIGNED_OUT && !signsWork) return 'ended_session';
  return sessionExpiresAt && Date.parse(sessionExpiresAt) > now ? null : 'ended_session';
}

export async function authenticate(
  { db, tokens, now }: Pick<Services, 'db' | 'tokens' | 'now'>,
  token: string,
): Promise<Caller> {
  const claims = await tokens.read(token);
  if (!claims) throw invalidToken();
  const { clinicId, sub: userId, deviceId, sid: sessionId } = claims;
  const credential = { clinicId, userId, deviceId, sessionId, uploadOnly: claims.use === 'upload' };
  const issuedAt = (claims.iat ?? 0) * 1000;
  if (claims.use === 'upload') {
    const handOver = handOverReason(await standingOf(db, credential), claims.signsWork ?? false, now());
    const authorship = claims.signsWork ? 'unproven' : 'presumed';
    return { ...credential, role: claims.role, handOver, authorship, issuedAt };
  }
  // Standing comes before expiry, so that a device that was away learns of its revocation.
  const role = await currentRole(db, credential);
  if (claims.exp * 1000 <= now()) throw invalidToken();
  return { ...credential, role, handOver: null, authorship: 'session', issuedAt };
}
