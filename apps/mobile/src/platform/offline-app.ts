import { create } from 'zustand';

/** Keeps the app's own files on this device. Calls back when a reload would start a newer version. */
export type KeepAppOffline = (onNewVersion: () => void) => Promise<void>;

/** What stands between this phone or tablet and having the app on its Home Screen. */
export type Installation =
  | { step: 'none' }
  /** By hand, from Apple's Share button or from the browser's menu. */
  | { step: 'share' | 'menu' }
  | { step: 'offered'; install(): void }
  | { step: 'openIt' };

/** Whether the system may empty the app's storage without asking anyone. */
export type StorageMayBeErased = () => Promise<boolean>;

// A phone's app is installed whole, and its store updates it.
export const keepAppOffline: KeepAppOffline = () => Promise.resolve();
export const useInstallation = create<Installation>(() => ({ step: 'none' }));
export const storageMayBeErased: StorageMayBeErased = () => Promise.resolve(false);
