import { PHOTO_LONG_EDGE } from '@clinic-photos/domain';
import { CameraView, type PictureRef } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLocked } from '@/engine/lock';
import { CAMERA_DID_NOT_START, CAMERA_NOT_READY } from './problems';
import type { CameraHandleOf, CameraProps } from './types';

export type { RawShot } from '../photo';
export type { CameraAccess, CameraControls, CameraFrame } from './types';
export { useCameraAccess } from './use-camera-access';
export type CameraHandle = CameraHandleOf<PictureRef>;

const SHORT_EDGE = (PHOTO_LONG_EDGE * 3) / 4;
const LANDSCAPE = { width: PHOTO_LONG_EDGE, height: SHORT_EDGE };
const PORTRAIT = { width: SHORT_EDGE, height: PHOTO_LONG_EDGE };

export function Camera({
  ref,
  facing = 'back',
  flash = 'off',
  torch = false,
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

  const reportReady = useEffectEvent(onReady ?? (() => {}));
  useEffect(() => {
    if (started) reportReady({ ...frame, previewIsMirrored: facing === 'front' });
  }, [started, frame, facing]);

  const reportControls = useEffectEvent(onControls ?? (() => {}));
  useEffect(() => reportControls({ flash: true, torch: facing === 'back', zoom: true, flip: true }), [facing]);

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
      zoom={zoom}
      ratio="4:3"
      mirror={false}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => setStarted(true)}
      onMountError={() => onProblem?.(CAMERA_DID_NOT_START)}
    />
  );
}
