/** Hides or shows what the system draws around the app. */
export type SetSystemFullScreen = (on: boolean) => void;

/** The user left full screen by the system's own means, such as Esc. */
export type OnFullScreenLeft = (listener: () => void) => void;
