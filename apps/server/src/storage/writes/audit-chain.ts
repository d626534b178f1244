import { keyedHash } from '../crypto/keyring';
import type { AuditRow } from '../db/schema';

const CHAIN_VERSION = 1;

/** Each event's hash covers the one before it, and is keyed, so the database alone cannot forge a chain. */
export function chainHash(key: Buffer, previousHash: string, event: Omit<AuditRow, 'hash'>): string {
  const { clinicId, position, id, userId, deviceId, action, targetType, targetId, patientId, at, receivedAt } = event;
  const fields = [clinicId, position, id, userId, deviceId, action, targetType, targetId, patientId, at, receivedAt];
  return keyedHash(
    key,
    JSON.stringify([CHAIN_VERSION, previousHash, ...fields, ...(event.reason ? [event.reason] : [])]),
  );
}
