import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createEngine } from '../../src';
import { KEY_GUARDS, MemoryDisk, nodeCrypto } from '../support/memory-ports';

const HELD_CALL_MS = 5000;
const LATE_MS = 40_000;

/** Virtual time, and a network whose next requests meet the listed faults. Time moves only while the server is idle. */
export class World {
  now = Date.now();
  faults: string[] = [];
  downUntil = 0;
  private busy = 0;
  private timers = new Set<{ at: number; run: () => void }>();

  constructor(readonly app) {}

  after(delayMs, run) {
    const timer = { at: this.now + delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async run(durationMs, isDone = () => false) {
    const end = this.now + durationMs;
    for (;;) {
      do await nextTurn();
      while (this.busy > 0);
      if (isDone()) return;
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((first, second) => first.at - second.at);
      this.now = next?.at ?? end;
      if (!next) return;
      this.timers.delete(next);
      next.run();
    }
  }

  async inject(request) {
    this.busy++;
    return this.app.inject(request).finally(() => this.busy--);
  }

  async fetch(url, { method, headers, body, signal }) {
    const sleep = (delayMs) =>
      new Promise<void>((resolve, reject) => {
        this.after(delayMs, resolve);
        signal.addEventListener('abort', reject, { once: true });
      });
    const path = url.replace(/^http:..[^/]+/, '');
    const polled = path.replace(/wait=\d+/, 'wait=0');
    if (polled !== path) await sleep(HELD_CALL_MS);
    const send = () => this.inject({ method, url: polled, headers, payload: body && Buffer.from(body) });
    const fault = path === '/health' ? undefined : this.faults.shift();
    if (fault === 'late request' || fault === 'doubled late') this.after(LATE_MS, send);
    if (signal.aborted || this.now < this.downUntil || fault === 'dropped request' || fault === 'late request')
      throw new Error('No route');
    const [reply] = await Promise.all([send(), fault === 'doubled' && send()]);
    if (fault === 'late reply') await sleep(LATE_MS);
    if (fault === 'dropped reply' || this.now < this.downUntil) throw new Error('No reply');
    return {
      status: reply.statusCode,
      headers: { get: (name) => reply.headers[name]?.toString() ?? null },
      arrayBuffer: async () => new Uint8Array(reply.rawPayload).buffer,
    };
  }
}

/** The real engine. A crash cuts it off from its disk and network at once, in the middle of whatever it was doing. */
export class SimulatedDevice {
  engine;
  readonly disk = new MemoryDisk();
  readonly credentials = { email: `${randomUUID()}@clinic.example`, password: 'correct horse battery' };
  clockLeadMs = 0;
  offline = false;
  private life = { over: false };

  constructor(private readonly world: World) {}

  get status() {
    return this.engine.status.getState();
  }

  get isSignedIn() {
    return 'user' in this.status.session;
  }

  halt() {
    this.life.over = true;
  }

  async boot() {
    this.halt();
    const life = (this.life = { over: false });
    const whileAlive =
      (call) =>
      (...args) =>
        life.over ? new Promise(() => undefined) : call(...args);
    const fenced = (port) => Object.fromEntries(Object.entries(port).map(([name, call]) => [name, whileAlive(call)]));
    const { store, cache, secrets } = this.disk.ports();
    this.engine = createEngine({
      store: fenced(store),
      cache: fenced(cache),
      secrets: fenced(secrets),
      crypto: nodeCrypto,
      keyGuard: KEY_GUARDS.phone,
      device: { kind: 'phone', label: 'Simulated phone' },
      defaultServerUrl: 'http://localhost',
      fetch: whileAlive((url, request) =>
        this.offline ? Promise.reject(new Error('Offline')) : this.world.fetch(url, request),
      ),
      clock: {
        now: () => this.world.now + this.clockLeadMs,
        after: (delayMs, run) => this.world.after(delayMs, whileAlive(run)),
      },
    });
    await this.engine.start();
  }
}
