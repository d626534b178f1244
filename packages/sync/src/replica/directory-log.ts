import type { Change } from '@clinic-photos/domain';
import { orderedKey, type SealedStore } from '../storage/sealed-store';
import { type ChangeTable, packChanges, unpackChanges } from './packed-changes';
import { RecordSet } from './record-set';

const SEGMENT_PREFIX = 'replica/directory/';
const OPEN_SEGMENT_RECORDS = 200;
const COMPACTED_SEGMENT_RECORDS = 2000;

/** Changes as they came while the segment is open, and tables once it is full. */
type Segment = readonly (Change | ChangeTable)[];

function segmentOf(changes: readonly Change[]): Segment {
  return changes.length < OPEN_SEGMENT_RECORDS ? changes : packChanges(changes);
}

/**
 * The clinic-wide records, all in memory and kept as a log of segments: a change costs the same
 * in a clinic of any size, and loading takes a few large reads rather than one per patient.
 */
export class DirectoryLog {
  readonly records = new RecordSet();
  private lastSegment = { number: 0, changes: [] as Change[] };

  static async load(store: SealedStore): Promise<DirectoryLog> {
    const log = new DirectoryLog();
    const keys = await store.keys(SEGMENT_PREFIX);
    let logged = 0;
    for (const part of (await store.read<Segment>(keys)).flatMap((segment) => segment ?? [])) {
      const changes = 'rows' in part ? unpackChanges(part) : [part];
      for (const change of changes) log.records.putIfNewer(change);
      logged += changes.length;
    }
    log.lastSegment.number = Number(keys.at(-1)?.slice(SEGMENT_PREFIX.length) ?? 0) + 1;

    const live = log.records.size;
    const isSparse = keys.length > 100 + live / OPEN_SEGMENT_RECORDS;
    // A full device can go on with the longer log.
    if (isSparse || logged > 1.5 * live + 1000) await log.compact(store, keys).catch(() => undefined);
    return log;
  }

  /** Adds the segment to a batch. Call the result once that batch is committed. */
  stage(changes: readonly Change[], batch: Map<string, unknown>): () => void {
    const { number, changes: held } = this.lastSegment;
    const segment =
      held.length < OPEN_SEGMENT_RECORDS
        ? { number, changes: [...held, ...changes] }
        : { number: number + 1, changes: [...changes] };
    if (changes.length > 0) batch.set(orderedKey(SEGMENT_PREFIX, segment.number), segmentOf(segment.changes));
    return () => {
      this.lastSegment = segment;
      for (const change of changes) this.records.putIfNewer(change);
    };
  }

  private async compact(store: SealedStore, oldKeys: readonly string[]): Promise<void> {
    const live = this.records.changes();
    const batch = new Map<string, unknown>(oldKeys.map((key) => [key, null]));
    for (let start = 0; start < live.length; start += COMPACTED_SEGMENT_RECORDS) {
      batch.set(
        orderedKey(SEGMENT_PREFIX, this.lastSegment.number++),
        segmentOf(live.slice(start, start + COMPACTED_SEGMENT_RECORDS)),
      );
    }
    await store.commit(batch);
  }
}
