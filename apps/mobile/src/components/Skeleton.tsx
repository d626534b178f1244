import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { cx, useColors } from '@/theme';

const HALF_PULSE_MS = 750;

function Skeleton({ className }: { className?: string }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: HALF_PULSE_MS }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View aria-hidden className={cx('overflow-hidden', className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: useColors().fill }, pulse]} />
    </View>
  );
}

export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_unused, row) => (
        <View key={row} className="flex-row items-center gap-3 px-4 py-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
            <Skeleton className="h-3 w-3/5 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
