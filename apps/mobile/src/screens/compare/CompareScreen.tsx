import type { ReactElement } from 'react';
import { ChartGate } from '@/components/chart/ChartGate';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import type { ScreenProps } from '@/navigation/routes';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  return (
    <ChartGate patientId={route.params.patientId}>
      {(_chart, patient) => <PatientIdentity patient={patient} />}
    </ChartGate>
  );
}
