// Everything in this folder runs before any package is installed, so it is plain JavaScript on Node alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = path.join(ROOT, 'apps', 'mobile');

/** A step that failed and has already shown its own output. */
export class StepFailed extends Error {}

/**
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(command, args, options = {}) {
  const [code, signal] = await once(spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options }), 'close');
  if (code !== 0) throw new StepFailed(`${[path.basename(command), ...args].join(' ')} failed (${signal ?? code})`);
}

/**
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export function npm(args, options = {}) {
  // On Windows npm is a batch file, which only a shell can start.
  return process.platform === 'win32'
    ? run(['npm', ...args].join(' '), [], { ...options, shell: true })
    : run('npm', args, options);
}

/**
 * Runs a script, and ends a failed step with one line in place of a stack trace.
 * @param {() => Promise<void>} script
 * @returns {Promise<void>}
 */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    if (!(error instanceof StepFailed)) throw error;
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}

/**
 * Waits for every step, so that one failure hides no other and leaves nothing running.
 * @param {Promise<void>[]} steps
 * @returns {Promise<void>}
 */
export async function allSteps(steps) {
  const errors = (await Promise.allSettled(steps)).flatMap((step) => (step.status === 'rejected' ? [step.reason] : []));
  if (errors.length === 0) return;
  throw (
    errors.find((error) => !(error instanceof StepFailed)) ??
    new StepFailed(errors.map((error) => error.message).join('\n'))
  );
}
