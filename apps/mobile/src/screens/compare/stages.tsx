import type { Matrix, PixelSize } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ZoomView } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { ROLES } from './captions';
import type { Role } from './captions';
import { ComparedPhoto, RoleTag } from './ComparedPhoto';
import type { ShownPhoto } from './ComparedPhoto';
import { layOutPanes, PANE_GAP, ratioOf } from './geometry';
import type { Slider } from './useSlider';

export interface StageProps {
  room: PixelSize;
  photos: Record<Role, ShownPhoto>;
  alignment: Matrix | null;
  zoom: Zoom;
  slider: Slider;
}

interface TwoPanesProps extends Pick<StageProps, 'room' | 'photos' | 'alignment'> {
  children: (role: Role, frame: PixelSize) => ReactNode;
}

/** An aligned after photo takes the before photo's frame, so that the same spot shows the same place in both. */
export function TwoPanes({ room, photos, alignment, children }: TwoPanesProps): ReactElement {
  const before = ratioOf(photos.before.media);
  const layout = layOutPanes(room, { before, after: alignment ? before : ratioOf(photos.after.media) });
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ flexDirection: layout.stacked ? 'column' : 'row', gap: PANE_GAP }}
    >
      {ROLES.map((role) => (
        <View key={role} testID={`${role}-pane`} style={layout[role]}>
          {children(role, layout[role])}
          <RoleTag photo={photos[role]} />
        </View>
      ))}
    </View>
  );
}

export function SideBySideStage({ zoom, ...panes }: StageProps): ReactElement {
  return (
    <TwoPanes {...panes}>
      {(role, frame) => (
        <ZoomView zoom={zoom} frame={frame}>
          <ComparedPhoto photo={panes.photos[role]} box={frame} alignment={role === 'after' ? panes.alignment : null} />
        </ZoomView>
      )}
    </TwoPanes>
  );
}

export function OpacityStage({ room, photos, alignment, zoom, slider: { live } }: StageProps): ReactElement {
  const faded = useAnimatedStyle(() => ({ opacity: live.get() }));
  return (
    <ZoomView zoom={zoom} frame={room} aspectRatio={ratioOf(photos.before.media)}>
      {(box) => (
        <>
          <ComparedPhoto photo={photos.before} box={box} />
          <Animated.View testID="faded-photo" style={[StyleSheet.absoluteFill, faded]}>
            {/* Black, so that at full opacity nothing of the before photo passes for the after. */}
            <View className="absolute inset-0 bg-black" />
            <ComparedPhoto photo={photos.after} box={box} alignment={alignment} />
          </Animated.View>
        </>
      )}
    </ZoomView>
  );
}
