import { randomBytes } from 'node:crypto';
import {
  existsSync,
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
import { expect, onTestFinished, test, vi } from 'vitest';
import { Archive, segmentsOf } from '../src/features/oversight/backup/archive';
import { backUp } from '../src/features/oversight/backup/back-up';
import { readBackupRecord } from '../src/features/oversight/backup/record';
import { restore } from '../src/features/oversight/backup/restore';
import { findBroken, snapshotsToKeep } from '../src/features/oversight/backup/snapshots';
import { ensureKeyFile } from '../src/storage/crypto/key-file';
import { addChart, addMedia, createWorld, newMedia, newPatient, putPart, refusal } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { ApiClient, createTestClinic } from './support';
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

const objectOf = (place: string, { id }) => filesIn(place).find((file) => file.includes(id))!;

function flipBit(file: string) {
  const bytes = readFileSync(file);
  bytes[bytes.length >> 1] ^= 1;
  writeFileSync(file, bytes);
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
  expect(backup).toEqual({ status: 0, output: expect.stringMatching(/Saving records: \d+ of \d+[^]*Saved snapshot/) });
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

test('a later backup reads and writes only what is new, and sees every kind of change', async () => {
  const { server, api, folder, emptyStorage } = await embeddedWorld();
  const { db } = server.services;
  const chart = await addChart(api);
  await addMedia(api, chart, randomBytes(5000));
  const rows = Array.from({ length: 1000 }, (_, at) => ({ clinicId: 'none', changeId: `change ${at}` }));
  await db.insertInto('appliedChanges').values(rows).execute();
  await backUp(server.services, folder, noProgress);
  const written = () => new Map(filesIn(join(folder, 'objects')).map((file) => [file, statSync(file).mtimeMs]));
  const before = written();
  const saved = vi.spyOn(Archive.prototype, 'saveSegment');
  onTestFinished(() => saved.mockRestore());
  expect((await backUp(server.services, folder, noProgress)).newObjects).toBe(0);
  expect(written()).toEqual(before);
  // Only when devices were last seen can have changed.
  expect(saved.mock.calls.length).toBeLessThanOrEqual(1);

  await db.updateTable('appliedChanges').set({ changeId: 'edited' }).where('changeId', '=', 'change 1').execute();
  await db.deleteFrom('appliedChanges').where('changeId', '=', 'change 300').execute();
  await db.insertInto('appliedChanges').values({ clinicId: 'none', changeId: 'added' }).execute();
  await backUp(server.services, folder, noProgress);
  const changes = ({ db }) => db.selectFrom('appliedChanges').selectAll().orderBy('changeId').execute();
  const expected = await changes(server.services);
  const storage = await emptyStorage();
  await restore(storage, { folder }, noProgress);
  await server.restartOn(storage);
  expect(await changes(server.services)).toEqual(expect.arrayContaining(expected));
  expect(await changes(server.services)).toHaveLength(expected.length);
});

test('a backup replaces copies and segments that have decayed or gone', async () => {
  const { server, api, folder, emptyStorage } = await embeddedWorld();
  const chart = await addChart(api);
  const [flipped, removed] = [await addMedia(api, chart), await addMedia(api, chart)];
  const first = await backUp(server.services, folder, noProgress);
  for (const file of [objectOf(folder, flipped), ...filesIn(join(folder, 'segments'))]) flipBit(file);
  await addChart(api);
  expect(await backUp(server.services, folder, noProgress)).toMatchObject({
    newObjects: 1,
    setAside: [first.snapshot],
  });

  // A removal is found at once, however little is read again.
  await addMedia(api, chart);
  await backUp(server.services, folder, noProgress);
  rmSync(objectOf(folder, removed));
  rmSync(filesIn(join(folder, 'segments'))[0]);
  expect((await backUp(server.services, folder, noProgress, { rereadBytes: 0 })).newObjects).toBe(1);
  expect(await restore(await emptyStorage(), { folder }, noProgress)).toMatchObject({ damaged: [] });
});

test(
  'a damaged live file fails each backup, is never copied, and never displaces a sound copy',
  { timeout: 180_000 },
  async () => {
    const { server, api, admin, folder } = await embeddedWorld();
    const { services, storage } = server;
    const chart = await addChart(api);
    const copied = await addMedia(api, chart);
    await backUp(services, folder, noProgress);
    const { goodAt } = await readBackupRecord(services.db);
    const [flipped, cut] = [await addMedia(api, chart), await addMedia(api, chart)];
    for (const media of [copied, flipped]) flipBit(objectOf(storage.data, media));
    truncateSync(objectOf(storage.data, cut), 5);

    const { status, output } = await runCommand(storage, 'backup', folder).ended;
    expect([status, output.includes('Saved snapshot')]).toEqual([1, false]);
    const again = await backUp(services, folder, noProgress, { rereadBytes: 0 });
    expect(again.damaged.map(({ mediaId }) => mediaId).sort()).toEqual([flipped.id, cut.id].sort());
    expect(filesIn(join(folder, 'objects'))).toEqual([objectOf(folder, copied)]);
    expect(await readBackupRecord(services.db)).toEqual({ goodAt, problem: expect.stringContaining('2') });

    const repair = await runCommand(storage, 'repair', folder).ended;
    expect(repair).toEqual({ status: 1, output: expect.stringMatching(/Mended files: 1\.[^]*damaged: 2\./) });
    await expectHashes(api, [[copied.id, copied.sha256]]);

    expect(await admin.get('/status')).toMatchObject({ damagedFiles: 2, lostFiles: 0 });
    for (const { id } of [flipped, cut]) await api.post(`/media/${id}/delete`, { reason: 'Beyond repair' });
    await backUp(services, folder, noProgress);
    expect(await admin.get('/status')).toMatchObject({ damagedFiles: 0, backup: { problem: null } });
  },
);

test('verify names a bad copy and replaces it', async () => {
  const { server, api, folder } = await embeddedWorld();
  const media = await addMedia(api, await addChart(api), randomBytes(200_000));
  await backUp(server.services, folder, noProgress);
  flipBit(objectOf(folder, media));
  const found = await runCommand(server.storage, 'verify', folder).ended;
  expect(found).toEqual({ status: 1, output: expect.stringMatching(`${media.id} .* has been replaced`) });
  const elsewhere = { ...server.storage, data: join(root, 'none') };
  expect(await runCommand(elsewhere, 'verify', folder).ended).toEqual({
    status: 0,
    output: expect.stringMatching(/intact.*: 1\./),
  });
});

test('backups wait for each other, and refuse the folder of another key', async () => {
  const [{ server, api, folder }, other] = [await embeddedWorld(), await embeddedWorld()];
  await addMedia(api, await addChart(api));
  const both = await Promise.all([1, 2].map(() => backUp(server.services, folder, noProgress)));
  expect(both.map(({ newObjects }) => newObjects)).toEqual([1, 0]);
  await expect(backUp(other.server.services, folder, noProgress)).rejects.toThrow('another master key');
});

test('thinning keeps recent, daily and monthly snapshots whole, and drops the rest with their segments', async () => {
  const { server, api, folder } = await embeddedWorld();
  const { keys } = server.services;
  const hourly = Array.from({ length: 24 * 100 }, (_, hour) => new Date(Date.UTC(2026, 0, 1, hour)).toISOString());
  const kept = [...snapshotsToKeep(hourly.map((time) => time.replaceAll(/[-:.]/g, '')))].sort();
  expect(kept.slice(0, 3).map((name) => name.slice(0, 11))).toEqual(['20260131T23', '20260228T23', '20260312T23']);
  expect(kept).toHaveLength(2 + 29 + 24);

  const archive = new Archive(folder, keys);
  const names = [];
  for (let count = 0; count < 27; count++) {
    await api.post('/patients', newPatient());
    names.push((await backUp(server.services, folder, noProgress, { thin: true, rereadBytes: 0 })).snapshot);
  }
  expect(await archive.snapshotNames()).toEqual([...snapshotsToKeep(names)].sort());
  expect(await findBroken(archive)).toEqual([]);
  const listed = await Promise.all((await archive.snapshotNames()).map((name) => archive.readSnapshot(name)));
  expect(new Set(await archive.segmentNames())).toEqual(new Set(listed.flatMap(segmentsOf)));
});

test('a server that backs itself up mends each store from the other', { timeout: 120_000 }, async () => {
  const storage = await newStorageSettings(root, null);
  const folder = join(root, crypto.randomUUID());
  const server = runCommand(storage, 'serve', '--backup-to', folder, '--backup-every', '0.01');
  const url = await server.printed(/listening on (\S+)/);
  const { api } = await (await createTestClinic({ url, setupCode: await server.printed(/code: (\S+)/) })).addDoctor();
  const chart = await addChart(api);
  const [first, second] = [await addMedia(api, chart), await addMedia(api, chart)];
  await until(() => existsSync(folder) && objectOf(folder, first) && objectOf(folder, second));

  const files = [objectOf(storage.data, first), objectOf(folder, second)];
  const sound = files.map((file) => readFileSync(file));
  files.forEach(flipBit);
  await until(() => files.every((file, at) => readFileSync(file).equals(sound[at])));
  server.child.kill('SIGTERM');
  expect(await server.ended).toEqual({ status: 0, output: expect.not.stringContaining('failed') });
});

test('a restore refuses live data and a wrong key, and both commands name a damaged file', async () => {
  const { server, api, folder, emptyStorage } = await embeddedWorld();
  const chart = await addChart(api);
  const [lost, decayed] = [await addMedia(api, chart), await addMedia(api, chart), await addMedia(api, chart)];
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
