import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChartGate } from '@/components/chart/ChartGate';
import { EmptyState } from '@/components/EmptyState';
import type { ScreenProps } from '@/navigation/routes';
import { RefileForm } from './RefileForm';

export function RefileScreen({ route: { params } }: ScreenProps<'Refile'>): ReactElement {
  // A typed address may lack the list.
  const ids = new Set((params as Partial<typeof params>).mediaIds?.split(','));
  return (
    <View testID="refile" className="flex-1">
      <ChartGate patientId={params.patientId}>
        {(chart) => {
          const media = chart.media.filter(({ id }) => ids.has(id));
          return media.length > 0 ? (
            <RefileForm key={chart.id} chart={chart} media={media} />
          ) : (
            <EmptyState icon="images-outline" title="Nothing to refile" message="These files are not in this chart." />
          );
        }}
      </ChartGate>
    </View>
  );
}
