import type { Episode, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ChartGate } from './ChartGate';

interface EpisodeGateProps {
  patientId: string;
  episodeId: string;
  children: (chart: Chart, patient: Patient, episode: Episode) => ReactNode;
}

/** As `ChartGate`, for one of the chart's episodes. */
export function EpisodeGate({ patientId, episodeId, children }: EpisodeGateProps): ReactElement {
  return (
    <ChartGate patientId={patientId}>
      {(chart, patient) => {
        const episode = chart.episodes.find(({ id }) => id === episodeId);
        if (episode) return children(chart, patient, episode);
        return (
          <EmptyState
            icon="albums-outline"
            title="Episode not found"
            message="It may have been merged, moved or removed. Go back to the chart."
          />
        );
      }}
    </ChartGate>
  );
}
