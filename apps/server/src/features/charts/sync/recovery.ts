import {
  type Change,
  changeSchema,
  chartIdOf,
  ERROR_CODES,
  idSchema,
  newUserSchema,
  recover,
  type Report,
  roleCan,
  type User,
  type Values,
} from '@clinic-photos/domain';
import { isoTime } from '../../../runtime/clock';
import { Refusal } from '../../../runtime/errors';
import type { Db, Scope } from '../../../storage/db/schema';
import { findRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';
import type { Caller } from '../../accounts/auth/caller';
import { findAccountByEmail, saveAccount, supersededAddress } from '../../accounts/staff/store';
import type { FileVault } from '../../files/vault';
import { commitLedger } from '../records/operations';
import { clinicHistory, type Cursor, type Issue, isStale } from './cursor';

/** A device that follows the present history has dropped the old one, so its recovery is over. */
export class Followers {
  private readonly noted = new Set<string>();

  constructor(private readonly db: Db) {}

  /** Takes a cursor that is not stale. A restore restarts the server or changes the epoch, so once is enough. */
  async note({ clinicId, deviceId }: Caller, cursor: Cursor & Issue): Promise<void> {
    const key = `${cursor.epoch} ${deviceId}`;
    const isCaughtUp = cursor.point.startsWith(`${cursor.position}-`);
    if (this.noted.has(key) || !isCaughtUp || cursor.deviceId !== deviceId) return;
    const cursorAt = isoTime(cursor.issuedAt);
    await this.db
      .insertInto('followers')
      .values({ clinicId, deviceId, cursorAt })
      .onConflict((conflict) =>
        conflict.columns(['clinicId', 'deviceId']).doUpdateSet({ cursorAt }).where('followers.cursorAt', '<', cursorAt),
      )
      .execute();
    this.noted.add(key);
  }
}

async function requireLoss(write: StaffWrite, cursor: Cursor & Issue): Promise<void> {
  const { clinicId, deviceId } = write.actor;
  if (cursor.deviceId && cursor.deviceId !== deviceId) {
    throw new Refusal(403, ERROR_CODES.forbidden, 'This cursor was given to another device');
  }
  const followers = write.db.selectFrom('followers').select('cursorAt').where('clinicId', '=', clinicId);
  const { cursorAt = '' } = (await followers.where('deviceId', '=', deviceId).executeTakeFirst()) ?? {};
  const isOver = isoTime(cursor.issuedAt) < cursorAt;
  if (isOver || cursor.view !== 'charts' || !(await isStale(write, await clinicHistory(write), cursor))) {
    throw new Refusal(409, ERROR_CODES.nothingLost, 'The server has lost nothing that this device can still give back');
  }
}

/** A lost account comes back deactivated and with no password, so that its work keeps its author's name. */
async function recoverUser(write: StaffWrite, lost: User, { isProven, isByDoctor }: Report): Promise<void> {
  const { id } = lost;
  const details = newUserSchema.safeParse(lost).data;
  if (!details || !(isProven || isByDoctor) || (await findRecord(write, 'user', id))) return;
  const email = (await findAccountByEmail(write.db, details.email)) ? supersededAddress(id) : details.email;
  const closed = { active: 0, passwordHash: null, passwordResetAt: null } as const;
  await saveAccount(write, { clinicId: write.clinicId, id, ...details, email, ...closed });
  await write.audit('restore', 'user', id);
}

/** Every change is audited at its own time, so such an event shows that this version is only old, and was never lost. */
async function isInTrail({ db, clinicId }: Scope, { type, record }: Change): Promise<boolean> {
  const event = db
    .selectFrom('auditEvents')
    .select('id')
    .where('clinicId', '=', clinicId)
    .where('patientId', '=', chartIdOf(type, record) ?? '')
    .where('receivedAt', '=', record.changedAt ?? '');
  return (
    (await event.executeTakeFirst()) !== undefined &&
    (await findRecord({ db, clinicId }, type, record.id)) !== undefined
  );
}

/** Takes back records from a history that the server has lost, and answers with the media whose files it lacks. */
export async function recoverRecords(
  write: StaffWrite,
  vault: FileVault,
  { role }: Caller,
  cursor: Cursor & Issue,
  sent: { type: string; record: Values }[],
): Promise<string[]> {
  await requireLoss(write, cursor);
  const missingFiles: string[] = [];
  for (const raw of sent) {
    const change = changeSchema.safeParse(raw).data;
    if (change?.record.clinicId !== write.clinicId || !idSchema.safeParse(change.record.id).success) continue;
    const { type, record } = change;
    const isProven = raw.record.proof === write.proofOf(type, raw.record);
    const report = { isProven, isByDoctor: roleCan(role, 'writeCharts') };
    if (type === 'user') await recoverUser(write, record, report);
    else if (isProven || !(await isInTrail(write, change))) {
      const intake = { handOver: null, queued: true };
      const changedAt = isProven ? record.changedAt : undefined;
      await commitLedger(write, vault, { intake, changedAt }, (ledger) => recover(ledger, type, record, report));
    }
    const media = type === 'media' && (await findRecord(write, type, record.id));
    if (media && media.uploadState !== 'stored') missingFiles.push(media.id);
  }
  return missingFiles;
}
