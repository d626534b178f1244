import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hasSharedData, NO_SHARED_DATA, sharedFile } from '../../../e2e/support/pictures';
import { loadEntries, STARTER_ENTRIES } from '../src/features/charts/icd/store';
import { openStorage } from '../src/storage';
import { refusal, useWorld } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { createTestClinic } from './support';
import { newStorageSettings } from './support/test-storage';

const world = useWorld();
const folder = useFolder();

async function codesFor(query, api = world.api) {
  const { items } = await api.get(`/icd/search?q=${encodeURIComponent(query)}`);
  return items.map(({ code }) => code);
}

function referenceList() {
  const lines = readFileSync(sharedFile('icd11/icd11-mms.tsv'), 'utf8').trimEnd().split('\n').slice(1);
  return lines.map((line) => line.split('\t')).map(([code, title, uri]) => ({ code, title, uri }));
}

test.for([
  ['keloid', 'EE60.0'],
  ['  PSORIASIS ', 'EA90'],
  ['carcinoma basal', '2C32'],
  ['melan skin', '2C30'],
  ['ee60.0', 'EE60.0'],
  ['EE600', 'EE60.0'],
  ['EE60.0 Keloid', 'EE60.0'],
  ['atypical nevus', '2F20.1'],
  ['lymphedema', 'BD93'],
  ['necrotizing fasciitis', '1B71'],
  ['Bell’s palsy', '8B88.0'],
  ['port wine', 'LC50.1'],
  ['type 2 diabetes', '5A11'],
])('“%s” finds %s first', async ([query, code]) => {
  expect((await codesFor(query))[0]).toBe(code);
});

test('a word finds its diagnoses at every letter as it is typed', async () => {
  for (const word of ['tumour', 'tumor', 'naevus', 'haemangioma', 'oedema']) {
    const [code] = await codesFor(word);
    for (let length = 2; length <= word.length; length++) {
      const { items } = await world.api.get(`/icd/search?limit=200&q=${word.slice(0, length)}`);
      expect(items, word.slice(0, length)).toContainEqual(expect.objectContaining({ code }));
    }
  }
});

test('the pages of a search hold every match once', async () => {
  const whole = await world.api.get('/icd/search?q=ulcer&limit=200');
  const first = await world.api.get('/icd/search?q=ulcer&limit=6');
  const rest = await world.api.get(`/icd/search?q=ulcer&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toEqual(whole.items);
  expect([first.items.length, first.total, rest.nextCursor]).toEqual([6, whole.items.length, null]);
});

test('a search for nothing, or for signs that mean something to a database, finds nothing', async () => {
  for (const query of ['', ' ', '%', '.*', "'; --", 'zzzz']) expect(await codesFor(query)).toEqual([]);
  expect(await world.api.call('GET', `/icd/search?q=${'a'.repeat(401)}`)).toMatchObject(refusal(400, 'invalid_input'));
});

test('every starter entry has WHO’s own code, title and URI', ({ skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const reference = new Map(referenceList().map((entry) => [entry.code, entry]));
  expect(STARTER_ENTRIES.length).toBeGreaterThan(200);
  expect(STARTER_ENTRIES).toEqual(STARTER_ENTRIES.map(({ code }) => reference.get(code)));
});

test('a running server searches WHO’s workbook once it is imported', { timeout: 180_000 }, async ({ skip }) => {
  skip(!hasSharedData, NO_SHARED_DATA);
  const settings = await newStorageSettings(folder);
  const server = runCommand(settings, 'serve');
  const url = await server.printed(/listening on (\S+)/);
  const { api } = await (
    await createTestClinic({ url, setupCode: await server.printed(/Setup code: (\S+)/) })
  ).addDoctor();
  const importFile = (file) => runCommand(settings, ['icd', 'import'], file).ended;
  expect(await codesFor('cholera', api)).toEqual([]);

  const workbook = sharedFile('icd11/SimpleTabulation-ICD-11-MMS-en.xlsx');
  expect(await importFile(workbook)).toMatchObject({ status: 0, output: expect.stringContaining('18481 codes') });
  expect((await codesFor('cholera', api))[0]).toBe('1A00');

  const truncated = join(folder, 'cut.xlsx');
  writeFileSync(truncated, readFileSync(workbook).subarray(0, 100_000));
  expect(await importFile(truncated)).toMatchObject({ status: 1, output: expect.stringMatching(/^error: .*damaged/) });
  const { db } = await openStorage(settings);
  expect(await loadEntries(db).finally(() => db.destroy())).toEqual(referenceList());
});
