import { holdLock } from '../web/tab-lock';
import { browserCrypto, deriveKey } from '../web/crypto';
import { describeBrowser } from '../web/device';
import { browserPasskeys } from '../web/passkeys';
import { openBrowserStorage } from '../web/storage';
import { systemClock } from './clock';
import type { OpenPorts } from './types';

export const openPorts: OpenPorts = async () => {
  await holdLock();
  const opening = openBrowserStorage();
  // Before the wait, since another tab may take over during it.
  await holdLock({ onEvicted: async () => (await opening).close() });
  const { close, ...storage } = await opening;
  // Not awaited, as Firefox puts the question to the user.
  void navigator.storage?.persist?.();
  return {
    ...storage,
    crypto: browserCrypto,
    keyGuard: { kind: 'password', deriveKey, passkeys: browserPasskeys },
    // Cookies stay allowed for the sake of a hospital's own proxy. The API sets none.
    fetch: (url, request) => fetch(url, { ...request, redirect: 'error', cache: 'no-store' }),
    clock: systemClock,
    device: describeBrowser(navigator),
    defaultServerUrl: location.origin,
  };
};
