import { Camera, type PermissionResponse } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import type { CameraAccess, UseCameraAccess } from './types';

export const useCameraAccess: UseCameraAccess = () => {
  const [state, setState] = useState<CameraAccess['state']>('asking');

  const follow = useCallback((answer: Promise<PermissionResponse>) => {
    answer.then(
      ({ granted }) => setState(granted ? 'granted' : 'denied'),
      () => setState('unavailable'),
    );
  }, []);
  const ask = useCallback(() => follow(Camera.requestCameraPermissionsAsync()), [follow]);

  useEffect(() => {
    ask();
    // Only looks: on Android the prompt itself leaves the foreground, so asking here would loop.
    const returning = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') follow(Camera.getCameraPermissionsAsync());
    });
    return () => returning.remove();
  }, [ask, follow]);

  return { state, ask, openSettings: () => void Linking.openSettings() };
};
