import type { Media } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { errorMessage } from '@/components/error-message';
import { ErrorState } from '@/components/ErrorState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useCan, useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { describeMedia, formatMediaCount } from '@/format/media';
import { inlineName } from '@/format/names';
import { useChart } from '@/hooks/useChart';
import { useClinicLists, useStaffName } from '@/hooks/useDirectory';
import type { ScreenProps } from '@/navigation/routes';

/** Leads a doctor to what was deleted from a chart or a bundle; nothing where there is none. */
export function DeletedFilesRow({
  chart,
  title = 'Deleted files',
}: {
  chart: Chart;
  title?: string;
}): ReactElement | null {
  const navigation = useNavigation();
  if (!useCan('writeCharts') || chart.deletedMedia.length === 0) return null;
  return (
    <Card className="mb-4">
      <ListRow
        title={title}
        subtitle={formatMediaCount(chart.deletedMedia)}
        leading={<Icon name="trash-outline" color="secondary" />}
        chevron
        onPress={() => navigation.navigate('DeletedFiles', { patientId: chart.id })}
      />
    </Card>
  );
}

function DeletedFile({ media }: { media: Media }): ReactElement {
  const { write } = useEngine();
  const deletion = media.edits?.filter(({ to }) => to.deleted).at(-1);
  const author = useStaffName(deletion?.by ?? '');
  const what = describeMedia(media, useClinicLists());
  const { mutate: restore, isPending } = useMutation({
    mutationFn: () => write.run('restoreMedia', {}, media),
    onSuccess: () => toast('Brought back'),
    onError: (error) => toast(errorMessage(error), 'error'),
  });
  const byline = deletion ? ` by ${inlineName(author)}, ${formatClockTime(deletion.at)}` : '';
  return (
    <Card testID="deleted-file" className="mx-4 mb-2 flex-row gap-3 p-3">
      <View className="h-24 w-24 overflow-hidden rounded-thumb">
        <Thumbnail media={media} />
      </View>
      <View className="min-w-0 flex-1 items-start gap-1">
        <Text variant="callout" weight="medium">
          {what}
        </Text>
        <Text variant="footnote" color="secondary">{`Deleted${byline}. Reason: ${media.deleteReason}`}</Text>
        <Button
          label="Bring back"
          aria-label={`Bring back ${what}`}
          icon="arrow-undo-outline"
          variant="tinted"
          size="small"
          loading={isPending}
          onPress={restore}
        />
      </View>
    </Card>
  );
}

export function DeletedFilesScreen({ route }: ScreenProps<'DeletedFiles'>): ReactElement {
  const { chart, error, retry } = useChart(route.params.patientId);
  const { bottom } = useSafeAreaInsets();
  if (error) return <ErrorState title="These files could not be opened" error={error} onRetry={retry} />;
  if (!chart) return <SkeletonRows count={3} />;
  const { patient } = chart;
  const owner = patient ? `${inlineName(patient.fullName)} · MRN ${patient.mrn}` : 'Needs filing';
  return (
    <Screen>
      <FlatList
        data={[...chart.deletedMedia].reverse()}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 16 }}
        ListHeaderComponent={
          <Text variant="subhead" color="secondary" className="px-5 py-3">
            {owner}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="trash-outline"
            title="No deleted files"
            message="What was brought back is where it was before."
          />
        }
        renderItem={({ item }) => <DeletedFile media={item} />}
      />
    </Screen>
  );
}
