import { accessClaimsSchema, DAY_MS, MINUTE_MS } from '@clinic-photos/domain';
import { decodeJwt } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { issueRecoveryCode } from '../src/features/accounts/auth/password-codes';
import { enrolDevice, MAX_PENDING_PER_USER } from '../src/features/accounts/devices/service';
import { addChart, newMedia, refusal, useWorld } from './fixtures';
import { ApiClient, createTestClinic, newDevice, startTestServer, TEST_PASSWORD as password } from './support';

let clockAhead = 0;
const world = useWorld({ now: () => Date.now() + clockAhead });
const post = (path: string, body: unknown) => world.anonymous.call('POST', path, body);
const refresh = (refreshToken: string) => post('/auth/refresh', { refreshToken });

function skipAhead(ms: number) {
  clockAhead = ms;
  onTestFinished(() => void (clockAhead = 0));
}

test('a setup code makes one clinic, even when two calls race with it', async () => {
  const server = await startTestServer({ inMemory: true });
  onTestFinished(() => server.stop());
  const anonymous = new ApiClient(server.url);
  expect(await anonymous.get('/health')).toMatchObject({ needsSetup: true });
  const retyped = { url: server.url, setupCode: server.setupCode.toLowerCase().replaceAll('-', ' ') };
  const tries = await Promise.allSettled([createTestClinic(retyped), createTestClinic(retyped)]);
  expect(tries.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await anonymous.get('/health')).toMatchObject({ needsSetup: false });
});

test('a new device waits for approval under the code that the admin sees', async () => {
  const login = { email: world.doctor.email, password, ...newDevice() };
  const pending = await post('/auth/login', login);
  expect(pending).toMatchObject(refusal(403, 'device_pending'));
  expect((await post('/auth/device-status', login)).body).toEqual({ status: 'pending', stolen: false });
  expect(await world.clinic.approvePendingDevices()).toMatchObject([{ shortCode: pending.body.shortCode }]);
  const { accessToken } = (await post('/auth/login', login)).body;
  expect(accessClaimsSchema.parse(decodeJwt(accessToken))).toMatchObject({ role: 'doctor', deviceId: login.deviceId });
});

test('one account can leave only so many devices waiting', async () => {
  const { api, email, device } = await world.clinic.addDoctor();
  const { sub: userId, clinicId } = decodeJwt(api.token);
  await world.server.services.writer.write({ clinicId, userId, deviceId: device.deviceId }, async (write) => {
    for (let count = 1; count < MAX_PENDING_PER_USER; count++) await enrolDevice(write, newDevice());
  });
  const signInOn = (fields, as = email) => post('/auth/login', { email: as, password, ...fields });
  expect(await signInOn(newDevice())).toMatchObject(refusal(403, 'device_pending'));
  expect(await signInOn(newDevice())).toMatchObject(refusal(429, 'too_many_devices'));
  expect(await signInOn(newDevice(), world.doctor.email)).toMatchObject(refusal(403, 'device_pending'));
  expect((await signInOn(device)).status).toBe(200);
  await world.clinic.approvePendingDevices();
  expect(await signInOn(newDevice())).toMatchObject(refusal(403, 'device_pending'));
});

test('signing out ends the session, and its unsigned work then waits in Needs filing', async () => {
  const { api, refreshToken, uploadToken } = await world.clinic.addDoctor();
  const chart = await addChart(api);
  const successor = (await refresh(refreshToken)).body.refreshToken;
  expect((await post('/auth/logout', { refreshToken })).status).toBe(200);

  for (const token of [refreshToken, successor])
    expect(await refresh(token)).toMatchObject(refusal(401, 'invalid_token'));
  expect(await api.call('GET', '/patients')).toMatchObject(refusal(401, 'invalid_token'));
  const { id } = await new ApiClient(world.server.url, uploadToken).post('/media', newMedia(chart, Buffer.of(1)));
  const { patientId } = await world.doctor.api.get(`/media/${id}`);
  const bundle = { reason: 'ended_session', suggestedPatientId: chart.patientId };
  expect(await world.doctor.api.get(`/bundles/${patientId}`)).toMatchObject(bundle);
});

test('a reactivated account needs a new sign-in', async () => {
  const doctor = await world.clinic.addDoctor();
  await world.admin.patch(`/users/${doctor.user.id}`, { active: false });
  expect(await refresh(doctor.refreshToken)).toMatchObject(refusal(401, 'user_deactivated'));
  await world.admin.patch(`/users/${doctor.user.id}`, { active: true });
  expect(await doctor.api.call('GET', '/patients')).toMatchObject(refusal(401, 'invalid_token'));
  expect(await refresh(doctor.refreshToken)).toMatchObject(refusal(401, 'invalid_token'));
  await (await world.clinic.signIn(doctor, doctor.device)).api.get('/patients');
});

test('an approved id is worth nothing without its secret', async () => {
  const { email, device } = world.doctor;
  const login = { email, password, ...newDevice({ deviceId: device.deviceId }) };
  expect(await post('/auth/login', login)).toMatchObject(refusal(401, 'invalid_device'));
  expect(await post('/auth/device-status', login)).toMatchObject(refusal(404, 'not_found'));
});

test('a wrong password and an unknown address get the same answer', async () => {
  const wrong = await post('/auth/login', { email: world.doctor.email, password: 'wrong', ...newDevice() });
  expect(wrong).toMatchObject(refusal(401, 'invalid_credentials'));
  expect((await post('/auth/login', { email: 'nobody@clinic.example', password, ...newDevice() })).body).toEqual(
    wrong.body,
  );
});

test('a device has one key for all clinical staff, and none for an admin', async () => {
  const { clinic, doctor } = world;
  expect(Buffer.from(doctor.deviceKey ?? '', 'base64')).toHaveLength(32);
  expect((await clinic.signIn(await clinic.addAccount('therapist'), doctor.device)).deviceKey).toBe(doctor.deviceKey);
  expect((await clinic.signIn(doctor)).deviceKey).not.toBe(doctor.deviceKey);
  expect(await clinic.signIn(clinic.admin, doctor.device)).toMatchObject({ deviceKey: null, uploadToken: null });
});

test('a refresh token holds until its successor is first used', async () => {
  const { refreshToken: first } = await world.clinic.addDoctor();
  const second = (await refresh(first)).body.refreshToken;
  expect(second).not.toBe(first);
  expect((await refresh(first)).body.refreshToken).toBe(second);
  expect((await refresh(second)).status).toBe(200);
  expect(await refresh(first)).toMatchObject(refusal(401, 'invalid_token'));
});

test('a revoked device is told so, even with an expired token', async () => {
  const { api, device, refreshToken, uploadToken, email } = await world.clinic.addDoctor();
  await world.admin.post(`/devices/${device.deviceId}/revoke`, { stolen: true });
  skipAhead(16 * MINUTE_MS);
  expect(await world.api.call('GET', '/sync')).toMatchObject(refusal(401, 'invalid_token'));
  expect(await api.call('GET', '/sync')).toMatchObject(refusal(401, 'device_revoked'));
  expect(await refresh(refreshToken)).toMatchObject(refusal(401, 'device_revoked'));
  expect(await post('/auth/login', { email, password, ...device })).toMatchObject(refusal(401, 'device_revoked'));
  expect(await new ApiClient(api.url, uploadToken).call('POST', '/bundles', {})).toMatchObject(
    refusal(401, 'device_stolen'),
  );
});

test('an invite works once, and expires', async () => {
  const invite = async (email: string) => ({
    password,
    code: (await world.admin.post('/users', { email, displayName: 'New', role: 'doctor' })).inviteCode,
  });
  const [prompt, late] = [await invite(' Prompt@Clinic.example'), await invite('late@clinic.example')];
  expect((await post('/auth/accept-invite', prompt)).body).toEqual({ email: 'prompt@clinic.example' });
  expect(await post('/auth/accept-invite', prompt)).toMatchObject(refusal(400, 'invalid_code'));
  await expect(invite('LATE@clinic.example')).rejects.toThrow('duplicate_email');
  expect(await post('/auth/recover', { ...late, ...newDevice() })).toMatchObject(refusal(400, 'invalid_code'));
  skipAhead(8 * DAY_MS);
  expect(await post('/auth/accept-invite', late)).toMatchObject(refusal(400, 'invalid_code'));
});

test('a password reset ends the sessions, and the user is told once', async () => {
  const doctor = await world.clinic.addDoctor();
  const { inviteCode } = await world.admin.post(`/users/${doctor.user.id}/reset-password`);
  expect(await doctor.api.call('GET', '/sync')).toMatchObject(refusal(401, 'invalid_token'));
  await post('/auth/accept-invite', { code: inviteCode, password: 'another long password' });
  const login = { email: doctor.email, password: 'another long password', ...doctor.device };
  expect((await post('/auth/login', login)).body).toMatchObject({
    passwordResetAt: expect.any(String),
    deviceKey: doctor.deviceKey,
  });
  expect((await post('/auth/login', login)).body.passwordResetAt).toBeNull();
});

test('the last admin and the last device stay, and a locked-out admin can be recovered', async () => {
  const { server } = world;
  const { admin } = await createTestClinic({ url: server.url, setupCode: await server.newSetupCode() });
  const self = `/users/${admin.user.id}`;
  expect(await admin.api.call('PATCH', self, { active: false })).toMatchObject(refusal(409, 'last_admin'));
  expect(await admin.api.call('PATCH', self, { role: 'doctor' })).toMatchObject(refusal(403, 'own_role'));
  expect(await admin.api.call('POST', `/devices/${admin.device.deviceId}/revoke`)).toMatchObject(
    refusal(409, 'last_device'),
  );

  const { code } = await issueRecoveryCode(server.services, admin.email);
  const recovered = await post('/auth/recover', { code, password: 'another long password', ...newDevice() });
  expect((await new ApiClient(server.url, recovered.body.accessToken).get('/devices')).items).toHaveLength(2);
  expect(await admin.api.call('GET', '/devices')).toMatchObject(refusal(401, 'invalid_token'));
});
