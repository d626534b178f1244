import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { npm, ROOT } from './run.js';

const SQLITE = 'better-sqlite3-multiple-ciphers';

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function lockedPackages(file) {
  const location = path.join(ROOT, file);
  return existsSync(location) ? JSON.parse(readFileSync(location, 'utf8')).packages : {};
}

/**
 * npm writes its own record of node_modules last, so an interrupted install does not count.
 * @returns {boolean}
 */
function installMatchesLockfile() {
  const installed = lockedPackages('node_modules/.package-lock.json');
  return Object.entries(lockedPackages('package-lock.json')).every(
    ([location, { version, optional }]) =>
      !location.includes('node_modules/') || (installed[location] ? installed[location].version === version : optional),
  );
}

/**
 * The addon fits one major version of Node.
 * @returns {boolean}
 */
function sqliteLoads() {
  return spawnSync(process.execPath, ['-e', `new (require('${SQLITE}'))(':memory:')`], { cwd: ROOT }).status === 0;
}

/** @returns {Promise<void>} */
export async function ensurePackages() {
  const showProgress = { env: { JOBS: 'max', ...process.env } };
  if (!installMatchesLockfile()) {
    console.log('Installing packages. This happens once, and takes a few minutes where SQLite has to be compiled.');
    // React Native names only some releases of each Node version; the others get npm's warning, not a refusal.
    await npm(['ci', '--global=false', '--include=dev', '--foreground-scripts', '--engine-strict=false'], showProgress);
  } else if (!sqliteLoads()) {
    console.log('Rebuilding SQLite for this version of Node.');
    await npm(['rebuild', SQLITE, '--foreground-scripts'], showProgress);
  }
}
