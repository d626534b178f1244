import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { addChart, addMedia, newMedia, newPatient, refusal, useWorld } from './fixtures';
import { ApiClient } from './support';

const world = useWorld({ inMemory: true });
const content = Buffer.from('content');

test('after a password reset, an upload token reaches only Needs filing', async () => {
  const { api, admin, clinic } = world;
  const chart = await addChart(api);
  const existing = await addMedia(api, chart);
  const doctor = await clinic.addDoctor();
  await admin.post(`/users/${doctor.user.id}/reset-password`);
  const sender = new ApiClient(api.url, doctor.uploadToken);

  const { id } = await sender.post('/media', newMedia(chart, content));
  const bundle = await api.get(`/bundles/${(await api.get(`/media/${id}`)).patientId}`);
  expect(bundle).toMatchObject({ reason: 'ended_session', suggestedPatientId: chart.patientId });
  const marks = { id: randomUUID(), mediaId: existing.id, items: [], visibleDefault: true };
  await sender.post('/annotations', marks);
  expect((await api.get(`/annotations?mediaId=${existing.id}`)).items).toEqual([]);
  expect(await sender.call('PUT', `/media/${existing.id}/content`, content)).toMatchObject(refusal(403, 'forbidden'));

  const other = await addChart(api);
  await api.post(`/bundles/${bundle.id}/file`, { patientId: other.patientId });
  const filed = await api.get(`/media/${id}`);
  expect((await api.get(`/episodes/${filed.episodeId}`)).patientId).toBe(other.patientId);
  expect(await api.get(`/annotations/${marks.id}`)).toMatchObject({ patientId: chart.patientId, version: 1 });
  const again = await api.call('POST', `/bundles/${bundle.id}/file`, { patientId: chart.patientId });
  expect(again).toMatchObject(refusal(409, 'already_filed'));
});

test('an upload token has a daily quota', async () => {
  const sender = new ApiClient(world.api.url, (await world.clinic.addDoctor()).uploadToken);
  const chart = await addChart(world.api);
  const largest = () => newMedia(chart, content, { kind: 'dicom', bytes: MAX_FILE_BYTES.dicom });
  for (let count = 0; count < 25; count++) await sender.post('/media', largest());
  expect(await sender.call('POST', '/media', largest())).toMatchObject(refusal(429, 'quota_exceeded'));
});

test('a queued patient with an impossible date of birth waits in Needs filing', async () => {
  const patient = newPatient({ dob: '2999-01-01' });
  expect(await world.api.call('POST', '/patients', patient)).toMatchObject(refusal(400, 'invalid_input'));
  const bundle = await world.api.post('/patients', { ...patient, queued: true });
  expect(bundle).toMatchObject({ id: patient.id, reason: 'invalid_details' });
});

test('records are taken back only with a stale cursor', async () => {
  const { cursor } = await world.api.get('/sync');
  const answer = await world.api.call('POST', '/sync/recover', { cursor, changes: [] });
  expect(answer).toMatchObject(refusal(409, 'nothing_lost'));
});
