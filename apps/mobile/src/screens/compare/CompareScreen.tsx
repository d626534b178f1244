import type { Pair, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import { EmptyState } from '@/components/EmptyState';
import type { ScreenProps } from '@/navigation/routes';
import { CompareHeader } from './CompareHeader';
import { Comparer } from './Comparer';
import { openingOf } from './opening';

type OpenedChartProps = ScreenProps<'Compare'> & { chart: Chart; patient: Patient };

function OpenedChart({ navigation, route: { params }, chart, patient }: OpenedChartProps): ReactElement {
  const opening = useMemo(() => openingOf(params, chart), [params, chart]);

  // Once found, the pair is named in the route, so that a photo that syncs in does not replace it.
  const found = !params.comparisonId && !(params.beforeId && params.afterId) && opening.pair;
  useEffect(() => {
    if (found) navigation.setParams({ beforeId: found.before.id, afterId: found.after.id });
  }, [navigation, found]);

  function show({ before, after }: Pair): void {
    navigation.setParams({ beforeId: before.id, afterId: after.id, comparisonId: undefined });
  }

  function close(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('PatientDetail', { patientId: params.patientId });
  }

  if (opening.pair) return <Comparer chart={chart} patient={patient} {...opening} onPair={show} onClose={close} />;
  return (
    <>
      <CompareHeader patient={patient} onClose={close} />
      <EmptyState icon="images-outline" title={opening.title} message={opening.notice} />
    </>
  );
}

export function CompareScreen(screen: ScreenProps<'Compare'>): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <DarkArea
      testID="compare"
      className="flex-1 bg-black"
      style={{ paddingBottom: bottom + 8, paddingLeft: left, paddingRight: right }}
    >
      <ChartGate patientId={screen.route.params.patientId}>
        {(chart, patient) => <OpenedChart {...screen} chart={chart} patient={patient} />}
      </ChartGate>
    </DarkArea>
  );
}
