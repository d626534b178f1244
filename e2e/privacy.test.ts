import { finishCapture, openCapture, takeShots } from './screens/capture';
import { countPainted, mediaTiles, storedTiles } from './screens/patient-detail';
import { createPatient } from './screens/patient-form';
import { viewer } from './screens/viewer';
import { expect, generatedPhoto, PASSWORD, PATIENT, test } from './support';
import { findPlaintext, JPEG_HEADERS, sampleOf } from './support/plaintext';

const TEXTS = { 'the name': 'Placeholder', 'the MRN': PATIENT.mrn, 'the password': PASSWORD };

test('the data folder and the browser profile hold no name, MRN or JPEG', async ({ server, clinic, openDevice }) => {
  const [scene, remote] = await Promise.all([generatedPhoto(1), generatedPhoto(2)]);
  const device = await openDevice({ camera: scene, persistent: true });
  const { page } = device;
  const { api } = clinic.doctor;
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url()));
  page.on('framenavigated', (frame) => addresses.push(frame.url()));

  // The profile comes to hold a photo that it took, one that it fetched, and one that it has not sent.
  await createPatient(page, PATIENT);
  await openCapture(page);
  await takeShots(device, [scene]);
  await finishCapture(page);
  await expect.poll(() => storedTiles(page).count()).toBe(1);
  const [taken] = await api.records('media');
  await api.addFile({ id: taken.episodeId, patientId: taken.patientId }, remote);
  await expect.poll(() => countPainted(storedTiles(page))).toBe(2);
  await device.goOffline();
  await openCapture(page);
  await takeShots(device, [scene]);
  await finishCapture(page);
  await mediaTiles(page).nth(1).click();
  await expect.poll(() => countPainted(viewer(page))).toBe(1);

  const secrets = {
    ...TEXTS,
    ...JPEG_HEADERS,
    'the photo taken': sampleOf(await api.download(`/media/${taken.id}/content`)),
    'the photo fetched': sampleOf(remote),
  };
  await device.close();
  // A crash leaves the database's journal behind to be searched too.
  await server.stop('SIGKILL');
  expect(await findPlaintext(server.dataFolder, secrets)).toEqual([]);
  expect(await findPlaintext(device.profileFolder, secrets)).toEqual([]);
  for (const text of Object.values(TEXTS)) expect(server.output + decodeURI(addresses.join())).not.toContain(text);
});

test('the search finds what a page stores in the clear', async ({ openNewDevice }) => {
  const device = await openNewDevice({ persistent: true });
  const photo = await generatedPhoto(3);
  await device.page.evaluate(
    async (bytes) => {
      const opening = indexedDB.open('planted');
      opening.onupgradeneeded = () => opening.result.createObjectStore('values', { autoIncrement: true });
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction('values', 'readwrite', { durability: 'strict' });
      const values = [
        new TextEncoder().encode('Narrowtext'),
        '見 Broadname',
        btoa('x Encodedword'),
        new Uint8Array(bytes),
      ];
      for (const value of values) transaction.objectStore('values').add(value);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    [...photo],
  );
  await device.close();

  const planted = { utf8: 'Narrowtext', utf16: 'Broadname', base64: 'Encodedword', pixels: sampleOf(photo) };
  const findings = await findPlaintext(device.profileFolder, { ...planted, ...JPEG_HEADERS, absent: 'Neverstored' });
  const found = new Set(findings.map((finding) => finding.split(' in ')[0]));
  expect(found).toEqual(new Set([...Object.keys(planted), 'a JPEG table']));
});

test('the guard of every test notices another host and an uncaught error', async ({ server, guard, openNewDevice }) => {
  const { page } = await openNewDevice();
  // Our own server under another name, answered inside the browser.
  const otherHost = server.url.replace('127.0.0.1', 'localhost');
  await page.route(`${otherHost}/**`, (route) => route.abort());
  await page.evaluate((address) => {
    fetch(`${address}/health`).catch(() => {});
    setTimeout(() => {
      throw new Error('planted');
    });
  }, otherHost);
  await expect.poll(() => guard.faults.join()).toContain(otherHost);
  await expect.poll(() => guard.faults.join()).toContain('planted');
  await page.close();
  guard.faults.length = 0;
});
