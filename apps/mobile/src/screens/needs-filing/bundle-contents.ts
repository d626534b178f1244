import type { Bundle } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { formatMediaCount } from '@/format/media';
import { formatCount } from '@/format/numbers';

/** What a revoked device would have changed, in words. Filing never applies it. */
export function unappliedChanges({ heldWork = [] }: Bundle): string[] {
  return heldWork.flatMap(({ kind, note }) => (kind === 'edit' && note ? [note] : []));
}

/** Such as "2 photos · 1 annotation". A bundle may hold no file, only work on photos that are already in a chart. */
export function contentsOf({ media, annotations, heldAnnotations, comparisons }: Chart, bundle: Bundle): string {
  const counts = {
    annotation: annotations.length + heldAnnotations.length,
    comparison: comparisons.length,
    'unapplied change': unappliedChanges(bundle).length,
  };
  const others = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? [formatCount(count, noun)] : []));
  return [...(media.length > 0 ? [formatMediaCount(media)] : []), ...others].join(' · ') || 'No photos';
}
