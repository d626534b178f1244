import { chartPairs, seriesOf, viewKey } from '@clinic-photos/domain';
import type { Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMemo } from 'react';

/** Pairs to move among. `index` is -1 where the shown pair is none of them. */
export interface Steps {
  pairs: readonly Pair[];
  index: number;
}

/** The chart's views, and the later visits of the view that is shown. */
export function usePairSteps(chart: Chart, { before, after }: Pair): { views: Steps; visits: Steps } {
  const pairs = useMemo(() => chartPairs(chart), [chart]);
  return useMemo(() => {
    const key = viewKey(after, chart);
    const later = seriesOf(after, chart).filter(
      (photo) =>
        photo.id === after.id ||
        (photo.id !== before.id && Date.parse(photo.capturedAt) >= Date.parse(before.capturedAt)),
    );
    return {
      views: { pairs, index: pairs.findIndex((pair) => viewKey(pair.after, chart) === key) },
      visits: { pairs: later.map((photo) => ({ before, after: photo })), index: later.indexOf(after) },
    };
  }, [pairs, chart, before, after]);
}
