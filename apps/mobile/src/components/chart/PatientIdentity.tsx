import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatIdentifiers } from '@/format/patient';

interface PatientIdentityProps {
  patient: Patient;
  centered?: boolean;
  className?: string;
}

/** Whose record this is, for the top of a screen that has no chart header. */
export function PatientIdentity({ patient, centered = false, className }: PatientIdentityProps): ReactElement {
  const alignment = centered ? 'text-center' : undefined;
  return (
    <View className={className}>
      <Text variant="headline" numberOfLines={1} className={alignment}>
        {patient.fullName}
      </Text>
      <Text variant="footnote" color="secondary" className={alignment}>
        {formatIdentifiers(patient)}
      </Text>
    </View>
  );
}
