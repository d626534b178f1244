import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { PatientSearch } from '../../src/features/charts/patients/search';
import { verifyAuditLogs } from '../../src/features/oversight/audit/verify';
import { Archive } from '../../src/features/oversight/backup/archive';
import { restore } from '../../src/features/oversight/backup/restore';
import { loadTables } from '../../src/features/oversight/backup/tables';
import { createServices } from '../../src/features/services';
import { connectStorage, openStorage } from '../../src/storage';
import { ensureKeyFile } from '../../src/storage/crypto/key-file';
import { checkInstallation } from '../../src/storage/db/installation';
import { migrate } from '../../src/storage/db/migrate';
import { createTable } from '../../src/storage/db/migrations/table';
import { addChart, addMedia, createWorld } from '../fixtures';
import { useFolder } from '../run-command';
import { postgresProgram } from '../support/hospital-services';
import { noProgress } from '../support/test-server';
import { newStorageSettings } from '../support/test-storage';

const root = useFolder();
const released = (name: string) =>
  fileURLToPath(new URL(`../../../../fixtures/formats/0.1.0/${name}`, import.meta.url));

const dumpOf = ({ databaseUrl }) =>
  execFileSync(postgresProgram('pg_dump'), ['--data-only', databaseUrl], { maxBuffer: Infinity }).toString();

/** The rows of the dump, without their sealed values, ids, times, hashes and numbers. */
function wordsIn(dump: string) {
  const rows = [...dump.matchAll(/^COPY public\.(?!kysely|installation).*\n((?:.*\n)*?)\\\.$/gm)].map(
    ([, body]) => body,
  );
  const opaque = /^(\x01.*|\\N|\\\\x.*|\$argon2.*|[\d-]+T[\d:.]+Z|[\da-f-]{12,}(\..*\.v1)?|\d*)$/; // eslint-disable-line no-control-regex
  return [...new Set(rows.join('').split(/[\t\n]/))].filter((value) => !opaque.test(value));
}
const OWN_WORD = /^[a-z]+([A-Z_][a-z]+)*$/;

test('a dump holds no name, MRN, date of birth, diagnosis, site, note or reason, in any table', async () => {
  const { server, api } = await createWorld();
  onTestFinished(() => server.stop());
  const fields = { fullName: 'Zelda Unmistakable', mrn: 'QC-157', diagnosisCode: 'EH94', diagnosisTitle: 'A scar' };
  const chart = await addChart(api, fields);
  const media = await addMedia(api, chart, undefined, { bodySite: 'Left cheek' });
  await api.post(`/media/${media.id}/delete`, { reason: 'Taken of the wrong ear' });
  const { db } = server.services;
  await createTable(db, 'later', { columns: { id: 'text', note: 'text' }, key: ['id'] });
  await db.insertInto('later').values({ id: randomUUID(), note: 'A later feature' }).execute();
  await db.updateTable('later').set({ note: 'Its note' }).where('note', 'in', ['A later feature']).execute();

  const words = wordsIn(dumpOf(server.storage));
  expect(words).toEqual(expect.arrayContaining(['media', 'doctor']));
  expect(words.filter((word) => !OWN_WORD.test(word))).toEqual([]);
  expect(await db.selectFrom('later').select('note as renamed').execute()).toEqual([{ renamed: 'Its note' }]);
  await expect(db.selectFrom('later').selectAll().where('note', 'like', 'Its%').execute()).rejects.toThrow('sealed');
  for (const query of ['q=mistak', 'mrn=qc-157'])
    expect((await api.get(`/patients?${query}`)).items).toMatchObject([fields]);
});

async function expectSealedAndWhole(settings) {
  const services = createServices(await openStorage(settings));
  onTestFinished(() => services.db.destroy());
  expect(wordsIn(dumpOf(settings)).filter((word) => !OWN_WORD.test(word))).toEqual([]);
  const { clinicId, mrn } = await services.db.selectFrom('patientKeys').selectAll().executeTakeFirstOrThrow();
  const search = (query) => new PatientSearch().search({ db: services.db, clinicId }, { ...query, limit: 10 });
  const { items } = await search({ mrn });
  expect(items).toMatchObject([{ mrn }]);
  expect((await search({ q: items[0].fullName })).items).toEqual(items);
  return (await verifyAuditLogs(services, () => undefined)).problems;
}

test('a database of 0.1.0 is sealed by its upgrade, and not by a wrong key', async () => {
  const settings = { ...(await newStorageSettings(root)), keyFile: join(root, 'released.key') };
  cpSync(released('master.key'), settings.keyFile);
  const old = await connectStorage(settings);
  const archive = new Archive(released('backup'), old.keys);
  const snapshot = await archive.readSnapshot(await archive.chooseSnapshot());
  await migrate(old.db, snapshot.migration);
  await loadTables(old.db.withoutPlugins(), archive, snapshot, noProgress);
  await checkInstallation(old.db, old.blobs, old.keys);
  for (const [id, head] of Object.entries(snapshot.auditHeads!))
    await old.blobs.putNote(`audit-head-${id}`, Buffer.from(head, 'base64'));
  await old.db.destroy();

  await ensureKeyFile(join(root, 'wrong.key'));
  await expect(openStorage({ ...settings, keyFile: join(root, 'wrong.key') })).rejects.toThrow('does not open');
  expect(dumpOf(settings)).toContain('"fullName"');
  expect(await expectSealedAndWhole(settings)).toEqual([]);
});

test('a backup of 0.1.0 is sealed as it is restored', async () => {
  const settings = { ...(await newStorageSettings(root)), keyFile: released('master.key') };
  expect((await restore(settings, { folder: released('backup') }, noProgress)).damaged).toEqual([]);
  expect(await expectSealedAndWhole(settings)).toEqual([]);
});
