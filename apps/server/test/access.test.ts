import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createApp } from '../src/app';
import { addChart, addMedia, drawPicture, newMedia, newPatient, refusal, useWorld } from './fixtures';
import { ApiClient, createTestClinic } from './support';

const world = useWorld();

const OPEN = /^\w+ \/(health|openapi\.json|setup|auth\/.*)$/;
const FOR_ADMINS = /^\w+ \/(users|devices)|^GET \/audit-events/;
const ADDITIONS = /^(POST \/(patients|episodes|media|annotations|comparisons|bundles|shot-lists)$)/;

function allowedCallers(route: string) {
  if (route === 'GET /sync') return ['admin', 'doctor', 'therapist'];
  if (FOR_ADMINS.test(route)) return ['admin'];
  // A therapist's device may send back a file that the server has lost.
  if (/^(POST \/audit-events|POST .*\/resend|PUT .*)$/.test(route)) return ['doctor', 'therapist', 'uploadToken'];
  if (/^(GET |POST \/sync\/)/.test(route)) return ['doctor', 'therapist'];
  return ADDITIONS.test(route) ? ['doctor', 'uploadToken'] : ['doctor'];
}

test('every documented route admits its own callers and nobody else', async () => {
  const { clinic, admin, anonymous, doctor } = world;
  const [revoked, deactivated] = [await clinic.addDoctor(), await clinic.addDoctor()];
  await admin.post(`/devices/${revoked.device.deviceId}/revoke`);
  await admin.patch(`/users/${deactivated.user.id}`, { active: false });
  const callers = {
    anonymous,
    admin,
    doctor: doctor.api,
    therapist: (await clinic.addTherapist()).api,
    uploadToken: new ApiClient(admin.url, doctor.uploadToken),
    refreshToken: new ApiClient(admin.url, doctor.refreshToken),
    revoked: revoked.api,
    deactivated: deactivated.api,
  };
  const paths: Record<string, object> = (await anonymous.get('/openapi.json')).paths;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => [method.toUpperCase(), path] as const),
  );
  expect(routes.length).toBeGreaterThan(40);
  for (const [method, path] of routes.filter((route) => !OPEN.test(route.join(' ')))) {
    const admitted = [];
    for (const [name, api] of Object.entries(callers)) {
      const { status } = await api.call(method, path.replace('{id}', randomUUID()));
      expect(status).toBeLessThan(500);
      if (status !== 401 && status !== 403) admitted.push(name);
    }
    expect(admitted, `${method} ${path}`).toEqual(allowedCallers(`${method} ${path}`));
  }
});

test('a route that declares no access is denied', async () => {
  const app = await createApp(world.server.services);
  app.get('/forgotten', async () => 'secret');
  const answer = await app.inject({
    url: '/forgotten',
    headers: { authorization: `Bearer ${world.doctor.accessToken}` },
  });
  onTestFinished(() => app.close());
  expect(answer.statusCode).toBe(403);
});

test("another clinic's ids behave as unknown ids", async () => {
  const { server, api, doctor } = world;
  const patient = newPatient();
  const chart = await addChart(api, patient);
  const photo = await drawPicture(64, 48).toBuffer();
  const media = await addMedia(api, chart, photo);
  const other = await createTestClinic({ url: server.url, setupCode: await server.newSetupCode() });
  const stranger = (await other.addDoctor()).api;

  const reads = ['', '/content', '/thumbnail', '/preview'].map((tail) => `/media/${media.id}${tail}`);
  for (const path of [...reads, `/patients/${patient.id}`, `/patients/${patient.id}/chart`]) {
    expect((await api.call('GET', path)).status).toBe(200);
    expect(await stranger.call('GET', path)).toMatchObject(refusal(404, 'not_found'));
  }
  expect((await stranger.call('PUT', `/media/${media.id}/content`, photo)).status).toBe(404);
  expect((await stranger.call('POST', '/media', newMedia(chart, photo))).status).toBe(404);
  expect((await other.admin.api.call('POST', `/devices/${doctor.device.deviceId}/revoke`)).status).toBe(404);
  expect((await other.admin.api.call('PATCH', `/users/${doctor.user.id}`, { active: false })).status).toBe(404);
  expect(JSON.stringify(await stranger.get('/sync'))).not.toContain(patient.id);

  await stranger.post('/patients', { ...patient, fullName: 'Someone Else' });
  expect((await api.get(`/patients/${patient.id}`)).fullName).toBe(patient.fullName);
});

test('an upload token is answered with receipts, never records', async () => {
  const sender = new ApiClient(world.server.url, world.doctor.uploadToken);
  const chart = await addChart(sender);
  expect(await sender.call('PATCH', `/patients/${chart.patientId}`, {})).toMatchObject(refusal(403, 'forbidden'));
  const content = Buffer.from('content');
  const media = newMedia(chart, content);
  const uploadUrl = `/media/${media.id}/content`;
  expect(await sender.post('/media', media)).toEqual({ id: media.id, uploadUrl, offset: 0, uploadState: 'queued' });
  expect(await sender.ok('PUT', uploadUrl, content)).toEqual({ offset: content.length, uploadState: 'stored' });
});

test("nothing that an admin fetches holds a patient's name", async () => {
  await addChart(world.api, { fullName: 'Zelda Unmistakable', mrn: 'SEEN-1' });
  const fetched = JSON.stringify(
    await Promise.all(['/sync', '/audit-events', '/users', '/devices'].map((path) => world.admin.get(path))),
  );
  expect(fetched).toContain('SEEN-1');
  expect(fetched).not.toMatch(/Zelda|Hash/);
});
