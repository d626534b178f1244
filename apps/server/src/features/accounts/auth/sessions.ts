import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, type OwnStanding, roleCan, type SignInResult, type Tokens } from '@clinic-photos/domain';
import type { SelectQueryBuilder } from 'kysely';
import { isoTime } from '../../../runtime/clock';
import { hashSecret, keyedHash } from '../../../storage/crypto/keyring';
import {
  type Db,
  type DeviceRow,
  ENDED,
  type Scope,
  SIGNED_OUT,
  type Tables,
  type UserRow,
} from '../../../storage/db/schema';
import { deviceKeyOf } from '../devices/device-key';
import { updateDevice } from '../devices/store';
import { getAccount } from '../staff/store';
import { getRecord } from '../../../storage/records/store';
import { isInHistory } from '../../../storage/records/history';
import type { Services } from '../../services';
import type { StaffWrite } from '../../../storage/writes/write';
import { currentRole, invalidToken, isSignedIn } from './caller';

const IDLE_SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface OpenedSession extends Pick<SignInResult, 'user' | 'clinic' | 'refreshToken' | 'passwordResetAt'> {
  id: string;
  device: DeviceRow;
}

export async function openSession(write: StaffWrite, account: UserRow, device: DeviceRow): Promise<OpenedSession> {
  const { db, clinicId, at } = write;
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('hex');
  const expiresAt = isoTime(Date.parse(at) + IDLE_SESSION_LIFETIME_MS);
  await db
    .deleteFrom('sessions')
    .where('clinicId', '=', clinicId)
    .where('userId', '=', account.id)
    .where('expiresAt', '<=', at)
    .where('refreshHash', '!=', ENDED)
    .execute();
  await db
    .insertInto('sessions')
    .values({ id, clinicId, userId: account.id, deviceId: device.id, refreshHash: hashSecret(refreshToken), expiresAt })
    .execute();
  await updateDevice(write, device.id, { userId: account.id, lastSeenAt: at });
  await db
    .updateTable('users')
    .set({ passwordResetAt: null })
    .where('clinicId', '=', clinicId)
    .where('id', '=', account.id)
    .execute();
  await write.audit('signin', 'user', account.id);
  const clinic = await db
    .selectFrom('clinics')
    .select(['id', 'name'])
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  const user = await getRecord(write, 'user', account.id);
  return { id, device, user, clinic, refreshToken, passwordResetAt: account.passwordResetAt };
}

/** Signing is kept out of the write, which would hold the clinic's lock meanwhile. */
export async function grantSession(
  { tokens, keys }: Pick<Services, 'tokens' | 'keys'>,
  { id, device, ...session }: OpenedSession,
  signsWork = false,
): Promise<SignInResult> {
  const { role, clinicId, id: userId } = session.user;
  const actor = { clinicId, userId, deviceId: device.id };
  const holdsCharts = roleCan(role, 'readCharts');
  return {
    ...session,
    accessToken: await tokens.signAccess(actor, role, id),
    deviceKey: holdsCharts ? deviceKeyOf(keys, device).toString('base64') : null,
    uploadToken: holdsCharts ? await tokens.signUpload(actor, role, id, signsWork) : null,
    ...(holdsCharts && signsWork && { authorKey: tokens.authorKey(id).toString('base64') }),
  };
}

export async function endSessions({ db, clinicId }: Scope, userId: string, sparedId = ''): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('clinicId', '=', clinicId)
    .where('userId', '=', userId)
    .where('id', '!=', sparedId)
    .where('refreshHash', '!=', ENDED)
    .execute();
}

/** Ends all of a session's tokens, the upload token too. Only someone who has held one knows its id. */
export async function endSession(db: Db, id: string, receipts: readonly string[] = []): Promise<boolean> {
  const session = await db.selectFrom('sessions').select('clinicId').where('id', '=', id).executeTakeFirst();
  if (!session) return true;
  // After a restore, the token is still needed to send that work again.
  for (const receipt of receipts) if (!(await isInHistory({ db, ...session }, receipt))) return false;
  await db.updateTable('sessions').set({ refreshHash: ENDED, successorHash: null }).where('id', '=', id).execute();
  return true;
}

/** For a locked device, which cannot open its tokens to try them. It learns only of the user who signed in on it last. */
export async function sessionStanding(
  db: Db,
  device: DeviceRow,
  userId: string,
  at: string,
): Promise<OwnStanding['session']> {
  if (device.status !== 'approved' || device.userId !== userId) return { state: 'expired' };
  const { clinicId } = device;
  const { active, role } = await getAccount({ db, clinicId }, userId);
  if (!active) return { state: 'deactivated' };
  const sessions = await db
    .selectFrom('sessions')
    .select('refreshHash')
    .where('clinicId', '=', clinicId)
    .where('userId', '=', userId)
    .where('deviceId', '=', device.id)
    .where('refreshHash', '!=', ENDED)
    .where('expiresAt', '>', at)
    .execute();
  return sessions.some(({ refreshHash }) => isSignedIn(refreshHash)) ? { state: 'live', role } : { state: 'expired' };
}

function holderOf(db: Db, tokenHash: string): SelectQueryBuilder<Tables, 'sessions', object> {
  return db
    .selectFrom('sessions')
    .where((row) => row.or([row('refreshHash', '=', tokenHash), row('successorHash', '=', tokenHash)]));
}

/** Ends a session's refresh and access tokens. An unknown token has ended already. */
export async function signOut(db: Db, refreshToken: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ refreshHash: SIGNED_OUT, successorHash: null })
    .where('id', 'in', holderOf(db, hashSecret(refreshToken)).select('id'))
    .execute();
}

/**
 * A token always has the same successor, and holds until that successor is used. So a lost reply,
 * or ten refreshes at once, leave the device with a token that works.
 */
export async function refreshSession(
  { db, keys, tokens, now }: Pick<Services, 'db' | 'keys' | 'tokens' | 'now'>,
  presented: string,
): Promise<Tokens> {
  const presentedHash = hashSecret(presented);
  const holder = holderOf(db, presentedHash);
  const session = await holder.selectAll().executeTakeFirst();
  if (!session) throw invalidToken();
  const role = await currentRole(db, { ...session, sessionId: session.id, uploadOnly: false });
  if (session.expiresAt <= isoTime(now())) throw invalidToken();

  const refreshToken = keyedHash(keys.refresh, presented);
  await db
    .updateTable('sessions')
    .set({
      refreshHash: presentedHash,
      successorHash: hashSecret(refreshToken),
      expiresAt: isoTime(now() + IDLE_SESSION_LIFETIME_MS),
    })
    .where('id', 'in', holder.select('id'))
    .where('refreshHash', 'not in', [SIGNED_OUT, ENDED])
    .execute();
  return { accessToken: await tokens.signAccess(session, role, session.id), refreshToken };
}
