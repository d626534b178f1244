import { DAY_MS } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { StorageFullError } from '../src';
import { addChart, holdsStored, openWard, PASSWORD, SAMPLE_PATIENT, sha256, shoot, until, untilChart } from './support';

test('photos taken offline survive a restart, then reach a second device byte for byte', async () => {
  const ward = await openWard();
  const [phone, desk] = [await ward.signedInDevice('phone'), await ward.signedInDevice('workstation')];
  await phone.goOffline();
  const chart = await addChart(phone);
  const shots = [await shoot(phone, chart, { side: 1400 }), await shoot(phone, chart), await shoot(phone, chart)];

  await phone.restart();
  await phone.engine.session.unlock();
  expect(phone.status.pendingFiles).toBe(3);
  const offline = await phone.engine.records.readChart(chart.patientId);
  expect(offline.media.map((media) => media.uploadState)).toEqual(['queued', 'queued', 'queued']);
  expect(await phone.engine.files.read(offline.media[0], 'thumbnail')).toEqual(shots[0].thumbnail);
  expect(phone.patients[0].lastMediaAt).toBe(offline.media[2].capturedAt);

  phone.requests = [];
  phone.goOnline();
  const { media } = await untilChart(desk, chart.patientId, holdsStored(3));
  for (const [index, shot] of shots.entries()) {
    expect(sha256(await desk.engine.files.read(media[index], 'content'))).toBe(sha256(shot.content));
  }
  await phone.untilSent();
  expect(phone.requests.lastIndexOf('POST /media')).toBeLessThan(
    phone.requests.findIndex((line) => line.startsWith('PUT')),
  );
});

test('nothing at rest shows a name, an MRN, a picture or the password', async () => {
  const ward = await openWard();
  const desk = await ward.signedInDevice('workstation');
  const chart = await addChart(desk);
  const stored = await shoot(desk, chart);
  await untilChart(desk, chart.patientId, holdsStored(1));
  await desk.goOffline();
  const unsent = await shoot(desk, chart);
  await desk.engine.stop();

  const atRest = desk.disk.contents();
  expect(atRest.includes(chart.patientId)).toBe(true);
  const pictures = [stored, unsent].map(({ content }) => Buffer.from(content.subarray(0, 64)));
  for (const secret of ['Zoë', 'QC-157', 'Rhinoplasty', PASSWORD, ...pictures])
    expect(atRest.includes(secret)).toBe(false);
});

test('a stored photo stays viewable offline, until 30 days after its last viewing', async () => {
  let serverLeadMs = 0;
  const ward = await openWard({ now: () => Date.now() + serverLeadMs });
  const phone = await ward.signedInDevice();
  const chart = await addChart(phone);
  const shot = await shoot(phone, chart);
  const { media } = await untilChart(phone, chart.patientId, holdsStored(1));
  await until(() => phone.disk.cache.size === 2);
  await phone.goOffline();
  expect(await phone.engine.files.read(media[0], 'content')).toEqual(shot.content);

  serverLeadMs = 31 * DAY_MS;
  phone.goOnline();
  await ward.signIn(phone);
  await until(() => phone.disk.cache.size === 0);
  expect(await phone.engine.files.read(media[0], 'content')).toEqual(shot.content);
});

test('an upload that keeps failing is tried five times, then waits for a manual retry', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  phone.intercept = async ({ line }, pass) =>
    line.startsWith('PUT') ? Response.json({ code: 'busy', message: 'The server is busy' }, { status: 503 }) : pass();
  const chart = await addChart(phone);
  const { id } = await shoot(phone, chart);

  await until(() => phone.status.outbox[0].state === 'failed');
  expect(phone.status.outbox[0]).toMatchObject({ tries: 5, problem: 'The server is busy' });
  expect(phone.requests.filter((line) => line.startsWith('PUT'))).toHaveLength(5);
  expect(phone.backoffs).toEqual([2000, 4000, 8000, 16_000]);

  phone.intercept = null;
  await phone.engine.retry(id);
  await untilChart(phone, chart.patientId, holdsStored(1));
});

test('a shot that cannot be saved is refused at once, and leaves nothing behind', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  const chart = await addChart(phone);
  phone.disk.full = true;
  await expect(shoot(phone, chart)).rejects.toThrow(StorageFullError);
  expect((await phone.engine.records.readChart(chart.patientId)).media).toEqual([]);
});

test('a taken MRN is refused on the device, whatever its case', async () => {
  const ward = await openWard();
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('workstation')];
  await addChart(phone);
  await until(() => desk.patients.length === 1);
  await expect(desk.engine.write.createPatient({ ...SAMPLE_PATIENT, mrn: 'qc-157' })).rejects.toThrow(
    'Patient already exists',
  );
  expect(
    desk.engine.records.directory
      .getState()
      .finder.search('zoe')
      .map(({ patient }) => patient),
  ).toEqual(desk.patients);
});

test('edits made offline look the same before and after they reach the server', async () => {
  const ward = await openWard();
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('workstation')];
  await phone.goOffline();
  const { write, records } = phone.engine;
  const [first, second] = [await addChart(phone), await addChart(phone, { mrn: 'QC-2', fullName: 'Al Example' })];
  for (let count = 0; count < 3; count++) await shoot(phone, first);
  const [before, after, blurred] = (await records.readChart(first.patientId)).media;
  await write.annotate(after, { items: [{ type: 'point', x: 0.5, y: 0.5, color: '#FF3B30' }], visibleDefault: true });
  await write.fileComparison(before, after, { note: 'Week 6' });
  await write.deleteMedia(blurred, 'Blurred');
  await write.refile([after], { ...second, reason: 'Wrong chart' });
  await write.editPatient(first.patientId, { fullName: 'Zoë Renamed' });

  const outline = async ({ engine }) => {
    const charts = await Promise.all([first, second].map(({ patientId }) => engine.records.readChart(patientId)));
    return charts.map((chart) => ({
      name: chart.patient?.fullName,
      ids: [chart.media, chart.deletedMedia, chart.movedMedia].map((list) => list.map(({ id }) => id)),
      versions: chart.annotations.map(({ version }) => version),
      withdrawn: chart.comparisons.map(({ withdrawn }) => withdrawn),
    }));
  };
  const expected = [
    { name: 'Zoë Renamed', ids: [[before.id], [blurred.id], [after.id]], versions: [], withdrawn: [true] },
    { name: 'Al Example', ids: [[after.id], [], []], versions: [1], withdrawn: [] },
  ];
  expect(await outline(phone)).toEqual(expected);
  phone.goOnline();
  await phone.untilSent();
  await expect.poll(() => outline(desk), { timeout: 30_000 }).toEqual(expected);
  expect(await outline(phone)).toEqual(expected);
});
