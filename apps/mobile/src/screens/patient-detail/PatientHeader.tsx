import type { Patient } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatAge, formatCaptureDate, today } from '@/format/dates';

const AVATAR_SIZE = 88;

/** How far the chart scrolls before the name is out of sight. */
export const NAME_BOTTOM = AVATAR_SIZE + 40;

export function PatientHeader({ patient }: { patient: Patient }): ReactElement {
  const lastMedia = patient.lastMediaAt && `Last media ${formatCaptureDate(patient.lastMediaAt)}`;
  return (
    <View className="items-center pb-1">
      <Avatar name={patient.fullName} size={AVATAR_SIZE} />
      <Text variant="title1" heading className="mt-3 max-w-full text-center">
        {patient.fullName}
      </Text>
      <Text variant="subhead" color="secondary" className="mt-0.5 text-center">
        {[formatAge(patient.dob, today()), lastMedia].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
