import type { Media, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { mediaInChartOrder } from '@/screens/patient-detail/chart-rows';
import { MediaCaption } from './MediaCaption';
import { MediaFacts } from './MediaFacts';
import { MediaPager } from './MediaPager';
import { PageStepper } from './PageStepper';

interface ViewerProps {
  chart: Chart;
  patient: Patient;
  mediaId: string;
  onShow: (media: Media) => void;
  onClose: () => void;
}

export function Viewer({ chart, patient, mediaId, onShow, onClose }: ViewerProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const [detailsOpen, setDetailsOpen] = useState(false);
  const pages = useMemo(() => mediaInChartOrder(chart), [chart]);
  const index = pages.findIndex(({ id }) => id === mediaId);
  const media = pages[index];

  if (!media) {
    return (
      <EmptyState
        icon="image-outline"
        title="This file is not in the chart"
        message="It was deleted or refiled, or has not synced to this device yet."
      >
        <Button label="Close" variant="tinted" onPress={onClose} />
      </EmptyState>
    );
  }

  const episode = chart.episodes.find(({ id }) => id === media.episodeId);
  return (
    <View className="flex-1" style={{ paddingBottom: bottom + 8, paddingLeft: left, paddingRight: right }}>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <IconButton icon="close" label="Close" variant="glass" onPress={onClose} />
        <PatientIdentity patient={patient} centered className="flex-1" />
        <IconButton icon="information" label="Details" variant="glass" onPress={() => setDetailsOpen(true)} />
      </View>
      <MediaPager pages={pages} index={index} onShow={onShow} />
      <View className="w-full max-w-readable gap-1 self-center px-4 pt-3">
        <MediaCaption media={media} episode={episode} />
        <PageStepper pages={pages} index={index} onShow={onShow} />
      </View>
      <Sheet visible={detailsOpen} title="Details" onClose={() => setDetailsOpen(false)}>
        <MediaFacts media={media} episode={episode} />
      </Sheet>
    </View>
  );
}
