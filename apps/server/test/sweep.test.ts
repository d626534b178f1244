import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { DAY_MS } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { ABANDONED_MS, newAttempt, newObjectKey, RESUMABLE_MS } from '../src/features/files/object-keys';
import { sweepAbandonedParts } from '../src/features/files/sweep';
import { addChart, newMedia, putPart, useWorld } from './fixtures';

const world = useWorld();
const sweepLater = (laterMs = ABANDONED_MS + DAY_MS) =>
  sweepAbandonedParts(world.server.services, Date.now() + laterMs);

async function halfUpload() {
  const content = randomBytes(2000);
  const details = newMedia(await addChart(world.api), content);
  const { uploadUrl: url, clinicId } = await world.api.post('/media', details);
  await putPart(world.api, url, content, 0, 1000);
  return {
    url,
    content,
    key: { clinicId, mediaId: details.id },
    offset: async () => (await world.api.post('/media', details)).offset,
    finish: async () => (await putPart(world.api, url, content, 1000, 2000)).body,
    objects: (): Promise<string[]> => Readable.from(world.server.services.blobs.list(details.id)).toArray(),
  };
}

/** Gives a function that puts a file's rows back as they are now, as an older copy of the database would hold them. */
async function rememberRows(mediaId: string) {
  const { db } = world.server.services;
  const columns = [
    ['records', 'id'],
    ['files', 'mediaId'],
    ['fileParts', 'mediaId'],
  ] as const;
  const saved = await Promise.all(
    columns.map(([table, id]) => db.selectFrom(table).selectAll().where(id, '=', mediaId).execute()),
  );
  return async () => {
    for (const [index, [table, id]] of columns.entries()) {
      await db.deleteFrom(table).where(id, '=', mediaId).execute();
      await db.insertInto(table).values(saved[index]).execute();
    }
  };
}

async function plant(key: string) {
  await world.server.services.blobs.put(key, Readable.from([Buffer.from('bytes')]), 5);
  return key;
}

test('abandoned parts go, listed or not, and the upload can start again', async () => {
  const upload = await halfUpload();
  await plant(newObjectKey(newAttempt(upload.key), 'part'));
  await sweepLater(RESUMABLE_MS);
  expect([await upload.offset(), (await upload.objects()).length]).toEqual([1000, 2]);
  await sweepLater();
  expect([await upload.offset(), await upload.objects()]).toEqual([0, []]);
  await world.api.ok('PUT', upload.url, upload.content);
  await sweepLater();
  expect(await world.api.get(upload.url)).toEqual(upload.content);
});

test('an attempt that the sweep could soon take starts again instead of finishing', async () => {
  const upload = await halfUpload();
  const [key = ''] = await upload.objects();
  const objectKey = key.replace(/\.\d+-(\w+)\.(?=\w+\.part)/, `.${Date.now() - RESUMABLE_MS - DAY_MS}-$1.`);
  await world.server.services.db.updateTable('fileParts').set({ objectKey }).where('objectKey', '=', key).execute();
  expect(await upload.finish()).toEqual({
    offset: 0,
    uploadState: 'uploading',
    heldAhead: [{ start: 1000, end: 2000 }],
  });
});

test.each([
  ['the sweep', () => sweepLater()],
  ['a new upload', (upload) => world.api.ok('PUT', upload.url, upload.content)],
])('on an older copy of the database, %s leaves a stored file whole', async (_name, act) => {
  const upload = await halfUpload();
  const putBackOlder = await rememberRows(upload.key.mediaId);
  await upload.finish();
  const putBackNewer = await rememberRows(upload.key.mediaId);
  await putBackOlder();
  await act(upload);
  await putBackNewer();
  expect(await world.api.get(upload.url)).toEqual(upload.content);
});

test("what is left of a damaged file stays, and so do other people's objects", async () => {
  const { blobs } = world.server.services;
  const upload = await halfUpload();
  const [firstPart = ''] = await upload.objects();
  await upload.finish();
  await blobs.remove((await upload.objects()).find((key) => key !== firstPart)!);
  const foreign = [
    await plant('ab-holiday.jpg'),
    await plant(newObjectKey(newAttempt({ ...upload.key, clinicId: crypto.randomUUID() }), 'part')),
    await plant(newObjectKey(newAttempt({ ...upload.key, mediaId: crypto.randomUUID() }), 'part')),
  ];
  await sweepLater();
  for (const key of [firstPart, ...foreign]) expect(await blobs.sizeOf(key), key).toBeGreaterThan(0);
});
