import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChartGate } from '@/components/chart/ChartGate';
import type { ScreenProps } from '@/navigation/routes';
import { DropCover } from './DropCover';
import { ImportForm } from './ImportForm';
import { addToBatch, useBatch } from './useBatch';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactElement {
  return <PatientImport key={params.patientId} {...params} />;
}

function PatientImport({ patientId, episodeId }: ScreenProps<'Import'>['route']['params']): ReactElement {
  const batch = useBatch(patientId);
  return (
    <View testID="import" className="flex-1">
      <ChartGate patientId={patientId}>
        {(chart, patient) => (
          <>
            <ImportForm batch={batch} patient={patient} episodes={chart.episodes} askedEpisodeId={episodeId} />
            <DropCover patient={patient} onDrop={(files) => void addToBatch(batch, files)} />
          </>
        )}
      </ChartGate>
    </View>
  );
}
