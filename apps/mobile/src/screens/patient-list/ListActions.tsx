import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FloatingPill } from '@/components/Pill';
import { useCan } from '@/engine';
import { ShootFirstAction } from '@/screens/capture/ShootFirstAction';

export function ListActions(): ReactElement {
  const navigation = useNavigation();
  const canWrite = useCan('writeCharts');
  return (
    <FloatingPill>
      <Button
        label="Scan wristband"
        icon="barcode-outline"
        variant="plain"
        className="shrink"
        size="small"
        onPress={() => navigation.navigate('Scan')}
      />
      {canWrite && (
        <>
          <ShootFirstAction />
          <Button
            label="New patient"
            size="small"
            className="shrink"
            onPress={() => navigation.navigate('NewPatient')}
          />
        </>
      )}
    </FloatingPill>
  );
}
