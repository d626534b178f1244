import { randomUUID } from 'node:crypto';
import { changeSchema, DAY_MS } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { addChart, addMedia, type ChartIds, newMedia, newPatient, refusal, useWorld } from './fixtures';

const world = useWorld();
const post = (path: string, body: unknown, headers = {}) => world.api.call('POST', path, body, headers);
const content = Buffer.from('content');
const annotate = (mediaId: string) =>
  world.api.post('/annotations', { id: randomUUID(), mediaId, items: [], visibleDefault: true });
const compare = ({ episodeId }: ChartIds, beforeMediaId: string, afterMediaId: string) =>
  post('/comparisons', { id: randomUUID(), episodeId, beforeMediaId, afterMediaId });

test('of racing creates with one MRN in any case, one wins; leading zeros count', async () => {
  const answers = await Promise.all(
    ['ab-0123', 'AB-0123', 'Ab-0123', 'ab-123'].map((mrn) => post('/patients', newPatient({ mrn }))),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
  expect(answers.find(({ status }) => status === 409)?.body).toEqual({
    code: 'duplicate_mrn',
    message: 'Patient already exists',
    field: 'mrn',
  });
});

test.each([
  ['mrn', 'A 1', /letters, digits and hyphens/],
  ['fullName', ' ', /1–100 characters/],
  ['dob', '2999-01-01', /future/],
  ['dob', '2023-02-29', /real date/],
])('a bad %s is named in the answer', async (field, value, message) => {
  expect(await post('/patients', newPatient({ [field]: value }))).toMatchObject({
    status: 400,
    body: { field, message: expect.stringMatching(message) },
  });
});

test('malformed and oversized requests get a clear 4xx', async () => {
  const json = { 'content-type': 'application/json' };
  expect(await post('/patients', Buffer.from('{"id":'), json)).toMatchObject(refusal(400, 'invalid_input'));
  expect(await post('/patients', [])).toMatchObject(refusal(400, 'invalid_input'));
  expect(await post('/patients', content)).toMatchObject(refusal(415, 'invalid_input'));
  expect(await post('/patients', newPatient({ fullName: 'x'.repeat(1_000_001) }))).toMatchObject(
    refusal(413, 'too_large'),
  );
  expect(await world.api.call('GET', '/patients/%E0%A4')).toMatchObject(refusal(400, 'invalid_input'));
  expect(await world.api.call('GET', '/patients/nonsense')).toMatchObject(refusal(404, 'not_found'));
});

test('a late repeat of a create, an edit or a delete undoes nothing', async () => {
  const { api } = world;
  const patient = newPatient();
  const path = `/patients/${patient.id}`;
  const edit = { changeId: randomUUID(), fullName: 'First Edit', sex: 'X' };
  const deletion = { changeId: randomUUID(), reason: 'Test entry' };
  const send = async () => [
    await api.post('/patients', patient),
    await api.patch(path, edit),
    await api.post(`${path}/delete`, deletion),
  ];
  await send();
  await api.post(`${path}/restore`);
  const latest = await api.patch(path, { fullName: 'Second Edit' });
  expect(latest).toMatchObject({ sex: 'X', deleted: false });
  expect(await send()).toEqual([latest, latest, latest]);
});

test('an id is not reused for another hash or patient, and an episode stays with its patient', async () => {
  const [chart, other] = [await addChart(world.api), await addChart(world.api)];
  const media = newMedia(chart, content);
  await world.api.post('/media', media);
  expect(await post('/media', { ...media, sha256: '0'.repeat(64) })).toMatchObject(refusal(409, 'id_conflict'));
  expect(await post('/media', { ...media, ...other })).toMatchObject(refusal(409, 'id_conflict'));
  expect(await post('/patients', newPatient({ id: chart.patientId }))).toMatchObject(refusal(409, 'id_conflict'));
  expect(await post('/media', newMedia({ ...chart, episodeId: other.episodeId }, content))).toMatchObject(
    refusal(422, 'wrong_patient'),
  );
});

test('search ignores case and accents, and pages without gaps', async () => {
  for (const fullName of ['Zoë Åberg', 'Chloé Aberg', 'Ann Åberg', '山田 太郎'])
    await world.api.post('/patients', newPatient({ fullName }));
  const first = await world.api.get('/patients?q=ABERG&limit=2');
  const second = await world.api.get(`/patients?q=ABERG&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((patient) => patient.fullName)).toEqual([
    'Ann Åberg',
    'Chloé Aberg',
    'Zoë Åberg',
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await world.api.get('/patients?q=山田太')).items).toHaveLength(1);
});

test('search follows a rename, a delete and a return', async () => {
  const namesFor = async (query) => (await world.api.get(`/patients?q=${query}`)).items.map(({ fullName }) => fullName);
  expect(await namesFor('quillon')).toEqual([]);
  const { id } = await world.api.post('/patients', newPatient({ fullName: 'Una Quillon' }));
  expect(await namesFor('quillon')).toEqual(['Una Quillon']);
  await world.api.patch(`/patients/${id}`, { fullName: 'Una Wexford 鈴' });
  expect([await namesFor('quillon'), await namesFor('exfo u'), await namesFor('鈴')]).toEqual([
    [],
    ['Una Wexford 鈴'],
    ['Una Wexford 鈴'],
  ]);
  await world.api.post(`/patients/${id}/delete`, { reason: 'Entered twice' });
  expect(await namesFor('wexford')).toEqual([]);
  await world.api.post(`/patients/${id}/restore`);
  expect(await namesFor('wexford')).toEqual(['Una Wexford 鈴']);
});

test('the last media date follows the instant, and a delete keeps the bytes', async () => {
  const { api } = world;
  const chart = await addChart(api);
  const lastMediaAt = async () => (await api.get(`/patients/${chart.patientId}`)).lastMediaAt;
  const latest = await addMedia(api, chart, content, { capturedAt: '2025-03-01T20:00:00-05:00' });
  await addMedia(api, chart, content, { capturedAt: '2025-03-02T08:00:00+09:00' });
  expect(await lastMediaAt()).toBe('2025-03-01T20:00:00-05:00');
  expect((await post(`/media/${latest.id}/delete`, { reason: ' ' })).status).toBe(400);
  expect(await api.post(`/media/${latest.id}/delete`, { reason: 'Blurred' })).toMatchObject({
    deleted: true,
    deleteReason: 'Blurred',
  });
  expect(await lastMediaAt()).toBe('2025-03-02T08:00:00+09:00');
  expect(await api.get(`/media/${latest.id}/content`)).toEqual(content);
});

test('a wrong device clock is flagged, and an old capture is not', async () => {
  const chart = await addChart(world.api);
  const skewed = async (fields: object, deviceTime: number) =>
    (await post('/media', newMedia(chart, content, fields), { 'device-time': String(deviceTime) })).body.clockSkewed;
  expect(await skewed({}, Date.now())).toBe(false);
  expect(await skewed({}, Date.now() - 365 * DAY_MS)).toBe(true);
  expect(await skewed({ capturedAt: '2999-01-01T00:00:00Z' }, Date.now())).toBe(true);
});

test('two annotation saves at once both become versions', async () => {
  const { id } = await addMedia(world.api, await addChart(world.api));
  expect((await Promise.all([annotate(id), annotate(id)])).map(({ version }) => version).sort()).toEqual([1, 2]);
});

test('refiling to another patient takes annotations along, withdraws comparisons and shows on both charts', async () => {
  const { api } = world;
  const bundle = await api.post('/bundles', { id: randomUUID() });
  const episode = await api.post('/episodes', {
    id: randomUUID(),
    patientId: bundle.id,
    title: 'Unknown',
    procedureDate: '2025-03-01',
  });
  const [from, to] = [{ patientId: bundle.id, episodeId: episode.id }, await addChart(api)];
  const [stays, moves] = [await addMedia(api, from), await addMedia(api, from)];
  const annotation = await annotate(moves.id);
  const comparison = (await compare(from, stays.id, moves.id)).body;

  expect((await post('/media/refile', { mediaIds: [moves.id], ...to })).body.field).toBe('reason');
  expect((await post('/media/refile', { mediaIds: [moves.id], episodeId: to.episodeId })).status).toBe(422);
  await api.post('/media/refile', { mediaIds: [moves.id], ...to, reason: 'Wrong chart' });

  expect(await api.get(`/annotations/${annotation.id}`)).toMatchObject({ patientId: to.patientId });
  expect(await api.get(`/comparisons/${comparison.id}`)).toMatchObject({ withdrawn: true });
  expect(await compare(from, stays.id, moves.id)).toMatchObject(refusal(422, 'wrong_patient'));
  for (const { patientId } of [from, to]) {
    const changes = changeSchema.array().parse((await api.get(`/patients/${patientId}/chart`)).changes);
    expect(changes.find(({ record }) => record.id === moves.id)?.record).toMatchObject({
      ...to,
      patientChanges: [{ reason: 'Wrong chart' }],
    });
  }
  expect((await api.get(`/media?patientId=${from.patientId}`)).items).toMatchObject([{ id: stays.id }]);
});
