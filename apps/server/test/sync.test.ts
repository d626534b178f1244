import { randomUUID } from 'node:crypto';
import { syncPageSchema } from '@clinic-photos/domain';
import { expect, test, vi } from 'vitest';
import { addChart, addMedia, newPatient, refusal, useWorld } from './fixtures';
import type { ApiClient } from './support';

const world = useWorld();

/** Resolves once the server is holding the call. */
async function hold(api: ApiClient) {
  const { cursor } = await api.get('/sync');
  const subscribe = vi.spyOn(world.server.services.feed, 'subscribe');
  const answer = api.call('GET', `/sync?since=${cursor}&wait=55`);
  await vi.waitFor(() => expect(subscribe).toHaveBeenCalled(), { timeout: 30_000 });
  subscribe.mockRestore();
  return { answer };
}

test('a reader that pages while others write ends with every record at its latest', async () => {
  const { api } = world;
  const replica = new Map<string, unknown>();
  let cursor = '';
  async function pullPage() {
    const page = syncPageSchema.parse(await api.get(`/sync?limit=3&since=${cursor}`));
    for (const { record } of page.changes) replica.set(record.id, record);
    cursor = page.cursor;
    return page.hasMore;
  }
  const writers = Array.from({ length: 16 }, async () => {
    const { id } = await api.post('/patients', newPatient());
    await api.patch(`/patients/${id}`, { sex: 'M' });
    return api.patch(`/patients/${id}`, { fullName: 'Renamed' });
  });
  for (let page = 0; page < 8; page++) await pullPage();
  const latest = await Promise.all(writers);
  while (await pullPage());
  expect(latest.map(({ id }) => replica.get(id))).toEqual(latest);
  expect((await api.get(`/sync?since=${cursor}&wait=0.05`)).changes).toEqual([]);
});

test("a write's answer names the position that includes it", async () => {
  const { headers, body } = await world.api.call('POST', '/patients', newPatient());
  expect(Number(headers.get('sync-position'))).toBe(body.seq);
  expect(await world.api.get('/sync')).toMatchObject({ position: body.seq, head: body.seq });
});

test('a held call ends at once on revocation, deactivation, a role change and shutdown', async () => {
  const { clinic, admin } = world;
  const [revoked, leaver, mover] = [await clinic.addDoctor(), await clinic.addDoctor(), await clinic.addDoctor()];
  const cases = [
    [revoked.api, () => admin.post(`/devices/${revoked.device.deviceId}/revoke`), refusal(401, 'device_revoked')],
    [leaver.api, () => admin.patch(`/users/${leaver.user.id}`, { active: false }), refusal(401, 'user_deactivated')],
    [mover.api, () => admin.patch(`/users/${mover.user.id}`, { role: 'therapist' }), { body: { role: 'therapist' } }],
    [world.api, () => world.server.restart(), { status: 200, body: { changes: [] } }],
  ] as const;
  for (const [api, act, expected] of cases) {
    const { answer } = await hold(api);
    await act();
    expect(await answer).toMatchObject(expected);
  }
}, 50_000);

test("an admin's cursor skips no chart once they become a doctor", async () => {
  const { patientId } = await addChart(world.api);
  const { api, user } = await world.clinic.addStaff('admin');
  const asAdmin = syncPageSchema.parse(await api.get('/sync'));
  expect(new Set(asAdmin.changes.map(({ type }) => type))).toEqual(new Set(['user']));
  await world.admin.patch(`/users/${user.id}`, { role: 'doctor' });
  expect(JSON.stringify(await api.get(`/sync?since=${asAdmin.cursor}`))).toContain(patientId);
});

test('a cursor that this history never gave is refused', async () => {
  const { cursor } = await world.api.get('/sync');
  expect(await world.api.call('GET', `/sync?since=${cursor}0`)).toMatchObject(refusal(400, 'invalid_input'));
  expect(await world.api.call('GET', '/sync?since=yesterday')).toMatchObject(refusal(400, 'invalid_input'));
});

test("the admin sees a device's unsent count", async () => {
  await world.api.get('/sync?unsent=3');
  expect((await world.admin.get('/devices')).items).toContainEqual(
    expect.objectContaining({ id: world.doctor.device.deviceId, unsentCount: 3, lastSyncAt: expect.any(String) }),
  );
});

test('large drawings make shorter, compressed pages', async () => {
  const { api } = world;
  const media = await addMedia(api, await addChart(api));
  const { cursor } = await api.get('/sync');
  const stroke = { type: 'stroke', x: 0, y: 0, color: 'red', points: Array(5000).fill([1 / 3, 2 / 3]) };
  for (let save = 0; save < 6; save++)
    await api.post('/annotations', {
      id: randomUUID(),
      mediaId: media.id,
      items: Array(4).fill(stroke),
      visibleDefault: true,
    });
  const first = await api.call('GET', `/sync?since=${cursor}`);
  expect([first.headers.get('content-encoding'), first.body.hasMore]).toEqual(['gzip', true]);
  expect(first.body.changes.length + (await api.get(`/sync?since=${first.body.cursor}`)).changes.length).toBe(6);
});
