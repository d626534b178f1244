import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApp } from '../src/app';
import { type CallerName, callersOf, type Callers } from './access/callers';
import { addScene, SECRETS, type Scene, secretsIn } from './access/scene';
import { type Row, ROWS } from './access/table';
import { addChart, newMedia, newPatient, refusal, useWorld } from './fixtures';
import { ApiClient } from './support';

const world = useWorld();
let scene: Scene;
let callers: Callers;
beforeAll(async () => {
  scene = await addScene(world);
  callers = await callersOf(world);
});

async function prepare(route: string, row: Row) {
  const [method = '', template = ''] = route.split(' ');
  const { id = '', query = {}, body, headers } = (await row.call?.(scene)) ?? {};
  const path = `${template.replace('{id}', id)}?${new URLSearchParams(query).toString()}`;
  return (api: ApiClient) => api.call(method, path, body, headers);
}

function expectedStatus({ who, namesOurs, except, status = 200 }: Row, name: CallerName) {
  const { standing, foreign } = callers[name];
  if (except?.[name]) return except[name];
  if (who === 'anyone') return 200;
  if (!standing) return 401;
  if (!who.includes(standing)) return 403;
  return foreign && namesOurs ? 404 : status;
}

const clinicHead = () =>
  world.server.services.db
    .selectFrom('clinics')
    .select(['seq', 'auditPosition'])
    .where('id', '=', world.doctor.clinic.id)
    .executeTakeFirstOrThrow();

test('the access table has one row for each route of the OpenAPI document', async () => {
  const paths: Record<string, object> = (await world.anonymous.get('/openapi.json')).paths;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROWS).sort()).toEqual(routes.sort());
});

test.for(Object.entries(ROWS))('%s admits its own callers and nobody else', async ([route, row]) => {
  let send = null;
  for (const [name, { api, standing, foreign }] of Object.entries(callers)) {
    send ??= await prepare(route, row);
    const before = await clinicHead();
    const { status, body } = await send(api);
    expect(status, `${name}: ${JSON.stringify(body).slice(0, 200)}`).toBe(expectedStatus(row, name as CallerName));

    const refused = status >= 400;
    if (refused || foreign || (standing !== 'doctor' && standing !== 'therapist'))
      expect(secretsIn(body), name).toEqual([]);
    if (row.who !== 'anyone' && (refused || foreign)) expect(await clinicHead(), name).toEqual(before);
    if (row.who !== 'anyone' && foreign) expect(JSON.stringify(body), name).not.toContain(world.doctor.clinic.id);
    // What it used may now be spent, deleted or merged.
    if (!refused) send = null;
  }
});

test("nothing that an admin can fetch holds a patient's name or a picture, all of which a doctor is sent", async () => {
  const found = { admin: new Set<string>(), doctor: new Set<string>() };
  for (const [route, row] of Object.entries(ROWS).filter(([name]) => /^GET |^POST \/exports$/.test(name))) {
    for (const role of ['admin', 'doctor'] as const) {
      const { body } = await (await prepare(route, row))(callers[role].api);
      for (const secret of secretsIn(body)) found[role].add(secret);
    }
  }
  expect([...found.admin]).toEqual([]);
  expect([...found.doctor].sort()).toEqual(Object.keys(SECRETS).sort());
});

test('an admin knows a patient by MRN, and is sent no hash of a password or a device secret', async () => {
  const paths = ['/sync', `/audit-events?patientId=${scene.patientId}`, '/users', '/devices'];
  const fetched = JSON.stringify(await Promise.all(paths.map((path) => world.admin.get(path))));
  expect(fetched).toContain(scene.mrn);
  expect(fetched).not.toMatch(/Hash|argon2/);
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

test('another clinic can use the same id, and changes nothing of ours', async () => {
  const { api } = callers.foreignDoctor;
  const { id } = await world.api.post('/patients', newPatient());
  await api.post('/patients', newPatient({ id, fullName: 'Someone Else' }));
  expect((await world.api.get(`/patients/${id}`)).fullName).toBe('Sample Patient');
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
