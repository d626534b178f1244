import { randomUUID } from 'node:crypto';
import { dicomFile } from '../../../../packages/domain/test/dicom-files';
import { addChart, addMedia, drawPicture, type World } from '../fixtures';

/** What only clinical staff of the clinic may be sent, as it would show in an answer. */
export const SECRETS = {
  name: 'Zelda Unmistakable',
  dob: '1931-07-19',
  diagnosis: 'Telltale keloid',
  episode: 'Rhinoplasty',
  note: 'Telltale trigger point',
  fileName: 'telltale-scan',
  // The first bytes of a JPEG's quantisation table, which chance does not produce in encrypted bytes.
  picture: '\xff\xd8\xff\xdb\x00\x43',
  dicom: '\0\0\0\0DICM',
};
const BASE64_JPEG = '/9j/2wBD';

export function secretsIn(body: unknown) {
  const text = Buffer.isBuffer(body)
    ? body.toString('latin1')
    : JSON.stringify(body).replaceAll(BASE64_JPEG, SECRETS.picture);
  return Object.entries(SECRETS)
    .filter(([, secret]) => text.includes(secret))
    .map(([name]) => name);
}

export const marks = {
  items: [{ type: 'label', x: 0.5, y: 0.5, text: SECRETS.note, color: 'red' }],
  visibleDefault: true,
};
export const tracing = {
  aspectRatio: 4 / 3,
  ruler: { from: { x: 0, y: 1 }, to: { x: 1, y: 1 }, millimetres: 50 },
  length: null,
  outline: null,
};
export const shotList = { name: 'Scars', views: [{ id: 'scar', name: 'Scar', instruction: '' }] };

/** A clinic that holds one record of every kind, so that no refusal is for want of a record. */
export async function addScene(world: World) {
  const { api } = world;
  const add = async (path: string, fields = {}): Promise<string> =>
    (await api.post(path, { id: randomUUID(), ...fields })).id;
  const addPatient = (fields = {}) =>
    addChart(api, { fullName: SECRETS.name, dob: SECRETS.dob, diagnosisTitle: SECRETS.diagnosis, ...fields });

  const mrn = 'SEEN-1';
  const chart = await addPatient({ mrn });
  const photo = await drawPicture(64, 48).toBuffer();
  const addPhoto = async (): Promise<string> => (await addMedia(api, chart, photo)).id;
  const [mediaId, afterId] = [await addPhoto(), await addPhoto()];
  const pair = { episodeId: chart.episodeId, beforeMediaId: mediaId, afterMediaId: afterId };
  const dicom = await addMedia(api, chart, Buffer.from(dicomFile()), {
    kind: 'dicom',
    fileName: `${SECRETS.fileName}.dcm`,
  });
  await api.post(`/media/${await addPhoto()}/delete`, { reason: 'Blurred' });
  return {
    ...world,
    ...chart,
    chart,
    mrn,
    photo,
    mediaId,
    afterId,
    pair,
    dicomId: dicom.id as string,
    annotationId: await add('/annotations', { mediaId, ...marks }),
    comparisonId: await add('/comparisons', { ...pair, note: SECRETS.note }),
    bundleId: await add('/bundles'),
    shotListId: await add('/shot-lists', shotList),
    measurementId: await add('/measurements', { mediaId, ...tracing }),
    visitNoteId: await add('/visit-notes', { episodeId: chart.episodeId, date: '2025-03-01', text: SECRETS.note }),
    addEpisode: () =>
      add('/episodes', { patientId: chart.patientId, title: SECRETS.episode, procedureDate: '2025-03-01' }),
    addSite: () => add('/sites', { patientId: chart.patientId, name: randomUUID() }),
    addPhoto,
    addPatient: async () => (await addPatient()).patientId,
    addBundle: () => add('/bundles'),
  };
}

export type Scene = Awaited<ReturnType<typeof addScene>>;
