import { ERROR_CODES, type Login, type SignInResult } from '@clinic-photos/domain';
import { enrolDevice } from '../devices/service';
import { Refusal } from '../errors';
import type { Services } from '../services';
import { findAccountByEmail, getAccount } from '../staff/store';
import { userDeactivated } from './caller';
import { passwordMatches } from './passwords';
import { grantSession, openSession } from './sessions';

function invalidCredentials(): Refusal {
  return new Refusal(401, ERROR_CODES.invalidCredentials, 'Wrong e-mail or password');
}

export async function signIn(services: Services, login: Login): Promise<SignInResult> {
  const claimed = await findAccountByEmail(services.db, login.email);
  if (!(await passwordMatches(claimed?.passwordHash, login.password)) || !claimed) throw invalidCredentials();

  const actor = { clinicId: claimed.clinicId, userId: claimed.id, deviceId: login.deviceId };
  const { result } = await services.writer.write(actor, async (write) => {
    // An admin may have acted while the password was being checked.
    const account = await getAccount(write, claimed.id);
    if (account.passwordHash !== claimed.passwordHash) throw invalidCredentials();
    if (!account.active) throw userDeactivated();
    const device = await enrolDevice(write, login);
    return { device, session: device.status === 'approved' ? await openSession(write, account, device) : null };
  });
  if (result.session) return grantSession(services, result.session);
  throw new Refusal(403, ERROR_CODES.devicePending, 'Device pending approval', { shortCode: result.device.shortCode });
}
