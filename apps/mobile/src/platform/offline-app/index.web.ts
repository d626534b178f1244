import { MINUTE_MS } from '@clinic-photos/domain';
import type { KeepAppOffline } from './types';

const CHECK_EVERY_MS = 10 * MINUTE_MS;

/** A page that was loaded after the server's upgrade is newer than the worker that it found. */
async function isOutdated(): Promise<boolean> {
  const entry = document.querySelector('script[defer][src]')?.getAttribute('src');
  const newest = await (await fetch('/index.html')).text();
  return !!entry && !newest.includes(entry);
}

export const keepAppOffline: KeepAppOffline = async (onNewVersion) => {
  // A private window has none.
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated().then(
      (outdated) => outdated && onNewVersion(),
      () => undefined,
    );
  });
  // Whatever fails here is tried at the next check: a desk may keep one page open for weeks.
  const check = (): Promise<unknown> =>
    serviceWorker
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  setInterval(() => void check(), CHECK_EVERY_MS);
  await check();
};
