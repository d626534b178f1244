import { ensurePackages } from './packages.js';
import { run } from './run.js';

/**
 * Installs and builds whatever is missing or out of date.
 * @returns {Promise<void>}
 */
export async function prepare() {
  await ensurePackages();
  await run(process.execPath, ['--import', 'tsx', 'scripts/build.ts']);
}
