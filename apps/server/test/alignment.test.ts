import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { alignmentProblem, enlargementOf, shownAlignment, toMatrix } from '@clinic-photos/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { alignmentError, changedPhoto, loadScene, photoOf } from '../../../bench/alignment/changes';
import { faceError, readFacePairs } from '../../../bench/alignment/faces';
import { seededRandom } from '../../../demo/drawings/svg';
import { hasSharedData, NO_SHARED_DATA, sharedFile } from '../../../e2e/support/pictures';
import { WorkerLimitError, WorkerPool } from '../src/runtime/workers/pool';
import { addChart, addMedia, drawPicture, refusal, useWorld } from './fixtures';
import { createTestClinic } from './support';

const world = useWorld();
const path = (from, to, scale = '&scale=any') => `/media/${from.id}/alignment?to=${to.id}${scale}`;
const upload = (chart, { jpeg, width, height }) => addMedia(world.api, chart, jpeg, { width, height });
const matrixOf = async (...pair) => (await world.api.get(path(...pair))).matrix;
const addShared = async (chart, name) => addMedia(world.api, chart, await readFile(sharedFile(name)));

/** Blotches of colour, unlike any other seed's. */
async function drawnScene(seed, width = 120, height = 90) {
  const random = seededRandom(seed);
  const pixels = Buffer.from(Array.from({ length: width * height * 3 }, () => random() * 255));
  return loadScene(
    await sharp(pixels, { raw: { width, height, channels: 3 } })
      .png()
      .toBuffer(),
  );
}

test('a known change is recovered for a therapist too, while syncing goes on, and is the same when asked again', async () => {
  const chart = await addChart(world.api);
  const [scene, other] = [await drawnScene(1), await drawnScene(2)];
  const changed = await changedPhoto(scene, other, seededRandom(3));
  const [before, after] = [await upload(chart, await photoOf(scene)), await upload(chart, changed)];
  const therapist = await world.clinic.addTherapist();

  const aligning = therapist.api.get(path(after, before));
  const first = await Promise.race([aligning.then(() => 'alignment'), world.api.get('/sync').then(() => 'sync')]);
  const { matrix } = await aligning;

  expect(first).toBe('sync');
  expect(alignmentError(matrix, changed, scene)).toBeLessThan(0.005);
  expect(alignmentProblem(matrix, changed, scene)).toBeNull();
  expect(await matrixOf(after, before)).toEqual(matrix);
  expect(enlargementOf(matrix, { before, after })).not.toBeCloseTo(1, 1);
  expect(enlargementOf(await matrixOf(after, before, ''), { before, after })).toBeCloseTo(1, 6);
});

test('a photo that was stored turned and mirrored aligns once it is put right, and rulers then give the scale', async () => {
  const { api } = world;
  const chart = await addChart(api);
  const { jpeg } = await photoOf(await drawnScene(8));
  const before = await addMedia(api, chart, jpeg);
  const { id } = await addMedia(
    api,
    chart,
    await sharp(await sharp(jpeg).rotate(270).toBuffer())
      .flop()
      .toBuffer(),
  );
  await api.post('/media/refile', { mediaIds: [id], rotation: 90, flipped: true });
  const after = await api.get(`/media/${id}`);
  const alignment = await matrixOf(after, before, '');
  expect(shownAlignment(alignment, after, before)).toEqual([1, 0, 0, 0, 1, 0].map((value) => expect.closeTo(value, 2)));
  const pair = { episodeId: chart.episodeId, beforeMediaId: before.id, afterMediaId: id };
  await api.post('/comparisons', { id: randomUUID(), ...pair, alignment });

  // Each ruler runs along the long edge, of which the after photo spans half as much again.
  for (const [photo, to, millimetres] of [
    [before, { x: 1, y: 0 }, 100],
    [after, { x: 0, y: 1 }, 150],
  ]) {
    const ruler = { from: { x: 0, y: 0 }, to, millimetres };
    const tracing = { aspectRatio: photo.width / photo.height, ruler, length: null, outline: null };
    await api.post('/measurements', { id: randomUUID(), mediaId: photo.id, ...tracing });
  }
  const { matrix, sizing } = await api.get(path(after, before, ''));
  expect([sizing, enlargementOf(matrix, { before, after })]).toEqual(['ruler', expect.closeTo(1.5)]);
});

test('there is no answer for another scene, a mirror image, a shared ruler, a blank or a file that is no picture', async () => {
  const chart = await addChart(world.api);
  const ruler = await sharp((await photoOf(await drawnScene(4))).jpeg)
    .extract({ left: 0, top: 0, width: 1200, height: 110 })
    .toBuffer();
  const withRuler = async (seed) =>
    sharp((await photoOf(await drawnScene(seed))).jpeg)
      .composite([{ input: ruler, left: 100, top: 850 }])
      .jpeg()
      .toBuffer();
  const jpeg = await withRuler(5);
  const photo = await addMedia(world.api, chart, jpeg);
  const others = {
    scene: (await photoOf(await drawnScene(6))).jpeg,
    mirror: await sharp(jpeg).flop().toBuffer(),
    ruler: await withRuler(7),
    blank: await drawPicture(640, 480).toBuffer(),
    sliver: await drawPicture(3000, 2).toBuffer(),
    text: Buffer.from('not a picture'),
  };
  for (const [name, content] of Object.entries(others))
    expect(await matrixOf(await addMedia(world.api, chart, content), photo), name).toBeNull();
});

test('alignment is refused across patients and clinics, for a document, and to an admin', async () => {
  const { api, admin, server } = world;
  const chart = await addChart(api);
  const [photo, second] = [await addMedia(api, chart), await addMedia(api, chart)];
  const document = await addMedia(api, chart, Buffer.from('%PDF-1.4'), { kind: 'document' });
  const stranger = await addMedia(api, await addChart(api));
  const elsewhere = await (
    await createTestClinic({ url: server.url, setupCode: await server.newSetupCode() })
  ).addDoctor();

  expect(await api.call('GET', path(photo, stranger))).toMatchObject(refusal(422, 'wrong_patient'));
  expect(await api.call('GET', path(photo, document))).toMatchObject(refusal(422, 'not_a_photo'));
  expect(await api.call('GET', `/media/${photo.id}/alignment`)).toMatchObject(refusal(400, 'invalid_input'));
  expect(await elsewhere.api.call('GET', path(photo, second))).toMatchObject(refusal(404, 'not_found'));
  expect((await admin.call('GET', path(photo, second))).status).toBe(403);
});

test('a comparison is filed only by a doctor, within one patient, and with no warp', async () => {
  const { api, clinic } = world;
  const chart = await addChart(api);
  const [wide, tall] = [
    { width: 400, height: 300 },
    { width: 300, height: 500 },
  ];
  const before = await addMedia(api, chart, await drawPicture(400, 300).toBuffer(), wide);
  // Its size is left for the server to read.
  const after = await addMedia(api, chart, await drawPicture(300, 500).toBuffer());
  const pair = { episodeId: chart.episodeId, beforeMediaId: before.id, afterMediaId: after.id };
  const file = (fields, by = api) => by.call('POST', '/comparisons', { id: randomUUID(), ...pair, ...fields });
  const alignment = toMatrix({ a: 0.9, b: 0.2, x: 60, y: -80 }, tall, wide);

  expect((await file({ alignment })).body).toMatchObject({ alignment });
  // Between these two shapes, even the identity is a stretch.
  for (const warp of [
    [1, 0, 0, 0, 1, 0],
    alignment.with(0, alignment[0] * 0.97),
    alignment.with(1, 0),
    [0, 0, 0, 0, 0, 0],
  ])
    expect(await file({ alignment: warp })).toMatchObject(refusal(422, 'invalid_alignment'));
  const stranger = await addMedia(api, await addChart(api));
  expect(await file({ beforeMediaId: stranger.id })).toMatchObject(refusal(422, 'wrong_patient'));
  expect((await file({}, (await clinic.addTherapist()).api)).status).toBe(403);
});

test('a lesion that has grown is scaled back only on request', async ({ skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const chart = await addChart(world.api);
  for (const name of ['ISIC_0000000', 'ISIC_0000010']) {
    const [before, grown] = [
      await addShared(chart, `photos/${name}.jpg`),
      await addShared(chart, `field/${name}-grown.jpg`),
    ];
    expect(enlargementOf(await matrixOf(grown, before, ''), { before, after: grown })).toBeCloseTo(1, 6);
    expect(enlargementOf(await matrixOf(grown, before), { before, after: grown })).toBeLessThan(0.85);
    expect(await world.api.get(`/media/${grown.id}/eyes`)).toEqual({ eyes: null });
  }
});

test('two different lesions on one drape are not aligned, whatever its colour', async ({ skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const chart = await addChart(world.api);
  for (const [tint, size] of [
    ['#3A8F86', 600],
    ['#C8A078', 200],
  ]) {
    const drape = await sharp(await readFile(sharedFile('photos/Landscape_1.jpg')))
      .resize(1200, 900)
      .tint(tint)
      .toBuffer();
    const onDrape = async (name) => {
      const input = await sharp(await readFile(sharedFile(`photos/${name}.jpg`)))
        .resize(size, size)
        .toBuffer();
      return addMedia(world.api, chart, await sharp(drape).composite([{ input }]).toBuffer());
    };
    expect(await matrixOf(await onDrape('ISIC_0000000'), await onDrape('ISIC_0000010')), tint).toBeNull();
  }
});

test('a face aligns from the front, obliquely and in profile, is scaled, and has its eyes found', async ({ skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const chart = await addChart(world.api);
  const pairs = await readFacePairs(sharedFile('faces/pairs.json'));
  const befores = [];
  for (const pair of ['008_03', '008_04', '005_01'].map((name) =>
    pairs.find(({ before }) => before.file.includes(name)),
  )) {
    const before = await addMedia(world.api, chart, await readFile(pair.before.file));
    // From further away, which only a scale can make up for.
    const border = { top: 135, bottom: 135, left: 135, right: 135, background: '#888' };
    const after = await addMedia(
      world.api,
      chart,
      await sharp(await readFile(pair.after.file))
        .extend(border)
        .toBuffer(),
    );
    const landmarks = pair.after.landmarks.map((point) => point.map((share) => (share + 0.1) / 1.2));
    const matrix = await matrixOf(after, before, '');
    expect(faceError(matrix, { ...pair, after: { landmarks } }, before), pair.view).toBeLessThan(0.01);

    const { eyes } = await world.api.get(`/media/${before.id}/eyes`);
    for (const [x, y] of pair.before.landmarks.slice(0, pair.view === 'profile' ? 1 : 2))
      expect(Math.min(x - eyes.x, eyes.x + eyes.width - x, y - eyes.y, eyes.y + eyes.height - y)).toBeGreaterThan(
        0.015,
      );
    befores.push(before);
  }
  expect(await matrixOf(befores[0], befores[1])).toBeNull();
});

test('a worker that runs too long or too large is ended, and the next task gets a new one', async () => {
  const pool = new WorkerPool('unruly', new URL('./support/', import.meta.url).href, {
    timeoutMs: 4000,
    heapMb: 48,
    maxWaiting: 1,
  });
  try {
    const [spinning, waiting] = [pool.run(() => 'spin'), pool.run(() => 'hoard')];
    await expect(pool.run(() => 'one too many')).rejects.toMatchObject({ status: 503 });
    await expect(spinning).rejects.toThrow(/too long/);
    await expect(waiting).rejects.toBeInstanceOf(WorkerLimitError);
    expect(await pool.run(() => 'echo')).toBe('echo');
  } finally {
    await pool.close();
  }
});
