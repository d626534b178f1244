import { holdLock } from '../web/tab-lock';
import { browserCrypto, deriveKey } from '../web/crypto';
import { describeBrowser } from '../web/device';
import { openBrowserStorage } from '../web/storage';
import { systemClock } from './clock';
import type { OpenPorts } from './types';

export const openPorts: OpenPorts = async () => {
  await holdLock();
  const { close, ...storage } = await openBrowserStorage();
  void holdLock({ onEvicted: close });
  // Not awaited, as Firefox puts the question to the user.
  void navigator.storage.persist();
  return {
    ...storage,
    crypto: browserCrypto,
    keyGuard: { kind: 'password', deriveKey },
    // Cookies stay allowed for the sake of a hospital's own proxy. The API sets none.
    fetch: (url, request) => fetch(url, { ...request, redirect: 'error', cache: 'no-store' }),
    clock: systemClock,
    device: describeBrowser(navigator),
    defaultServerUrl: location.origin,
  };
};
