import { useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Patient } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { useNavigation } from '@react-navigation/native';
import { ChartGate } from '@/components/chart/ChartGate';
import { IconButton } from '@/components/IconButton';
import { PendingBadge } from '@/components/media/PendingBadge';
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
  const [nameHidden, setNameHidden] = useState(false);

  useLayoutEffect(() => {
    // Not `title`, which a browser keeps in its history.
    navigation.setOptions({
      headerTitle: nameHidden ? patient.fullName : '',
      headerRight: () => (
        <HeaderControls onEdit={() => navigation.navigate('EditPatient', { patientId: patient.id })} />
      ),
    });
  }, [navigation, nameHidden, patient.fullName, patient.id]);

  return <PatientChart chart={chart} patient={patient} onNameHidden={setNameHidden} />;
}

function HeaderControls({ onEdit }: { onEdit: () => void }): ReactElement {
  const canWrite = useCan('writeCharts');
  return (
    <View className="flex-row items-center gap-1">
      <PendingBadge />
      {canWrite && <IconButton icon="create-outline" label="Edit patient" onPress={onEdit} />}
    </View>
  );
}
