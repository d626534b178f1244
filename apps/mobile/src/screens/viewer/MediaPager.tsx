import { useLayoutEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useZoom } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/hooks/useLayoutSize';
import { MediaPage } from './MediaPage';
import { showPage } from './paging';
import type { Paging } from './paging';

const PAGE_GAP = 24;
const SETTLE = { duration: 200 };
const TURN_AFTER = 70;
const CLOSE_AFTER = 110;
/** A flick counts for as far as it would coast in this time. */
const COAST_SECONDS = 0.1;
const RESISTANCE_AT_ENDS = 0.3;

interface MediaPagerProps {
  paging: Paging;
  zoom: Zoom;
  onTap: () => void;
  onClose: () => void;
}

export function MediaPager(pager: MediaPagerProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  return (
    <View testID="pager-room" className="flex-1 overflow-hidden" onLayout={onLayout}>
      {size && <Pages {...pager} size={size} />}
    </View>
  );
}

interface SlideProps {
  index: number;
  /** In pages, with a fraction during a swipe. */
  position: SharedValue<number>;
  /** How far the page has been pulled down. */
  pull: SharedValue<number>;
  size: Size;
  children: ReactNode;
}

function Slide({ index, position, pull, size: { width, height }, children }: SlideProps): ReactElement {
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * (width + PAGE_GAP) },
      { translateY: pull.get() },
      { scale: 1 - pull.get() / Math.max(1, height) / 3 },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, placed]}>{children}</Animated.View>;
}

/** Mounts the current page and its neighbours only, so a chart of any length costs the same. */
function Pages({ paging, zoom, onTap, onClose, size }: MediaPagerProps & { size: Size }): ReactElement {
  const { pages, index } = paging;
  const position = useSharedValue(index);
  const pull = useSharedValue(0);
  const touchedAt = useSharedValue({ x: 0, y: 0 });
  const sideways = useSharedValue(true);
  const swipedTo = useRef<number | null>(null);
  const atRest = useZoom();
  const last = pages.length - 1;
  const stride = size.width + PAGE_GAP;

  // Follows a step, and keeps to the same file when one that syncs in shifts the pages.
  useLayoutEffect(() => {
    if (swipedTo.current !== index) position.set(index);
    swipedTo.current = null;
  }, [index, position]);

  function turnTo(target: number): void {
    swipedTo.current = target;
    showPage(paging, target);
  }

  // A drag on a DICOM image or a document belongs to that page.
  const swipe = Gesture.Pan()
    .withTestId('page-swipe')
    .enabled(!zoom.zoomed && pages[index]?.kind === 'photo')
    .maxPointers(1)
    .minDistance(12)
    .onBegin(({ absoluteX, absoluteY }) => {
      touchedAt.set({ x: absoluteX, y: absoluteY });
    })
    .onStart(({ absoluteX, absoluteY }) => {
      sideways.set(Math.abs(absoluteX - touchedAt.get().x) >= Math.abs(absoluteY - touchedAt.get().y));
    })
    .onUpdate(({ translationX, translationY }) => {
      const turned = -translationX / stride;
      const pastEnd = index + turned < 0 || index + turned > last;
      if (sideways.get()) position.set(index + turned * (pastEnd ? RESISTANCE_AT_ENDS : 1));
      else pull.set(Math.max(0, translationY));
    })
    // eslint-disable-next-line react-hooks/refs -- this runs when the gesture ends, never during a render
    .onEnd(({ translationX, translationY, velocityX, velocityY }, released) => {
      if (released && !sideways.get() && translationY + velocityY * COAST_SECONDS > CLOSE_AFTER) {
        scheduleOnRN(onClose);
        return;
      }
      const reach = released && sideways.get() ? translationX + velocityX * COAST_SECONDS : 0;
      const target = Math.min(last, Math.max(0, Math.abs(reach) > TURN_AFTER ? index - Math.sign(reach) : index));
      position.set(withTiming(target, SETTLE));
      pull.set(withTiming(0, SETTLE));
      if (target !== index) scheduleOnRN(turnTo, target);
    });

  const first = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={swipe}>
      <View testID="pager" collapsable={false} style={StyleSheet.absoluteFill}>
        {pages.slice(first, index + 2).map((media, at) => {
          const current = first + at === index;
          return (
            <Slide key={media.id} index={first + at} position={position} pull={pull} size={size}>
              <MediaPage media={media} current={current} size={size} zoom={current ? zoom : atRest} onTap={onTap} />
            </Slide>
          );
        })}
      </View>
    </GestureDetector>
  );
}
