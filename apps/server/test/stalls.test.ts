import { once } from 'node:events';
import { get, request } from 'node:http';
import { Readable } from 'node:stream';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dropStalledBodies, endWhenUnread } from '../src/http/stalls';
import { FolderStore } from '../src/storage/blobs/folder-store';
import { freeBytesIn } from '../src/storage/blobs/durable';
import { useFolder } from './run-command';

const STALL_MS = 300;
const folder = useFolder();

async function startApp() {
  const app = Fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  dropStalledBodies(app, STALL_MS);
  const endless = new Readable({ read: () => void endless.push(Buffer.alloc(65_536)) });
  app.post('/', () => new Promise((resolve) => setTimeout(resolve, 3 * STALL_MS, 'done')));
  app.get('/', (_request, reply) => reply.send(endWhenUnread(endless, STALL_MS)));
  return { endless, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

test('a body that trickles in is dropped, and a slow answer to a whole body is not', async () => {
  const { url } = await startApp();
  const call = request(url, { method: 'POST', headers: { 'content-type': 'text/plain', 'content-length': 100_000 } });
  const drip = setInterval(() => call.write('x'), 20);
  onTestFinished(() => clearInterval(drip));
  expect((await once(call, 'error'))[0].code).toMatch(/ECONNRESET|EPIPE/);
  expect(await (await fetch(url, { method: 'POST', body: 'whole' })).text()).toBe('done');
});

test('an answer that its reader has stopped taking is ended', async () => {
  const { url, endless } = await startApp();
  const [answer] = await once(get(url), 'response');
  answer.on('error', () => undefined);
  await vi.waitUntil(() => endless.destroyed, 20_000);
  expect(endless.errored?.message).toContain('stopped taking');
});

test('a folder that had no room for the last object fails its check until one fits', async () => {
  const store = await FolderStore.open(folder);
  await store.check();
  // A filling disk writes fewer bytes than were announced.
  const tooMany = 2 * (await freeBytesIn(folder));
  await expect(store.put('00large', Readable.from([Buffer.of(1)]), tooMany)).rejects.toThrow('full');
  await expect(store.check()).rejects.toThrow('full');
  await store.put('00small', Readable.from([Buffer.of(1)]), 1);
  await store.check();
});
