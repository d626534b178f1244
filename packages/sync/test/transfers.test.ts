import { createHash, randomBytes } from 'node:crypto';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { addChart, openWard, sha256, shoot, until, wardWithChart } from './support';

function addDocument({ engine }, chart, content) {
  const details = { ...chart, kind: 'document', phase: 'pre', capturedAt: new Date().toISOString() };
  return engine.write.addFile({ details, content, thumbnail: null });
}

test('a cut network, a restart of the device and a restart of the server each resend at most one part', async () => {
  const ward = await openWard({ embedded: true });
  const phone = await ward.signedInDevice();
  const chart = await addChart(phone);
  const content = new Uint8Array(randomBytes(8 * UPLOAD_PART_BYTES));
  const interruptions = new Map([
    [2, () => phone.goOffline().then(() => phone.goOnline())],
    [4, () => phone.restart()],
    [6, () => ward.server.restart()],
  ]);
  const partsSent: number[] = [];
  let interrupted;
  phone.intercept = async ({ line, request }, pass) => {
    if (!line.startsWith('PUT')) return pass();
    const part = Number(/\d+/.exec(request.headers['content-range'])) / UPLOAD_PART_BYTES;
    partsSent.push(part);
    const interrupt = interruptions.get(part);
    if (!interruptions.delete(part)) return pass();
    interrupted = interrupt();
    throw new Error('The connection broke');
  };
  const id = await addDocument(phone, chart, content);
  await until(() => partsSent.includes(7));
  await interrupted;
  await phone.untilSent();

  const progress = partsSent.filter((part, index) => part !== partsSent[index - 1]);
  expect(progress, 'no part is sent again once it has arrived').toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  expect(sha256(await phone.engine.server.bytes({ path: `/media/${id}/content` }))).toBe(sha256(content));
});

test('neither side holds more than a few parts of a large file in memory', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const ward = await openWard({ embedded: true });
  const phone = await ward.signedInDevice();
  const chart = await addChart(phone);
  await phone.untilRetired();

  // The device's disk is in memory here, and does not count. Buffers are freed one collection late.
  function bytesInUse() {
    collectGarbage();
    collectGarbage();
    const onDisk = [...phone.disk.store.values(), ...phone.disk.cache.values()];
    return process.memoryUsage().arrayBuffers - onDisk.reduce((sum, { length }) => sum + length, 0);
  }
  const [partCount, part] = [64, new Uint8Array(randomBytes(UPLOAD_PART_BYTES))];
  const hash = createHash('sha256');
  for (let index = 0; index < partCount; index++) hash.update(part);
  const atRest = bytesInUse();
  const partsHeld: number[] = [];
  const measure = () => partsHeld.push((bytesInUse() - atRest) / UPLOAD_PART_BYTES);
  const isLast = (offset) => offset === (partCount - 1) * UPLOAD_PART_BYTES;

  phone.intercept = async ({ request }, pass) => {
    if (isLast(Number(/\d+/.exec(request.headers['content-range'] ?? '')))) measure();
    return pass();
  };
  // The server reads every part back, to check the hash, before it keeps the last.
  const { blobs } = ward.server.services;
  const put = blobs.put.bind(blobs);
  blobs.put = (key, ...rest) => {
    if (key.includes('.end.')) measure();
    return put(key, ...rest);
  };
  await addDocument(phone, chart, {
    size: partCount * UPLOAD_PART_BYTES,
    sha256: async () => hash.digest('hex'),
    async read(offset) {
      if (isLast(offset)) measure();
      return part.slice();
    },
  });
  await phone.untilSent();

  expect(partsHeld).toHaveLength(3);
  expect(Math.max(...partsHeld)).toBeLessThan(partCount / 4);
});

test("a backlog's records and thumbnails are all on another device before the first original leaves", async () => {
  const { phone, desk, chart } = await wardWithChart();
  await phone.goOffline();
  const shots = [];
  for (const target of [chart, await addChart(phone, { mrn: 'QC-2' })]) {
    for (let count = 0; count < 4; count++) shots.push({ ...(await shoot(phone, target)), ...target });
  }
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.intercept = ({ line }, pass) => (line.startsWith('PUT') ? released.then(pass) : pass());
  phone.requests = [];
  phone.goOnline();

  for (const { id, patientId, thumbnail } of shots) {
    const media = await until(async () =>
      (await desk.engine.records.readChart(patientId)).media.find((item) => item.id === id),
    );
    expect(await desk.engine.files.read(media, 'thumbnail')).toEqual(thumbnail);
  }
  const writes = () =>
    phone.requests.filter((line) => /^(PUT|POST \/media)/.test(line)).map((line) => line.split(' ')[0]);
  await until(() => writes().length === shots.length + 3);
  expect(writes(), 'then three files go at once').toEqual([...shots.map(() => 'POST'), 'PUT', 'PUT', 'PUT']);
  release();
  await phone.untilSent();
});
