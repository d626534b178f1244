import type { Fetch, HttpResponse } from '@clinic-photos/sync';
import { fetch } from 'expo/fetch';

/** On Android, a body that breaks off is handed over as if it were whole, and a cancelled one may never be. */
async function readWhole(response: HttpResponse, signal: AbortSignal): Promise<ArrayBuffer> {
  let giveUp = (): void => {};
  const body = await new Promise<ArrayBuffer>((resolve, reject) => {
    giveUp = () => reject(new Error('The request was cancelled'));
    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    response.arrayBuffer().then(resolve, reject);
  }).finally(() => signal.removeEventListener('abort', giveUp));

  const { headers } = response;
  const promised = headers.get('content-encoding') ? 0 : Number(headers.get('content-length'));
  if (body.byteLength < promised) throw new Error('The answer was cut short');
  return body;
}

export const phoneFetch: Fetch = async (url, request) => {
  const response = await fetch(url, {
    ...request,
    // Expo's fetch has no cache option.
    headers: { ...request.headers, 'Cache-Control': 'no-store' },
    redirect: 'error',
    credentials: 'omit',
  });
  return {
    status: response.status,
    headers: response.headers,
    arrayBuffer: () => readWhole(response, request.signal),
    get body() {
      return response.body;
    },
  };
};
