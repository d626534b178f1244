import { randomBytes } from 'node:crypto';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../src/features/oversight/backup/back-up';
import { restore } from '../src/features/oversight/backup/restore';
import { ensureKeyFile } from '../src/storage/crypto/key-file';
import { addChart, addMedia, createWorld, newMedia, putPart, refusal } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { ApiClient } from './support';
import { noProgress } from './support/test-server';
import { newStorageSettings } from './support/test-storage';
import { expectHashes, startUploadLoad, until } from './upload-load';

const root = useFolder();

async function embeddedWorld() {
  const world = await createWorld({ embedded: true });
  onTestFinished(() => world.server.stop());
  const emptyStorage = async () => ({ ...(await newStorageSettings(root)), keyFile: world.server.storage.keyFile });
  return { ...world, emptyStorage, folder: join(root, crypto.randomUUID()) };
}

function filesIn(folder: string) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

test('a backup taken under load restores with every hash, and access starts afresh', { timeout: 180_000 }, async () => {
  const { server, clinic, doctor, api, folder, emptyStorage } = await embeddedWorld();
  const chart = await addChart(api, { fullName: 'Zelda Unmistakable' });
  const content = randomBytes(2000);
  const unfinished = await api.post('/media', newMedia(chart, content));
  await putPart(api, unfinished.uploadUrl, content, 0, 1000);
  const { cursor } = await api.get('/sync');

  const load = startUploadLoad([api], chart, 2);
  await until(() => load.stored.size >= 10);
  const storedBefore = [...load.stored.keys()];
  const backup = await runCommand(server.storage, 'backup', folder).ended;
  await load.stop();
  expect(backup).toEqual({ status: 0, output: expect.stringMatching(/Copying files: \d+ of \d+[^]*Saved snapshot/) });
  for (const file of filesIn(folder)) expect(readFileSync(file).includes('Unmistakable')).toBe(false);

  const storage = await emptyStorage();
  const restored = await runCommand(storage, 'restore', folder).ended;
  expect(restored).toEqual({ status: 0, output: expect.stringContaining('Every file matches its hash') });
  await server.restartOn(storage);

  const login = { email: doctor.email, password: doctor.password, ...doctor.device };
  expect(await api.call('GET', '/sync')).toMatchObject(refusal(401, 'invalid_token'));
  expect(await api.call('POST', '/auth/refresh', doctor)).toMatchObject(refusal(401, 'invalid_token'));
  expect(await api.call('POST', '/auth/login', login)).toMatchObject(refusal(401, 'invalid_credentials'));
  const uploader = new ApiClient(server.url, doctor.uploadToken);
  expect((await uploader.call('PUT', unfinished.uploadUrl, content)).status).toBe(401);

  const code = /Recovery code: (\S+)/.exec(restored.output)![1];
  await clinic.confirmAfterRestore([{ email: clinic.admin.email, code }], [doctor]);
  const again = await clinic.signIn(doctor, doctor.device);
  expect(again.deviceKey).toBe(doctor.deviceKey);
  expect(await again.api.call('GET', `/sync?since=${cursor}`)).toMatchObject(refusal(409, 'stale_cursor'));
  const stored = (await again.api.get('/media?limit=2000')).items.filter((media) => media.uploadState === 'stored');
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(storedBefore));
  await expectHashes(
    again.api,
    stored.map(({ id }) => [id, load.stored.get(id)]),
  );
  expect((await putPart(again.api, unfinished.uploadUrl, content, 1000, 2000)).body.uploadState).toBe('stored');
});

test('a later backup writes only what is new, and mends what was cut short', async () => {
  const { server, api, folder, emptyStorage } = await embeddedWorld();
  const chart = await addChart(api);
  await addMedia(api, chart, randomBytes(5000));
  const first = await backUp(server.services, folder, noProgress);
  const written = () => new Map(filesIn(join(folder, 'objects')).map((file) => [file, statSync(file).mtimeMs]));
  const [before, segments] = [written(), filesIn(join(folder, 'segments'))];
  expect((await backUp(server.services, folder, noProgress)).newObjects).toBe(0);
  expect(written()).toEqual(before);
  // Only when devices were last seen can have changed.
  expect(filesIn(join(folder, 'segments')).length).toBeLessThanOrEqual(segments.length + 1);

  for (const file of [...before.keys(), ...segments]) truncateSync(file, 10);
  await addMedia(api, chart, randomBytes(5000));
  expect((await backUp(server.services, folder, noProgress)).newObjects).toBe(2);
  expect(await restore(await emptyStorage(), { folder }, noProgress)).toMatchObject({ damaged: [] });
  await expect(restore(await emptyStorage(), { folder, snapshot: first.snapshot }, noProgress)).rejects.toThrow(
    'missing or damaged',
  );
});

test('a restore refuses live data and a wrong key, and both commands name a damaged file', async () => {
  const { server, api, folder, emptyStorage } = await embeddedWorld();
  const chart = await addChart(api);
  const [lost, decayed] = [await addMedia(api, chart), await addMedia(api, chart), await addMedia(api, chart)];
  const objectOf = (place: string, { id }) => filesIn(place).find((file) => file.includes(id))!;
  rmSync(objectOf(server.storage.data, lost));
  expect((await backUp(server.services, folder, noProgress)).damaged).toMatchObject([{ mediaId: lost.id }]);

  await expect(restore(server.storage, { folder }, noProgress)).rejects.toThrow('never overwrites');
  const keyFile = join(root, 'other.key');
  await ensureKeyFile(keyFile);
  await expect(restore({ ...(await emptyStorage()), keyFile }, { folder }, noProgress)).rejects.toThrow(
    'another master key',
  );

  writeFileSync(objectOf(folder, decayed), readFileSync(objectOf(folder, decayed)).reverse());
  const { damaged, recoveries } = await restore(await emptyStorage(), { folder }, noProgress);
  expect(damaged.map(({ mediaId }) => mediaId).sort()).toEqual([lost.id, decayed.id].sort());
  expect(recoveries).toHaveLength(1);
});

test("a restore leaves alone a file store that another database's audit heads are in", async () => {
  const { server, folder } = await embeddedWorld();
  await backUp(server.services, folder, noProgress);
  const beside = { data: join(root, crypto.randomUUID()), keyFile: server.storage.keyFile };
  mkdirSync(beside.data);
  symlinkSync(join(server.storage.data, 'objects'), join(beside.data, 'objects'));
  for (let tries = 0; tries < 2; tries++)
    await expect(restore(beside, { folder }, noProgress)).rejects.toThrow("another database's files");
});

test('mark-restored ends all access to a database that was put back with other tools', async () => {
  const { server, clinic, doctor, api } = await createWorld();
  onTestFinished(() => server.stop());
  const { cursor } = await api.get('/sync');
  const code = await runCommand(server.storage, 'mark-restored').printed(/Recovery code: (\S+)/);
  expect((await api.call('GET', '/sync')).status).toBe(401);
  await clinic.confirmAfterRestore([{ email: clinic.admin.email, code }], [doctor]);
  const again = await clinic.signIn(doctor, doctor.device);
  expect(await again.api.call('GET', `/sync?since=${cursor}`)).toMatchObject(refusal(409, 'stale_cursor'));
});
