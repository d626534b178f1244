import type { ReloadPage, SetTooltip, WarnBeforeClosing } from './types';

// A phone app has no page: it is closed without a question, and nothing takes over from it.
export const warnBeforeClosing: WarnBeforeClosing = () => () => {};
export const reloadPage: ReloadPage = () => {};

export const setTooltip: SetTooltip = () => {};
