export { fitInside } from './geometry';
export type { Point, ZoomPose } from './geometry';
export { useZoom } from './useZoom';
export type { Zoom } from './useZoom';
export { ZoomView } from './ZoomView';
