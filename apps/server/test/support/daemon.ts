import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const START_TIMEOUT_MS = 90_000;

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** A program that a test starts, and can stop and start again. */
export class Daemon {
  private child: ChildProcess | undefined;

  constructor(
    private readonly command: string,
    private readonly args: string[],
    private readonly options: SpawnOptions,
    /** Rejects until the program serves. */
    private readonly probe: () => Promise<unknown>,
  ) {}

  async start(): Promise<void> {
    let output = '';
    const child = spawn(this.command, this.args, { ...this.options, stdio: ['ignore', 'ignore', 'pipe'] });
    this.child = child;
    child.stderr.on('data', (text) => (output = (output + text).slice(-4000)));
    child.once('error', (error) => (output += error.message)).once('close', () => (this.child = undefined));
    for (const deadline = Date.now() + START_TIMEOUT_MS; this.child && Date.now() < deadline; await pause(100)) {
      if (
        await this.probe().then(
          () => true,
          () => false,
        )
      )
        return;
    }
    await this.stop('SIGKILL');
    throw new Error(`${this.command} did not start:\n${output}`);
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    if (!this.child) return;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    await closed;
  }
}
