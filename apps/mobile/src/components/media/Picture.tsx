import { isAsTaken, isSideways, shownSize } from '@clinic-photos/domain';
import type { Oriented } from '@clinic-photos/domain';
import { Image } from 'expo-image';
import { createContext, useContext } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const BLUR_RADIUS = 24;

/** Whether the pictures inside are blurred past recognition. */
export const BlurContext = createContext(false);

interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** The photo's record, which says how a doctor has turned or flipped it. */
  orientation?: Oriented;
  /** Leave it out where the control around the picture is already named. */
  label?: string;
  /** Keeps every pixel for zooming in; a phone otherwise decodes only as many as the view has. */
  zoomable?: boolean;
  /** Tells the original's width over its height, once it is decoded. */
  onShape?: (aspectRatio: number) => void;
}

/** A picture on its side needs a frame whose width is the parent's height. */
function Turned({ orientation, children }: { orientation: Oriented; children: ReactElement }): ReactElement {
  const [room, onLayout] = useLayoutSize();
  const transform = [{ rotate: `${orientation.rotation ?? 0}deg` }, { scaleX: orientation.flipped ? -1 : 1 }];
  const frame = isSideways(orientation)
    ? room && shownSize(room, orientation)
    : ({ width: '100%', height: '100%' } as const);
  return (
    <View className="absolute inset-0 items-center justify-center" onLayout={onLayout}>
      {frame && <View style={[frame, { transform }]}>{children}</View>}
    </View>
  );
}

/** Fills its parent with a decrypted picture, which no cache of expo-image may keep past a lock. */
export function Picture({ uri, fit, orientation, label = '', zoomable = false, onShape }: PictureProps): ReactElement {
  const blurred = useContext(BlurContext);
  const image = (
    <Image
      source={{ uri }}
      blurRadius={blurred ? BLUR_RADIUS : 0}
      contentFit={fit}
      allowDownscaling={!zoomable}
      onLoad={onShape && (({ source }) => onShape(source.width / source.height))}
      cachePolicy="none"
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
  return !orientation || isAsTaken(orientation) ? image : <Turned orientation={orientation}>{image}</Turned>;
}
