import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { BridgeCode } from '@clinic-photos/domain';
import { ROOT } from '../bootstrap/run.js';
import type { Clinic } from './clinic';

/** One run of the built `clinic-photos bridge`. */
export class BridgeProcess {
  output = '';
  readonly child: ChildProcess;
  /** Resolves to its exit code. */
  readonly ended: Promise<number | null>;

  constructor(flags: string[], cli = path.join(ROOT, 'dist', 'cli.js')) {
    this.child = spawn(process.execPath, [cli, 'bridge', ...flags], { stdio: ['ignore', 'ignore', 'pipe'] });
    this.child.stderr?.on('data', (text) => (this.output += text));
    this.ended = once(this.child, 'close').then(([code]) => code as number | null);
  }

  async printed(pattern: RegExp): Promise<void> {
    const failed = this.ended.then(() => Promise.reject(new Error(`The bridge ended:\n${this.output}`)));
    failed.catch(() => undefined);
    while (!pattern.test(this.output)) await Promise.race([once(this.child.stderr ?? this.child, 'data'), failed]);
  }

  async succeeded(): Promise<void> {
    if ((await this.ended) !== 0) throw new Error(`The bridge failed:\n${this.output}`);
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.child.kill(signal);
    await this.ended;
  }
}

/** Enrols and approves a bridge, and lets it catch up. Gives the flags with which it runs again. */
export async function enrolBridge(
  { admin, doctor }: Pick<Clinic, 'admin' | 'doctor'>,
  state: string,
  outputs: string[],
  cli?: string,
): Promise<string[]> {
  const { code } = await doctor.api.post<BridgeCode>('/bridges', { label: 'Bridge' });
  const flags = ['--server', doctor.api.url, '--state', state, ...outputs];
  const bridge = new BridgeProcess([...flags, '--code', code, '--once'], cli);
  await bridge.printed(/Waiting for an admin/);
  for (const { id, status } of await admin.api.devices()) if (status === 'pending') await admin.api.approveDevice(id);
  await bridge.succeeded();
  return flags;
}
