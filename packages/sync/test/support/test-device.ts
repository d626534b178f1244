import { vi } from 'vitest';
import { createEngine, type Engine, type HttpRequest, type HttpResponse } from '../../src';
import { KEY_GUARDS, MemoryDisk, nodeCrypto } from './memory-ports';

export const until = (condition) => vi.waitUntil(condition, { timeout: 30_000, interval: 10 });

type Interceptor = (
  call: { line: string; url: string; request: HttpRequest },
  pass: () => Promise<HttpResponse>,
) => Promise<HttpResponse>;

/** The real engine on a disk that outlives restarts, behind a network that a test can cut or rewrite. */
export class TestDevice {
  engine!: Engine;
  readonly disk = new MemoryDisk();
  /** Each request as "METHOD /path". */
  requests: string[] = [];
  intercept: Interceptor | null = null;
  clockLeadMs = 0;
  /** Backoff pauses that the engine asked for. They run a hundred times faster. */
  backoffs: number[] = [];
  private link = new AbortController();

  constructor(
    private readonly serverUrl: string,
    readonly kind: 'phone' | 'workstation' = 'phone',
  ) {}

  get status() {
    return this.engine.status.getState();
  }

  get patients() {
    return this.engine.records.directory.getState().patients.map(({ patient }) => patient);
  }

  async start() {
    this.engine = createEngine({
      ...this.disk.ports(),
      crypto: nodeCrypto,
      keyGuard: KEY_GUARDS[this.kind],
      device: { kind: this.kind, label: `Test ${this.kind}` },
      defaultServerUrl: this.serverUrl,
      fetch: (url, request) => this.fetch(url, request),
      clock: { now: () => Date.now() + this.clockLeadMs, after: (delayMs, run) => this.after(delayMs, run) },
    });
    await this.engine.start();
    return this;
  }

  async restart() {
    await this.engine.stop();
    await this.start();
  }

  async goOffline() {
    this.link.abort();
    this.engine.wake();
    await until(() => !this.status.online);
  }

  goOnline() {
    this.link = new AbortController();
    this.engine.wake();
  }

  untilSent() {
    return until(() => this.status.unsentCount === 0);
  }

  /** Everything is sent, pulled back and out of the outbox. */
  untilRetired() {
    return until(() => ![...this.disk.store.keys()].some((key) => key.startsWith('outbox/item')));
  }

  private after(delayMs, run) {
    const isBackoff = [2000, 4000, 16_000].includes(delayMs) || (delayMs === 8000 && run.name !== 'abort');
    if (isBackoff && this.status.online) this.backoffs.push(delayMs);
    const asksForApproval = delayMs === 1000 && this.status.session.phase === 'pending';
    const timer = setTimeout(run, isBackoff || asksForApproval ? delayMs / 100 : delayMs);
    return () => clearTimeout(timer);
  }

  private async fetch(url, request) {
    this.link.signal.throwIfAborted();
    const line = `${request.method} ${new URL(url).pathname}`;
    this.requests.push(line);
    const pass = () => fetch(url, { ...request, signal: AbortSignal.any([request.signal, this.link.signal]) });
    return this.intercept ? this.intercept({ line, url, request }, pass) : pass();
  }
}
