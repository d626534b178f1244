import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { dicomFile } from '../../../packages/domain/test/dicom-files';
import { adobeRgbJpeg, flatPicture, takenAt } from '../../../packages/domain/test/picture-files';
import { decodableCopy } from '../../../packages/domain/src/importing/pictures';
import { openHospital } from '../../bridge/test/support';
import { patientOfFolder, phaseInPath } from '../src/commands/import/folders';
import { readPatientRows } from '../src/commands/import/patient-rows';
import { importPatients } from '../src/commands/import/patients';
import { importPhotos } from '../src/commands/import/photos';
import { ImportRun } from '../src/commands/import/run';
import { addChart, addMedia } from './fixtures';
import { runCommand, useFolder } from './run-command';
import { createTestClinic, startTestServer } from './support';

const folder = useFolder();
let saved = 0;

function save(content, name = `list-${++saved}.csv`) {
  mkdirSync(dirname(join(folder, name)), { recursive: true });
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const read = async (content, options = {}) =>
  (await readPatientRows(save(content), options)).map((row) =>
    'problem' in row ? row.problem : [row.mrn, row.details.fullName, row.details.dob, row.details.sex].join(),
  );

async function workbook(rows) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  const cell = (value, column, row) =>
    typeof value === 'string'
      ? `<c r="${'ABC'[column]}${row}" t="inlineStr"><is><t>${value}</t></is></c>`
      : `<c r="${'ABC'[column]}${row}" s="${column === 0 ? 1 : 2}"><v>${value}</v></c>`;
  const lines = rows.map(
    (cells, at) => `<row r="${at + 2}">${cells.map((value, column) => cell(value, column, at + 2)).join('')}</row>`,
  );
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'workbook.xml': `<workbook xmlns:r="${relations}"><sheets><sheet name="List" sheetId="1" r:id="r1"/></sheets></workbook>`,
    '_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="r2" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
    'styles.xml':
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'worksheets/sheet1.xml': `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`,
  };
  for (const [name, xml] of Object.entries(parts)) await zip.add(`xl/${name}`, new TextReader(xml));
  return zip.close();
}

describe('a list of patients', () => {
  const wanted = ['00123,Zoë Müller,1980-04-03,F', '7,Jan Sample,1975-12-25,unknown'];

  test.for([
    'MRN,Name,DOB,Sex\n00123,Zoë Müller,1980-04-03,F\n7,Jan Sample,1975-12-25,',
    '\ufeffsep=;\r\nPatients, all\r\n\r\nPat.-Nr.;Name;Vorname;Geburtsdatum;Geschlecht;\r\n00123;Müller;Zoë;3.4.1980;w;\r\n;;;;;\r\n7;Sample;Jan;25.12.1975;N/A;',
    'ID\tLast Name\tFirst Name\tGender\tDate of Birth\tPatient ID\n1\tMüller\tZoë\tFemale\t04/03/80 12:00 AM\t="00123"\n2\tSample\tJan\t\t12/25/75\t7.0',
    Buffer.from(
      '\ufeffmrn,full_name,birth_date,sex\n\'00123, "Zoë Müller",3 Apr 1980,f\n7,Jan Sample,27753,U',
      'utf16le',
    ),
    Buffer.from('MRN;Name;DOB;Sex\n00123;Zoë Müller;19800403;F\n7;Jan Sample;19751225;', 'latin1'),
  ])('is read however it was saved: %#', async (content) => {
    expect(await read(content)).toEqual(wanted);
  });

  test('keeps the zeros that a workbook only shows', async () => {
    const rows = [
      ['MRN', 'Name', 'DOB'],
      [123, 'Zoë Müller', 29314],
      ['7', 'Jan Sample', 27753],
    ];
    expect(await read(await workbook(rows))).toEqual([wanted[0].replace(',F', ',unknown'), wanted[1]]);
    rows[2][2] = '25/12/1975';
    await expect(read(await workbook(rows))).rejects.toThrow('may have swapped day and month');
  });

  test('stops where a column is unclear, and names the option to give', async () => {
    const unclear = 'MRN,Name,DOB\n1,A B,03/04/1980\n2,C D,05/05/1980\n';
    await expect(read(unclear)).rejects.toThrow(/row 2 has 03\/04\/1980.*--dates dmy/);
    expect((await read(unclear, { dates: 'mdy' }))[0]).toContain('1980-03-04');
    await expect(read(`${unclear}3,E F,13/01/1980\n4,G H,01/13/1980`)).rejects.toThrow('two orders');
    const cyrillic = Buffer.from('MRN,Name,DOB\n1,\xc8\xe2\xe0\xed,1980-04-03', 'latin1');
    await expect(read(cyrillic)).rejects.toThrow('--encoding');
    expect(await read(cyrillic, { encoding: 'windows-1251' })).toEqual(['1,Иван,1980-04-03,unknown']);
    await expect(read('Card,Name,DOB\n1,A B,1980-04-03')).rejects.toThrow('--column mrn=');
    expect(await read('Card,Name,DOB\n1,A B,1980-04-03', { column: { mrn: 'card' } })).toHaveLength(1);
    await expect(read('MRN,Name,DOB\n1,"A B,1980-04-03\n2,C D,1980-04-03')).rejects.toThrow('Row 2');
    expect(await read('MRN,Name,DOB\n1.2E+11,A,1980-04-03\n2,B, C,1980-04-03\n3,D,1980-02-30')).toEqual(
      [/MRN may contain/, /more cells/, /not a date/].map((words) => expect.stringMatching(words)),
    );
  });
});

test.for([
  ['00123', '00123'],
  ['Müller_Zoe_00123', '00123'],
  ['MRN 00123-Mueller 1980-04-12', '00123'],
  ['qc-12 Sample (rhinoplasty)', 'QC-12'],
  ['Zoë Müller', null],
  ['123 Zoë Müller', null],
  ['00123 Jan Sample', null],
  ['2019-03-12', null],
])('the folder %s is that of %s', ([name, mrn]) => {
  const people = { '00123': 'Zoë Müller', 'QC-12': 'Jan Sample', 12: 'Ann Other' };
  const holders = new Map(
    Object.entries(people).map(([mrn, fullName]) => [mrn, { patient: { fullName }, details: { mrn, fullName } }]),
  );
  expect(patientOfFolder(name, holders).details?.mrn ?? null).toBe(mrn);
});

test('a name gives a phase only where it says nothing else', () => {
  const paths = ['Nose/Pre-op/1.jpg', 'Nose/after 6 weeks.jpg', 'Post-auricular flap/1.jpg'];
  expect(paths.map(phaseInPath)).toEqual(['pre', 'post', undefined]);
});

/** Runs an import in this process, and gives its report. */
async function report(services, doctor, task, place, { isDry = false, ...options } = {}) {
  const run = new ImportRun(
    services,
    { clinicId: doctor.user.clinicId, userId: doctor.user.id, deviceId: null },
    isDry,
  );
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await task(run, place, options);
  run.report();
  const lines = log.mock.calls.flat();
  log.mockRestore();
  return lines.join('\n');
}

test('a clinic moves in beside its running server, and a second run adds nothing', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const clinic = await createTestClinic(server);
  const doctor = await clinic.addDoctor();
  const all = async (path) => (await doctor.api.get(`${path}?limit=100`)).items;
  const run = (...rest) => report(server.services, doctor, ...rest);

  const list = save(
    'MRN,Name,DOB\n00123,Zoë Müller,1980-04-03\n7,Jan Sample,1975-12-25\n8,A B,1990-01-01\n8,C D,1990-01-01',
  );
  expect(await run(importPatients, list, { isDry: true })).toContain('Would add 2 patients');
  const { status, output } = await runCommand(server.storage, ['import', 'patients'], list, '--as', doctor.email).ended;
  expect([status, output]).toEqual([0, expect.stringMatching(/row 5 \(8\).*different people[^]*Added 2 patients/)]);
  const again = await run(
    importPatients,
    save('MRN,Name,DOB\n00123,Zoe Muller,1980-04-03\n7,Jan Sample,1975-12-24\n123,Zoë Müller,1980-04-03'),
  );
  expect(again).toMatch(/row 3.*born 1975-12-25.*\n.*row 4.*already as 00123.*\nAdded nothing. Already there: 1/);
  expect((await all('/patients')).map(({ dob }) => dob).sort()).toEqual(['1975-12-25', '1980-04-03']);

  const tiff = await flatPicture([201, 80, 70]).tiff({ compression: 'lzw' }).toBuffer();
  const files = {
    '00123 Müller/Nose/_DSC1.JPG': await adobeRgbJpeg(),
    '00123 Müller/Nose/2024-06-01/scan.tif': tiff,
    '00123 Müller/Nose/After/2024-05-20.bmp': decodableCopy(tiff, 'tiff'),
    '00123 Müller/Nose/reset.jpg': await takenAt('1970:01:01 00:03:10'),
    '00123 Müller/Nose/Thumbs.db': 'junk',
    '00123 Müller/CT/IM1': dicomFile({ patientId: '00123' }),
    '00123 Müller/CT/IM2': dicomFile({ patientId: '7' }),
    'Jan Sample/1.jpg': await takenAt('2024:05:05 11:00:00'),
  };
  for (const [name, bytes] of Object.entries(files)) save(bytes, `tree/${name}`);
  const tree = join(folder, 'tree');
  expect(await run(importPhotos, tree, { isDry: true })).toContain('Left out: 3.');
  expect(await all('/media')).toEqual([]);
  expect(await run(importPhotos, tree)).toMatch(
    /IM2.*patient ID 7.*\n.*reset.jpg.*never set.*\n.*Jan Sample.*no MRN.*\nAdded 2 episodes, 4 files/,
  );
  expect(await run(importPhotos, tree)).toContain('Added nothing. Already there: 4.');

  const titles = new Map((await all('/episodes')).map(({ id, title }) => [id, title]));
  const media = (await all('/media')).sort((first, second) => first.capturedAt.localeCompare(second.capturedAt));
  expect(
    media.map(({ episodeId, phase, capturedAt }) => [titles.get(episodeId), phase, capturedAt.slice(0, 10)]),
  ).toEqual([
    ['Nose', 'pre', '2024-05-05'],
    ['Nose', 'post', '2024-05-20'],
    ['Nose', 'followup', '2024-06-01'],
    ['CT', 'pre', '2025-03-01'],
  ]);
  const posted = await addMedia(doctor.api, await addChart(doctor.api), await adobeRgbJpeg());
  for (const { id } of [...media.slice(0, 3), posted]) {
    const { channels } = await sharp(await doctor.api.get(`/media/${id}/preview`)).stats();
    expect(channels.map(({ mean }) => mean)).toEqual([201, 80, 71].map((level) => expect.closeTo(level, -0.8)));
  }
  const { items } = await clinic.admin.api.get(`/audit-events?patientId=${media[0].patientId}&action=upload`);
  expect(items).toMatchObject(media.map(() => ({ userId: doctor.user.id, deviceId: null })));
}, 120_000);

test('the bridge’s folder is read back with its labels, into the same clinic or another', async () => {
  const { server, api, doctor, folder: written, catchUp } = await openHospital();
  const chart = await addChart(api);
  const labels = {
    phase: 'post',
    view: 'face.front',
    shotListId: 'face',
    bodySite: '=cheek',
    side: 'left',
    rotation: 90,
    flipped: true,
  };
  const capturedAt = '2025-03-02T09:00:00.000+09:00';
  const photo = await addMedia(api, chart, await takenAt('2020:02:02 10:00:00'), { ...labels, capturedAt });
  await catchUp();
  expect(await report(server.services, doctor, importPhotos, written)).toBe(
    'Added nothing. Already there: 1. Left out: 0.',
  );

  const other = await (await createTestClinic({ url: server.url, setupCode: await server.newSetupCode() })).addDoctor();
  expect(await report(server.services, other, importPhotos, written)).toContain('Added 1 patient, 1 episode, 1 file.');
  expect((await other.api.get('/media')).items).toMatchObject([
    { ...labels, capturedAt, sha256: photo.sha256, uploadState: 'stored' },
  ]);
  const [{ title, procedureDate, kind }] = (await api.get('/episodes')).items;
  expect((await other.api.get('/episodes')).items).toMatchObject([{ title, procedureDate, kind }]);
}, 120_000);
