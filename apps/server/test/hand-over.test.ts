import { createHash, randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES, proveAuthor } from '@clinic-photos/domain';
import { decodeJwt } from 'jose';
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

test("a signing client's upload token files and edits only what its author signed, until its session is ended", async () => {
  const { api, anonymous, clinic } = world;
  const chart = await addChart(api);
  const photo = await addMedia(api, chart);
  const { email, password, device } = await clinic.addDoctor();
  const session = await anonymous.post('/auth/login', { email, password, ...device, signsWork: true });
  const proofOf = (method, path, body) => ({
    'author-proof': proveAuthor(
      Buffer.from(session.authorKey, 'base64'),
      method,
      path,
      createHash('sha256').update(JSON.stringify(body)).digest('hex'),
    ),
  });
  const sender = new ApiClient(api.url, session.uploadToken);
  const marks = () => ({ id: randomUUID(), mediaId: photo.id, items: [], visibleDefault: true });
  const [signed, unsigned, forged] = [marks(), marks(), marks()];

  await sender.post('/annotations', unsigned);
  await anonymous.post('/auth/logout', { refreshToken: session.refreshToken });
  await sender.ok('POST', '/annotations', signed, proofOf('POST', '/annotations', signed));
  await sender.ok('POST', '/annotations', forged, proofOf('POST', '/annotations', signed));
  expect((await api.get(`/annotations?mediaId=${photo.id}`)).items).toMatchObject([{ id: signed.id }]);

  const deletion = { reason: 'Wrong patient' };
  const path = `/media/${photo.id}/delete`;
  const otherPath = `/media/${(await addMedia(api, chart)).id}/delete`;
  const proof = proofOf('POST', path, deletion);
  expect(await sender.call('POST', otherPath, deletion, proof)).toMatchObject(refusal(403, 'needs_sign_in'));
  expect(await sender.call('GET', '/icd/search?q=acne', undefined, proof)).toMatchObject(refusal(403, 'forbidden'));
  expect(await sender.ok('POST', path, deletion, proof)).not.toHaveProperty('patientId');
  expect(await api.get(`/media/${photo.id}`)).toMatchObject({ deleted: true });

  await anonymous.post('/auth/end-session', { sessionId: decodeJwt(session.uploadToken).sid });
  await world.admin.post(`/users/${session.user.id}/reset-password`);
  expect(await sender.call('POST', '/annotations', marks())).toMatchObject(refusal(401, 'invalid_token'));
});

test("a revoked device logs only what its user's role could have done while signed in", async () => {
  const { patientId } = await addChart(world.api);
  const therapist = await world.clinic.addTherapist();
  await world.admin.post(`/devices/${therapist.device.deviceId}/revoke`, {});
  const sender = new ApiClient(world.api.url, therapist.uploadToken);
  const log = async (action, at) => {
    const event = { id: randomUUID(), action, targetType: 'patient', targetId: patientId, patientId, at };
    return (await sender.call('POST', '/audit-events', event)).status;
  };
  const [longAgo, now] = ['2001-01-01T00:00:00Z', new Date().toISOString()];
  expect([await log('export', longAgo), await log('export', now), await log('view', longAgo)]).toEqual([403, 403, 403]);
  expect(await log('view', now)).toBe(200);
  const { items } = await world.admin.get(`/audit-events?patientId=${patientId}&userId=${therapist.user.id}`);
  expect(items).toMatchObject([{ action: 'view', at: now }]);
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
