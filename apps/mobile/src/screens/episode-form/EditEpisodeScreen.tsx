import type { Episode, EpisodeDetails } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { EmptyState } from '@/components/EmptyState';
import { useEngine } from '@/engine';
import { changedFields } from '@/hooks/changed-fields';
import type { ScreenProps } from '@/navigation/routes';
import { EpisodeForm } from './EpisodeForm';

export function EditEpisodeScreen({ route }: ScreenProps<'EditEpisode'>): ReactElement {
  const { write } = useEngine();

  async function save(episode: Episode, changed: Partial<EpisodeDetails>): Promise<void> {
    if (Object.keys(changed).length > 0) await write.editEpisode(episode, changed);
  }

  return (
    <ChartGate patientId={route.params.patientId}>
      {(chart, patient) => {
        const episode = chart.episodes.find(({ id }) => id === route.params.episodeId);
        return episode ? (
          <EpisodeForm
            patient={patient}
            initial={{ ...episode, kind: episode.kind ?? undefined }}
            onSave={(details, opened) => save(episode, changedFields(opened, details))}
          />
        ) : (
          <EmptyState icon="albums-outline" title="Episode not found" message="It is not in this patient’s chart." />
        );
      }}
    </ChartGate>
  );
}
