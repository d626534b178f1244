import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FloatingPill } from '@/components/Pill';
import { useCan } from '@/engine';

export function ListActions(): ReactElement {
  const navigation = useNavigation();
  const canWrite = useCan('writeCharts');
  return (
    <FloatingPill>
      <Button
        label="Scan wristband"
        icon="barcode-outline"
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Scan')}
      />
      {canWrite && (
        <Button label="New patient" icon="add" size="small" onPress={() => navigation.navigate('NewPatient')} />
      )}
    </FloatingPill>
  );
}
