import type { Episode, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChartGate } from '@/components/chart/ChartGate';
import { courseOf } from '@clinic-photos/domain';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { inlineName } from '@/format/names';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewLog } from '@/hooks/useViewLog';
import type { ScreenProps } from '@/navigation/routes';
import { CourseSheetButton } from '../export/buttons';
import { CourseGrid } from './CourseGrid';

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  const { patientId, episodeId } = route.params;
  const [room, onLayout] = useLayoutSize();
  const window = useWindowDimensions();
  return (
    <Screen width="full" background="surface">
      <View testID="course" className="flex-1" onLayout={onLayout}>
        <ChartGate patientId={patientId}>
          {(chart, patient) => {
            const episode = chart.episodes.find(({ id }) => id === episodeId);
            return episode ? (
              <EpisodeCourse chart={chart} patient={patient} episode={episode} width={(room ?? window).width} />
            ) : (
              <EmptyState
                icon="albums-outline"
                title="Episode not found"
                message="It is not in this patient’s chart."
              />
            );
          }}
        </ChartGate>
      </View>
    </Screen>
  );
}

interface EpisodeCourseProps {
  chart: Chart;
  patient: Patient;
  episode: Episode;
  width: number;
}

function EpisodeCourse({ chart, patient, episode, width }: EpisodeCourseProps): ReactElement {
  const course = useMemo(() => courseOf(chart, episode.id), [chart, episode.id]);
  useViewLog({ targetType: 'patient', targetId: patient.id, patientId: patient.id });
  return (
    <>
      <View className="px-4 pb-2">
        <Text variant="title2" heading numberOfLines={2}>
          {episode.title}
        </Text>
        <Text variant="footnote" color="secondary">
          {`${inlineName(patient.fullName)} · Procedure date ${formatDate(episode.procedureDate)}`}
        </Text>
        <CourseSheetButton chart={chart} patient={patient} episode={episode} />
      </View>
      {course.rows.length > 0 ? (
        <CourseGrid course={course} episode={episode} width={width} />
      ) : (
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message="Each visit’s photos line up here, view by view."
        />
      )}
    </>
  );
}
