import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';

/** MRN and date of birth on one line. A long MRN gives way, so that the date is never cut off. */
export function Identifiers({ patient }: { patient: Patient }): ReactElement {
  return (
    <View className="flex-row gap-1">
      <Text variant="footnote" color="secondary" numberOfLines={1} ellipsizeMode="middle" className="shrink">
        {`MRN ${patient.mrn}`}
      </Text>
      <Text variant="footnote" color="secondary" className="shrink-0">
        {`· DOB ${formatDate(patient.dob)}`}
      </Text>
    </View>
  );
}
