import { PHOTO_LONG_EDGE } from '@clinic-photos/domain';
import type { Size } from '../photo/types';
import type { CameraControls } from '../camera/types';
import { CAMERA_DID_NOT_START, CAMERA_NOT_READY, CAMERA_STOPPED } from '../camera/problems';

/** From the Image Capture standard, which TypeScript's DOM types lack. */
interface LensCapabilities extends MediaTrackCapabilities {
  torch?: boolean;
  zoom?: { min: number; max: number };
}

export type WebcamFrame = ImageBitmap | VideoFrame;

export interface WebcamEvents {
  onFrameSize(size: Size): void;
  onProblem(message: string): void;
}

function trackOf(video: HTMLVideoElement): MediaStreamTrack | undefined {
  return (video.srcObject as MediaStream | null)?.getVideoTracks()[0];
}

/** Plays the camera in the element until the signal aborts. */
export async function playWebcam(
  video: HTMLVideoElement,
  facing: 'back' | 'front',
  events: WebcamEvents,
  signal: AbortSignal,
): Promise<void> {
  const constraints = {
    facingMode: facing === 'back' ? 'environment' : 'user',
    // The nearest of the camera's own sizes, neither cropped nor scaled.
    width: PHOTO_LONG_EDGE,
    height: PHOTO_LONG_EDGE,
    resizeMode: 'none',
  };
  const reportSize = (): void => events.onFrameSize({ width: video.videoWidth, height: video.videoHeight });
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: constraints });
    const stop = (): void => stream.getTracks().forEach((track) => track.stop());
    if (signal.aborted) return stop();
    signal.addEventListener('abort', stop);
    video.srcObject = stream;
    trackOf(video)?.addEventListener('ended', () => events.onProblem(CAMERA_STOPPED), { signal });
    await video.play();
    if (signal.aborted) return;
    reportSize();
    video.addEventListener('resize', reportSize, { signal });
  } catch {
    if (!signal.aborted) events.onProblem(CAMERA_DID_NOT_START);
  }
}

function lensOf(video: HTMLVideoElement): LensCapabilities {
  return trackOf(video)?.getCapabilities?.() ?? {};
}

export async function webcamControls(video: HTMLVideoElement): Promise<CameraControls> {
  const { torch = false, zoom, facingMode = [] } = lensOf(video);
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput');
  return { flash: false, torch, zoom: !!zoom, flip: cameras.length > 1 && facingMode.length > 0 };
}

/** Does nothing on a camera without these controls. */
export async function adjustWebcam(video: HTMLVideoElement, torch: boolean, zoom: number): Promise<void> {
  const lens = lensOf(video);
  const settings: object[] = [];
  if (lens.torch) settings.push({ torch });
  if (lens.zoom) settings.push({ zoom: lens.zoom.min + zoom * (lens.zoom.max - lens.zoom.min) });
  if (settings.length > 0) await trackOf(video)?.applyConstraints({ advanced: settings });
}

export async function grabFrame(video: HTMLVideoElement | null): Promise<WebcamFrame> {
  if (!video || video.readyState < video.HAVE_CURRENT_DATA) throw new Error(CAMERA_NOT_READY);
  // A stopped camera leaves its last frame in the element, perhaps of another patient.
  const track = trackOf(video);
  if (track?.readyState !== 'live' || track.muted || video.paused) throw new Error(CAMERA_STOPPED);
  // A bitmap is converted at once, on this thread, and the shutter waits for it. A frame is only borrowed,
  // but it stays upright only in a browser whose frames know their rotation.
  const framesTurn = 'VideoFrame' in window && 'rotation' in VideoFrame.prototype;
  return framesTurn ? new VideoFrame(video) : createImageBitmap(video);
}
