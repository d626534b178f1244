import type { OnConnectivityHint } from './connectivity';

export const onConnectivityHint: OnConnectivityHint = (listener) => {
  const subscription = new AbortController();
  const options = { signal: subscription.signal };
  window.addEventListener('online', () => listener(), options);
  window.addEventListener('offline', () => listener(), options);
  document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
  return () => subscription.abort();
};
