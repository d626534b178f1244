import { baselineOf, describeSite, shownShape, viewName } from '@clinic-photos/domain';
import type { Course, CourseRow, Episode, Media, Phase, ViewList } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MediaTile } from '@/components/media/MediaTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCan } from '@/engine';
import { cx } from '@/theme';

/** What both layouts of a course are given. */
export interface ShownCourse {
  chart: Chart;
  episode: Episode;
  course: Course;
  width: number;
}

/** The first photo's own shape, short of a sliver, so that little is cropped. */
export function cellShape({ photos: [first] }: CourseRow): number {
  return Math.min(4 / 3, Math.max(3 / 4, shownShape(first) ?? 1));
}

export function viewOfRow({ view, photos }: CourseRow, chart: Chart, lists: readonly ViewList[]): string {
  if (photos.some((photo) => photo.view)) return viewName(view ?? '', lists);
  if (!view) return photos.length > 1 ? 'Other photos' : 'Photo';
  return chart.records.site.some(({ overviewId }) => photos.some(({ id }) => id === overviewId))
    ? 'Overview'
    : 'Matched photos';
}

export function nameOfRow(row: CourseRow, chart: Chart, lists: readonly ViewList[]): string {
  return [describeSite(row.site), viewOfRow(row, chart, lists)].filter(Boolean).join(' · ');
}

export function CompareButton({
  row,
  name,
  after,
}: {
  row: CourseRow;
  name: string;
  after?: Media;
}): ReactElement | null {
  const { navigate } = useNavigation();
  const before = baselineOf(row.photos);
  if (!before || !after || before === after || row.byVisit.size < 2) return null;
  const compare = (): void =>
    navigate('Compare', { patientId: before.patientId, beforeId: before.id, afterId: after.id });
  return (
    <Button label="Compare" accessibilityLabel={`Compare ${name}`} variant="plain" size="small" onPress={compare} />
  );
}

/** One row's photo of one visit. It opens the viewer, which then pages through the course. */
export function PhotoCell({
  row,
  photo,
  count = 1,
  large,
}: {
  row: CourseRow;
  photo: Media;
  count?: number;
  large?: boolean;
}): ReactElement {
  const { navigate } = useNavigation();
  const open = useCallback(
    ({ id, patientId }: Media) => navigate('MediaViewer', { patientId, mediaId: id, order: 'course' }),
    [navigate],
  );
  return (
    <MediaTile
      media={photo}
      caption={count > 1 ? `1 of ${count}` : ''}
      aspectRatio={cellShape(row)}
      large={large}
      onPress={open}
    />
  );
}

interface GapProps {
  row: CourseRow;
  /** The row's and the visit's names. */
  label: string;
  isToday: boolean;
  /** A photo taken now belongs to today, so only a visit of today can lend it a phase. */
  phase?: Phase;
}

export function GapCell({ row, label, isToday, phase }: GapProps): ReactElement {
  const { navigate } = useNavigation();
  const canWrite = useCan('writeCharts');
  const due = canWrite && isToday;
  const words = due ? 'Take now' : 'Not taken';
  const face = (
    <View
      className={cx(
        'w-full items-center justify-center gap-1 rounded-thumb',
        due ? 'bg-capture-tint' : 'border border-dashed border-outline',
      )}
      style={{ aspectRatio: cellShape(row) }}
    >
      {canWrite && <Icon name="camera-outline" color="capture" />}
      <Text variant="caption" weight="medium" color={due ? 'capture' : 'secondary'}>
        {words}
      </Text>
    </View>
  );
  if (!canWrite) return <View className="p-0.5">{face}</View>;

  const { id: afterOf, patientId, episodeId } = baselineOf(row.photos) ?? row.photos[0];
  return (
    <Touchable
      testID="course-gap"
      accessibilityLabel={`${words}: ${label}`}
      accessibilityHint="Opens the camera on this view"
      onPress={() => navigate('Capture', { patientId, episodeId, afterOf, ...(due && phase && { phase }) })}
      className="rounded-thumb p-0.5"
    >
      {face}
    </Touchable>
  );
}
