import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useEngine } from '@/engine';
import { useLocked } from '@/engine/lock';
import { useOpenChart } from '@/navigation/open-chart';
import type { Navigation } from '@/navigation/routes';
import { haptic } from '@/platform/haptics';
import { suggestedMrn } from '@/screens/patient-form/suggested-mrn';
import { CodeCamera } from './CodeCamera';
import { lookUpWristband } from './look-up';
import type { Miss } from './look-up';
import { ManualEntry } from './ManualEntry';
import { NoMatch } from './NoMatch';

const WRISTBAND_FORMATS = ['code128', 'code39', 'qr', 'datamatrix'] as const;

interface WristbandReaderProps {
  onFound: (patientId: string) => void;
  /** By default, the patient form takes the screen's place. */
  onCreate?: () => void;
}

/** Finds a patient by the camera or by a typed MRN. */
export function WristbandReader({ onFound, onCreate }: WristbandReaderProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const engine = useEngine();
  const focused = useIsFocused();
  const locked = useLocked();
  const [miss, setMiss] = useState<Miss | null>(null);

  async function lookUp(payload: string): Promise<void> {
    const result = await lookUpWristband(engine, payload);
    if (!navigation.isFocused()) return;
    haptic(result.kind === 'found' ? 'success' : 'heavy');
    if (result.kind === 'found') onFound(result.patient.id);
    else setMiss(result);
  }

  function createPatient(mrn: string): void {
    suggestedMrn.setState(mrn);
    if (onCreate) onCreate();
    else navigation.replace('NewPatient');
  }

  return (
    <View testID="scan" className="gap-5 px-5 py-4">
      {focused && !locked && (
        <CodeCamera formats={WRISTBAND_FORMATS} onRead={lookUp} fallback="You can type the MRN below." />
      )}
      {miss && <NoMatch miss={miss} onCreate={createPatient} />}
      <ManualEntry onEntry={lookUp} onEdit={() => setMiss(null)} />
    </View>
  );
}

export function ScanScreen(): ReactElement {
  return (
    <Screen scroll width="form">
      <WristbandReader onFound={useOpenChart()} />
    </Screen>
  );
}
