import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { parseObjectKey } from '../src/features/files/object-keys';
import { listParts } from '../src/features/files/store';
import { CHUNK_BYTES } from '../src/storage/crypto/chunks';
import { addChart, addMedia, drawPicture, newMedia, putPart, refusal, sha256, useWorld } from './fixtures';

const world = useWorld();

async function begin(content: Buffer, fields = {}) {
  const details = newMedia(await addChart(world.api), content, fields);
  const url: string = (await world.api.post('/media', details)).uploadUrl;
  return {
    details,
    url,
    put: (start: number, end: number, bytes = content) => putPart(world.api, url, bytes, start, end),
    standing: () => world.api.post('/media', details),
    expectIntact: async () => expect(sha256(await world.api.get(url))).toBe(details.sha256),
  };
}

async function objectKeys(): Promise<string[]> {
  return Readable.from(world.server.services.blobs.list()).toArray();
}

async function readObject(key: string) {
  const { blobs } = world.server.services;
  return buffer(blobs.read(key, { start: 0, end: (await blobs.sizeOf(key))! }));
}

/** The data folder, or on PostgreSQL and S3 the bucket. */
async function everythingEncrypted() {
  const { data, s3 } = world.server.storage;
  if (s3) return Promise.all((await objectKeys()).map(readObject));
  const entries = await readdir(data, { recursive: true, withFileTypes: true });
  return Promise.all(
    entries.filter((entry) => entry.isFile()).map((entry) => readFile(join(entry.parentPath, entry.name))),
  );
}

test('parts of any size are stored, and any range reads back', async () => {
  const content = randomBytes(4 * CHUNK_BYTES);
  const nearChunkEdge = fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: -1, max: 1 }))
    .map(([chunk, off]) => chunk * CHUNK_BYTES + off);
  const place = fc.oneof(nearChunkEdge, fc.integer({ min: 1, max: content.length - 1 }));
  const property = fc.asyncProperty(fc.uniqueArray(place, { maxLength: 4 }), place, place, async (cuts, one, other) => {
    const upload = await begin(content, { kind: 'dicom' });
    let offset = 0;
    for (const end of [...cuts.sort((a, b) => a - b), content.length])
      offset = (await upload.put(offset, end)).body.offset;
    await upload.expectIntact();
    const [first, last] = [Math.min(one, other), Math.max(one, other)];
    const answer = await world.api.call('GET', upload.url, undefined, { range: `bytes=${first}-${last}` });
    expect([answer.status, sha256(answer.body)]).toEqual([206, sha256(content.subarray(first, last + 1))]);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('an upload resumes after a restart, and the server says which later parts it holds', async () => {
  const upload = await begin(randomBytes(2_000_000));
  expect((await upload.put(0, 700_000)).body).toEqual({ offset: 700_000, uploadState: 'uploading' });
  expect((await world.api.call('GET', upload.url)).status).toBe(404);
  await world.server.restart();
  expect((await upload.standing()).offset).toBe(700_000);
  expect((await upload.put(0, 700_000)).body.offset).toBe(700_000);
  expect((await upload.put(800_000, 2_000_000)).body).toEqual({
    offset: 700_000,
    uploadState: 'uploading',
    heldAhead: [{ start: 800_000, end: 2_000_000 }],
  });
  expect((await upload.put(700_000, 2_000_000)).body).toEqual({ offset: 2_000_000, uploadState: 'stored' });
  await upload.expectIntact();
});

test('parts that come in any order, at once, twice or overlapping are stored once and leave nothing over', async () => {
  const content = randomBytes(1000);
  const place = fc.integer({ min: 1, max: content.length - 1 });
  const inOrder = (places: number[]) => [...places].sort((a, b) => a - b);
  const parts = fc
    .tuple(fc.uniqueArray(place, { maxLength: 5 }), fc.array(fc.uniqueArray(place, { minLength: 2, maxLength: 2 })))
    .map(([cuts, extras]) => {
      const edges = [0, ...inOrder(cuts), content.length];
      return [...edges.slice(1).map((end, index) => [edges[index]!, end]), ...extras.slice(0, 3).map(inOrder)];
    })
    .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }));
  const property = fc.asyncProperty(parts, fc.boolean(), async (ranges, atOnce) => {
    const upload = await begin(content, { kind: 'document' });
    const answers = [];
    for (const [start, end] of ranges) {
      answers.push(upload.put(start!, end!));
      if (!atOnce) await answers.at(-1);
    }
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual(ranges.map(() => 200));
    await upload.expectIntact();
    const listed = await listParts(
      { db: world.server.services.db, clinicId: world.doctor.user.clinicId },
      upload.details.id,
    );
    expect(listed.reduce((sum, { bytes }) => sum + bytes, 0)).toBe(content.length);
    const objects = (await objectKeys()).filter((key) => key.startsWith(upload.details.id));
    expect(objects.sort()).toEqual(listed.map(({ objectKey }) => objectKey).sort());
    // One attempt with one end part, which is what keeps the sweep away from a stored file.
    expect(new Set(objects.map((key) => parseObjectKey(key)?.prefix)).size).toBe(1);
    expect(objects.filter((key) => parseObjectKey(key)?.role === 'end')).toHaveLength(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 12 });
});

test('a wrong part that came early fails the file when its last gap is filled', async () => {
  const upload = await begin(randomBytes(1000));
  await upload.put(600, 1000, randomBytes(1000));
  await upload.put(0, 300);
  expect(await upload.put(300, 600)).toMatchObject(refusal(422, 'hash_mismatch'));
  expect((await upload.put(0, 600)).body).toEqual({ offset: 600, uploadState: 'uploading' });
});

test('wrong, short and long bytes are never stored, and the upload can start again', async () => {
  const content = randomBytes(1000);
  const upload = await begin(content);
  await upload.put(0, 500, randomBytes(1000));
  expect(await upload.put(500, 1000)).toMatchObject(refusal(422, 'hash_mismatch'));
  expect(await upload.standing()).toMatchObject({ offset: 0, uploadState: 'failed' });
  for (const wrong of [content.subarray(1), Buffer.concat([content, randomBytes(3_000_000)]), Buffer.alloc(0)]) {
    expect(await world.api.call('PUT', upload.url, wrong)).toMatchObject(refusal(422, 'hash_mismatch'));
  }
  for (const range of ['bytes 0-499/1000', 'bytes 0-99/999', 'bytes 9-1/1000', 'soon']) {
    expect((await world.api.call('PUT', upload.url, content.subarray(0, 100), { 'content-range': range })).status).toBe(
      400,
    );
  }
  await upload.put(0, 100);
  expect(await world.api.ok('PUT', upload.url, content)).toMatchObject({ uploadState: 'stored' });
  await upload.expectIntact();
});

test('racing and late PUTs cannot alter a stored file, and leave nothing behind', async () => {
  const content = randomBytes(300_000);
  const upload = await begin(content);
  const filesBefore = (await objectKeys()).length;
  const whole = (bytes: Buffer) => world.api.call('PUT', upload.url, bytes);
  const junk = randomBytes(content.length);
  await Promise.all([
    whole(junk),
    upload.put(0, 1000, junk),
    whole(content),
    whole(content),
    whole(junk),
    upload.put(0, 9),
  ]);
  expect((await whole(junk)).body).toEqual({ offset: content.length, uploadState: 'stored' });
  await upload.expectIntact();
  expect(await objectKeys()).toHaveLength(filesBefore + 1);
});

test('a full disk answers 503 and keeps what had arrived', async () => {
  const upload = await begin(randomBytes(1000));
  await upload.put(0, 400);
  vi.spyOn(world.server.services.blobs, 'put').mockRejectedValueOnce(
    Object.assign(new Error('full'), { code: 'ENOSPC' }),
  );
  expect(await upload.put(400, 1000)).toMatchObject(refusal(503, 'storage_unavailable'));
  expect(await upload.standing()).toMatchObject({ offset: 400, uploadState: 'uploading' });
  vi.spyOn(world.server.services.blobs, 'check').mockRejectedValueOnce(new Error('full'));
  expect(await world.anonymous.call('GET', '/health')).toMatchObject({ status: 503, body: { status: 'failing' } });
});

test('reduced pictures are upright and bare, and a file that is no picture is still stored', async () => {
  const chart = await addChart(world.api);
  const sideways = await drawPicture(2000, 1000).withMetadata({ orientation: 6 }).toBuffer();
  const { id } = await addMedia(world.api, chart, sideways, { thumbnail: btoa('not a JPEG') });
  expect(await world.api.get(`/media/${id}`)).toMatchObject({ width: 1000, height: 2000 });
  for (const [rendition, height] of [
    ['thumbnail', 320],
    ['preview', 1600],
    ['preview', 1600],
  ] as const) {
    const picture = await sharp(await world.api.get(`/media/${id}/${rendition}`)).metadata();
    expect([picture.width, picture.height, picture.exif]).toEqual([height / 2, height, undefined]);
  }
  const unreadable = await addMedia(world.api, chart, randomBytes(99));
  expect(unreadable).toMatchObject({ uploadState: 'stored', hasThumbnail: false });
  expect((await world.api.call('GET', `/media/${unreadable.id}/preview`)).status).toBe(404);
});

test("a device's thumbnail is there before the original", async () => {
  const thumbnail = await drawPicture(32, 24).toBuffer();
  const { details } = await begin(randomBytes(9), { thumbnail: thumbnail.toString('base64') });
  expect(await world.api.get(`/media/${details.id}/thumbnail`)).toEqual(thumbnail);
});

test('storage holds no name, MRN or picture in the clear', async () => {
  const photo = await drawPicture(640, 480)
    .withExif({ IFD0: { Artist: 'Plain marker' } })
    .toBuffer();
  const media = await addMedia(
    world.api,
    await addChart(world.api, { fullName: 'Zelda Unmistakable', mrn: 'FIND-ME-77' }),
    photo,
  );
  const pictures: Buffer[] = [
    await world.api.get(`/media/${media.id}/preview`),
    await world.api.get(`/media/${media.id}/thumbnail`),
  ];
  const stored = Buffer.concat(await everythingEncrypted());
  for (const secret of [
    'Unmistakable',
    'FIND-ME-77',
    'Plain marker',
    ...pictures.map((jpeg) => jpeg.subarray(0, 16)),
  ]) {
    expect(stored.includes(secret)).toBe(false);
  }
});

test('a changed byte on disk is an error, never a wrong file', async () => {
  const chart = await addChart(world.api);
  const before = await objectKeys();
  const media = await addMedia(world.api, chart, randomBytes(500));
  const [key = ''] = (await objectKeys()).filter((key) => !before.includes(key));
  const sealed = await readObject(key);
  sealed.writeUInt8(sealed.readUInt8(7) ^ 1, 7);
  await world.server.services.blobs.remove(key);
  await world.server.services.blobs.put(key, Readable.from([sealed]), sealed.length);
  expect(await world.api.call('GET', `/media/${media.id}/content`)).toMatchObject(refusal(500, 'damaged_file'));
});

test.each([3_000_000, 9_000_000])(
  'a connection that drops within %i bytes stores nothing and leaves no object',
  async (bytes) => {
    const content = randomBytes(bytes);
    const upload = await begin(content);
    const before = await objectKeys();
    const storing = vi.spyOn(world.server.services.blobs, 'put').mockClear();
    const headers = {
      authorization: `Bearer ${world.doctor.accessToken}`,
      'content-type': 'application/octet-stream',
      'content-length': content.length,
    };
    const put = request(world.server.url + upload.url, { method: 'PUT', headers }).on('error', () => undefined);
    await new Promise((sent) => put.write(content.subarray(0, bytes - 1000), sent));
    await vi.waitUntil(() => storing.mock.calls.length > 0, { timeout: 30_000 });
    put.destroy();
    await expect(storing.mock.results[0]?.value).rejects.toThrow('interrupted');
    expect(await objectKeys()).toEqual(before);
    expect(await upload.standing()).toMatchObject({ offset: 0, uploadState: 'queued' });
    expect(await world.api.call('PUT', upload.url, Buffer.concat([content, content]))).toMatchObject(
      refusal(422, 'hash_mismatch'),
    );
    await world.api.ok('PUT', upload.url, content);
    await upload.expectIntact();
  },
);
