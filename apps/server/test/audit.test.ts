import { randomUUID } from 'node:crypto';
import { auditEventSchema } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { chainHash } from '../src/storage/writes/audit-chain';
import { addChart, addMedia, useWorld } from './fixtures';

const world = useWorld();

async function actions(query: string) {
  return auditEventSchema
    .array()
    .parse((await world.admin.get(`/audit-events?${query}`)).items)
    .map(({ action }) => action);
}

test("a patient's trail is newest first, counts a view once, and hides downloads", async () => {
  const { api } = world;
  const chart = await addChart(api, { mrn: 'TRAIL-1' });
  const media = await addMedia(api, chart);
  const view = {
    id: randomUUID(),
    action: 'view',
    targetType: 'media',
    targetId: media.id,
    patientId: chart.patientId,
    at: '2025-03-01T10:00:00Z',
  };
  await api.post('/audit-events', view);
  await api.post('/audit-events', view);
  await api.post(`/media/${media.id}/delete`, { reason: 'Blurred' });
  await api.get(`/media/${media.id}/content`);

  const trail = ['delete', 'view', 'upload', 'create', 'create', 'create'];
  expect(await actions(`patientId=${chart.patientId}&userId=`)).toEqual(trail);
  expect(await actions('mrn=trail-1&downloads=true')).toEqual(['download', ...trail]);
  const { nextCursor } = await world.admin.get('/audit-events?mrn=TRAIL-1&limit=2');
  expect(await actions(`mrn=TRAIL-1&cursor=${nextCursor}`)).toEqual(trail.slice(2));
  expect(await actions(`userId=${world.doctor.user.id}`)).toContain('signin');
});

test('a write that fails within a group leaves no event and no gap in the chain', async () => {
  const { db, keys, writer } = world.server.services;
  const actor = { clinicId: world.doctor.clinic.id, userId: null, deviceId: null };
  await Promise.allSettled(
    ['kept', 'undone', 'kept'].map((target) =>
      writer.write(actor, async (write) => {
        await write.audit('edit', 'probe', target);
        if (target === 'undone') throw new Error('refused');
      }),
    ),
  );
  const events = await db.selectFrom('auditEvents').selectAll().orderBy('position').execute();
  expect(events.filter((event) => event.targetType === 'probe').map((event) => event.targetId)).toEqual([
    'kept',
    'kept',
  ]);
  expect(events.map((event) => event.position)).toEqual(events.map((_event, index) => index + 1));
  const auditHash = events.reduce((previous, event) => chainHash(keys.audit, previous, event), '');
  expect(await db.selectFrom('clinics').select('auditHash').execute()).toEqual([{ auditHash }]);
});

test("a merged patient's events are found under either MRN, with who did what and where", async () => {
  const { api, admin, doctor } = world;
  const [kept, mistyped] = [await addChart(api, { mrn: 'KEPT-1' }), await addChart(api, { mrn: 'Typo-1' })];
  await api.post(`/patients/${mistyped.patientId}/merge`, { intoPatientId: kept.patientId, reason: 'Mistyped' });
  const { items } = await admin.get('/audit-events?mrn=KEPT-1&action=create');
  expect(items.map(({ mrn }) => mrn)).toEqual(['Typo-1', 'Typo-1', 'KEPT-1', 'KEPT-1']);
  expect(items[0]).toMatchObject({ userName: doctor.user.displayName, deviceLabel: doctor.device.deviceLabel });
  expect((await admin.get('/audit-events?mrn=TYPO-1&action=create')).items).toEqual(items);
  expect(await actions(`patientId=${mistyped.patientId}&userId=${doctor.user.id}&action=create`)).toHaveLength(4);
  expect(await actions('mrn=NOBODY')).toEqual([]);
});
