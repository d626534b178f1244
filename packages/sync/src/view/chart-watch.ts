import type { Outbox } from '../outbox/outbox';
import type { Replica } from '../replica/replica';
import type { Chart } from '../types';
import { buildChart, linkedChartIds } from './chart';

/** Keeps the objects that did not change, so that a screen redraws only what did. */
function reuseUnchanged(previous: Chart | null, next: Chart): Chart {
  if (!previous) return next;
  const isSame = (first: unknown, second: unknown): boolean =>
    first === second || JSON.stringify(first) === JSON.stringify(second);
  function reuse<Item extends { id: string }>(before: readonly Item[], after: readonly Item[]): readonly Item[] {
    const known = new Map(before.map((item) => [item.id, item]));
    const items = after.map((item) => (isSame(known.get(item.id), item) && known.get(item.id)) || item);
    return items.length === before.length && items.every((item, index) => item === before[index]) ? before : items;
  }
  const chart: Chart = {
    id: next.id,
    patient: isSame(previous.patient, next.patient) ? previous.patient : next.patient,
    bundle: isSame(previous.bundle, next.bundle) ? previous.bundle : next.bundle,
    episodes: reuse(previous.episodes, next.episodes),
    media: reuse(previous.media, next.media),
    deletedMedia: reuse(previous.deletedMedia, next.deletedMedia),
    movedMedia: reuse(previous.movedMedia, next.movedMedia),
    annotations: reuse(previous.annotations, next.annotations),
    heldAnnotations: reuse(previous.heldAnnotations, next.heldAnnotations),
    comparisons: reuse(previous.comparisons, next.comparisons),
  };
  return (Object.keys(chart) as (keyof Chart)[]).every((part) => chart[part] === previous[part]) ? previous : chart;
}

export function watchChart(
  chartId: string,
  { replica, outbox }: { replica: Replica; outbox: Outbox },
  onChart: (chart: Chart) => void,
  onError: (error: unknown) => void,
): () => void {
  let shown: Chart | null = null;
  let state: 'idle' | 'reading' | 'readAgain' | 'stopped' = 'idle';

  function reload(): void {
    if (state === 'reading') state = 'readAgain';
    if (state !== 'idle') return;
    state = 'reading';
    void buildChart(chartId, replica, outbox.entries)
      .then((built) => {
        const chart = reuseUnchanged(shown, built);
        if (state === 'stopped' || chart === shown) return;
        shown = chart;
        onChart(chart);
      })
      .catch((error: unknown) => state !== 'stopped' && onError(error))
      .finally(() => {
        if (state === 'stopped') return;
        const isStale = state === 'readAgain';
        state = 'idle';
        if (isStale) reload();
      });
  }

  function reloadIfTouched(ids: readonly string[]): void {
    const linked = linkedChartIds(chartId, replica.directory, outbox.entries);
    if (ids.some((id) => linked.has(replica.directory.resolvePatientId(id)))) reload();
  }

  const subscriptions = [
    replica.changed.on(({ changes, chartIds }) =>
      changes ? reloadIfTouched([...chartIds, ...changes.map(({ record }) => record.id)]) : reload(),
    ),
    outbox.changed.on(({ entry: { envelope } }) => reloadIfTouched([envelope.id, ...envelope.chartIds])),
  ];
  reload();
  return () => {
    state = 'stopped';
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
