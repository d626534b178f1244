import { derivedId, type Media, type Pair, pairWith, seriesOf, storedFitOf, turnKeyOf } from '@clinic-photos/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Scope } from '../../../storage/db/schema';
import { chartRecords, findRecord, parseRecord, saveRecord, selectRecords } from '../../../storage/records/store';
import type { Services } from '../../services';
import type { Aligner } from './aligner';

/** A new photo reaches the other screens first. */
const DELAY_MS = 2000;
/** Of an import's flood, only the latest are taken. The rest are aligned when someone opens them. */
const MAX_PHOTOS_IN_ROUND = 200;

/** The pairs that Compare would open for these photos and the others of their views, and that have no answer yet. */
async function openPairs(scope: Scope, chartId: string, arrived: readonly Media[]): Promise<Pair[]> {
  const all = await chartRecords(scope, 'media', chartId);
  const records = { site: await chartRecords(scope, 'site', chartId) };
  const chart = {
    records,
    media: all.filter(({ deleted }) => !deleted),
    deletedMedia: all.filter(({ deleted }) => deleted),
  };
  const known = await chartRecords(scope, 'alignment', chartId);
  const ids = new Set(arrived.map(({ id }) => id));
  const series = chart.media.filter(({ id }) => ids.has(id)).map((photo) => seriesOf(photo, chart));
  const pairs = [...new Set(series.filter((photos) => photos.length > 1).flat())].flatMap((photo) => {
    const pair = pairWith(photo, chart);
    return pair?.after.id === photo.id && (ids.has(photo.id) || ids.has(pair.before.id)) ? pair : [];
  });
  return pairs.filter(
    (pair) =>
      [pair.before, pair.after].every(({ uploadState }) => uploadState === 'stored') &&
      storedFitOf(known, pair) === undefined,
  );
}

/** Aligns each course's pairs as their photos arrive or are refiled, and syncs the answers. Returns the way to stop. */
export function alignArrivals(
  { db, feed, writer }: Services,
  aligner: Aligner,
  log: FastifyBaseLogger,
): () => Promise<void> {
  /** Each clinic starts from nothing, so that a restart takes up its latest photos again. */
  const lookedUpTo = new Map<string, number>();
  const waiting = new Map<string, NodeJS.Timeout>();
  let rounds = Promise.resolve();
  let stopped = false;

  async function keep(scope: Scope, { before, after }: Pair): Promise<void> {
    const fit = await aligner.align(scope, after, before);
    await writer.write({ clinicId: scope.clinicId, userId: null, deviceId: null }, async (write) => {
      const { patientId } = after;
      // It may have gone to another chart meanwhile, which starts another round.
      if ((await findRecord(write, 'media', after.id))?.patientId !== patientId) return;
      const found = { beforeMediaId: before.id, afterMediaId: after.id, turned: turnKeyOf(before, after), fit };
      await saveRecord(write, 'alignment', { id: derivedId(patientId, before.id, after.id), patientId, ...found });
    });
  }

  async function round(clinicId: string): Promise<void> {
    waiting.delete(clinicId);
    if (stopped) return;
    const scope = { db, clinicId };
    const rows = await selectRecords(scope)
      .select(['body', 'seq', 'type'])
      .where('seq', '>', lookedUpTo.get(clinicId) ?? 0)
      .orderBy('seq', 'desc')
      .limit(MAX_PHOTOS_IN_ROUND)
      .execute();
    if (rows[0]) lookedUpTo.set(clinicId, rows[0].seq);
    const photos = rows
      .filter(({ type }) => type === 'media')
      .map(parseRecord<'media'>)
      .filter(({ kind, uploadState }) => kind === 'photo' && uploadState === 'stored');
    for (const chartId of new Set(photos.map(({ patientId }) => patientId))) {
      for (const pair of await openPairs(scope, chartId, photos)) {
        if (stopped) return;
        await keep(scope, pair).catch(report);
      }
    }
  }

  function report(err: unknown): void {
    if (!stopped) log.warn({ err }, 'a pair was not aligned on arrival');
  }

  const unsubscribe = feed.subscribeToAll((clinicId) => {
    if (waiting.has(clinicId)) return;
    const start = (): void => void (rounds = rounds.then(() => round(clinicId)).catch(report));
    waiting.set(clinicId, setTimeout(start, DELAY_MS).unref());
  });
  return () => {
    stopped = true;
    unsubscribe();
    for (const timer of waiting.values()) clearTimeout(timer);
    return rounds;
  };
}
