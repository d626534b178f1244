import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { RECORD_TYPES } from '@clinic-photos/domain';
import { expect, onTestFinished, test } from 'vitest';
import { addChart, addMedia, createWorld, newPatient, refusal } from './fixtures';

async function clinicWithBackup() {
  const world = await createWorld({ embedded: true });
  const { api, server, clinic } = world;
  onTestFinished(() => server.stop());
  const therapist = await clinic.addTherapist();
  const [first, second] = [await addChart(api), await addChart(api)];
  const photo = await addMedia(api, first);
  const { data } = server.storage;
  await server.restart(() => cp(data, `${data}-copy`, { recursive: true }));

  /** Each device pulls what is about to be lost, and can then send it back. */
  async function putBack(...devices) {
    const pulled = await Promise.all(devices.map((device) => device.get('/sync')));
    await server.restart(() => rm(data, { recursive: true }).then(() => cp(`${data}-copy`, data, { recursive: true })));
    return pulled.map(({ cursor, changes }, at) => {
      changes.sort((a, b) => RECORD_TYPES.indexOf(a.type) - RECORD_TYPES.indexOf(b.type));
      const resend = (sent = changes) => devices[at].call('POST', '/sync/recover', { cursor, changes: sent });
      return { cursor, resend, recordOf: (id) => changes.find(({ record }) => record.id === id).record };
    });
  }
  const openConflicts = async () => (await api.get('/conflicts')).items.filter(({ status }) => status === 'open');
  return { ...world, therapist: therapist.api, first, second, photo, putBack, openConflicts };
}

test('lost edits merge field by field with what was made since, however many devices resend them', async () => {
  const { api, therapist, first, second, photo, putBack, openConflicts } = await clinicWithBackup();
  const path = `/patients/${first.patientId}`;
  const marks = (...notes) =>
    notes.map((text, at) => ({ type: 'point', x: text.length / 10, y: at, text, color: 'red' }));
  await api.patch(path, { dob: '1981-01-01', diagnosisTitle: 'Lost' });
  await api.post('/annotations', { id: randomUUID(), mediaId: photo.id, items: marks('Lost'), visibleDefault: true });
  await api.post('/media/refile', { mediaIds: [photo.id], ...second, reason: 'Wrong chart' });
  const devices = await putBack(therapist, api);
  await api.patch(path, { fullName: 'Renamed Since', diagnosisTitle: 'Since' });
  await api.post('/annotations', { id: randomUUID(), mediaId: photo.id, items: marks('Since'), visibleDefault: true });
  for (const { resend } of [...devices, ...devices]) expect((await resend()).status).toBe(200);

  expect(await api.get(path)).toMatchObject({ dob: '1981-01-01', fullName: 'Renamed Since', diagnosisTitle: 'Since' });
  expect(await openConflicts()).toMatchObject([{ current: { text: 'Since' }, proposed: { text: 'Lost' } }]);
  expect(await api.get(`/media/${photo.id}`)).toMatchObject({ ...second, patientChanges: [{ reason: 'Wrong chart' }] });
  const [latest] = (await api.get(`/annotations?mediaId=${photo.id}`)).items.sort((a, b) => b.version - a.version);
  expect(latest).toMatchObject({ version: 3, items: [{ text: 'Since' }, { text: 'Lost' }] });
});

test("a therapist's device changes nothing that it cannot prove, and its merges and deletions wait for a doctor", async () => {
  const { api, doctor, therapist, first, second, photo, putBack, openConflicts } = await clinicWithBackup();
  const { id: annotationId } = await api.post('/annotations', {
    id: randomUUID(),
    mediaId: photo.id,
    items: [],
    visibleDefault: true,
  });
  await api.post(`/media/${photo.id}/delete`, { reason: 'Blurred' });
  await api.post(`/patients/${second.patientId}/merge`, { intoPatientId: first.patientId, reason: 'Twice' });
  const [{ resend, recordOf }] = await putBack(therapist);
  const later = await api.post('/patients', newPatient());

  const stamp = { clinicId: later.clinicId, seq: 1, changedAt: '2999-01-01T00:00:00.000Z' };
  await resend([
    { type: 'patient', record: { ...recordOf(first.patientId), ...stamp, fullName: 'Forged', dob: 'soon' } },
    { type: 'patient', record: { ...later, ...stamp, deleted: true, deleteReason: 'Forged' } },
    { type: 'patientAlias', record: { ...stamp, id: later.id, patientId: first.patientId } },
    { type: 'annotation', record: { ...recordOf(annotationId), id: randomUUID(), createdBy: doctor.user.id } },
  ]);
  expect(await api.get(`/patients/${later.id}`)).toEqual(later);
  expect((await api.get(`/patients/${first.patientId}`)).fullName).toBe('Sample Patient');
  expect((await api.get(`/annotations?mediaId=${photo.id}`)).items).toEqual([]);
  expect((await openConflicts()).map(({ label }) => label).sort()).toEqual(['Deletion', 'Merge', 'Name']);
  for (const { id } of await openConflicts()) await api.post(`/conflicts/${id}/settle`, { keep: 'current' });

  await resend();
  const state = async () => [
    (await api.get(`/media/${photo.id}`)).deleted,
    (await api.get(`/patients/${second.patientId}`)).id,
  ];
  expect(await state()).toEqual([false, second.patientId]);
  expect((await api.get(`/annotations?mediaId=${photo.id}`)).items).toMatchObject([{ id: annotationId }]);
  for (const { id } of await openConflicts()) await api.post(`/conflicts/${id}/settle`, { keep: 'proposed' });
  expect(await state()).toEqual([true, first.patientId]);
});

test('a cursor recovers only for its own device, and only until that follows the restored server', async () => {
  const { api, therapist, putBack } = await clinicWithBackup();
  await addChart(api);
  const [doctors, own] = await putBack(api, therapist);
  expect(await therapist.call('POST', '/sync/recover', { cursor: doctors.cursor, changes: [] })).toMatchObject(
    refusal(403, 'forbidden'),
  );
  expect((await own.resend()).status).toBe(200);
  await therapist.get(`/sync?since=${(await therapist.get('/sync')).cursor}`);
  expect(await own.resend()).toMatchObject(refusal(409, 'nothing_lost'));
  expect((await doctors.resend()).status).toBe(200);
});

test("what release 0.1.0 held has no proof: its doctor's own work comes back, and an old version raises no conflict", async () => {
  const { api, first, putBack, openConflicts } = await clinicWithBackup();
  const lost = await addChart(api);
  const shot = await addMedia(api, lost);
  const [{ resend, recordOf }] = await putBack(api);
  const stripped = (type, id) => ({ type, record: { ...recordOf(id), proof: undefined, edits: undefined } });
  await api.patch(`/episodes/${first.episodeId}`, { title: 'Renamed' });
  const { body } = await resend([
    stripped('patient', lost.patientId),
    stripped('episode', first.episodeId),
    stripped('episode', lost.episodeId),
    stripped('media', shot.id),
  ]);
  expect(body.missingFiles).toEqual([shot.id]);
  expect(await api.get(`/media/${shot.id}`)).toMatchObject({ ...lost, recovered: true });
  expect(await openConflicts()).toEqual([]);
});

test('someone who is invited again is in Staff once, whether a device gives their account back before or after', async () => {
  const { api, admin, anonymous, clinic, putBack } = await clinicWithBackup();
  const [early, late] = [await clinic.addAccount('doctor'), await clinic.addAccount('doctor')];
  const [{ resend }] = await putBack(api);
  const invite = ({ email }) => admin.post('/users', { email, displayName: 'Invited Again', role: 'doctor' });
  await invite(early);
  await resend();
  const { id, inviteCode: code } = await invite(late);
  expect(id).toBe(late.id);
  await anonymous.post('/auth/accept-invite', { code, password: late.password });

  const staff = (await admin.get('/users')).items;
  expect(staff.map(({ active }) => active)).toEqual(Array(5).fill(true));
  const known = (await api.get('/sync')).changes.map(({ record }) => record.id);
  expect(known, 'old work keeps its author').toContain(early.id);
});

test('a resent record is held to the limits of a new one, and a bad one holds back no other', async () => {
  const { api, first, photo, putBack } = await clinicWithBackup();
  const lost = await addMedia(api, first);
  const [{ resend, recordOf }] = await putBack(api);
  const spoilt = [{ id: 'any' }, { bytes: 1e12 }, { capturedAt: '/../../../' }].map((fields) => ({
    ...recordOf(lost.id),
    id: randomUUID(),
    ...fields,
  }));
  const answer = await resend([...spoilt, recordOf(lost.id)].map((record) => ({ type: 'media', record })));
  expect(answer.body).toEqual({ missingFiles: [lost.id] });
  expect((await api.get('/media')).items.map(({ id }) => id).sort()).toEqual([photo.id, lost.id].sort());
});
