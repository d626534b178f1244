import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls the listener when it is worth trying the server again. Only the server's answer says that we are online. */
export type OnConnectivityHint = (listener: () => void) => () => void;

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
