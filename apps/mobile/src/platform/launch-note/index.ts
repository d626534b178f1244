import type { LeaveLaunchNote, TakeLaunchNote } from './types';

// A phone's app has no address, and is never reloaded.
export const takeLaunchNote: TakeLaunchNote = () => null;
export const leaveLaunchNote: LeaveLaunchNote = () => undefined;
