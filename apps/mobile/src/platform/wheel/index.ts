import type { UseWheel } from './types';

/** A phone has no wheel, and reports a trackpad's pinch as a pinch. */
export const useWheel: UseWheel = () => {};
