import type { Matrix, PixelSize, Point } from '@clinic-photos/domain';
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
  zooms: Record<Role, Zoom>;
  /** With it, every tap counts at once. */
  onTap?: (role: Role, at: Point) => void;
  children: (role: Role, box: PixelSize) => ReactNode;
}

/**
 * An aligned after photo takes the before photo's frame, so that the same spot shows the same place in both.
 * Zoomed in, each photo spreads into the room that its shape left empty.
 */
export function TwoPanes({ room, photos, alignment, zooms, onTap, children }: TwoPanesProps): ReactElement {
  const before = ratioOf(photos.before.media);
  const layout = layOutPanes(room, { before, after: alignment ? before : ratioOf(photos.after.media) });
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ flexDirection: layout.stacked ? 'column' : 'row', gap: PANE_GAP }}
    >
      {ROLES.map((role) => {
        const box = layout[role];
        const lane = layout.stacked ? { ...box, width: room.width } : { ...box, height: room.height };
        return (
          <View key={role} className="items-center justify-center" style={lane}>
            <ZoomView
              zoom={zooms[role]}
              frame={lane}
              aspectRatio={box.width / box.height}
              doubleTap={!onTap}
              onTap={onTap && ((at) => onTap(role, at))}
            >
              {children(role, box)}
            </ZoomView>
            <View pointerEvents="none" style={zooms[role].zoomed ? lane : box} testID={`${role}-pane`}>
              <RoleTag photo={photos[role]} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function SideBySideStage({ zoom, ...panes }: StageProps): ReactElement {
  return (
    <TwoPanes {...panes} zooms={{ before: zoom, after: zoom }}>
      {(role, box) => (
        <ComparedPhoto photo={panes.photos[role]} box={box} alignment={role === 'after' ? panes.alignment : null} />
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
