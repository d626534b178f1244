import { patientSearchKey, searchWords } from '@clinic-photos/domain';
import { expect, test } from 'vitest';
import { newPatient, useWorld } from './fixtures';

const world = useWorld();
const NAMES = ['Ada', 'Zoë', 'Müller', "O'Neil", 'Anna', 'Hannah', '山田', 'Lee'];

test('pages of a search hold every match once and in order, as patients are renamed, deleted and merged', async () => {
  const { api } = world;
  const shown = new Map();
  const keep = (patient) => shown.set(patient.id, patient);
  for (let at = 0; at < 24; at++) {
    keep(await api.post('/patients', newPatient({ mrn: `M${at}`, fullName: `${NAMES[at % 8]} ${NAMES[at % 3]}` })));
  }

  async function expectEverySearch() {
    for (const q of ['', 'a', 'anna', 'muller ada', '山田', 'm17', 'nobody', 'renamed']) {
      const found = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await api.get(`/patients?${new URLSearchParams({ q, cursor, limit: '2' })}`);
        found.push(...page.items.map(patientSearchKey));
        cursor = page.nextCursor;
      }
      const keys = [...shown.values()].map(patientSearchKey).sort();
      expect(found, q).toEqual(keys.filter((key) => searchWords(q).every((word) => key.includes(word))));
    }
  }
  await expectEverySearch();

  const [renamed, deleted, merged, kept] = shown.keys();
  keep(await api.ok('PATCH', `/patients/${renamed}`, { fullName: 'Renamed Anna' }));
  await api.post(`/patients/${deleted}/delete`, { reason: 'A test' });
  await api.post(`/patients/${merged}/merge`, { intoPatientId: kept, reason: 'A test' });
  for (const id of [deleted, merged]) shown.delete(id);
  await expectEverySearch();
  expect((await api.get('/patients?mrn=M2')).items).toMatchObject([{ id: kept }]);
});
