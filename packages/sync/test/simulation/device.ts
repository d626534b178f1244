import { MINUTE_MS } from '@clinic-photos/domain';
import { createEngine } from '../../src';
import { KEY_GUARDS, MemoryDisk, nodeCrypto, sha256 } from '../support/memory-ports';
import { Life } from './server';
import { Sight } from './sight';

const never = () => new Promise(() => undefined);

/** The real engine. A crash cuts it off from its disk, timers and network between any two operations, and it starts again. */
export class SimulatedDevice {
  engine;
  readonly disk = new MemoryDisk();
  /** Who last tried to sign in on it. */
  account;
  /** A revoked device takes another. */
  firstId;
  /** The position in its latest cursor. A page that it received but could not save does not count. */
  pulledUpTo = 0;
  clockLeadMs = 0;
  offline = false;
  hasBeenFull = false;
  /** The server has turned down some work from it. */
  wasRefused = false;
  life!: Life;
  private started;
  private crashed;
  private isLookedAt = false;
  private idsMade = 0;

  constructor(
    private readonly world,
    readonly name: string,
  ) {
    this.boot();
  }

  get status() {
    return this.engine.status.getState();
  }

  get isSignedIn() {
    return 'user' in this.status.session;
  }

  get showsCharts() {
    return this.isSignedIn && this.status.firstSyncProgress === null;
  }

  /** Its outbox as it lies on the disk. */
  queued() {
    return this.stored('outbox/item/');
  }

  readableTokens() {
    return this.stored('outbox/credential/').filter(({ token }) => token).length;
  }

  /** What its screens show. Looking is not a moment at which it can crash. */
  async look(chartIds) {
    await this.started;
    this.isLookedAt = true;
    return Sight.ofDevice(this.engine, chartIds).finally(() => (this.isLookedAt = false));
  }

  /** Time passes meanwhile, since the answer may be late. */
  async signIn(account) {
    this.account = account;
    let isDone = false;
    const signingIn = this.use(({ session }) => session.signIn(account));
    signingIn.finally(() => (isDone = true)).catch(() => undefined);
    await this.world.run(5 * MINUTE_MS, () => isDone);
    await signingIn;
  }

  /** Ends when the work does, or when a crash cuts it short. */
  async use(work) {
    const { engine, started, crashed } = this;
    await Promise.race([started.then(() => work(engine)), crashed]);
  }

  private stored(prefix) {
    return [...this.disk.store].flatMap(([key, bytes]) =>
      key.startsWith(prefix) ? JSON.parse(Buffer.from(bytes).toString()) : [],
    );
  }

  /** The same in a replay, since order can depend on ids. */
  private nextId() {
    return sha256(`${this.name} ${this.idsMade++}`).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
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
        (this.isLookedAt ? !life.over : life.survives()) ? call(...args) : never();
    const fenced = (port) => Object.fromEntries(Object.entries(port).map(([name, call]) => [name, whileAlive(call)]));
    const { store, cache, secrets } = this.disk.ports();
    const link = this.world.link(this);
    this.engine = createEngine({
      store: fenced(store),
      cache: fenced(cache),
      secrets: fenced(secrets),
      crypto: { ...nodeCrypto, randomUuid: () => this.nextId() },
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
