import type { DeviceState } from '../device-state';
import { OfflineError } from '../errors';
import type { Call, Reply, Send } from '../net/transport';
import { Emitter, pause } from '../signals';

const LULL_MS = 200;
const OFFLINE_PAUSE_MS = 60_000;

/** The network for what nobody is waiting for. It has it only while no upload and no person needs it. */
export class SlowLane {
  private readonly claimed = new Emitter();
  private callsAwaited = 0;

  constructor(
    private readonly device: Pick<DeviceState, 'connection' | 'outbox' | 'ports'>,
    private readonly sendNow: Send,
    private readonly closed: AbortSignal,
  ) {}

  /** For a call that a person is waiting for. */
  readonly overtake: Send = (call) => {
    this.callsAwaited++;
    this.claimed.emit();
    return this.sendNow(call).finally(() => this.callsAwaited--);
  };

  /** A call that is overtaken, or loses the network, is broken off and made again later. */
  readonly send: Send = async (call) => {
    for (;;) {
      await this.untilFree();
      const reply = await this.sendUntilOvertaken(call);
      if (reply) return reply;
    }
  };

  /** Rejects once the lane is closed. */
  async untilFree(): Promise<void> {
    const { connection, ports } = this.device;
    while (!this.closed.aborted && (!connection.online || this.isTaken())) {
      await pause(ports.clock, connection.online ? LULL_MS : OFFLINE_PAUSE_MS, this.closed, connection.changed);
    }
    if (this.closed.aborted) throw new OfflineError();
  }

  private isTaken(): boolean {
    const { entries } = this.device.outbox;
    return (
      this.callsAwaited > 0 || entries.some(({ state, envelope }) => state === 'sending' && envelope.fileBytes !== null)
    );
  }

  private async sendUntilOvertaken(call: Call): Promise<Reply | null> {
    const { outbox, connection } = this.device;
    const request = new AbortController();
    const abort = (): void => request.abort();
    const subscriptions = [this.claimed.on(abort), outbox.changed.on(() => this.isTaken() && abort())];
    this.closed.addEventListener('abort', abort);
    if (this.closed.aborted || this.isTaken()) abort();
    try {
      return await this.sendNow({ ...call, signal: request.signal });
    } catch (error) {
      if (request.signal.aborted || (error instanceof OfflineError && !(await connection.probe()))) return null;
      throw error;
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.closed.removeEventListener('abort', abort);
    }
  }
}
