import type { OnFullScreenLeft, SetSystemFullScreen } from './full-screen';

export const setSystemFullScreen: SetSystemFullScreen = (on) => {
  if (!document.fullscreenEnabled || on === (document.fullscreenElement !== null)) return;
  // Where a browser's policy refuses, the app still fills its window.
  (on ? document.documentElement.requestFullscreen() : document.exitFullscreen()).catch(() => undefined);
};

export const onFullScreenLeft: OnFullScreenLeft = (listener) =>
  document.addEventListener('fullscreenchange', () => document.fullscreenElement ?? listener());
