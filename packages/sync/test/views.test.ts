import { mrnKey, patientSearchKey } from '@clinic-photos/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DirectoryLog } from '../src/replica/directory-log';
import { inListOrder, listingOf, Roster } from '../src/replica/roster';
import { DamagedDataError, SealedStore } from '../src/storage/sealed-store';
import { PatientIndex } from '../src/view/patient-index';
import { until, wardWithChart } from './support';
import { MemoryDisk, nodeCrypto } from './support/memory-ports';

const IDS = [...'abcdefgh'];
const MRNS = ['A-1', 'a-1', 'A1', 'B-2', '3'];
const patientsOf = (listings) => listings.map(({ patient }) => patient);
const somePatient = fc.record({
  fullName: fc.constantFrom('Zoë Sample', 'Zoe Sample', 'Ann-Marie Example', 'Ann–Marie Example', '山田 花子'),
  mrn: fc.constantFrom(...MRNS),
  deleted: fc.boolean(),
  seq: fc.nat(2),
});

test('after any changes, the index agrees with sorting everyone and looking through their MRNs', () => {
  const someChanges = fc.array(fc.tuple(fc.constantFrom(...IDS), fc.option(somePatient)));
  const property = fc.property(fc.array(somePatient, { maxLength: 5 }), fc.array(someChanges), (stored, rounds) => {
    const held = new Map(stored.map((patient, at) => [IDS[at], { id: IDS[at], ...patient }]));
    const index = new PatientIndex(new Roster([...held.values()].map(listingOf).sort(inListOrder)));
    for (const round of rounds) {
      const changes = new Map(round.map(([id, patient]) => [id, patient && { id, ...patient }]));
      index.update(changes);
      for (const [id, patient] of changes) held.set(id, patient);
      const known = [...held.values()].filter(Boolean);
      const order = (patient) => `${patientSearchKey(patient)}\0${patient.id}`;
      const listed = known.filter(({ deleted }) => !deleted).sort((a, b) => (order(a) < order(b) ? -1 : 1));
      expect(patientsOf(index.listed)).toEqual(listed);
      for (const mrn of [...MRNS, MRNS[0]]) {
        const holders = known.filter((patient) => mrnKey(patient.mrn) === mrnKey(mrn));
        expect(holders.length > 0 ? holders : [null]).toContainEqual(index.findByMrn(mrn));
      }
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a long directory of mixed records loads as it was saved, however often it is compacted', async () => {
  const disk = new MemoryDisk();
  const store = new SealedStore(disk.ports().store, await nodeCrypto.cipher(new Uint8Array(32)));
  const saved = new Map();
  let [log, seq, compactions] = [await DirectoryLog.load(store), 0, 0];
  for (let round = 0; round < 60; round++) {
    const changes = Array.from({ length: 125 }, () => {
      const person = {
        id: `${++seq % 700}`,
        seq,
        fullName: `Name ${(seq * 31) % 97}`,
        mrn: '1',
        deleted: seq % 9 === 0,
      };
      return { type: seq % 7 ? 'patient' : 'user', record: { ...person, ...(seq % 3 === 0 && { changedAt: 'then' }) } };
    });
    const lateAnswer = { type: 'patient', record: { id: '1', seq: 0, fullName: 'Outdated', mrn: '1' } };
    const batch = new Map();
    log.stage([...changes, lateAnswer], batch)();
    await store.commit(batch);
    for (const { record } of changes) saved.set(record.id, record);
    if (log.isCluttered) await log.compact(store).then(() => compactions++);

    const loaded = await DirectoryLog.load(store);
    const records = [...loaded.records.all('patient'), ...loaded.records.all('user')];
    expect(Object.fromEntries(records.map((record) => [record.id, record]))).toEqual(Object.fromEntries(saved));
    const { listings } = loaded.roster;
    const columnsOf = ({ id, searchKey, receivedAt, deleted }) => [id, searchKey, receivedAt, deleted].join();
    expect(listings.map(columnsOf)).toEqual(patientsOf(listings).map(listingOf).sort(inListOrder).map(columnsOf));
    if (round % 25 === 24) log = loaded;
  }
  expect(compactions).toBe(3);

  disk.store.delete([...disk.store.keys()].findLast((key) => key.includes('page')));
  await expect(DirectoryLog.load(store)).rejects.toThrow(DamagedDataError);
});

test('screens share an open chart, and one that opens after a write starts from that write', async () => {
  const { phone, chart } = await wardWithChart();
  await phone.goOffline();
  function watch() {
    const seen = [];
    const stop = phone.engine.records.watchChart(chart.patientId, (given) => seen.push(given), expect.unreachable);
    return { seen, stop };
  }
  const first = watch();
  await until(() => first.seen[0]);
  const second = watch();
  expect(second.seen[0]).toBe(first.seen[0]);

  first.stop();
  await phone.engine.write.editPatient(chart.patientId, { fullName: 'Zoë Renamed' });
  const third = watch();
  expect((await until(() => third.seen[0])).patient.fullName).toBe('Zoë Renamed');
  expect(second.seen.at(-1)).toBe(third.seen[0]);
  expect(first.seen).toHaveLength(1);
});
