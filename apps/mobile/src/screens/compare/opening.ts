import { bestPair, pairWith } from '@clinic-photos/domain';
import type { Comparison, Media, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';

/** A filed comparison, or the given photos. With one photo or none, the best pair is found. */
export interface Wanted {
  beforeId?: string;
  afterId?: string;
  comparisonId?: string;
}

export type Opening =
  { pair: Pair; opened: Comparison | null; notice: string | null } | { pair: null; title: string; notice: string };

/** With a pair, `notice` tells of a change since filing that leaves it whole. */
type FiledState = { pair: Pair; notice: string | null } | { pair: null; notice: string };

function lossOf(chart: Chart, mediaId: string, role: keyof Pair): string | null {
  const isIt = ({ id }: Media): boolean => id === mediaId;
  if (chart.deletedMedia.some(isIt)) return `The ${role} photo was deleted`;
  return chart.movedMedia.some(isIt) ? `The ${role} photo was refiled to another patient` : null;
}

/** What has become of a filed comparison's photos. */
export function filedState(comparison: Comparison, chart: Chart): FiledState {
  const { beforeMediaId, afterMediaId, withdrawn, withdrawReason, episodeId } = comparison;
  if (withdrawn && withdrawReason) return { pair: null, notice: `Withdrawn: ${withdrawReason}` };
  const before = chart.media.find(({ id }) => id === beforeMediaId);
  const after = chart.media.find(({ id }) => id === afterMediaId);
  if (before && after && !withdrawn) {
    const moved = after.episodeId !== episodeId;
    return { pair: { before, after }, notice: moved ? 'The after photo was refiled to another episode' : null };
  }
  const loss = lossOf(chart, beforeMediaId, 'before') ?? lossOf(chart, afterMediaId, 'after');
  const otherwise = withdrawn ? 'A photo was refiled to another patient' : 'A photo has not reached this device yet';
  return { pair: null, notice: loss ?? otherwise };
}

const GONE = 'It was deleted or refiled, or has not synced to this device yet.';

/** What the ids come to in this chart. A named photo that is not here is never replaced by another. */
export function openingOf({ beforeId, afterId, comparisonId }: Wanted, chart: Chart): Opening {
  if (comparisonId) {
    const title = 'This comparison cannot be shown';
    const filed = chart.comparisons.find(({ id }) => id === comparisonId);
    if (!filed) return { pair: null, title, notice: 'It has not synced to this device yet.' };
    const { pair, notice } = filedState(filed, chart);
    return pair ? { pair, opened: filed, notice } : { pair, title, notice: `${notice}.` };
  }

  const photo = (wanted?: string): Media | undefined =>
    chart.media.find(({ id, kind }) => id === wanted && kind === 'photo');
  const [before, after] = [photo(beforeId), photo(afterId)];
  if ((beforeId && !before) || (afterId && !after))
    return { pair: null, title: 'A photo is not in the chart', notice: GONE };
  if (before && after && before !== after) return { pair: { before, after }, opened: null, notice: null };

  const given = after ?? before;
  const pair = given ? pairWith(given, chart) : bestPair(chart);
  if (pair) return { pair, opened: null, notice: null };
  return { pair, title: 'Nothing to compare yet', notice: 'Compare needs two photos of this patient.' };
}
