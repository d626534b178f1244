/** Asks before the page closes, until the returned function is called. */
export type WarnBeforeClosing = () => () => void;

/** Starts the page afresh, as a tab must after another has taken over. */
export type ReloadPage = () => void;
