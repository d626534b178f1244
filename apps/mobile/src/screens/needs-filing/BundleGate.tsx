import type { Bundle } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonRows } from '@/components/Skeleton';
import { useChart } from '@/hooks/useChart';
import type { Navigation } from '@/navigation/routes';

interface BundleGateProps {
  bundleId: string;
  children: (chart: Chart, bundle: Bundle) => ReactNode;
}

/** Shows its children while the bundle is open. A colleague may file it at any moment. */
export function BundleGate({ bundleId, children }: BundleGateProps): ReactElement {
  const { chart, error, retry } = useChart(bundleId);
  const navigation = useNavigation<Navigation>();
  if (error) return <ErrorState title="These photos could not be opened" error={error} onRetry={retry} />;
  if (!chart) return <SkeletonRows count={3} />;
  if (chart.bundle?.status === 'open') return <Fragment key={bundleId}>{children(chart, chart.bundle)}</Fragment>;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="This no longer needs filing"
      message={chart.patient ? `It is in the chart of ${chart.patient.fullName}.` : 'It has been filed or deleted.'}
    >
      <Button label="Needs filing" variant="tinted" onPress={() => navigation.popTo('NeedsFiling')} />
    </EmptyState>
  );
}
