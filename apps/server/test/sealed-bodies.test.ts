import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { seal } from '../src/storage/crypto/seal';
import { addChart, newMedia, newPatient, refusal, sha256, useWorld } from './fixtures';
import { ApiClient } from './support';

const world = useWorld();

function sendSealed(method: string, path: string, plain: Buffer, headers = {}) {
  const { deviceKey, uploadToken } = world.doctor;
  const withoutVersion = seal(Buffer.from(deviceKey ?? '', 'base64'), 'outbox/1', plain).subarray(1);
  return new ApiClient(world.server.url, uploadToken).call(method, path, withoutVersion, {
    'sealed-as': 'outbox/1',
    ...headers,
  });
}

test('a sealed record and its sealed parts are stored as plain ones are', async () => {
  const content = randomBytes(100_000);
  const media = newMedia(await addChart(world.api), content, { bodySite: 'Größe' });
  const { uploadUrl } = (await sendSealed('POST', '/media', Buffer.from(JSON.stringify(media)))).body;
  await sendSealed('PUT', uploadUrl, content.subarray(0, 70_000), { 'content-range': 'bytes 0-69999/100000' });
  await sendSealed('PUT', uploadUrl, content.subarray(70_000), { 'content-range': 'bytes 70000-99999/100000' });
  expect(await world.api.get(`/media/${media.id}`)).toMatchObject({ bodySite: 'Größe', uploadState: 'stored' });
  expect(sha256(await world.api.get(uploadUrl))).toBe(media.sha256);
});

test('a body under another name, or past the limit, is refused', async () => {
  const patient = Buffer.from(JSON.stringify(newPatient()));
  expect(await sendSealed('POST', '/patients', patient, { 'sealed-as': 'outbox/2' })).toMatchObject(
    refusal(400, 'damaged_body'),
  );
  expect(await sendSealed('POST', '/patients', Buffer.alloc(2_000_000))).toMatchObject(refusal(413, 'too_large'));
});
