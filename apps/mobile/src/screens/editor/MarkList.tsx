import { pointNumbers } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MarkRow } from '@/components/annotations/MarkRow';
import { describeMarks } from '@/components/annotations/words';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { Draft } from './draft';

const OPENINGS = [
  { value: 'shown', label: 'Shown' },
  { value: 'hidden', label: 'Hidden' },
] as const;
const OPENING_LABEL = 'When the photo opens, the marks are';

interface MarkListProps {
  draft: Draft;
  selected: number | null;
  onSelect: (index: number) => void;
  onVisibleDefault: (visible: boolean) => void;
}

export function MarkList({ draft, selected, onSelect, onVisibleDefault }: MarkListProps): ReactElement {
  const numbers = pointNumbers(draft.items);
  return (
    <View className="gap-1 px-3">
      <Text variant="footnote" color="secondary" className="px-1">
        {OPENING_LABEL}
      </Text>
      <SegmentedControl
        label={OPENING_LABEL}
        options={OPENINGS}
        value={draft.visibleDefault ? 'shown' : 'hidden'}
        onChange={(opening) => onVisibleDefault(opening === 'shown')}
      />
      <Text variant="footnote" color="secondary" className="px-1 pt-3">
        {describeMarks(draft.items)}
      </Text>
      {draft.items.map((item, index) => (
        <MarkRow
          key={index}
          item={item}
          number={numbers[index]}
          current={index === selected}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
