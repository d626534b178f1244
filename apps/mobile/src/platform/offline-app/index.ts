import { create } from 'zustand';
import type { Installation, KeepAppOffline, StorageMayBeErased } from './types';

// A phone's app is installed whole, and its store updates it.
export const keepAppOffline: KeepAppOffline = () => Promise.resolve();
export const useInstallation = create<Installation>(() => ({ step: 'none' }));
export const storageMayBeErased: StorageMayBeErased = () => Promise.resolve(false);
