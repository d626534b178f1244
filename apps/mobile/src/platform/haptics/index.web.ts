import type { Haptic } from './types';

/** A workstation has no motor. */
export const haptic: Haptic = () => {};
