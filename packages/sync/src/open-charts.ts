import { z } from 'zod';
import type { DeviceState } from './device-state';
import { FetchAhead } from './files/fetch-ahead';
import { MediaFiles } from './files/media-files';
import { SlowLane } from './files/slow-lane';
import { readJson, type Send, withQueryInBody } from './net/transport';
import { Replica } from './replica/replica';
import { atMost } from './signals';
import { type DeviceKey, SealedStore } from './storage/sealed-store';
import type { Chart } from './types';
import { buildChart } from './view/chart';
import { ChartWatch } from './view/chart-watch';
import { DirectoryView, EMPTY_DIRECTORY } from './view/directory-view';

const BRIEF_WAIT_MS = 1500;
const MATCHES_AT_ONCE = 50;
const matchesSchema = z.object({ items: z.array(z.unknown()) });
const chartAnswerSchema = z.object({ changes: z.array(z.unknown()) });

const draftKey = ({ userId }: DeviceKey): string => `draft/1/${userId}`;

/** The clinic's data on this device, readable for as long as its key is in memory. */
export class OpenCharts {
  readonly view: DirectoryView;
  readonly files: MediaFiles;
  private readonly fetchAhead: FetchAhead;
  private readonly closing = new AbortController();
  private readonly subscriptions = new Set<() => void>();
  private readonly watches = new Map<string, ChartWatch>();

  private constructor(
    private readonly device: DeviceState,
    private readonly send: Send,
    readonly key: DeviceKey,
    readonly replica: Replica,
  ) {
    const { outbox, copies, ports, directory } = device;
    const closed = this.closing.signal;
    const lane = new SlowLane(device, send, closed);
    copies.reopen();
    this.files = new MediaFiles({ key, crypto: ports.crypto, outbox, copies, lane, closed });
    this.fetchAhead = new FetchAhead(device, replica, this.files, lane, closed);
    this.subscriptions.add(replica.changed.on(this.fetchAhead.notePulled));
    this.subscriptions.add(copies.lost.on(this.fetchAhead.replan));
    this.view = new DirectoryView(replica, outbox);
    directory.setState(this.view.directory, true);
    const refresh: DirectoryView['refresh'] = (pulled) => {
      this.view.refresh(pulled);
      directory.setState(this.view.directory, true);
    };
    this.subscriptions.add(replica.changed.on(({ changes }) => refresh(changes)));
    this.subscriptions.add(outbox.changed.on(({ progressOnly }) => !progressOnly && refresh([])));
  }

  static async open(device: DeviceState, send: Send, key: DeviceKey): Promise<OpenCharts> {
    const replica = await Replica.open(new SealedStore(device.ports.store, key.cipher), device.copies.followDeletions);
    await device.outbox.reveal(key);
    return new OpenCharts(device, send, key, replica);
  }

  async readChart(patientId: string): Promise<Chart> {
    await this.fetchAheadOfFirstSync(patientId);
    return buildChart(patientId, this.replica, this.device.outbox.entries);
  }

  watchChart(patientId: string, onChart: (chart: Chart) => void, onError: (error: unknown) => void): () => void {
    void this.fetchAheadOfFirstSync(patientId);
    const watch = this.watches.get(patientId) ?? new ChartWatch(patientId, this.replica, this.device.outbox);
    const watcher = { onChart, onError };
    this.watches.set(patientId, watch);
    watch.add(watcher);
    return () => {
      if (!watch.remove(watcher) || watch.isWatched) return;
      this.watches.delete(patientId);
      watch.stop();
    };
  }

  /** Until the first sync has ended, brings matching patients ahead of it. Nobody waits long for that, and a failure is let go. */
  async fetchPatientsAhead(filter: 'q' | 'mrn', text: string): Promise<void> {
    if (this.replica.bookmark.firstSyncDone || !this.device.connection.online || !text.trim()) return;
    const path = `/patients?limit=${MATCHES_AT_ONCE}&${filter}=${encodeURIComponent(text)}`;
    const fetched = this.send(withQueryInBody({ path })).then((reply) =>
      this.replica.apply(readJson(reply, matchesSchema).items.map((record) => ({ type: 'patient', record }))),
    );
    await atMost(this.device.ports.clock, BRIEF_WAIT_MS, fetched);
  }

  async readDraft(): Promise<string | null> {
    const [text = null] = await new SealedStore(this.device.ports.store, this.key.cipher).read<string>([
      draftKey(this.key),
    ]);
    return text;
  }

  writeDraft(text: string | null): Promise<void> {
    return new SealedStore(this.device.ports.store, this.key.cipher).commit(new Map([[draftKey(this.key), text]]));
  }

  async close(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const watch of this.watches.values()) watch.stop();
    this.closing.abort();
    this.device.outbox.conceal();
    this.device.directory.setState(EMPTY_DIRECTORY, true);
    await Promise.all([this.replica.close(), this.fetchAhead.finish()]);
  }

  /** Where this fails, the first sync brings the chart all the same. */
  private async fetchAheadOfFirstSync(patientId: string): Promise<void> {
    if (this.replica.bookmark.firstSyncDone || !this.device.connection.online) return;
    await this.send({ path: `/patients/${encodeURIComponent(patientId)}/chart` })
      .then((reply) => this.replica.apply(readJson(reply, chartAnswerSchema).changes))
      .catch(() => undefined);
  }
}
