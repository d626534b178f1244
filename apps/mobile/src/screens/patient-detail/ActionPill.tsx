import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ActionButton } from '@/components/chart/ActionButton';
import { FloatingPill } from '@/components/Pill';
import { useCan } from '@/engine';
import { useChartActions } from './chart-actions';

/** The chart's actions at the foot of the screen, with Capture under the thumb. */
export function ActionPill({ chart }: { chart: Chart }): ReactElement | null {
  const { navigate } = useNavigation();
  const actions = useChartActions(chart);
  const canWrite = useCan('writeCharts');
  if (actions.length === 0) return null;
  return (
    <FloatingPill testID="chart-actions">
      {actions.map((action) => (
        <ActionButton key={action.label} action={action} className="min-w-14 shrink rounded-full px-1.5" />
      ))}
      {canWrite && (
        <Button
          label="Capture"
          icon="camera"
          variant="capture"
          size="small"
          className="ml-1 min-h-[50px]"
          onPress={() => navigate('Capture', { patientId: chart.id })}
        />
      )}
    </FloatingPill>
  );
}
