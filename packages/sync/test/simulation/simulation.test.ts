import { expect, test } from 'vitest';
import { simulate, tourOperations } from './history';
import { sharedHospital } from '../../../../apps/server/test/support/test-storage';
import { OPERATION_NAMES } from './deeds';

const { SIMULATION_HISTORIES, SIMULATION_SEED, SIMULATION_RESTORE_ONE_IN, SIMULATION_PATH: path } = process.env;
const histories = Number(SIMULATION_HISTORIES ?? (sharedHospital ? 8 : 35));
const seed = Number(SIMULATION_SEED ?? (sharedHospital ? 2 : 1));

test(
  `no photo or edit is lost, doubled or misfiled in ${histories} histories`,
  { timeout: 60_000 + histories * 10_000 },
  async () => {
    await simulate({ histories, seed, path, restoreOneIn: Number(SIMULATION_RESTORE_ONE_IN ?? 3) });
  },
);

test.skipIf(SIMULATION_SEED)('the simulation can do every operation of the registry', async () => {
  const done = await tourOperations();
  expect(OPERATION_NAMES.filter((name) => !done.includes(name))).toEqual([]);
});
