import { calendarDateOf } from '@clinic-photos/domain';
import type { Media, PatientChange } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { PatientChangeNote } from '@/components/chart/PatientChangeNote';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDateSpan } from '@/format/dates';
import { formatMediaCount } from '@/format/media';

/** It has no thumbnails, because they show someone else. */
export function MovedAwayNote({ change, media }: { change: PatientChange; media: readonly Media[] }): ReactElement {
  const dates = formatDateSpan(media.map(({ capturedAt }) => calendarDateOf(capturedAt)));
  return (
    <Card className="mb-4 flex-row gap-3 p-4">
      <Icon name="return-up-forward-outline" color="purple" />
      <View className="flex-1 gap-0.5">
        <Text variant="subhead" weight="medium">
          {`${formatMediaCount(media)} of ${dates} moved to another patient`}
        </Text>
        <PatientChangeNote change={change} />
      </View>
    </Card>
  );
}
