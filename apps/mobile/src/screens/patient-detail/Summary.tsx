import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConsentRow } from '../consent/ConsentScreen';
import { AdminExportsNote } from '../evidence/AdminExportsNote';
import type { ChartView } from './chart-view';
import { FactsCard } from './FactsCard';
import { PatientHeader } from './PatientHeader';

/** Short enough that a phone shows the first photo in the top half of its screen. */
export function Summary({ view: { chart, patient, shape } }: { view: ChartView }): ReactElement {
  return (
    <View className={shape.roomy ? 'gap-3 pb-4' : 'gap-2 pb-2'}>
      <PatientHeader patient={patient} roomy={shape.roomy} />
      <FactsCard patient={patient} oneLine={shape.roomy} />
      <ConsentRow chart={chart} />
      <AdminExportsNote patientId={patient.id} />
    </View>
  );
}
