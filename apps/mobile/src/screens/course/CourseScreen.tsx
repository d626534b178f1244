import { catalogueOf, courseOf, describeSite } from '@clinic-photos/domain';
import type { Episode, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EpisodeGate } from '@/components/chart/EpisodeGate';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { inlineName } from '@/format/names';
import { formatEpisodeDate } from '@/format/visit';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewLog } from '@/hooks/useViewLog';
import type { ScreenProps } from '@/navigation/routes';
import { useSideListWidth } from '@/navigation/side-list';
import { CourseSheetButton } from '../export/buttons';
import { CourseGrid } from './CourseGrid';
import { CoursePairs } from './CoursePairs';

const LAYOUTS = [
  { value: 'pairs', label: 'Then and now' },
  { value: 'grid', label: 'Every visit' },
] as const;

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  const { patientId, episodeId, siteId } = route.params;
  const [room, onLayout] = useLayoutSize();
  // A wrong guess would have every tile drawn twice.
  const likelyWidth = useWindowDimensions().width - useSideListWidth();
  return (
    <Screen width="full" background="surface">
      <View testID="course" className="flex-1" onLayout={onLayout}>
        <EpisodeGate patientId={patientId} episodeId={episodeId}>
          {(chart, patient, episode) => (
            <EpisodeCourse {...{ chart, patient, episode, siteId }} width={room?.width ?? likelyWidth} />
          )}
        </EpisodeGate>
      </View>
    </Screen>
  );
}

interface EpisodeCourseProps {
  chart: Chart;
  patient: Patient;
  episode: Episode;
  siteId: string | undefined;
  width: number;
}

function EpisodeCourse({ chart, patient, episode, siteId, width }: EpisodeCourseProps): ReactElement {
  const { navigate } = useNavigation();
  const site = siteId ? catalogueOf(chart).siteOf({ siteId }) : null;
  const course = useMemo(() => courseOf(chart, episode.id, site?.key), [chart, episode.id, site?.key]);
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]['value']>('pairs');
  useViewLog({ targetType: 'patient', targetId: patient.id, patientId: patient.id });
  const shown = { chart, episode, course, width };
  const capture = (): void => navigate('Capture', { patientId: patient.id, episodeId: episode.id, siteId });
  return (
    <>
      <View className="w-full max-w-wide flex-row flex-wrap items-end gap-x-6 gap-y-2 self-center px-4 pb-2">
        <View className="min-w-72 flex-1 flex-row items-center">
          <View className="flex-1">
            <Text variant="title2" heading numberOfLines={2}>
              {site ? describeSite(site) : episode.title}
            </Text>
            <Text variant="footnote" color="secondary">
              {[inlineName(patient.fullName), site ? episode.title : formatEpisodeDate(episode)].join(' · ')}
            </Text>
          </View>
          <CourseSheetButton chart={chart} patient={patient} episode={episode} />
        </View>
        {course.rows.length > 0 && (
          <SegmentedControl
            tabs
            label="Layout"
            options={LAYOUTS}
            value={layout}
            onChange={setLayout}
            className="min-w-72 grow wide:grow-0"
          />
        )}
      </View>
      {course.rows.length === 0 && !site ? (
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message="Each visit’s photos line up here, view by view."
        />
      ) : layout === 'grid' ? (
        <CourseGrid {...shown} />
      ) : (
        <CoursePairs {...shown} onlySite={site} onCapture={capture} />
      )}
    </>
  );
}
