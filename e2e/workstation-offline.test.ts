import { createHash } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { enrolDevice } from '../scripts/clinic/clinic';
import { button, dialog, heading } from './screens/controls';
import { arrivals } from './screens/just-in';
import { createPatient } from './screens/patient-form';
import { signIn, unlock } from './screens/session';
import { viewer } from './screens/viewer';
import {
  accessibilityProblems,
  expect,
  generatedPhoto,
  PASSWORD,
  PATIENT,
  releaseTest,
  seedChart,
  test,
} from './support';
import { TestDevice } from './support/device';
import { Guard } from './support/guard';

const WITH_WORKER = { serviceWorkers: 'allow' } as const;
const appIsKept = (page) => page.evaluate(() => navigator.serviceWorker.controller !== null);

function storedKeys(page, database) {
  return page.evaluate(async (name) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opened = await result(indexedDB.open(`clinic-photos.${name}`));
    const keys = await result(opened.transaction('entries').objectStore('entries').getAllKeys());
    opened.close();
    return keys;
  }, database);
}

function cachedPaths(page) {
  return page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
}

test('with the server down a restarted browser opens originals never opened before, and revoking it empties it', async ({
  server,
  clinic,
  openDevice,
}) => {
  const { episode } = await seedChart(clinic);
  const device = await openDevice({ persistent: true, context: WITH_WORKER });
  const photo = await clinic.doctor.api.addFile(episode, await generatedPhoto(1, 2400, 1800), {
    width: 2400,
    height: 1800,
  });
  await expect.poll(() => storedKeys(device.page, 'cache')).toContain(`${photo.id}.content.0`);
  await device.page.getByText(/[1-9].* of 20.0 GB kept offline/).waitFor();
  await expect.poll(() => appIsKept(device.page), { timeout: 90_000 }).toBe(true);
  const views = async () =>
    (await clinic.admin.api.get('/audit-events')).items.filter(({ action }) => action === 'view');
  // Just in showed the patient. Downloading the photo was no view of it.
  await expect.poll(views).toMatchObject([{ targetId: episode.patientId }]);

  const browser = await device.context.newCDPSession(device.page);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const policy = (await fetch(`${server.url}/app/patients`)).headers.get('content-security-policy');
  expect(policy.split(';')).toContain("script-src 'self' 'wasm-unsafe-eval'");

  await server.stop();
  await device.restart();
  const { page } = device;
  await unlock(page, PASSWORD);
  await arrivals(page).getByTestId('media-tile').click();
  const widths = () =>
    viewer(page)
      .locator('img')
      .evaluateAll((all) => all.map((image) => image.naturalWidth));
  await expect.poll(widths).toContain(photo.width);
  const kept = await cachedPaths(page);
  const wasm = kept.find((path) => path.endsWith('.wasm'));
  expect(await page.evaluate(async (path) => (await fetch(path, { cache: 'no-store' })).status, wasm)).toBe(200);

  // It is revoked before it can send the views that it queued.
  await device.goOffline();
  await server.start();
  await clinic.admin.api.post(`/devices/${device.id}/revoke`);
  expect(await views()).toHaveLength(1);
  await device.goOnline();
  await page.getByText('An admin revoked this device').waitFor({ timeout: 60_000 });
  await expect.poll(() => storedKeys(page, 'store')).toEqual([]);
  expect(await storedKeys(page, 'cache')).toEqual([]);
  expect(await views()).toContainEqual(expect.objectContaining({ targetId: photo.id, deviceId: device.id }));
  expect(await storedKeys(page, 'secrets')).not.toContain('session');
  const worker = await (await fetch(`${server.url}/service-worker.js`)).text();
  const { files } = JSON.parse(/^const BUILD = (.*);$/m.exec(worker)[1]);
  expect((await cachedPaths(page)).sort()).toEqual(Object.keys(files).sort());
});

/** Stands in front of the server, to refuse writes and to serve the same app as a newer build. */
async function startProxy(target) {
  const state = { upgraded: false, refusesWrites: false };
  const text = async (path) => (await fetch(target + path)).text();
  const [page, worker] = await Promise.all([text('/index.html'), text('/service-worker.js')]);
  const entry = /<script src="([^"]+)" defer/.exec(page)[1];
  const newEntry = entry.replace(/[^/]+$/, (name) => `next-${name.replace('.js', '0.js')}`);
  const newPage = page.replace(entry, newEntry);
  const hash = (content) => createHash('sha256').update(content).digest('base64');
  const newWorker = worker
    .replace(entry, newEntry)
    .replace(hash(page), hash(newPage))
    .replace('"version":"', '$&next')
    // Now and then Chromium leaves a new worker waiting. This one always waits.
    .replace('await self.skipWaiting();', '');
  const proxy = http.createServer((request, response) => {
    const { url, method, headers } = request;
    const answer = (type, body) => response.setHeader('content-type', type).end(body);
    if (state.refusesWrites && method === 'POST' && !url.startsWith('/auth')) return response.writeHead(503).end();
    if (state.upgraded && url === '/service-worker.js') return answer('text/javascript', newWorker);
    if (state.upgraded && /^\/($|app\/|index\.html)/.test(url)) return answer('text/html', newPage);
    const onward = http.request(target + (url === newEntry ? entry : url), { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(onward).on('error', () => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const close = () => proxy.close().closeAllConnections();
  return { state, newEntry, close, url: `http://127.0.0.1:${proxy.address().port}` };
}

releaseTest(
  'unsent work outlives a new version and a sign-out, and both ask first',
  async ({ server, clinic, sharedBrowser, onTestFinished }) => {
    const proxy = await startProxy(server.url);
    const guard = new Guard(proxy.url);
    const device = await TestDevice.create({ url: proxy.url, guard, sharedBrowser }, { context: WITH_WORKER });
    onTestFinished(() => device.dispose().then(proxy.close));
    await device.open();
    const { page } = device;
    const login = page.waitForRequest('**/auth/login');
    await signIn(page, clinic.doctor);
    await enrolDevice(clinic.admin.api, (await login).postDataJSON());
    await expect.poll(() => appIsKept(page), { timeout: 90_000 }).toBe(true);

    proxy.state.refusesWrites = true;
    await createPatient(page, PATIENT);
    proxy.state.upgraded = true;
    await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
    const questions = [];
    page.on('dialog', (question) => (questions.push(question.type()), question.accept()));
    await button(page, /^Start the new version/).click();
    await unlock(page, PASSWORD);
    expect(questions).toEqual(['beforeunload']);
    expect(await page.locator('script[defer]').first().getAttribute('src')).toBe(proxy.newEntry);

    await button(page, 'Account').click();
    await button(page, 'Sign out').click();
    await dialog(page).getByText('not been sent yet').waitFor();
    await button(dialog(page), 'Sign out').click();
    await button(page, 'Sign in').waitFor();
    expect(await clinic.doctor.api.records('patient')).toEqual([]);
    proxy.state.refusesWrites = false;
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect.poll(() => clinic.doctor.api.records('patient'), { timeout: 90_000 }).toMatchObject([PATIENT]);
    expect(guard.faults).toEqual([]);
  },
);

releaseTest(
  'the start explains an address without HTTPS, and storage that will not open',
  async ({ server, sharedBrowser, onTestFinished }) => {
    const context = await (await sharedBrowser()).newContext();
    onTestFinished(() => context.close());
    const page = await context.newPage();
    // Answered from our own server without a look-up, so the page has an insecure address and nothing leaves this machine.
    await page.route('http://clinic.test/**', async (route) => {
      const reply = await fetch(server.url + new URL(route.request().url()).pathname);
      await route.fulfill({
        contentType: reply.headers.get('content-type'),
        body: Buffer.from(await reply.arrayBuffer()),
      });
    });
    await page.goto('http://clinic.test/');
    await heading(page, 'This address needs HTTPS').waitFor();
    expect(await accessibilityProblems(page)).toEqual([]);

    await page.addInitScript(() => {
      indexedDB.open = () => {
        throw new DOMException('Storage is blocked by policy', 'SecurityError');
      };
    });
    await page.goto(server.url);
    await heading(page, 'This device’s storage could not be opened').waitFor();
    await page.evaluate(() => delete indexedDB.open);
    await button(page, 'Try again').click();
    await heading(page, 'Set up your clinic').waitFor();
  },
);
