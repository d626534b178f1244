import { randomUUID } from 'node:crypto';
import type { IssuedCode } from '../../accounts/auth/codes';
import { issueRecoveryCode } from '../../accounts/auth/password-codes';
import type { Db } from '../../../storage/db/schema';
import type { Services } from '../../services';
import { saveAccount } from '../../accounts/staff/store';
import type { Write } from '../../../storage/writes/write';

export interface AdminRecovery extends IssuedCode {
  email: string;
  clinicName: string;
}

/**
 * An old copy may predate a revocation, a deactivation or a change of password, so nothing that gave access in it does
 * so now. It runs in the transaction that loads the copy, on any release's schema, so it uses only the first one's columns.
 */
export async function startNewEpoch(db: Db, at: string): Promise<void> {
  for (const { id } of await db.selectFrom('clinics').select('id').execute()) {
    await db.updateTable('clinics').set({ epoch: randomUUID() }).where('id', '=', id).execute();
  }
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('codes').execute();
  await db.updateTable('devices').set({ status: 'pending' }).where('status', '=', 'approved').execute();
  await db
    .updateTable('users')
    .set({ passwordHash: null, passwordResetAt: at })
    .where('passwordHash', 'is not', null)
    .execute();
}

async function recordRestore(write: Write): Promise<string[]> {
  await write.audit('restore', 'clinic', write.clinicId);
  const accounts = await write.db.selectFrom('users').selectAll().where('clinicId', '=', write.clinicId).execute();
  // The staff list then shows who is still to be confirmed.
  for (const account of accounts) await saveAccount(write, account);
  return accounts.filter(({ role, active }) => role === 'admin' && active).map(({ email }) => email);
}

/** Audits the restore in each clinic, and gives each active admin a way back in. */
export async function readmitAdmins(services: Services): Promise<AdminRecovery[]> {
  const recoveries: AdminRecovery[] = [];
  for (const clinic of await services.db.selectFrom('clinics').select(['id', 'name']).orderBy('createdAt').execute()) {
    const { result } = await services.writer.write(
      { clinicId: clinic.id, userId: null, deviceId: null },
      recordRestore,
    );
    for (const email of result) {
      recoveries.push({ email, clinicName: clinic.name, ...(await issueRecoveryCode(services, email)) });
    }
  }
  await services.auditHeads.signAll();
  return recoveries;
}
