import type { Recovery, SignInResult } from '@clinic-photos/domain';
import type { CodeRow, UserRow } from '../../../storage/db/schema';
import { approveDevice, enrolDevice } from '../devices/service';
import { OperatorError } from '../../../runtime/errors';
import type { Services } from '../../services';
import { findAccountByEmail, getAccount, saveAccount } from '../staff/store';
import type { Write } from '../../../storage/writes/write';
import { userDeactivated } from './caller';
import { invalidCode, type IssuedCode, issueCode, spendCode } from './codes';
import { hashPassword } from './passwords';
import { endSessions, grantSession, openSession } from './sessions';

interface PreparedChange {
  owner: { clinicId: string; userId: string };
  apply: (write: Write) => Promise<UserRow>;
}

/** Hashes the password before any lock is taken. */
async function preparePasswordChange(code: CodeRow, password: string): Promise<PreparedChange> {
  const { clinicId, userId } = code;
  if (!clinicId || !userId) throw invalidCode();
  const passwordHash = await hashPassword(password);
  return {
    owner: { clinicId, userId },
    apply: async (write) => {
      await spendCode(write.db, code);
      const account = { ...(await getAccount(write, userId)), passwordHash };
      if (!account.active) throw userDeactivated();
      await saveAccount(write, account);
      await endSessions(write, userId);
      await write.audit('set_password', 'user', userId);
      return account;
    },
  };
}

export async function acceptInvite(services: Services, code: CodeRow, password: string): Promise<{ email: string }> {
  const { owner, apply } = await preparePasswordChange(code, password);
  const { result } = await services.writer.write({ ...owner, deviceId: null }, apply);
  return { email: result.email };
}

export async function issueRecoveryCode(
  { db, writer }: Pick<Services, 'db' | 'writer'>,
  email: string,
): Promise<IssuedCode> {
  const account = await findAccountByEmail(db, email);
  if (account?.role !== 'admin' || !account.active)
    throw new OperatorError(`No active admin has the e-mail address ${email}.`);
  const { result } = await writer.write({ clinicId: account.clinicId, userId: null, deviceId: null }, async (write) => {
    await write.audit('reset_password', 'user', account.id);
    return issueCode(write.db, 'recovery', write.at, account);
  });
  return result;
}

export async function recoverAdmin(services: Services, code: CodeRow, recovery: Recovery): Promise<SignInResult> {
  const { owner, apply } = await preparePasswordChange(code, recovery.password);
  const { result } = await services.writer.write({ ...owner, deviceId: recovery.deviceId }, async (write) => {
    const account = await apply(write);
    if (account.role !== 'admin') throw invalidCode();
    const device = await enrolDevice(write, recovery);
    await approveDevice(write, device.id);
    return openSession(write, account, device);
  });
  return grantSession(services, result);
}
