import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { keepAppOffline } from '@/platform/offline-app';

/** True once a reload would start a newer version. */
export const useNewVersion = create<boolean>(() => false);

/** Waits for a signed-in device's first sync, which the app's larger files would slow. */
export function keepAppOnceSynced({ status }: Engine): void {
  const stop = status.subscribe(({ session, lastSyncAt, firstSyncProgress }) => {
    if (session.phase !== 'active' || lastSyncAt === null || firstSyncProgress !== null) return;
    stop();
    void keepAppOffline(() => useNewVersion.setState(true));
  });
}
