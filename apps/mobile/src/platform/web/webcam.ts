import { PHOTO_LONG_EDGE } from '@clinic-photos/domain';
import type { Size } from '../photo/types';
import type { RawShot } from '../photo/index.web';
import type { CameraControls, CameraProps } from '../camera/types';
import { CAMERA_DID_NOT_START, CAMERA_NOT_READY, CAMERA_STOPPED } from '../camera/problems';

const STILL_PATIENCE_MS = 5000;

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

/** The camera's mode for still photos, where the browser offers one. */
interface StillMode {
  capture: ImageCapture;
  abilities: PhotoCapabilities;
}

const stillModes = new WeakMap<MediaStreamTrack, Promise<StillMode | null>>();

function stillModeOf(video: HTMLVideoElement): Promise<StillMode | null> {
  const track = trackOf(video);
  if (!track || !('ImageCapture' in window)) return Promise.resolve(null);
  const ask = async (): Promise<StillMode> => {
    const capture = new ImageCapture(track);
    return { capture, abilities: await capture.getPhotoCapabilities() };
  };
  const mode = stillModes.get(track) ?? unlessItFails(ask());
  stillModes.set(track, mode);
  return mode;
}

/** Some cameras refuse a still, and some never answer. */
function unlessItFails<Result>(asking: Promise<Result>): Promise<Result | null> {
  const silence = new Promise<null>((resolve) => setTimeout(resolve, STILL_PATIENCE_MS, null));
  return Promise.race([asking.catch(() => null), silence]);
}

export async function webcamControls(video: HTMLVideoElement): Promise<CameraControls> {
  const { torch = false, zoom, facingMode = [] } = lensOf(video);
  const cameras = (await navigator.mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput');
  const flash = (await stillModeOf(video))?.abilities.fillLightMode?.includes('flash') ?? false;
  return { flash, torch, zoom: !!zoom, flip: cameras.length > 1 && facingMode.length > 0 };
}

/** Does nothing on a camera without these controls. */
export async function adjustWebcam(video: HTMLVideoElement, torch: boolean, zoom: number): Promise<void> {
  const lens = lensOf(video);
  const settings: object[] = [];
  if (lens.torch) settings.push({ torch });
  if (lens.zoom) settings.push({ zoom: lens.zoom.min + zoom * (lens.zoom.max - lens.zoom.min) });
  if (settings.length > 0) await trackOf(video)?.applyConstraints({ advanced: settings });
}

function requireRunning(video: HTMLVideoElement | null): asserts video is HTMLVideoElement {
  if (!video || video.readyState < video.HAVE_CURRENT_DATA) throw new Error(CAMERA_NOT_READY);
  // A stopped camera leaves its last frame in the element, perhaps of another patient.
  const track = trackOf(video);
  if (track?.readyState !== 'live' || track.muted || video.paused) throw new Error(CAMERA_STOPPED);
}

async function grabFrame(video: HTMLVideoElement): Promise<WebcamFrame> {
  requireRunning(video);
  // A bitmap is converted at once, on this thread, and the shutter waits for it. A frame is only borrowed,
  // but it stays upright only in a browser whose frames know their rotation.
  const framesTurn = 'VideoFrame' in window && 'rotation' in VideoFrame.prototype;
  return framesTurn ? new VideoFrame(video) : createImageBitmap(video);
}

type Flash = NonNullable<CameraProps<unknown>['flash']>;

/** Null where a still would be no better than a frame of the preview, which is quicker. */
function stillSettings(video: HTMLVideoElement, abilities: PhotoCapabilities, flash: Flash): PhotoSettings | null {
  const { imageWidth: widths, imageHeight: heights, fillLightMode: lights = [] } = abilities;
  const long = Math.max(video.videoWidth, video.videoHeight);
  const short = Math.min(video.videoWidth, video.videoHeight);
  // A sensor lies on its side. The still takes the preview's shape, so that it shows what was framed.
  const scale = Math.min(Math.min(widths?.max ?? 0, PHOTO_LONG_EDGE) / long, (heights?.max ?? 0) / short);
  const light = flash === 'on' ? 'flash' : flash;
  const fillLightMode = lights.includes(light) ? light : undefined;
  if (scale <= 1 && (!fillLightMode || flash === 'off')) return null;
  return {
    fillLightMode,
    ...(scale > 0 && { imageWidth: Math.round(long * scale), imageHeight: Math.round(short * scale) }),
  };
}

/** A still at the camera's full size and with its flash, or else the preview's frame. */
export async function takeShot(video: HTMLVideoElement | null, flash: Flash): Promise<RawShot> {
  requireRunning(video);
  const mode = await stillModeOf(video);
  const settings = mode && stillSettings(video, mode.abilities, flash);
  const file = settings && (await unlessItFails(mode.capture.takePhoto(settings)));
  return file ? { picked: { uri: '', file } } : { frame: await grabFrame(video) };
}
