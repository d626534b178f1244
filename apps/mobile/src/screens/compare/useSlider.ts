import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

const STEP = 0.05;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -1 / STEP,
  End: 1 / STEP,
};

/** A position from 0 to 1, for the split or the opacity. A drag writes `live` alone, and calls `settle` at its end. */
export interface Slider {
  live: SharedValue<number>;
  settled: number;
  settle: (value: number) => void;
  step: (steps: number) => void;
}

export function withinUnit(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

export function useSlider(start = 0.5): Slider {
  const live = useSharedValue(start);
  const [settled, settle] = useState(start);
  function step(steps: number): void {
    const value = withinUnit(live.get() + steps * STEP);
    live.set(value);
    settle(value);
  }
  return { live, settled, settle, step };
}

/** Presents a view to the keyboard and to screen readers as a slider. */
export function sliderProps(label: string, { settled, step }: Slider): ViewProps {
  // Shortcuts leave the arrows to a slider that has the focus.
  const inBrowser = {
    onKeyDown: ({ nativeEvent: { key } }: { nativeEvent: { key: string } }): void => step(STEPS_BY_KEY[key] ?? 0),
  };
  return {
    ...inBrowser,
    accessible: true,
    focusable: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(settled * 100),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
