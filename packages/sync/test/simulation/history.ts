import { MINUTE_MS } from '@clinic-photos/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import { SimulatedServer } from './server';
import { openTestStorage } from '../../../../apps/server/test/support/test-storage';
import { ACTIONS, allowRefusal, revoke } from './actions';
import { Clinic } from './clinic';
import { CHOICES, OPERATION_NAMES } from './deeds';
import { checkInvariants } from './invariants';
import { FAULTS, World } from './world';

/** Storage in memory would otherwise grow without end. */
const HISTORIES_PER_STORAGE = 50;
const MOST_STEPS = 30;
const WEIGHTS = { operate: 9, shoot: 3, clash: 3, annotate: 2, toggleNetwork: 2, pocket: 2 };

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
  operation: fc.constantFrom(...OPERATION_NAMES),
  device: fc.nat(2),
  choice: fc.nat(CHOICES - 1),
  faults: fc.array(fc.constantFrom(...FAULTS, 'none', 'none'), { maxLength: 2 }),
  /** With none, the next step meets this one's requests on their way. */
  pauseMs: fc.constantFrom(null, 0, 3000),
});

/** The steps before which the server is backed up and put back. */
const restore = fc.record({ backUpAt: fc.nat(5), lostSteps: fc.integer({ min: 5, max: 20 }), byCommand: fc.boolean() });

/** What its doctors would do: sign in where work waits for them, press Retry, and discard what is refused again. */
async function tend(world, clinic, device, isLastResort) {
  const waiting = device.status.outbox.find(({ problem }) => problem?.includes('its author'));
  if (waiting || !device.isSignedIn) {
    await device.signIn(clinic.staff.find(({ id }) => id === waiting?.authorId) ?? device.account);
  }
  const refused = device.status.outbox.filter(({ state, canDiscard }) => state === 'failed' && canDiscard);
  for (const { id } of isLastResort ? refused : []) {
    clinic.discarded.add(id);
    await device.engine.discard(id);
  }
  await device.engine.retry();
}

async function settle(world, clinic) {
  const { devices, revoked } = clinic;
  await world.server.spare();
  Object.assign(world, { faults: [], downUntil: 0 });
  for (const device of devices) {
    device.life.doom(Infinity);
    device.resume();
    device.offline = device.disk.full = false;
  }
  for (const device of revoked) await revoke(clinic, device);
  const staying = devices.filter((device) => !revoked.has(device));
  const isEmpty = (device) => (revoked.has(device) ? device.disk.store.size === 0 : device.queued().length === 0);
  let head;
  const isAtRest = (device) =>
    isEmpty(device) &&
    (revoked.has(device) || (device.showsCharts && device.pulledUpTo === head && device.readableTokens() < 2));
  for (let round = 0; round < 16; round++) {
    await world.run(round < 2 ? 3000 : MINUTE_MS, () => round > 0 && devices.every(isAtRest));
    await world.quieten();
    ({ head } = await clinic.read('/sync?limit=1'));
    if (devices.every(isAtRest)) return;
    for (const device of staying) await tend(world, clinic, device, round > 2);
  }
  const states = devices.map(
    (device) => isAtRest(device) || [device.status.session, device.pulledUpTo, head, device.queued()],
  );
  expect(states, 'queues drain, wipes end and devices catch up').toEqual([true, true, true]);
}

async function play(world, { salt, steps, restore }) {
  const clinic = new Clinic(world, salt);
  const putBackAt = restore && Math.min(restore.backUpAt + restore.lostSteps, steps.length - 1);
  let index = 0;
  try {
    await clinic.open();
    for (const { action, device, faults, pauseMs, ...choices } of Array.isArray(steps) ? steps : steps(clinic)) {
      if (index === restore?.backUpAt) await clinic.backUp();
      if (index === putBackAt) await clinic.restore(restore.byCommand);
      world.faults.push(...faults);
      world.trace(`step ${index++}: ${action} on device ${device}`, choices);
      await Promise.resolve(ACTIONS[action]({ world, clinic, device: clinic.devices[device], ...choices })).catch(
        allowRefusal,
      );
      if (pauseMs !== null) await world.run(pauseMs);
    }
    await settle(world, clinic);
    return await checkInvariants(world, clinic);
  } finally {
    for (const device of clinic.devices) device.life.over = true;
    await world.server.spare();
    await world.run(0);
  }
}

/** A history without faults that tries each operation until two doctors have done it at once. Answers with those that took effect. */
export async function tourOperations(): Promise<string[]> {
  function* steps({ deeds }) {
    for (let choice = 1; choice < CHOICES; choice++) {
      for (const operation of OPERATION_NAMES.toSorted(
        (first, second) => +/delete|merge/.test(first) - +/delete|merge/.test(second),
      )) {
        const isDone = deeds.some(({ name, confirmed }) => name === operation && confirmed);
        if (!isDone) yield { action: 'clash', device: 0, operation, choice, faults: [], pauseMs: 3000 };
      }
    }
  }
  const server = new SimulatedServer(await openTestStorage());
  const kept = await play(new World(server), { salt: 0, steps, restore: null }).finally(() => server.close());
  return kept.map(({ name }) => name);
}

interface Settings {
  histories: number;
  seed: number;
  path?: string;
  /** One history in this many has its server put back to an older copy. */
  restoreOneIn?: number;
  /** Rewrites each request on its way, to plant a fault. */
  tamper?: (request) => object;
}

/** Rejects at the first history that breaks an invariant. */
export async function simulate({ histories, seed, path = '', restoreOneIn = 3, tamper }: Settings) {
  const history = fc.record({
    salt: fc.nat(),
    steps: fc.array(step, { minLength: 10, maxLength: MOST_STEPS, size: 'max' }),
    restore: fc.oneof({ arbitrary: restore, weight: 1 }, { arbitrary: fc.constant(null), weight: restoreOneIn - 1 }),
  });
  let server;
  let played = 0;
  const holds = fc.asyncProperty(history, async (chosen) => {
    if (played++ % HISTORIES_PER_STORAGE === 0) {
      await server?.close();
      server = new SimulatedServer(await openTestStorage());
    }
    await play(new World(server, tamper), chosen);
  });
  try {
    const { failed, errorInstance, counterexamplePath } = await fc.check(holds, {
      seed,
      path,
      numRuns: histories,
      endOnFailure: true,
      unbiased: true,
    });
    if (failed) {
      const replay = `SIMULATION_SEED=${seed} SIMULATION_PATH=${counterexamplePath} SIMULATION_RESTORE_ONE_IN=${restoreOneIn} SIMULATION_HISTORIES=1`;
      throw Object.assign(errorInstance, { message: `${errorInstance.message}\nReplay with ${replay}` });
    }
  } finally {
    await server?.close();
  }
}
