import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useEngine } from '@/engine';
import { useOpenChart } from '@/navigation/open-chart';
import type { ScreenProps } from '@/navigation/routes';
import { suggestedMrn } from '@/screens/patient-form/suggested-mrn';
import { lookUpWristband } from './look-up';
import type { Miss } from './look-up';
import { ManualEntry } from './ManualEntry';
import { NoMatch } from './NoMatch';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const engine = useEngine();
  const openChart = useOpenChart();
  const [miss, setMiss] = useState<Miss | null>(null);

  async function lookUp(payload: string): Promise<void> {
    const result = await lookUpWristband(engine, payload);
    if (!navigation.isFocused()) return;
    if (result.kind === 'found') openChart(result.patient.id);
    else setMiss(result);
  }

  function createPatient(mrn: string): void {
    suggestedMrn.setState(mrn);
    navigation.replace('NewPatient');
  }

  return (
    <Screen scroll width="form">
      <View testID="scan" className="gap-5 px-5 py-4">
        <ManualEntry onEntry={lookUp} onEdit={() => setMiss(null)} />
        {miss && <NoMatch miss={miss} onCreate={createPatient} />}
      </View>
    </Screen>
  );
}
