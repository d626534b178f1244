import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ShotOf, Size } from '../photo/types';

export interface CameraHandleOf<Frame> {
  /** Resolves once the frame is taken, and only then may be called again. `preparePhoto` frees the shot. */
  shoot(): Promise<ShotOf<Frame>>;
}

/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

/** Give the camera this shape: iOS crops the photo to the preview. A phone reports only the shape, not true pixels. */
export interface CameraFrame extends Size {
  /** Phones preview the front camera as a mirror. The photo is never mirrored. */
  previewIsMirrored: boolean;
  /** From the top of the screen to the top of the photo. In a browser the photo follows the screen. */
  turn?: Turn;
}

/** What the running camera can do. */
export interface CameraControls {
  flash: boolean;
  torch: boolean;
  zoom: boolean;
  flip: boolean;
  /** It has another lens that focuses nearer than the main one. */
  closeUp?: boolean;
}

export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** Reports the pull of gravity along the device's axes, in any unit and either sign, until the result is called. */
export type WatchGravity = (listener: (gravity: Gravity) => void) => () => void;

export interface CameraProps<Frame> {
  ref?: Ref<CameraHandleOf<Frame>>;
  facing?: 'back' | 'front';
  flash?: 'auto' | 'on' | 'off';
  torch?: boolean;
  closeUp?: boolean;
  /** From 0 to 1 of this device's own range. */
  zoom?: number;
  /** Called when a shot can be taken, and again when the frame changes shape. */
  onReady?(frame: CameraFrame): void;
  onControls?(controls: CameraControls): void;
  /** The message is written for the user. */
  onProblem?(message: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraAccess {
  state: 'asking' | 'granted' | 'denied' | 'unavailable';
  ask(): void;
  /** In a browser this can only ask again. */
  openSettings(): void;
}

/** Asks on first use, and notices a change made in the settings. */
export type UseCameraAccess = () => CameraAccess;
