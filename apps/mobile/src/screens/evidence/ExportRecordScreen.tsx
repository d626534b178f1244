import { evidenceSummarySchema } from '@clinic-photos/domain';
import type { Patient } from '@clinic-photos/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChartGate } from '@/components/chart/ChartGate';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useEngine, useStatus } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { describeSize, ExportForm } from './ExportForm';

const REFRESH_MS = 3000;

function ExportRecord({ patient }: { patient: Patient }): ReactElement {
  const { server } = useEngine();
  const hasUnsentWork = useStatus((status) => status.unsentCount > 0);
  const path = `/evidence?patientId=${patient.id}`;
  const { data, error, refetch } = useQuery({
    queryKey: [path],
    queryFn: () => server.json({ path }, evidenceSummarySchema),
    refetchInterval: REFRESH_MS,
  });
  if (!data && error) {
    return (
      <ErrorState title="An export needs this record on the server" error={error} onRetry={() => void refetch()} />
    );
  }
  if (!data) return <SkeletonRows count={3} />;
  return (
    <Screen scroll width="form" className="gap-4 px-5 pb-8 pt-4">
      <Card className="gap-2 p-4">
        <PatientIdentity patient={patient} />
        <Text variant="subhead">{describeSize(data)}</Text>
      </Card>
      <Text variant="subhead" color="secondary" className="px-1">
        A ZIP of the originals, comparisons and audit trail, with a readable index, signed by the server. The export is
        recorded in the audit log.
      </Text>
      {hasUnsentWork && (
        <Notice tone="warning" message="This device has unsent work. An export holds only what the server has." />
      )}
      <ExportForm summary={data} afterwards="It is not encrypted, so keep it as you would the paper record." />
    </Screen>
  );
}

export function ExportRecordScreen({ route }: ScreenProps<'ExportRecord'>): ReactElement {
  return (
    <ChartGate patientId={route.params.patientId}>{(_chart, patient) => <ExportRecord patient={patient} />}</ChartGate>
  );
}
