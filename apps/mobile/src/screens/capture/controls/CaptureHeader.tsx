import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { PatientIdentity } from '@/components/chart/PatientIdentity';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function CaptureHeader({ patient, onDone }: { patient: Patient | null; onDone: () => void }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      {patient ? (
        <>
          <Avatar name={patient.fullName} size={36} />
          <PatientIdentity patient={patient} className="flex-1" />
        </>
      ) : (
        <>
          <Icon name="help-circle" size={36} color="warning" />
          <View className="flex-1">
            <Text variant="headline" color="warning">
              Patient not identified
            </Text>
            <Text variant="footnote" color="secondary">
              Photos wait in Needs filing
            </Text>
          </View>
        </>
      )}
      <Button label="Done" variant="capture" size="small" onPress={onDone} />
    </View>
  );
}
