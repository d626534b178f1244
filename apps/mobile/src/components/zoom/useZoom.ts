import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Shortcuts } from '@/keyboard/shortcuts';
import { AT_REST, limitedScale } from './geometry';
import type { Point, ZoomPose } from './geometry';

const KEY_STEP = 1.5;
const GLIDE_MS = 200;
const ZOOMED_FROM = 1.01;

export interface Zoom {
  pose: SharedValue<ZoomPose>;
  zoomed: boolean;
  /** Around the middle of what shows, for keys and buttons. */
  zoomBy: (factor: number) => void;
  /** In fractions of the picture's box, for keys. */
  panBy: (shift: Point) => void;
  reset: () => void;
}

export function glideTo({ scale, x, y }: ZoomPose): ZoomPose {
  'worklet';
  return withTiming({ scale, x, y }, { duration: GLIDE_MS });
}

export function zoomShortcuts({ zoomBy, reset }: Zoom): Shortcuts {
  const zoomIn = { label: 'Zoom in', run: () => zoomBy(KEY_STEP) };
  return {
    '+': zoomIn,
    '=': zoomIn,
    '-': { label: 'Zoom out', run: () => zoomBy(1 / KEY_STEP) },
    0: { label: 'Whole photo', run: reset },
  };
}

/** One zoom, which every ZoomView that is given it follows. */
export function useZoom(start = AT_REST): Zoom {
  const pose = useSharedValue(start);
  const [zoomed, setZoomed] = useState(false);

  useAnimatedReaction(
    () => pose.get().scale > ZOOMED_FROM,
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomed, now);
    },
  );

  const controls = useMemo<Omit<Zoom, 'zoomed'>>(
    () => ({
      pose,
      zoomBy(factor) {
        const from = pose.get();
        const scale = limitedScale(from.scale * factor);
        const kept = scale === 1 ? 0 : scale / from.scale;
        pose.set({ scale, x: from.x * kept, y: from.y * kept });
      },
      panBy(shift) {
        const { scale, x, y } = pose.get();
        const slack = (scale - 1) / 2;
        const limited = (value: number): number => Math.min(slack, Math.max(-slack, value));
        pose.set({ scale, x: limited(x + shift.x), y: limited(y + shift.y) });
      },
      reset: () => pose.set(AT_REST),
    }),
    [pose],
  );
  return useMemo(() => ({ ...controls, zoomed }), [controls, zoomed]);
}
