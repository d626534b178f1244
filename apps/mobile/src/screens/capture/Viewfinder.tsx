import { useEffect, useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Size } from '@/hooks/useLayoutSize';
import { Camera, useCameraAccess } from '@/platform/camera';
import type { CameraHandle } from '@/platform/camera';
import { useColors } from '@/theme';
import { CameraProblem } from './CameraProblem';
import { ShutterBlink } from './ShutterBlink';

const USUAL_FRAME = { width: 3, height: 4 };

interface ViewfinderProps {
  camera: RefObject<CameraHandle | null>;
  /** The preview blinks each time that it rises. */
  shotCount: number;
  /** Tells whether a shot can be taken. */
  onLive: (live: boolean) => void;
}

function fitInside(frame: Size, room: Size): Size {
  const scale = Math.min(room.width / frame.width, room.height / frame.height);
  return { width: frame.width * scale, height: frame.height * scale };
}

/** The whole frame that will be stored, as large as there is room for, or why there is none. */
export function Viewfinder({ camera, shotCount, onLive }: ViewfinderProps): ReactElement {
  const access = useCameraAccess();
  const colors = useColors();
  const [room, onLayout] = useLayoutSize();
  const [frame, setFrame] = useState<Size | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const running = access.state === 'granted' && problem === null;
  if (!running && frame) setFrame(null);

  const live = running && frame !== null;
  useEffect(() => onLive(live), [onLive, live]);

  function tryAgain(): void {
    setProblem(null);
    access.ask();
  }

  return (
    <View testID="viewfinder-room" className="flex-1 items-center justify-center overflow-hidden" onLayout={onLayout}>
      {running && room && (
        <View testID="viewfinder" className="absolute" style={fitInside(frame ?? USUAL_FRAME, room)}>
          <Camera ref={camera} onReady={setFrame} onProblem={setProblem} style={StyleSheet.absoluteFill} />
          {shotCount > 0 && <ShutterBlink key={shotCount} />}
        </View>
      )}
      {running || access.state === 'asking' ? (
        !live && <ActivityIndicator color={colors.secondary} aria-label="Starting the camera" />
      ) : (
        <CameraProblem access={access} problem={problem} onRetry={tryAgain} />
      )}
    </View>
  );
}
