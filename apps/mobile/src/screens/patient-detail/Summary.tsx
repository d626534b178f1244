import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/theme';
import { ConsentRow } from '../consent/ConsentScreen';
import { AdminExportsNote } from '../evidence/AdminExportsNote';
import { ActionCard } from './ActionCard';
import { useChartActions } from './chart-actions';
import type { ChartView } from './chart-view';
import { FactsCard } from './FactsCard';
import { PatientHeader } from './PatientHeader';

export function Summary({ view: { chart, patient, shape, scrolled } }: { view: ChartView }): ReactElement {
  const actions = useChartActions(chart);
  return (
    <View className="gap-4 pb-4">
      <View className={cx('gap-4', shape.roomy && 'flex-row items-center')}>
        <PatientHeader patient={patient} beside={shape.roomy} scrolled={scrolled} />
        {actions.length > 0 && <ActionCard actions={actions} beside={shape.roomy} />}
      </View>
      <FactsCard patient={patient} oneLine={shape.roomy} />
      <ConsentRow chart={chart} />
      <AdminExportsNote patientId={patient.id} />
    </View>
  );
}
