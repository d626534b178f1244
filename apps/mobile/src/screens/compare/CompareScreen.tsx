import type { Comparison, Pair, Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ChartGate } from '@/components/chart/ChartGate';
import { DarkArea } from '@/components/DarkArea';
import { EmptyState } from '@/components/EmptyState';
import type { ScreenProps } from '@/navigation/routes';
import { Comparer } from './Comparer';
import { openingOf } from './opening';
import type { Wanted } from './opening';

interface OpenedPairProps {
  chart: Chart;
  patient: Patient;
  wanted: Wanted;
  onWant: (wanted: Wanted) => void;
  forPatient?: boolean;
  onClose: () => void;
}

/** Compares what is wanted, or says why it cannot. */
export function OpenedPair({ wanted, onWant, forPatient = false, ...shared }: OpenedPairProps): ReactElement {
  const { chart, onClose } = shared;
  const opening = useMemo(() => openingOf(wanted, chart), [wanted, chart]);
  const [openings, setOpenings] = useState(0);

  // Once found, the pair is named, so that a photo that syncs in does not replace it.
  const found = !wanted.comparisonId && !(wanted.beforeId && wanted.afterId) && opening.pair;
  useEffect(() => {
    if (found) onWant({ beforeId: found.before.id, afterId: found.after.id });
  }, [onWant, found]);

  function show({ before, after }: Pair): void {
    onWant({ beforeId: before.id, afterId: after.id, comparisonId: undefined });
  }

  function open({ id }: Comparison): void {
    onWant({ beforeId: undefined, afterId: undefined, comparisonId: id });
    setOpenings(openings + 1);
  }

  if (!opening.pair) {
    return (
      <EmptyState icon="images-outline" title={opening.title} message={opening.notice}>
        <Button label="Close" variant="tinted" onPress={onClose} />
      </EmptyState>
    );
  }
  // The key starts the mode, crop and zoom afresh from a filed comparison.
  return <Comparer key={openings} {...shared} {...opening} forPatient={forPatient} onPair={show} onOpen={open} />;
}

export function BlackScreen({ testID, children }: { testID: string; children: ReactNode }): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <DarkArea
      testID={testID}
      className="flex-1 bg-black"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </DarkArea>
  );
}

export function CompareScreen({ navigation, route: { params } }: ScreenProps<'Compare'>): ReactElement {
  function close(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('PatientDetail', { patientId: params.patientId });
  }

  return (
    <BlackScreen testID="compare">
      <ChartGate patientId={params.patientId}>
        {(chart, patient) => (
          <OpenedPair chart={chart} patient={patient} wanted={params} onWant={navigation.setParams} onClose={close} />
        )}
      </ChartGate>
    </BlackScreen>
  );
}
