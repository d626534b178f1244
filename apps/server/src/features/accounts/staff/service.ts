import { randomUUID } from 'node:crypto';
import type { InvitedUser, NewUser, User, UserEdit } from '@clinic-photos/domain';
import { cancelCodes, issueCode } from '../auth/codes';
import { endSessions } from '../auth/sessions';
import { flag, type UserRow } from '../../../storage/db/schema';
import { Refusal } from '../../../runtime/errors';
import type { StaffWrite, Write } from '../../../storage/writes/write';
import { findAccountByEmail, getAccount, hasWorkingAdminBesides, saveAccount } from './store';

async function requireFreeAddress({ db }: Write, email: string): Promise<void> {
  if (await findAccountByEmail(db, email)) {
    throw new Refusal(409, 'duplicate_email', 'This e-mail address already has an account', { field: 'email' });
  }
}

export async function addAccount(write: Write, account: NewUser & Pick<UserRow, 'id' | 'passwordHash'>): Promise<User> {
  await requireFreeAddress(write, account.email);
  return saveAccount(write, { ...account, clinicId: write.clinicId, active: 1, passwordResetAt: null });
}

async function withPasswordCode(write: Write, user: User): Promise<InvitedUser> {
  const { code, expiresAt } = await issueCode(write.db, 'password', write.at, user);
  return { ...user, inviteCode: code, inviteExpiresAt: expiresAt };
}

/** An account that nobody can use, such as one that came back after a restore, is opened again with the work under it. */
export async function inviteUser(write: StaffWrite, details: NewUser): Promise<InvitedUser> {
  const closed = await findAccountByEmail(write.db, details.email);
  if (closed?.clinicId === write.clinicId && !closed.active && !closed.passwordHash) {
    await editUser(write, closed.id, { ...details, active: true });
    return resetPassword(write, closed.id);
  }
  const user = await addAccount(write, { ...details, id: randomUUID(), passwordHash: null });
  await write.audit('invite', 'user', user.id);
  return withPasswordCode(write, user);
}

async function keepAnAdminBesides(write: Write, account: UserRow): Promise<void> {
  if (account.role === 'admin' && !(await hasWorkingAdminBesides(write, account.id))) {
    throw new Refusal(409, 'last_admin', 'This is the only admin. Add another admin first');
  }
}

export async function editUser(write: StaffWrite, id: string, edit: UserEdit): Promise<User> {
  const before = await getAccount(write, id);
  const after = { ...before, ...edit, active: flag(edit.active ?? before.active === 1) };
  if (after.role !== before.role) {
    if (id === write.actor.userId)
      throw new Refusal(403, 'own_role', 'Nobody can change their own role', { field: 'role' });
    await keepAnAdminBesides(write, before);
    await write.audit('change_role', 'user', id, { reason: `From ${before.role} to ${after.role}` });
  }
  if (before.active && !after.active) {
    await keepAnAdminBesides(write, before);
    await cancelCodes(write.db, id);
  }
  // Until now the old sessions told their devices why they were refused.
  if (after.active && !before.active) await endSessions(write, id);
  if (after.active !== before.active) await write.audit(after.active ? 'reactivate' : 'deactivate', 'user', id);
  if (after.email !== before.email) await requireFreeAddress(write, after.email);
  for (const field of ['displayName', 'email'] as const) {
    if (after[field] === before[field]) continue;
    await write.audit('edit', 'user', id, { reason: `From “${before[field]}” to “${after[field]}”` });
  }
  return saveAccount(write, after);
}

/** Ends the password and every session at once. For someone who never had a password, it renews the invite. */
export async function resetPassword(write: StaffWrite, id: string): Promise<InvitedUser> {
  const account = await getAccount(write, id);
  if (!account.active) throw new Refusal(409, 'inactive_user', 'Reactivate this account first');
  await keepAnAdminBesides(write, account);
  const passwordResetAt = account.passwordHash ? write.at : account.passwordResetAt;
  const user = await saveAccount(write, { ...account, passwordHash: null, passwordResetAt });
  await endSessions(write, id);
  await write.audit(passwordResetAt ? 'reset_password' : 'invite', 'user', id);
  return withPasswordCode(write, user);
}
