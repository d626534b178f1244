import { MINUTE_MS } from '@clinic-photos/domain';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestStorage, sharedHospital } from '../../../../apps/server/test/support/test-storage';
import { InputError, StorageFullError } from '../../src';
import { ACTIONS, CHOICES, revoke } from './actions';
import { openClinic } from './clinic';
import { checkInvariants } from './invariants';
import { SimulatedServer } from './server';
import { FAULTS, World } from './world';

vi.mock('../../../../apps/server/src/features/accounts/auth/passwords', () => ({
  hashPassword: async (password) => password,
  passwordMatches: async (hash, password) => hash === password,
}));

const HISTORIES = Number(process.env.SIMULATION_HISTORIES ?? (sharedHospital ? 20 : 100));
const SEED = Number(process.env.SIMULATION_SEED ?? (sharedHospital ? 2 : 1));
/** Storage in memory would otherwise grow without end. */
const HISTORIES_PER_STORAGE = 200;

const step = fc.record({
  action: fc.constantFrom(...Array(6).fill('shoot'), ...Object.keys(ACTIONS)),
  device: fc.nat(2),
  choice: fc.nat(CHOICES - 1),
  faults: fc.array(fc.constantFrom(...FAULTS, 'none', 'none'), { maxLength: 3 }),
  /** With none, the next step meets this one's requests on their way. */
  pauseMs: fc.constantFrom(null, null, 0, 3000),
});

/** What the device refused was never confirmed. */
function allowRefusal(error) {
  if (!(error instanceof StorageFullError || error instanceof InputError)) throw error;
}

async function endFaults(world, { devices }) {
  await world.server.spare();
  world.server.diskIsFull = false;
  Object.assign(world, { faults: [], downUntil: 0 });
  for (const device of devices) {
    device.life.doom(Infinity);
    device.offline = device.disk.full = false;
  }
}

async function settle(world, clinic) {
  const { devices, revoked } = clinic;
  await endFaults(world, clinic);
  for (const device of revoked) await revoke(clinic, device);
  // A fifth try may still be under way, and only then can a doctor press Retry.
  await world.run(MINUTE_MS, () => devices.every((device) => device.status.unsentCount === 0));
  for (const device of devices.filter((other) => !revoked.has(other))) {
    await device.use((engine) => engine.retry());
    if (!device.isSignedIn) await device.use(({ session }) => session.signIn(device.credentials));
  }
  const isAtRest = (device) =>
    ![...device.disk.store.keys()].some((key) => revoked.has(device) || key.startsWith('outbox/item'));
  await world.run(10 * MINUTE_MS, () => devices.every(isAtRest));
  const queues = devices.map((device) => isAtRest(device) || device.status.outbox);
  expect(queues, 'queues drain, and wipes end').toEqual([true, true, true]);
  for (const device of revoked) device.life.over = true;
  await world.quieten();
  // A device may still be sitting out an earlier failure.
  const { head } = await clinic.read('/sync?limit=1');
  await world.run(MINUTE_MS, () => devices.every((device) => revoked.has(device) || device.pulledUpTo === head));
}

async function play(server, steps) {
  const world = new World(server);
  const clinic = await openClinic(world);
  try {
    for (const { action, device, choice, faults, pauseMs } of steps) {
      world.faults.push(...faults);
      await Promise.resolve(ACTIONS[action]({ world, clinic, choice, device: clinic.devices[device] })).catch(
        allowRefusal,
      );
      if (pauseMs !== null) await world.run(pauseMs);
    }
    await settle(world, clinic);
    await checkInvariants(world, clinic);
  } finally {
    for (const device of clinic.devices) device.life.over = true;
  }
}

test(
  `no photo is lost, doubled or misfiled in ${HISTORIES} histories`,
  { timeout: 60_000 + HISTORIES * 3000 },
  async () => {
    let server;
    let played = 0;
    onTestFinished(() => server?.close());
    const history = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 30, size: 'max' }), async (steps) => {
      if (played++ % HISTORIES_PER_STORAGE === 0) {
        await server?.close();
        server = new SimulatedServer(await openTestStorage());
      }
      await play(server, steps);
    });
    await fc.assert(history, {
      seed: SEED,
      path: process.env.SIMULATION_PATH ?? '',
      numRuns: HISTORIES,
      endOnFailure: true,
    });
  },
);
