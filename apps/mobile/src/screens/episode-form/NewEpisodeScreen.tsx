import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { useEngine } from '@/engine';
import { today } from '@/format/dates';
import type { ScreenProps } from '@/navigation/routes';
import { EpisodeForm } from './EpisodeForm';

export function NewEpisodeScreen({ route }: ScreenProps<'NewEpisode'>): ReactElement {
  const { write } = useEngine();
  return (
    <ChartGate patientId={route.params.patientId}>
      {(_chart, patient) => (
        <EpisodeForm
          patient={patient}
          initial={{ title: '', procedureDate: today() }}
          onSave={(details) => write.createEpisode(patient.id, details)}
        />
      )}
    </ChartGate>
  );
}
