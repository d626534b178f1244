import { type Change, chartIdOf } from '@clinic-photos/domain';
import { shallow } from 'zustand/vanilla/shallow';
import type { Outbox } from '../outbox/outbox';
import type { Replica } from '../replica/replica';
import type { Chart } from '../types';
import { buildChart, linkedChartIds } from './chart';

const MANY_FILES = 20;

/** Keeps the objects that did not change, so that a screen redraws only what did. */
function reuseUnchanged(previous: Chart | null, next: Chart): Chart {
  if (!previous) return next;
  const isSame = (first: unknown, second: unknown): boolean =>
    first === second || JSON.stringify(first) === JSON.stringify(second);
  function reuse<Item extends { id: string }>(before: readonly Item[], after: readonly Item[]): readonly Item[] {
    const known = new Map(before.filter((item, at) => item !== after[at]).map((item) => [item.id, item]));
    const items = after.map((item) => {
      const held = known.get(item.id);
      return held && isSame(held, item) ? held : item;
    });
    return items.length === before.length && items.every((item, index) => item === before[index]) ? before : items;
  }
  function reuseParts<Parts extends object>(before: Parts, after: Parts): Parts {
    const parts = Object.entries(after).map(([name, part]: [string, unknown]) => {
      const held = before[name as keyof Parts];
      if (Array.isArray(part)) return [name, reuse(held as { id: string }[], part)];
      if (name === 'records') return [name, reuseParts(held as object, part as object)];
      return [name, isSame(held, part) ? held : part];
    });
    const reused = Object.fromEntries(parts) as Parts;
    return shallow(reused, before) ? before : reused;
  }
  return reuseParts(previous, next);
}

export interface ChartWatcher {
  onChart(chart: Chart): void;
  onError(error: unknown): void;
}

/** One chart, kept up to date once for all the screens that show it. */
export class ChartWatch {
  private shown: Chart | null = null;
  /** Whether `shown` holds every change so far. */
  private isCurrent = false;
  /** Changes that wait for the next reading. */
  private deferred = 0;
  private state: 'idle' | 'reading' | 'readAgain' = 'idle';
  /** Each with the chart that it was last given. */
  private readonly watchers = new Map<ChartWatcher, Chart | null>();
  /** Held until the replica changes, so that an upload's progress decrypts nothing. */
  private stored: { ids: string; changes: Promise<Change[]> } | null = null;
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly chartId: string,
    private readonly replica: Replica,
    private readonly outbox: Outbox,
  ) {
    this.subscriptions = [
      replica.changed.on(({ changes, chartIds }) => {
        this.stored = null;
        const ids = changes?.flatMap(({ type, record }) => [
          record.id,
          chartIdOf(type, record) ?? '',
          ...(record.formerChartIds ?? []),
        ]);
        if (!ids || this.isTouchedBy([...chartIds, ...ids])) this.reload();
      }),
      outbox.changed.on(({ entry: { envelope, operation } }) => {
        const isImported = operation?.kind === 'createMedia' && !!operation.body.fileName;
        const isAmongMany = isImported && outbox.addsUnderWay > MANY_FILES;
        if (this.isTouchedBy([envelope.id, ...envelope.chartIds])) this.reload(isAmongMany);
      }),
      outbox.addsEnded.on(() => this.deferred > 0 && this.reload()),
    ];
  }

  get isWatched(): boolean {
    return this.watchers.size > 0;
  }

  /** A new watcher's first chart holds every write made before it came, since a form may start from it. */
  add(watcher: ChartWatcher): void {
    this.watchers.set(watcher, null);
    if (this.isCurrent) this.publish([watcher]);
    else this.reload();
  }

  /** False where it had already gone. */
  remove(watcher: ChartWatcher): boolean {
    return this.watchers.delete(watcher);
  }

  stop(): void {
    this.watchers.clear();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private publish(watchers: readonly ChartWatcher[]): void {
    const { shown } = this;
    for (const watcher of watchers) {
      if (!shown || !this.watchers.has(watcher) || this.watchers.get(watcher) === shown) continue;
      this.watchers.set(watcher, shown);
      watcher.onChart(shown);
    }
  }

  private isTouchedBy(ids: readonly string[]): boolean {
    const { directory } = this.replica;
    const linked = linkedChartIds(this.chartId, directory, this.outbox.entries);
    return ids.some((id) => linked.has(directory.resolvePatientId(id)));
  }

  /** During an import, a chart that was built again for each file would make the time grow with the square of their number. */
  private reload(mayWait = false): void {
    this.isCurrent = false;
    if (mayWait && ++this.deferred < Math.max(MANY_FILES, (this.shown?.media.length ?? 0) / 2)) return;
    this.deferred = 0;
    if (this.state !== 'idle') this.state = 'readAgain';
    else if (this.isWatched) void this.read();
  }

  private async read(): Promise<void> {
    const waiting = [...this.watchers.keys()];
    const { directory, bookmark } = this.replica;
    const source = { directory, bookmark, readCharts: this.readStored };
    this.state = 'reading';
    try {
      this.shown = reuseUnchanged(this.shown, await buildChart(this.chartId, source, this.outbox.entries));
      this.isCurrent = this.state === 'reading' && this.deferred === 0;
      this.publish(waiting);
    } catch (error) {
      this.stored = this.shown = null;
      this.isCurrent = false;
      for (const watcher of waiting) if (this.watchers.has(watcher)) watcher.onError(error);
    } finally {
      const isStale = this.state !== 'reading';
      this.state = 'idle';
      if (isStale) this.reload();
    }
  }

  private readonly readStored = (chartIds: readonly string[]): Promise<Change[]> => {
    const ids = chartIds.join();
    if (this.stored?.ids !== ids) this.stored = { ids, changes: this.replica.readCharts(chartIds) };
    return this.stored.changes;
  };
}
