import { MINUTE_MS } from '@clinic-photos/domain';
import { create } from 'zustand';
import { describeBrowser } from './web/device';
import type { Installation, KeepAppOffline, StorageMayBeErased } from './offline-app';

const CHECK_EVERY_MS = 10 * MINUTE_MS;

/** A page that was loaded after the server's upgrade is newer than the worker that it found. */
async function isOutdated(): Promise<boolean> {
  const entry = document.querySelector('script[defer][src]')?.getAttribute('src');
  // The worker leaves this request alone. For `/index.html` it would answer from its own version if the server is slow.
  const newest = await fetch('/', { cache: 'no-store' });
  return newest.ok && !!entry && !(await newest.text()).includes(entry);
}

export const keepAppOffline: KeepAppOffline = async (onNewVersion) => {
  // A private window has none.
  if (!('serviceWorker' in navigator)) return;
  function compareVersions(): void {
    isOutdated().then(
      (outdated) => outdated && onNewVersion(),
      () => undefined,
    );
  }
  // A version can be started once its files are kept. Its worker may take charge much later: Chromium sometimes
  // leaves one waiting in spite of `skipWaiting()`.
  function followInstalling(registration: ServiceWorkerRegistration): void {
    registration.installing?.addEventListener('statechange', ({ target }) => {
      if ((target as ServiceWorker).state !== 'redundant') compareVersions();
    });
  }
  async function update(): Promise<void> {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    registration.onupdatefound = (): void => followInstalling(registration);
    followInstalling(registration);
    if (registration.waiting) compareVersions();
    await registration.update();
  }
  // Whatever fails here is tried at the next check: a desk may keep one page open for weeks.
  const check = (): Promise<void> => update().catch(() => undefined);
  setInterval(() => void check(), CHECK_EVERY_MS);
  await check();
};

function firstStep(): Installation {
  const isInstalled = matchMedia('(display-mode: standalone)').matches;
  if (isInstalled || describeBrowser(navigator).kind === 'workstation') return { step: 'none' };
  return { step: navigator.userAgent.includes('Android') ? 'menu' : 'share' };
}

export const useInstallation = create<Installation>(firstStep);

if (useInstallation.getState().step !== 'none') {
  addEventListener('beforeinstallprompt', (offer) => {
    offer.preventDefault();
    function install(): void {
      // An offer can be shown only once.
      useInstallation.setState(firstStep(), true);
      void (offer as Event & { prompt(): Promise<unknown> }).prompt();
    }
    useInstallation.setState({ step: 'offered', install }, true);
  });
  addEventListener('appinstalled', () => useInstallation.setState({ step: 'openIt' }, true));
}

export const storageMayBeErased: StorageMayBeErased = async () =>
  !(await navigator.storage?.persisted?.().catch(() => false));
