import type { Change } from '@clinic-photos/domain';
import { deletions, orderedKey, type SealedStore } from '../storage/sealed-store';
import { type ChangeTable, packChanges, unpackChanges } from './packed-changes';
import { RecordSet } from './record-set';
import { inListOrder, listingOf, Roster } from './roster';

const SEGMENT_PREFIX = 'replica/directory/';
const OPEN_SEGMENT_RECORDS = 200;
/** Reading a segment costs about as much as this many of its records. */
const SEGMENT_COST = 10;
/** The records that compacting may leave for the next start to read. */
const MOST_CLUTTER = 2000;

/** Changes as they came while the segment is open, and tables once it is full. */
type Segment = readonly (Change | ChangeTable)[];

function segmentOf(changes: readonly Change[]): Segment {
  return changes.length < OPEN_SEGMENT_RECORDS ? changes : packChanges(changes);
}

function besidesPatients(changes: readonly Change[]): Change[] {
  return changes.filter(({ type }) => type !== 'patient');
}

/**
 * The clinic-wide records, kept as a log of segments over the roster: a change costs the same in a clinic of any size,
 * and the log is folded into the roster before it grows slow to read.
 */
export class DirectoryLog {
  /** Its own records are the log's. */
  readonly records: RecordSet;
  private lastSegment = { number: 0, changes: [] as Change[] };
  private clutter = 0;

  constructor(readonly roster = new Roster()) {
    this.records = new RecordSet(roster);
  }

  static async load(store: SealedStore): Promise<DirectoryLog> {
    const keys = await store.keys(SEGMENT_PREFIX);
    const [roster, segments] = await Promise.all([Roster.load(store), store.read<Segment>(keys)]);
    const log = new DirectoryLog(roster);
    const logged = segments
      .flatMap((segment) => segment ?? [])
      .flatMap((part) => ('rows' in part ? unpackChanges(part) : [part]));
    // Nothing in the log is older than the roster, whose records would be parsed to compare them.
    const latest = new RecordSet();
    for (const change of logged) latest.putIfNewer(change);
    const live = latest.changes();
    for (const { type, record } of live) log.records.put(type, record);

    log.lastSegment.number = Number(keys.at(-1)?.slice(SEGMENT_PREFIX.length) ?? 0) + 1;
    log.clutter = logged.length - besidesPatients(live).length + keys.length * SEGMENT_COST;
    return log;
  }

  get isCluttered(): boolean {
    return this.clutter > MOST_CLUTTER;
  }

  /** Adds the segment to a batch. Call the result once that batch is committed. */
  stage(received: readonly Change[], batch: Map<string, unknown>): () => void {
    const changes = received.filter((change) => this.records.isNewer(change));
    const { number, changes: held } = this.lastSegment;
    const segment =
      held.length < OPEN_SEGMENT_RECORDS
        ? { number, changes: [...held, ...changes] }
        : { number: number + 1, changes: [...changes] };
    if (changes.length > 0) batch.set(orderedKey(SEGMENT_PREFIX, segment.number), segmentOf(segment.changes));
    return () => {
      this.lastSegment = segment;
      this.clutter += changes.length;
      for (const change of changes) this.records.putIfNewer(change);
    };
  }

  /** Rewrites what is stored, and leaves what is in memory as it is. Nothing may be staged meanwhile. */
  async compact(store: SealedStore): Promise<void> {
    // First, so that a full device does not try again at every change.
    this.clutter = 0;
    const changed = this.records.own('patient');
    const changedIds = new Set(changed.map(({ id }) => id));
    const listings = [...this.roster.listings.filter(({ id }) => !changedIds.has(id)), ...changed.map(listingOf)];
    const number = this.lastSegment.number + 1;
    // Before the commit, so that later segments are right whether or not it lands.
    this.lastSegment = { number: number + 1, changes: [] };
    await store.commitSealed([
      ...deletions(await store.keys(SEGMENT_PREFIX)),
      ...(await Roster.writesOf(store, listings.sort(inListOrder))),
      await store.seal(orderedKey(SEGMENT_PREFIX, number), segmentOf(besidesPatients(this.records.changes()))),
    ]);
  }
}
