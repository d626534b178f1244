import { setStatusBarHidden } from 'expo-status-bar';

/** Hides or shows what the system draws around the app. */
export type SetSystemFullScreen = (on: boolean) => void;

/** The user left full screen by the system's own means, such as Esc. */
export type OnFullScreenLeft = (listener: () => void) => void;

export const setSystemFullScreen: SetSystemFullScreen = (on) => setStatusBarHidden(on, 'fade');

// Only the app brings the status bar back.
export const onFullScreenLeft: OnFullScreenLeft = () => {};
