import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { isLost } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { indexPatient } from '../../../apps/server/src/features/charts/patients/store';
import { saveRecord } from '../../../apps/server/src/storage/records/store';
import { addChart, holdsStored, PASSWORD, sha256, shoot, until, untilChart, wardWithChart } from './support';

/** Copies the server's data folder, and returns a function that puts the copy back. */
async function copyData({ server }) {
  const { data } = server.storage;
  await server.restart(() => cp(data, `${data}-copy`, { recursive: true }));
  return () =>
    server.restart(() => rm(data, { recursive: true }).then(() => cp(`${data}-copy`, data, { recursive: true })));
}

async function expectOnServer(ward, { id, content }) {
  const reader = await ward.signedInDevice('phone', 'colleague');
  const read = () => reader.engine.server.bytes({ path: `/media/${id}/content` }).catch(() => null);
  expect(sha256(await until(read))).toBe(sha256(content));
}

test('a server put back to an older copy regains its records and files, though its sequence has moved on', async () => {
  const { ward, phone, desk, before } = await wardWithChart({ embedded: true });
  const putBack = await copyData(ward);
  await desk.goOffline();
  const lost = await addChart(phone, { mrn: 'LOST-1' });
  const shot = await shoot(phone, lost);
  await phone.engine.write.deleteMedia(before, 'Blurred');
  await phone.untilRetired();
  await phone.goOffline();
  const queued = await shoot(phone, lost);

  await putBack();
  desk.goOnline();
  for (let count = 0; count < 8; count++) await addChart(desk, { mrn: `NEW-${count}` });
  await desk.untilSent();
  phone.goOnline();

  const { media } = await untilChart(desk, lost.patientId, holdsStored(2));
  expect(media).toMatchObject([
    { id: shot.id, recovered: true, capturedBy: ward.staff.get('doctor').id },
    { id: queued.id },
  ]);
  expect(sha256(await desk.engine.files.read(media[0], 'content'))).toBe(sha256(shot.content));
  await untilChart(desk, before.patientId, (chart) => chart.deletedMedia.length === 1);
  await until(() => phone.patients.length === 10);
});

test('a restarted workstation lists a large clinic from its roster, and gives it back to a server that lost it', async () => {
  const { ward, phone, desk } = await wardWithChart({ embedded: true });
  await phone.engine.stop();
  const putBack = await copyData(ward);
  await desk.goOffline();
  const author = {
    clinicId: desk.status.session.user.clinicId,
    userId: desk.status.session.user.id,
    deviceId: desk.status.deviceId,
  };
  await ward.server.services.writer.write(author, async (write) => {
    for (let count = 0; count < 2100; count++) {
      const patient = { ...desk.patients[0], id: randomUUID(), mrn: `R-${count}`, fullName: `Sample ${count}` };
      await indexPatient(write, patient);
      await saveRecord(write, 'patient', patient);
    }
  });
  desk.goOnline();
  await until(() => desk.disk.store.has('replica/roster/columns'));
  await desk.engine.write.editPatient(desk.engine.records.findByMrn('r-7').id, { fullName: 'Aaron Renamed' });
  await desk.untilRetired();
  const listed = desk.patients;
  expect(listed).toHaveLength(2101);

  await desk.goOffline();
  await desk.restart();
  await desk.engine.session.unlock(PASSWORD);
  expect(desk.patients).toEqual(listed);

  await putBack();
  desk.goOnline();
  const reader = await ward.signedInDevice('phone', 'colleague');
  await until(() => reader.patients.length === listed.length);
  expect(reader.patients.map(({ fullName }) => fullName)).toEqual(listed.map(({ fullName }) => fullName));
});

test('a crash between resending a record and queueing its file loses nothing, though the record got its old number', async () => {
  const { ward, phone, desk, chart } = await wardWithChart({ embedded: true });
  const putBack = await copyData(ward);
  await desk.goOffline();
  const shot = await shoot(phone, chart);
  await phone.untilRetired();
  const { seq } = (await phone.engine.records.readChart(chart.patientId)).media[1];
  await phone.goOffline();
  await putBack();

  desk.goOnline();
  const head = async () => (await desk.engine.server.json({ path: '/sync' }, { parse: (page) => page })).head;
  while ((await head()) < seq - 1) {
    await desk.engine.write.editEpisode((await desk.engine.records.readChart(chart.patientId)).episodes[0], {
      title: randomUUID(),
    });
    await desk.untilSent();
  }
  let recovered;
  phone.intercept = async ({ line }, pass) => {
    if (recovered) throw new Error('The app has died');
    const reply = await pass();
    if (line !== 'POST /sync/recover') return reply;
    recovered = true;
    throw new Error('The app has died');
  };
  phone.goOnline();
  const { media } = await untilChart(desk, chart.patientId, (shown) => shown.media.length === 2);
  expect(media[1]).toMatchObject({ seq, uploadState: 'queued' });
  await phone.engine.stop();
  phone.intercept = null;
  await phone.start();
  await expectOnServer(ward, shot);
});

test('a file that a full device gave up and the server then lost says so, and can be taken off the list', async () => {
  const { ward, phone, desk, chart } = await wardWithChart({ embedded: true });
  const putBack = await copyData(ward);
  await Promise.all([phone.goOffline(), desk.goOffline()]);
  const { id } = await shoot(phone, chart);
  phone.disk.full = true;
  phone.goOnline();
  await until(() => !phone.disk.store.has(`outbox/payload/${id}.content.0`));
  await putBack();
  phone.disk.full = false;
  await phone.restart();
  expect(await until(() => phone.status.outbox.find(({ canDiscard }) => canDiscard))).toMatchObject({
    id,
    problem: expect.stringContaining('The server has lost this file'),
  });
});

test("a signed-out doctor's photo that the server took and then lost is sent again under the next user", async () => {
  const { ward, phone, desk, chart } = await wardWithChart({ embedded: true });
  await ward.signedInDevice('phone', 'therapist', 'therapist');
  const putBack = await copyData(ward);
  await Promise.all([phone.goOffline(), desk.goOffline()]);
  const shot = await shoot(phone, chart);
  await phone.engine.session.signOut();
  phone.intercept = ({ line }, pass) => (line === 'POST /auth/end-session' ? Promise.reject(new Error('Cut')) : pass());
  phone.goOnline();
  await phone.untilSent();
  await putBack();

  let isAsked = false;
  phone.intercept = ({ line }, pass) => pass().finally(() => (isAsked ||= line === 'POST /auth/end-session'));
  await phone.restart();
  await until(() => isAsked);
  await ward.signIn(phone, 'therapist', 'therapist');
  await expectOnServer(ward, shot);
});

test('a damaged chart on the device keeps no other from being resent', async () => {
  const { ward, phone, desk, chart } = await wardWithChart({ embedded: true });
  const putBack = await copyData(ward);
  await desk.goOffline();
  const shot = await shoot(phone, await addChart(phone, { mrn: 'LOST-1' }));
  await phone.untilRetired();
  await phone.goOffline();
  phone.disk.store.get(`replica/chart/${chart.patientId}`)[20] ^= 1;
  await putBack();
  phone.goOnline();
  await expectOnServer(ward, shot);
});

test('what the server acknowledged and then lost is sent again, though it was never pulled', async () => {
  const { ward, phone, desk } = await wardWithChart({ embedded: true });
  const putBack = await copyData(ward);
  await Promise.all([phone.goOffline(), desk.goOffline()]);
  phone.intercept = ({ line }, pass) => (line === 'GET /sync' ? Promise.reject(new Error('Slow link')) : pass());
  const shot = await shoot(phone, await addChart(phone, { mrn: 'LOST-1' }));
  phone.goOnline();
  await phone.untilSent();
  await putBack();
  phone.intercept = null;
  await phone.restart();
  await expectOnServer(ward, shot);
});

test('a photo whose original no device holds is lost, and shows the best copy until the original comes back', async () => {
  const { ward, phone, desk, chart } = await wardWithChart({ embedded: true });
  const putBack = await copyData(ward);
  const shot = await shoot(phone, chart);
  const [, seen] = (await untilChart(desk, chart.patientId, holdsStored(2))).media;
  // As a screen does, and without waiting for it to be fetched ahead.
  await desk.engine.files.read(seen, 'thumbnail');
  const preview = await desk.engine.files.read(seen, 'preview');
  await phone.untilRetired();
  await phone.goOffline();
  await putBack();

  const reader = await ward.signedInDevice('workstation', 'colleague');
  const [, lost] = (await untilChart(reader, chart.patientId, ({ media }) => media[1]?.hasThumbnail)).media;
  expect(isLost(lost)).toBe(true);
  expect(sha256(await reader.engine.files.read(lost, 'preview'))).toBe(sha256(preview));
  expect(await ward.asAdmin('GET', `/evidence?patientId=${chart.patientId}`)).toMatchObject({
    lostFiles: 1,
    awaitedFiles: 0,
  });
  phone.goOnline();
  await expectOnServer(ward, shot);
});
