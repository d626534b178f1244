import { PHOTO_LONG_EDGE } from '@clinic-photos/domain';
import { requireOptionalNativeModule } from 'expo';
import { CameraView, type PictureRef } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useLocked } from '@/engine/lock';
import { CAMERA_DID_NOT_START, CAMERA_NOT_READY } from './problems';
import { useLastTurn } from './turn';
import type { CameraHandleOf, CameraProps } from './types';
import { magnified } from './zoom';

export type { RawShot } from '../photo';
export type { CameraAccess, CameraControls, CameraFrame } from './types';
export { useCameraAccess } from './use-camera-access';
export type CameraHandle = CameraHandleOf<PictureRef>;

const SHORT_EDGE = (PHOTO_LONG_EDGE * 3) / 4;
const LANDSCAPE = { width: PHOTO_LONG_EDGE, height: SHORT_EDGE };
const PORTRAIT = { width: SHORT_EDGE, height: PHOTO_LONG_EDGE };
/** Android would take its largest size, 200 MB decoded at 50 megapixels. On iOS any size means a video's quality. */
const PICTURE_SIZE = Platform.OS === 'android' ? `${PHOTO_LONG_EDGE}x${SHORT_EDGE}` : undefined;

/** The main lens of a Pro iPhone cannot focus within about 20 cm. Its ultra-wide one can. */
function findCloseUpLens(): string | undefined {
  return requireOptionalNativeModule<{ lensName(): string | null }>('CloseUpLens')?.lensName() ?? undefined;
}

export function Camera({
  ref,
  facing = 'back',
  flash = 'off',
  torch = false,
  closeUp = false,
  zoom = 0,
  onReady,
  onControls,
  onProblem,
  style,
}: CameraProps<PictureRef>): ReactElement | null {
  const view = useRef<CameraView>(null);
  const [started, setStarted] = useState(false);
  const locked = useLocked();
  if (locked && started) setStarted(false);
  const window = useWindowDimensions();
  const frame = window.width > window.height ? LANDSCAPE : PORTRAIT;
  // A screen that is sideways has followed the tilt.
  const lastTurn = useLastTurn(started);
  const turn = frame === PORTRAIT ? lastTurn : 0;
  const [closeUpLens] = useState(findCloseUpLens);
  const lens = closeUp && facing === 'back' ? closeUpLens : undefined;

  const reportReady = useEffectEvent(onReady ?? (() => {}));
  useEffect(() => {
    if (started) reportReady({ ...frame, turn, previewIsMirrored: facing === 'front' });
  }, [started, frame, turn, facing]);

  const reportControls = useEffectEvent(onControls ?? (() => {}));
  useEffect(() => {
    const isBack = facing === 'back';
    reportControls({ flash: true, torch: isBack, zoom: true, flip: true, closeUp: isBack && !!closeUpLens });
  }, [facing, closeUpLens]);

  useImperativeHandle(
    ref,
    () => ({
      async shoot() {
        // A reference writes no file. With `exif` or `skipProcessing`, Android would not turn the picture upright.
        const picture = await view.current?.takePictureAsync({ pictureRef: true, quality: 1 });
        if (!picture) throw new Error(CAMERA_NOT_READY);
        return { frame: picture };
      },
    }),
    [],
  );

  if (locked) return null;
  return (
    <CameraView
      ref={view}
      style={style}
      facing={facing}
      flash={flash}
      enableTorch={torch}
      selectedLens={lens}
      // The ultra-wide lens sees twice as much, so this keeps the framing of a zoom the same through either.
      zoom={lens ? magnified(zoom, 2) : zoom}
      pictureSize={PICTURE_SIZE}
      ratio="4:3"
      mirror={false}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => setStarted(true)}
      onMountError={() => onProblem?.(CAMERA_DID_NOT_START)}
    />
  );
}
