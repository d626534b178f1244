import { type Credentials, ERROR_CODES, type Login, type SignInResult } from '@clinic-photos/domain';
import type { Db, UserRow } from '../../../storage/db/schema';
import { enrolDevice } from '../devices/service';
import { Refusal } from '../../../runtime/errors';
import type { Services } from '../../services';
import { findAccountByEmail, getAccount } from '../staff/store';
import { userDeactivated } from './caller';
import { passwordMatches } from './passwords';
import { grantSession, openSession } from './sessions';

export function invalidCredentials(): Refusal {
  return new Refusal(401, ERROR_CODES.invalidCredentials, 'Wrong e-mail or password');
}

/** The account whose e-mail address and password these are, or null. */
export async function checkCredentials(db: Db, { email, password }: Credentials): Promise<UserRow | null> {
  const account = await findAccountByEmail(db, email);
  return (await passwordMatches(account?.passwordHash, password)) && account ? account : null;
}

export async function signIn(services: Services, claimed: UserRow, login: Login): Promise<SignInResult> {
  const actor = { clinicId: claimed.clinicId, userId: claimed.id, deviceId: login.deviceId };
  const { result } = await services.writer.write(actor, async (write) => {
    // An admin may have acted while the password was being checked.
    const account = await getAccount(write, claimed.id);
    if (account.passwordHash !== claimed.passwordHash) throw invalidCredentials();
    if (!account.active) throw userDeactivated();
    const device = await enrolDevice(write, login);
    return { device, session: device.status === 'approved' ? await openSession(write, account, device) : null };
  });
  if (result.session) return grantSession(services, result.session, login.signsWork);
  throw new Refusal(403, ERROR_CODES.devicePending, 'Device pending approval', { shortCode: result.device.shortCode });
}
