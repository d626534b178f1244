import { localInstant } from '@clinic-photos/domain';
import type { StorageState } from '@clinic-photos/sync';
import { useStore } from 'zustand';
import { useEngine, useStatus } from '@/engine';
import { formatCaptureTime } from '@/format/dates';
import { formatBytes, formatCount } from '@/format/numbers';

export function useStorage<Selected>(selector: (storage: StorageState) => Selected): Selected {
  return useStore(useEngine().storage, selector);
}

export function useLastSync(): string {
  return useStatus(({ lastSyncAt }) =>
    lastSyncAt === null ? 'Not synced yet' : `Last synced ${formatCaptureTime(localInstant(lastSyncAt))}`,
  );
}

export function describeHolding({ usedBytes, budgetBytes, fetching }: StorageState, online: boolean): string {
  if (!fetching) return `${formatBytes(usedBytes)} of ${formatBytes(budgetBytes)} kept offline`;
  const { done, total } = fetching;
  if (!online) return `${formatCount(total - done, 'file')} not yet downloaded`;
  return `Downloading ${(done + 1).toLocaleString('en')} of ${total.toLocaleString('en')}`;
}
