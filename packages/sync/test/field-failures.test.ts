import { DAY_MS, MAX_STROKE_POINTS, MINUTE_MS } from '@clinic-photos/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addChart, holdsStored, openWard, sha256, shoot, until, untilChart, wardWithChart } from './support';

const page = (status) => new Response('<html>Sign in to use this network</html>', { status });
const sent = (device, line) => device.requests.filter((request) => request === line).length;

async function phoneAlone(serverOptions = {}) {
  const ward = await openWard({ inMemory: true, ...serverOptions });
  const phone = await ward.signedInDevice();
  const read = (path) => phone.engine.server.json({ path }, { parse: (answer) => answer });
  return { ward, phone, read };
}

test('a lost reply to each create and to the last part leaves one stored record, and the badge at zero', async () => {
  const { phone, read } = await phoneAlone();
  const lost = new Set();
  phone.intercept = async ({ line }, pass) => {
    const reply = await pass();
    if (line.startsWith('GET') || line.includes('/sync') || lost.has(line)) return reply;
    lost.add(line);
    throw new Error('No reply');
  };
  const { id } = await shoot(phone, await addChart(phone));
  await phone.untilSent();

  expect(lost).toEqual(new Set(['POST /patients', 'POST /episodes', 'POST /media', `PUT /media/${id}/content`]));
  expect(phone.status).toMatchObject({ pendingFiles: 0, outbox: [] });
  for (const path of ['/patients', '/episodes']) expect((await read(path)).items).toHaveLength(1);
  expect((await read('/media')).items).toMatchObject([{ id, uploadState: 'stored' }]);
});

test('one damaged file of three says why it failed, and the other two are stored', async () => {
  const { phone, read } = await phoneAlone();
  await phone.goOffline();
  const chart = await addChart(phone);
  const [first, damaged, last] = [await shoot(phone, chart), await shoot(phone, chart), await shoot(phone, chart)];
  phone.disk.store.get(`outbox/payload/${damaged.id}.content.0`)[100] ^= 1;
  phone.goOnline();
  await until(() => phone.status.pendingFiles === 1 && phone.status.outbox[0].state === 'failed');

  expect(phone.status.outbox).toMatchObject([{ id: damaged.id, problem: expect.stringContaining('damaged') }]);
  const states = await Promise.all(
    [first, damaged, last].map(async ({ id }) => (await read(`/media/${id}`)).uploadState),
  );
  expect(states).toEqual(['stored', 'queued', 'stored']);
});

test('a body cut short, or a full server disk, is never stored, and the device keeps its copy', async () => {
  const { ward, phone, read } = await phoneAlone();
  const chart = await addChart(phone);
  phone.intercept = ({ line, url, request }, pass) =>
    line.startsWith('PUT') ? fetch(url, { ...request, body: request.body.subarray(0, -1) }) : pass();
  const { id, content } = await shoot(phone, chart);
  async function expectFailure(tries, problem) {
    await until(() => phone.status.outbox[0].state === 'failed');
    expect(phone.status.outbox[0]).toMatchObject({ tries, problem: expect.stringMatching(problem) });
    const media = await read(`/media/${id}`);
    expect(media.uploadState).toBe('queued');
    expect(await phone.engine.files.read(media, 'content')).toEqual(content);
  }
  await expectFailure(0, /exactly \d+ bytes/);

  phone.intercept = null;
  const put = vi
    .spyOn(ward.server.services.blobs, 'put')
    .mockRejectedValue(Object.assign(new Error(), { code: 'ENOSPC' }));
  await phone.engine.retry();
  await expectFailure(5, /storage is full/);

  put.mockRestore();
  await phone.engine.retry();
  await untilChart(phone, chart.patientId, holdsStored(1));
});

test('a date of birth edited at UTC−11, then at UTC+14, never moves', async () => {
  const { phone, desk, chart } = await wardWithChart();
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const [device, zone, offset, dob] of [
    [phone, 'Pacific/Pago_Pago', 660, '1961-12-31'],
    [desk, 'Pacific/Kiritimati', -840, '1962-01-01'],
  ] as const) {
    vi.stubEnv('TZ', zone);
    expect(new Date().getTimezoneOffset()).toBe(offset);
    await device.engine.write.editPatient(chart.patientId, { dob, fullName: zone });
    await device.untilRetired();
    await until(() => [phone, desk].every(({ patients }) => patients[0].fullName === zone));
    expect([phone, desk].map(({ patients }) => patients[0].dob)).toEqual([dob, dob]);
  }
});

test.each([
  ['fast', 365 * DAY_MS],
  ['slow', -365 * DAY_MS],
])('a device whose clock is a year %s syncs, is flagged, and expires nothing early', async (_, leadMs) => {
  const { phone } = await phoneAlone();
  phone.clockLeadMs = leadMs;
  const chart = await addChart(phone);
  const { content } = await shoot(phone, chart, { capturedAt: new Date(Date.now() + leadMs).toISOString() });
  await phone.untilRetired();
  const [media] = (await phone.engine.records.readChart(chart.patientId)).media;
  expect(media).toMatchObject({ uploadState: 'stored', clockSkewed: true });

  await phone.goOffline();
  await phone.restart();
  expect(await phone.engine.files.read(media, 'content')).toEqual(content);
  phone.goOnline();
  await addChart(phone, { mrn: 'QC-2' });
  await phone.untilRetired();
  await phone.goOffline();
  await phone.restart();
  expect(await phone.engine.files.read(media, 'content')).toEqual(content);
});

test('records written between two pages of a pull leave every replica the same', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  await desk.goOffline();
  const other = await addChart(phone, { mrn: 'QC-2' });
  await shoot(phone, other);
  await phone.untilSent();
  const { write } = phone.engine;
  const writes = [
    () => write.editPatient(other.patientId, { fullName: 'Al Example' }),
    () => write.annotate(before, { items: [], visibleDefault: true }),
    () => write.refile([before], { ...other, reason: 'Wrong chart' }),
    () => shoot(phone, chart),
  ];
  desk.intercept = async ({ line, url, request }, pass) => {
    if (line !== 'GET /sync') return pass();
    const reply = await fetch(`${url}&limit=1`, request);
    if (writes.length > 0) expect((await reply.clone().json()).hasMore).toBe(true);
    await writes
      .shift()?.()
      .then(() => phone.untilSent());
    return reply;
  };
  desk.goOnline();
  await until(() => writes.length === 0);
  await untilChart(phone, chart.patientId, ({ media }) => media[0]?.id !== before.id && holdsStored(1)({ media }));
  await phone.untilRetired();

  const charts = ({ engine }) =>
    Promise.all([chart, other].map(({ patientId }) => engine.records.readChart(patientId)));
  await expect.poll(() => charts(desk), { timeout: 30_000 }).toEqual(await charts(phone));
});

test.each([200, 401])(
  'a Wi-Fi login page that answers %i means offline: nothing is stored, signed out or wiped',
  async (status) => {
    const { phone } = await phoneAlone();
    const chart = await addChart(phone);
    await phone.untilRetired();
    phone.intercept = async () => page(status);
    await shoot(phone, chart);
    await until(() => !phone.status.online);
    // A launch meets the page with its refresh token too.
    await phone.restart();
    await until(() => !phone.status.online && sent(phone, 'POST /auth/refresh') > 0);

    expect(phone.status).toMatchObject({ session: { phase: 'locked' }, outbox: [{ tries: 0, problem: null }] });
    expect(phone.patients).toHaveLength(1);
    phone.intercept = null;
    phone.engine.wake();
    await untilChart(phone, chart.patientId, holdsStored(1));
  },
);

test('a network that reaches our server and nothing else is online', async () => {
  const { ward, phone } = await phoneAlone();
  const origins = new Set();
  phone.intercept = ({ url }, pass) => {
    origins.add(new URL(url).origin);
    return url.startsWith(ward.server.url) ? pass() : Promise.reject(new Error('No internet'));
  };
  await phone.goOffline();
  await shoot(phone, await addChart(phone));
  phone.goOnline();
  await phone.untilSent();
  expect(phone.status.online).toBe(true);
  expect([...origins]).toEqual([ward.server.url]);
});

test('ten calls that meet an expired token share one refresh, and its lost reply signs nobody out', async () => {
  let serverLeadMs = 0;
  const { phone, read } = await phoneAlone({ now: () => Date.now() + serverLeadMs });
  async function tenCalls(loseReply) {
    let refused = 0;
    phone.requests = [];
    phone.intercept = async ({ line }, pass) => {
      const reply = await pass();
      if (line === 'GET /patients' && reply.status === 401) refused++;
      if (line !== 'POST /auth/refresh') return reply;
      await until(() => refused === 10);
      return loseReply ? Promise.reject(new Error('No reply')) : reply;
    };
    const results = await Promise.allSettled(Array.from({ length: 10 }, () => read('/patients')));
    expect(sent(phone, 'POST /auth/refresh')).toBe(1);
    return new Set(results.map(({ status }) => status));
  }
  // A pull would refresh of its own accord.
  phone.intercept = ({ line, request }, pass) =>
    line === 'GET /sync' ? new Promise((_, reject) => request.signal.addEventListener('abort', reject)) : pass();
  await phone.goOffline();
  phone.requests = [];
  phone.goOnline();
  await until(() => sent(phone, 'GET /sync') > 0);
  serverLeadMs = 16 * MINUTE_MS;

  expect(await tenCalls(true)).toEqual(new Set(['rejected']));
  expect(await tenCalls(false)).toEqual(new Set(['fulfilled']));
  expect(phone.status.session.phase).toBe('active');
});

test('a pulled record that cannot be read is set aside visibly, and later records and uploads go on', async () => {
  const { phone, desk, chart } = await wardWithChart();
  await desk.goOffline();
  desk.intercept = async ({ line }, pass) => {
    const reply = await pass();
    if (line !== 'GET /sync') return reply;
    return new Response((await reply.text()).replace('"fullName":"Al Unreadable"', '"fullName":7'));
  };
  await addChart(phone, { mrn: 'QC-2', fullName: 'Al Unreadable' });
  await addChart(phone, { mrn: 'QC-3' });
  await phone.untilSent();
  await shoot(desk, chart);
  desk.goOnline();
  await desk.untilRetired();

  await untilChart(phone, chart.patientId, holdsStored(2));
  await desk.restart();
  expect(desk.status.setAsideCount).toBe(1);
  expect(desk.patients.map(({ mrn }) => mrn).sort()).toEqual(['QC-157', 'QC-3']);
});

test('uploads pass a proxy that refuses bodies over 1 MB, also sealed, and a larger drawing is refused at once', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  phone.intercept = async ({ request }, pass) => (request.body?.length > 1_000_000 ? page(413) : pass());
  const points = Array.from({ length: MAX_STROKE_POINTS }, (): [number, number] => [1 / 3, 2 / 3]);
  const items = Array(6).fill({ type: 'stroke', x: 0, y: 0, points, color: 'red' });
  await expect(phone.engine.write.annotate(before, { items, visibleDefault: true })).rejects.toThrow('1 MB');

  const shots = [await shoot(phone, chart, { side: 1400 })];
  await phone.untilSent();
  await phone.goOffline();
  shots.push(await shoot(phone, chart, { side: 1400 }));
  await phone.engine.session.signOut();
  phone.goOnline();
  const { media } = await untilChart(desk, chart.patientId, holdsStored(3));
  expect(Math.min(...shots.map(({ content }) => content.length))).toBeGreaterThan(1_000_000);
  expect(media.slice(1).map((item) => item.sha256)).toEqual(shots.map(({ content }) => sha256(content)));
});
