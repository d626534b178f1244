import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/Icon';
import { fitInside, ZoomView } from '@/components/zoom';
import { ComparedPhoto } from './ComparedPhoto';
import { GRIP, ratioOf, splitTravel } from './geometry';
import { BothTags } from './stages';
import type { StageProps } from './stages';
import { sliderProps, withinUnit } from './useSlider';

/** The before photo lies over the after photo, and is cut off at the divider. */
export function SplitStage(stage: StageProps): ReactElement {
  const { room, photos, panes, zoom, slider, onTap } = stage;
  const { live, settle } = slider;
  const aspectRatio = ratioOf(panes.before);
  const box = fitInside(room, aspectRatio);
  const travel = splitTravel(room, box);
  const start = (room.width - travel) / 2;
  const grabbedAt = useSharedValue(0);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(({ absoluteX }) => grabbedAt.set(absoluteX - live.get() * travel))
        .onUpdate(({ absoluteX }) => live.set(withinUnit((absoluteX - grabbedAt.get()) / travel)))
        .onFinalize(() => scheduleOnRN(settle, live.get())),
    [grabbedAt, live, settle, travel],
  );
  const cut = useAnimatedStyle(() => ({ width: start + live.get() * travel }));
  const divider = useAnimatedStyle(() => ({ transform: [{ translateX: start + live.get() * travel - GRIP / 2 }] }));
  const shown = zoom.zoomed ? room : box;
  const top = (room.height - shown.height) / 2;

  return (
    <>
      <ZoomView zoom={zoom} frame={room} aspectRatio={aspectRatio} onTap={onTap}>
        <ComparedPhoto photo={photos.after} pane={panes.after} box={box} />
      </ZoomView>
      {/* It only follows the zoom, so that a pinch across the divider reaches one view. */}
      <Animated.View testID="cut-photo" pointerEvents="none" style={[{ height: room.height, overflow: 'hidden' }, cut]}>
        <View style={room}>
          <ZoomView zoom={zoom} frame={room} aspectRatio={aspectRatio}>
            <View className="absolute inset-0 bg-black" />
            <ComparedPhoto photo={photos.before} pane={panes.before} box={box} />
          </ZoomView>
        </View>
      </Animated.View>
      <GestureDetector gesture={drag}>
        <Animated.View style={[{ position: 'absolute', top, width: GRIP, height: shown.height }, divider]}>
          <View className="flex-1 items-center justify-end pb-4 web:cursor-ew-resize">
            <View className="absolute inset-y-0 w-0.5 bg-on-fill shadow shadow-black/50" />
            <View
              {...sliderProps('Dividing line', slider)}
              className="h-11 w-11 items-center justify-center rounded-full bg-on-fill shadow-md shadow-black/40"
            >
              <Icon name="code" size={22} color="page" />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
      <BothTags {...stage} />
    </>
  );
}
