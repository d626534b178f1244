import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { warnBeforeClosing } from '@/platform/page';
import { sweepPlainFiles } from '@/platform/photo';
import { watchAbsence } from '@/platform/presence';
import { sessionLock } from './lock';
import { hasDrafts, resumeFor, useResume } from './resume';
import { allSaved } from './unsaved-work';

let lockedUnasked = false;

/** Whether the lock came from a launch or an absence. Someone who pressed Lock does not want Face ID to undo it. */
export function wasLockedUnasked(): boolean {
  return lockedUnasked;
}

/** Keeps `start` running for as long as the condition holds, judged at each call of `review`. */
function whenever(holds: () => boolean, start: () => () => void): { review(): void; end(): void } {
  let stop: (() => void) | undefined;
  function end(): void {
    stop?.();
    stop = undefined;
  }
  return { end, review: () => (holds() ? void (stop ??= start()) : end()) };
}

/** Locks when the user is away, and asks before unsent work is closed, until the returned function is called. */
export function guardSession({ status, session }: Engine): () => void {
  lockedUnasked = true;
  const lock = whenever(
    () => status.getState().session.phase === 'active',
    () => {
      lockedUnasked = false;
      const stopWatching = watchAbsence(LOCK_AFTER_MS, () => {
        lockedUnasked = true;
        session.lock();
      });
      return () => {
        stopWatching();
        // A shot that is still being saved needs its plain file.
        void allSaved().then(sweepPlainFiles);
      };
    },
  );
  const closing = whenever(() => status.getState().unsentCount > 0 || hasDrafts(), warnBeforeClosing);

  function review(): void {
    const state = status.getState().session;
    const userId = 'user' in state ? state.user.id : null;
    if (userId === null || userId !== useResume.getState().userId) sessionLock.setState('ended');
    resumeFor(userId);
    if (userId !== null) sessionLock.setState(state.phase === 'active' ? 'open' : 'locked');
    lock.review();
    closing.review();
  }
  const stops = [status.subscribe(review), useResume.subscribe(closing.review), lock.end, closing.end];
  review();
  return () => stops.forEach((stop) => stop());
}
