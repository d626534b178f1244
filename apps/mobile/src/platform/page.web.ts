import type { Page } from './page-types';

export const takeSetupCode: Page['takeSetupCode'] = () => {
  const code = new URLSearchParams(location.hash.slice(1)).get('setup');
  if (code !== null) history.replaceState(history.state, '', location.pathname);
  return code;
};

export const warnBeforeClosing: Page['warnBeforeClosing'] = () => {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
};
