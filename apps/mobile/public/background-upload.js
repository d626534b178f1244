// Sends the parcels that a page left behind, in browsers with Background Sync. Their bodies go from the app's store
// as they lie there, sealed. Nothing is retired here: the page asks the server for receipts when it next runs.

const PARCELS = 'parcels';

/** One transaction on the store of src/platform/web/storage.ts. */
function inStore(mode, ask) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('clinic-photos.store');
    // An erased store is not made anew, empty, under the page's feet.
    opening.onupgradeneeded = () => opening.transaction.abort();
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('entries', mode);
      const request = ask(transaction.objectStore('entries'));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

const readStore = (key) => inStore('readonly', (store) => store.get(key));

/** Takes the parcel off the list, unless the page has taken the list back. A later try goes on from there. */
function tickOff({ storeKey }) {
  return inStore('readwrite', (store) => {
    const reading = store.get(PARCELS);
    reading.onsuccess = () => {
      const left = reading.result?.filter((parcel) => parcel.storeKey !== storeKey) ?? [];
      if (left.length > 0) store.put(left, PARCELS);
      else store.delete(PARCELS);
    };
    return reading;
  });
}

/** Rejects where the browser should try again later. */
async function sendParcels() {
  for (let parcel; (parcel = (await readStore(PARCELS))?.[0]); await tickOff(parcel)) {
    const body = await readStore(parcel.storeKey);
    if (!body) continue;
    const { status } = await fetch(parcel.url, { method: 'POST', headers: parcel.headers, body, redirect: 'error' });
    // What the server turns down stays in the outbox. Where it turns down the sender, nothing may pass this parcel.
    const isTurnedDown = status >= 400 && status < 500 && ![401, 403, 429].includes(status);
    if (status !== 204 && !isTurnedDown) throw new Error(`The server answered ${status}`);
  }
}

async function takeParcels(parcels) {
  await inStore('readwrite', (store) => (parcels.length > 0 ? store.put(parcels, PARCELS) : store.delete(PARCELS)));
  // Once the last window has closed, a browser accepts no new sync, which leaves this one try.
  if (parcels.length > 0) await self.registration.sync.register(PARCELS).catch(sendParcels);
}

self.addEventListener('message', (event) => {
  if (event.data?.parcels) event.waitUntil(takeParcels(event.data.parcels));
});
self.addEventListener('sync', (event) => {
  if (event.tag === PARCELS) event.waitUntil(sendParcels());
});
