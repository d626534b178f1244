import { notFound } from '../../../runtime/errors';
import type { StaffWrite } from '../../../storage/writes/write';
import { chartIdsOf } from '../../charts/records/charts';
import { findEvents } from '../audit/store';

/** The log does not pass off a device's word as the server's own knowledge. */
const REASONS = {
  server: 'The download was cut short',
  device: 'The device reports that the download was cut short',
};

/**
 * Adds to an export's event, which stays, since part of the record has left. Both ends may tell of it: the server
 * cannot see what is lost once the last byte is with the network, and the device may never be heard from again.
 */
export async function logCutShort(
  write: StaffWrite,
  { id, patientId }: { id: string; patientId: string },
  seenBy: keyof typeof REASONS,
): Promise<void> {
  const { userId } = write.actor;
  const chartIds = await chartIdsOf(write, patientId);
  const begun = await findEvents(write, { chartIds, userId, action: 'export', downloads: false, limit: 1 });
  if (begun.length === 0) throw notFound('export');
  if (await write.isRepeat(`cut short ${id}`)) return;
  await write.audit('export', 'unfinished_export', id, { patientId, reason: REASONS[seenBy] });
}
