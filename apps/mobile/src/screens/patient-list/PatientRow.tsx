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
  episode: string | null;
  height: number;
  /** Its place in its letter's card. */
  first: boolean;
  last: boolean;
  besideRail: boolean;
  /** Leaves out the avatar, so that the MRN fits. */
  narrow: boolean;
  selected: boolean;
  /** Only one row is, so that Tab leaves the list. The arrow keys reach the others. */
  tabStop: boolean;
  onOpen: (patientId: string) => void;
}

export const PatientRow = memo(function PatientRow(props: PatientRowProps): ReactElement {
  const { patient, episode, height, first, last, besideRail, narrow, selected, tabStop, onOpen } = props;
  const lastPhoto = patient.lastMediaAt && formatCaptureDate(patient.lastMediaAt);
  return (
    <Touchable
      testID="patient-row"
      aria-current={selected}
      tabIndex={tabStop ? 0 : -1}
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
      <View className={cx('h-full flex-1 justify-center pr-3', !last && 'border-b border-fill')}>
        <View className="flex-row items-center gap-1">
          <Text variant="callout" weight="semibold" numberOfLines={1} className="flex-1">
            {patient.fullName}
          </Text>
          {lastPhoto && (
            <View role="img" aria-label={`Latest photo ${lastPhoto}`} className="flex-row items-center gap-1">
              <Icon name="camera-outline" size={14} color="secondary" />
              <Text variant="caption" color="secondary">
                {lastPhoto}
              </Text>
            </View>
          )}
        </View>
        <Identifiers patient={patient} />
        {(patient.deleted || episode !== null) && (
          <Text variant="footnote" color={patient.deleted ? 'warning' : 'label'} numberOfLines={1}>
            {patient.deleted ? 'Deleted patient' : episode}
          </Text>
        )}
      </View>
    </Touchable>
  );
});
