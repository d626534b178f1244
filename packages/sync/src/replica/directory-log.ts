import type { Change } from '@clinic-photos/domain';
import { orderedKey, type SealedStore } from '../storage/sealed-store';
import { RecordSet } from './record-set';

const SEGMENT_PREFIX = 'replica/directory/';
const OPEN_SEGMENT_RECORDS = 200;
const COMPACTED_SEGMENT_RECORDS = 2000;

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
    const logged = (await store.read<Change[]>(keys)).flatMap((segment) => segment ?? []);
    for (const change of logged) log.records.putIfNewer(change);
    log.lastSegment.number = Number(keys.at(-1)?.slice(SEGMENT_PREFIX.length) ?? 0) + 1;

    const live = log.records.changes();
    const isSparse = keys.length > 100 + live.length / OPEN_SEGMENT_RECORDS;
    // A full device can go on with the longer log.
    if (isSparse || logged.length > 1.5 * live.length + 1000)
      await log.compact(store, keys, live).catch(() => undefined);
    return log;
  }

  /** Adds the segment to a batch. Call the result once that batch is committed. */
  stage(changes: readonly Change[], batch: Map<string, unknown>): () => void {
    const { number, changes: held } = this.lastSegment;
    const segment =
      held.length < OPEN_SEGMENT_RECORDS
        ? { number, changes: [...held, ...changes] }
        : { number: number + 1, changes: [...changes] };
    if (changes.length > 0) batch.set(orderedKey(SEGMENT_PREFIX, segment.number), segment.changes);
    return () => {
      this.lastSegment = segment;
      for (const change of changes) this.records.putIfNewer(change);
    };
  }

  private async compact(store: SealedStore, oldKeys: readonly string[], live: readonly Change[]): Promise<void> {
    const batch = new Map<string, unknown>(oldKeys.map((key) => [key, null]));
    for (let start = 0; start < live.length; start += COMPACTED_SEGMENT_RECORDS) {
      batch.set(
        orderedKey(SEGMENT_PREFIX, this.lastSegment.number++),
        live.slice(start, start + COMPACTED_SEGMENT_RECORDS),
      );
    }
    await store.commit(batch);
  }
}
