import { MINUTE_MS } from '@clinic-photos/domain';
import type { DeviceState } from '../device-state';
import type { Replica, ReplicaChange } from '../replica/replica';
import { Emitter, pause } from '../signals';
import { originalName } from '../storage/parts';
import { copyName } from './downloads';
import type { MediaFiles } from './media-files';
import type { SlowLane } from './slow-lane';
import { chartsToCheck, isHarderToFit, isOriginal, leastUrgentFirst, type Wanted, wantedOf } from './wanted';

const REPLAN_MS = 60 * MINUTE_MS;
const FIRST_RETRY_MS = 10_000;
/** After a pull, the screens ask for what they show first. */
const HEAD_START_MS = 300;

/** Ready for theatre: fetches the pictures of current patients, and on a workstation the clinic's new originals. */
export class FetchAhead {
  private readonly woken = new Emitter();
  private readonly touched = new Set<string>();
  /** Pictures that the server cannot make. */
  private readonly unavailable = new Set<string>();
  private queue: Wanted[] = [];
  private plannedAt = -Infinity;
  private replanAfterMs = REPLAN_MS;
  private retryAfterMs = FIRST_RETRY_MS;
  private done = 0;
  private running: Promise<void> | null = null;

  constructor(
    private readonly device: DeviceState,
    private readonly replica: Replica,
    private readonly files: MediaFiles,
    private readonly lane: SlowLane,
    private readonly closed: AbortSignal,
  ) {}

  /** The first call starts it, since only a pull tells the server's time. */
  readonly notePulled = ({ chartIds }: ReplicaChange): void => {
    if (!this.replica.bookmark.firstSyncDone) {
      this.queue = [];
      this.plannedAt = -Infinity;
      return;
    }
    for (const id of chartIds) this.touched.add(id);
    this.running ??= this.run();
    this.woken.emit();
  };

  readonly replan = (): void => {
    this.plannedAt = -Infinity;
    this.woken.emit();
  };

  /** Once closed, resolves when nothing more will be written. */
  async finish(): Promise<void> {
    await this.running;
    this.device.copies.state.setState({ fetching: null });
  }

  private async run(): Promise<void> {
    const { clock } = this.device.ports;
    while (!this.closed.aborted) {
      await pause(clock, HEAD_START_MS, this.closed);
      try {
        do await this.plan();
        while (await this.fetchNext());
      } catch {
        // One file that fails holds back no other, and a later plan finds it again.
        this.replanAfterMs = this.retryAfterMs;
        if (this.queue.length > 0) continue;
        this.publishProgress();
      }
      if (this.touched.size === 0) await pause(clock, Math.min(this.replanAfterMs, MINUTE_MS), this.closed, this.woken);
    }
  }

  private async plan(): Promise<void> {
    const { connection, ports } = this.device;
    await this.lane.untilFree();
    const now = connection.serverNow();
    const everyone = Math.abs(now - this.plannedAt) >= this.replanAfterMs;
    if (!this.replica.bookmark.firstSyncDone || (!everyone && this.touched.size === 0)) return;
    if (everyone) {
      const isRetry = this.replanAfterMs < REPLAN_MS;
      this.retryAfterMs = isRetry ? Math.min(2 * this.retryAfterMs, REPLAN_MS / 2) : FIRST_RETRY_MS;
      [this.plannedAt, this.replanAfterMs] = [now, REPLAN_MS];
    }
    const touched = new Set(this.touched);
    this.touched.clear();

    const queue = everyone ? [] : this.queue.filter(({ chartId }) => !touched.has(chartId));
    for (const chartId of await chartsToCheck(this.replica, now, everyone ? undefined : touched)) {
      await this.lane.untilFree();
      const chart = await this.replica.readCharts([chartId]);
      for (const wanted of wantedOf(chartId, chart, now, ports.device.kind === 'workstation')) {
        if (await this.isMissing(wanted)) queue.push(wanted);
      }
    }
    this.queue = queue.sort(leastUrgentFirst);
  }

  private async isMissing({ file, rendition }: Wanted): Promise<boolean> {
    const { copies, outbox } = this.device;
    const name = copyName(file, rendition);
    if (this.unavailable.has(name) || outbox.entries.some(({ envelope }) => envelope.id === file.id)) return false;
    // An original stands in for a preview.
    if (rendition === 'preview' && (await copies.sizeOf(originalName(file.id))) !== null) return false;
    return (await copies.sizeOf(name)) === null;
  }

  private async fetchNext(): Promise<boolean> {
    this.publishProgress();
    const next = this.queue.pop();
    if (!next) return false;
    this.done++;
    if (!(await this.isMissing(next))) return true;
    if (!(await this.device.copies.admit(next.bytes, next.since, isOriginal(next)))) {
      this.queue = this.queue.filter((wanted) => !isHarderToFit(wanted, next));
      return true;
    }
    // Meanwhile a screen may have fetched it.
    if (!(await this.isMissing(next))) return true;
    const { file, rendition } = next;
    if (!(await this.files.fetchAhead(file, rendition))) this.unavailable.add(copyName(file, rendition));
    return true;
  }

  private publishProgress(): void {
    const waiting = this.queue.length;
    if (waiting === 0) this.done = 0;
    this.device.copies.state.setState({
      fetching: waiting > 0 ? { done: this.done, total: this.done + waiting } : null,
    });
  }
}
