import type { AnnotationItem } from '@clinic-photos/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';
import { markName } from './words';

interface MarkProps {
  item: AnnotationItem;
  number: number | null | undefined;
}

export function MarkChip({ item, number }: MarkProps): ReactElement {
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-full border-[3px] bg-surface"
      style={{ borderColor: item.color }}
    >
      {number ? (
        <Text variant="caption" weight="bold" allowFontScaling={false}>
          {number}
        </Text>
      ) : (
        <Icon name={item.type === 'label' ? 'text' : 'pencil'} size={14} color="label" />
      )}
    </View>
  );
}

interface MarkRowProps extends MarkProps {
  current: boolean;
  onPress: () => void;
  /** Goes under the note. */
  children?: ReactNode;
}

export function MarkRow({ item, number, current, onPress, children }: MarkRowProps): ReactElement {
  return (
    <Touchable
      testID="mark-row"
      aria-current={current}
      onPress={onPress}
      className={cx('min-h-11 flex-row items-center gap-3 rounded-card px-2 py-1', current && 'bg-accent-tint')}
    >
      <MarkChip item={item} number={number} />
      <View className="flex-1">
        <Text variant="subhead" color={item.text ? 'label' : 'secondary'}>
          {item.text || markName(item, number)}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}
