import type { Page } from './page-types';

// A phone's app is not opened by the server's link, and cannot hold up its own closing.
export const takeSetupCode: Page['takeSetupCode'] = () => null;
export const warnBeforeClosing: Page['warnBeforeClosing'] = () => () => undefined;
