import type { BridgeOutput, Deliveries, OutputStatus, StrayCopy } from '@clinic-photos/domain';
import { formatClockTime } from '@/format/clock-time';
import { formatCount } from '@/format/numbers';

const OUTPUT_NAMES: Record<BridgeOutput, string> = { folder: 'Folder', pacs: 'PACS' };

const REASONS: Record<StrayCopy['reason'], string> = {
  moved: 'It belongs to another patient.',
  corrected: 'Its details were corrected. The right copy is sent separately.',
  deleted: 'It was deleted.',
};

/** A bridge that is out of touch knows nothing of the photos that were taken since. */
export function describeOutput({ output, backlog, lastError, isFailing }: OutputStatus, isInTouch: boolean): string {
  const waiting = `${formatCount(backlog, 'file')} waiting`;
  const isClear = isInTouch && backlog === 0 && !isFailing;
  const state = isClear ? 'up to date' : isInTouch ? waiting : `${waiting} at its last contact`;
  const error = lastError && `\nLast error ${formatClockTime(lastError.at)}: ${lastError.message}`;
  return `${OUTPUT_NAMES[output]}: ${state}${error ?? ''}`;
}

export function describeStrayCopy({ output, reason, uid }: StrayCopy): string {
  const where =
    output === 'pacs'
      ? `SOP Instance UID ${uid}`
      : 'Someone edited this file in the patient’s folder, so the bridge has left it there.';
  return `${REASONS[reason]}\n${where}`;
}

export function describeDeliveries({ items }: Deliveries): string {
  return items
    .map(({ output, bridgeLabel, deliveredAt }) =>
      [OUTPUT_NAMES[output], bridgeLabel, formatClockTime(deliveredAt)].join(' · '),
    )
    .join('\n');
}
