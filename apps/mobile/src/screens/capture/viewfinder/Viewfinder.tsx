import type { Media } from '@clinic-photos/domain';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitInside } from '@/components/zoom';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { Camera, useCameraAccess } from '@/platform/camera';
import type { CameraFrame, CameraHandle } from '@/platform/camera';
import { useColors } from '@/theme';
import { Guide } from '../guides/Guide';
import { AsPhotographed } from './AsPhotographed';
import { BeforeOverlay } from './BeforeOverlay';
import { CameraProblem } from './CameraProblem';
import { Grid, LevelLine } from './FramingAids';
import { ShutterBlink } from './ShutterBlink';
import type { Lens } from './useLens';

const USUAL_SHAPE = 3 / 4;

interface ViewfinderProps {
  camera: RefObject<CameraHandle | null>;
  lens: Lens;
  viewId: string | undefined;
  before: Media | null;
  /** The preview blinks each time that it rises. */
  shotCount: number;
  /** Turns the camera and its torch off. */
  paused: boolean;
  /** Tells whether a shot can be taken. */
  onLive: (live: boolean) => void;
  /** Controls that float over a live preview. */
  children: ReactNode;
}

/** The whole frame that will be stored, as large as there is room for, or why there is none. */
export function Viewfinder({
  camera,
  lens,
  viewId,
  before,
  shotCount,
  paused,
  onLive,
  children,
}: ViewfinderProps): ReactElement {
  const access = useCameraAccess();
  const colors = useColors();
  const [room, onLayout] = useLayoutSize();
  const [frame, setFrame] = useState<CameraFrame | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const running = access.state === 'granted' && problem === null && !paused;
  if (!running && frame) setFrame(null);

  const live = running && frame !== null;
  useEffect(() => onLive(live), [onLive, live]);

  function tryAgain(): void {
    setProblem(null);
    access.ask();
  }

  const pinch = Gesture.Pinch()
    .enabled(lens.can.zoom)
    .runOnJS(true)
    .onChange(({ scaleChange }) => lens.magnify(scaleChange));
  // The earlier photo is the better guide, until it is faded out.
  const showsGuide = !before || lens.overlayOpacity === 0;

  return (
    <View testID="viewfinder-room" className="flex-1 items-center justify-center overflow-hidden" onLayout={onLayout}>
      {running && room && (
        <GestureDetector gesture={pinch}>
          <View
            testID="viewfinder"
            collapsable={false}
            style={[{ position: 'absolute' }, fitInside(room, frame ? frame.width / frame.height : USUAL_SHAPE)]}
          >
            <Camera
              ref={camera}
              facing={lens.facing}
              flash={lens.flash}
              torch={lens.torch && lens.can.torch}
              closeUp={lens.closeUp}
              zoom={lens.zoom}
              onReady={setFrame}
              onControls={(can) => lens.set({ can })}
              onProblem={setProblem}
              style={StyleSheet.absoluteFill}
            />
            {frame && (
              <AsPhotographed frame={frame}>
                {(upright) => (
                  <>
                    {before && <BeforeOverlay photo={before} frame={upright} opacity={lens.overlayOpacity} />}
                    {!!viewId && showsGuide && <Guide viewId={viewId} mirrored={frame.previewIsMirrored} />}
                  </>
                )}
              </AsPhotographed>
            )}
            {frame && lens.grid && <Grid />}
            {frame && <LevelLine />}
            {shotCount > 0 && <ShutterBlink key={shotCount} />}
          </View>
        </GestureDetector>
      )}
      {running || paused || access.state === 'asking' ? (
        !live && <ActivityIndicator color={colors.secondary} aria-label="Starting the camera" />
      ) : (
        <CameraProblem access={access} problem={problem} onRetry={tryAgain} />
      )}
      {live && children}
    </View>
  );
}
