import { LOCK_AFTER_MS } from '@clinic-photos/domain';
import type { Engine } from '@clinic-photos/sync';
import { warnBeforeClosing } from '@/platform/page';
import { sweepPlainFiles } from '@/platform/photo';
import { watchAbsence } from '@/platform/presence';
import { hasDrafts, resumeFor, useResume } from './resume';
import { allSaved } from './unsaved-work';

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
  const lock = whenever(
    () => status.getState().session.phase === 'active',
    () => {
      const stopWatching = watchAbsence(LOCK_AFTER_MS, () => session.lock());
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
    resumeFor('user' in state ? state.user.id : null);
    lock.review();
    closing.review();
  }
  const stops = [status.subscribe(review), useResume.subscribe(closing.review), lock.end, closing.end];
  review();
  return () => stops.forEach((stop) => stop());
}
