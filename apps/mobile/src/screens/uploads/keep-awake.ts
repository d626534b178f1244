import type { Engine, Status } from '@clinic-photos/sync';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

const TAG = 'uploads';

// An item that waits for its author to sign in has a problem but no tries, and must not drain the battery.
function isUploading({ online, outbox }: Status): boolean {
  return online && outbox.some(({ state, problem, tries }) => state !== 'failed' && (problem === null || tries > 0));
}

/** A phone that sleeps stops sending, so its screen stays on for as long as files can go, locked or not. */
export function keepAwakeWhileUploading({ status }: Pick<Engine, 'status'>): void {
  const oneAtATime = pLimit(1);
  let awake = false;
  function follow(current: Status): void {
    if (isUploading(current) === awake) return;
    awake = !awake;
    // A browser or a battery saver may refuse, and uploads go on all the same.
    oneAtATime(awake ? activateKeepAwakeAsync : deactivateKeepAwake, TAG).catch(() => undefined);
  }
  status.subscribe(follow);
  follow(status.getState());
}
