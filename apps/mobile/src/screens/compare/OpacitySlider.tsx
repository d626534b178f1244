import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components/Text';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { sliderProps, withinUnit } from './useSlider';
import type { Slider } from './useSlider';

const KNOB = 28;

export function OpacitySlider({ slider }: { slider: Slider }): ReactElement {
  const [track, onLayout] = useLayoutSize();
  const travel = Math.max(1, (track?.width ?? 0) - KNOB);
  const { live, settle } = slider;

  const drag = useMemo(() => {
    const follow = ({ x }: { x: number }): void => {
      'worklet';
      live.set(withinUnit((x - KNOB / 2) / travel));
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(() => scheduleOnRN(settle, live.get()));
  }, [live, settle, travel]);
  const knob = useAnimatedStyle(() => ({ transform: [{ translateX: live.get() * travel }] }));

  return (
    <View className="mb-1 mt-2 w-[94%] max-w-form flex-row items-center gap-3 self-center rounded-full bg-surface px-4">
      <Text variant="footnote" weight="semibold">
        Before
      </Text>
      <GestureDetector gesture={drag}>
        <View
          {...sliderProps('Opacity of the after photo', slider)}
          collapsable={false}
          onLayout={onLayout}
          className="h-11 flex-1 justify-center rounded-full web:cursor-pointer"
        >
          <View className="absolute inset-x-0 h-1 rounded-full bg-outline" />
          <Animated.View style={[{ width: KNOB, height: KNOB }, knob]}>
            <View className="flex-1 rounded-full bg-on-fill" />
          </Animated.View>
        </View>
      </GestureDetector>
      <Text variant="footnote" weight="semibold" color="accent">
        After
      </Text>
    </View>
  );
}
