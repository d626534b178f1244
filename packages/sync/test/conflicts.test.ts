import { cp, rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { addChart, holdsStored, openWard, sha256, shoot, until, untilChart } from './support';

const bundlesOf = (device) => device.engine.records.directory.getState().bundles;
const untilBundle = (device) => until(() => bundlesOf(device)[0]);

async function wardWithChart(options = {}) {
  const ward = await openWard(options);
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('phone', 'colleague')];
  const chart = await addChart(phone);
  await shoot(phone, chart);
  const [before] = (await untilChart(desk, chart.patientId, holdsStored(1))).media;
  return { ward, phone, desk, chart, before };
}

test("a revoked device's photo waits in Needs filing, its edit is dropped, and filing returns it to its episode", async () => {
  const { ward, phone, desk, chart, before } = await wardWithChart({ inMemory: true });
  await phone.goOffline();
  await phone.engine.write.deleteMedia(before, 'Blurred');
  await shoot(phone, chart);
  await phone.engine.write.fileComparison(before, (await phone.engine.records.readChart(chart.patientId)).media[0], {});
  await phone.engine.write.logEvent({
    action: 'view',
    targetType: 'media',
    targetId: before.id,
    patientId: chart.patientId,
  });
  await ward.asAdmin('POST', `/devices/${phone.status.deviceId}/revoke`, {});
  phone.goOnline();
  await until(() => phone.disk.store.size === 0);

  const bundle = await untilBundle(desk);
  expect(bundle).toMatchObject({ reason: 'revoked_device', suggestedPatientId: chart.patientId });
  expect((await untilChart(desk, bundle.id, holdsStored(1))).episodes).toHaveLength(1);
  await desk.engine.write.fileBundle(bundle.id, chart.patientId);
  await desk.untilSent();
  const filed = await untilChart(await ward.signedInDevice(), chart.patientId, holdsStored(2));
  expect(filed.media.map(({ episodeId }) => episodeId)).toEqual([chart.episodeId, chart.episodeId]);
  expect(filed.comparisons).toMatchObject([{ withdrawn: false }]);
});

test('a stolen device sends nothing and wipes everything', async () => {
  const { ward, phone, desk, chart } = await wardWithChart({ inMemory: true });
  await phone.goOffline();
  const { id } = await shoot(phone, chart);
  await ward.asAdmin('POST', `/devices/${phone.status.deviceId}/revoke`, { stolen: true });
  phone.goOnline();
  await until(() => phone.disk.store.size === 0);
  await expect(desk.engine.server.bytes({ path: `/media/${id}` })).rejects.toMatchObject({ status: 404 });
});

test('deleting a patient or a bundle hides no photo that the doctor has not seen', async () => {
  const { phone, desk, chart } = await wardWithChart({ inMemory: true });
  await desk.goOffline();
  await desk.engine.write.deletePatient(chart.patientId, 'Entered by mistake');
  const unseen = await shoot(phone, chart);
  await phone.untilSent();
  desk.goOnline();
  const bundle = await untilBundle(desk);
  expect((await untilChart(desk, bundle.id, holdsStored(1))).media[0].id).toBe(unseen.id);

  await desk.engine.write.deleteBundle(bundle.id, 'Not wanted');
  await untilChart(phone, bundle.id, (shown) => shown.bundle?.status === 'deleted');
  const late = await shoot(phone, { ...chart, patientId: bundle.id });
  await untilChart(desk, bundle.id, (shown) => shown.bundle.status === 'open' && shown.media[0]?.id === late.id);
});

test('a shot for a merged duplicate lands with the true patient', async () => {
  const { phone, desk, chart } = await wardWithChart({ inMemory: true });
  const duplicate = await addChart(phone, { mrn: 'QC-175' });
  await until(() => desk.patients.length === 2);
  await phone.goOffline();
  await shoot(phone, duplicate);
  await desk.engine.write.mergePatient(duplicate.patientId, chart.patientId, 'Mistyped MRN');
  await desk.untilSent();
  phone.goOnline();
  await untilChart(desk, chart.patientId, holdsStored(2));
  await until(() => phone.patients.length === 1);
});

test('a server put back to an older copy regains its records and files, though its sequence has moved on', async () => {
  const { ward, phone, desk, before } = await wardWithChart({ embedded: true });
  const dataDir = ward.server.storage.data;
  await ward.server.restart(() => cp(dataDir, `${dataDir}-copy`, { recursive: true }));
  await desk.goOffline();
  const lost = await addChart(phone, { mrn: 'LOST-1' });
  const shot = await shoot(phone, lost);
  await phone.engine.write.deleteMedia(before, 'Blurred');
  await until(() => ![...phone.disk.store.keys()].some((key) => key.startsWith('outbox/item')));
  await phone.goOffline();
  const queued = await shoot(phone, lost);

  await ward.server.restart(() =>
    rm(dataDir, { recursive: true }).then(() => cp(`${dataDir}-copy`, dataDir, { recursive: true })),
  );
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
