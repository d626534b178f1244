import { expect, test } from 'vitest';
import { holdsStored, shoot, until, untilChart, wardWithChart } from './support';

/** Makes the device's server look like a later release, whose pages `rewrite` has been through. */
function rewritePages(device, rewrite) {
  device.intercept = async ({ line }, pass) => {
    const reply = await pass();
    if (line !== 'GET /sync' || !reply.ok) return reply;
    const page = await reply.json();
    return Response.json({ ...page, changes: page.changes.flatMap(rewrite) });
  };
}

test('the replica keeps the fields and the records that it does not know', async () => {
  const { ward, phone, chart } = await wardWithChart();
  const tablet = await ward.newDevice();
  rewritePages(tablet, ({ type, record }) => [
    { type, record: { ...record, later: { nested: true } } },
    { type: 'laterType', record: { id: 'one', seq: record.seq } },
  ]);
  await ward.signIn(tablet);
  await shoot(phone, chart);
  await untilChart(tablet, chart.patientId, holdsStored(2));
  await tablet.goOffline();
  await tablet.restart();

  const later = { later: { nested: true } };
  expect(await tablet.engine.records.readChart(chart.patientId)).toMatchObject({
    patient: later,
    media: [later, later],
  });
  expect(tablet.status.setAsideCount).toBe(1);
});

test('a deleted photo is refused to a therapist, and devices drop their copies', async () => {
  const { ward, phone, chart, before } = await wardWithChart();
  const viewer = await ward.signedInDevice('workstation', 'therapist', 'therapist');
  const renditions = ['thumbnail', 'preview', 'content'];
  const copiesOn = ({ disk }) => [...disk.cache.keys()].filter((name) => name.startsWith(before.id));
  for (const rendition of renditions) await viewer.engine.files.read(before, rendition);
  await until(() => copiesOn(viewer).length === 3);

  await phone.engine.write.deleteMedia(before, 'Wrong patient');
  const { deletedMedia } = await untilChart(viewer, chart.patientId, ({ media }) => media.length === 0);
  await phone.untilRetired();
  for (const rendition of renditions) {
    await expect(viewer.engine.server.bytes({ path: `/media/${before.id}/${rendition}` })).rejects.toMatchObject({
      status: 404,
    });
  }
  // A doctor may look before bringing it back.
  expect(await phone.engine.files.read(deletedMedia[0], 'thumbnail')).not.toBeNull();
  await phone.restart();
  expect([copiesOn(viewer), copiesOn(phone)]).toEqual([[], []]);
});
