import { expect, test } from 'vitest';
import { addChart, holdsStored, openWard, PASSWORD, sha256, shoot, until, untilChart } from './support';

test('after a restore, devices carry on once confirmed, and no photo is lost', { timeout: 120_000 }, async () => {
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
  const { inviteCode } = await ward.asAdmin('POST', `/users/${ward.staff.get('doctor').id}/reset-password`, {});
  await phone.engine.session.acceptInvite({ code: inviteCode, password: PASSWORD });
  expect(phone.status.session.phase).toBe('pending');
  for (const device of [phone, desk]) await ward.signIn(device);

  await untilChart(desk, chart.patientId, holdsStored(shots.length));
  const newcomer = await ward.signedInDevice('workstation');
  const { media } = await untilChart(newcomer, chart.patientId, holdsStored(shots.length));
  for (const [index, shot] of shots.entries()) {
    expect(sha256(await newcomer.engine.files.read(media[index], 'content'))).toBe(sha256(shot.content));
  }
});
