import { Linking } from 'react-native';
import type { LeaveLaunchNote, OnLaunchNote, TakeLaunchNote } from './types';

// A phone's app shows no address, and is never reloaded.
export const takeLaunchNote: TakeLaunchNote = () => null;
export const leaveLaunchNote: LeaveLaunchNote = () => undefined;

export const onLaunchNote: OnLaunchNote = (name, listener) => {
  function read(url: string | null): void {
    const value = new URLSearchParams(url?.split('#')[1] ?? '').get(name);
    if (value !== null) listener(value);
  }
  void Promise.resolve(Linking.getInitialURL()).then(read);
  Linking.addEventListener('url', ({ url }) => read(url));
};
