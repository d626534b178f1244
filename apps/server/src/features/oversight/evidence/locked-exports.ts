import type { LockedExport } from '@clinic-photos/domain';
import { readableCode } from '../../accounts/auth/codes';
import { seal, unseal } from '../../../storage/crypto/seal';
import type { Scope } from '../../../storage/db/schema';
import { idConflict } from '../../../runtime/errors';
import { chartIdsOf } from '../../charts/records/charts';
import type { StaffWrite } from '../../../storage/writes/write';

function nameOf(clinicId: string, id: string): string {
  return `export ${clinicId}/${id}`;
}

/** Makes the passphrase of an admin's export. At 99 bits it withstands guessing, though ZIP's key derivation is quick. */
export async function lockExport(write: StaffWrite, key: Buffer, id: string, patientId: string): Promise<string> {
  const { clinicId } = write;
  const passphrase = Array.from({ length: 5 }, () => readableCode(4)).join('-');
  const sealedPassphrase = seal(key, nameOf(clinicId, id), Buffer.from(passphrase));
  await write.db
    .insertInto('lockedExports')
    .values({ clinicId, id, patientId, createdBy: write.actor.userId, createdAt: write.at, sealedPassphrase })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idConflict);
  return passphrase;
}

/** Newest first. */
export async function listLockedExports(scope: Scope, key: Buffer, patientId: string): Promise<LockedExport[]> {
  const rows = await scope.db
    .selectFrom('lockedExports')
    .select(['id', 'createdBy', 'createdAt', 'sealedPassphrase'])
    .where('clinicId', '=', scope.clinicId)
    .where('patientId', 'in', await chartIdsOf(scope, patientId))
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ sealedPassphrase, ...row }) => ({
    ...row,
    passphrase: unseal(key, nameOf(scope.clinicId, row.id), sealedPassphrase).toString(),
  }));
}
