import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useEngine } from '@/engine';
import type { ScreenProps } from '@/navigation/routes';
import { suggestedMrn } from '@/screens/patient-form/suggested-mrn';
import { ManualEntry } from './ManualEntry';
import { NoMatch } from './NoMatch';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { records } = useEngine();
  const [unknownMrn, setUnknownMrn] = useState<string | null>(null);

  function lookUp(mrn: string): void {
    const patient = records.findByMrn(mrn);
    if (patient) navigation.replace('PatientDetail', { patientId: patient.id });
    else setUnknownMrn(mrn);
  }

  function createPatient(mrn: string): void {
    suggestedMrn.setState(mrn);
    navigation.replace('NewPatient');
  }

  return (
    <Screen scroll width="form">
      <View testID="scan" className="gap-5 px-5 py-4">
        <ManualEntry onMrn={lookUp} onEdit={() => setUnknownMrn(null)} />
        {unknownMrn !== null && <NoMatch mrn={unknownMrn} onCreate={() => createPatient(unknownMrn)} />}
      </View>
    </Screen>
  );
}
