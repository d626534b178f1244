import { expect } from 'vitest';
import { sha256 } from '../support/memory-ports';

const ids = (items) => items.map(({ id }) => id).sort();

/** Whose chart this is. A bundle belongs to the person typed on the device, or else to the one that it suggests. */
function personOf(all, chartId) {
  const find = (type) => all(type).find(({ id }) => id === chartId);
  if (find('patientAlias')) return personOf(all, find('patientAlias').patientId);
  const bundle = find('bundle');
  if (!bundle) return find('patient');
  expect(bundle.status, 'its bundle shows in Needs filing').toBe('open');
  return bundle.typedPatient ?? personOf(all, bundle.suggestedPatientId);
}

async function checkShots(all, { shots, read }) {
  const arrived = shots.filter(({ id, hash }) => id || all('media').some((media) => media.sha256 === hash));
  expect(
    all('media')
      .map((media) => media.sha256)
      .sort(),
    'each confirmed shot is there once',
  ).toEqual(arrived.map(({ hash }) => hash).sort());
  for (const { id, hash, authorId, patient } of arrived) {
    const media = all('media').find((record) => record.sha256 === hash);
    expect(media, 'it is stored').toMatchObject({
      id: id ?? media.id,
      uploadState: 'stored',
      capturedBy: authorId,
      deleted: false,
    });
    expect(sha256(await read(`/media/${media.id}/content`)), 'its bytes are the same').toBe(hash);
    expect(personOf(all, media.patientId), 'it is with its patient').toMatchObject({
      mrn: patient.mrn,
      fullName: patient.fullName,
    });
  }
}

async function checkReplica(all, { records }) {
  const { patients: listings, bundles } = records.directory.getState();
  const patients = listings.map(({ patient }) => patient);
  const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
  expect(byId([...patients, ...bundles]), 'replicas agree').toEqual(byId([...all('patient'), ...all('bundle')]));
  const charted = all('annotation').filter(({ version }) => version > 0);
  for (const { id } of [...patients, ...bundles]) {
    const chart = await records.readChart(id);
    const inChart = (items) => byId(items.filter(({ patientId }) => patientId === id));
    const ownEpisodes = chart.episodes.filter(
      (episode) => !chart.bundle?.borrowedEpisodes.some((borrowed) => borrowed.id === episode.id),
    );
    expect(inChart([...ownEpisodes, ...chart.media, ...chart.annotations]), 'replicas agree').toEqual(
      inChart([...all('episode'), ...all('media'), ...charted]),
    );
  }
}

export async function checkInvariants(world, clinic) {
  const { changes } = await clinic.read('/sync');
  const all = (wanted) => changes.filter(({ type }) => type === wanted).map(({ record }) => record);
  expect(world.server.misdeeds).toEqual([]);
  for (const [mediaId, parts] of clinic.stored)
    expect(await clinic.partsOf(mediaId), 'nothing stored was changed').toEqual(parts);
  await checkShots(all, clinic);
  expect(ids(all('annotation')), 'each confirmed annotation is there').toEqual(
    expect.arrayContaining(clinic.annotationIds),
  );
  for (const device of clinic.devices) {
    if (clinic.revoked.has(device))
      expect(device.disk.store.size + device.disk.cache.size, 'a wipe leaves nothing').toBe(0);
    else await checkReplica(all, device.engine);
  }
}
