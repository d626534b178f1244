import { MAX_BRIDGE_ERROR_LENGTH, MINUTE_MS, type OutputStatus } from '@clinic-photos/domain';
import { describeError, Outage } from './errors';
import type { Job, LaneName, Queue } from './queue';

const LONGEST_PAUSE_MS = 10_000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
/** After this many files fail in a row, the fault is likely not theirs. */
const FAILURES_BEFORE_PAUSE = 8;

export const backoff = (failures: number, longestMs = LONGEST_PAUSE_MS): number =>
  Math.min(250 * 2 ** failures, longestMs);

export interface Worker {
  lane: LaneName;
  /** How many jobs run at once. */
  width: number;
  work(job: Job): Promise<void>;
}

/** Works through one output's jobs. Nothing that goes wrong here holds back another lane. */
export class Lane {
  lastError: OutputStatus['lastError'] = null;
  /** Since when nothing has succeeded, while something that failed is waiting. */
  private failingSince: number | null = null;
  private failures = 0;
  private pausedUntil = 0;
  private isOpen = false;
  private timer?: NodeJS.Timeout;
  private readonly running = new Map<string, Promise<void>>();

  constructor(
    private readonly worker: Worker,
    private readonly queue: Queue,
    private readonly warn: (message: string) => void,
  ) {
    queue.retryNow(worker.lane);
    // A job is added inside a transaction, which must end first.
    queue.on('added', () => this.lookIn(0));
  }

  get name(): LaneName {
    return this.worker.lane;
  }

  get isDone(): boolean {
    return this.running.size === 0 && this.queue.first(this.name, 1).length === 0;
  }

  /** Whether something that failed has yet to succeed. */
  get isFailing(): boolean {
    return this.queue.hasRetries(this.name) || (this.failures > 0 && !this.isDone);
  }

  isStuckFor(durationMs: number): boolean {
    if (this.failingSince === null || Date.now() - this.failingSince < durationMs) return false;
    // One bad file is no reason to give up on those that have not had their turn.
    return this.failures >= FAILURES_BEFORE_PAUSE || this.queue.first(this.name, 1).every(({ turn }) => turn > 0);
  }

  /** A lane is open only while the bridge has heard all that the server has to say. */
  setOpen(isOpen: boolean): void {
    this.isOpen = isOpen;
    clearTimeout(this.timer);
    this.startJobs();
  }

  async stop(): Promise<void> {
    this.setOpen(false);
    await Promise.all(this.running.values());
  }

  private lookIn(delayMs: number): void {
    if (!this.isOpen) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.startJobs(), Math.min(delayMs, LONGEST_RETRY_MS));
  }

  private startJobs(): void {
    if (!this.isOpen) return;
    const { width } = this.worker;
    for (const job of this.queue.first(this.name, 2 * width)) {
      const key = `${job.kind} ${job.id}`;
      if (this.running.size >= width) return;
      if (this.running.has(key)) continue;
      const waitMs = Math.max(job.turn, this.pausedUntil) - Date.now();
      if (waitMs > 0) return this.lookIn(waitMs);
      const ended = this.run(job).then(() => {
        this.running.delete(key);
        this.startJobs();
      });
      this.running.set(key, ended);
    }
  }

  private async run(job: Job): Promise<void> {
    try {
      await this.worker.work(job);
      this.queue.finish(job);
      this.failures = 0;
      this.failingSince = this.queue.hasRetries(this.name) ? Date.now() : null;
    } catch (error) {
      if (this.isOpen && this.queue.isCurrent(job)) this.noteFailure(job, error);
    }
  }

  private noteFailure(job: Job, error: unknown): void {
    const message = describeError(error).slice(0, MAX_BRIDGE_ERROR_LENGTH);
    if (this.failures === 0 || message !== this.lastError?.message) this.warn(message);
    this.lastError = { message, at: new Date().toISOString() };
    this.failingSince ??= Date.now();
    const failures = ++this.failures / this.worker.width;
    const isOutage = error instanceof Outage;
    if (isOutage || this.failures >= FAILURES_BEFORE_PAUSE) this.pausedUntil = Date.now() + backoff(failures);
    try {
      // Behind the others in either case, so that no one file holds them back.
      const tries = job.tries + (isOutage ? 0 : 1);
      this.queue.postpone(job, isOutage ? 0 : backoff(tries, LONGEST_RETRY_MS), tries);
    } catch {
      // The state's own disk is failing.
      this.pausedUntil = Date.now() + LONGEST_PAUSE_MS;
    }
  }
}
