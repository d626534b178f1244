import type { Patient } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { FullScreenButton } from '@/components/full-screen';
import { IconButton } from '@/components/IconButton';

interface CompareHeaderProps {
  patient: Patient;
  onClose: () => void;
  children?: ReactNode;
}

export function CompareHeader({ patient, onClose, children }: CompareHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-3 py-2">
      <IconButton icon="close" label="Close" variant="glass" onPress={onClose} />
      <PatientIdentity patient={patient} className="flex-1" />
      <FullScreenButton variant="glass" />
      {children}
    </View>
  );
}
