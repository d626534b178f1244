import { useCallback, useEffect, useState } from 'react';
import type { CameraAccess, UseCameraAccess } from './types';

async function requestAccess(): Promise<CameraAccess['state']> {
  try {
    const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput');
    if (cameras.length === 0) return 'unavailable';
    // Labels show only once access is granted, which saves starting the camera twice.
    if (cameras.some(({ label }) => label)) return 'granted';
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

export const useCameraAccess: UseCameraAccess = () => {
  const [state, setState] = useState<CameraAccess['state']>('asking');
  const ask = useCallback(() => void requestAccess().then(setState), []);

  useEffect(() => {
    ask();
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    navigator.mediaDevices.addEventListener('devicechange', ask, options);
    navigator.permissions.query({ name: 'camera' }).then(
      (permission) => permission.addEventListener('change', ask, options),
      // Older Firefox cannot watch this permission. `ask` still works there.
      () => {},
    );
    return () => subscription.abort();
  }, [ask]);

  return { state, ask, openSettings: ask };
};
