import type { ReloadPage, WarnBeforeClosing } from './types';

export const warnBeforeClosing: WarnBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

export const reloadPage: ReloadPage = () => location.reload();
