import type { ReloadPage, SetTooltip, WarnBeforeClosing } from './page';

export const warnBeforeClosing: WarnBeforeClosing = () => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

export const reloadPage: ReloadPage = () => location.reload();

export const setTooltip: SetTooltip = (control, text) =>
  (control as unknown as HTMLElement | null)?.setAttribute('title', text);
