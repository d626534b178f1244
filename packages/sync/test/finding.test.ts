import { localDate } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { Digests } from '../src/replica/digests';
import { SealedStore } from '../src/storage/sealed-store';
import { addChart, openWard, shoot, until } from './support';
import { MemoryDisk, nodeCrypto } from './support/memory-ports';

const finderOf = (device) => device.engine.records.directory.getState().finder;
const mrnsOf = (listings) => listings.map(({ patient }) => patient.mrn);
const found = (device, query, options?) => mrnsOf(finderOf(device).search(query, options));

test('a colleague finds patients by their care, offline after a restart, and unsent work is found at once', async () => {
  const ward = await openWard();
  const phone = await ward.signedInDevice();
  const desk = await ward.signedInDevice('phone', 'colleague');
  await phone.goOffline();
  const nose = await addChart(phone, { mrn: '157', fullName: 'Zoë Müller', diagnosisTitle: 'Deviated septum' });
  await addChart(phone, { mrn: '1570', fullName: 'Ann Septum' });
  await phone.engine.write.createPatient({ mrn: '99', fullName: 'Bo Young', dob: '1990-05-05', sex: 'M' });
  await shoot(phone, nose, { bodySite: 'Columella' });

  function expectFound(device) {
    expect(found(device, 'rhinoplasty')).toEqual(['1570', '157']);
    expect(found(device, 'mueller columella')).toEqual(['157']);
    expect(found(device, '157')).toEqual(['157', '1570']);
    expect(found(device, 'septum')).toEqual(['1570', '157']);
    expect(found(device, '1990-05-05')).toEqual(['99']);
    expect(finderOf(device).digestOf(nose.patientId).episode).toBe('Rhinoplasty');
  }
  expectFound(phone);
  phone.goOnline();
  await phone.untilRetired();
  expectFound(phone);
  await until(() => found(desk, 'columella').length > 0);
  await desk.goOffline();
  await desk.restart();
  await desk.engine.session.unlock();
  await until(() => found(desk, 'columella').length > 0);
  expectFound(desk);

  const list = (device, scope, order, today = localDate(Date.now())) =>
    mrnsOf(finderOf(device).list(scope, order, { userId: device.status.session.user.id, today }));
  expect(list(desk, 'all', 'firstName')).toEqual(['1570', '99', '157']);
  expect(list(desk, 'all', 'lastName')).toEqual(['157', '1570', '99']);
  expect(list(desk, 'all', 'mrn')).toEqual(['99', '157', '1570']);
  expect(list(desk, 'all', 'lastPhoto')[0]).toBe('157');
  expect([list(phone, 'mine', 'mrn').length, list(desk, 'mine', 'mrn').length]).toEqual([3, 0]);
  expect([list(desk, 'recent', 'mrn').length, list(desk, 'recent', 'mrn', '2099-01-01').length]).toEqual([3, 0]);
  await phone.engine.write.createEpisode(nose.patientId, { title: 'Revision', procedureDate: '2031-03-03' });
  expect(list(phone, 'today', 'mrn', '2031-03-03')).toEqual(['157']);
});

test('corrections reach the search and the album, and the deleted are found only when asked for', async () => {
  const phone = await (await openWard()).signedInDevice();
  const { write, records } = phone.engine;
  const [wrong, right] = [
    await addChart(phone, { mrn: '1' }),
    await addChart(phone, { mrn: '2', fullName: 'Bo Other' }),
  ];
  for (const bodySite of ['Chin', 'Chin', 'Heel']) await shoot(phone, wrong, { bodySite });
  const [before, after, heel] = [...(await records.readChart(wrong.patientId)).media].sort((first, second) =>
    first.bodySite.localeCompare(second.bodySite),
  );
  const comparisonId = await write.fileComparison(before, after, { note: null, mode: 'sideBySide', alignment: null });
  await write.refile([heel], { ...right, reason: 'Wrong patient' });
  await phone.untilRetired();
  expect(found(phone, 'heel')).toEqual(['2']);
  expect(finderOf(phone).album('chin')).toMatchObject([{ patientId: wrong.patientId, comparisonId }]);
  expect(finderOf(phone).album('heel')).toEqual([]);

  await write.deleteMedia(after, 'Blurred');
  await write.deletePatient(right.patientId, 'Test entry');
  await phone.untilRetired();
  expect(finderOf(phone).album('')).toEqual([]);
  expect([found(phone, 'other'), found(phone, 'other', { withDeleted: true })]).toEqual([[], ['2']]);
});

test('digests load as they were saved, however often they are compacted', async () => {
  const store = new SealedStore(new MemoryDisk().ports().store, await nodeCrypto.cipher(new Uint8Array(32)));
  const saved = new Map();
  let [digests, compactions] = [new Digests(), 0];
  for (let round = 0; round < 120; round++) {
    const parts = Array.from({ length: 60 }, (_, at) => [`${(round * 41 + at) % 300}`, { episode: `${round}` }]);
    const batch = new Map();
    digests.stage(parts, batch)();
    await store.commit(batch);
    for (const [id, { episode }] of parts) saved.set(id, episode);
    if (digests.isCluttered) await digests.compact(store).then(() => compactions++);
    const loaded = new Digests();
    await loaded.load(store);
    expect([...saved.keys()].map((id) => loaded.get(id).episode)).toEqual([...saved.values()]);
    if (round % 25 === 24) digests = loaded;
  }
  expect(compactions).toBe(2);
});
