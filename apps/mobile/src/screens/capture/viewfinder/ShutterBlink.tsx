import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

/** Darkens its parent for a moment, once. */
export function ShutterBlink(): ReactElement {
  const opacity = useSharedValue(0.8);
  useEffect(() => opacity.set(withTiming(0, { duration: 180 })), [opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: 'black', pointerEvents: 'none' }]} />
  );
}
