import { setStatusBarHidden } from 'expo-status-bar';
import type { OnFullScreenLeft, SetSystemFullScreen } from './types';

export const setSystemFullScreen: SetSystemFullScreen = (on) => setStatusBarHidden(on, 'fade');

// Only the app brings the status bar back.
export const onFullScreenLeft: OnFullScreenLeft = () => {};
