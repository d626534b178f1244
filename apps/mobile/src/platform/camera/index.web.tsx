import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import { useLocked } from '@/engine/lock';
import type { Size } from '../photo/types';
import type { CameraHandleOf, CameraProps } from './types';
import { adjustWebcam, playWebcam, takeShot, webcamControls, type WebcamFrame } from '../web/webcam';

export type { RawShot } from '../photo/index.web';
export type { CameraAccess, CameraControls, CameraFrame } from './types';
export { useCameraAccess } from './use-camera-access';
export type CameraHandle = CameraHandleOf<WebcamFrame>;

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

function watchVisibility(onChange: () => void): () => void {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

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
}: CameraProps<WebcamFrame>): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const locked = useLocked();
  // A phone takes the camera from a page in the background, and does not always give it back.
  const hidden = useSyncExternalStore(watchVisibility, () => document.hidden);
  const [frameSize, setFrameSize] = useState<Size>();

  const reportFrame = useEffectEvent((size: Size) => {
    setFrameSize(size);
    onReady?.({ ...size, previewIsMirrored: false });
    if (video.current && onControls) void webcamControls(video.current).then(onControls);
  });
  const reportProblem = useEffectEvent((message: string) => onProblem?.(message));

  useEffect(() => {
    const playback = new AbortController();
    const events = { onFrameSize: reportFrame, onProblem: reportProblem };
    if (video.current && !locked && !hidden) void playWebcam(video.current, facing, events, playback.signal);
    return () => playback.abort();
  }, [facing, locked, hidden]);

  useEffect(() => {
    // A camera that refuses a zoom or the torch still takes photos.
    if (video.current && frameSize) adjustWebcam(video.current, torch, zoom).catch(() => {});
  }, [frameSize, torch, zoom]);

  useImperativeHandle(ref, () => ({ shoot: () => takeShot(video.current, flash) }), [flash]);

  return (
    <View style={style}>
      <video ref={video} style={VIDEO_STYLE} aria-label="Camera preview" muted playsInline disablePictureInPicture />
    </View>
  );
}
