import { expect, test } from 'vitest';
import { refusal, useWorld } from './fixtures';
import { TEST_PASSWORD } from './support';

const world = useWorld();
const NEW_PASSWORD = 'another long password';
const logIn = ({ email, device }, password) =>
  world.anonymous.call('POST', '/auth/login', { email, password, ...device });
const change = ({ api }, currentPassword, newPassword = NEW_PASSWORD) =>
  api.call('POST', '/auth/change-password', { currentPassword, newPassword });
const reasonsFor = async (action, id) =>
  (await world.admin.get(`/audit-events?action=${action}`)).items
    .filter(({ targetId }) => targetId === id)
    .map(({ reason }) => reason);

test('a changed password keeps this session, ends the others, and can be sent twice', async () => {
  const here = await world.clinic.addTherapist();
  const elsewhere = await world.clinic.signIn(here);
  expect(await change(here, 'not the password')).toMatchObject(refusal(400, 'wrong_password'));
  expect(await change(here, TEST_PASSWORD, 'short')).toMatchObject(refusal(400, 'invalid_input'));
  await elsewhere.api.get('/patients');

  for (let sent = 0; sent < 2; sent++) expect((await change(here, TEST_PASSWORD)).status).toBe(200);
  await world.anonymous.post('/auth/refresh', { refreshToken: here.refreshToken });
  expect((await elsewhere.api.call('GET', '/patients')).status).toBe(401);
  expect((await logIn(elsewhere, TEST_PASSWORD)).status).toBe(401);
  expect((await logIn(elsewhere, NEW_PASSWORD)).status).toBe(200);
});

test('wrong passwords slow both a change and a sign-in, but not the sign-in after a reset code', async () => {
  const staff = await world.clinic.addDoctor();
  for (let tries = 0; tries < 5; tries++) await change(staff, 'not the password');
  expect(await change(staff, TEST_PASSWORD)).toMatchObject(refusal(429, 'too_many_tries'));
  expect(await logIn(staff, TEST_PASSWORD)).toMatchObject(refusal(429, 'too_many_tries'));

  const { inviteCode: code } = await world.admin.post(`/users/${staff.user.id}/reset-password`);
  for (let tries = 0; tries < 5; tries++) await logIn(staff, TEST_PASSWORD);
  await world.anonymous.post('/auth/accept-invite', { code, password: NEW_PASSWORD });
  expect((await logIn(staff, NEW_PASSWORD)).status).toBe(200);
});

test('an admin corrects an account and names a device, and the log says from what to what', async () => {
  const { admin, clinic, doctor } = world;
  const staff = await clinic.addDoctor('Dana Exmaple');
  const path = `/users/${staff.user.id}`;
  expect(await admin.call('PATCH', path, { email: doctor.email })).toMatchObject(refusal(409, 'duplicate_email'));
  await admin.patch(path, { displayName: 'Dana Example', email: ' Dana@Clinic.example', role: 'therapist' });
  await admin.patch(`/devices/${staff.device.deviceId}`, { label: 'Theatre 2' });
  expect((await logIn(staff, TEST_PASSWORD)).status).toBe(401);
  expect((await logIn({ ...staff, email: 'dana@clinic.example' }, TEST_PASSWORD)).status).toBe(200);

  expect((await admin.get('/audit-events?action=signin')).items[0].deviceLabel).toBe('Theatre 2');
  expect(await reasonsFor('change_role', staff.user.id)).toEqual(['From doctor to therapist']);
  expect(await reasonsFor('edit', staff.device.deviceId)).toEqual(['From “Test phone” to “Theatre 2”']);
  expect(await reasonsFor('edit', staff.user.id)).toEqual([
    `From “${staff.email}” to “dana@clinic.example”`,
    'From “Dana Exmaple” to “Dana Example”',
  ]);
});
