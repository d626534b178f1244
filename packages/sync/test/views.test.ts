import { mrnKey, patientSearchKey } from '@clinic-photos/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DirectoryLog } from '../src/replica/directory-log';
import { SealedStore } from '../src/storage/sealed-store';
import { PatientIndex } from '../src/view/patient-index';
import { until, wardWithChart } from './support';
import { MemoryDisk, nodeCrypto } from './support/memory-ports';

const IDS = [...'abcdefgh'];
const MRNS = ['A-1', 'a-1', 'B-2', '3'];
const somePatient = fc.record({
  fullName: fc.constantFrom('Zoë Sample', 'Zoe Sample', 'Ann-Marie Example', 'Ann–Marie Example', '山田 花子'),
  mrn: fc.constantFrom(...MRNS),
  deleted: fc.boolean(),
  seq: fc.nat(2),
});

test('after any changes, the index agrees with sorting and searching everyone', () => {
  const someChanges = fc.array(fc.tuple(fc.constantFrom(...IDS), fc.option(somePatient)));
  const property = fc.property(fc.array(someChanges), (rounds) => {
    const [index, held] = [new PatientIndex(), new Map()];
    for (const round of rounds) {
      const changes = new Map(round.map(([id, patient]) => [id, patient && { id, ...patient }]));
      index.update(changes);
      for (const [id, patient] of changes) held.set(id, patient);
      const known = [...held.values()].filter(Boolean);
      const order = (patient) => `${patientSearchKey(patient)}\0${patient.id}`;
      const listed = known.filter(({ deleted }) => !deleted).sort((a, b) => (order(a) < order(b) ? -1 : 1));
      expect(index.listed).toEqual(listed);
      expect(index.search('EXAMPLE annmarie')).toEqual(listed.filter(({ fullName }) => fullName.startsWith('Ann')));
      for (const mrn of MRNS) {
        const holders = known.filter((patient) => mrnKey(patient.mrn) === mrnKey(mrn));
        expect(holders.length > 0 ? holders : [null]).toContainEqual(index.findByMrn(mrn));
      }
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a long directory of mixed records loads as it was saved, also once it is compacted', async () => {
  const disk = new MemoryDisk();
  const store = new SealedStore(disk.ports().store, await nodeCrypto.cipher(new Uint8Array(32)));
  const log = await DirectoryLog.load(store);
  for (let seq = 0; seq < 4000;) {
    const changes = Array.from({ length: 125 }, () => ({
      type: ++seq % 7 ? 'patient' : 'user',
      record: { id: `${seq % 700}`, seq, note: seq % 2 ? null : [seq], ...(seq % 3 === 0 && { changedAt: 'then' }) },
    }));
    const batch = new Map();
    log.stage(changes, batch)();
    await store.commit(batch);
  }
  const contents = ({ records }) => records.changes().sort((a, b) => a.record.seq - b.record.seq);
  for (const segments of [16, 1]) {
    expect(disk.store.size).toBe(segments);
    expect(contents(await DirectoryLog.load(store))).toEqual(contents(log));
  }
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
