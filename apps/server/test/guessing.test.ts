import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@clinic-photos/domain';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApp } from '../src/app';
import {
  CODES_FROM_ONE_ADDRESS,
  PASSWORDS_FROM_ONE_ADDRESS,
  PASSWORDS_FROM_ONE_GROUP,
  PASSWORDS_FROM_ONE_SOURCE,
} from '../src/features/accounts/auth/guesses';
import { createServices } from '../src/features/services';
import { openStorage, type Storage } from '../src/storage';
import { useWorld } from './fixtures';
import { createTestClinic, newDevice, TEST_PASSWORD } from './support';

let time = Date.now();
const now = () => time;
const world = useWorld({ now, accessTokenSeconds: 1e7 });
const { free, forgetsEveryMs } = PASSWORDS_FROM_ONE_SOURCE;
const WARD = '192.0.2.1';

// Two more servers on the same data, each with its own connection and memory, as separate processes have.
const servers: { app: FastifyInstance; storage: Storage }[] = [];
beforeAll(async () => {
  while (servers.length < 2) {
    const storage = await openStorage(world.server.storage);
    servers.push({ storage, app: await createApp(createServices(storage, { now })) });
  }
});
afterAll(async () => {
  for (const { app, storage } of servers) {
    await app.close();
    await storage.db.destroy();
  }
});

let calls = 0;
async function post(url: string, payload: object, remoteAddress = WARD) {
  const answer = await servers[calls++ % servers.length]!.app.inject({ method: 'POST', url, payload, remoteAddress });
  return { status: answer.statusCode, body: answer.json(), retryAfter: answer.headers['retry-after'] };
}
const guess = (email: string, device = newDevice(), address = WARD) =>
  post('/auth/login', { email, password: randomUUID(), ...device }, address);
const signIn = (email: string, device = newDevice(), address = WARD) =>
  post('/auth/login', { email, password: TEST_PASSWORD, ...device }, address);

async function countStatuses(times: number, call: (index: number) => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => call(index))))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('parallel guesses on two servers share one allowance, which comes back a try at a time', async () => {
  const { email, device } = await world.clinic.addDoctor();
  expect(await countStatuses(40, () => guess(email, device))).toEqual({ 401: free, 429: 40 - free });
  expect(await signIn(email.toUpperCase(), device)).toEqual({
    status: 429,
    retryAfter: '180',
    body: { code: 'too_many_tries', message: 'Too many wrong tries. Try again in 3 minutes' },
  });
  time += forgetsEveryMs - 1000;
  expect((await signIn(email, device)).body.message).toMatch(/in 1 second$/);
  time += 1000;
  expect((await signIn(email, device)).status).toBe(200);
  expect(await countStatuses(4, () => guess(email, device))).toEqual({ 401: 1, 429: 3 });
});

test('an unknown e-mail address is answered as a known one, from any device', async () => {
  const { email, device } = await world.clinic.addDoctor();
  for (const from of [device, newDevice()]) {
    for (let tries = 0; tries <= free; tries++) {
      const known = await guess(email, from);
      expect(known.status).toBe(tries < free ? 401 : 429);
      expect(await guess('nobody@clinic.example', from)).toEqual(known);
    }
  }
});

test("guessing shuts out neither the ward nor the doctor's other devices", async () => {
  const [doctor, colleague] = [await world.clinic.addDoctor(), await world.clinic.addDoctor()];
  const impostor = newDevice({ deviceId: doctor.device.deviceId });
  expect(await countStatuses(free + 1, () => guess(doctor.email, impostor))).toEqual({ 401: free, 429: 1 });
  await countStatuses(free, () => guess(doctor.email, colleague.device));

  expect((await signIn(doctor.email)).status).toBe(429);
  expect((await signIn(doctor.email, colleague.device)).status).toBe(429);
  expect((await signIn(doctor.email, doctor.device)).status).toBe(200);
  expect((await signIn(doctor.email, newDevice(), '192.0.2.2')).body.code).toBe('device_pending');
  expect((await signIn(colleague.email, colleague.device)).status).toBe(200);
  expect((await signIn(colleague.email)).body.code).toBe('device_pending');
});

test("neither many addresses nor another clinic's devices multiply the tries, or shut the doctor out", async () => {
  const { server, clinic } = world;
  const { email, device } = await clinic.addDoctor();
  const other = await createTestClinic({ url: server.url, setupCode: await server.newSetupCode() });
  const devices = Array.from({ length: 8 }, () => newDevice());
  for (const approved of devices) await other.signIn(other.admin, approved);

  const capped = { 401: PASSWORDS_FROM_ONE_GROUP.free, 429: 40 - PASSWORDS_FROM_ONE_GROUP.free };
  expect(await countStatuses(40, (index) => guess(email, newDevice(), `198.51.100.${index}`))).toEqual(capped);
  expect(await countStatuses(40, (index) => guess(email, devices[index % devices.length]))).toEqual(capped);
  expect((await signIn(email, device)).status).toBe(200);
});

test('one address cannot try a password on every account, nor shut out an approved device by trying', async () => {
  const [address, { free: allowed }] = ['203.0.113.1', PASSWORDS_FROM_ONE_ADDRESS];
  const tries = await countStatuses(allowed + 5, (index) => guess(`${index}@clinic.example`, newDevice(), address));
  expect(tries).toEqual({ 401: allowed, 429: 5 });
  expect((await signIn(world.doctor.email, world.doctor.device, address)).status).toBe(200);
});

test('right passwords are never slowed, however many come at once', async () => {
  const { email } = await world.clinic.addAccount('doctor');
  expect(await countStatuses(3 * free, () => signIn(email))).toEqual({ 403: 3 * free });
});

test('invite, reset, recovery and setup codes share one allowance for an address', async () => {
  const invited = await world.admin.post('/users', { email: 'new@clinic.example', displayName: 'N', role: 'doctor' });
  const fields = { password: TEST_PASSWORD, email: 'a@b.example', clinicName: 'C', displayName: 'D', ...newDevice() };
  const paths = ['/auth/accept-invite', '/auth/recover', '/setup'];
  expect(await countStatuses(30, (index) => post(paths[index % 3]!, { ...fields, code: randomUUID() }))).toEqual({
    400: CODES_FROM_ONE_ADDRESS.free,
    429: 30 - CODES_FROM_ONE_ADDRESS.free,
  });
  const accept = () => post('/auth/accept-invite', { ...fields, code: invited.inviteCode });
  expect(await accept()).toMatchObject({ status: 429, retryAfter: '10' });
  time += CODES_FROM_ONE_ADDRESS.forgetsEveryMs;
  expect((await accept()).status).toBe(200);
});

test('a clock that is set back shuts nobody out', async () => {
  const { email, device } = world.doctor;
  await guess(email, device);
  time -= DAY_MS;
  expect((await signIn(email, device)).status).toBe(200);
  time += DAY_MS;
});

test('old tries are dropped, and the address typed is not kept', async () => {
  time += DAY_MS;
  await guess('typed@clinic.example');
  const rows = await world.server.services.db.selectFrom('guesses').selectAll().execute();
  expect(rows).toHaveLength(3);
  expect(JSON.stringify(rows)).not.toContain('typed');
});
