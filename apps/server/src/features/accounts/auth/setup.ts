import { randomUUID } from 'node:crypto';
import type { Setup, SignInResult } from '@clinic-photos/domain';
import { isoTime } from '../../../runtime/clock';
import type { CodeRow, Db } from '../../../storage/db/schema';
import { approveDevice, enrolDevice } from '../devices/service';
import type { Services } from '../../services';
import { addAccount } from '../staff/service';
import { getAccount } from '../staff/store';
import { type IssuedCode, issueCode, spendCode } from './codes';
import { hashPassword } from './passwords';
import { grantSession, openSession } from './sessions';

export async function hasClinic(db: Db): Promise<boolean> {
  return (await db.selectFrom('clinics').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The code that a starting server prints, or null once it has a clinic. */
export async function issueFirstSetupCode({ db, now }: Pick<Services, 'db' | 'now'>): Promise<IssuedCode | null> {
  return (await hasClinic(db)) ? null : issueCode(db, 'firstClinic', isoTime(now()));
}

/** Creates a clinic, its admin and its first approved device. A refusal leaves the code unspent. */
export async function setUpClinic(services: Services, code: CodeRow, setup: Setup): Promise<SignInResult> {
  const passwordHash = await hashPassword(setup.password);
  const actor = { clinicId: randomUUID(), userId: randomUUID(), deviceId: setup.deviceId };
  const session = await services.writer.foundClinic(setup.clinicName, actor, async (write) => {
    await spendCode(write.db, code);
    await services.auditHeads.begin(actor.clinicId);
    await write.db.deleteFrom('codes').where('purpose', '=', 'firstClinic').execute();
    await write.audit('create', 'clinic', actor.clinicId);
    await addAccount(write, {
      id: actor.userId,
      email: setup.email,
      displayName: setup.displayName,
      role: 'admin',
      passwordHash,
    });
    const device = await enrolDevice(write, setup);
    await approveDevice(write, device.id);
    return openSession(write, await getAccount(write, actor.userId), device);
  });
  return grantSession(services, session);
}
