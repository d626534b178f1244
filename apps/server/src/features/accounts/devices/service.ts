import type { Device, DeviceFields } from '@clinic-photos/domain';
import { deviceRevoked } from '../auth/caller';
import { readableCode } from '../auth/codes';
import { hashSecret } from '../../../storage/crypto/keyring';
import { type DeviceRow, flag, type Scope } from '../../../storage/db/schema';
import { Refusal } from '../../../runtime/errors';
import type { StaffWrite } from '../../../storage/writes/write';
import { getDevice, selectDevices, toDevice, updateDevice } from './store';

const SHORT_CODE_LENGTH = 6;
export const MAX_PENDING_PER_USER = 100;

async function unusedShortCode(scope: Scope): Promise<string> {
  const code = readableCode(SHORT_CODE_LENGTH);
  return (await selectDevices(scope).where('shortCode', '=', code).executeTakeFirst()) ? unusedShortCode(scope) : code;
}

/** A stolen password must not bury the admin's list, or fill the disk. */
async function requireRoomForPending(write: StaffWrite): Promise<void> {
  const pending = await selectDevices(write)
    .where('status', '=', 'pending')
    .where('userId', '=', write.actor.userId)
    .execute();
  if (pending.length < MAX_PENDING_PER_USER) return;
  const message = `${MAX_PENDING_PER_USER} of your devices are waiting for approval. Ask an admin to approve or revoke them`;
  throw new Refusal(429, 'too_many_devices', message);
}

/** The device that these fields prove. One that the clinic has not met becomes pending. */
export async function enrolDevice(
  write: StaffWrite,
  fields: Omit<DeviceFields, 'deviceKind'> & { deviceKind: DeviceRow['kind'] },
): Promise<DeviceRow> {
  const secretHash = hashSecret(fields.deviceSecret);
  const known = await selectDevices(write).where('id', '=', fields.deviceId).executeTakeFirst();
  if (known) {
    // A bridge's approval lets nobody sign in, and a phone's makes no bridge.
    if (known.secretHash !== secretHash || (known.kind === 'bridge') !== (fields.deviceKind === 'bridge')) {
      throw new Refusal(401, 'invalid_device', 'This device id is enrolled with another secret', {
        field: 'deviceSecret',
      });
    }
    if (known.status === 'revoked') throw deviceRevoked();
    return known;
  }
  await requireRoomForPending(write);
  const device: DeviceRow = {
    clinicId: write.clinicId,
    id: fields.deviceId,
    secretHash,
    userId: write.actor.userId,
    kind: fields.deviceKind,
    label: fields.deviceLabel,
    shortCode: await unusedShortCode(write),
    status: 'pending',
    stolen: 0,
    lastSeenAt: write.at,
    lastSyncAt: null,
    unsentCount: 0,
    outputs: null,
  };
  await write.db.insertInto('devices').values(device).execute();
  await write.audit('create', 'device', device.id);
  return device;
}

export async function approveDevice(write: StaffWrite, id: string): Promise<Device> {
  const device = await getDevice(write, id);
  if (device.status === 'revoked') {
    throw new Refusal(409, 'already_revoked', 'A revoked device cannot be approved. Sign in on it to enrol it again');
  }
  if (device.status === 'pending') {
    await updateDevice(write, id, { status: 'approved' });
    await write.audit('approve', 'device', id);
  }
  return toDevice({ ...device, status: 'approved' });
}

export async function renameDevice(write: StaffWrite, id: string, label: string): Promise<Device> {
  const device = await getDevice(write, id);
  if (label !== device.label) {
    await updateDevice(write, id, { label });
    await write.audit('edit', 'device', id, { reason: `From “${device.label}” to “${label}”` });
  }
  return toDevice({ ...device, label });
}

/** Revocation is final, and so is marking a device as stolen, which may come later. */
export async function revokeDevice(write: StaffWrite, id: string, stolen: boolean): Promise<Device> {
  const device = await getDevice(write, id);
  const otherApproved = await selectDevices(write)
    .where('status', '=', 'approved')
    .where('kind', '!=', 'bridge')
    .where('id', '!=', id)
    .limit(1)
    .executeTakeFirst();
  if (!otherApproved) throw new Refusal(409, 'last_device', 'This is the only approved device. Approve another first');

  const standing = { status: 'revoked', stolen: flag(stolen || device.stolen === 1) } as const;
  await updateDevice(write, id, standing);
  if (device.status !== 'revoked') await write.audit('revoke', 'device', id);
  if (device.stolen !== standing.stolen) await write.audit('mark_stolen', 'device', id);
  write.wakesDevices = true;
  return toDevice({ ...device, ...standing });
}
