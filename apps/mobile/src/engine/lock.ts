import { create } from 'zustand';

/** The session as its screens meet it. They stay mounted while it is locked, and go when it has ended. */
export const sessionLock = create<'open' | 'locked' | 'ended'>(() => 'open');

/** For whatever must stop while nobody is looking, such as a camera. */
export function useLocked(): boolean {
  return sessionLock((state) => state === 'locked');
}

/** For work that ends by handing something over. It rejects if the user signs out instead, so the next one gets nothing. */
export function untilUnlocked(): Promise<void> {
  return new Promise((resolve, reject) => {
    const stop = sessionLock.subscribe(review);
    function review(): void {
      const state = sessionLock.getState();
      if (state === 'locked') return;
      stop();
      if (state === 'open') resolve();
      else reject(new Error('You are signed out, so nothing was exported.'));
    }
    review();
  });
}
