import { parcelHeaders } from '@clinic-photos/domain';
import type { Courier } from './courier';
import { describeBrowser } from './web/device';

/** public/background-upload.js does the rest. A message reaches it even from a page that is closing. */
function tellWorker(parcels: object[]): Promise<void> {
  if ('SyncManager' in window) navigator.serviceWorker.controller?.postMessage({ parcels });
  return Promise.resolve();
}

const nothing = (): Promise<void> => Promise.resolve();

export const courier: Courier = {
  watchLeaving(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    // A computer's hidden tab goes on sending by itself.
    if (describeBrowser(navigator).kind !== 'workstation') {
      document.addEventListener('visibilitychange', () => listener(document.hidden), options);
    }
    window.addEventListener('pagehide', () => listener(true), options);
    window.addEventListener('pageshow', () => listener(false), options);
    return () => subscription.abort();
  },
  // The worker keeps the order itself, and skips what the page has sent and retired meanwhile, so none waits for another.
  send: ({ parcels }) =>
    tellWorker(
      parcels.map(({ url, token, label, storeKey }) => ({
        url,
        storeKey,
        headers: parcelHeaders({ ...label, after: undefined }, token),
      })),
    ),
  recall: () => tellWorker([]),
  // A page gets no extra time, and cannot set a notification for later.
  endExtraTime: nothing,
  askToRemind: nothing,
  remind: nothing,
  dropReminder: nothing,
};
