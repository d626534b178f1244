import { expect, test } from 'vitest';
import { addChart, holdsStored, openWard, sha256, shoot, until, untilChart } from './support';

test.each(['doctor', 'therapist'])("a %s's device mends a damaged file that it still holds", async (role) => {
  const ward = await openWard();
  const [phone, desk] = [
    await ward.signedInDevice('phone'),
    await ward.signedInDevice('workstation', 'colleague', role),
  ];
  const chart = await addChart(phone);
  const shot = await shoot(phone, chart);
  const [media] = (await untilChart(desk, chart.patientId, holdsStored(1))).media;
  await desk.engine.files.read(media, 'content');
  const holdsCopy = (device) => [...device.disk.cache.keys()].some((name) => name.includes(`${media.id}.content`));
  await until(() => holdsCopy(phone) && holdsCopy(desk));
  const [holder, other] = role === 'doctor' ? [phone, desk] : [desk, phone];
  await other.goOffline();

  const { blobs, damage, db } = ward.server.services;
  for (const { objectKey } of await db.selectFrom('fileParts').selectAll().execute()) await blobs.remove(objectKey);
  expect(await damage.survey()).toHaveLength(1);
  await untilChart(holder, chart.patientId, (held) => held.media[0].damaged === false);
  other.goOnline();

  const newcomer = await ward.signedInDevice('phone');
  await untilChart(newcomer, chart.patientId, holdsStored(1));
  expect(sha256(await newcomer.engine.files.read(media, 'content'))).toBe(sha256(shot.content));
  await until(() => holder.status.unsentCount === 0);
});
