import type { User } from '@clinic-photos/domain';
import type { Db, Scope, UserRow } from '../../../storage/db/schema';
import { notFound } from '../../../runtime/errors';
import { saveRecord } from '../../../storage/records/store';
import type { Write } from '../../../storage/writes/write';

/** Given to an account that came back after a restore to find its address taken. It only names the author of old work. */
export function supersededAddress(id: string): string {
  return `${id}@recovered.invalid`;
}

/** An e-mail address names one account across all clinics, so signing in needs no clinic. */
export function findAccountByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getAccount({ db, clinicId }: Scope, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('user'));
}

/** An admin who was invited, and has no password yet, cannot stand in for the last one. */
export async function hasWorkingAdminBesides({ db, clinicId }: Scope, id: string): Promise<boolean> {
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('clinicId', '=', clinicId)
    .where('id', '!=', id)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
  return other !== undefined;
}

/** Saves the account, and publishes the part of it that devices may know. */
export async function saveAccount(write: Write, account: UserRow): Promise<User> {
  await write.db
    .insertInto('users')
    .values(account)
    .onConflict((conflict) => conflict.columns(['clinicId', 'id']).doUpdateSet(account))
    .execute();
  const { id, email, displayName, role, active, passwordHash } = account;
  return saveRecord(write, 'user', {
    id,
    email,
    displayName,
    role,
    active: active === 1,
    hasPassword: passwordHash !== null,
  });
}
