import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { pathSetting, storageSettingsOf } from '../src/commands/storage-options';
import { createServices } from '../src/features/services';
import { openStorage } from '../src/storage';
import { getRecord, saveRecord } from '../src/storage/records/store';
import { addChart, addMedia, createWorld, sha256 } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { ApiClient, createTestClinic } from './support';
import { newStorageSettings } from './support/test-storage';

const root = useFolder();
const storage = await newStorageSettings(root);
const run = (command: string, ...args: string[]) => runCommand(storage, command, ...args);
const oneLine = (pattern: string) => ({ status: 1, output: expect.stringMatching(`^error: .*${pattern}.*\n$`) });

test('what was called stored survives a kill, and the log holds no patient data', { timeout: 180_000 }, async () => {
  const first = run('serve');
  const clinic = await createTestClinic({
    url: await first.printed(/listening on (\S+)/),
    setupCode: await first.printed(/Setup code: (\S+)/),
  });
  const { api, accessToken } = await clinic.addDoctor();
  const media = await addMedia(api, await addChart(api), randomBytes(200_000));
  first.child.kill('SIGKILL');
  await first.ended;

  const second = run('serve', '--log-level', 'info');
  const url = await second.printed(/listening on (\S+)/);
  const again = new ApiClient(url, accessToken);
  expect(sha256(await again.get(`/media/${media.id}/content`))).toBe(media.sha256);
  await again.get('/patients?q=Unmistakable');

  const other = await createTestClinic({ url, setupCode: await run('add-clinic').printed(/Setup code: (\S+)/) });
  expect(other.admin.clinic.id).not.toBe(clinic.admin.clinic.id);
  expect((await run('recover-admin', other.admin.email).ended).output).toMatch(/^Recovery code: /);

  const taken = storage.databaseUrl ? 'Port .* in use' : 'in use by another server';
  expect(await run('serve', '--port', new URL(url).port).ended).toMatchObject(oneLine(taken));

  second.child.kill('SIGTERM');
  const { status, output } = await second.ended;
  expect(status).toBe(0);
  expect(output).toContain('"route":"/patients"');
  expect(output).not.toMatch(/Unmistakable|Setup code|Bearer/);
});

test.each([
  ['--tls-cert', ['--host', '0.0.0.0']],
  ['must read postgres://', ['--database-url', 'mysql://clinic:hunter2@127.0.0.1/photos']],
  ['server and the bucket', ['--s3-url', 'http://127.0.0.1']],
])('a bad setting gets one line that says "%s", and no secret', async (advice, flags) => {
  const ended = await run('serve', ...flags).ended;
  expect(ended).toMatchObject(oneLine(advice));
  expect(ended.output).not.toContain('hunter2');
});

test('an empty path is refused, and not taken for the current folder', () => {
  expect(() => pathSetting('--data <dir>', '').parseArg('', '')).toThrow('cannot be empty');
});

test('a database beyond this machine needs an sslmode that encrypts', () => {
  const settingsFor = (query: string) =>
    storageSettingsOf({ ...storage, s3Region: '', databaseUrl: `postgres://clinic@db.clinic.example/photos${query}` });
  for (const query of ['', '?sslmode=', '?sslmode=disable', '?sslmode=require&sslmode=disable', '?host='])
    expect(() => settingsFor(query), query).toThrow('unencrypted');
  for (const query of ['?sslmode=verify-full', '?host=/run/postgresql'])
    expect(settingsFor(query).databaseUrl).toContain(query);
});

test('a held /sync call hears what another process writes', async () => {
  const { server, api, doctor } = await createWorld();
  const beside = createServices(await openStorage(server.storage));
  onTestFinished(() => beside.db.destroy().then(server.stop));
  const { patientId } = await addChart(api);
  const held = api.get(`/sync?wait=55&since=${(await api.get('/sync')).cursor}`);
  await vi.waitUntil(() => server.services.feed.listenerCount(doctor.clinic.id) > 0, 30_000);
  const answered = vi.fn();
  void held.then(answered);
  await beside.writer.write({ clinicId: doctor.clinic.id, userId: null, deviceId: null }, async (write) =>
    saveRecord(write, 'patient', await getRecord(write, 'patient', patientId)),
  );
  await vi.waitUntil(() => answered.mock.calls.length > 0, 10_000);
  expect((await held).changes[0].record.id).toBe(patientId);
});

test('behind a proxy, only the proxy is served, and only its own word on the caller counts', async () => {
  const server = run(
    'serve',
    '--behind-proxy',
    'https://photos.clinic.example',
    '--proxy-address',
    '127.0.0.1',
    '--log-level',
    'info',
  );
  const url = await server.printed(/listening on (\S+)/);
  async function callFrom(localAddress: string, path: string, forwardedFor: string) {
    const [response] = await once(
      get(url + path, { localAddress, headers: { 'x-forwarded-for': forwardedFor } }),
      'response',
    );
    return response.resume();
  }
  expect(await callFrom('127.0.0.1', '/patients', '192.0.2.66, 192.0.2.1')).toMatchObject({
    statusCode: 401,
    headers: { 'strict-transport-security': expect.any(String) },
  });
  // Only Linux answers on all of 127.0.0.0/8.
  if (process.platform === 'linux') {
    expect((await callFrom('127.0.0.2', '/patients', '192.0.2.66')).statusCode).toBe(403);
    expect((await callFrom('127.0.0.2', '/health', '192.0.2.66')).statusCode).toBe(200);
  }
  server.child.kill('SIGTERM');
  const { output } = await server.ended;
  expect(output).toContain('"remoteAddress":"192.0.2.1"');
  expect(output).not.toContain('192.0.2.66');
});

test('a database does not open with a store that lacks its files', async () => {
  const [settings, other] = [await newStorageSettings(root), await newStorageSettings(root)];
  await (await openStorage(settings)).db.destroy();
  rmSync(join(settings.data, 'objects'), { recursive: true, force: true });
  await expect(openStorage({ ...settings, s3: other.s3 })).rejects.toThrow('kept somewhere else');
});

test('existing data does not open with a missing or wrong key, and no key is kept beside it', async () => {
  const settings = { ...(await newStorageSettings(root)), keyFile: join(root, 'keyed.key') };
  await (await openStorage(settings)).db.destroy();
  rmSync(settings.keyFile);
  await expect(openStorage(settings)).rejects.toThrow('master key is missing');
  expect(existsSync(settings.keyFile)).toBe(false);
  writeFileSync(settings.keyFile, `clinic-photos-key-1:${'0'.repeat(64)}\r\n`);
  await expect(openStorage(settings)).rejects.toThrow('does not open');
  await expect(openStorage({ ...settings, keyFile: join(settings.data, 'key') })).rejects.toThrow(
    'outside the data folder',
  );
});
