import type { DicomFrame, DicomWindow } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { ZoomView } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { PixelView } from '@/platform/pixel-view';
import { useWindowing } from './useWindowing';

function describeWindow({ center, width }: DicomWindow): string {
  const rounded = (value: number): number => Number(value.toFixed(width < 20 ? 2 : 0));
  return `Window ${rounded(width)} · Level ${rounded(center)}`;
}

export function DicomImage({ frame, zoom, label }: { frame: DicomFrame; zoom: Zoom; label: string }): ReactElement {
  const { window, dragging, drag, reset } = useWindowing(frame, zoom);
  const { pose } = zoom;
  const [scale, setScale] = useState(1);
  useAnimatedReaction(
    () => Math.round(pose.get().scale),
    (now, before) => {
      if (now !== before) scheduleOnRN(setScale, now);
    },
  );

  return (
    <>
      <GestureDetector gesture={drag}>
        <View testID="dicom-image" accessible role="img" aria-label={label} collapsable={false} className="flex-1">
          <ZoomView zoom={zoom} aspectRatio={frame.aspectRatio}>
            {(box) => <PixelView frame={frame} window={window} dragging={dragging} box={box} scale={scale} />}
          </ZoomView>
        </View>
      </GestureDetector>
      <View className="w-full max-w-readable flex-row items-center gap-3 self-center px-4 pt-2">
        <View className="flex-1">
          <Text testID="dicom-window" variant="subhead" aria-live={dragging ? 'off' : 'polite'}>
            {describeWindow(window)}
          </Text>
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {zoom.zoomed ? 'Zoom out to drag for brightness' : 'Drag for brightness and contrast'}
          </Text>
        </View>
        <Button label="Reset" variant="tinted" size="small" disabled={!reset} onPress={() => reset?.()} />
      </View>
    </>
  );
}
