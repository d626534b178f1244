import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import { useStatus } from '@/engine';
import type { CameraControls } from '@/platform/camera';
import { magnified } from '@/platform/camera/zoom';

export interface LensSettings {
  facing: 'back' | 'front';
  flash: 'off' | 'auto' | 'on';
  torch: boolean;
  closeUp: boolean;
  grid: boolean;
  /** From 0 to 1 of this device's range. */
  zoom: number;
  overlayOpacity: number;
  can: CameraControls;
}

export interface Lens extends LensSettings {
  set: (changes: Partial<LensSettings>) => void;
  magnify: (times: number) => void;
}

const USUAL: LensSettings = {
  facing: 'back',
  flash: 'off',
  torch: false,
  closeUp: false,
  grid: false,
  zoom: 0,
  overlayOpacity: 0.45,
  can: { flash: false, torch: false, zoom: false, flip: false },
};

/** The zoom resumes from the set's latest shot and follows each photo to be matched, where this same device took it. */
export function useLens(before: Media | null, latest: Media | null): Lens {
  const deviceId = useStatus((status) => status.deviceId);
  const zoomOf = (photo: Media | null): number | null => (photo?.deviceId === deviceId ? photo.zoom : null);
  const [settings, setSettings] = useState({ ...USUAL, zoom: zoomOf(latest) ?? USUAL.zoom });
  const [matchedId, setMatchedId] = useState<string>();
  const set = (changes: Partial<LensSettings>): void => setSettings((current) => ({ ...current, ...changes }));

  if (before?.id !== matchedId) {
    setMatchedId(before?.id);
    set({ zoom: zoomOf(before) ?? settings.zoom });
  }
  const magnify = (times: number): void =>
    setSettings((current) => ({ ...current, zoom: magnified(current.zoom, times) }));
  return { ...settings, set, magnify };
}
