import type { Media } from '@clinic-photos/domain';
import { useState } from 'react';
import { useStatus } from '@/engine';
import type { CameraControls } from '@/platform/camera';

export interface LensSettings {
  facing: 'back' | 'front';
  flash: 'off' | 'auto' | 'on';
  torch: boolean;
  grid: boolean;
  /** From 0 to 1 of this device's range. */
  zoom: number;
  overlayOpacity: number;
  can: CameraControls;
}

export interface Lens extends LensSettings {
  set: (changes: Partial<LensSettings>) => void;
  zoomBy: (step: number) => void;
}

const USUAL: LensSettings = {
  facing: 'back',
  flash: 'off',
  torch: false,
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
  const zoomBy = (step: number): void =>
    setSettings((current) => ({ ...current, zoom: Math.min(1, Math.max(0, current.zoom + step)) }));
  return { ...settings, set, zoomBy };
}
