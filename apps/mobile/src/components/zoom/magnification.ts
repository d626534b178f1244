import { createContext, useContext, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ZoomPose } from './geometry';

const STEPS_PER_DOUBLING = 4;

export const PoseContext = createContext<SharedValue<ZoomPose> | null>(null);

/** The scale of the ZoomView around, in steps, so that a pinch redraws what depends on it only a few times. */
export function useMagnification(): number {
  const pose = useContext(PoseContext);
  const [step, setStep] = useState(0);
  useAnimatedReaction(
    () => Math.round(Math.log2(pose?.get().scale ?? 1) * STEPS_PER_DOUBLING),
    (now, before) => {
      if (now !== before) scheduleOnRN(setStep, now);
    },
    [pose],
  );
  return 2 ** (step / STEPS_PER_DOUBLING);
}
