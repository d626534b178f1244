import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/Icon';
import { fitInside, ZoomView } from '@/components/zoom';
import { ComparedPhoto, RoleTag } from './ComparedPhoto';
import { ratioOf } from './geometry';
import type { StageProps } from './stages';
import { sliderProps, withinUnit } from './useSlider';

const GRIP = 44;
/** A tag fades out as its side narrows to this width. */
const TAG_ROOM = 70;
const TAG_FADE = 40;

/** The before photo lies over the after photo, and is cut off at the divider. */
export function WipeStage({ room, photos, alignment, zoom, slider }: StageProps): ReactElement {
  const { live, settle } = slider;
  const aspectRatio = ratioOf(photos.before.media);
  const box = fitInside(room, aspectRatio);
  // The grip stops short of the screen's edges, where a drag would be the system's.
  const travel = Math.min(box.width, room.width - GRIP);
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
  const beforeTag = useAnimatedStyle(() => ({ opacity: withinUnit((live.get() * travel - TAG_ROOM) / TAG_FADE) }));
  const afterTag = useAnimatedStyle(() => ({ opacity: withinUnit(((1 - live.get()) * travel - TAG_ROOM) / TAG_FADE) }));
  const shown = zoom.zoomed ? room : box;
  const top = (room.height - shown.height) / 2;

  return (
    <>
      <ZoomView zoom={zoom} frame={room} aspectRatio={aspectRatio}>
        <ComparedPhoto photo={photos.after} box={box} alignment={alignment} />
      </ZoomView>
      {/* It only follows the zoom, so that a pinch across the divider reaches one view. */}
      <Animated.View
        testID="wiped-photo"
        pointerEvents="none"
        style={[{ height: room.height, overflow: 'hidden' }, cut]}
      >
        <View style={room}>
          <ZoomView zoom={zoom} frame={room} aspectRatio={aspectRatio}>
            <ComparedPhoto photo={photos.before} box={box} />
          </ZoomView>
        </View>
      </Animated.View>
      <View pointerEvents="none" className="absolute" style={{ ...shown, top, left: (room.width - shown.width) / 2 }}>
        <Animated.View style={[StyleSheet.absoluteFill, beforeTag]}>
          <RoleTag photo={photos.before} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, afterTag]}>
          <RoleTag photo={photos.after} corner="right" />
        </Animated.View>
      </View>
      <GestureDetector gesture={drag}>
        <Animated.View style={[{ position: 'absolute', top, width: GRIP, height: shown.height }, divider]}>
          <View className="flex-1 items-center justify-end pb-4 web:cursor-ew-resize">
            <View className="absolute inset-y-0 w-0.5 bg-on-fill shadow shadow-black/50" />
            <View
              {...sliderProps('Wipe', slider)}
              className="h-11 w-11 items-center justify-center rounded-full bg-on-fill shadow-md shadow-black/40"
            >
              <Icon name="code" size={22} color="page" />
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}
