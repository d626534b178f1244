import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { ApiClient } from '@clinic-photos/server/testing';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LONGEST, safeName } from '../src/folder/names';
import { addChart, addMedia, drawPhoto, filesIn, newPhoto, openHospital, photosIn, sha256, until } from './support';

const ANA = { mrn: 'A-1', fullName: 'Ana Lee' };
const BEN = { mrn: 'B-2', fullName: 'Ben Okafor' };
const reason = 'A mistake';
const pin = { type: 'point', x: 0.25, y: 0.5, text: 'Scar', color: '#00FF00' };

test('the folder follows new files, marks, corrections, merges and deletions', async () => {
  const { api, folder, run, deliveries, statusOf } = await openHospital();
  const [ana, ben] = [await addChart(api, ANA), await addChart(api, BEN)];
  const labels = { bodySite: 'Cheek', side: 'left', view: 'face.front' };
  const first = await addMedia(api, ana, await newPhoto(), labels);
  const report = await addMedia(api, ana, Buffer.from('%PDF-1.4'), { kind: 'document', fileName: 'Histology.pdf' });
  await run({ folder });
  const name = '2025-03-01 Pre Cheek (left) Front';
  await until(() => expect(photosIn(folder)).toEqual({ [`A-1 Ana Lee/Rhinoplasty/${name}.jpg`]: first.sha256 }));
  const second = await addMedia(api, ana, await newPhoto(), labels);
  await api.post('/annotations', { id: randomUUID(), mediaId: second.id, items: [pin], visibleDefault: true });
  await until(() => {
    expect(filesIn(folder)).toEqual({
      [`A-1 Ana Lee/Rhinoplasty/${name}.jpg`]: first.sha256,
      [`A-1 Ana Lee/Rhinoplasty/${name} (2).jpg`]: second.sha256,
      [`A-1 Ana Lee/Rhinoplasty/${name} (2) marked.jpg`]: expect.any(String),
      'A-1 Ana Lee/Rhinoplasty/2025-03-01 Pre Histology.pdf': report.sha256,
      'A-1 Ana Lee/index.csv': expect.any(String),
      'B-2 Ben Okafor/index.csv': expect.any(String),
    });
    expect(fs.readFileSync(join(folder, 'A-1 Ana Lee/index.csv'), 'utf8')).toContain(
      `"Rhinoplasty/${name} (2).jpg","A-1","Ana Lee","1980-02-29","F","","","Rhinoplasty","procedure","2025-03-01",` +
        `"photo","pre","Cheek","left","Front","face.front","2025-03-01T23:30:00+09:00","0","","${second.sha256}",` +
        `"Rhinoplasty/${name} (2) marked.jpg","1. Scar","${second.id}","${ana.episodeId}",""\r\n`,
    );
  });
  await until(async () =>
    expect(await deliveries(second.id)).toMatchObject([{ bridgeLabel: 'Ward computer', output: 'folder' }]),
  );

  await api.post('/media/refile', { mediaIds: [second.id], ...ben, reason });
  await api.patch(`/patients/${ana.patientId}`, { fullName: 'Ana LEE' });
  await api.patch(`/episodes/${ana.episodeId}`, { title: '=Nose: revision' });
  await api.post(`/media/${report.id}/delete`, { reason });
  await until(() => {
    expect(Object.keys(filesIn(folder)).sort()).toEqual([
      `A-1 Ana LEE/=Nose_ revision/${name}.jpg`,
      'A-1 Ana LEE/index.csv',
      `B-2 Ben Okafor/Rhinoplasty/${name} marked.jpg`,
      `B-2 Ben Okafor/Rhinoplasty/${name}.jpg`,
      'B-2 Ben Okafor/index.csv',
    ]);
    const index = fs.readFileSync(join(folder, 'A-1 Ana LEE/index.csv'), 'utf8');
    expect(index).toContain(`"'=Nose: revision"`);
    expect(index).not.toContain(second.id);
  });
  await until(async () => expect(await deliveries(report.id)).toEqual([]));

  await api.post('/annotations', { id: randomUUID(), mediaId: second.id, items: [pin], visibleDefault: false });
  await api.post(`/patients/${ana.patientId}/merge`, { intoPatientId: ben.patientId, reason });
  await until(() => {
    expect(fs.readdirSync(folder)).toEqual(['.clinic-photos', 'B-2 Ben Okafor']);
    expect(Object.values(photosIn(folder)).sort()).toEqual([first.sha256, second.sha256].sort());
  });
  await api.post(`/patients/${ben.patientId}/delete`, { reason });
  await until(() => expect(fs.readdirSync(folder)).toEqual(['.clinic-photos']));
  await until(async () =>
    expect(await statusOf('folder')).toEqual({ output: 'folder', backlog: 0, lastError: null, isFailing: false }),
  );
});

test('the marked copy shows the marks on their spots, turned as the doctor turned the photo', async () => {
  const { api, folder, catchUp } = await openHospital();
  const photo = await addMedia(api, await addChart(api, ANA), await drawPhoto(1600, 1200).toBuffer());
  const points = [0.2, 0.3].map((x) => [x, 0.5]);
  const stroke = { ...pin, type: 'stroke', points, width: 0.05 };
  await api.post('/annotations', { id: randomUUID(), mediaId: photo.id, items: [stroke], visibleDefault: true });
  await api.post('/media/refile', { mediaIds: [photo.id], rotation: 90, flipped: true });
  await catchUp();
  const marked = sharp(fs.readFileSync(join(folder, 'A-1 Ana Lee/Rhinoplasty/2025-03-01 Pre marked.jpg')));
  const { data, info } = await marked.raw().toBuffer({ resolveWithObject: true });
  const colourAt = (x: number, y: number) =>
    [0, 1, 2].map((channel) => Math.round(data[(y * info.width + x) * 3 + channel]! / 255)).join('');
  expect([colourAt(100, 400), colourAt(100, 1200), colourAt(600, 1200)]).toEqual(['001', '100', '010']);
});

test('it leaves alone what it did not write and what someone has edited, and brings back what was removed', async () => {
  const { api, folder, catchUp, strayCopies } = await openHospital();
  const [ana, ben] = [await addChart(api, ANA), await addChart(api, BEN)];
  const path = (name: string) => join(folder, 'A-1 Ana Lee/Rhinoplasty', name);
  fs.mkdirSync(path(''), { recursive: true });
  fs.writeFileSync(path('2025-03-01 Pre.jpg'), 'theirs');
  const edited = await addMedia(api, ana, await newPhoto());
  const removed = await addMedia(api, ana, await newPhoto(), { phase: 'post' });
  await catchUp();
  fs.writeFileSync(path('2025-03-01 Pre (2).jpg'), 'edited');
  fs.rmSync(path('2025-03-01 Post.jpg'));
  await api.post('/media/refile', { mediaIds: [edited.id], ...ben, reason });
  await catchUp();
  expect(photosIn(folder)).toEqual({
    'A-1 Ana Lee/Rhinoplasty/2025-03-01 Pre.jpg': sha256(Buffer.from('theirs')),
    'A-1 Ana Lee/Rhinoplasty/2025-03-01 Pre (2).jpg': sha256(Buffer.from('edited')),
    'A-1 Ana Lee/Rhinoplasty/2025-03-01 Post.jpg': removed.sha256,
    'B-2 Ben Okafor/Rhinoplasty/2025-03-01 Pre.jpg': edited.sha256,
  });
  expect(await strayCopies()).toMatchObject([{ output: 'folder', mrn: 'A-1', date: '2025-03-01', reason: 'moved' }]);
});

test('episodes whose names differ only in case, and work in Needs filing, get folders of their own', async () => {
  const { api, folder, catchUp } = await openHospital();
  const ana = await addChart(api, ANA);
  const again = { id: randomUUID(), patientId: ana.patientId, title: 'RHINOPLASTY', procedureDate: '2025-06-01' };
  await addMedia(api, ana, await newPhoto());
  await catchUp();
  await api.post('/episodes', again);
  await addMedia(api, { ...ana, episodeId: again.id }, await newPhoto());
  const bundle = await api.post('/bundles', { id: randomUUID() });
  const { id: episodeId } = await api.post('/episodes', { ...again, id: randomUUID(), patientId: bundle.id });
  await addMedia(api, { patientId: bundle.id, episodeId }, await newPhoto());
  await catchUp();
  expect(Object.keys(photosIn(folder)).sort()).toEqual([
    'A-1 Ana Lee/RHINOPLASTY 2025-06-01/2025-03-01 Pre.jpg',
    'A-1 Ana Lee/Rhinoplasty/2025-03-01 Pre.jpg',
    `Needs filing/${bundle.id.slice(0, 8)}/2025-03-01 Pre.jpg`,
  ]);
  await api.post(`/bundles/${bundle.id}/file`, { patientId: ana.patientId });
  await catchUp();
  expect(fs.readdirSync(folder)).toEqual(['.clinic-photos', 'A-1 Ana Lee']);
  expect(Object.keys(photosIn(folder))).toHaveLength(3);
});

test('any text gives a name that every system takes', () => {
  const awkward = fc.constantFrom(
    ...'CON nul.txt COM1 .. . / \\ : é 漢 👩‍⚕️ \u202e \0 \ud800 ~$ index.csv'.split(' '),
    ' ',
  );
  const texts = fc.array(fc.oneof(awkward, fc.string({ unit: 'grapheme' })), { maxLength: 40 });
  const property = fc.property(texts, (parts) => {
    const name = safeName(parts.join(''), LONGEST.patient);
    expect(name).not.toMatch(/^$|^[. ]|[. ]$|[<>:"/\\|?*\p{Cc}\p{Cs}\u202e]|^(con|nul|com1) *(\.|$)|^index\.csv$/iu);
    expect(name.length).toBeLessThanOrEqual(LONGEST.patient + 1);
    expect(Buffer.byteLength(`${name.normalize('NFD')} (999) marked.jpg`)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
  expect(safeName('00123 Müller 李/..', LONGEST.patient)).toBe('00123 Müller 李_');
});

test('a share that is not mounted is noticed, and gets everything when it is back', async () => {
  const { api, folder, run, statusOf, catchUp } = await openHospital();
  const ana = await addChart(api, ANA);
  const deleted = await addMedia(api, ana, await newPhoto());
  await catchUp();
  fs.renameSync(folder, `${folder} elsewhere`);
  fs.mkdirSync(folder);
  await api.post(`/media/${deleted.id}/delete`, { reason });
  const photo = await addMedia(api, ana, await newPhoto(), { phase: 'post' });
  await expect(catchUp()).rejects.toThrow('The folder is not mounted');
  expect(fs.readdirSync(folder)).toEqual([]);
  expect(await statusOf('folder')).toMatchObject({
    backlog: 2,
    isFailing: true,
    lastError: { message: /not mounted/ },
  });

  await run({ folder });
  fs.renameSync(`${folder} elsewhere`, folder);
  await until(() => expect(Object.values(photosIn(folder))).toEqual([photo.sha256]));
});

test('a file that the server cannot give whole never appears, and holds back no other', async () => {
  const { api, server, folder, catchUp } = await openHospital({ embedded: true });
  const ana = await addChart(api, ANA);
  const damaged = await addMedia(api, ana, await newPhoto());
  const objects = join(server.storage.data, 'objects', damaged.id.slice(0, 2));
  for (const name of fs.readdirSync(objects)) fs.truncateSync(join(objects, name), 9);
  const whole = await addMedia(api, ana, await newPhoto());
  await expect(catchUp()).rejects.toThrow('Not everything was delivered');
  expect(Object.values(photosIn(folder))).toEqual([whole.sha256]);
  expect(fs.readFileSync(join(folder, 'A-1 Ana Lee/index.csv'), 'utf8')).toContain(whole.id);
});

test('options that cannot work are refused before anything is done', async () => {
  const { start, folder, state } = await openHospital();
  for (const [options, message] of [
    [{}, '--folder, --pacs or both'],
    [{ pacs: 'localhost:104' }, 'AE@HOST:PORT'],
    [{ pacs: 'A_TITLE_THAT_IS_TOO_LONG@localhost:104' }, '1 to 16'],
    [{ folder, state: join(folder, 'state') }, 'must not be inside'],
    [{ folder, code: undefined }, 'not enrolled'],
  ] as const) {
    await expect(start(options).ended).rejects.toThrow(message);
  }
  expect([fs.existsSync(folder), fs.existsSync(state)]).toEqual([false, false]);
});

test('a bridge waits for approval, outlives its doctor, is audited, and stops when it is revoked', async () => {
  const { api, clinic, doctor, server, folder, state, root, code, start, approve, bridges } = await openHospital();
  const admin = clinic.admin.api;
  const ana = await addChart(api, ANA);
  const photo = await addMedia(api, ana, await newPhoto());
  const bridge = start({ folder });
  await until(() => expect(bridge.printed()).toContain('Waiting for an admin'));
  const [device] = await bridges();
  expect(bridge.printed()).toContain(device.shortCode);
  const proof = JSON.parse(fs.readFileSync(join(state, 'identity.json'), 'utf8'));
  const itself = new ApiClient(server.url, `bridge.${proof.deviceId}.${proof.deviceSecret}`);
  expect((await itself.call('GET', `/bridge/files/${photo.id}`)).status).toBe(403);
  await expect(start({ folder, code, state: join(root, 'other') }).ended).rejects.toThrow('wrong, used or expired');

  const colleague = await clinic.addDoctor();
  await admin.patch(`/users/${doctor.user.id}`, { active: false });
  await approve();
  await until(async () => expect(Object.values(photosIn(folder))).toEqual([photo.sha256]));
  expect((await admin.get('/audit-events?action=export')).items).toContainEqual(
    expect.objectContaining({ userId: null, deviceLabel: 'Ward computer', targetId: photo.id, mrn: 'A-1' }),
  );
  expect((await itself.call('GET', '/patients')).status).toBe(401);
  const login = { ...colleague.device, ...proof, email: colleague.email, password: colleague.password };
  expect((await itself.call('POST', '/auth/login', login)).status).toBe(401);
  await expect(start({ folder }).ended).rejects.toThrow('Another bridge is running');

  expect(fs.statSync(state).mode & 0o077).toBe(0);
  for (const name of fs.readdirSync(state)) {
    expect(fs.statSync(join(state, name)).mode & 0o077).toBe(0);
    expect(fs.readFileSync(join(state, name), 'latin1')).not.toContain('Ana Lee');
  }

  await admin.post(`/devices/${device.id}/revoke`);
  await expect(bridge.ended).rejects.toThrow('An admin has revoked this bridge');
  await expect(start({ folder }).ended).rejects.toThrow('An admin has revoked this bridge');
  expect((await itself.call('GET', `/bridge/files/${photo.id}`)).status).toBe(401);

  // With a new code it still knows what it wrote.
  await colleague.api.post(`/media/${photo.id}/delete`, { reason });
  const again = start({ folder, once: true, ...(await colleague.api.post('/bridges', { label: 'Again' })) });
  await approve();
  await again.ended;
  expect(photosIn(folder)).toEqual({});
});

test('a server that is put back to an older copy takes nothing out of the folder', async () => {
  const { api, clinic, doctor, server, folder, catchUp, deliveries } = await openHospital({ embedded: true });
  const ana = await addChart(api, ANA);
  await catchUp();
  const kept = await addMedia(api, ana, await newPhoto());
  const snapshot = await server.backUp();
  const lost = await addMedia(api, ana, await newPhoto(), { phase: 'post' });
  await catchUp();
  await clinic.confirmAfterRestore(await server.restore(snapshot), [doctor]);
  doctor.api = (await clinic.signIn(doctor, doctor.device)).api;
  const later = await addMedia(doctor.api, ana, await newPhoto(), { phase: 'followup' });
  await catchUp();
  expect(Object.values(photosIn(folder)).sort()).toEqual([kept, lost, later].map((each) => each.sha256).sort());
  expect(await deliveries(kept.id)).toHaveLength(1);
});
