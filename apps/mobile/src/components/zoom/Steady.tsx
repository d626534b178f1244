import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Point } from './geometry';
import { PoseContext } from './magnification';

interface SteadyProps {
  at: Point;
  size: number;
  testID: string;
  children: ReactNode;
}

/** A square centred on a spot of the picture in a ZoomView, which keeps its size at any zoom. */
export function Steady({ at, size, testID, children }: SteadyProps): ReactElement {
  const pose = useContext(PoseContext);
  const steady = useAnimatedStyle(() => ({ transform: [{ scale: 1 / (pose?.get().scale ?? 1) }] }));
  return (
    <View pointerEvents="none" className="absolute" style={{ left: `${at.x * 100}%`, top: `${at.y * 100}%` }}>
      <Animated.View testID={testID} style={[{ width: size, height: size, margin: -size / 2 }, steady]}>
        {children}
      </Animated.View>
    </View>
  );
}
