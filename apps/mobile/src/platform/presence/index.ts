import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { HideFromSwitcher, WatchAbsence } from './types';

const FULL_BLUR = 1;

// No timer runs in the background, so the time is judged on return. `inactive` is only a system prompt.
export const watchAbsence: WatchAbsence = (limitMs, onAway) => {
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

let refusals = 0;

function refuseScreenshots(): Promise<void> {
  // The library skips a key that it has seen. It fails only while there is no window, and one will come to the front.
  return preventScreenCaptureAsync(String((refusals += 1))).catch(() => {});
}

export const hideFromSwitcher: HideFromSwitcher = () => {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(FULL_BLUR);
  // Android blanks the switcher only for a window that also refuses screenshots. The app outlives its window,
  // which is made anew after a change of font size or language.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refuseScreenshots();
  });
  return refuseScreenshots();
};
