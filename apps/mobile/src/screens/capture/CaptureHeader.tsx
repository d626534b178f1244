import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { PatientIdentity } from '@/components/chart/PatientIdentity';

export function CaptureHeader({ patient, onDone }: { patient: Patient; onDone: () => void }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={patient.fullName} size={40} />
      <PatientIdentity patient={patient} className="flex-1" />
      <Button label="Done" variant="capture" size="small" onPress={onDone} />
    </View>
  );
}
