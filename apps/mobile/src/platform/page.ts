import type { View } from 'react-native';

/** Asks before the page closes, until the returned function is called. */
export type WarnBeforeClosing = () => () => void;

/** Starts the page afresh, as a tab must after another has taken over. */
export type ReloadPage = () => void;

/** Names a control under a resting mouse pointer. */
export type SetTooltip = (control: View | null, text: string) => void;

// A phone app has no page: it is closed without a question, and nothing takes over from it.
export const warnBeforeClosing: WarnBeforeClosing = () => () => {};
export const reloadPage: ReloadPage = () => {};

export const setTooltip: SetTooltip = () => {};
