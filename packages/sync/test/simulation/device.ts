import { MINUTE_MS, PARCEL_PATH, parcelHeaders } from '@clinic-photos/domain';
import { createEngine } from '../../src';
import { KEY_GUARDS, MemoryDisk, nodeCrypto, sha256 } from '../support/memory-ports';
import { Life } from './server';
import { Sight } from './sight';
import { LATE_MS } from './world';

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
  /** What waits while the app is suspended; null while it runs. */
  private frozen: (() => void)[] | null = null;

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
    this.resume();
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
    this.resume();
    const { engine, started, crashed } = this;
    await Promise.race([started.then(() => work(engine)), crashed]);
  }

  /** The system sends the parcels in no order, now or late, twice or never, whatever the app does meanwhile. */
  handOver(salt) {
    for (const [index, { label, token, storeKey }] of this.engine.packParcels().parcels.entries()) {
      const payload = Buffer.from(this.disk.store.get(storeKey) ?? []);
      const request = { method: 'POST', url: PARCEL_PATH, headers: parcelHeaders(label, token), payload };
      const [times, ...delays] = Buffer.from(sha256(`${salt} ${index}`), 'hex');
      for (const delay of delays.slice(0, [0, 1, 1, 1, 1, 1, 2, 2][times % 8])) {
        const send = async () => {
          const reply = await this.world.inject(request);
          this.world.trace(this.name, 'parcel', label, reply?.statusCode, reply?.body);
        };
        this.world.sendLate(send, Math.floor(LATE_MS * (delay / 255) ** 3));
      }
    }
  }

  /** Its timers, storage and network stand still until that time has passed or someone uses it. */
  suspend(durationMs) {
    const frozen = (this.frozen ??= []);
    this.world.after(durationMs, () => this.frozen === frozen && this.resume());
  }

  resume() {
    const waiting = this.frozen ?? [];
    this.frozen = null;
    for (const goOn of waiting) goOn();
  }

  private whenRunning(run) {
    return this.frozen ? new Promise<void>((goOn) => this.frozen!.push(goOn)).then(run) : run();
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
        this.whenRunning(() => ((this.isLookedAt ? !life.over : life.survives()) ? call(...args) : never()));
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
        after: (delayMs, run) => this.world.after(delayMs, () => this.whenRunning(() => life.over || run())),
      },
    });
    this.started = this.engine.start();
  }
}
