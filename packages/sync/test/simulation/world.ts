import { setImmediate as nextTurn } from 'node:timers/promises';

export const FAULTS = ['dropped request', 'dropped reply', 'doubled', 'doubled late', 'late request', 'late reply'];
export const LATE_MS = 40_000;
const WAKING_MS = 1000;
/** Faults are kept for the calls that carry work. */
const SPARED = /\/(health|thumbnail)$/;
/** The simulated files are no pictures, and having the server find that out is costly. */
const NO_PREVIEW = { code: 'not_found', message: 'There is no such preview' };

/** Virtual time, and a network whose next requests meet the listed faults. Time moves only while the server is idle. */
export class World {
  now = Date.now();
  faults: string[] = [];
  /** How long the server stays down after its next crash. */
  downtimeMs = 0;
  downUntil = 0;
  onReply: (request, reply) => Promise<void> = async () => {};
  private busy = 0;
  private lateRequests = 0;
  private timers = new Set<{ at: number; run: () => void }>();
  private announcements = 0;
  private heldCalls = new Set<() => void>();

  constructor(
    readonly server,
    private readonly tamper = (request) => request,
  ) {
    // No two of the server's writes happen at one instant.
    let latest = 0;
    server.now = () => (latest = Math.max(latest + 1, this.now));
    server.onAnnounce = () => this.wakeHeldCalls();
    server.onCrash = () => {
      this.downUntil = this.now + this.downtimeMs;
      this.wakeHeldCalls();
    };
  }

  trace(...what) {
    if (process.env.SIMULATION_PATH)
      console.log(...what.map((part) => (typeof part === 'string' ? part : JSON.stringify(part))));
  }

  after(delayMs, run) {
    const timer = { at: this.now + delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async run(durationMs, isDone = () => false) {
    const end = this.now + durationMs;
    for (;;) {
      do
        await (this.busy > 0
          ? new Promise<void>((resolve) => (this.onIdle = resolve)).then(() => nextTurn())
          : nextTurn());
      while (this.busy > 0);
      if (isDone()) return;
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((first, second) => first.at - second.at);
      this.now = next?.at ?? end;
      if (!next) return;
      this.timers.delete(next);
      next.run();
    }
  }

  /** Lets every late request land, and every device hear of it. */
  async quieten() {
    await this.run(LATE_MS, () => this.lateRequests === 0);
    await this.run(2 * WAKING_MS);
  }

  /** Null where the server is down, or dies first. */
  async inject(request) {
    if (this.now < this.downUntil) return null;
    this.busy++;
    try {
      const reply = await this.server.inject(this.tamper(request));
      if (reply) await this.onReply(request, reply);
      return reply;
    } finally {
      if (--this.busy === 0) this.onIdle();
    }
  }

  /** One device's way to the server. A held `/sync` call waits here, in virtual time, until the server announces a change. */
  link(device) {
    let heard = -1;
    return async (url, { method, headers, body, signal }) => {
      const path = url.replace(/^http:..[^/]+/, '');
      if (path.endsWith('/preview')) return Response.json(NO_PREVIEW, { status: 404 });
      if (path.includes('since=')) device.pulledUpTo = Number(path.split('.')[2]);
      const holdMs = Number(/wait=(\d+)/.exec(path)?.[1] ?? 0) * 1000;
      if (holdMs > 0 && heard === this.announcements) await this.sleep(holdMs, signal, this.heldCalls);
      if (holdMs > 0) await this.sleep(WAKING_MS, signal);
      if (path.startsWith('/sync?')) heard = this.announcements;
      const request = { method, url: path.replace(/wait=\d+/, 'wait=0'), headers, payload: body && Buffer.from(body) };
      const reply = await this.carry(request, signal);
      if (method !== 'GET' && [400, 403, 404, 409, 422].includes(reply.statusCode)) device.wasRefused = true;
      if (!/thumbnail|health|device-status|receipts/.test(path) && (method !== 'GET' || reply.statusCode !== 200)) {
        const sent = method === 'PUT' || headers['sealed-as'] ? '' : String(request.payload ?? '').slice(0, 500);
        this.trace(device.name, method, path, sent, reply.statusCode, reply.statusCode === 200 ? '' : reply.body);
      }
      return {
        status: reply.statusCode,
        headers: { get: (name) => reply.headers[name]?.toString() ?? null },
        arrayBuffer: async () => new Uint8Array(reply.rawPayload).buffer,
      };
    };
  }

  sendLate(send, delayMs = LATE_MS) {
    this.lateRequests++;
    this.after(delayMs, () => {
      this.lateRequests--;
      void send();
    });
  }

  private onIdle = () => {};

  private async carry(request, signal) {
    const send = () => this.inject(request);
    const fault = SPARED.test(request.url) ? undefined : this.faults.shift();
    if (fault === 'late request' || fault === 'doubled late') this.sendLate(send);
    if (signal.aborted || fault === 'dropped request' || fault === 'late request') throw new Error('No route');
    const [reply] = await Promise.all([send(), fault === 'doubled' && send()]);
    if (fault === 'late reply') await this.sleep(LATE_MS, signal);
    if (!reply || fault === 'dropped reply') throw new Error('No reply');
    return reply;
  }

  private sleep(delayMs, signal, wakers?) {
    return new Promise<void>((resolve, reject) => {
      this.after(delayMs, resolve);
      wakers?.add(resolve);
      signal.addEventListener('abort', reject, { once: true });
    });
  }

  private wakeHeldCalls() {
    this.announcements++;
    for (const wake of this.heldCalls) wake();
    this.heldCalls.clear();
  }
}
