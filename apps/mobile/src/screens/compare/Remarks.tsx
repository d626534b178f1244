import type { Comparison } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/format/clock-time';
import { inlineName } from '@/format/names';
import { useStaffName } from '@/hooks/useDirectory';
import { useViewLog } from '@/hooks/useViewLog';

export function Warning({ message }: { message: string }): ReactElement {
  return (
    <View
      role="alert"
      className="mx-3 mb-2 flex-row items-center gap-2 self-center rounded-card bg-warning-tint px-3 py-2"
    >
      <Icon name="alert-circle" size={18} color="warning" />
      <Text variant="footnote" color="warning" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** Who filed the comparison and what they wrote. A long note scrolls, so that the photos keep their room. */
export function FiledNote({ filed }: { filed: Comparison }): ReactElement {
  const author = useStaffName(filed.createdBy);
  useViewLog({ targetType: 'comparison', targetId: filed.id, patientId: filed.patientId });
  return (
    <View testID="filed-note" className="gap-0.5 rounded-card bg-surface px-3 py-2">
      <Text
        variant="caption"
        color="secondary"
      >{`Filed by ${inlineName(author)}, ${formatClockTime(filed.createdAt)}`}</Text>
      {!!filed.note && (
        <ScrollView tabIndex={0} nestedScrollEnabled className="max-h-14 wide:max-h-40">
          <Text variant="footnote">{filed.note}</Text>
        </ScrollView>
      )}
    </View>
  );
}
