import { BRIDGE_TOKEN_PREFIX, type DeviceProof, ERROR_CODES } from '@clinic-photos/domain';
import { Refusal } from '../../../runtime/errors';
import type { CodeRow, Db, DeviceRow } from '../../../storage/db/schema';
import type { Services } from '../../services';
import { deviceRevoked, invalidToken } from '../auth/caller';
import { invalidCode, spendCode } from '../auth/codes';
import { enrolDevice } from './service';
import { selectProven } from './store';

/** A bridge acts for no user, so it outlives the account of the doctor who made it. */
export interface BridgeCaller {
  clinicId: string;
  deviceId: string;
  userId: null;
  proof: DeviceProof;
}

/** Refuses one that is unknown or revoked. */
export async function getBridge(db: Db, proof: DeviceProof): Promise<DeviceRow> {
  const device = await selectProven(db, proof).where('kind', '=', 'bridge').executeTakeFirstOrThrow(invalidToken);
  if (device.status === 'revoked') throw deviceRevoked();
  return device;
}

export async function getApprovedBridge(db: Db, proof: DeviceProof): Promise<DeviceRow> {
  const device = await getBridge(db, proof);
  if (device.status === 'approved') return device;
  throw new Refusal(403, ERROR_CODES.devicePending, 'Device pending approval', { shortCode: device.shortCode });
}

/** A bridge's token is its id and its secret, and is checked against its standing at every call. */
export async function authenticateBridge(db: Db, token: string): Promise<BridgeCaller> {
  const [deviceId = '', deviceSecret = ''] = token.slice(BRIDGE_TOKEN_PREFIX.length).split('.');
  const proof = { deviceId, deviceSecret };
  const { clinicId } = await getApprovedBridge(db, proof);
  return { clinicId, deviceId, userId: null, proof };
}

export async function enrolBridge({ writer }: Services, code: CodeRow, proof: DeviceProof): Promise<void> {
  const { clinicId, userId, label } = code;
  if (!clinicId || !userId || !label) throw invalidCode();
  await writer.write({ clinicId, userId, deviceId: proof.deviceId }, async (write) => {
    await spendCode(write.db, code);
    await enrolDevice(write, { ...proof, deviceKind: 'bridge', deviceLabel: label });
  });
}
