import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../bootstrap/run.js';

const ADDRESS = /http:\/\/(?:127\.0\.0\.1|localhost):(\d+)/;
const SETUP_CODE = /^Setup code: (\S+)\r?\n/m;
const PHONE_INSTRUCTIONS = /^On this computer: \S+\s+([^]+?)\r?\n\r?\n/m;
// No setting of a real server on this machine may reach a throw-away one.
const INHERITED_VARIABLES = /^(PATH|SYSTEMROOT|TE?MP|TMPDIR|TZ|LANG)$/i;

/** The built `clinic-photos serve` on loopback, with its data in a temporary folder. */
export class ServerProcess {
  /** Everything that it has printed, over all its runs. */
  output = '';
  private port = 0;
  private child: ChildProcess | undefined;

  private constructor(
    private readonly folder: string,
    private readonly flags: string[],
    private readonly cli: string,
  ) {}

  static async start(flags: string[] = [], cli = path.join(ROOT, 'dist', 'cli.js')): Promise<ServerProcess> {
    const server = new ServerProcess(await mkdtemp(path.join(os.tmpdir(), 'clinic-photos-')), flags, cli);
    try {
      await server.start();
    } catch (error) {
      await server.dispose();
      throw error;
    }
    return server;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get dataFolder(): string {
    return path.join(this.folder, 'data');
  }

  get keyFile(): string {
    return path.join(this.folder, 'master.key');
  }

  async setupCode(): Promise<string> {
    return this.printed(SETUP_CODE, 0);
  }

  /** The QR code and the fingerprint of a server that was started with `--lan`. */
  async phoneInstructions(): Promise<string> {
    return this.printed(PHONE_INSTRUCTIONS, 0);
  }

  /** Starts a stopped server again, with the same address and data. */
  async start(): Promise<void> {
    const storage = ['--data', this.dataFolder, '--key-file', this.keyFile];
    const command = [this.cli, 'serve', ...storage, '--port', `${this.port}`, ...this.flags];
    const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED_VARIABLES.test(name)));
    // The QR code of --lan is passed on to this process's terminal.
    if (process.stdout.isTTY) env.FORCE_COLOR = '1';
    const child = spawn(process.execPath, command, { cwd: this.folder, env, stdio: ['ignore', 'pipe', 'pipe'] });
    this.child = child;
    child.once('close', () => (this.child = undefined));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        child.emit('output');
      });
    }
    this.port = Number(await this.printed(ADDRESS, this.output.length));
  }

  /** SIGKILL stands for a crash. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.child) return;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    await closed;
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  private printed(pattern: RegExp, from: number): Promise<string> {
    return new Promise((resolve, reject) => {
      const check = (): void => {
        const value = pattern.exec(this.output.slice(from))?.[1];
        if (value !== undefined) resolve(value);
        else if (this.child) this.child.once('output', check);
        else reject(new Error(`The server stopped:\n${this.output.slice(from)}`));
      };
      this.child?.once('close', check);
      check();
    });
  }
}
