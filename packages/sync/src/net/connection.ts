import { type Health, healthSchema } from '@clinic-photos/domain';
import { InputError, OfflineError } from '../errors';
import type { Ports } from '../ports';
import { Emitter, pause } from '../signals';
import { serverOrigin, whyUnreachable } from './server-address';
import { type Call, readJson, type Reply, sendTo } from './transport';

const SERVER_URL_SECRET = 'server-url';
const PROBE_TIMEOUT_MS = 8000;
const LONGEST_PROBE_PAUSE_MS = 5000;

/** The way to our server, and whether it answers. The rest of the internet does not count. */
export class Connection {
  serverUrl: string | null = null;
  online = true;
  readonly changed = new Emitter();
  private probing: Promise<boolean> | null = null;
  private serverClockLeadMs = 0;

  constructor(
    private readonly ports: Ports,
    private readonly stopped: AbortSignal,
  ) {}

  async load(): Promise<void> {
    this.serverUrl = (await this.ports.secrets.get(SERVER_URL_SECRET)) ?? this.ports.defaultServerUrl;
  }

  async useServer(address: string): Promise<Health> {
    const serverUrl = serverOrigin(address);
    const health = await this.healthOf(serverUrl).catch((error: unknown) => {
      throw new InputError(whyUnreachable(serverUrl, error), 'serverUrl');
    });
    await this.ports.secrets.set(SERVER_URL_SECRET, serverUrl);
    this.serverUrl = serverUrl;
    this.online = true;
    this.changed.emit();
    return health;
  }

  readonly send = async (call: Call): Promise<Reply> =>
    sendTo(this.requireServerUrl(), this.ports, { signal: this.stopped, ...call });

  async health(): Promise<Health> {
    return this.healthOf(this.requireServerUrl());
  }

  /** Asks `/health`, and says whether the device is online. */
  probe(): Promise<boolean> {
    if (!this.serverUrl) return Promise.resolve(false);
    this.probing ??= this.health()
      .then(
        () => true,
        () => false,
      )
      .then((online) => {
        this.probing = null;
        if (online !== this.online && !this.stopped.aborted) {
          this.online = online;
          this.changed.emit();
        }
        return online;
      });
    return this.probing;
  }

  async untilOnline(signal: AbortSignal): Promise<void> {
    for (let delayMs = 500; !this.online && !signal.aborted; delayMs = Math.min(delayMs * 2, LONGEST_PROBE_PAUSE_MS)) {
      await pause(this.ports.clock, delayMs, signal, this.changed);
      if (!this.online && !signal.aborted) await this.probe();
    }
  }

  noteServerTime(serverTime: string): void {
    this.serverClockLeadMs = Date.parse(serverTime) - this.ports.clock.now();
  }

  /** The server's clock as last heard, since the device's may be a year off. */
  serverNow(): number {
    return this.ports.clock.now() + this.serverClockLeadMs;
  }

  private async healthOf(serverUrl: string): Promise<Health> {
    const call = { path: '/health', timeoutMs: PROBE_TIMEOUT_MS, signal: this.stopped };
    return readJson(await sendTo(serverUrl, this.ports, call), healthSchema);
  }

  private requireServerUrl(): string {
    if (!this.serverUrl) throw new OfflineError('Enter the server’s address first');
    return this.serverUrl;
  }
}
