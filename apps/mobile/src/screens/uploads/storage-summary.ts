import { localInstant } from '@clinic-photos/domain';
import { useStatus } from '@/engine';
import { formatCaptureTime } from '@/format/dates';

export function useLastSync(): string {
  return useStatus(({ lastSyncAt }) =>
    lastSyncAt === null ? 'Not synced yet' : `Last synced ${formatCaptureTime(localInstant(lastSyncAt))}`,
  );
}
