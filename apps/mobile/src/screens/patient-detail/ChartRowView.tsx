import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useCan } from '@/engine';
import { FiledComparisonRow } from '@/screens/compare/FiledComparisonRow';
import { DeletedFilesRow } from '@/screens/delete/DeletedFilesScreen';
import { MergeNote } from '@/screens/merge/MergeNote';
import { NoteCard } from '../course/VisitNotes';
import type { ChartRow } from './chart-rows';
import type { ChartView } from './chart-view';
import { CoursePreview } from './CoursePreview';
import { EpisodeHeading } from './EpisodeHeading';
import { MovedAwayNote } from './MovedAwayNote';
import { Summary } from './Summary';
import { TileRow } from './TileRow';
import { VisitHeading } from './VisitHeading';

function NoEpisodes({ patientId }: { patientId: string }): ReactElement {
  const { navigate } = useNavigation();
  const canWrite = useCan('writeCharts');
  const message = canWrite
    ? 'Capture starts today’s episode with the first photo.'
    : 'Photos appear here as soon as a doctor takes them.';
  return (
    <EmptyState icon="images-outline" title="No photos yet" message={message}>
      {canWrite && (
        <Button
          label="Start a mole map"
          icon="locate-outline"
          variant="plain"
          onPress={() => navigate('Capture', { patientId, overview: 'new' })}
        />
      )}
    </EmptyState>
  );
}

/** An episode looks like one card, but is drawn as separate rows. */
export const ChartRowView = memo(function ChartRowView({
  row,
  view,
}: {
  row: ChartRow;
  view: ChartView;
}): ReactElement {
  switch (row.type) {
    case 'summary':
      return <Summary view={view} />;
    case 'empty':
      return <NoEpisodes patientId={view.chart.id} />;
    case 'episode':
      return <EpisodeHeading chart={view.chart} episode={row.episode} />;
    case 'course':
      return <CoursePreview chart={view.chart} episode={row.episode} glance={row.glance} width={view.shape.width} />;
    case 'note':
      return (
        <View className="bg-surface px-4 pt-1.5">
          <NoteCard note={row.note} />
        </View>
      );
    case 'visit':
      return <VisitHeading episode={row.episode} visit={row.visit} selection={view.selection} />;
    case 'tiles':
      return <TileRow media={row.media} view={view} />;
    case 'comparisons':
      return (
        <Text variant="subhead" weight="semibold" heading={3} className="bg-surface px-4 pb-1 pt-5">
          Filed comparisons
        </Text>
      );
    case 'comparison':
      return (
        <View className="bg-surface px-2">
          <FiledComparisonRow comparison={row.comparison} chart={view.chart} />
        </View>
      );
    case 'episodeEnd':
      return (
        <View className="mb-4 rounded-b-card bg-surface px-4 pb-3.5">
          {row.empty && (
            <Text variant="subhead" color="secondary" className="pt-3">
              No photos in this episode yet.
            </Text>
          )}
        </View>
      );
    case 'waysBack':
      return (
        <>
          {view.chart.merges.map((alias) => (
            <MergeNote key={alias.id} alias={alias} kept={view.patient} />
          ))}
          <DeletedFilesRow chart={view.chart} />
        </>
      );
    case 'movedAway':
      return <MovedAwayNote change={row.change} media={row.media} />;
  }
});
