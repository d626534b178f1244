import type { PasswordChange } from '@clinic-photos/domain';
import { Refusal } from '../../../runtime/errors';
import type { Services } from '../../services';
import { getAccount, saveAccount } from '../staff/store';
import { type Caller, currentRole } from './caller';
import type { Guesses } from './guesses';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions } from './sessions';

/** The caller's own session goes on, and every other session of theirs ends. */
export async function changeOwnPassword(
  { db, writer }: Services,
  guesses: Guesses,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const account = await getAccount({ db, clinicId: caller.clinicId }, caller.userId);
  const matches = (password: string): Promise<boolean> => passwordMatches(account.passwordHash, password);
  // The new one matches when the call is repeated because its answer was lost.
  const check = async (): Promise<boolean> => (await matches(currentPassword)) || matches(newPassword);
  if (!(await guesses.ownPassword(account, caller.deviceId, check))) {
    throw new Refusal(400, 'wrong_password', 'This is not your current password', { field: 'currentPassword' });
  }
  const passwordHash = await hashPassword(newPassword);
  await writer.write(caller, async (write) => {
    // A reset, or a change on another device, may have ended this session during the hashing.
    await currentRole(write.db, caller);
    await saveAccount(write, { ...(await getAccount(write, account.id)), passwordHash });
    await endSessions(write, account.id, caller.sessionId);
    await write.audit('set_password', 'user', account.id);
  });
}
