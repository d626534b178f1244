import type { Engine, Status } from '@clinic-photos/sync';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

const TAG = 'uploads';

// An item that waits for its author to sign in has a problem but no tries, and must not drain the battery.
function isUploading({ online, outbox }: Status): boolean {
  return online && outbox.some(({ state, problem, tries }) => state !== 'failed' && (problem === null || tries > 0));
}

/**
 * A browser that sleeps stops sending, and a phone's system sends in its own time, so the screen stays on while files
 * can go. Never over open charts: there, a screen that goes dark and locks is what guards a phone left on a table.
 */
export function keepAwakeWhileUploading({ status }: Pick<Engine, 'status'>): void {
  const oneAtATime = pLimit(1);
  let awake = false;
  function follow(current: Status): void {
    if ((isUploading(current) && current.session.phase !== 'active') === awake) return;
    awake = !awake;
    // A browser or a battery saver may refuse, and uploads go on all the same.
    oneAtATime(awake ? activateKeepAwakeAsync : deactivateKeepAwake, TAG).catch(() => undefined);
  }
  status.subscribe(follow);
  follow(status.getState());
}
