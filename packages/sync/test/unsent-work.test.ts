import { expect, test } from 'vitest';
import {
  addChart,
  holdsStored,
  openWard,
  PASSWORD,
  SAMPLE_PATIENT,
  shoot,
  until,
  untilBundle,
  untilChart,
} from './support';

test("a signed-out doctor's edit waits for them and holds back no shot, even one still being processed", async () => {
  const ward = await openWard({ inMemory: true });
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('phone', 'colleague')];
  const chart = await addChart(phone);
  await phone.goOffline();
  await phone.engine.write.editPatient(chart.patientId, { fullName: 'Zoë Renamed' });
  const slot = phone.engine.write.reserveFile();
  await phone.engine.session.signOut();
  const details = { ...chart, kind: 'photo', phase: 'pre', capturedAt: new Date().toISOString() } as const;
  await slot.add({ details, content: Uint8Array.of(1, 2, 3), thumbnail: null });
  phone.goOnline();
  expect((await untilChart(desk, chart.patientId, holdsStored(1))).patient.fullName).toBe(SAMPLE_PATIENT.fullName);
  await ward.signIn(phone);
  await until(() => desk.patients[0].fullName === 'Zoë Renamed');
});

test("a former doctor's photos go to Needs filing, and their refused edit can be discarded", async () => {
  const ward = await openWard({ inMemory: true });
  const [phone, desk] = [await ward.signedInDevice(), await ward.signedInDevice('phone', 'colleague')];
  await phone.goOffline();
  const chart = await addChart(phone);
  const shot = await shoot(phone, chart);
  await phone.engine.write.editPatient(chart.patientId, { sex: 'X' });
  await ward.asAdmin('PATCH', `/users/${ward.staff.get('doctor').id}`, { role: 'therapist' });
  phone.goOnline();
  expect(await untilBundle(desk)).toMatchObject({ reason: 'changed_role', typedPatient: SAMPLE_PATIENT });
  expect((await untilChart(desk, chart.patientId, holdsStored(1))).media[0].id).toBe(shot.id);
  await phone.engine.discard((await until(() => phone.status.outbox.find((item) => item.canDiscard))).id);
  await phone.untilSent();
});

test('during the first sync, a taken MRN is still refused', async () => {
  const ward = await openWard({ inMemory: true });
  const phone = await ward.signedInDevice();
  await addChart(phone);
  await phone.untilSent();
  const fresh = await ward.newDevice();
  fresh.intercept = ({ line }, pass) => (line === 'GET /sync' ? Promise.reject(new Error('Slow link')) : pass());
  await fresh.engine.session.signIn({ email: 'doctor@clinic.example', password: PASSWORD });
  await ward.asAdmin('POST', `/devices/${fresh.status.deviceId}/approve`, {});
  await until(() => fresh.status.session.phase === 'active');
  await until(() => fresh.engine.records.lookUpMrn('qc-157'));
  await expect(addChart(fresh)).rejects.toThrow('Patient already exists');
});
