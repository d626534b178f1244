import { pbkdf2Sync } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { type Browser, type BrowserContext, chromium } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import type { BrowserAdapters } from '../apps/mobile/test/platform/browser-page';
import { startEchoServer } from '../apps/mobile/test/platform/echo-server';
import { PHOTO_CONTRACT, uprightJpeg } from '../apps/mobile/test/platform/photo-contract';
import { PORTS_CONTRACT } from '../apps/mobile/test/platform/ports-contract';
import { cornersPicture, describePicture } from '../apps/mobile/test/support/pictures';
import { launchOptions } from './support/browser';
import { FakeCamera } from './support/camera';
import { hasSharedData, NO_SHARED_DATA, sharedFile } from './support/pictures';

declare const adapters: BrowserAdapters;

const ROOT = path.resolve(import.meta.dirname, '..');
const CAMERA = { width: 2560, height: 1440 };

let folder: string;
let camera: FakeCamera;
let server: Awaited<ReturnType<typeof startEchoServer>>;
let browser: Browser;
let context: BrowserContext;

async function bundledFiles() {
  const { outputFiles } = await build({
    absWorkingDir: path.join(ROOT, 'apps/mobile'),
    entryPoints: { page: 'test/platform/browser-page.tsx', 'encoder-worker': 'src/platform/web/encoder-worker.ts' },
    bundle: true,
    write: false,
    outdir: 'out',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts', '.js'],
    loader: { '.wasm': 'file' },
    assetNames: '[name]',
    define: { global: 'globalThis' },
    logLevel: 'error',
  });
  const file = (name: string, type: string) => ({
    type,
    body: outputFiles.find((f) => f.path.endsWith(name))!.contents,
  });
  return {
    '/': { type: 'text/html', body: '<body><script src="/page.js"></script>' },
    '/page.js': file('page.js', 'text/javascript; charset=utf-8'),
    // Metro rewrites the worker's address; esbuild leaves it as written.
    '/web/encoder-worker': file('encoder-worker.js', 'text/javascript'),
    '/zxing_reader.wasm': file('zxing_reader.wasm', 'application/wasm'),
  };
}

async function openTab() {
  const page = await context.newPage();
  await page.goto(server.url);
  return page;
}

beforeAll(async () => {
  folder = await mkdtemp(path.join(os.tmpdir(), 'clinic-photos-adapters-'));
  camera = new FakeCamera(path.join(folder, 'camera.y4m'), CAMERA);
  await camera.show(await cornersPicture(CAMERA.width, CAMERA.height));
  server = await startEchoServer(await bundledFiles());
  browser = await chromium.launch(await launchOptions(camera.flags));
});
afterAll(() => Promise.all([browser.close(), server.stop(), rm(folder, { recursive: true })]));
beforeEach(async () => void (context = await browser.newContext({ permissions: ['camera'] })));
afterEach(() => context.close());

test.for(PORTS_CONTRACT)('$name', async (contractCase) => {
  const page = await openTab();
  const index = PORTS_CONTRACT.indexOf(contractCase);
  let result = await page.evaluate(async (i) => adapters.contract[i]!.run(await adapters.openPorts(), origin), index);
  if (contractCase.afterRestart) {
    await page.reload();
    result = await page.evaluate(async (i) => adapters.contract[i]!.afterRestart!(await adapters.openPorts()), index);
  }
  expect(result).toEqual(contractCase.expected);
});

test.for(PHOTO_CONTRACT)('preparePhoto $name', async ({ source, orientation, photo, thumbnail }) => {
  const page = await openTab();
  const file = await cornersPicture(...source, orientation);
  const prepared = await page.evaluate((bytes) => adapters.prepareFile(bytes), [...file]);
  expect(prepared.size).toEqual(photo);
  expect(await describePicture(Buffer.from(prepared.jpeg))).toEqual(uprightJpeg(photo));
  expect(await describePicture(Buffer.from(prepared.thumbnail))).toEqual(uprightJpeg(thumbnail));
});

test.for([
  ['back', 'in the worker'],
  ['front', 'without the worker'],
] as const)('a shot from the %s camera is full size and unmirrored, %s', async ([facing, where]) => {
  await camera.show(await cornersPicture(CAMERA.width, CAMERA.height));
  if (where === 'without the worker') await context.route('**/encoder-worker', (route) => route.abort());
  const page = await openTab();
  const shot = await page.evaluate((side) => adapters.shoot(side), facing);
  expect(shot.frame).toMatchObject(CAMERA);
  expect(await describePicture(Buffer.from(shot.jpeg))).toEqual(uprightJpeg([CAMERA.width, CAMERA.height]));
});

test('photos of real barcodes are read, and none is misread', async ({ skip, annotate }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const { files } = JSON.parse(await readFile(sharedFile('barcodes/expected.json'), 'utf8'));
  const page = await openTab();
  const unread = [];
  for (const { file, text } of files) {
    const base64 = await readFile(sharedFile(`barcodes/${file}`), 'base64');
    const reading = await page.evaluate((picture) => adapters.readCode(picture), base64);
    if (reading === undefined) unread.push(file);
    else expect(reading, file).toBe(text);
  }
  await annotate(`${files.length - unread.length} of ${files.length} read; unread: ${unread.join(', ') || 'none'}`);
  expect(unread.length).toBeLessThan(files.length / 4);
});

test('a full store is named, and loses nothing', async () => {
  const page = await openTab();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1_000_000 });
  const result = await page.evaluate(async () => {
    const { store, crypto } = await adapters.openPorts();
    await store.commit([{ key: 'kept', value: crypto.randomBytes(8) }]);
    const photos = Array.from({ length: 60 }, (_, index) => ({ key: `${index}`, value: crypto.randomBytes(65_536) }));
    const failure = await store.commit([{ key: 'kept', value: null }, ...photos]).catch((error) => error.name);
    return [failure, await store.keys('')];
  });
  expect(result).toEqual(['StorageFullError', ['kept']]);
});

test('a lost connection is reopened with its writes in order, but erased storage is named', async () => {
  const page = await openTab();
  const secrets = await page.evaluateHandle(async () => (await adapters.openPorts()).secrets);
  const latest = await secrets.evaluate(({ set, get }) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...entry) {
      IDBObjectStore.prototype.put = put;
      const request = put.apply(this, entry);
      this.transaction.abort();
      this.transaction.db.close();
      return request;
    };
    return Promise.all([set('key', 'older'), set('key', 'newer')]).then(() => get('key'));
  });
  expect(latest).toBe('newer');
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'indexeddb' });
  const write = () => secrets.evaluate(({ set }) => set('key', 'lost'));
  // A write that meets the erasure under way fails too, but cannot yet know why.
  await expect(write()).rejects.toThrow();
  await expect.poll(() => write().catch(({ message }) => message)).toContain('has erased this app’s storage');
});

test('an encoder that answers with stripes is refused, with the cause', async () => {
  const stripes = `const { convertToBlob } = OffscreenCanvas.prototype;
    OffscreenCanvas.prototype.convertToBlob = function (options) {
      const canvas = new OffscreenCanvas(this.width, this.height);
      const context = canvas.getContext('2d');
      context.fillStyle = 'teal';
      for (let x = 0; x < this.width; x += 8) context.fillRect(x, 0, 4, this.height);
      return convertToBlob.call(canvas, options);
    };`;
  await context.addInitScript(stripes);
  await context.route('**/encoder-worker', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: stripes + (await response.text()) });
  });
  const page = await openTab();
  const file = [...(await cornersPicture(64, 48))];
  // Import shows an error's own words only if it has a cause.
  const refusal = await page.evaluate(
    (bytes) => adapters.prepareFile(bytes).catch(({ message, cause }) => cause && message),
    file,
  );
  expect(refusal).toMatch(/privacy\.resistFingerprinting/);
});

test('the password key is PBKDF2-SHA256 at 600,000 rounds, however an accent was typed', async () => {
  const page = await openTab();
  const key = await page.evaluate(async () => {
    const { keyGuard } = await adapters.openPorts();
    return keyGuard.kind === 'password' ? [...(await keyGuard.deriveKey('cafe\u0301', new Uint8Array(16)))] : null;
  });
  expect(key).toEqual([...pbkdf2Sync('caf\u00e9', new Uint8Array(16), 600_000, 32, 'sha256')]);
});

test('one tab runs at a time, and a tab that was taken over can no longer write', async () => {
  const [first, second] = [await openTab(), await openTab()];
  const firstPorts = await first.evaluateHandle(() => adapters.openPorts());
  await second.evaluate(() => new Promise<void>((onWaiting) => void adapters.claimInstance({ onWaiting })));
  await firstPorts.evaluate(({ secrets }) => secrets.set('tab', 'first'));
  const seen = await second.evaluate(async () => {
    adapters.takeOver();
    return (await adapters.openPorts()).secrets.get('tab');
  });
  expect(seen).toBe('first');
  await expect(firstPorts.evaluate(({ secrets }) => secrets.set('tab', 'late'))).rejects.toThrow('closing');
  await expect(first.evaluate(() => adapters.openPorts())).rejects.toThrow('Another tab has taken over');
});

test.for([
  ['(Windows NT 10.0; Win64; x64) Chrome/131.0 Safari/537.36', 0, 'workstation', 'Chrome on Windows'],
  ['(Windows NT 10.0; Win64; x64) Chrome/131.0 Safari/537.36 Edg/131.0', 10, 'workstation', 'Edge on Windows'],
  ['(Macintosh; Intel Mac OS X 10_15_7) Version/18.1 Safari/605.1.15', 5, 'tablet', 'Safari on iPad'],
  ['(Linux; Android 10; K) Chrome/131.0 Mobile Safari/537.36', 5, 'phone', 'Chrome on Android'],
  ['', 0, 'workstation', 'Browser'],
] as const)('"%s" gets a readable label', async ([userAgent, maxTouchPoints, kind, label]) => {
  const page = await openTab();
  const device = await page.evaluate((given) => adapters.describeBrowser(given), { userAgent, maxTouchPoints });
  expect(device).toEqual({ kind, label });
});
