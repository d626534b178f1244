import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../../scripts/bootstrap/run.js';

/**
 * Runs a file's tests in a Linux network namespace that holds only loopback, so that what they listen on, multicast or
 * call never touches this machine's network. Outside it, the file is one test that starts Vitest again inside.
 */
export function inOwnNetwork(file: string, defineTests: () => void): void {
  if (process.env.IN_OWN_NETWORK) {
    if (Object.keys(networkInterfaces()).some((name) => name !== 'lo')) throw new Error('This is no new namespace');
    execFileSync('ip', ['link', 'set', 'lo', 'up']);
    return defineTests();
  }
  test(`${path.basename(file)} passes in a network of its own`, { timeout: 1_800_000 }, async () => {
    const vitest = [path.join(ROOT, 'node_modules/vitest/vitest.mjs'), 'run', '--config', 'e2e/vitest.config.ts', file];
    const env = { ...process.env, IN_OWN_NETWORK: '1' };
    const child = spawn('unshare', ['--map-root-user', '--net', process.execPath, ...vitest], { cwd: ROOT, env });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    expect((await once(child, 'close'))[0], output).toBe(0);
  });
}
