import type { Patient } from '@clinic-photos/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCaptureDate } from '@/format/dates';
import { cx } from '@/theme';
import { Identifiers } from './Identifiers';

interface PatientRowProps {
  patient: Patient;
  height: number;
  /** Its place in its letter's card. */
  first: boolean;
  last: boolean;
  besideRail: boolean;
  /** Leaves out the avatar, so that the MRN fits. */
  narrow: boolean;
  selected: boolean;
  onOpen: (patientId: string) => void;
}

export const PatientRow = memo(function PatientRow(props: PatientRowProps): ReactElement {
  const { patient, height, first, last, besideRail, narrow, selected, onOpen } = props;
  const lastMedia = patient.lastMediaAt && formatCaptureDate(patient.lastMediaAt);
  return (
    <Touchable
      testID="patient-row"
      aria-current={selected}
      onPress={() => onOpen(patient.id)}
      className={cx(
        'ml-4 flex-row items-center gap-3 pl-3',
        besideRail ? 'mr-7' : 'mr-4',
        selected ? 'bg-accent-tint' : 'bg-surface',
        first && 'rounded-t-card',
        last && 'rounded-b-card',
      )}
      style={{ height }}
    >
      {!narrow && <Avatar name={patient.fullName} size={40} />}
      <View className={cx('h-full flex-1 justify-center gap-0.5 pr-3', !last && 'border-b border-fill')}>
        <View className="flex-row items-center gap-1">
          <Text variant="callout" weight="semibold" numberOfLines={1} className="flex-1">
            {patient.fullName}
          </Text>
          {lastMedia ? (
            <View role="img" aria-label={`Last media ${lastMedia}`} className="flex-row items-center gap-1">
              <Icon name="camera-outline" size={14} color="secondary" />
              <Text variant="caption" color="secondary">
                {lastMedia}
              </Text>
            </View>
          ) : (
            <Text variant="caption" color="secondary">
              No media
            </Text>
          )}
        </View>
        <Identifiers patient={patient} />
      </View>
    </Touchable>
  );
});
