import { readFileSync } from 'node:fs';
import { decodeDicomFrame, MAX_DICOM_TAGS, mediaSchema } from '@clinic-photos/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { hasSharedData, NO_SHARED_DATA, sharedFile } from '../../../e2e/support/pictures';
import { assertFrameIsExpected, dicomFile, element, words } from '../../../packages/domain/test/dicom-files';
import { flatPicture } from '../../../packages/domain/test/picture-files';
import { addChart, addMedia, drawPicture, refusal, useWorld } from './fixtures';

const world = useWorld();
const JPEG = '1.2.840.10008.1.2.4.50';
const upload = async (file, kind = 'dicom') => addMedia(world.api, await addChart(world.api), file, { kind });
const askFrame = ({ id }) => world.api.call('GET', `/media/${id}/frame`);
const even = (bytes) => Buffer.concat([bytes], bytes.length + (bytes.length % 2));

test('a file that cannot be shown is stored whole and says why, and the next one still decodes', async () => {
  const jpeg = even(await drawPicture(16, 16).toColourspace('b-w').toBuffer());
  const compressed = (fields) =>
    dicomFile({ syntax: JPEG, columns: 16, rows: 16, bits: [8, 8], pixels: [jpeg], ...fields });
  const vast = Buffer.from(jpeg);
  vast.writeUInt32BE(0xff00ff00, vast.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  const bad = [
    ['not a DICOM file', jpeg],
    ['cut short', dicomFile().subarray(0, -2)],
    ['cut short', compressed().subarray(0, -40)],
    ['transfer syntax', compressed({ syntax: '1.2.840.10008.1.2.4.102' })],
    ['not in the format', compressed({ syntax: '1.2.840.10008.1.2.4.90' })],
    ['not in the format', compressed({ pixels: words(1, 2, 3, 4) })],
    ['not in the format', compressed({ columns: 8, rows: 8 })],
    ['damaged', compressed({ pixels: [vast] })],
    ['too large', compressed({ columns: 60_000, rows: 60_000 })],
  ];
  for (const [message, file] of bad) {
    const media = await upload(file);
    expect(media, message).toMatchObject({ uploadState: 'stored', hasThumbnail: false });
    const answer = await askFrame(media);
    expect(answer).toMatchObject(refusal(422, 'preview_unavailable'));
    expect(answer.body.message).toContain(message);
    expect((await world.api.get(`/media/${media.id}/content`)).equals(file)).toBe(true);
  }

  const sound = await upload(compressed());
  expect(decodeDicomFrame((await askFrame(sound)).body)).toMatchObject({ width: 16, height: 16 });
  const events = await world.admin.get(`/audit-events?patientId=${sound.patientId}&action=download`);
  expect(events.items).toMatchObject([{ targetId: sound.id }]);
  expect(await askFrame(await upload(jpeg, 'photo'))).toMatchObject(refusal(404, 'not_found'));
});

test('a JPEG image gets its true colours, whichever space its header states', async () => {
  const subsampled = await flatPicture([201, 80, 71]).jpeg({ quality: 100 }).toBuffer();
  for (const photometric of ['RGB', 'YBR_FULL_422']) {
    const more = [element(0x00280002, 'US', words(3))];
    const image = { syntax: JPEG, photometric, columns: 64, rows: 48, bits: [8, 8], more, pixels: [even(subsampled)] };
    const { samples } = decodeDicomFrame((await askFrame(await upload(dicomFile(image)))).body);
    expect([...samples.subarray(0, 3)]).toEqual([201, 80, 71].map((level) => expect.closeTo(level, -0.7)));
  }
});

test('a record with as many tags as are allowed is still one that devices can read', async () => {
  const dicomTags = Object.fromEntries(Array.from({ length: MAX_DICOM_TAGS }, (_, index) => [`tag${index}`, index]));
  const media = await addMedia(world.api, await addChart(world.api), dicomFile(), { kind: 'dicom', dicomTags });
  expect(mediaSchema.parse(media)).toMatchObject({ dicomTags, hasThumbnail: true });
});

describe.skipIf(!hasSharedData)(`public DICOM files (skipped where ${NO_SHARED_DATA})`, () => {
  const load = (name) => readFileSync(sharedFile(`dicom/${name}`));
  const uploads = new Map();
  const uploaded = (name) => uploads.get(name) ?? uploads.set(name, upload(load(name))).get(name);

  test.for(hasSharedData ? JSON.parse(load('expected.json')).files : [])('$file decodes', async (expected) => {
    const { file, modality, studyDate, columns, rows, hasPixelData } = expected;
    const media = await uploaded(file);
    expect(media).toMatchObject({ width: columns, height: rows, hasThumbnail: hasPixelData });
    expect(media.dicomTags).toEqual({ modality, studyDate });
    const { body } = await askFrame(media);
    if (hasPixelData) assertFrameIsExpected(decodeDicomFrame(body), expected);
    else expect(body).toEqual({ code: 'preview_unavailable', message: 'This DICOM file holds no image.' });
  });

  // Places are fractions of the picture: the spine, then a lung.
  test.for([
    ['CR-MONO1-10-chest.dcm', [0.5, 0.7], [0.3, 0.4]],
    ['RG1_J2KI.dcm', [0.5, 0.7], [0.3, 0.4]],
  ])('in the MONOCHROME1 X-ray %s, bone is white', async ([file, bone, air]) => {
    const thumbnail = await world.api.get(`/media/${(await uploaded(file)).id}/thumbnail`);
    const greys = await sharp(thumbnail).resize(10, 10, { fit: 'fill' }).greyscale().raw().toBuffer();
    const greyAt = ([x, y]) => greys[y * 100 + x * 10];
    expect(greyAt(bone)).toBeGreaterThan(170);
    expect(greyAt(air)).toBeLessThan(greyAt(bone) - 50);
  });
});
