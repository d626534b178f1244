import { expect, test, vi } from 'vitest';
import { serverOrigin } from '../src/net/server-address';
import { addChart, holdsStored, openWard, PASSWORD, shoot, until, untilChart } from './support';

test('a workstation opens offline with the password, and with nothing else', async () => {
  const ward = await openWard();
  const desk = await ward.signedInDevice('workstation');
  await addChart(desk);
  await desk.goOffline();
  await desk.restart();

  expect(desk.status.session).toMatchObject({ phase: 'locked', user: { displayName: 'doctor' } });
  await expect(desk.engine.session.unlock('not the password')).rejects.toThrow('Wrong password');
  expect(desk.patients).toEqual([]);
  await desk.engine.session.unlock(PASSWORD);
  expect(desk.patients).toHaveLength(1);
});

test('a changed password unlocks offline, keeps unsent work going, and signs out the other devices', async () => {
  const ward = await openWard({ inMemory: true });
  const [desk, phone] = [await ward.signedInDevice('workstation'), await ward.signedInDevice()];
  desk.intercept = ({ line }, pass) =>
    line === 'POST /patients' ? Promise.resolve(new Response(null, { status: 503 })) : pass();
  const chart = await addChart(desk);
  await shoot(desk, chart);
  const newPassword = 'another long password';
  await desk.engine.session.changePassword({ currentPassword: PASSWORD, newPassword });
  await until(() => phone.status.session.phase === 'signedOut');

  await desk.goOffline();
  await desk.restart();
  await expect(desk.engine.session.unlock(PASSWORD)).rejects.toThrow('Wrong password');
  await desk.engine.session.unlock(newPassword);
  expect([desk.patients.length, desk.status.pendingFiles]).toEqual([1, 1]);

  // Locked, so that the work goes by its signature.
  await desk.restart();
  desk.intercept = null;
  desk.goOnline();
  await desk.engine.retry();
  await phone.engine.session.signIn({ email: 'doctor@clinic.example', password: newPassword });
  await untilChart(phone, chart.patientId, holdsStored(1));
});

test('the wait for approval outlasts a restart, and keeps no password', async () => {
  const ward = await openWard({ inMemory: true });
  const [desk, leaver] = [await ward.newDevice('workstation'), await ward.newDevice()];
  const email = 'admin@clinic.example';
  for (const { engine } of [desk, leaver]) await engine.session.signIn({ email, password: PASSWORD });
  await leaver.engine.session.signOut();
  const waiting = desk.status.session;
  for (const device of [desk, leaver]) await device.restart();
  expect([desk.status.session, leaver.status.session.phase]).toEqual([waiting, 'signedOut']);
  expect(desk.disk.contents().includes(PASSWORD)).toBe(false);

  await ward.asAdmin('POST', `/devices/${desk.status.deviceId}/approve`, {});
  await until(() => desk.status.session.phase !== 'pending');
  expect(desk.status.session).toEqual({ phase: 'signedOut', reason: 'approved', email });
  await desk.engine.session.signIn({ email, password: PASSWORD });
  expect(desk.status.session.phase).toBe('active');
});

const ENDINGS = [
  ['deactivated', 'deactivated', (ward, id) => ward.asAdmin('PATCH', `/users/${id}`, { active: false })],
  ['given a reset code', 'expired', (ward, id) => ward.asAdmin('POST', `/users/${id}/reset-password`, {})],
  ['made an admin', 'roleChanged', (ward, id) => ward.asAdmin('PATCH', `/users/${id}`, { role: 'admin' })],
] as const;

test.each(ENDINGS)('a locked workstation whose user is %s opens no chart', async (_what, reason, end) => {
  const ward = await openWard({ inMemory: true });
  const desks = [await ward.signedInDevice('workstation'), await ward.signedInDevice('workstation')];
  await addChart(desks[0]);
  await until(() => desks.every(({ patients }) => patients.length === 1));
  for (const desk of desks) await desk.restart();
  const [unlocked, waiting] = desks;
  const drawn = [];
  unlocked.engine.records.directory.subscribe(({ patients }) => drawn.push(...patients));
  await end(ward, ward.staff.get('doctor').id);

  await unlocked.engine.session.unlock(PASSWORD).catch(() => undefined);
  expect([unlocked.status.session, drawn]).toEqual([{ phase: 'signedOut', reason }, []]);
  await vi.waitUntil(() => waiting.status.session.phase === 'signedOut', { timeout: 8000 });
  await waiting.goOffline();
  await expect(waiting.engine.session.unlock(PASSWORD)).rejects.toThrow('The session has ended');
});

test('no address that the engine asks for names a patient or a diagnosis', async () => {
  const ward = await openWard({ inMemory: true });
  const phone = await ward.signedInDevice();
  await addChart(phone);
  await phone.untilSent();
  const fresh = await ward.newDevice();
  const addresses: string[] = [];
  fresh.intercept = ({ line, url }, pass) => {
    addresses.push(decodeURIComponent(url));
    return line === 'GET /sync' ? Promise.reject(new Error('Slow link')) : pass();
  };
  await fresh.engine.session.signIn({ email: 'doctor@clinic.example', password: PASSWORD });
  await ward.asAdmin('POST', `/devices/${fresh.status.deviceId}/approve`, {});
  await until(() => fresh.status.session.phase === 'active');

  await fresh.engine.records.fetchMatches('Zoë');
  await until(() => fresh.patients.length === 1);
  await fresh.engine.records.lookUpMrn('QC-158');
  const read = (path) => fresh.engine.server.json({ path }, { parse: (answer) => answer });
  expect(await read('/evidence?mrn=QC-157')).toMatchObject({ mrn: 'QC-157' });
  expect((await read('/icd/search?q=acne')).items).not.toEqual([]);
  await expect(read('/audit-events?mrn=QC-157')).rejects.toMatchObject({ status: 403, code: 'forbidden' });
  expect(addresses.filter((address) => /Zoë|QC-|acne/.test(address))).toEqual([]);
});

test('a revoked device signs out, forgets the clinic and can enrol again', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  const chart = await addChart(phone);
  await shoot(phone, chart);
  await untilChart(phone, chart.patientId, holdsStored(1));
  const { deviceId } = phone.status;

  await ward.asAdmin('POST', `/devices/${deviceId}/revoke`, {});
  await until(() => phone.status.session.phase === 'signedOut');
  expect(phone.status.session).toEqual({ phase: 'signedOut', reason: 'revoked' });
  await until(() => phone.disk.store.size === 0);
  expect(phone.disk.cache.size).toBe(0);
  expect([...phone.disk.secrets.keys()]).toEqual(['identity']);

  await ward.signIn(phone);
  expect(phone.status.deviceId).not.toBe(deviceId);
  expect(phone.patients).toHaveLength(1);
});

test.each([
  ['signing out', (_ward, phone) => phone.engine.session.signOut()],
  ['a change of user', (ward, phone) => ward.signIn(phone, 'therapist', 'therapist')],
])('%s ends a copy that was taken of the session', async (_way, leave) => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  const copy = new Map(phone.disk.secrets);
  let isAnswered = false;
  phone.intercept = ({ line }, pass) =>
    line === 'POST /auth/logout' ? pass().finally(() => (isAnswered = true)) : pass();
  await leave(ward, phone);
  await until(() => isAnswered);

  await phone.engine.stop();
  for (const [name, secret] of copy) phone.disk.secrets.set(name, secret);
  await phone.start();
  await until(() => phone.status.session.phase === 'signedOut');
  expect(phone.status.session).toEqual({ phase: 'signedOut', reason: 'expired' });
});

test('a device too full to take the next user keeps the one that it has', async () => {
  const ward = await openWard({ inMemory: true });
  const phone = await ward.signedInDevice();
  phone.disk.full = true;
  await expect(ward.signIn(phone, 'therapist', 'therapist')).rejects.toThrow('out of storage space');
  phone.disk.full = false;
  await addChart(phone);
  await phone.untilRetired();
});

test('unsent photos keep their author across a change of user', async () => {
  const ward = await openWard();
  const desk = await ward.signedInDevice('workstation');
  await desk.goOffline();
  const chart = await addChart(desk);
  await shoot(desk, chart);
  await desk.engine.session.signOut();

  desk.goOnline();
  await ward.signIn(desk, 'therapist', 'therapist');
  const { media } = await untilChart(desk, chart.patientId, (held) => holdsStored(1)(held) && held.media[0].seq > 0);
  expect(media[0].capturedBy).toBe(ward.staff.get('doctor').id);
  await expect(shoot(desk, chart)).rejects.toThrow('Your role cannot change patient records');
});

test.each([
  ['photos.clinic.example', 'https://photos.clinic.example'],
  [' HTTPS://Photos.Clinic.Example:8443/app/patients ', 'https://photos.clinic.example:8443'],
  ['localhost:8080', 'http://localhost:8080'],
])('the address %j means %s', (typed, origin) => expect(serverOrigin(typed)).toBe(origin));

test.each(['', 'two words', 'http://photos.clinic.example'])('the address %j is refused', (typed) => {
  expect(() => serverOrigin(typed)).toThrow(/address/);
});
