import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';
import { useCan, useStatus } from '@/engine';
import { useChart } from '@/hooks/useChart';
import type { Navigation } from '@/navigation/routes';
import { DeletedPatient } from '@/screens/delete/DeletedPatient';
import { BUNDLE_REASONS } from '@/screens/needs-filing/bundle-reasons';

interface ChartGateProps {
  patientId: string;
  children: (chart: Chart, patient: Patient) => ReactNode;
}

/** Shows its children once the patient's chart is read, and otherwise says why it cannot. */
export function ChartGate({ patientId, children }: ChartGateProps): ReactElement {
  const { chart, error, retry } = useChart(patientId);
  const firstSync = useStatus((status) => status.firstSyncProgress !== null);
  const navigation = useNavigation<Navigation>();
  const canFile = useCan('writeCharts');

  if (error) return <ErrorState title="This chart could not be opened" error={error} onRetry={retry} />;
  if (chart?.bundle?.status === 'open') {
    return (
      <EmptyState
        icon="file-tray-outline"
        iconColor="warning"
        title="This work needs filing"
        message={`${BUNDLE_REASONS[chart.bundle.reason].explanation} Nothing is lost.`}
      >
        {canFile && <Button label="File it" onPress={() => navigation.replace('FileBundle', { bundleId: chart.id })} />}
      </EmptyState>
    );
  }
  if (!chart || (!chart.patient && firstSync)) return <SkeletonRows count={4} />;
  const toList = <Button label="All patients" variant="tinted" onPress={() => navigation.popTo('PatientList')} />;
  if (!chart.patient) {
    return (
      <EmptyState
        icon="person-outline"
        title="Patient not found"
        message="A patient added on another device appears here once both have synced."
      >
        {toList}
      </EmptyState>
    );
  }
  if (chart.patient.deleted) return <DeletedPatient patient={chart.patient}>{toList}</DeletedPatient>;
  // The key keeps what was typed or chosen for one patient from passing to the next.
  return <Fragment key={patientId}>{children(chart, chart.patient)}</Fragment>;
}
