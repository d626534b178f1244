import { expect, test } from 'vitest';
import { simulate } from './history';
import { sharedHospital } from '../../../../apps/server/test/support/test-storage';
import { OPERATION_NAMES } from './deeds';

const { SIMULATION_HISTORIES, SIMULATION_SEED, SIMULATION_PATH: path } = process.env;
const histories = Number(SIMULATION_HISTORIES ?? (sharedHospital ? 10 : 60));
const seed = Number(SIMULATION_SEED ?? (sharedHospital ? 2 : 1));

test(`no photo or edit is lost, doubled or misfiled in ${histories} histories`, { timeout: 60_000 + histories * 10_000 }, async () => {
  const effective = await simulate({ histories, seed, path });
  if (histories >= 50) expect(OPERATION_NAMES.filter((name) => !effective.has(name)), 'never tried').toEqual([]);
});
