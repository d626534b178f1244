import { DAY_MS, MINUTE_MS, UPLOAD_PART_BYTES } from '@clinic-photos/domain';
import { newDevice, openTestStorage } from '@clinic-photos/server/testing';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../../../../apps/server/src/app';
import { issueCode } from '../../../../apps/server/src/auth/codes';
import { createServices } from '../../../../apps/server/src/services';
import { InputError, StorageFullError } from '../../src';
import { sha256 } from '../support/memory-ports';
import { SimulatedDevice, World } from './world';

vi.mock('../../../../apps/server/src/auth/passwords', () => ({
  hashPassword: async (password) => password,
  passwordMatches: async (hash, password) => hash === password,
}));

const HISTORIES = Number(process.env.SIMULATION_HISTORIES ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const FAULTS = ['dropped request', 'dropped reply', 'doubled', 'doubled late', 'late request', 'late reply'];
const ACTIONS = [
  'shoot',
  'shoot',
  'shoot',
  'shoot',
  'shoot',
  'annotate',
  'offline',
  'crash',
  'outage',
  'fill',
  'skew',
  'revoke',
  'wait',
];
const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  device: fc.nat(2),
  choice: fc.nat(23),
  faults: fc.array(fc.constantFrom(...FAULTS, 'none', 'none'), { maxLength: 3 }),
  pauseMs: fc.constantFrom(-1, -1, 0, 3000),
});

async function openClinic(world, { db }) {
  const call = async (token, method, url, payload?) => {
    const reply = await world.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
    expect(reply.statusCode, `${url} ${reply.body.slice(0, 200)}`).toBe(200);
    return url.endsWith('/content') ? reply.rawPayload : reply.json();
  };
  const { code } = await issueCode(db, 'furtherClinic', new Date().toISOString());
  const devices = [0, 1, 2].map(() => new SimulatedDevice(world));
  const desk = newDevice();
  const founder = {
    ...new SimulatedDevice(world).credentials,
    ...desk,
    code,
    clinicName: 'Sample',
    displayName: 'Admin',
  };
  const { accessToken } = await call('', 'POST', '/setup', founder);
  const asAdmin = (url, payload = {}) => call(accessToken, 'POST', url, payload);
  for (const device of devices) {
    const { email, password } = device.credentials;
    const { inviteCode } = await asAdmin('/users', { email, displayName: 'Doctor', role: 'doctor' });
    await device.boot();
    await device.engine.session.acceptInvite({ code: inviteCode, password });
    await asAdmin(`/devices/${device.status.deviceId}/approve`);
  }
  await world.run(MINUTE_MS, () =>
    devices.every((device) => device.isSignedIn && device.status.firstSyncProgress === null),
  );
  const reader = await call('', 'POST', '/auth/login', { ...devices[0].credentials, ...desk });
  return { devices, asAdmin, read: (url) => call(reader.accessToken, 'GET', url), revoked: new Set(), shots: [] };
}

/** Three people share two MRNs, so devices race both to the same patient and to a taken number. */
async function shoot({ engine, status }, choice, shots) {
  const person = {
    mrn: `M-${choice % 2}`,
    fullName: choice % 6 === 0 ? 'Bo Other' : 'Al Sample',
    dob: '1980-02-03',
    sex: 'F',
  };
  const patient = engine.records.findByMrn(person.mrn) ?? { ...person, id: await engine.write.createPatient(person) };
  const [episode] = (await engine.records.readChart(patient.id)).episodes;
  const episodeId =
    episode?.id ?? (await engine.write.createEpisode(patient.id, { title: 'Course', procedureDate: '2025-03-01' }));
  const content = new Uint8Array(choice === 23 ? 2 * UPLOAD_PART_BYTES + 9 : 40).map(
    (_, index) => (index % 251) + shots.length,
  );
  const details = {
    patientId: patient.id,
    episodeId,
    kind: 'photo',
    phase: 'pre',
    capturedAt: new Date().toISOString(),
  };
  const id = await engine.write.addFile({ details, content, thumbnail: Uint8Array.of(0xff, 0xd8, 0xff) });
  shots.push({ id, hash: sha256(content), patient, authorId: status.session.user.id });
}

async function act(world, { devices, asAdmin, revoked, shots }, { action, device: index, choice }) {
  const device = devices[index];
  if (action === 'shoot' && device.isSignedIn) await shoot(device, choice, shots);
  if (action === 'annotate' && device.isSignedIn && shots.length > 0) {
    const [media] = (await device.engine.records.readChart(shots[choice % shots.length].patient.id)).media;
    if (media) await device.engine.write.annotate(media, { items: [], visibleDefault: true });
  }
  if (action === 'offline') device.offline = !device.offline;
  if (action === 'crash') await device.boot();
  if (action === 'outage') world.downUntil = world.now + choice * 1000;
  if (action === 'fill') device.disk.full = !device.disk.full;
  if (action === 'skew') device.clockLeadMs = (choice - 12) * 30 * DAY_MS;
  if (action === 'revoke' && index > 0 && !revoked.has(device)) {
    revoked.add(device);
    await asAdmin(`/devices/${device.status.deviceId}/revoke`);
  }
}

async function settle(world, { devices, revoked }) {
  Object.assign(world, { faults: [], downUntil: 0 });
  for (const device of devices) device.offline = device.disk.full = false;
  // A fifth try may still be under way, and only then can a doctor press Retry.
  await world.run(MINUTE_MS, () => devices.every((device) => device.status.unsentCount === 0));
  for (const device of devices) await device.engine.retry();
  const isAtRest = (device) =>
    revoked.has(device)
      ? device.disk.store.size === 0
      : ![...device.disk.store.keys()].some((key) => key.startsWith('outbox/item'));
  await world.run(10 * MINUTE_MS, () => devices.every(isAtRest));
  expect(
    devices.map((device) => isAtRest(device) || device.status.outbox),
    'queues drain, and wipes end',
  ).toEqual([true, true, true]);
  // Late requests land, and every device pulls again.
  await world.run(MINUTE_MS);
}

async function checkInvariants({ devices, revoked, shots, read }) {
  const { changes } = await read('/sync');
  const all = (wanted) => changes.filter(({ type }) => type === wanted).map(({ record }) => record);
  const ids = (items) => items.map(({ id }) => id).sort();
  expect(ids(all('media')), 'each confirmed shot is there once').toEqual(ids(shots));
  for (const shot of shots) {
    const media = all('media').find(({ id }) => id === shot.id);
    expect(media).toMatchObject({ uploadState: 'stored', capturedBy: shot.authorId, deleted: false });
    expect(sha256(await read(`/media/${shot.id}/content`)), 'its bytes are unchanged').toBe(shot.hash);
    const bundle = all('bundle').find(({ id }) => id === media.patientId);
    if (bundle) expect(bundle.status).toBe('open');
    else
      expect(all('patient').find(({ id }) => id === media.patientId)).toMatchObject({
        mrn: shot.patient.mrn,
        fullName: shot.patient.fullName,
      });
  }
  for (const { engine } of devices.filter((device) => !revoked.has(device))) {
    const { patients, bundles } = engine.records.directory.getState();
    expect(ids([...patients, ...bundles]), 'replicas agree').toEqual(ids([...all('patient'), ...all('bundle')]));
    for (const { id } of [...patients, ...bundles]) {
      const chart = await engine.records.readChart(id);
      const byId = (items) =>
        Object.fromEntries(items.filter(({ patientId }) => patientId === id).map((item) => [item.id, item]));
      expect(byId([...chart.media, ...chart.annotations]), 'replicas agree').toEqual(
        byId([...all('media'), ...all('annotation')]),
      );
    }
  }
}

test(
  `no photo is lost, doubled or misfiled in ${HISTORIES} histories`,
  { timeout: 60_000 + HISTORIES * 3000 },
  async () => {
    const services = createServices(await openTestStorage(), { accessTokenSeconds: DAY_MS / 1000 });
    const app = await createApp(services, { logLevel: 'error' });
    onTestFinished(() => app.close().then(() => services.db.destroy()));

    const history = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 30, size: 'max' }), async (steps) => {
      const world = new World(app);
      const clinic = await openClinic(world, services);
      try {
        for (const next of steps) {
          world.faults.push(...next.faults);
          // A shot that the device refused was never confirmed.
          await act(world, clinic, next).catch((error) => {
            if (!(error instanceof StorageFullError || error instanceof InputError)) throw error;
          });
          if (next.pauseMs >= 0) await world.run(next.action === 'wait' ? MINUTE_MS / 2 : next.pauseMs);
        }
        await settle(world, clinic);
        await checkInvariants(clinic);
      } finally {
        for (const device of clinic.devices) device.halt();
      }
    });
    await fc.assert(history, { seed: SEED, numRuns: HISTORIES, endOnFailure: true });
  },
);
