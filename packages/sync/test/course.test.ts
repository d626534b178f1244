import { catalogueOf, courseOf, firstCapturedAt, measurementsOf, visitEpisode } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { addChart, holdsStored, shoot, until, untilChart, wardWithChart } from './support';

const settled = (...devices) => Promise.all(devices.map((device) => device.untilRetired()));
const read = (device, { patientId }) => device.engine.records.readChart(patientId);
const ask = (device, method, path, body?) =>
  device.engine.server.json({ method, path, body }, { parse: (value) => value });

test('a planned episode becomes a procedure with its date, and an impossible year is refused', async () => {
  const { phone, chart } = await wardWithChart();
  const { write } = phone.engine;
  const id = await write.createEpisode(chart.patientId, {
    title: 'Otoplasty',
    kind: 'planned',
    procedureDate: '2026-01-05',
  });
  await settled(phone);
  const patch = (body) => ask(phone, 'PATCH', `/episodes/${id}`, body);
  expect(await patch({ kind: 'planned', procedureDate: '2026-01-04' })).toMatchObject({ kind: 'planned' });
  expect(await patch({ procedureDate: '2026-02-01' })).toMatchObject({ kind: 'procedure' });
  for (const procedureDate of ['0026-02-01', '2926-02-01']) {
    await expect(patch({ procedureDate })).rejects.toThrow(/date cannot be/);
    await expect(write.createEpisode(chart.patientId, { title: 'Typo', procedureDate })).rejects.toThrow(
      /date cannot be/,
    );
  }
});

test('two offline devices start one visit, and what arrives late follows its merge or brings a removed episode back', async () => {
  const { phone, desk, chart } = await wardWithChart();
  const { patientId } = chart;
  const visit = visitEpisode(patientId, '2026-03-01');
  for (const device of [phone, desk]) {
    await device.goOffline();
    await device.engine.write.run('createEpisode', { ...visit, patientId });
    await shoot(device, { patientId, episodeId: visit.id });
  }
  for (const device of [phone, desk]) device.goOnline();
  const emptyId = await desk.engine.write.createEpisode(patientId, { title: 'Empty', procedureDate: '2026-03-02' });
  await settled(phone, desk);
  const { episodes } = await untilChart(
    phone,
    patientId,
    (shown) => holdsStored(3)(shown) && shown.episodes.length === 3,
  );
  const episode = (id) => episodes.find((each) => each.id === id);

  await phone.goOffline();
  for (const episodeId of [visit.id, emptyId]) await shoot(phone, { patientId, episodeId });
  await expect(desk.engine.write.run('deleteEpisode', { reason: 'Twice' }, episode(chart.episodeId))).rejects.toThrow(
    /still holds/,
  );
  await desk.engine.write.run('mergeEpisode', { intoEpisodeId: chart.episodeId, phase: 'post' }, episode(visit.id));
  await desk.engine.write.run('deleteEpisode', { reason: 'Twice' }, episode(emptyId));
  await settled(desk);
  expect((await read(desk, chart)).episodes.map(({ title }) => title)).toEqual(['Rhinoplasty']);

  phone.goOnline();
  const whole = await untilChart(desk, patientId, holdsStored(5));
  expect(whole.episodes.map(({ title }) => title)).toEqual(['Rhinoplasty', 'Empty']);
  const phases = whole.media.filter(({ episodeId }) => episodeId === chart.episodeId).map(({ phase }) => phase);
  expect(phases).toEqual(['pre', 'post', 'post', 'pre']);
  expect(visitEpisode(patientId, '2026-03-01', whole).id).not.toBe(visit.id);
});

test('photos of several episodes take them along to the right patient, with their notes and pins', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  const { write } = phone.engine;
  const other = await addChart(phone, { mrn: 'QC-2', fullName: 'Bo Example' });
  const episodeIn = async (title) => ({
    ...chart,
    episodeId: await write.createEpisode(chart.patientId, { title, procedureDate: '2026-03-01' }),
  });
  const [whole, shared] = [await episodeIn('Whole'), await episodeIn('Shared')];
  await shoot(phone, whole);
  await shoot(phone, shared);
  const stays = await shoot(phone, shared);
  await write.run('createVisitNote', { episodeId: whole.episodeId, date: '2026-03-01', text: 'Dry' });
  await write.run('createSite', { patientId: chart.patientId, overviewId: before.id, pin: { x: 0.5, y: 0.5 } });
  const going = (await read(phone, chart)).media.filter(({ id }) => id !== stays.id);
  await write.refile(going, { patientId: other.patientId, reason: 'Wrong wristband' });
  await settled(phone);

  for (const device of [phone, desk]) {
    const there = await untilChart(device, other.patientId, holdsStored(3));
    const titleOf = ({ episodeId }) => there.episodes.find(({ id }) => id === episodeId)?.title;
    expect(there.media.map(titleOf)).toEqual(['Rhinoplasty', 'Whole', 'Shared']);
    expect([there.records.visitNote.length, there.records.site.length]).toEqual([1, 1]);
    const here = await untilChart(device, chart.patientId, holdsStored(1));
    expect(here.episodes.map(({ title }) => title)).toEqual(['Shared']);
  }
});

test('renaming a site corrects its photos, also one from an offline colleague, and frees the old name', async () => {
  const { phone, desk, chart } = await wardWithChart();
  const heel = { bodySite: 'Heel', side: 'left', view: 'wound.close-up' };
  await shoot(phone, chart, { labels: heel });
  await untilChart(desk, chart.patientId, holdsStored(2));
  await phone.goOffline();
  await shoot(phone, chart, { labels: { ...heel, bodySite: 'heel' } });
  await desk.engine.write.run('createSite', { patientId: chart.patientId, name: 'Heel', side: 'left' });
  await desk.engine.write.run('editSite', { side: 'right' }, (await read(desk, chart)).records.site[0]);
  await settled(desk);
  phone.goOnline();
  await untilChart(desk, chart.patientId, holdsStored(3));
  await shoot(desk, chart, { labels: heel });
  const shown = await untilChart(phone, chart.patientId, holdsStored(4));
  expect(shown.media.slice(1).map(({ bodySite, side }) => `${bodySite} ${side}`)).toEqual([
    'Heel right',
    'Heel right',
    'Heel left',
  ]);
  expect(courseOf(shown, chart.episodeId).rows.map(({ photos }) => photos.length)).toEqual([1, 2, 1]);
});

test('two offline doctors’ pins get two numbers, and merging them joins their photos', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  for (const [device, x] of [
    [phone, 0.2],
    [desk, 0.8],
  ] as const) {
    await device.goOffline();
    const siteId = await device.engine.write.run('createSite', {
      patientId: chart.patientId,
      overviewId: before.id,
      pin: { x, y: 0.5 },
    });
    await shoot(device, chart, { bodySite: 'Lesion 1', siteId });
  }
  phone.goOnline();
  await settled(phone);
  desk.goOnline();
  await settled(desk);
  const shown = await untilChart(phone, chart.patientId, holdsStored(3));
  expect(shown.media.map(({ bodySite }) => bodySite)).toEqual([null, 'Lesion 1', 'Lesion 2']);
  const [first, second] = catalogueOf(shown).sites.flatMap(({ record }) => record ?? []);
  await phone.engine.write.run('mergeSite', { intoSiteId: first.id }, second);
  const merged = await untilChart(desk, chart.patientId, ({ media }) => media[2].bodySite === 'Lesion 1');
  expect(catalogueOf(merged).sites.map(({ name }) => name)).toEqual(['', 'Lesion 1']);
});

test('a date and a turn are corrected with the first date kept, and two measurements are both kept and asked about', async () => {
  const { phone, desk, chart, before } = await wardWithChart();
  await phone.engine.write.refile([before], { capturedAt: '2025-05-06T10:00:00+02:00', rotation: 90, flipped: false });
  const shown = await untilChart(desk, chart.patientId, ({ media }) => media[0].rotation === 90);
  expect([firstCapturedAt(shown.media[0]), shown.media[0].sha256]).toEqual([before.capturedAt, before.sha256]);
  await until(() => desk.patients[0].lastMediaAt.startsWith('2025-05-06'));

  const ruler = { from: { x: 0, y: 1 }, to: { x: 1, y: 1 }, millimetres: 100 };
  for (const [device, x] of [
    [phone, 0.2],
    [desk, 0.3],
  ] as const) {
    await device.goOffline();
    const length = { from: { x: 0, y: 0 }, to: { x, y: 0 } };
    await device.engine.write.run(
      'measure',
      { mediaId: before.id, baseId: null, aspectRatio: 1, ruler, length, outline: null },
      before,
    );
  }
  for (const device of [phone, desk]) {
    device.goOnline();
    await settled(device);
  }
  const { conflicts } = await untilChart(phone, chart.patientId, (each) => each.conflicts.length > 0);
  expect(conflicts).toMatchObject([{ current: { text: '30.0 mm' }, proposed: { text: '20.0 mm' } }]);
  await phone.engine.write.run('settleConflict', { keep: 'proposed' }, conflicts[0]);
  const { records } = await untilChart(desk, chart.patientId, (each) => each.records.measurement.length === 3);
  expect(measurementsOf(records.measurement, before.id).map(({ length }) => length.to.x)).toEqual([0.2, 0.3, 0.2]);
});

test('shot lists have unique names, also when made offline, and a retired one frees its name', async () => {
  const { phone, desk } = await wardWithChart();
  const list = { name: 'Eyelids', views: [{ id: 'face.front', name: 'Front', instruction: '' }] };
  const listsOf = (device) => device.engine.records.directory.getState().shotLists;
  await phone.goOffline();
  for (const device of [phone, desk]) await device.engine.write.createShotList(list);
  await settled(desk);
  phone.goOnline();
  await until(() => listsOf(desk).length === 2);
  expect(
    listsOf(desk)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Eyelids', 'Eyelids (2)']);
  const post = (name) => ask(desk, 'POST', '/shot-lists', { ...list, name, id: crypto.randomUUID() });
  for (const name of [' eyelids', 'Face']) await expect(post(name)).rejects.toThrow('Another list has this name');
  await desk.engine.write.run(
    'editShotList',
    { retired: true },
    listsOf(desk).find(({ name }) => name === 'Eyelids'),
  );
  await settled(desk);
  expect(await post('Eyelids')).toMatchObject({ name: 'Eyelids' });
});
