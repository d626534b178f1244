import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { CameraFrame } from '@/platform/camera';

interface AsPhotographedProps {
  frame: CameraFrame;
  /** Given the frame as the stored photo will stand. */
  children: (upright: CameraFrame) => ReactNode;
}

/** Turns what lies over the preview to stand as the photo will, when a phone is held sideways with its rotation locked. */
export function AsPhotographed({ frame, children }: AsPhotographedProps): ReactElement {
  const [box, onLayout] = useLayoutSize();
  const { turn = 0, width, height } = frame;
  const sideways = turn % 180 !== 0;
  const size =
    sideways && box ? { width: box.height, height: box.width } : ({ width: '100%', height: '100%' } as const);
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center" onLayout={onLayout}>
      <View testID="as-photographed" style={{ ...size, transform: [{ rotate: `${turn}deg` }] }}>
        {children(sideways ? { ...frame, width: height, height: width } : frame)}
      </View>
    </View>
  );
}
