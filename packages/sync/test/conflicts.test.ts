import { originsOf } from '@clinic-photos/domain';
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

test("two offline saves in a row keep a colleague's note, under the colleague's name", async () => {
  const { ward, phone, desk, chart, before } = await wardWithChart();
  const save = ({ engine }, ...notes) => {
    const items = notes.map((text, at) => ({ type: 'point', x: at / 10, y: 0.5, text, color: 'red' }));
    return engine.write.annotate(before, { items, visibleDefault: true });
  };
  await save(phone, 'Inject');
  await untilChart(desk, chart.patientId, ({ annotations }) => annotations.length === 1);
  await phone.goOffline();
  await save(phone, 'Inject', 'Second');
  await save(phone, 'Inject', 'Second', 'Third');
  await save(desk, 'Do not treat');
  await desk.untilSent();
  phone.goOnline();
  await phone.untilRetired();
  const { annotations, conflicts } = await phone.engine.records.readChart(chart.patientId);
  const latest = annotations.at(-1);
  expect(latest.items.map(({ text }) => text)).toEqual(['Do not treat', 'Second', 'Third']);
  expect(originsOf(latest, annotations)[0].createdBy).toBe(ward.staff.get('colleague').id);
  expect(conflicts).toEqual([]);
});

test('an offline diagnosis meets a later one as a conflict, also through a merged duplicate', async () => {
  const { phone, desk, chart } = await wardWithChart();
  const duplicate = await addChart(phone, { mrn: 'QC-175' });
  await until(() => desk.patients.length === 2);
  await phone.goOffline();
  await phone.engine.write.editPatient(duplicate.patientId, { diagnosisTitle: 'Scar?' });
  await desk.engine.write.mergePatient(duplicate.patientId, chart.patientId, 'Mistyped MRN');
  await desk.engine.write.editPatient(chart.patientId, { diagnosisTitle: 'Keloid' });
  await desk.untilSent();
  phone.goOnline();
  const { patient, conflicts, merges } = await untilChart(desk, chart.patientId, (shown) => shown.conflicts.length > 0);
  expect([patient.diagnosisTitle, conflicts[0].proposed.text]).toEqual(['Keloid', 'Scar?']);
  expect(desk.engine.records.findByMrn('qc-175').id).toBe(chart.patientId);

  await desk.goOffline();
  await desk.engine.write.run('settleConflict', { keep: 'proposed' }, conflicts[0]);
  await desk.engine.write.run('undoMerge', { reason: 'Two people' }, merges[0]);
  const shown = async ({ engine }) => {
    const own = await engine.records.readChart(duplicate.patientId);
    const kept = await engine.records.readChart(chart.patientId);
    return [
      own.patient.mrn,
      own.episodes.length,
      kept.patient.diagnosisTitle,
      kept.episodes.length,
      kept.conflicts.length,
    ];
  };
  expect(await shown(desk)).toEqual(['QC-175', 1, 'Scar?', 1, 0]);
  desk.goOnline();
  await expect.poll(() => shown(phone)).toEqual(await shown(desk));
});

test('a queued patient is judged after their corrections: a twin first typed as her brother gets her own chart', async () => {
  const { phone, desk } = await wardWithChart();
  await phone.goOffline();
  const brother = await addChart(desk, { mrn: 'TWIN-1' });
  await desk.untilSent();
  const twin = await addChart(phone, { mrn: 'TWIN-1' });
  await phone.engine.write.editPatient(twin.patientId, { mrn: 'TWIN-3', fullName: 'Ada Sample' });
  await phone.engine.write.editPatient(twin.patientId, { mrn: 'TWIN-2' });
  await shoot(phone, twin);
  phone.goOnline();
  const { patient } = await untilChart(desk, twin.patientId, holdsStored(1));
  expect(patient).toMatchObject({ id: twin.patientId, mrn: 'TWIN-2', fullName: 'Ada Sample' });
  expect((await desk.engine.records.readChart(brother.patientId)).media).toEqual([]);
  expect(desk.engine.records.directory.getState()).toMatchObject({ bundles: [], conflicts: [] });
});

test('only a refused MRN waits, and nothing is queued for a patient who is known to be deleted', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  await phone.goOffline();
  const other = await addChart(desk, { mrn: 'QC-2' });
  await desk.engine.write.deletePatient(other.patientId, 'Test entry');
  await desk.untilSent();
  await phone.engine.write.editPatient(chart.patientId, { mrn: 'QC-2', diagnosisTitle: 'Keloid' });
  phone.goOnline();
  await untilChart(desk, chart.patientId, ({ patient }) => patient.diagnosisTitle === 'Keloid');
  await expect
    .poll(() => phone.status.outbox)
    .toMatchObject([{ state: 'failed', label: 'Patient edit: MRN', mrn: 'QC-2' }]);

  const { write } = desk.engine;
  await expect(write.mergePatient(chart.patientId, other.patientId, 'Twice')).rejects.toThrow('has been deleted');
  await expect(write.refile([before], { ...other, reason: 'Wrong chart' })).rejects.toThrow('has been deleted');
});
