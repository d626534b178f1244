/** Calls back once the user has been away for that long: idle at a desk, or in another app on a phone. */
export type WatchAbsence = (limitMs: number, onAway: () => void) => () => void;

/** Keeps the app's screens out of the system's app switcher. */
export type HideFromSwitcher = () => Promise<void>;
