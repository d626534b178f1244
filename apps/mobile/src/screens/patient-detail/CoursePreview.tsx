import { baselineOf, calendarDateOf, catalogueOf, describeVisit, latestUpTo, trendOf } from '@clinic-photos/domain';
import type { Course, CourseRow, Episode, Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/format/numbers';
import { useClinicLists } from '@/hooks/useDirectory';
import { cellShape, nameOfRow } from '../course/cells';
import { PinnedPhoto } from '../course/OverviewMap';
import { SizeTrend } from '../course/SiteHeading';

const PAIR_WIDTH = 340;

export interface CourseGlance {
  course: Course;
  /** An overview with pins, which says more than any one lesion does. */
  map: Media | undefined;
  /** The views that have changed, measured ones first, as many as fit. */
  pairs: { row: CourseRow; photos: Media[] }[];
}

export function glanceAt(chart: Chart, episode: Episode, course: Course, width: number): CourseGlance {
  const { sites, shotOf } = catalogueOf(chart);
  const map = sites
    .map(({ record }) => shotOf(record?.overviewId)?.photo)
    .find((photo) => photo?.episodeId === episode.id);
  const followed = map ? [] : course.rows.filter(({ byVisit, view, site }) => byVisit.size > 1 && (view ?? site.key));
  const measured = followed.filter(({ photos }) => trendOf(chart, photos));
  const rows = [...new Set([...measured, ...followed])].slice(0, Math.max(1, Math.floor(width / PAIR_WIDTH)));
  const pairs = rows.map((row) => {
    const [baseline, latest] = [baselineOf(row.photos), latestUpTo(row, course.visits)];
    return { row, photos: [baseline === latest ? row.photos[0] : baseline, latest].flatMap((photo) => photo ?? []) };
  });
  return { course, map, pairs };
}

interface CoursePreviewProps {
  chart: Chart;
  episode: Episode;
  glance: CourseGlance;
  width: number;
}

/** An episode opens with its baseline beside its latest visit, and that leads into the whole course. */
export function CoursePreview({
  chart,
  episode,
  glance: { course, map, pairs },
  width,
}: CoursePreviewProps): ReactElement {
  const { navigate } = useNavigation();
  const lists = useClinicLists();
  const [lead] = pairs;
  const trend =
    lead &&
    trendOf(
      chart,
      course.rows.filter(({ site }) => site === lead.row.site).flatMap(({ photos }) => photos),
    );
  const count = formatCount(course.visits.length, 'visit');
  return (
    <View className="border-b border-fill bg-surface">
      {map && <PinnedPhoto chart={chart} photo={map} width={width - 32} />}
      <Touchable
        testID="open-course"
        onPress={() => navigate('Course', { patientId: episode.patientId, episodeId: episode.id })}
        className="px-4 web:hover:bg-accent/5"
      >
        <View className="flex-row gap-3">
          {pairs.map(({ row, photos }) => (
            <View key={row.key} testID="course-pair" className="max-w-[480px] flex-1 gap-1 pt-1">
              <View className="flex-row gap-0.5 overflow-hidden rounded-card">
                {photos.map((photo) => (
                  <View key={photo.id} className="flex-1" style={{ aspectRatio: cellShape(row) }}>
                    <Thumbnail media={photo} large />
                    <Text
                      variant="caption"
                      weight="semibold"
                      color="on-fill"
                      numberOfLines={1}
                      className="absolute bottom-1.5 left-1.5 max-w-[92%] overflow-hidden rounded-md bg-black/70 px-1.5 py-0.5"
                    >
                      {describeVisit(episode, calendarDateOf(photo.capturedAt), photo.phase)}
                    </Text>
                  </View>
                ))}
              </View>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {nameOfRow(row, chart, lists)}
              </Text>
            </View>
          ))}
        </View>
        {trend && (
          <View className="max-w-[480px] pt-1.5">
            <SizeTrend trend={trend} />
          </View>
        )}
        <View className="min-h-11 flex-row items-center gap-1.5">
          <Text variant="callout" weight="semibold" color="accent" className="flex-1">
            Course
          </Text>
          <Text variant="footnote" color="secondary">
            {count}
          </Text>
          <Icon name="chevron-forward" size={16} color="outline" />
        </View>
      </Touchable>
    </View>
  );
}
