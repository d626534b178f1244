import type { Device, DeviceProof, OutputStatus } from '@clinic-photos/domain';
import type { SelectQueryBuilder } from 'kysely';
import { hashSecret } from '../../../storage/crypto/keyring';
import type { Db, DeviceRow, Scope, Tables } from '../../../storage/db/schema';
import { notFound } from '../../../runtime/errors';
import { type Page, pageOf, type PageQuery } from '../../../storage/db/paging';

export function toDevice(row: DeviceRow): Device {
  const { id, clinicId, userId, kind, label, shortCode, status, lastSeenAt, lastSyncAt, unsentCount } = row;
  return {
    id,
    clinicId,
    userId,
    // An app of release 0.1.0 knows no other kinds.
    kind: kind === 'bridge' ? 'workstation' : kind,
    label,
    shortCode,
    status,
    stolen: row.stolen === 1,
    lastSeenAt,
    lastSyncAt,
    unsentCount,
    ...(kind === 'bridge' && { bridge: { outputs: JSON.parse(row.outputs ?? '[]') as OutputStatus[] } }),
  };
}

export function selectDevices({ db, clinicId }: Scope): SelectQueryBuilder<Tables, 'devices', DeviceRow> {
  return db.selectFrom('devices').selectAll().where('clinicId', '=', clinicId);
}

export function getDevice(scope: Scope, id: string): Promise<DeviceRow> {
  return selectDevices(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('device'));
}

export async function updateDevice({ db, clinicId }: Scope, id: string, changed: Partial<DeviceRow>): Promise<void> {
  await db.updateTable('devices').set(changed).where('clinicId', '=', clinicId).where('id', '=', id).execute();
}

export async function listDevices(scope: Scope, { cursor = '', limit }: PageQuery): Promise<Page<Device>> {
  const rows = await selectDevices(scope)
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return pageOf(rows.map(toDevice), limit, (device) => device.id);
}

/** A device may have met two clinics; the one that it was in touch with last comes first. */
export function selectProven(
  db: Db,
  { deviceId, deviceSecret }: DeviceProof,
): SelectQueryBuilder<Tables, 'devices', DeviceRow> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .where('secretHash', '=', hashSecret(deviceSecret))
    .orderBy('lastSeenAt', 'desc');
}

export function getProvenDevice(db: Db, proof: DeviceProof): Promise<DeviceRow> {
  return selectProven(db, proof).executeTakeFirstOrThrow(() => notFound('device'));
}

export async function findApprovingClinic(db: Db, proof: DeviceProof): Promise<string | undefined> {
  return (await selectProven(db, proof).where('status', '=', 'approved').executeTakeFirst())?.clinicId;
}
