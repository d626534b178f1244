import type { PairOf, Pane, PixelSize, Point } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fitInside, ZoomView } from '@/components/zoom';
import type { Zoom } from '@/components/zoom';
import { ROLES } from './captions';
import type { Role } from './captions';
import { ComparedPhoto, PhotoTag } from './ComparedPhoto';
import type { ShownPhoto } from './ComparedPhoto';
import { layOutPanes, PANE_GAP, ratioOf } from './geometry';
import type { Slider } from './useSlider';

export interface StageProps {
  room: PixelSize;
  photos: PairOf<ShownPhoto>;
  panes: PairOf<Pane>;
  zoom: Zoom;
  slider: Slider;
  onTap: () => void;
  /** With it, a photo's tag opens the choice of another. */
  onChoose?: (role: Role) => void;
}

const TAG_HEIGHT = 44;

/** A tag stands above its photo where there is room, and otherwise in the corner. */
export function tagTop(lane: PixelSize, box: PixelSize, zoomed: boolean): number {
  return zoomed ? 0 : Math.max(0, (lane.height - box.height) / 2 - TAG_HEIGHT);
}

interface TwoPanesProps extends Pick<StageProps, 'room' | 'photos' | 'panes' | 'onChoose'> {
  zooms: PairOf<Zoom>;
  onTap: (role: Role, at: Point) => void;
  /** Turn it off where each tap places something. */
  doubleTap?: boolean;
  children: (role: Role, box: PixelSize) => ReactNode;
}

/** Zoomed in, each photo spreads into the room that its shape left empty. */
export function TwoPanes({
  room,
  photos,
  panes,
  zooms,
  onTap,
  doubleTap,
  onChoose,
  children,
}: TwoPanesProps): ReactElement {
  const layout = layOutPanes(room, panes);
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ flexDirection: layout.stacked ? 'column' : 'row', gap: PANE_GAP }}
    >
      {ROLES.map((role) => {
        const { box, frame: lane } = layout[role];
        const { zoomed } = zooms[role];
        const left = zoomed ? 0 : Math.max(0, (lane.width - box.width) / 2 - 150);
        return (
          <View key={role} className="items-center justify-center" style={lane}>
            <ZoomView
              zoom={zooms[role]}
              frame={lane}
              aspectRatio={ratioOf(panes[role])}
              doubleTap={doubleTap}
              onTap={(at) => onTap(role, at)}
            >
              {children(role, box)}
            </ZoomView>
            <View pointerEvents="none" style={zoomed ? lane : box} testID={`${role}-pane`} />
            <View
              pointerEvents="box-none"
              className="absolute right-0 items-start"
              style={{ top: tagTop(lane, box, zoomed), left }}
            >
              <PhotoTag photo={photos[role]} onChoose={onChoose} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function SideBySideStage({ zoom, ...stage }: StageProps): ReactElement {
  return (
    <TwoPanes {...stage} zooms={{ before: zoom, after: zoom }}>
      {(role, box) => <ComparedPhoto photo={stage.photos[role]} pane={stage.panes[role]} box={box} />}
    </TwoPanes>
  );
}

/** The tags of two photos that lie on each other. */
export function BothTags({ room, photos, panes, zoom, onChoose }: StageProps): ReactElement {
  const box = fitInside(room, ratioOf(panes.before));
  const inset = zoom.zoomed ? 0 : Math.max(0, (room.width - box.width) / 2 - 150);
  return (
    <View
      pointerEvents="box-none"
      className="absolute flex-row items-start justify-between"
      // Without `onChoose`, the corner holds the button that brings the controls back.
      style={{ top: tagTop(room, box, zoom.zoomed), left: inset, right: Math.max(inset, onChoose ? 0 : 52) }}
    >
      {ROLES.map((role) => (
        <PhotoTag key={role} photo={photos[role]} onChoose={onChoose} />
      ))}
    </View>
  );
}

export function OpacityStage(stage: StageProps): ReactElement {
  const { room, photos, panes, zoom, onTap } = stage;
  const { live } = stage.slider;
  const faded = useAnimatedStyle(() => ({ opacity: live.get() }));
  return (
    <>
      <ZoomView zoom={zoom} frame={room} aspectRatio={ratioOf(panes.before)} onTap={onTap}>
        {(box) => (
          <>
            <ComparedPhoto photo={photos.before} pane={panes.before} box={box} />
            <Animated.View testID="faded-photo" style={[StyleSheet.absoluteFill, faded]}>
              {/* Black, so that at full opacity nothing of the before photo passes for the after. */}
              <View className="absolute inset-0 bg-black" />
              <ComparedPhoto photo={photos.after} pane={panes.after} box={box} />
            </Animated.View>
          </>
        )}
      </ZoomView>
      <BothTags {...stage} />
    </>
  );
}
