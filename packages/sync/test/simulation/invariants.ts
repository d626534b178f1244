import { CHART_TYPES, HELD_VERSION, RECORD_TYPES } from '@clinic-photos/domain';
import { expect } from 'vitest';
import { sha256 } from '../support/memory-ports';
import type { Clinic } from './clinic';
import type { Deed } from './deeds';
import { type Fact, factsOf, marksOf, Sight } from './sight';

/** Says whether two ids mean one person: by the server's aliases, a bundle's suggestion, or what a doctor joined or parted. */
function kinship(server: Sight, { deeds }: Clinic) {
  const parents = new Map();
  const rootOf = (id) => (parents.has(id) ? rootOf(parents.get(id)) : id);
  const join = (first, second) => rootOf(first) === rootOf(second) || parents.set(rootOf(first), rootOf(second));
  for (const { id, patientId } of server.all('patientAlias')) join(id, patientId);
  for (const { id, typedPatient, suggestedPatientId } of server.all('bundle')) {
    if (suggestedPatientId && !typedPatient) join(id, suggestedPatientId);
  }
  for (const { id, from, to } of deeds.flatMap(({ joined }) => joined)) for (const other of [from, to]) join(id, other);
  return (first, second) => rootOf(first) === rootOf(second);
}

/** The deeds that must have had their effect, as their doctors were told nothing else. */
function promised(server: Sight, { deeds, discarded, revoked, pulledBeforeRestore }: Clinic): Deed[] {
  const noted = server.all('bundle').flatMap(({ heldWork = [] }) => heldWork.filter(({ kind }) => kind === 'edit'));
  return deeds.filter(({ confirmed, itemIds, device, shot }) => {
    // A revoked device keeps nothing for a restored server, and lets go of any record that is refused.
    if (revoked.has(device) && (pulledBeforeRestore || (device.wasRefused && !shot))) return false;
    return confirmed && !itemIds.some((id) => discarded.has(id) || noted.some((work) => work.id === id));
  });
}

function conflictsAbout(server: Sight, id) {
  return server.all('conflict').filter(({ targetId }) => targetId === id);
}

/** Every value that a doctor saved is current, was replaced by someone who had seen it, or is in an open conflict. */
function checkValues(server: Sight, clinic: Clinic, areKin) {
  const inConflicts = server.all('conflict').flatMap(({ status, targetType, targetId, ...conflict }) =>
    // Whoever settled one saw the side that they turned down.
    ['current', 'proposed']
      .filter((side) => side !== status)
      .map((side) => conflict[side].values)
      .flatMap((values) => (values.mark ? marksOf(targetId, [values.mark]) : factsOf(targetType, targetId, values))),
  );
  const held = server.all('annotation').filter(({ version }) => version === HELD_VERSION);
  // A merge keeps one name, number and date of birth, and shows the duplicate's beside them.
  const ofDuplicates = server.all('patientAlias').flatMap(({ id, merge }) => {
    const { mrn, fullName, dob } = merge?.duplicate ?? server.find('bundle', id)?.typedPatient ?? {};
    return factsOf('patient', id, { mrn, fullName, dob, deleted: true });
  });
  const accountedFor = [
    ...server.facts(),
    ...clinic.deeds.flatMap(({ replaced }) => replaced),
    ...inConflicts,
    ...held.flatMap(({ mediaId, items }) => marksOf(mediaId, items)),
    ...ofDuplicates,
  ];
  const isTypedOnce = ({ value }: Fact) => /[a-z] \d{3,}\b/.test(String(value));
  // Needs filing, or an episode, stays for as long as it holds what its remover had not seen.
  const holdsMore = (id) =>
    server.find('bundle', id) ??
    CHART_TYPES.flatMap((type) => server.all(type)).find(({ episodeId, mergedIntoId }) =>
      [episodeId, mergedIntoId].includes(id),
    );
  const isKept = (fact: Fact) =>
    (fact.field === 'deleted' && holdsMore(fact.id)) ||
    accountedFor.some(
      ({ id, field, value }) =>
        field === fact.field && value === fact.value && (isTypedOnce(fact) || areKin(id, fact.id)),
    );
  const vanished = promised(server, clinic).flatMap(({ name, saved }) =>
    saved.filter((fact) => !isKept(fact)).map((fact) => ({ name, ...fact })),
  );
  expect(vanished, 'no saved value vanishes').toEqual([]);
}

function checkRecords(server: Sight, clinic: Clinic) {
  const deeds = promised(server, clinic);
  const pulled = clinic.pulledBeforeRestore?.filter(({ device }) => !clinic.revoked.has(device)) ?? [];
  const isThere = ({ type, id }) =>
    server.find(type, id) ||
    (['patient', 'bundle'].includes(type) && (server.find('bundle', id) ?? server.find('patientAlias', id))) ||
    (type === 'patientAlias' && conflictsAbout(server, id).length > 0);
  const missing = [...deeds.flatMap(({ created }) => created ?? []), ...pulled].filter((record) => !isThere(record));
  expect(
    missing.map(({ type, id }) => `${type} ${id}`),
    'each record that was made or pulled is there',
  ).toEqual([]);

  const chartOf = (id) => server.find('patientAlias', id)?.patientId ?? id;
  for (const { name, joined } of deeds) {
    for (const { id, from, to } of joined) {
      const { merge } = server.find('patientAlias', id) ?? {};
      const wasUndone = [id, to].some((each) => server.find('patientAlias', each)?.merge?.undone);
      const holds =
        from === id ? chartOf(id) === chartOf(to) || chartOf(id) !== id || wasUndone : !merge || merge.undone;
      expect(Boolean(holds) || conflictsAbout(server, id).length > 0, `${name} of ${id} holds`).toBe(true);
    }
  }
}

/** Two patients become one only by a doctor's word, or where they had one name. */
function checkMerges(server: Sight, { deeds }: Clinic) {
  const facts = deeds.flatMap(({ saved, replaced }) => [...saved, ...replaced]);
  const byDoctor = new Set(deeds.flatMap(({ joined }) => joined.map(({ id }) => id)));
  const namesOf = (ids) =>
    facts.flatMap(({ id, field, value }) => (field === 'fullName' && ids.includes(id) ? value : []));
  for (const { id, patientId, merge } of server.all('patientAlias')) {
    if (byDoctor.has(id) || !merge || merge.undone) continue;
    const others = server.all('patientAlias').filter((alias) => alias.patientId === patientId && alias.id !== id);
    const names = [...namesOf([patientId, ...others.map((alias) => alias.id)])];
    const wasParted = others.some((alias) => alias.merge?.undone || !alias.merge);
    if (!wasParted)
      expect(names, 'only namesakes merge by themselves').toContain(JSON.stringify(merge.duplicate.fullName));
  }
}

async function checkShots(server: Sight, clinic: Clinic, areKin) {
  const { deeds, pulledBeforeRestore } = clinic;
  const kept = new Set(promised(server, clinic));
  const moves = deeds.flatMap(({ moved }) => moved);
  const queued = deeds.filter(({ shot, created }) => shot && created);
  const strangers = server.all('media').filter(({ id }) => !queued.some(({ created }) => created.id === id));
  expect(strangers, 'no shot is doubled').toEqual([]);

  for (const deed of queued.filter(({ created }) => server.find('media', created.id))) {
    const media = server.find('media', deed.created.id);
    expect(media, 'a shot keeps its author and its hash').toMatchObject({
      capturedBy: deed.authorId,
      sha256: deed.shot.hash,
    });
    // After a restore, only a device's copy is left: a full disk gives that up, and so does a deletion.
    const wasDeleted =
      media.deleted || media.edits?.some(({ to }) => to.deleted) || conflictsAbout(server, media.id).length > 0;
    const mayBeLost = pulledBeforeRestore && (!kept.has(deed) || deed.device.hasBeenFull || wasDeleted);
    if (media.uploadState === 'stored' || !mayBeLost) {
      expect(media.uploadState, `${media.id} is stored`).toBe('stored');
      expect(sha256(await clinic.read(`/media/${media.id}/content`)), 'its bytes are the same').toBe(media.sha256);
    }

    const own = moves.filter(({ id }) => id === media.id);
    const wentWithEpisode = moves.some(
      ({ type, from }) => type === 'episode' && own.some(({ to }) => from && areKin(from, to)),
    );
    const isWhere = ({ to }) => areKin(to, media.patientId);
    expect(wentWithEpisode || own.some(isWhere), `${media.id} is with a patient whom a doctor chose`).toBe(true);
    const bundle = server.find('bundle', media.patientId);
    if (bundle && !media.deleted) expect(bundle.status, 'its bundle shows in Needs filing').toBe('open');
    for (const move of [...kept].flatMap(({ moved }) => moved).filter(({ id, from }) => id === media.id && from)) {
      const wasSeen = own.some(({ from }) => from && areKin(from, move.to));
      const isAsked = conflictsAbout(server, media.id).length > 0;
      expect(isWhere(move) || wasSeen || isAsked || wentWithEpisode, `the refiling of ${media.id} holds`).toBe(true);
    }
  }
}

async function checkReplica(server: Sight, { chartIds }: Clinic, device) {
  const sight = await device.look(chartIds);
  const isBorrowed = ({ id, patientId }) =>
    server.find('bundle', patientId)?.borrowedEpisodes.some((each) => each.id === id);
  const isShown = (type, record) =>
    type === 'conflict'
      ? record.status === 'open'
      : !server.find('patientAlias', record.id) && !(CHART_TYPES.includes(type) && isBorrowed(record));
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const type of RECORD_TYPES.filter((each) => each !== 'patientAlias')) {
    const held = server.all(type).filter((record) => isShown(type, record));
    expect(byId(sight.all(type)), `replicas agree on each ${type}`).toEqual(byId(held));
  }
  expect(device.readableTokens(), 'only the present session has an upload token').toBe(1);
}

export async function checkInvariants(world, clinic: Clinic) {
  const server = Sight.ofServer((await clinic.read('/sync')).changes);
  for (const { id } of [...server.all('patient'), ...server.all('bundle')]) clinic.chartIds.add(id);
  const areKin = kinship(server, clinic);
  expect(world.server.misdeeds).toEqual([]);
  await clinic.checkReceipts();
  for (const [mediaId, parts] of clinic.stored) {
    expect(await clinic.partsOf(mediaId), 'nothing stored was changed').toEqual(parts);
  }
  checkRecords(server, clinic);
  checkValues(server, clinic, areKin);
  checkMerges(server, clinic);
  await checkShots(server, clinic, areKin);
  for (const device of clinic.devices) {
    if (clinic.revoked.has(device))
      expect(device.disk.store.size + device.disk.cache.size, 'a wipe leaves nothing').toBe(0);
    else await checkReplica(server, clinic, device);
  }
  return promised(server, clinic);
}
