import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { addChart, holdsStored, openWard, PASSWORD, sha256, shoot, until, untilBundle, untilChart } from './support';

/** The admin is back in. The phone waits for approval, with the second of two shots still unsent. */
async function restoredWard() {
  const ward = await openWard({ embedded: true });
  const [phone, desk] = [await ward.signedInDevice('phone'), await ward.signedInDevice('workstation')];
  const chart = await addChart(phone);
  const shots = [await shoot(phone, chart)];
  await untilChart(desk, chart.patientId, holdsStored(1));
  await ward.server.backUp();
  await phone.goOffline();
  shots.push(await shoot(phone, chart));

  const [{ code }] = await ward.server.restore();
  phone.goOnline();
  for (const device of [ward.admin, phone, desk]) {
    device.engine.wake();
    await until(() => device.status.session.phase === 'signedOut');
  }
  expect(phone.status.pendingFiles).toBe(1);

  await ward.admin.engine.session.recoverAdmin({ code, password: PASSWORD });
  return { ward, phone, desk, chart, shots };
}

test('after a restore, devices carry on once confirmed, and no photo is lost', { timeout: 120_000 }, async () => {
  const { ward, phone, desk, chart, shots } = await restoredWard();
  const { inviteCode } = await ward.asAdmin('POST', `/users/${ward.staff.get('doctor').id}/reset-password`, {});
  await phone.engine.session.acceptInvite({ code: inviteCode, password: PASSWORD });
  expect(phone.status.session.phase).toBe('pending');
  // The queue gets a turn between the approval and the sign-in that follows it.
  phone.intercept = async ({ line }, pass) => {
    if (line === 'POST /auth/login') await phone.engine.retry().then(() => pause(300));
    return pass();
  };
  for (const device of [phone, desk]) await ward.signIn(device);

  await untilChart(desk, chart.patientId, holdsStored(shots.length));
  const newcomer = await ward.signedInDevice('workstation');
  const { media } = await untilChart(newcomer, chart.patientId, holdsStored(shots.length));
  for (const [index, shot] of shots.entries()) {
    expect(sha256(await newcomer.engine.files.read(media[index], 'content'))).toBe(sha256(shot.content));
  }
});

test('a device that is approved before its doctor signs in sends to Needs filing', { timeout: 120_000 }, async () => {
  const { ward, phone, chart, shots } = await restoredWard();
  await ward.asAdmin('POST', `/devices/${phone.status.deviceId}/approve`, {});
  await phone.engine.retry();

  const colleague = await ward.signedInDevice('workstation', 'colleague');
  const bundle = await untilBundle(colleague);
  expect(bundle).toMatchObject({ reason: 'ended_session', suggestedPatientId: chart.patientId });
  const { media } = await untilChart(colleague, bundle.id, holdsStored(1));
  expect(sha256(await colleague.engine.files.read(media[0], 'content'))).toBe(sha256(shots[1].content));
});
