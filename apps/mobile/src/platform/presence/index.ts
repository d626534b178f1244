import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { HideFromSwitcher } from './types';

const FULL_BLUR = 1;

export { watchBackground as watchAbsence } from './background';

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
