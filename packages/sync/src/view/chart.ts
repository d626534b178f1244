import { byCapture, type Change, CHART_TYPES, HELD_VERSION, type Media } from '@clinic-photos/domain';
import type { Entry } from '../outbox/entry';
import { RecordSet } from '../replica/record-set';
import type { Replica } from '../replica/replica';
import type { Chart } from '../types';
import { Overlay, showUploads } from './unsent-changes';

/** The chart, and every other that an unsent refile, merge or filing moves records to or from. */
export function linkedChartIds(chartId: string, directory: RecordSet, entries: readonly Entry[]): Set<string> {
  const linked = new Set([directory.resolvePatientId(chartId)]);
  const links = entries
    .filter(({ envelope }) => envelope.chartIds.length > 1)
    .map(({ envelope }) => envelope.chartIds.map((id) => directory.resolvePatientId(id)));
  for (const id of linked) {
    for (const link of links) if (link.includes(id)) for (const other of link) linked.add(other);
  }
  return linked;
}

function inOrderOfCapture(all: readonly Media[]): Media[] {
  return all
    .map((photo) => ({ photo, time: Date.parse(photo.capturedAt) }))
    .sort((first, second) => byCapture(first, second) || (first.photo.id < second.photo.id ? -1 : 1))
    .map(({ photo }) => photo);
}

type ChartSource = Pick<Replica, 'directory' | 'readCharts' | 'bookmark'>;

/** A watched chart reads the same array until the replica changes, and so keeps its overlay. */
const overlays = new WeakMap<Change[], Overlay>();

function overlayOn(directory: RecordSet, stored: Change[]): Overlay {
  const known = overlays.get(stored);
  if (known) return known;
  const synced = new RecordSet(directory);
  for (const change of stored) synced.putIfNewer(change);
  const overlay = new Overlay(synced);
  overlays.set(stored, overlay);
  return overlay;
}

/** The directory and these charts, with the outbox laid over them. */
export async function readRecords(
  ids: readonly string[],
  replica: ChartSource,
  entries: readonly Entry[],
): Promise<RecordSet> {
  const { directory, bookmark } = replica;
  const chartIds = new Set(ids.flatMap((id) => [...linkedChartIds(id, directory, entries)]));
  const overlay = overlayOn(directory, await replica.readCharts([...chartIds]));
  const showsHere = ({ envelope }: Entry): boolean =>
    envelope.chartIds.length === 0 ||
    envelope.chartIds.some((id) => chartIds.has(id) || chartIds.has(directory.resolvePatientId(id)));
  const shown = entries.filter(showsHere);
  const records = new RecordSet(overlay.lay(shown, bookmark.position));
  showUploads(records, shown);
  return records;
}

export async function buildChart(chartId: string, replica: ChartSource, entries: readonly Entry[]): Promise<Chart> {
  const records = await readRecords([chartId], replica, entries);
  const id = records.resolvePatientId(chartId);
  for (const episode of records.get('bundle', id)?.borrowedEpisodes ?? []) {
    if (records.get('episode', episode.id)?.patientId !== id) records.put('episode', { ...episode, patientId: id });
  }
  const isHere = (patientId: string): boolean => patientId === id || records.resolvePatientId(patientId) === id;
  const inChart = <Item extends { patientId: string }>(items: Item[]): Item[] =>
    items
      .filter((item) => isHere(item.patientId))
      .map((item) => (item.patientId === id ? item : { ...item, patientId: id }));

  const allMedia = inOrderOfCapture(records.all('media'));
  const media = inChart(allMedia);
  const mediaIds = new Set(media.map((item) => item.id));
  return {
    id,
    patient: records.get('patient', id) ?? null,
    bundle: records.get('bundle', id) ?? null,
    records: Object.fromEntries(
      CHART_TYPES.map((type) => [type, inChart(records.all(type))]),
    ) as unknown as Chart['records'],
    conflicts: records.all('conflict').filter(({ status, patientId }) => status === 'open' && isHere(patientId ?? '')),
    merges: records.all('patientAlias').filter(({ merge, patientId }) => merge && !merge.undone && isHere(patientId)),
    // A recovery can put a photo back into an episode that was removed without it.
    episodes: inChart(records.all('episode'))
      .filter((episode) => !episode.deleted || media.some((file) => file.episodeId === episode.id && !file.deleted))
      .sort(
        (first, second) =>
          second.procedureDate.localeCompare(first.procedureDate) ||
          Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
          first.id.localeCompare(second.id),
      ),
    media: media.filter((item) => !item.deleted),
    deletedMedia: media.filter((item) => item.deleted),
    movedMedia: allMedia.filter(
      (item) => !mediaIds.has(item.id) && item.patientChanges.some((move) => isHere(move.fromPatientId)),
    ),
    annotations: records
      .all('annotation')
      .filter(({ mediaId, version }) => mediaIds.has(mediaId) && version !== HELD_VERSION)
      .sort((first, second) => first.version - second.version || first.id.localeCompare(second.id)),
    heldAnnotations: inChart(records.all('annotation'))
      .filter(({ version }) => version === HELD_VERSION)
      .sort((first, second) => first.seq - second.seq),
    comparisons: inChart(records.all('comparison')).sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) || first.id.localeCompare(second.id),
    ),
  };
}
