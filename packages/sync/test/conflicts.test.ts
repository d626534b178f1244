import { expect, test } from 'vitest';
import { addChart, holdsStored, shoot, until, untilBundle, untilChart, wardWithChart } from './support';

test('deleting a patient or a bundle hides no photo that the doctor has not seen', async () => {
  const { phone, desk, chart } = await wardWithChart();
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

test('a shot for a merged duplicate lands with the true patient, whom an edit of the duplicate cannot rename', async () => {
  const { phone, desk, chart } = await wardWithChart();
  const duplicate = await addChart(phone, { mrn: 'QC-175' });
  await until(() => desk.patients.length === 2);
  await phone.goOffline();
  await shoot(phone, duplicate);
  await phone.engine.write.editPatient(duplicate.patientId, { fullName: 'Al Example' });
  await desk.engine.write.mergePatient(duplicate.patientId, chart.patientId, 'Mistyped MRN');
  await desk.untilSent();
  phone.goOnline();
  await untilChart(desk, chart.patientId, holdsStored(2));
  await until(() => phone.patients.length === 1 && phone.status.outbox[0]?.problem?.includes('merged'));
  expect([phone, desk].map(({ patients }) => patients[0].fullName)).toEqual(['Zoë Sample', 'Zoë Sample']);
});

test('two offline edits of one patient merge field by field, and two annotations both become versions', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  for (const [device, edit] of [
    [phone, { fullName: 'Zoë Renamed' }],
    [desk, { sex: 'X' }],
  ] as const) {
    await device.goOffline();
    await device.engine.write.editPatient(chart.patientId, edit);
    await device.engine.write.annotate(before, { items: [], visibleDefault: true });
  }
  for (const device of [phone, desk]) device.goOnline();
  await Promise.all([phone.untilRetired(), desk.untilRetired()]);
  for (const device of [phone, desk]) {
    const merged = await untilChart(device, chart.patientId, ({ annotations }) => annotations.length === 2);
    expect(merged).toMatchObject({
      patient: { fullName: 'Zoë Renamed', sex: 'X' },
      annotations: [{ version: 1 }, { version: 2 }],
    });
  }
});

test('a queued comparison whose photo was refiled meanwhile is kept, withdrawn', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  await phone.goOffline();
  await shoot(phone, chart);
  const [, after] = (await phone.engine.records.readChart(chart.patientId)).media;
  await phone.engine.write.fileComparison(before, after, { note: 'Week 6' });
  await desk.engine.write.refile([before], { ...(await addChart(desk, { mrn: 'QC-2' })), reason: 'Wrong chart' });
  await desk.untilSent();
  phone.goOnline();
  const { comparisons } = await untilChart(desk, chart.patientId, (shown) => shown.comparisons.length > 0);
  expect(comparisons).toMatchObject([{ note: 'Week 6', withdrawn: true }]);
});

test('photos pass a refused patient, and wait in Needs filing', async () => {
  const { ward, phone, desk } = await wardWithChart();
  ward.server.failWhen(({ method, url }) => method === 'POST' && url === '/patients' && 422);
  const { id } = await shoot(phone, await addChart(phone, { mrn: 'QC-2' }));
  const bundle = await untilBundle(desk);
  expect(bundle.reason).toBe('unknown_patient');
  expect((await untilChart(desk, bundle.id, holdsStored(1))).media[0].id).toBe(id);
  expect(phone.status.outbox[0]).toMatchObject({ label: 'New patient', state: 'failed' });
});
