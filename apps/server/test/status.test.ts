import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { noteBackup } from '../src/features/oversight/backup/record';
import { getRecord, saveRecord } from '../src/storage/records/store';
import { StorageUnavailable } from '../src/storage/unavailable';
import { addChart, addMedia, newMedia, newPatient, putPart, refusal, sha256, useWorld } from './fixtures';

const world = useWorld();
const status = () => world.admin.get('/status');

/** A file stored in two parts, of which one then has a flipped bit and the other is gone. */
async function damagedFile() {
  const { api, server } = world;
  const { blobs } = server.services;
  const content = randomBytes(300_000);
  const media = await api.post('/media', newMedia(await addChart(api), content));
  await putPart(api, media.uploadUrl, content, 0, 100_000);
  await putPart(api, media.uploadUrl, content, 100_000, 300_000);
  const objects = async () => {
    const held = new Map<string, string>();
    for await (const key of blobs.list(media.id))
      held.set(key, sha256(await buffer(blobs.read(key, { start: 0, end: (await blobs.sizeOf(key))! }))));
    return held;
  };
  const sound = await objects();
  const [flipped, gone] = sound.keys();
  const bytes = await buffer(blobs.read(flipped, { start: 0, end: (await blobs.sizeOf(flipped))! }));
  bytes[5] ^= 1;
  await blobs.replace(flipped, [bytes], bytes.length);
  await blobs.remove(gone);
  return { media, content, objects, sound };
}

test('the status tells of backups, the key, and what waits for a doctor, in counts only', async () => {
  const { api, admin, server, doctor } = world;
  const nothing = { damagedFiles: 0, lostFiles: 0, conflicts: 0, needsFiling: 0 };
  expect(await status()).toMatchObject({ backup: { goodAt: null, problem: null }, keyKeptAt: null, ...nothing });

  const chart = await addChart(api, { mrn: 'TAKEN' });
  await api.post('/patients', newPatient({ mrn: 'TAKEN', fullName: 'Another Person', queued: true }));
  for (const fullName of ['Ada Example', 'Ida Example'])
    await api.ok('PATCH', `/patients/${chart.patientId}`, { fullName, seen: { fullName: 'Sample Patient' } });
  const content = Buffer.from('lost');
  const lost = await api.post('/media', newMedia(chart, content));
  await api.post('/media', newMedia(chart, content, { id: randomUUID() }));
  await server.services.writer.write({ clinicId: doctor.clinic.id, userId: null, deviceId: null }, async (write) =>
    saveRecord(write, 'media', { ...(await getRecord(write, 'media', lost.id)), recovered: true }),
  );
  await noteBackup(server.services, null);
  await admin.post('/status/key-kept');
  const [anyTime, waiting] = [expect.any(String), { lostFiles: 1, conflicts: 1, needsFiling: 1 }];
  expect(await status()).toMatchObject({ backup: { goodAt: anyTime }, keyKeptAt: anyTime, ...waiting });

  const [conflict] = (await api.get('/conflicts')).items;
  await api.post(`/conflicts/${conflict.id}/settle`, { keep: 'current' });
  await api.ok('PUT', lost.uploadUrl, content);
  expect(await status()).toMatchObject({ ...nothing, needsFiling: 1 });
});

test('damage that a reader meets is counted, and the right bytes in parts give the first objects back', async () => {
  const { api } = world;
  const { media, content, objects, sound } = await damagedFile();
  await api.call('GET', media.uploadUrl).catch(() => undefined);
  await expect.poll(async () => (await status()).damagedFiles, { timeout: 20_000 }).toBe(1);
  const damaged = await objects();

  expect(await api.call('PUT', media.uploadUrl, randomBytes(content.length))).toMatchObject(
    refusal(422, 'hash_mismatch'),
  );
  expect(await objects()).toEqual(damaged);
  const send = async (start: number, end: number) => (await putPart(api, media.uploadUrl, content, start, end)).body;
  expect(await send(250_000, 300_000)).toEqual({ offset: 0, uploadState: 'uploading' });
  expect(await send(0, 150_000)).toEqual({ offset: 150_000, uploadState: 'uploading' });
  expect(await send(140_000, 250_000)).toEqual({ offset: 300_000, uploadState: 'stored' });
  expect(await objects()).toEqual(sound);
  expect((await status()).damagedFiles).toBe(0);
});

test('the whole file mends damage that nobody has met yet', async () => {
  const { media, content } = await damagedFile();
  await world.api.ok('PUT', media.uploadUrl, content);
  expect(sha256(await world.api.get(media.uploadUrl))).toBe(media.sha256);
});

test('a store that is away is not taken for damage', async () => {
  const { blobs, damage } = world.server.services;
  await addMedia(world.api, await addChart(world.api));
  const away = vi.spyOn(blobs, 'read').mockImplementation(() => {
    throw new StorageUnavailable('S3', new Error('away'));
  });
  await expect(damage.survey().finally(() => away.mockRestore())).rejects.toMatchObject({ status: 503 });
  expect((await status()).damagedFiles).toBe(0);
});
