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

export const hideFromSwitcher: HideFromSwitcher = async () => {
  // A screenshot would go to the gallery. The app outlives its window, which Android makes anew after a change of
  // font size or language, and iOS with each new scene.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refuseScreenshots();
  });
  await refuseScreenshots();
  // Android blanks the switcher for a window that refuses screenshots.
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR);
};
