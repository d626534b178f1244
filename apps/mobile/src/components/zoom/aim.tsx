import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Shortcut, Shortcuts } from '@/keyboard/shortcuts';
import { insidePicture } from './geometry';
import type { Point } from './geometry';
import { zoomShortcuts } from './useZoom';
import type { Zoom } from './useZoom';
import { Steady } from './Steady';

const STEP = 0.02;
const MIDDLE = { x: 0.5, y: 0.5 };

export const AIM_HINT = 'Arrows move the crosshair, + and − zoom, and X marks the spot.';

export interface Aim {
  /** Null until a key has called the crosshair up. */
  at: Point | null;
  shortcuts: Shortcuts;
  putAway: () => void;
}

/** The keyboard's way to tap a picture: a crosshair that the view follows, in finer steps when zoomed in. */
export function useAim(zoom: Zoom, onTap: (at: Point) => void): Aim {
  const [at, setAt] = useState<Point | null>(null);
  const aimed = at ?? MIDDLE;

  function lookAt(spot: Point): void {
    const { scale } = zoom.pose.get();
    zoom.pose.set({ scale, x: (0.5 - spot.x) * scale, y: (0.5 - spot.y) * scale });
  }

  const move = (x: number, y: number): Shortcut => ({
    label: 'Move the crosshair',
    run() {
      const step = STEP / zoom.pose.get().scale;
      const next = insidePicture({ x: aimed.x + x * step, y: aimed.y + y * step });
      setAt(next);
      lookAt(next);
    },
  });

  function zoomBy(factor: number): void {
    zoom.zoomBy(factor);
    if (at) lookAt(at);
  }

  return {
    at,
    putAway: () => setAt(null),
    shortcuts: {
      ArrowLeft: move(-1, 0),
      ArrowRight: move(1, 0),
      ArrowUp: move(0, -1),
      ArrowDown: move(0, 1),
      x: { label: 'Mark the spot under the crosshair', run: () => (at ? onTap(at) : setAt(MIDDLE)) },
      ...zoomShortcuts({ ...zoom, zoomBy }),
    },
  };
}

export function Crosshair({ at }: { at: Point }): ReactElement {
  return (
    <Steady at={at} size={45} testID="crosshair">
      <View className="absolute inset-x-0 top-[21px] h-[3px] border border-black/60 bg-on-fill" />
      <View className="absolute inset-y-0 left-[21px] w-[3px] border border-black/60 bg-on-fill" />
    </Steady>
  );
}
