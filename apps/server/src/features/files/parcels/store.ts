import { DAY_MS, ERROR_CODES } from '@clinic-photos/domain';
import { Refusal } from '../../../runtime/errors';
import type { HeldParcelRow, ParcelKey, Scope } from '../../../storage/db/schema';
import type { StaffWrite } from '../../../storage/writes/write';
import { DAILY_QUOTA } from '../../accounts/devices/quota';

/** As long as iOS keeps trying a request. The device still has everything, so nothing is lost after that. */
const KEPT_MS = 7 * DAY_MS;

export type HeldParcel = Pick<HeldParcelRow, 'id' | 'afterId' | 'sealedCall' | 'body'>;

function keyOf({ clinicId, actor, at }: StaffWrite, name: string): ParcelKey {
  return { clinicId, deviceId: actor.deviceId, id: name, expiresAt: Date.parse(at) + KEPT_MS };
}

export async function hasPassed({ db, clinicId }: Scope, deviceId: string, name: string): Promise<boolean> {
  const query = db.selectFrom('passedParcels').select('id').where('clinicId', '=', clinicId);
  return !!(await query.where('deviceId', '=', deviceId).where('id', '=', name).executeTakeFirst());
}

export async function dropParcel({ db, clinicId, actor }: StaffWrite, name: string): Promise<void> {
  const query = db.deleteFrom('heldParcels').where('clinicId', '=', clinicId);
  await query.where('deviceId', '=', actor.deviceId).where('id', '=', name).execute();
}

async function dropExpired({ db, clinicId, at }: StaffWrite): Promise<void> {
  for (const table of ['heldParcels', 'passedParcels'] as const) {
    await db.deleteFrom(table).where('clinicId', '=', clinicId).where('expiresAt', '<', Date.parse(at)).execute();
  }
}

/** Lets the parcels that come after this one go, now or whenever they arrive. */
export async function markPassed(write: StaffWrite, name: string): Promise<void> {
  await dropExpired(write);
  const row = keyOf(write, name);
  await write.db
    .insertInto('passedParcels')
    .values(row)
    .onConflict((conflict) => conflict.columns(['clinicId', 'deviceId', 'id']).doUpdateSet(row))
    .execute();
}

export async function holdParcel(write: StaffWrite, parcel: HeldParcel): Promise<void> {
  const { db, clinicId, actor } = write;
  await dropExpired(write);
  await dropParcel(write, parcel.id);
  const held = await db
    .selectFrom('heldParcels')
    .select(({ fn }) => [fn.countAll().as('items'), fn.sum('bytes').as('bytes')])
    .where('clinicId', '=', clinicId)
    .where('deviceId', '=', actor.deviceId)
    .executeTakeFirstOrThrow();
  const bytes = parcel.body.length + parcel.sealedCall.length;
  if (Number(held.items) >= DAILY_QUOTA.items || Number(held.bytes) + bytes > DAILY_QUOTA.kibibytes * 1024) {
    const message = 'The server holds all the waiting work that it may for this device. Open the app to send the rest';
    throw new Refusal(429, ERROR_CODES.quotaExceeded, message);
  }
  await db
    .insertInto('heldParcels')
    .values({ ...keyOf(write, parcel.id), ...parcel, bytes })
    .execute();
}

/** The names of the device's held parcels whose turn has come. */
export async function listDue({ db, clinicId }: Scope, deviceId: string): Promise<string[]> {
  const due = await db
    .selectFrom('heldParcels as held')
    .innerJoin('passedParcels as passed', (join) =>
      join
        .onRef('passed.clinicId', '=', 'held.clinicId')
        .onRef('passed.deviceId', '=', 'held.deviceId')
        .onRef('passed.id', '=', 'held.afterId'),
    )
    .select('held.id')
    .where('held.clinicId', '=', clinicId)
    .where('held.deviceId', '=', deviceId)
    .orderBy('held.id')
    .execute();
  return due.map(({ id }) => id);
}

export function findParcel({ db, clinicId }: Scope, deviceId: string, name: string): Promise<HeldParcel | undefined> {
  const query = db.selectFrom('heldParcels').select(['id', 'afterId', 'sealedCall', 'body']);
  return query
    .where('clinicId', '=', clinicId)
    .where('deviceId', '=', deviceId)
    .where('id', '=', name)
    .executeTakeFirst();
}
