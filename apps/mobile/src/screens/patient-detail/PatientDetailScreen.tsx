import { useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { ChartGate } from '@/components/chart/ChartGate';
import { IconButton } from '@/components/IconButton';
import { useCan } from '@/engine';
import type { Navigation, ScreenProps } from '@/navigation/routes';
import { PatientChart } from './PatientChart';

export function PatientDetailScreen({ route }: ScreenProps<'PatientDetail'>): ReactElement {
  return (
    <View testID="patient-detail" className="flex-1 bg-page">
      <ChartGate patientId={route.params.patientId}>
        {(chart, patient) => <ChartWithHeader chart={chart} patient={patient} />}
      </ChartGate>
    </View>
  );
}

function ChartWithHeader({ chart, patient }: { chart: Chart; patient: Patient }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const canWrite = useCan('writeCharts');
  const [nameHidden, setNameHidden] = useState(false);

  useLayoutEffect(() => {
    const edit = (): void => navigation.navigate('EditPatient', { patientId: patient.id });
    // Not `title`, which a browser keeps in its history.
    navigation.setOptions({
      headerTitle: nameHidden ? patient.fullName : '',
      headerRight: () => canWrite && <IconButton icon="create-outline" label="Edit patient" onPress={edit} />,
    });
  }, [navigation, canWrite, nameHidden, patient.fullName, patient.id]);

  return <PatientChart chart={chart} patient={patient} onNameHidden={setNameHidden} />;
}
