import type { Haptic } from './haptics';

/** A workstation has no motor. */
export const haptic: Haptic = () => {};
