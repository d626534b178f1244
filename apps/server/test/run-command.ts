import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, onTestFinished, vi } from 'vitest';
import type { StorageSettings } from '../src/storage';
import { storageFlags } from './support/test-storage';

const cli = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));

/** A folder that lasts as long as the test file. */
export function useFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'clinic-photos-test-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs the built `clinic-photos`, until the test ends at the latest. */
export function runCommand(storage: StorageSettings, command: string | string[], ...args: string[]) {
  const env = { PATH: process.env.PATH, CLINIC_PHOTOS_PORT: '0' };
  const child = spawn(process.execPath, [cli, command, storageFlags(storage), args].flat(), { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  onTestFinished(async () => void (child.kill('SIGKILL') && (await ended)));
  function find(pattern: RegExp) {
    const found = pattern.exec(output)?.[1];
    if (!found && child.stdout.closed && child.stderr.closed) throw new Error(`The command ended:\n${output}`);
    return found;
  }
  return { child, ended, printed: (pattern: RegExp) => vi.waitUntil(() => find(pattern), { timeout: 90_000 }) };
}
