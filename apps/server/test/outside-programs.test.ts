import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { validateWithZod } from '../src/http/validation';
import { addChart, addMedia, drawPicture, newMedia, newPatient, refusal, useWorld } from './fixtures';

const world = useWorld();
const FORM = 'application/x-www-form-urlencoded';
const send = (api, path, bytes, type) => api.call('POST', path, bytes, { 'content-type': type });

test.for(['application/json', FORM, 'text/plain'])('an empty body sent as %s is no body', async (type) => {
  const path = `/devices/${world.doctor.device.deviceId.toUpperCase()}/approve`;
  expect((await send(world.admin, path, Buffer.alloc(0), type)).body.status).toBe('approved');
  expect(await send(world.api, '/patients', Buffer.alloc(0), type)).toMatchObject(refusal(400, 'invalid_input'));
});

test('a name arrives as it was written, or is refused', async () => {
  const create = async (encoding, type, mark = '') => {
    const json = mark + JSON.stringify(newPatient({ fullName: 'José' }));
    const { body } = await send(world.api, '/patients', Buffer.from(json, encoding), type);
    return body.fullName ?? body.message;
  };
  expect(await create('utf8', 'Application/JSON; charset="UTF-8"', '\uFEFF')).toBe('José');
  expect(await create('latin1', 'application/json;charset=ISO-8859-1')).toBe('José');
  expect(await create('utf16le', 'application/json; charset=utf-16', '\uFEFF')).toBe('José');
  expect(await create('latin1', 'application/json')).toContain('UTF-8');
  expect(await create('utf8', 'application/json; charset=none')).toContain('UTF-8');
  expect(await create('utf8', FORM)).toContain('application/json');
});

test('upper-case ids and hashes, nulls, and base64 in lines are taken', async () => {
  const { api, anonymous, doctor } = world;
  const shouted = (ids) => Object.fromEntries(Object.entries(ids).map(([name, id]) => [name, id.toUpperCase()]));
  const login = { ...doctor.device, ...shouted({ email: ` ${doctor.email} `, deviceId: doctor.device.deviceId }) };
  expect((await anonymous.post('/auth/login', { ...login, password: doctor.password })).user.id).toBe(doctor.user.id);

  const [chart, jpeg] = [await addChart(api), await drawPicture(20, 20).toBuffer()];
  const { id, sha256 } = newMedia(chart, jpeg);
  const thumbnail = jpeg.toString('base64').replace(/.{76}/g, '$&\r\n');
  const media = await addMedia(api, chart, jpeg, { ...shouted({ ...chart, id, sha256 }), thumbnail, bodySite: null });
  expect(media).toMatchObject({ ...chart, id, sha256, uploadState: 'stored' });
  expect(await api.get(`/media/${id.toUpperCase()}/thumbnail`)).toEqual(jpeg);

  const pair = { beforeMediaId: id, afterMediaId: (await addMedia(api, chart)).id, episodeId: chart.episodeId };
  const comparison = await api.post('/comparisons', { id: randomUUID(), ...pair, note: null, mode: null });
  expect(comparison.mode).toBe('sideBySide');
});

test('checking stops at the first fault of a long list', () => {
  let checked = 0;
  const schema = z.array(z.preprocess((item) => (checked++, item), z.string()));
  const { error } = validateWithZod({ schema, httpPart: 'body' })(Array(1000).fill(0));
  expect([error.body.field, checked]).toEqual(['0', 1]);
});

test('records are resent only after a loss, and a limited number at a time', async () => {
  const media = await addMedia(world.api, await addChart(world.api));
  const { cursor } = await world.api.get('/sync');
  const resend = (fields, copies = 1) => {
    const changes = Array(copies).fill({ type: 'media', record: { ...media, ...fields } });
    return world.api.call('POST', '/sync/recover', { cursor, changes });
  };
  expect(await resend({})).toMatchObject(refusal(409, 'nothing_lost'));
  expect(await resend({}, 201)).toMatchObject(refusal(400, 'invalid_input'));
});
