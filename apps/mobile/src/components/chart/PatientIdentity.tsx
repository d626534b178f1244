import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { cx } from '@/theme';

interface PatientIdentityProps {
  patient: Patient;
  centered?: boolean;
  className?: string;
}

/** Whose record this is, for the top of a screen that has no chart header. */
export function PatientIdentity({ patient, centered = false, className }: PatientIdentityProps): ReactElement {
  return (
    <View className={className}>
      <Text variant="headline" numberOfLines={1} className={cx(centered && 'text-center')}>
        {patient.fullName}
      </Text>
      <View className={cx('flex-row flex-wrap gap-x-2.5', centered && 'justify-center')}>
        <Text
          variant="footnote"
          color="secondary"
          className={cx('shrink', centered && 'text-center')}
        >{`MRN ${patient.mrn}`}</Text>
        <Text variant="footnote" color="secondary">{`DOB ${formatDate(patient.dob)}`}</Text>
      </View>
    </View>
  );
}
