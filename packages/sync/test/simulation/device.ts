import { randomUUID } from 'node:crypto';
import { createEngine } from '../../src';
import { KEY_GUARDS, MemoryDisk, nodeCrypto } from '../support/memory-ports';
import { Life } from './server';

const never = () => new Promise(() => undefined);

/** The real engine. A crash cuts it off from its disk, timers and network between any two operations, and it starts again. */
export class SimulatedDevice {
  engine;
  readonly disk = new MemoryDisk();
  readonly credentials = { email: `${randomUUID()}@clinic.example`, password: 'correct horse battery' };
  /** A revoked device takes another. */
  firstId;
  /** The position in its latest cursor. A page that it received but could not save does not count. */
  pulledUpTo = 0;
  clockLeadMs = 0;
  offline = false;
  life!: Life;
  private started;
  private crashed;

  constructor(private readonly world) {
    this.boot();
  }

  get status() {
    return this.engine.status.getState();
  }

  get isSignedIn() {
    return 'user' in this.status.session;
  }

  /** Ends when the work does, or when a crash cuts it short. */
  async use(work) {
    const { engine, started, crashed } = this;
    await Promise.race([started.then(() => work(engine)), crashed]);
  }

  private boot() {
    let life;
    this.crashed = new Promise<void>((resolve) => {
      life = this.life = new Life(() => {
        resolve();
        this.boot();
      });
    });
    const whileAlive =
      (call) =>
      (...args) =>
        life.survives() ? call(...args) : never();
    const fenced = (port) => Object.fromEntries(Object.entries(port).map(([name, call]) => [name, whileAlive(call)]));
    const { store, cache, secrets } = this.disk.ports();
    const link = this.world.link((position) => (this.pulledUpTo = position));
    this.engine = createEngine({
      store: fenced(store),
      cache: fenced(cache),
      secrets: fenced(secrets),
      crypto: nodeCrypto,
      keyGuard: KEY_GUARDS.phone,
      device: { kind: 'phone', label: 'Simulated phone' },
      defaultServerUrl: 'http://localhost',
      fetch: whileAlive((url, request) => (this.offline ? Promise.reject(new Error('Offline')) : link(url, request))),
      clock: {
        now: () => this.world.now + this.clockLeadMs,
        after: (delayMs, run) => this.world.after(delayMs, () => life.over || run()),
      },
    });
    this.started = this.engine.start();
  }
}
