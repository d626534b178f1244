import { ApiClient } from '@clinic-photos/server/testing';
import { expect, test } from 'vitest';
import {
  addChart,
  bundlesOf,
  holdsStored,
  openWard,
  PASSWORD,
  SAMPLE_PATIENT,
  shoot,
  until,
  untilBundle,
  untilChart,
  wardWithChart,
} from './support';

const readableTokens = ({ disk }) =>
  disk
    .contents()
    .toString('latin1')
    .match(/eyJ[\w-]+\.[\w-]+\.[\w-]+/g) ?? [];
const isRefused = async ({ server }, token) =>
  (await new ApiClient(server.url, token).call('POST', '/bundles', {})).status === 401;

test("a signed-out doctor's edit is sent, and so is a shot that was still being processed", async () => {
  const ward = await openWard({ inMemory: true });
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('phone', 'colleague')];
  const chart = await addChart(phone);
  await phone.goOffline();
  await phone.engine.write.editPatient(chart.patientId, { fullName: 'Zoë Renamed' });
  const slot = phone.engine.write.reserveFile();
  await phone.engine.session.signOut();
  const details = { ...chart, kind: 'photo', phase: 'pre', capturedAt: new Date().toISOString() } as const;
  await slot.add({ details, content: Uint8Array.of(1, 2, 3), thumbnail: null });
  phone.goOnline();
  expect((await untilChart(desk, chart.patientId, holdsStored(1))).patient.fullName).toBe('Zoë Renamed');
});

test("corrections go with the rest under the next user, and the author's token then ends on both sides", async () => {
  const ward = await openWard({ inMemory: true });
  const [shared, desk] = [await ward.signedInDevice('workstation'), await ward.signedInDevice('phone', 'colleague')];
  const [wrong, right] = [await addChart(shared), await addChart(shared, { mrn: 'QC-2' })];
  await shared.untilRetired();
  await shared.goOffline();
  const [moved, deleted] = [await shoot(shared, wrong), await shoot(shared, wrong)];
  const { media } = await shared.engine.records.readChart(wrong.patientId);
  await shared.engine.write.refile([media[0]], { ...right, reason: 'Wrong chart' });
  await shared.engine.write.deleteMedia(media[1], 'Wrong patient');
  await shared.engine.session.signOut();
  const [token] = readableTokens(shared);
  shared.goOnline();
  await ward.signIn(shared, 'therapist', 'therapist');

  expect((await untilChart(desk, right.patientId, holdsStored(1))).media).toMatchObject([{ id: moved.id, ...right }]);
  await shared.untilRetired();
  const left = await untilChart(desk, wrong.patientId, ({ deletedMedia }) => deletedMedia.length === 1);
  expect(left).toMatchObject({ media: [], deletedMedia: [{ id: deleted.id }] });
  expect(bundlesOf(desk)).toEqual([]);
  expect([...shared.disk.cache.keys()].filter((name) => name.startsWith(deleted.id))).toEqual([]);
  await until(async () => !readableTokens(shared).includes(token) && (await isRefused(ward, token)));
});

test('signing out with nothing unsent erases the upload token at once, and ends it when the server answers', async () => {
  const ward = await openWard({ inMemory: true });
  const shared = await ward.signedInDevice('workstation');
  const [token] = readableTokens(shared);
  await shared.goOffline();
  await shared.engine.session.signOut();
  await until(() => readableTokens(shared).length === 0);
  expect(await isRefused(ward, token)).toBe(false);
  await shared.restart();
  shared.goOnline();
  await until(() => isRefused(ward, token));
});

test('a refused edit holds back no later edit of that patient', async () => {
  const { phone, desk, chart } = await wardWithChart();
  const refusal = { code: 'invalid_input', message: 'Not this one' };
  phone.intercept = async ({ line, request }, pass) =>
    line.startsWith('PATCH') && Buffer.from(request.body).includes('QC-9')
      ? Response.json(refusal, { status: 400 })
      : pass();
  await phone.engine.write.editPatient(chart.patientId, { mrn: 'QC-9' });
  await phone.engine.write.editPatient(chart.patientId, { fullName: 'Zoë Renamed' });
  await until(() => desk.patients[0].fullName === 'Zoë Renamed');
  expect(phone.status.outbox).toMatchObject([{ state: 'failed', problem: refusal.message }]);
});

test('a device that is over its quota gives back the space of what it has sent, and carries on', async () => {
  const { phone, desk, chart } = await wardWithChart();
  await phone.goOffline();
  for (let count = 0; count < 4; count++) await shoot(phone, chart, { side: 400 });
  phone.disk.cache.clear();
  phone.disk.quotaBytes = phone.disk.usedBytes() / 2;
  await expect(shoot(phone, chart)).rejects.toThrow('out of storage space');
  phone.goOnline();
  await phone.untilRetired();
  await shoot(phone, chart);
  await untilChart(desk, chart.patientId, holdsStored(6));
});

test("a former doctor's photos go to Needs filing, and their refused edit can be discarded", async () => {
  const ward = await openWard({ inMemory: true });
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('phone', 'colleague')];
  await phone.goOffline();
  const chart = await addChart(phone);
  const shot = await shoot(phone, chart);
  await phone.engine.write.editPatient(chart.patientId, { sex: 'X' });
  await ward.asAdmin('PATCH', `/users/${ward.staff.get('doctor').id}`, { role: 'therapist' });
  phone.goOnline();
  expect(await untilBundle(desk)).toMatchObject({
    reason: 'changed_role',
    typedPatient: { ...SAMPLE_PATIENT, sex: 'X' },
  });
  expect((await untilChart(desk, chart.patientId, holdsStored(1))).media[0].id).toBe(shot.id);
  await phone.engine.discard((await until(() => phone.status.outbox.find((item) => item.canDiscard))).id);
  await phone.untilSent();
});

test('during the first sync, a taken MRN is still refused', async () => {
  const ward = await openWard({ inMemory: true });
  const phone = await ward.signedInDevice();
  await addChart(phone);
  await phone.untilSent();
  const fresh = await ward.newDevice();
  fresh.intercept = ({ line }, pass) => (line === 'GET /sync' ? Promise.reject(new Error('Slow link')) : pass());
  await fresh.engine.session.signIn({ email: 'doctor@clinic.example', password: PASSWORD });
  await ward.asAdmin('POST', `/devices/${fresh.status.deviceId}/approve`, {});
  await until(() => fresh.status.session.phase === 'active');
  await until(() => fresh.engine.records.lookUpMrn('qc-157'));
  await expect(addChart(fresh)).rejects.toThrow('Patient already exists');
});
