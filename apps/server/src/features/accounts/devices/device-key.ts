import { deriveKey, type Keyring } from '../../../storage/crypto/keyring';
import type { DeviceRow } from '../../../storage/db/schema';

/** The key of a device's local store. It is derived, never stored, so it survives a restore. */
export function deviceKeyOf(keys: Pick<Keyring, 'devices'>, { clinicId, id, secretHash }: DeviceRow): Buffer {
  return deriveKey(keys.devices, clinicId, id, secretHash);
}
