import { randomBytes, randomUUID } from 'node:crypto';
import type { ParcelLabel } from '@clinic-photos/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { DAILY_QUOTA } from '../src/features/accounts/devices/quota';
import { seal } from '../src/storage/crypto/seal';
import { newMedia, newPatient, refusal, sha256, useWorld } from './fixtures';
import { ApiClient } from './support';

const world = useWorld();

type Parcel = Partial<ParcelLabel> & { name: string; plain: Buffer };

function send({ plain, ...label }: Parcel) {
  const { deviceKey, uploadToken } = world.doctor;
  const sealed = seal(Buffer.from(deviceKey ?? '', 'base64'), label.name, plain).subarray(1);
  const headers = { 'parcel-label': JSON.stringify(label) };
  return new ApiClient(world.server.url, uploadToken).call('POST', '/parcels', sealed, headers);
}

/** A new patient, an episode, a file's record and its two parts. */
function visit(episodeFields = {}) {
  const content = randomBytes(2000);
  const patient = newPatient();
  const episode = { id: randomUUID(), patientId: patient.id, title: 'Visit', procedureDate: '2026-03-01' };
  const media = newMedia({ patientId: patient.id, episodeId: episode.id }, content, { kind: 'document' });
  const record = (path: string, body: { id: string }, after?: string): Parcel => ({
    name: body.id,
    after,
    method: 'POST',
    path,
    plain: Buffer.from(JSON.stringify(body)),
  });
  const part = (start: number): Parcel => ({
    name: `${media.id}.${start}`,
    after: media.id,
    method: 'PUT',
    path: `/media/${media.id}/content`,
    headers: { 'content-range': `bytes ${start}-${start + 999}/2000` },
    plain: content.subarray(start, start + 1000),
  });
  const parcels = [
    record('/patients', patient),
    record('/episodes', { ...episode, ...episodeFields }, patient.id),
    record('/media', media, episode.id),
    part(0),
    part(1000),
  ];
  return { media, parcels, first: parcels[0]!, rest: parcels.slice(1) };
}

const heldParcels = () => world.server.services.db.selectFrom('heldParcels').selectAll().execute();

async function expectStored({ id, patientId, sha256: hash }: ReturnType<typeof visit>['media']) {
  expect(await world.api.get(`/media/${id}`)).toMatchObject({ patientId, uploadState: 'stored', clockSkewed: false });
  expect(sha256(await world.api.get(`/media/${id}/content`))).toBe(hash);
}

test('parcels in any order, at once or twice put the file in its chart', async () => {
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 2, 4], { minLength: 8 });
  const property = fc.asyncProperty(order, fc.boolean(), async (indexes, atOnce) => {
    const { media, parcels } = visit();
    const answers = [];
    for (const index of indexes) {
      answers.push(send(parcels[index]!));
      if (!atOnce) await answers.at(-1);
    }
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual(indexes.map(() => 204));
    await expectStored(media);
    expect(await heldParcels()).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test('held parcels show no token, and outlast a restart and a full disk', async () => {
  const { media, first, rest } = visit();
  for (const parcel of rest) await send(parcel);
  const held = await heldParcels();
  expect(held.map(({ sealedCall }) => sealedCall.includes(world.doctor.uploadToken!))).toEqual(rest.map(() => false));
  await world.server.restart();
  vi.spyOn(world.server.services.blobs, 'put').mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOSPC' }));
  expect(await send(first)).toMatchObject(refusal(503, 'storage_unavailable'));
  expect((await send(first)).status).toBe(204);
  await expectStored(media);
});

test('a refused parcel is told to the one that released it, and the file waits in Needs filing', async () => {
  const { media, first, rest } = visit({ procedureDate: 'soon' });
  for (const parcel of rest) await send(parcel);
  expect(await send(first)).toMatchObject(refusal(409, 'later_parcel_refused'));
  const { patientId, uploadState } = await world.api.get(`/media/${media.id}`);
  expect(uploadState).toBe('stored');
  expect(await world.api.get(`/bundles/${patientId}`)).toMatchObject({ suggestedPatientId: media.patientId });
});

test("a parcel carries its device's clock error", async () => {
  const { media, parcels } = visit();
  for (const parcel of parcels) await send({ ...parcel, clockErrorMs: -86_400_000 });
  expect(await world.api.get(`/media/${media.id}`)).toMatchObject({ clockSkewed: true });
});

test('a parcel can make only a call of queued work, and is bound by size, quota and age', async () => {
  const { first } = visit();
  expect(await send({ ...first, path: '/auth/login' })).toMatchObject(refusal(400, 'invalid_input'));
  expect(await send({ ...first, path: '/parcels' })).toMatchObject(refusal(400, 'invalid_input'));
  expect(await send({ ...first, path: '/users' })).toMatchObject(refusal(403, 'forbidden'));
  expect(await send({ ...first, headers: { cookie: 'a' } as never })).toMatchObject(refusal(400, 'invalid_input'));
  expect(await send({ ...first, plain: Buffer.alloc(1_000_000) })).toMatchObject(refusal(413, 'too_large'));

  const [one, other] = visit().rest;
  await send(one!);
  const { db } = world.server.services;
  await db
    .updateTable('heldParcels')
    .set({ bytes: DAILY_QUOTA.kibibytes * 1024 })
    .execute();
  expect(await send(other!)).toMatchObject(refusal(429, 'quota_exceeded'));
  await db
    .updateTable('heldParcels')
    .set({ expiresAt: Date.now() - 1000 })
    .execute();
  expect((await send(other!)).status).toBe(204);
  expect((await heldParcels()).map(({ id }) => id)).toEqual([other!.name]);
});
