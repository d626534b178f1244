import type { WatchGravity } from './types';

/** A computer has no such sensor, and never reports. */
export const watchGravity: WatchGravity = (listener) => {
  function report({ accelerationIncludingGravity: pull }: DeviceMotionEvent): void {
    if (pull?.x != null && pull.y != null && pull.z != null) listener({ x: pull.x, y: pull.y, z: pull.z });
  }
  window.addEventListener('devicemotion', report);
  return () => window.removeEventListener('devicemotion', report);
};
