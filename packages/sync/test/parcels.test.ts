import { parcelHeaders } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import type { Parcel } from '../src';
import { addChart, bundlesOf, holdsStored, shoot, untilChart, wardWithChart } from './support/ward';
import { until } from './support/test-device';

async function post({ url, label, token, read }: Parcel) {
  return (await fetch(url, { method: 'POST', headers: parcelHeaders(label, token), body: await read() })).status;
}

test('a signed-out phone’s parcels, sent backwards and twice, bring a new patient, a photo and an edit', async () => {
  const { phone, desk } = await wardWithChart();
  await phone.goOffline();
  const chart = await addChart(phone, { mrn: 'QC-2', fullName: 'Bram Sample' });
  const { id, content } = await shoot(phone, chart, { side: 1400 });
  const [episode] = (await phone.engine.records.readChart(chart.patientId)).episodes;
  await phone.engine.write.run('editEpisode', { title: 'Revision' }, episode);
  await phone.engine.session.signOut();
  const { parcels, hasEveryFile } = phone.engine.packParcels();
  expect(hasEveryFile).toBe(true);
  for (const parcel of [...parcels.toReversed(), ...parcels]) expect(await post(parcel)).toBe(204);

  const { media, episodes } = await untilChart(desk, chart.patientId, holdsStored(1));
  expect([media[0].id, episodes[0].title, bundlesOf(desk)]).toEqual([id, 'Revision', []]);
  expect(Buffer.from((await desk.engine.files.read(media[0], 'content'))!).equals(content)).toBe(true);

  // Only the server's receipt ends an item, and getting it sends no part again.
  expect(phone.status.pendingFiles).toBe(1);
  phone.requests = [];
  phone.goOnline();
  await phone.untilSent();
  expect(phone.requests.filter((line) => line.startsWith('PUT'))).toEqual([]);
});

test('a file that waits for Retry is left out, and the consignment says so', async () => {
  const { phone, chart } = await wardWithChart();
  phone.intercept = async ({ line }, pass) =>
    line.startsWith('PUT') ? Response.json({ code: 'internal', message: 'Down' }, { status: 500 }) : pass();
  await shoot(phone, chart);
  await until(() => phone.status.outbox[0]?.state === 'failed');
  await phone.goOffline();
  const { id } = await shoot(phone, chart);
  const { parcels, hasEveryFile } = phone.engine.packParcels();
  expect([hasEveryFile, ...parcels.map(({ label }) => label.name)]).toEqual([false, `${id}.body`, `${id}.content.0`]);
});
