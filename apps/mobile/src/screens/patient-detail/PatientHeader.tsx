import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatAge, formatCaptureDate, today } from '@/format/dates';

/** How far the chart scrolls before the name has given way to the one in the header. */
export const NAME_HIDDEN_FROM = 36;

export function PatientHeader({ patient, roomy }: { patient: Patient; roomy: boolean }): ReactElement {
  const lastPhoto = patient.lastMediaAt && `Last photo ${formatCaptureDate(patient.lastMediaAt)}`;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={patient.fullName} size={roomy ? 60 : 44} />
      <View className="flex-1">
        <Text variant={roomy ? 'title1' : 'title2'} weight="bold" heading>
          {patient.fullName}
        </Text>
        <Text variant={roomy ? 'subhead' : 'footnote'} color="secondary">
          {[formatAge(patient.dob, today()), lastPhoto].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
