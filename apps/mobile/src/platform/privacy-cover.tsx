import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { AppState, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAway = (): boolean => AppState.currentState === 'inactive' || AppState.currentState === 'background';

/**
 * Hides the app while it is not in front, and so until the lock has been judged on its return.
 * The blur that iOS gets from expo-screen-capture lies under modal screens and sheets, which this lies over.
 */
export function PrivacyCover(): ReactElement | null {
  if (!useSyncExternalStore(onAppStateChange, isAway)) return null;
  const cover = <View testID="privacy-cover" className="absolute inset-0 bg-page" />;
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}
