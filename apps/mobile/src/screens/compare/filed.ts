import type { Comparison, Media, Pair } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';

export type FiledState =
  /** `notice` tells of a change since filing that leaves the pair whole. */
  { pair: Pair; notice: string | null } | { pair: null; notice: string };

function lossOf(chart: Chart, mediaId: string, role: keyof Pair): string | null {
  const isIt = ({ id }: Media): boolean => id === mediaId;
  if (chart.deletedMedia.some(isIt)) return `The ${role} photo was deleted`;
  return chart.movedMedia.some(isIt) ? `The ${role} photo was refiled to another patient` : null;
}

/** What has become of a filed comparison's photos. */
export function filedState(comparison: Comparison, chart: Chart): FiledState {
  const { beforeMediaId, afterMediaId, withdrawn, episodeId } = comparison;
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
