import type { Annotation, AnnotationItem } from '@clinic-photos/domain';
import { formatClockTime } from '@/format/clock-time';
import { inlineName } from '@/format/names';
import { formatCount } from '@/format/numbers';
import { useStaffName } from '@/hooks/useDirectory';

const TYPES = ['point', 'label', 'stroke'] as const;

/** Such as "2 points, 1 label". */
export function describeMarks(items: readonly AnnotationItem[]): string {
  const counts = TYPES.flatMap((type) => {
    const count = items.filter((item) => item.type === type).length;
    return count > 0 ? formatCount(count, type) : [];
  });
  return counts.join(', ') || 'No marks';
}

export function markName({ type }: AnnotationItem, number: number | null | undefined): string {
  return { point: `Point ${number}`, label: 'Label', stroke: 'Stroke' }[type];
}

/** Who saved a version, and when. */
export function useByline(annotation: Annotation | undefined): string {
  const author = useStaffName(annotation?.createdBy ?? '');
  return annotation ? `${inlineName(author)}, ${formatClockTime(annotation.createdAt)}` : '';
}
