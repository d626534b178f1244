import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { addChart, addMedia, newMedia, newPatient, refusal, useWorld } from './fixtures';

const world = useWorld();
let colleague;
beforeAll(async () => void (colleague = await world.clinic.addDoctor('Colleague')));

const EARLIER = '2025-03-01T08:00:00.000Z';
const conflictsOf = async (patientId) => (await world.api.get(`/conflicts?patientId=${patientId}`)).items;
const settle = ({ id }, keep) => world.api.call('POST', `/conflicts/${id}/settle`, { keep });
const eventsOf = async (patientId, action) =>
  (await world.admin.get(`/audit-events?patientId=${patientId}&action=${action}`)).items;
const point = (x, text) => ({ type: 'point', x, y: 0.5, color: 'red', text });
const annotate = (api, mediaId, baseVersion, items, more = {}) =>
  api.post('/annotations', { id: randomUUID(), mediaId, baseVersion, items, visibleDefault: true, ...more });
const versionsOf = async (mediaId) =>
  (await world.api.get(`/annotations?mediaId=${mediaId}`)).items.sort((a, b) => a.version - b.version);

test('an edit made on a stale view keeps the current value, applies the rest, and opens a conflict', async () => {
  const { api } = world;
  const { patientId } = await addChart(api);
  const path = `/patients/${patientId}`;
  await colleague.api.patch(path, { diagnosisCode: 'EE60', diagnosisTitle: 'Keloid' });
  const seen = { diagnosisCode: null, diagnosisTitle: null, sex: 'F' };
  const stale = { changeId: randomUUID(), diagnosisTitle: 'Scar?', sex: 'X', seen, madeAt: EARLIER };
  await api.patch(path, stale);
  expect(await api.patch(path, stale)).toMatchObject({ diagnosisTitle: 'Keloid', sex: 'X' });

  const conflicts = await conflictsOf(patientId);
  expect(conflicts).toMatchObject([
    {
      label: 'Diagnosis',
      status: 'open',
      current: { text: 'Keloid (EE60)', by: colleague.user.id },
      proposed: { text: 'Scar?', by: world.doctor.user.id, at: EARLIER },
    },
  ]);
  await settle(conflicts[0], 'proposed');
  expect(await api.get(path)).toMatchObject({ diagnosisCode: null, diagnosisTitle: 'Scar?' });
  expect(await settle(conflicts[0], 'current')).toMatchObject(refusal(409, 'already_settled'));
});

test('choosing a side of an old conflict does not overwrite a later value', async () => {
  const { api } = world;
  const { patientId, episodeId } = await addChart(api);
  await api.patch(`/episodes/${episodeId}`, { title: 'Otoplasty', seen: { title: 'Something else' } });
  await colleague.api.patch(`/episodes/${episodeId}`, { title: 'Septoplasty' });
  await settle((await conflictsOf(patientId))[0], 'proposed');
  expect((await api.get(`/episodes/${episodeId}`)).title).toBe('Septoplasty');
  expect((await conflictsOf(patientId)).filter(({ status }) => status === 'open')).toMatchObject([
    { current: { text: 'Septoplasty' }, proposed: { text: 'Otoplasty' } },
  ]);
});

test('saves from one base are merged mark by mark, and each stays as it was made', async () => {
  const { api } = world;
  const chart = await addChart(api);
  const { id } = await addMedia(api, chart);
  await annotate(api, id, 0, [point(0.1, 'Inject'), point(0.2, 'Two'), point(0.3, 'Three')]);
  await annotate(colleague.api, id, 1, [point(0.1, 'Do not treat'), point(0.2, 'Theirs'), point(0.3, 'Three')]);
  const mine = [point(0.1, 'Inject'), point(0.2, 'Mine'), point(0.9, 'New')];
  await annotate(api, id, 1, [mine[0], mine[1], point(0.3, 'Three'), mine[2]], { madeAt: EARLIER });

  const notes = async () => (await versionsOf(id)).map(({ items }) => items.map(({ text }) => text).join());
  expect((await notes()).slice(2)).toEqual(['Inject,Mine,Three,New', 'Do not treat,Theirs,Three,New']);
  const [conflict] = await conflictsOf(chart.patientId);
  expect(conflict).toMatchObject({
    current: { text: '“Theirs”', by: colleague.user.id },
    proposed: { text: '“Mine”' },
  });
  expect((await eventsOf(chart.patientId, 'annotate'))[0]).toMatchObject({ at: EARLIER });
  await settle(conflict, 'proposed');
  expect((await notes()).at(-1)).toBe('Do not treat,Mine,Three,New');
});

test('a deletion or a refile made on a stale view of the patient is a conflict', async () => {
  const { api } = world;
  const [wrong, right, third] = [await addChart(api), await addChart(api), await addChart(api)];
  const { id } = await addMedia(api, wrong);
  await colleague.api.post('/media/refile', { mediaIds: [id], ...right, reason: 'Wrong chart' });
  const seen = { patientId: wrong.patientId };
  await api.post(`/media/${id}/delete`, { reason: 'Not this patient', seen });
  await api.post('/media/refile', { mediaIds: [id], ...third, reason: 'Theirs', seen });
  expect(await api.get(`/media/${id}`)).toMatchObject({ ...right, deleted: false });

  const conflicts = await conflictsOf(right.patientId);
  await settle(
    conflicts.find(({ proposed }) => proposed.values.patientId),
    'proposed',
  );
  expect(await api.get(`/media/${id}`)).toMatchObject({ ...third, deleted: false });
  expect(await conflictsOf(third.patientId)).toHaveLength(2);
});

test('a deleted photo is brought back, and the log tells an admin which, why and when', async () => {
  const { api } = world;
  const chart = await addChart(api);
  const { id, capturedAt } = await addMedia(api, chart);
  const deletion = { changeId: randomUUID(), reason: 'Blurred', madeAt: EARLIER };
  await api.post(`/media/${id}/delete`, deletion);
  await api.post(`/media/${id}/restore`);
  expect(await api.post(`/media/${id}/delete`, deletion)).toMatchObject({ deleted: false, deleteReason: null });
  expect((await api.get(`/patients/${chart.patientId}`)).lastMediaAt).toBe(capturedAt);
  const [event] = await eventsOf(chart.patientId, 'delete');
  expect(event).toMatchObject({ targetId: id, capturedAt, reason: 'Blurred', at: EARLIER });
  expect(event.receivedAt > EARLIER).toBe(true);
  expect(await eventsOf(chart.patientId, 'restore')).toHaveLength(1);
});

test('a merge fills empty fields, asks about the rest, keeps the old MRN, and can be undone', async () => {
  const { api } = world;
  const kept = await addChart(api, { mrn: 'KEPT-1', sex: 'unknown' });
  const details = { mrn: 'KEPT-l', dob: '1980-02-28', diagnosisTitle: 'Keloid' };
  const duplicate = await addChart(api, details);
  const [own, before, after] = [
    await addMedia(api, kept),
    await addMedia(api, duplicate),
    await addMedia(api, duplicate),
  ];
  await annotate(api, before.id, 0, [point(0.1, 'One')]);
  const pair = { id: randomUUID(), episodeId: duplicate.episodeId, beforeMediaId: before.id, afterMediaId: after.id };
  await api.post('/comparisons', pair);

  const merged = await api.post(`/patients/${duplicate.patientId}/merge`, {
    intoPatientId: kept.patientId,
    reason: 'Typo',
  });
  expect(merged).toMatchObject({
    id: kept.patientId,
    mrn: 'KEPT-1',
    sex: 'F',
    diagnosisTitle: 'Keloid',
    dob: '1980-02-29',
  });
  expect(await conflictsOf(kept.patientId)).toMatchObject([{ label: 'DOB', proposed: { text: '1980-02-28' } }]);
  expect((await eventsOf(kept.patientId, 'merge'))[0].reason).toBe('Typo');
  expect((await api.get('/patients?mrn=kept-l')).items).toMatchObject([{ id: kept.patientId }]);
  expect(await world.admin.get('/evidence?mrn=KEPT-L')).toMatchObject({ patientId: kept.patientId, files: 3 });
  expect(await api.call('POST', '/patients', newPatient(details))).toMatchObject(refusal(409, 'duplicate_mrn'));

  const { patientId } = await api.post(`/patients/${duplicate.patientId}/unmerge`, { reason: 'Two people' });
  expect((await api.get('/patients?mrn=kept-l')).items).toMatchObject([{ id: patientId, ...details }]);
  expect(await api.get(`/patients/${kept.patientId}`)).toMatchObject({ sex: 'unknown', diagnosisTitle: null });
  expect(await conflictsOf(kept.patientId)).toMatchObject([{ status: 'current' }]);
  expect((await api.get(`/media?patientId=${kept.patientId}`)).items).toMatchObject([{ id: own.id }]);
  expect((await api.get(`/media?patientId=${duplicate.patientId}`)).items).toHaveLength(2);
  expect(await versionsOf(before.id)).toMatchObject([{ patientId }]);
  expect(await api.get(`/comparisons/${pair.id}`)).toMatchObject({ patientId, withdrawn: false });
});

test('a mistyped MRN that was merged away is free for its true owner', async () => {
  const { api } = world;
  const [kept, duplicate] = [await addChart(api), await addChart(api, { mrn: 'TYPO-1' })];
  await api.post(`/patients/${duplicate.patientId}/merge`, { intoPatientId: kept.patientId, reason: 'Typo' });
  const owner = await api.post('/patients', newPatient({ mrn: 'TYPO-1', fullName: 'True Owner' }));
  expect((await api.get('/patients?mrn=TYPO-1')).items).toMatchObject([{ id: owner.id }]);
});

test('a queued duplicate brings its details, whether it merges by itself or is filed', async () => {
  const { api } = world;
  const queue = (fields) => api.post('/patients', newPatient({ mrn: 'TWIN-1', queued: true, ...fields }));
  const { id } = await api.post('/patients', newPatient({ mrn: 'TWIN-1', sex: 'unknown' }));
  expect(await queue({ diagnosisTitle: 'Keloid' })).toMatchObject({ id, sex: 'F', diagnosisTitle: 'Keloid' });
  const bundle = await queue({ sex: 'M', diagnosisTitle: 'Burn' });
  expect(bundle).toMatchObject({ reason: 'mrn_conflict', typedPatient: { diagnosisTitle: 'Burn' } });
  await api.post(`/bundles/${bundle.id}/file`, { patientId: id });
  expect((await conflictsOf(id)).map(({ proposed }) => proposed.text).sort()).toEqual(['Burn', 'Male']);
});

test('a patient in Needs filing gets their chart once their MRN is corrected to a free one', async () => {
  const { api } = world;
  await addChart(api, { mrn: 'TAKEN-1' });
  const chart = await addChart(api, { mrn: 'TAKEN-1', fullName: 'Al Example', queued: true });
  const patient = await api.patch(`/patients/${chart.patientId}`, { mrn: 'FREE-1' });
  expect(patient).toMatchObject({ mrn: 'FREE-1', fullName: 'Al Example', deleted: false });
  expect((await api.get(`/episodes/${chart.episodeId}`)).patientId).toBe(patient.id);
  expect(await api.patch(`/patients/${chart.patientId}`, { fullName: 'Al Renamed' })).toMatchObject({
    id: patient.id,
    fullName: 'Al Renamed',
  });
});

test('a stale correction of many photos opens one conflict for each, and a repeat opens no more', async () => {
  const { api } = world;
  const chart = await addChart(api);
  const media = await Promise.all(
    Array.from({ length: 30 }, () => api.post('/media', newMedia(chart, Buffer.from('x')))),
  );
  const correction = {
    changeId: randomUUID(),
    mediaIds: media.map(({ id }) => id),
    phase: 'post',
    seen: { phase: 'intra' },
  };
  await api.post('/media/refile', correction);
  expect((await api.post('/media/refile', correction)).items.map(({ phase }) => phase)).toEqual(media.map(() => 'pre'));
  expect(await conflictsOf(chart.patientId)).toHaveLength(30);
});
