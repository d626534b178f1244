export { AIM_HINT, Crosshair, useAim } from './aim';
export type { Drag } from './drag';
export { fitInside, isOnPicture, windowOf } from './geometry';
export { useMagnification } from './magnification';
export { Steady } from './Steady';
export { useZoom, zoomShortcuts } from './useZoom';
export type { Zoom } from './useZoom';
export { TAP_SLOP, ZoomView } from './ZoomView';
export type { ZoomViewProps } from './ZoomView';
