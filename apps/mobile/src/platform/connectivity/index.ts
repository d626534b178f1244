import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { OnConnectivityHint } from './types';

// By default NetInfo probes a Google host. Configuring drops listeners, so it happens once, before any is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onConnectivityHint: OnConnectivityHint = (listener) => {
  const stopWatchingNetwork = NetInfo.addEventListener(() => listener());
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopWatchingNetwork();
    foreground.remove();
  };
};
