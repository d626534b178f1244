import type { Engine } from '@clinic-photos/sync';
import { create } from 'zustand';
import { storageMayBeErased } from '@/platform/offline-app';

/** A photo that is on its way out is not worth a warning. */
const SITTING_MS = 10_000;

/** True while unsent photos sit in storage that the browser may erase. */
export const usePhotosAtRisk = create<boolean>(() => false);

export function watchStorageRisk({ status }: Engine): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  async function warn(): Promise<void> {
    usePhotosAtRisk.setState((await storageMayBeErased()) && status.getState().pendingFiles > 0);
  }
  let before = { pendingFiles: 0, online: true };
  function review(): void {
    const { pendingFiles, online } = status.getState();
    if (pendingFiles === before.pendingFiles && online === before.online) return;
    // The wait starts with the first photo, and again whenever one leaves.
    if (before.pendingFiles === 0 || pendingFiles < before.pendingFiles || !online) {
      clearTimeout(timer);
      if (pendingFiles === 0) usePhotosAtRisk.setState(false);
      else timer = setTimeout(() => void warn(), online ? SITTING_MS : 0);
    }
    before = { pendingFiles, online };
  }
  status.subscribe(review);
  review();
}
