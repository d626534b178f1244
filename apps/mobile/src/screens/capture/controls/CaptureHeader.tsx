import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import type { Subject } from '../useShots';

/** The name is large enough to check against the bed at arm's length. */
export function CaptureHeader({ chart, trailing }: { chart: Subject['chart']; trailing: ReactNode }): ReactElement {
  const patient = chart.patient?.deleted ? null : chart.patient;
  const named = chart.patient ?? chart.bundle?.typedPatient;
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1">
        <Text
          testID="capture-name"
          variant="title2"
          weight="bold"
          color={named ? 'label' : 'warning'}
          numberOfLines={1}
        >
          {named?.fullName ?? 'Patient not identified'}
        </Text>
        {patient ? (
          <View className="flex-row flex-wrap gap-x-2.5">
            <Text variant="footnote" color="secondary" className="shrink">{`MRN ${patient.mrn}`}</Text>
            <Text variant="footnote" color="secondary">{`DOB ${formatDate(patient.dob)}`}</Text>
          </View>
        ) : (
          <Text variant="footnote" color={named ? 'warning' : 'secondary'} aria-live="polite">
            {chart.bundle?.reason === 'mrn_conflict'
              ? 'This MRN is taken. Photos wait in Needs filing'
              : 'Photos wait in Needs filing'}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
