/** Keeps the app's own files on this device. Calls back when a reload would start a newer version. */
export type KeepAppOffline = (onNewVersion: () => void) => Promise<void>;
