import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer, request } from 'node:http';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { S3Store } from '../../src/storage/blobs/s3-store';
import { newPatient, refusal } from '../fixtures';
import { runCommand, useFolder } from '../run-command';
import { createTestClinic } from '../support';
import { newStorageSettings } from '../support/test-storage';

const storage = await newStorageSettings(useFolder());

/** The same address, by way of a server of the test's own. */
async function through(server: Server, address: string) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return Object.assign(new URL(address), { port: (server.address() as AddressInfo).port }).href;
}

/** S3 behind a link that can change what is written, or refuse it as a read-only key would be. */
async function storeBehindLink() {
  const link = { flips: false, refuses: false, open: 0 };
  const proxy = createHttpServer(async (call, answer) => {
    const body = await buffer(call);
    if (call.method === 'PUT' && link.refuses) return void answer.writeHead(403).end();
    if (call.method === 'PUT' && link.flips) body[0] ^= 1;
    link.open++;
    answer.on('close', () => link.open--);
    const { method, headers } = call;
    request(storage.s3!.endpoint + call.url, { method, headers }, (real) =>
      real.pipe(answer.writeHead(real.statusCode!, real.headers)),
    ).end(body);
  });
  const store = new S3Store({ ...storage.s3!, endpoint: await through(proxy, storage.s3!.endpoint) });
  const put = (key: string, content: Buffer) => store.put(key, Readable.from([content]), content.length);
  return { link, store, put };
}

test.each([1000, 24_000_000])(
  'S3 refuses %d bytes that changed on the way, and a pause holds no call',
  async (size) => {
    const { link, store, put } = await storeBehindLink();
    const [key, content] = [`sized-${size}`, randomBytes(size)];
    link.flips = true;
    await expect(put(key, content)).rejects.toMatchObject({ status: 503 });
    expect(await store.sizeOf(key)).toBeNull();
    link.flips = false;
    await put(key, content);

    const pieces = store.read(key, { start: 0, end: size });
    const first = (await pieces.next()).value;
    // With no call open, no timeout can count the reader's pause.
    await vi.waitUntil(() => link.open === 0, 10_000);
    expect(Buffer.concat([first, await buffer(pieces)]).equals(content)).toBe(true);
  },
);

test('a store that refuses writes fails its check', async () => {
  const { link, store, put } = await storeBehindLink();
  link.refuses = true;
  await expect(store.check()).rejects.toMatchObject({ status: 503 });
  link.refuses = false;
  await store.check();
  link.refuses = true;
  await expect(put('refused', Buffer.of(1))).rejects.toThrow();
  await expect(store.check()).rejects.toMatchObject({ status: 503 });
});

test('a PostgreSQL connection that goes silent in a write is given up, and delays no stop', async () => {
  const silent = new Set<Socket>();
  const sockets: Socket[] = [];
  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(new URL(storage.databaseUrl!).port), '127.0.0.1');
    sockets.push(
      near.on('error', () => undefined),
      far.on('error', () => undefined),
    );
    near.on('data', (bytes) => {
      if (isArmed && bytes.includes('insert into "history"')) isArmed = !silent.add(near);
      if (!silent.has(near)) far.write(bytes);
    });
    near.on('end', () => silent.has(near) || far.end());
    far.on('data', (bytes) => silent.has(near) || near.write(bytes)).on('end', () => silent.has(near) || near.end());
  });
  let isArmed = false;
  onTestFinished(() => sockets.forEach((socket) => socket.destroy()));
  const server = runCommand({ ...storage, databaseUrl: await through(proxy, storage.databaseUrl!) }, 'serve');
  const url = await server.printed(/listening on (\S+)/);
  const { api } = await (await createTestClinic({ url, setupCode: await server.printed(/code: (\S+)/) })).addDoctor();

  isArmed = true;
  const stuck = api.call('POST', '/patients', newPatient());
  await expect
    .poll(async () => (await api.call('GET', '/health')).status, { timeout: 12_000, interval: 500 })
    .toBe(503);
  expect(await stuck).toMatchObject(refusal(503, 'storage_unavailable'));
  await api.post('/patients', newPatient());
  await api.get('/health');

  server.child.kill('SIGTERM');
  expect((await server.ended).status).toBe(0);
});
