import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type dimse from 'dcmjs-dimse';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openReceiver } from './receiver';
import { addChart, addMedia, drawPhoto, newPhoto, openHospital, photosIn, until } from './support';

const reason = 'A mistake';
const jpegOf = ({ PixelData }: { PixelData: ArrayBuffer[] }) => Buffer.from(PixelData[0]!);

test('photos go unchanged, one study for each visit, and nothing goes from Needs filing', async () => {
  const [{ api, catchUp, deliveries }, pacs] = [await openHospital(), await openReceiver()];
  pacs.mostAssociations = 1;
  const chart = await addChart(api, { mrn: '00123', fullName: `李 O\\Neil^${'é'.repeat(60)}` });
  const original = await newPhoto();
  const front = await addMedia(api, chart, original, { bodySite: 'Cheek', side: 'left', view: 'face.front' });
  await addMedia(api, chart, await newPhoto());
  await addMedia(api, chart, await newPhoto(), { phase: 'post', capturedAt: '2025-04-01T08:00:00Z' });
  await addMedia(api, chart, Buffer.from('%PDF-1.4'), { kind: 'document' });
  const bundle = await api.post('/bundles', { id: randomUUID() });
  const episode = { id: randomUUID(), patientId: bundle.id, title: 'Visit', procedureDate: '2025-03-01' };
  await api.post('/episodes', episode);
  await addMedia(api, { patientId: bundle.id, episodeId: episode.id }, await newPhoto());
  await catchUp({ pacs: pacs.address });
  await catchUp({ pacs: pacs.address });

  expect(pacs.stored).toHaveLength(3);
  expect(new Set(pacs.photos().map((photo) => photo.StudyInstanceUID)).size).toBe(2);
  const sent = pacs.photos().find((photo) => photo.ImageLaterality);
  expect(sent).toMatchObject({
    PatientID: '00123',
    PatientBirthDate: '19800229',
    StudyDate: '20250301',
    ContentTime: '233000',
    TimezoneOffsetFromUTC: '+0900',
    SeriesDescription: 'Pre Cheek (left) Front',
    ImageLaterality: 'L',
  });
  expect(sent.PatientName[0].Alphabetic).toBe(`李 O Neil ${'é'.repeat(26)}`);
  expect(jpegOf(sent).subarray(0, original.length)).toEqual(original);
  expect(await deliveries(front.id)).toMatchObject([{ output: 'pacs' }]);
});

test('a refiled or deleted photo gets a rejection note, and is listed until someone ticks it off', async () => {
  const [{ api, clinic, catchUp, strayCopies, deliveries }, pacs] = [await openHospital(), await openReceiver()];
  const [ana, ben] = [await addChart(api, { mrn: 'A-1' }), await addChart(api, { mrn: 'B-2' })];
  const photo = await addMedia(api, ana, await newPhoto());
  for (const chart of [null, ben, ana]) {
    if (chart) await api.post('/media/refile', { mediaIds: [photo.id], ...chart, reason });
    await catchUp({ pacs: pacs.address });
  }
  const uids = pacs.photos().map((each) => each.SOPInstanceUID);
  expect(pacs.photos().map((each) => each.PatientID)).toEqual(['A-1', 'B-2', 'A-1']);
  expect(new Set(uids).size).toBe(3);

  // The list does not wait for the PACS.
  await api.post(`/media/${photo.id}/delete`, { reason });
  pacs.mostAssociations = 0;
  await expect(catchUp({ pacs: pacs.address })).rejects.toThrow('it rejected the AE titles');
  const listed: { id: string; uid: string }[] = await strayCopies();
  expect(uids.map((uid) => listed.find((copy) => copy.uid === uid))).toMatchObject([
    { mrn: 'A-1', reason: 'moved' },
    { mrn: 'B-2', reason: 'moved' },
    { mrn: 'A-1', reason: 'deleted' },
  ]);
  expect(await deliveries(photo.id)).toEqual([]);

  pacs.mostAssociations = Infinity;
  await clinic.admin.api.post(`/stray-copies/${listed[0]!.id}/done`);
  await catchUp({ pacs: pacs.address });
  expect(await strayCopies()).toHaveLength(2);
  expect(pacs.notes().map((note) => note.ContentSequence[0].ReferencedSOPSequence[0].ReferencedSOPInstanceUID)).toEqual(
    uids,
  );
  expect(pacs.notes().map((note) => note.StudyInstanceUID)).toEqual(pacs.photos().map((each) => each.StudyInstanceUID));
});

test('a PACS that refuses, breaks off or stalls holds back neither the folder nor other photos', async () => {
  const [{ api, run, folder, deliveries, statusOf }, pacs] = [await openHospital(), await openReceiver()];
  const chart = await addChart(api);
  const answers: Record<string, ReturnType<typeof pacs.answer>> = { Pre: 0xa700, Intra: 'close', Post: 'stall' };
  pacs.answer = ({ SeriesDescription }) => answers[SeriesDescription] ?? 0;
  const photos = [];
  for (const phase of ['pre', 'intra', 'post', 'followup']) {
    photos.push(await addMedia(api, chart, await newPhoto(), { phase }));
  }
  const bridge = await run({ folder, pacs: pacs.address });
  await until(async () => expect(await statusOf('pacs')).toMatchObject({ backlog: 3, isFailing: true }));
  await until(() => expect(Object.keys(photosIn(folder))).toHaveLength(4));
  expect(pacs.photos().map((each) => each.SeriesDescription)).toEqual(['Follow-up']);
  for (const { id } of photos.slice(0, 3)) {
    await until(async () => expect(await deliveries(id)).toMatchObject([{ output: 'folder' }]));
  }
  await until(() => expect(bridge.printed()).toMatch(/status A700/));

  pacs.answer = () => 0;
  await until(() => expect(pacs.photos()).toHaveLength(3));
  await bridge.stop();
  await run({ pacs: pacs.address });
  await until(async () => expect(await statusOf('pacs')).toMatchObject({ backlog: 0, isFailing: false }));
  expect(pacs.photos()).toHaveLength(4);
});

async function problemsOf(dataset: dimse.Dataset, folder: string) {
  const file = join(folder, `${randomUUID()}.dcm`);
  dataset.toFile(file, undefined, undefined, { fragmentMultiframe: false });
  const { stderr, error } = spawnSync('dciodvfy', [file], { encoding: 'utf8' });
  if (error) throw error;
  expect(stderr).toMatch(/VLPhotographicImage|KeyObjectSelectionDocument/);
  return stderr.split('\n').filter((line) => line.startsWith('Error'));
}

test('every kind of photo arrives upright, with no location, and passes dciodvfy', async () => {
  const [{ api, catchUp, root }, pacs] = [await openHospital(), await openReceiver()];
  const chart = await addChart(api, { fullName: `Zoë ${'李'.repeat(40)}`, sex: 'unknown' });
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
  const kinds = {
    plain: drawPhoto().jpeg({ chromaSubsampling: '4:4:4' }),
    wide: drawPhoto().withIccProfile('p3'),
    grey: sharp(await newPhoto()).toColourspace('b-w'),
    progressive: drawPhoto().jpeg({ progressive: true }),
    cmyk: drawPhoto().toColourspace('cmyk'),
    turned: drawPhoto().withMetadata({ orientation: 6 }),
    located: drawPhoto().withExif(gps),
    png: drawPhoto().png(),
    rotated: drawPhoto(),
  };
  let last = '';
  for (const [bodySite, picture] of Object.entries(kinds)) {
    last = (await addMedia(api, chart, await picture.toBuffer(), { bodySite })).id;
  }
  await api.post('/media/refile', { mediaIds: [last], rotation: 90, flipped: true });
  await catchUp({ pacs: pacs.address });
  const sent = Object.fromEntries(pacs.photos().map((each) => [each.SeriesDescription.slice(4), each]));
  const unchanged = Object.keys(kinds).filter((kind) => sent[kind].ImageType[0] === 'ORIGINAL');
  expect(unchanged).toEqual(['plain', 'wide', 'grey']);
  expect(await sharp(jpegOf(sent.located)).metadata()).not.toHaveProperty('exif');
  for (const [kind, isRedOnTop] of [
    ['turned', true],
    ['rotated', false],
  ] as const) {
    const [red] = await sharp(jpegOf(sent[kind])).raw().toBuffer();
    expect([sent[kind].Columns, sent[kind].Rows, red! > 200]).toEqual([48, 64, isRedOnTop]);
  }

  pacs.takesJpeg = false;
  await api.post('/media/refile', { mediaIds: [last], side: 'right' });
  await catchUp({ pacs: pacs.address });
  expect(pacs.photos().at(-1).PhotometricInterpretation).toBe('RGB');
  expect(pacs.photos().at(-1).PixelData[0].byteLength).toBe(48 * 64 * 3);
  expect(pacs.stored).toHaveLength(11);
  for (const dataset of pacs.stored) expect(await problemsOf(dataset, root)).toEqual([]);
});
