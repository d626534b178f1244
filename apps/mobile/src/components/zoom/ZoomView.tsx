import { useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/hooks/useLayoutSize';
import { useWheel } from '@/platform/wheel';
import { DragTracker } from './drag';
import type { Dragging } from './drag';
import { AT_REST, confined, fitInside, fractionAt, scaledAround, shifted } from './geometry';
import type { Point } from './geometry';
import { PoseContext } from './magnification';
import { glideTo } from './useZoom';
import type { Zoom } from './useZoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MS = 250;
export const TAP_SLOP = 10;
const WHEEL_PIXELS_PER_DOUBLING = 300;

export interface ZoomViewProps {
  zoom: Zoom;
  /** The picture's width over its height. Without it, the box is the whole frame. */
  aspectRatio?: number | null;
  /** Where the tap fell, in fractions of the picture, which lie outside 0–1 beside it. */
  onTap?: (at: Point) => void;
  /** Turn it off where each tap places something, so that taps count at once. */
  doubleTap?: boolean;
  /** Takes the drags of one finger, as for drawing. Two fingers still pan. */
  dragging?: Dragging;
  /** The room, where the parent knows it, which saves waiting a frame for the layout. */
  frame?: Size;
  testID?: string;
  /** Laid out in the picture's own box, so whatever is placed at a percentage holds at any zoom. */
  children: ReactNode | ((box: Size) => ReactNode);
}

/** Fills its parent. A drag pans only while zoomed in, and is otherwise left to the views around it. */
export function ZoomView({ testID, frame, ...stage }: ZoomViewProps): ReactElement {
  const [measured, onLayout] = useLayoutSize();
  const room = frame ?? measured;
  return (
    <View testID={testID} className="absolute inset-0 overflow-hidden" onLayout={onLayout}>
      {room && room.height > 0 && <Stage {...stage} frame={room} />}
    </View>
  );
}

function Stage({
  zoom: { pose, zoomed },
  aspectRatio,
  onTap,
  doubleTap = true,
  dragging,
  frame: { width, height },
  children,
}: ZoomViewProps & { frame: Size }): ReactElement {
  const surface = useRef<View>(null);
  const [tracker] = useState(() => new DragTracker());
  const layout = useMemo(() => {
    const frame = { width, height };
    return { frame, box: aspectRatio ? fitInside(frame, aspectRatio) : frame };
  }, [width, height, aspectRatio]);

  useWheel(surface, (at, pixels) =>
    pose.set(scaledAround(at, 2 ** (-pixels / WHEEL_PIXELS_PER_DOUBLING), pose.get(), layout)),
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      pose.set(scaledAround({ x: focalX, y: focalY }, scaleChange, pose.get(), layout));
    });
    const pan = Gesture.Pan()
      .enabled(zoomed)
      .minPointers(dragging ? 2 : 1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        pose.set(shifted({ x: changeX, y: changeY }, pose.get(), layout));
      });
    const twoTaps = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(TAP_SLOP * 3)
      .onEnd(({ x, y }, tapped) => {
        if (tapped) pose.set(glideTo(zoomed ? AT_REST : scaledAround({ x, y }, DOUBLE_TAP_SCALE, AT_REST, layout)));
      });
    const oneTap = Gesture.Tap()
      .withTestId('picture-tap')
      .maxDistance(TAP_SLOP)
      .onEnd(({ x, y }, tapped) => {
        if (tapped && onTap) scheduleOnRN(onTap, fractionAt({ x, y }, pose.get(), layout));
      });
    const moves = dragging ? [pinch, pan, tracker.gesture(dragging, pose, layout)] : [pinch, pan];
    return Gesture.Race(Gesture.Simultaneous(...moves), doubleTap ? Gesture.Exclusive(twoTaps, oneTap) : oneTap);
  }, [pose, zoomed, layout, onTap, doubleTap, dragging, tracker]);

  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = confined(pose.get(), layout);
    return { transform: [{ translateX: x * layout.box.width }, { translateY: y * layout.box.height }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} collapsable={false} style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Animated.View testID="zoom-box" style={[layout.box, moved]}>
          <PoseContext value={pose}>{typeof children === 'function' ? children(layout.box) : children}</PoseContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
