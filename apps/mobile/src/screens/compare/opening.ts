import { bestPair, pairWith } from '@clinic-photos/domain';
import type { Comparison, Media, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { RouteParams } from '@/navigation/routes';
import { filedState } from './filed';

export type Opening =
  { pair: Pair; filed: Comparison | null; notice: string | null } | { pair: null; title: string; notice: string };

const GONE = 'It was deleted or refiled, or has not synced to this device yet.';

/** What the route's ids come to in this chart. A named photo that is not here is never replaced by another. */
export function openingOf({ beforeId, afterId, comparisonId }: RouteParams['Compare'], chart: Chart): Opening {
  if (comparisonId) {
    const title = 'This comparison cannot be shown';
    const filed = chart.comparisons.find(({ id }) => id === comparisonId);
    if (!filed) return { pair: null, title, notice: 'It has not synced to this device yet.' };
    const { pair, notice } = filedState(filed, chart);
    return pair ? { pair, filed, notice } : { pair, title, notice: `${notice}.` };
  }

  const photo = (wanted?: string): Media | undefined =>
    chart.media.find(({ id, kind }) => id === wanted && kind === 'photo');
  const [before, after] = [photo(beforeId), photo(afterId)];
  if ((beforeId && !before) || (afterId && !after))
    return { pair: null, title: 'A photo is not in the chart', notice: GONE };
  if (before && after && before !== after) return { pair: { before, after }, filed: null, notice: null };

  const given = after ?? before;
  const pair = given ? pairWith(given, chart) : bestPair(chart);
  if (pair) return { pair, filed: null, notice: null };
  return { pair, title: 'Nothing to compare yet', notice: 'Compare needs two photos of this patient.' };
}
