import type { KeepAppOffline } from './types';

// A phone's app is installed whole, and its store updates it.
export const keepAppOffline: KeepAppOffline = () => Promise.resolve();
