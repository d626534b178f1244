import { expect, test } from 'vitest';
import { addChart, bundlesOf, holdsStored, shoot, until, untilBundle, untilChart, wardWithChart } from './support';

const MARKS = { items: [{ type: 'point' as const, x: 0.5, y: 0.5, color: '#FF3B30' }], visibleDefault: true };
const lastMedia = async ({ engine }, { patientId }) => (await engine.records.readChart(patientId)).media.at(-1);

async function revoke(ward, phone) {
  await ward.asAdmin('POST', `/devices/${phone.status.deviceId}/revoke`, {});
  phone.goOnline();
  await until(() => phone.disk.store.size === 0);
}

test('all that a revoked device had not sent waits in Needs filing, and changes no chart until a doctor files it', async () => {
  const { ward, phone, desk, chart, before } = await wardWithChart();
  await shoot(desk, chart);
  const [, second] = (await untilChart(phone, chart.patientId, holdsStored(2))).media;
  await phone.goOffline();
  const { write } = phone.engine;
  await shoot(phone, chart);
  const annotationId = await write.annotate(before, MARKS);
  await write.fileComparison(before, await lastMedia(phone, chart), {});
  const comparisonId = await write.fileComparison(before, second, { note: 'Week 6' });
  await write.logEvent({
    action: 'view',
    targetType: 'comparison',
    targetId: comparisonId,
    patientId: chart.patientId,
  });
  await write.logEvent({ action: 'view', targetType: 'media', targetId: before.id, patientId: chart.patientId });
  await write.deleteMedia(before, 'Blurred');
  await write.editPatient(chart.patientId, { fullName: 'Zoë Renamed' });
  await desk.engine.write.annotate(before, { ...MARKS, items: [] });
  await desk.untilRetired();
  const untouched = await desk.engine.records.readChart(chart.patientId);
  await revoke(ward, phone);

  const bundle = await until(() => bundlesOf(desk).find(({ heldWork }) => heldWork?.length === 4));
  expect(bundle).toMatchObject({ reason: 'revoked_device', suggestedPatientId: chart.patientId });
  expect(bundle.heldWork).toEqual(
    expect.arrayContaining([
      { kind: 'annotation', id: annotationId, note: null },
      { kind: 'comparison', id: comparisonId, note: null },
      {
        kind: 'edit',
        id: expect.any(String),
        note: expect.stringMatching(/^Delete a file\nFile: taken .*QC-157\)\nReason: Blurred$/),
      },
      { kind: 'edit', id: expect.any(String), note: 'Change the patient’s details\nName: Zoë Renamed' },
    ]),
  );
  expect(await untilChart(desk, bundle.id, holdsStored(1))).toMatchObject({
    episodes: { length: 1 },
    heldAnnotations: [{ id: annotationId, ...MARKS }],
  });
  expect(await desk.engine.records.readChart(chart.patientId)).toEqual(untouched);
  const views = (await ward.asAdmin('GET', '/audit-events?action=view')).items;
  const userId = ward.staff.get('doctor').id;
  expect(Object.fromEntries(views.map((view) => [view.targetId, view.userId]))).toEqual({
    [before.id]: userId,
    [comparisonId]: userId,
  });

  await desk.engine.write.fileBundle(bundle.id, chart.patientId);
  await desk.untilRetired();
  const filed = await untilChart(desk, chart.patientId, holdsStored(3));
  expect(new Set(filed.media.map(({ episodeId }) => episodeId))).toEqual(new Set([chart.episodeId]));
  expect(filed).toMatchObject({
    patient: { fullName: 'Zoë Sample' },
    annotations: [{ version: 1 }, { id: annotationId, version: 2, createdBy: userId, ...MARKS }],
    comparisons: [{ withdrawn: false }, { withdrawn: false }],
  });
});

test("a revoked device's edits are written down, and deleting their bundle hides none that the doctor has not seen", async () => {
  const { ward, phone, desk, chart, before } = await wardWithChart();
  const other = await addChart(phone, { mrn: 'QC-2', fullName: 'Al Example' });
  await phone.untilRetired();
  await phone.goOffline();
  const { write } = phone.engine;
  await write.editEpisode({ id: other.episodeId, ...other }, { title: 'Otoplasty' });
  await write.refile([before], { ...other, phase: 'post', reason: 'Wrong chart' });
  await write.deletePatient(other.patientId, 'Test entry');
  await write.mergePatient(other.patientId, chart.patientId, 'Duplicate');
  await write.restorePatient(other.patientId);
  await phone.engine.session.signOut();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.intercept = ({ url }, pass) => (url.includes('kind=restorePatient') ? released.then(pass) : pass());
  const wiped = revoke(ward, phone);

  const bundle = await until(() => bundlesOf(desk).find(({ heldWork }) => heldWork?.length === 4));
  expect(bundle.heldWork.map(({ note }) => note.replace(/taken [\d :-]+/, '')).sort()).toEqual([
    'Change an episode\nEpisode: Rhinoplasty\nTitle: Otoplasty',
    'Delete the patient\nReason: Test entry',
    'Merge the patient into another\nTo: Zoë Sample, MRN QC-157\nReason: Duplicate',
    'Refile\nFile: (Zoë Sample, MRN QC-157)\nTo: Al Example, MRN QC-2\nEpisode: Rhinoplasty\nPhase: post\nReason: Wrong chart',
  ]);
  await desk.goOffline();
  await desk.engine.write.deleteBundle(bundle.id, 'Read');
  release();
  await wiped;
  desk.goOnline();
  await desk.untilRetired();
  expect(bundlesOf(desk)).toMatchObject([{ id: bundle.id, heldWork: { length: 5 } }]);
  expect(desk.patients).toHaveLength(2);

  await desk.engine.write.deleteBundle(bundle.id, 'Read');
  await desk.untilRetired();
  expect(bundlesOf(desk)).toEqual([]);
});

test('a stolen device sends nothing and wipes everything', async () => {
  const { ward, phone, desk, chart } = await wardWithChart();
  await phone.goOffline();
  const { id } = await shoot(phone, chart);
  await ward.asAdmin('POST', `/devices/${phone.status.deviceId}/revoke`, { stolen: true });
  phone.goOnline();
  await until(() => phone.disk.store.size === 0);
  await expect(desk.engine.server.bytes({ path: `/media/${id}` })).rejects.toMatchObject({ status: 404 });
});

test("a deactivated doctor's photo and annotation wait in Needs filing, under their name", async () => {
  const { ward, phone, desk, chart, before } = await wardWithChart();
  const doctorId = ward.staff.get('doctor').id;
  await phone.goOffline();
  await phone.engine.write.annotate(before, MARKS);
  const { id } = await shoot(phone, chart);
  await ward.asAdmin('PATCH', `/users/${doctorId}`, { active: false });
  phone.goOnline();
  await phone.untilSent();

  expect(phone.status.session).toEqual({ phase: 'signedOut', reason: 'deactivated' });
  expect(await untilChart(desk, (await untilBundle(desk)).id, holdsStored(1))).toMatchObject({
    bundle: { reason: 'deactivated_user', heldWork: [{ kind: 'annotation' }] },
    media: [{ id, capturedBy: doctorId }],
  });
  expect(await desk.engine.records.readChart(chart.patientId)).toMatchObject({
    media: [{ id: before.id }],
    annotations: [],
  });
});

test('a photo that a since deactivated doctor had refiled never shows under the wrong patient', async () => {
  const { ward, phone, desk, chart, before } = await wardWithChart();
  await phone.goOffline();
  const { id } = await shoot(phone, chart);
  const right = await addChart(phone, { mrn: 'QC-2', fullName: 'Al Example' });
  await phone.engine.write.refile([await lastMedia(phone, chart)], { ...right, reason: 'Wrong chart' });
  await phone.engine.session.signOut();
  await ward.asAdmin('PATCH', `/users/${ward.staff.get('doctor').id}`, { active: false });
  phone.goOnline();

  const bundle = await until(() =>
    bundlesOf(desk).find(({ suggestedPatientId }) => suggestedPatientId === right.patientId),
  );
  expect((await untilChart(desk, bundle.id, holdsStored(1))).media).toMatchObject([{ id }]);
  expect((await desk.engine.records.readChart(chart.patientId)).media).toMatchObject([{ id: before.id }]);
});

test('a change of role pulls the replica afresh, and a new doctor can hand photos over', async () => {
  const { ward, desk, chart } = await wardWithChart();
  const tablet = await ward.signedInDevice('phone', 'therapist', 'therapist');
  const counts: number[] = [];
  tablet.engine.records.directory.subscribe(({ patients }) => counts.push(patients.length));
  await ward.asAdmin('PATCH', `/users/${ward.staff.get('therapist').id}`, { role: 'doctor' });
  await until(() => tablet.status.session.user.role === 'doctor' && tablet.patients.length === 1);
  expect(counts).toContain(0);

  await tablet.goOffline();
  const { id } = await shoot(tablet, chart);
  await revoke(ward, tablet);
  expect((await untilChart(desk, (await untilBundle(desk)).id, holdsStored(1))).media[0].id).toBe(id);
});

test('a doctor who becomes an admin keeps no chart on the device', async () => {
  const { ward, phone } = await wardWithChart();
  await ward.asAdmin('PATCH', `/users/${ward.staff.get('doctor').id}`, { role: 'admin' });
  await until(() => phone.status.session.phase === 'signedOut');
  expect(phone.status.session).toMatchObject({ reason: 'roleChanged' });
  expect([...phone.disk.store.keys()].filter((key) => key.startsWith('replica/'))).toEqual([]);
  expect(phone.disk.cache.size).toBe(0);
});
