import { AppState } from 'react-native';
import type { WatchAbsence } from './types';

// No timer runs in the background, so the time is judged on return. `inactive` is only a system prompt.
export const watchBackground: WatchAbsence = (limitMs, onAway) => {
  // A session can begin in the background, as when the device is approved just after the user has left.
  let leftAt = AppState.currentState === 'background' ? Date.now() : null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt ??= Date.now();
    if (state !== 'active' || leftAt === null) return;
    const away = Date.now() - leftAt;
    leftAt = null;
    // Setting the clock back must not get round the lock.
    if (away >= limitMs || away < 0) onAway();
  });
  return () => subscription.remove();
};
