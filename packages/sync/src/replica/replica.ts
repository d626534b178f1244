import { type Change, changeSchema, chartIdOf, RECORDS, type Media } from '@clinic-photos/domain';
import pLimit from 'p-limit';
import { Emitter } from '../signals';
import { DamagedDataError, type SealedStore } from '../storage/sealed-store';
import { type ChartDigest, type Digest, digestChart, digestPerson, Digests } from './digests';
import { DirectoryLog } from './directory-log';
import { patientsWithProcedures, stageProcedures } from './procedure-index';
import { RecordSet } from './record-set';
import type { Roster } from './roster';

const REPLICA_FORMAT = 1;
const REPLICA_PREFIX = 'replica/';
const CHART_PREFIX = 'replica/chart/';
const BOOKMARK_KEY = 'replica/bookmark';
const SET_ASIDE_KEY = 'replica/set-aside';

/** How far the replica has pulled. It is saved in one commit with the records that it covers. */
export interface Bookmark {
  cursor: string | null;
  position: number;
  firstSyncDone: boolean;
  lastSyncAt: number | null;
  /** Release 0.1.0 dropped the fields that it did not know, so what it pulled is pulled once more, as far as this cursor yet. */
  refill: { cursor: string | null } | null;
}

const NEW_BOOKMARK: Bookmark = { cursor: null, position: 0, firstSyncDone: false, lastSyncAt: null, refill: null };

export interface ReplicaChange {
  /** Null when everything may have changed. */
  changes: readonly Change[] | null;
  chartIds: ReadonlySet<string>;
}

function chartKey(patientId: string): string {
  return CHART_PREFIX + patientId;
}

/** The charts that hold a record; none for a clinic-wide one. Its former charts are told too, or they would keep it. */
function chartsHolding({ type, record }: Change): string[] {
  if (RECORDS[type].home !== 'chart') return [];
  const refiledFrom = type === 'media' ? record.patientChanges.map((move) => move.fromPatientId) : [];
  return [chartIdOf(type, record) ?? '', ...(record.formerChartIds ?? []), ...refiledFrom];
}

type RawChange = { type?: unknown; record?: { id?: unknown } } | null;

/** Null where this version cannot read it. Fields that it does not know stay, for a version that does. */
function readChange(raw: unknown): Change | null {
  const { data } = changeSchema.safeParse(raw);
  return data ? ({ type: data.type, record: { ...data.record, ...(raw as Change).record } } as Change) : null;
}

/** A later change of a record takes the place of one that was set aside. */
function identityOf(raw: unknown): string {
  const { type, record } = (raw as RawChange) ?? {};
  return JSON.stringify([type, record?.id ?? raw]);
}

/** What the server has told this device. Charts stay on disk, one document each, until they are opened. */
export class Replica {
  bookmark = NEW_BOOKMARK;
  /** Pulled changes that this version cannot read, kept for one that can. */
  setAside: readonly unknown[] = [];
  readonly changed = new Emitter<ReplicaChange>();
  /** The server says that it no longer holds this file whole. */
  readonly damaged = new Emitter<Media>();
  /** They load after the replica has opened, since only searching and sorting need them. */
  digests = new Digests();
  private digestsLoaded: Promise<void> | null = null;
  private log = new DirectoryLog();
  private readonly oneAtATime = pLimit(1);
  private closed = false;

  private constructor(
    private readonly store: SealedStore,
    private readonly beforeSavingMedia: (media: readonly Media[]) => Promise<void>,
  ) {}

  static async open(store: SealedStore, beforeSavingMedia: Replica['beforeSavingMedia']): Promise<Replica> {
    const replica = new Replica(store, beforeSavingMedia);
    try {
      await replica.load();
    } catch (error) {
      // Everything here can be pulled again. Another clinic's replica looks damaged too, since its key differs.
      if (!(error instanceof DamagedDataError)) throw error;
      await replica.reset();
    }
    return replica;
  }

  get directory(): RecordSet {
    return this.log.records;
  }

  /** The patients that `directory` does not hold as its own. */
  get roster(): Roster {
    return this.log.roster;
  }

  async chartIds(): Promise<string[]> {
    return (await this.store.keys(CHART_PREFIX)).map((key) => key.slice(CHART_PREFIX.length));
  }

  async readCharts(patientIds: readonly string[]): Promise<Change[]> {
    return (await this.store.read<Change[]>(patientIds.map(chartKey))).flatMap((chart) => chart ?? []);
  }

  /** A chart that is damaged has none. */
  async deletedMediaIds(chartIds: readonly string[]): Promise<Set<string>> {
    const ids = new Set(chartIds.map((id) => this.directory.resolvePatientId(id)));
    const changes = await this.readCharts([...ids]).catch(() => []);
    return new Set(changes.flatMap(({ type, record }) => (type === 'media' && record.deleted ? [record.id] : [])));
  }

  async patientsWithProcedures(from: number, to: number): Promise<string[]> {
    return (await patientsWithProcedures(this.store, from, to)).map((id) => this.directory.resolvePatientId(id));
  }

  /** Saves changes as the server sent them, with the bookmark that covers them if there is one. */
  apply(received: readonly unknown[], reached: Partial<Bookmark> = {}): Promise<void> {
    return this.write(() => this.save(received, { ...this.bookmark, ...reached }));
  }

  reset(): Promise<void> {
    return this.write(async () => {
      await this.store.commit(new Map((await this.store.keys(REPLICA_PREFIX)).map((key) => [key, null])));
      this.log = new DirectoryLog();
      this.digests = new Digests();
      this.digestsLoaded = Promise.resolve();
      this.bookmark = NEW_BOOKMARK;
      this.setAside = [];
      this.changed.emit({ changes: null, chartIds: new Set() });
    });
  }

  /** Resolves once nothing more will be written. */
  close(): Promise<void> {
    this.closed = true;
    return this.oneAtATime(() => undefined);
  }

  private write(task: () => Promise<void>): Promise<void> {
    return this.oneAtATime(() => (this.closed ? undefined : task()));
  }

  private async load(): Promise<void> {
    const [saved] = await this.store.read<{ format: number; bookmark: Partial<Bookmark> }>([BOOKMARK_KEY]);
    if (saved?.format !== REPLICA_FORMAT) return this.reset();
    this.bookmark = { ...NEW_BOOKMARK, refill: { cursor: null }, ...saved.bookmark };
    this.log = await DirectoryLog.load(this.store);
    const [setAside] = await this.store.read<unknown[]>([SET_ASIDE_KEY]);
    this.setAside = setAside ?? [];
    if (this.setAside.some(readChange)) await this.save(this.setAside, this.bookmark);
    // The next save meets any failure again.
    this.loadDigests().catch(() => undefined);
  }

  private loadDigests(): Promise<void> {
    return (this.digestsLoaded ??= this.digests.load(this.store).then(
      () => this.changed.emit({ changes: [], chartIds: new Set() }),
      (error: unknown) => {
        this.digestsLoaded = null;
        throw error;
      },
    ));
  }

  private async save(received: readonly unknown[], bookmark: Bookmark): Promise<void> {
    const changes: Change[] = [];
    const aside = new Map(this.setAside.map((raw) => [identityOf(raw), raw]));
    for (const raw of received) {
      const change = readChange(raw);
      if (change) changes.push(change);
      if (!change) aside.set(identityOf(raw), raw);
      else if (aside.size > 0) aside.delete(identityOf(raw));
    }
    const setAside = [...aside.values()];
    // Before the commit, so that a crash cannot leave the copy of a file that is known to be deleted.
    await this.beforeSavingMedia(changes.flatMap(({ type, record }) => (type === 'media' ? [record] : [])));

    const batch = new Map<string, unknown>([[BOOKMARK_KEY, { format: REPLICA_FORMAT, bookmark }]]);
    if (changes.length < received.length || setAside.length !== this.setAside.length)
      batch.set(SET_ASIDE_KEY, setAside);
    const charts = await this.stageCharts(changes, batch);
    await stageProcedures(this.store, changes, batch);
    const clinicWide = changes.filter((change) => chartsHolding(change).length === 0);
    const people = clinicWide.flatMap((change): [string, Partial<Digest>][] =>
      change.type === 'patient' && this.directory.isNewer(change)
        ? [[change.record.id, digestPerson(change.record)]]
        : [],
    );
    await this.loadDigests();
    const keepDigests = this.digests.stage([...people, ...charts], batch);
    const keepInMemory = this.log.stage(clinicWide, batch);
    await this.store.commit(batch);

    keepInMemory();
    keepDigests();
    this.bookmark = bookmark;
    this.setAside = setAside;
    this.changed.emit({ changes: clinicWide, chartIds: new Set(charts.keys()) });
    for (const { type, record } of changes) if (type === 'media' && record.damaged) this.damaged.emit(record);
    if (bookmark.firstSyncDone && (this.log.isCluttered || this.digests.isCluttered)) this.compactSoon();
  }

  private compactSoon(): void {
    // A full device can go on with the longer log.
    this.write(async () => {
      for (const log of [this.log, this.digests]) if (log.isCluttered) await log.compact(this.store);
    }).catch(() => undefined);
  }

  /** Gives the digest of each chart that it has changed. */
  private async stageCharts(
    changes: readonly Change[],
    batch: Map<string, unknown>,
  ): Promise<Map<string, ChartDigest>> {
    const aliases = new RecordSet(this.directory);
    for (const change of changes) if (change.type === 'patientAlias') aliases.putIfNewer(change);
    const mergedIds = aliases.own('patientAlias').map(({ id }) => id);
    const chartIds = [
      ...new Set([...changes.flatMap(chartsHolding), ...mergedIds].map((id) => aliases.resolvePatientId(id))),
    ];
    const charts = new Map(chartIds.map((id) => [id, new RecordSet()]));
    const keep = (id: string, change: Change): void => charts.get(aliases.resolvePatientId(id))?.putIfNewer(change);

    // A merged chart is folded into the one that it has joined.
    const heldIds = [...chartIds, ...mergedIds];
    const held = await this.store.read<Change[]>(heldIds.map(chartKey));
    heldIds.forEach((id, index) => held[index]?.forEach((change) => keep(id, change)));
    for (const change of changes) for (const id of chartsHolding(change)) keep(id, change);

    for (const id of mergedIds) batch.set(chartKey(id), null);
    for (const [id, chart] of charts) batch.set(chartKey(id), chart.changes());
    return new Map(
      [...charts].map(([id, chart]) => [id, digestChart(chart, (of) => aliases.resolvePatientId(of) === id)]),
    );
  }
}
