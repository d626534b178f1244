import type { ChangeType } from '@clinic-photos/domain';
import type { Intake } from '../../accounts/access';
import { ANY_ORIGIN, type Draft, saveRecord } from '../../../storage/records/store';
import type { StaffWrite } from '../../../storage/writes/write';

export const RECOVERY: Intake = { handOver: null, queued: true };

type Dated = { changedAt?: string };

export function isNewer(lost: Dated, held: Dated): boolean {
  return (lost.changedAt ?? '') > (held.changedAt ?? '');
}

/** The record keeps its first author and its time, so that a later version from another device still wins. The audit log names who resent it. */
export async function saveRecovered<Type extends ChangeType>(
  write: StaffWrite,
  type: Type,
  record: Draft<Type> & Dated,
  patientId?: string,
): Promise<void> {
  await saveRecord(write, type, record, { origin: ANY_ORIGIN, changedAt: record.changedAt });
  await write.audit('restore', type, record.id, { patientId });
}
