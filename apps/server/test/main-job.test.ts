import { mediaSchema, signInResultSchema, syncPageSchema, uploadTargetSchema } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { addChart, drawPicture, newMedia, useWorld } from './fixtures';

const world = useWorld();

test('a photo sent from one device reaches another, and survives a restart', async () => {
  const { api, clinic, server } = world;
  const therapist = await clinic.addTherapist();
  signInResultSchema.parse(therapist);
  const photo = await drawPicture(2000, 1500).toBuffer();
  const chart = await addChart(api);
  const { cursor } = await therapist.api.get('/sync');
  const held = therapist.api.get(`/sync?since=${cursor}&wait=50`);

  const target = uploadTargetSchema.parse(await api.post('/media', newMedia(chart, photo)));
  expect(syncPageSchema.parse(await held).changes.map((change) => change.type)).toEqual(['patient', 'media']);
  expect(await api.ok('PUT', target.uploadUrl, photo)).toEqual({ offset: photo.length, uploadState: 'stored' });
  await server.restart();

  const media = mediaSchema.parse(await therapist.api.get(`/media/${target.id}`));
  expect(media).toMatchObject({ uploadState: 'stored', hasThumbnail: true, capturedBy: world.doctor.user.id });
  expect((await therapist.api.get(`/media/${media.id}/content`)).equals(photo)).toBe(true);
  expect((await therapist.api.get(`/media/${media.id}/preview`)).length).toBeGreaterThan(0);
  expect((await world.anonymous.get('/openapi.json')).paths).toHaveProperty(['/media/{id}/content', 'put']);
});
