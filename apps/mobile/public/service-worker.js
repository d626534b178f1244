// Keeps the app's own files, so that it opens with the server down. It stores only what the build listed, and checks
// each file against the build's hash, so no answer of the API and no Wi-Fi login page can enter the cache.
// The build puts `const BUILD = { version, files: { path: integrity } }` above this line.

importScripts('/background-upload.js');

const CACHE = `app-${BUILD.version}`;
const PAGE = '/index.html';
const PAGE_ADDRESS = /^\/(app(\/.*)?)?$/;
const HASHED_NAME = /[.-][0-9a-f]{20,}[.@][^/]*$/;
const SERVER_PATIENCE_MS = 3000;

async function install() {
  const cache = await caches.open(CACHE);
  // One at a time, which leaves the network to the photos. A later try goes on where this one stopped.
  for (const [path, integrity] of Object.entries(BUILD.files)) {
    if (await cache.match(path, { ignoreVary: true })) continue;
    await cache.add(new Request(path, { integrity, priority: 'low' }));
  }
  await self.skipWaiting();
}

async function activate() {
  // The previous version stays, as a page that is still open may yet load a part of itself.
  const older = (await caches.keys()).filter((name) => name !== CACHE).slice(0, -1);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server comes first, so that a reload starts the newest version. */
async function freshOrKept(request, path) {
  const kept = await caches.match(path, { cacheName: CACHE, ignoreVary: true });
  if (!kept) return fetch(request);
  const silence = new Promise((resolve) => setTimeout(resolve, SERVER_PATIENCE_MS));
  const fresh = await Promise.race([fetch(request).catch(() => undefined), silence]);
  // A proxy answers 5xx for a server that is down.
  return fresh && fresh.status < 500 ? fresh : kept;
}

async function keptOrFresh(request) {
  return (await caches.match(request, { ignoreVary: true, ignoreSearch: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate' && PAGE_ADDRESS.test(pathname)) event.respondWith(freshOrKept(request, PAGE));
  else if (HASHED_NAME.test(pathname)) event.respondWith(keptOrFresh(request));
  else if (pathname in BUILD.files) event.respondWith(freshOrKept(request, pathname));
});
