import { DAY_MS, UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { OfflineError } from '../src';
import { addChart, holdsStored, openWard, sha256, shoot, until, untilChart } from './support';

const heldOf = (device, id) =>
  [
    ...new Set([...device.disk.cache.keys()].filter((name) => name.startsWith(id)).map((name) => name.split('.')[1])),
  ].sort();
const isDone = (device) => device.engine.storage.getState().fetching === null;
const dateAt = (time) => new Date(time).toISOString().slice(0, 10);

async function storedShot(phone, mrn, details = {}) {
  const patientId = await phone.engine.write.createPatient({ mrn, fullName: mrn, dob: '1980-02-03', sex: 'F' });
  const episodeId = await phone.engine.write.createEpisode(patientId, { title: 'Old', procedureDate: '2020-01-01' });
  const shot = await shoot(phone, { patientId, episodeId }, details);
  await phone.untilSent();
  return { ...shot, patientId };
}

test('devices hold the pictures of current patients, a workstation also new originals, and no view is logged', async () => {
  let serverLeadMs = -40 * DAY_MS;
  const ward = await openWard({ now: () => Date.now() + serverLeadMs, accessTokenSeconds: 100 * 86_400 });
  const camera = await ward.signedInDevice();
  const [quiet, booked, later] = [
    await storedShot(camera, 'quiet'),
    await storedShot(camera, 'booked'),
    await storedShot(camera, 'later'),
  ];
  serverLeadMs = 0;
  const book = ({ patientId }, days) =>
    camera.engine.write.createEpisode(patientId, { title: 'Next', procedureDate: dateAt(Date.now() + days * DAY_MS) });
  await book(booked, 7);
  await book(later, 10);
  const recent = await storedShot(camera, 'recent', { side: 1400 });

  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('workstation')];
  await until(() => heldOf(phone, recent.id).length === 2 && heldOf(desk, recent.id).length === 3);
  await until(() => isDone(phone) && isDone(desk));
  const pictures = ['preview', 'thumbnail'];
  const held = (device) => [quiet, booked, later, recent].map(({ id }) => heldOf(device, id));
  expect(held(phone)).toEqual([[], pictures, [], pictures]);
  expect(held(desk)).toEqual([[], pictures, [], ['content', ...pictures]]);
  expect(phone.requests.filter((line) => line.startsWith('GET /media')).slice(0, 2)).toEqual([
    `GET /media/${booked.id}/thumbnail`,
    `GET /media/${booked.id}/preview`,
  ]);
  const { items } = await ward.asAdmin('GET', '/audit-events');
  expect(items.map(({ action }) => action)).toContain('create');
  expect(items.map(({ action }) => action)).not.toContain('view');

  await desk.goOffline();
  const [media] = (await desk.engine.records.readChart(recent.patientId)).media;
  expect(sha256(await desk.engine.files.read(media, 'content'))).toBe(media.sha256);
  const start = UPLOAD_PART_BYTES - 5;
  expect(await desk.engine.files.readRange(media, start, 10)).toEqual(recent.content.subarray(start, start + 10));
  expect(desk.engine.storage.getState().usedBytes).toBeGreaterThan(media.bytes);

  // Three days on, with nothing new in its chart, the other procedure falls due.
  serverLeadMs = 3 * DAY_MS;
  await addChart(camera);
  await until(() => heldOf(phone, later.id).length === 2);
});

test('an original comes in ranges, is neither shown nor kept if damaged, and holds back no other file', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  const sound = await storedShot(phone, 'sound');
  const large = await storedShot(phone, 'large', { side: 2400 });
  const desk = await ward.newDevice('workstation');
  const lengths: number[] = [];
  desk.intercept = async ({ line }, pass) => {
    const reply = await pass();
    if (line !== `GET /media/${large.id}/content`) return reply;
    const bytes = new Uint8Array(await reply.arrayBuffer());
    if (lengths.push(bytes.length) === 1) bytes[9] ^= 1;
    return new Response(bytes, { status: reply.status });
  };
  await ward.signIn(desk);
  await until(() => heldOf(desk, sound.id).includes('content'));
  expect(lengths.length).toBeGreaterThan(1);
  expect(Math.max(...lengths)).toBe(4 * UPLOAD_PART_BYTES);
  expect(heldOf(desk, large.id)).not.toContain('content');
  await desk.goOffline();
  const [media] = (await desk.engine.records.readChart(large.patientId)).media;
  await expect(desk.engine.files.readRange(media, 0, 16)).rejects.toThrow(OfflineError);
});

test('fetching ahead is broken off for a picture that someone is waiting for, and for an upload', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  const shot = await storedShot(phone, 'QC-1');
  const desk = await ward.newDevice('workstation');
  const stalled: AbortSignal[] = [];
  desk.intercept = async ({ request: { signal, headers } }, pass) => {
    if (headers.range !== `bytes=0-${shot.content.length - 1}` || stalled.push(signal) > 2) return pass();
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  };
  await ward.signIn(desk);
  const { media } = await untilChart(desk, shot.patientId, holdsStored(1));

  await until(() => stalled.length === 1);
  await desk.engine.files.readRange(media[0], 0, 16);
  expect(stalled[0].aborted).toBe(true);
  await until(() => stalled.length === 2);
  await shoot(desk, { patientId: shot.patientId, episodeId: media[0].episodeId });
  await until(() => stalled[1].aborted && heldOf(desk, shot.id).includes('content'));
});
