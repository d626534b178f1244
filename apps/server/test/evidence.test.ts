import { execFileSync } from 'node:child_process';
import { createPublicKey, generateKeyPairSync, randomBytes, randomUUID, verify } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';
import { checkExport } from '../src/features/oversight/evidence/check';
import { MAX_OPEN_EXPORTS, zipOf } from '../src/features/oversight/evidence/zip';
import { listParts } from '../src/features/files/store';
import { addChart, addMedia, drawPicture, newMedia, refusal, useWorld } from './fixtures';
import { runCommand, useFolder } from './run-command';

const world = useWorld();
const folder = useFolder();
const MARKUP = `=1+1 <img src=x onerror="alert('x')"> ../Zelda`;

let chart, before, after, deleted, moved, awaited, publicKey;
const jpeg = (width: number) => drawPicture(width, 300).toBuffer();

function saved(name: string, content: Buffer) {
  const path = join(folder, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return path;
}

function exportOf(api, patientId: string, fields = {}): Promise<Buffer> {
  return api.post('/exports', { id: randomUUID(), patientId, annotations: true, ...fields });
}

async function exportReasons(patientId: string) {
  return (await world.admin.get(`/audit-events?action=export&patientId=${patientId}`)).items.map(
    ({ reason }) => reason,
  );
}

async function unzip(zip: Buffer, password?: string) {
  const files: Record<string, Buffer> = {};
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(zip)), { password }).getEntries()) {
    if (!entry.directory) files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

function flipped(bytes: Buffer, at: number, mask = 1) {
  const copy = Buffer.from(bytes);
  copy[at] ^= mask;
  return copy;
}

beforeAll(async () => {
  const { api } = await world.clinic.addDoctor(MARKUP);
  chart = await addChart(api, { mrn: 'EV-1', fullName: MARKUP });
  const at = (day: number) => ({ capturedAt: `2025-03-0${day}T09:00:00+01:00`, bodySite: MARKUP });
  before = await addMedia(api, chart, await jpeg(400), at(1));
  after = await addMedia(api, chart, await jpeg(401), { ...at(2), phase: 'post' });
  await addMedia(api, chart, randomBytes(700_000), { ...at(3), kind: 'document', fileName: MARKUP });
  deleted = await addMedia(api, chart, await jpeg(402), at(4));
  moved = await addMedia(api, chart, await jpeg(403), at(5));
  awaited = await api.post('/media', newMedia(chart, await jpeg(404), at(6)));
  for (const [{ id: mediaId }, text] of [
    [before, MARKUP],
    [before, 'Second thought'],
    [deleted, 'Hidden mark'],
  ]) {
    const items = [{ type: 'point', x: 0.5, y: 0.5, color: 'red', text }];
    await api.post('/annotations', { id: randomUUID(), mediaId, items, visibleDefault: true });
  }
  for (const { id: afterMediaId } of [after, moved]) {
    const pair = { beforeMediaId: before.id, afterMediaId };
    await api.post('/comparisons', { id: randomUUID(), episodeId: chart.episodeId, ...pair, note: MARKUP });
  }
  await api.post(`/media/${deleted.id}/delete`, { reason: MARKUP });
  await api.post('/media/refile', { mediaIds: [moved.id], ...(await addChart(api)), reason: 'It shows Otto Other' });
  publicKey = createPublicKey(await world.anonymous.get('/signing-key'));
});

test("a doctor's export holds the chart, names what it lacks, and passes sha256sum", async () => {
  const files = await unzip(await exportOf(world.api, chart.patientId));
  expect(Object.keys(files)).toEqual([
    'originals/0001-2025-03-01-pre.jpg',
    'annotated/0001-2025-03-01-pre-v1.svg',
    'annotated/0001-2025-03-01-pre-v2.svg',
    'originals/0002-2025-03-02-post.jpg',
    'originals/0003-2025-03-03-pre.pdf',
    'comparisons/0001.svg',
    ...['record.json', 'audit-trail.csv', 'index.html', 'SHA256SUMS', 'SHA256SUMS.sig'],
  ]);
  for (const [name, content] of Object.entries(files)) saved(`unpacked/${name}`, content);
  const checked = execFileSync('sha256sum', ['--strict', '-c', 'SHA256SUMS'], { cwd: join(folder, 'unpacked') });
  expect(checked.toString().match(/: OK$/gm)).toHaveLength(9);
  expect(files.SHA256SUMS.toString()).toContain(`${before.sha256}  originals/0001`);
  expect(verify(null, files.SHA256SUMS, publicKey, files['SHA256SUMS.sig'])).toBe(true);

  const record = JSON.parse(files['record.json'].toString());
  expect(record.patient.fullName).toBe(MARKUP);
  expect(record.media.slice(3)).toMatchObject([
    { id: deleted.id, absence: 'deleted', path: null },
    { id: awaited.id, absence: 'awaited', path: null },
  ]);
  expect(files['index.html'].toString()).toMatch(/File 0005<\/a>: It has not yet arrived/);
  expect(files['audit-trail.csv'].toString()).toContain(`"annotate","'${MARKUP.replaceAll('"', '""')}"`);
  expect(files['audit-trail.csv'].toString()).toMatch(/"export","Test doctor".*\r\n$/);
  for (const [name, content] of Object.entries(files)) {
    expect(content.toString(), name).not.toMatch(/Otto|Hidden mark/);
    if (/\.(html|svg)$/.test(name)) expect(content.toString(), name).toMatch(/^(?![^]*<img src=x)/);
  }
});

test('the index tells every time in one zone, and names devices', async () => {
  const { api, admin, doctor } = world;
  const own = await addChart(api);
  const photo = await addMedia(api, own, await jpeg(405), { capturedAt: '2025-03-01T23:30:00-05:00' });
  await api.post('/media/refile', { mediaIds: [photo.id], capturedAt: '2025-03-01T10:00:00+01:00', reason: 'Clock' });
  const { shortCode } = await admin.patch(`/devices/${doctor.device.deviceId}`, { label: 'Theatre 2' });
  const indexIn = async (timeZone) =>
    String((await unzip(await exportOf(api, own.patientId, { timeZone })))['index.html']);

  const index = await indexIn('Asia/Tokyo');
  expect(new Set(index.match(/(?<=\d{4}-\d\d-\d\d[ T]\d\d:\d\d:\d\d)[^<\n]*/g))).toEqual(new Set([' UTC+09:00']));
  for (const text of ['Asia/Tokyo', '2025-03-02 13:30:00', '2025-03-01 18:00:00']) expect(index).toContain(text);
  expect(index.split('Audit trail').map((part) => part.includes(`Theatre 2 (${shortCode})`))).toEqual([true, true]);
  for (const zone of [undefined, 'Etc/Unknown']) expect(await indexIn(zone)).toContain('2025-03-01 09:00:00 UTC<');
});

test('with annotations off, no mark or note is exported', async () => {
  const files = await unzip(await exportOf(world.api, chart.patientId, { annotations: false }));
  expect(Object.keys(files).filter((name) => name.startsWith('annotated'))).toEqual([]);
  expect(Buffer.concat(Object.values(files)).includes('Second thought')).toBe(false);
});

test("an admin's export tells an admin nothing, and a doctor's passphrase opens it", async () => {
  const { admin, api } = world;
  const summary = await admin.get('/evidence?mrn=ev-1');
  expect(summary).toEqual({
    patientId: chart.patientId,
    mrn: 'EV-1',
    files: 4,
    bytes: expect.any(Number),
    awaitedFiles: 1,
    unfiledFiles: 0,
    lostFiles: 0,
  });
  expect(await admin.call('GET', '/evidence?mrn=EV-2')).toMatchObject(refusal(404, 'not_found'));
  const order = { id: randomUUID(), patientId: chart.patientId, annotations: true };
  const zip = await admin.post('/exports', order);
  for (const telltale of ['Zelda', 'EV-1', '2025-03', 'JFIF', '<svg', before.sha256, (await jpeg(400)).subarray(0, 20)])
    expect(zip.includes(telltale)).toBe(false);
  await expect(unzip(zip)).rejects.toThrow('encrypted');
  expect(await admin.call('POST', '/exports', order)).toMatchObject(refusal(409, 'id_conflict'));
  expect((await admin.call('GET', `/patients/${chart.patientId}/exports`)).status).toBe(403);

  const { items } = await api.get(`/patients/${chart.patientId}/exports`);
  expect(items).toMatchObject([{ id: order.id, createdBy: world.clinic.admin.user.id }]);
  const files = await unzip(zip, items[0].passphrase);
  expect(files['originals/0004.jpg']).toEqual(await jpeg(402));
  expect(files['annotated/0004-v1.svg'].toString()).toContain('Hidden mark');

  const path = saved('locked.zip', zip);
  expect(await checkExport(path, publicKey)).toEqual({ problems: [], filesChecked: null });
  expect(await checkExport(path, publicKey, items[0].passphrase)).toEqual({ problems: [], filesChecked: 11 });
  await expect(checkExport(path, publicKey, 'WRONG')).rejects.toThrow('passphrase');
  saved('locked.zip', flipped(zip, 400));
  expect((await checkExport(path, publicKey, items[0].passphrase)).problems).toContain(
    'originals/0001.jpg was changed',
  );
});

test('any changed byte of an export is found, as is a cut or a forgery', async () => {
  const zip = await exportOf(world.api, (await addChart(world.api)).patientId);
  const problemsOf = async (bytes: Buffer) => (await checkExport(saved('changed.zip', bytes), publicKey)).problems;
  expect(await problemsOf(zip)).toEqual([]);
  // The ZIP's own structure lies at its two ends.
  const place = fc.oneof(
    fc.nat(100),
    fc.nat(zip.length - 1),
    fc.nat(700).map((back) => zip.length - 1 - back),
  );
  await fc.assert(
    fc.asyncProperty(place, fc.integer({ min: 1, max: 255 }), async (at, mask) => {
      expect(await problemsOf(flipped(zip, at, mask))).not.toEqual([]);
    }),
    { seed: 8, numRuns: 100 },
  );
  expect(await problemsOf(zip.subarray(0, -1))).toContainEqual(expect.stringContaining('no seal'));
  async function* forged() {
    yield { path: 'index.html', content: Buffer.from('Forged') };
  }
  const forgery = await buffer(zipOf(forged(), generateKeyPairSync('ed25519').privateKey));
  expect(await problemsOf(forgery)).toEqual([expect.stringContaining('another key')]);
});

test('the command checks an export with the public key alone, and names a changed file', async () => {
  const zip = await exportOf(world.api, chart.patientId);
  const stranger = { data: join(folder, 'none'), keyFile: join(folder, 'none.key') };
  const key = ['--public-key', saved('key.pem', await world.anonymous.get('/signing-key'))];
  const [whole, changed, unchecked] = await Promise.all([
    runCommand(stranger, 'verify', saved('whole.zip', zip), ...key).ended,
    runCommand(world.server.storage, 'verify', saved('bad.zip', flipped(zip, zip.length >> 1))).ended,
    runCommand(stranger, 'verify', join(folder, 'whole.zip')).ended,
  ]);
  expect(whole).toEqual({ status: 0, output: expect.stringContaining('Files checked: 9') });
  expect(changed).toEqual({ status: 1, output: expect.stringContaining('0003-2025-03-03-pre.pdf was changed') });
  expect(unchecked).toEqual({ status: 1, output: expect.stringContaining('--public-key') });
});

test('a geotag stays out, and a damaged file is named while the rest goes out', async () => {
  const { api, server } = world;
  const other = await addChart(api);
  const position = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><exif:GPSLatitude>51,30N</exif:GPSLatitude></x:xmpmeta>`;
  const located = [drawPicture(80, 60).withExif({ IFD3: position }), drawPicture(80, 60).withXmp(xmp)];
  for (const picture of located) await addMedia(api, other, await picture.toBuffer());
  const lost = await addMedia(api, other, await jpeg(90));
  const [part] = await listParts({ db: server.services.db, clinicId: lost.clinicId }, lost.id);
  await server.services.blobs.remove(part.objectKey);

  const files = await unzip(await exportOf(api, other.patientId));
  const { media } = JSON.parse(files['record.json'].toString());
  expect(media).toMatchObject([{ locationRemoved: true }, { locationRemoved: true }, { absence: 'damaged' }]);
  for (const { path } of media.slice(0, 2)) {
    const { width, exif, xmp } = await sharp(files[path]).metadata();
    expect({ width, exif, xmp }).toEqual({ width: 80 });
  }
});

test('files are read no faster than the ZIP is taken, and not at all once its reader has gone', async () => {
  let [made, isClosed] = [0, false];
  async function* endless() {
    try {
      for (;;) yield { path: String(++made), content: Buffer.alloc(4_000_000) };
    } finally {
      isClosed = true;
    }
  }
  let taken = 0;
  for await (const piece of zipOf(endless(), generateKeyPairSync('ed25519').privateKey)) {
    await new Promise((resolve) => setTimeout(resolve, piece.length / 100_000));
    if ((taken += piece.length) > 20_000_000) break;
  }
  await vi.waitUntil(() => isClosed);
  expect(made).toBeLessThanOrEqual(7);
});

test('only a few exports are made at once, and one that is given up frees its place', async () => {
  const { api, server } = world;
  const other = await addChart(api);
  await addMedia(api, other, randomBytes(30_000_000), { kind: 'document' });
  const order = () => ({ id: randomUUID(), patientId: other.patientId, annotations: true });
  const headers = { authorization: `Bearer ${api.token}`, 'content-type': 'application/json' };
  const start = () => fetch(`${server.url}/exports`, { method: 'POST', headers, body: JSON.stringify(order()) });
  const [first, ...rest] = await Promise.all(Array.from({ length: MAX_OPEN_EXPORTS }, start));
  expect((await start()).status).toBe(503);

  await first.body.cancel();
  const next = await vi.waitUntil(() => start().then((answer) => answer.ok && answer), { timeout: 30_000 });
  await Promise.all([next, ...rest].map(({ body }) => body.cancel()));
  await expect
    .poll(async () => (await exportReasons(other.patientId)).filter(Boolean), { timeout: 30_000 })
    .toEqual(Array(MAX_OPEN_EXPORTS + 1).fill('The download was cut short'));
});

test('a device can report, once, an export that the server sent whole but that did not arrive', async () => {
  const { api, admin } = world;
  const [{ patientId }, id] = [await addChart(api), randomUUID()];
  const report = (by) => by.call('POST', `/exports/${id}/cut-short`, { patientId });
  await exportOf(api, patientId, { id });
  expect((await report(admin)).status).toBe(404);
  expect(await exportReasons(patientId)).toEqual([null]);
  await Promise.all([report(api), report(api)]);
  expect(await exportReasons(patientId)).toEqual(['The device reports that the download was cut short', null]);
});

test("an export tells of merges, corrections and Needs filing, and an admin's holds what was deleted there", async () => {
  const { api, admin } = world;
  const [kept, duplicate] = [await addChart(api, { mrn: 'EV-9' }), await addChart(api, { diagnosisTitle: 'Keloid' })];
  await api.post(`/patients/${duplicate.patientId}/merge`, { intoPatientId: kept.patientId, reason: 'Entered twice' });
  await api.patch(`/episodes/${kept.episodeId}`, { title: 'Otoplasty' });
  const unfiled = await addChart(api, { mrn: 'EV-9', fullName: 'Mistyped', queued: true });
  const content = await jpeg(405);
  await addMedia(api, unfiled);
  await api.post(`/media/${(await addMedia(api, unfiled, content)).id}/delete`, { reason: 'Blurred' });
  expect(await admin.get('/evidence?mrn=EV-9')).toMatchObject({ files: 1, unfiledFiles: 1 });

  const locked = await exportOf(admin, kept.patientId);
  const files = await unzip(locked, (await api.get(`/patients/${kept.patientId}/exports`)).items[0].passphrase);
  expect(files['originals/0001.jpg']).toEqual(content);
  const words = files['index.html']
    .toString()
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
  for (const phrase of [
    'Files 1 of 2',
    'perhaps for this patient: 1',
    'Reason Entered twice',
    'Title Rhinoplasty Otoplasty',
    'Diagnosis Keloid',
  ]) {
    expect(words).toContain(phrase);
  }
});

test('an export holds each consent with its wording and signature, and its withdrawal', async () => {
  const { api } = world;
  const { patientId } = await addChart(api);
  const entry = () => ({ id: randomUUID(), patientId, purposes: ['teaching'] });
  const signer = { signerName: MARKUP, signerRole: 'guardian' };
  const signature = [[[0.5, 0.5]]];
  const strangers = await addMedia(api, await addChart(api));
  const give = (fields) => api.call('POST', '/consents', { ...entry(), ...signer, ...fields });
  expect(await give({})).toMatchObject(refusal(400, 'invalid_input'));
  expect(await give({ signature })).toMatchObject(refusal(400, 'invalid_input'));
  expect(await give({ paperId: strangers.id })).toMatchObject(refusal(422, 'wrong_patient'));
  await give({ signature, wording: { teaching: 'For lectures', publication: 'Never ticked' } });
  await api.post('/consents/withdrawals', { ...entry(), reason: 'Asked by phone' });

  const page = String((await unzip(await exportOf(api, patientId)))['index.html']);
  for (const part of ['For lectures', '(guardian)', '<path d="M140.0 58.3', 'withdrawn for teaching', 'Asked by phone'])
    expect(page).toContain(part);
  expect(page).not.toMatch(/Never ticked|<img src=x/);
});
