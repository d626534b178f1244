import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { cx } from '@/theme';

export function JustInRow({ onPress, selected = false }: { onPress: () => void; selected?: boolean }): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      aria-current={selected}
      className={cx(
        'min-h-11 flex-row items-center gap-3 rounded-card px-3',
        selected ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      <Icon name="images-outline" size={20} color="accent" />
      <Text variant="callout" weight="semibold" color={selected ? 'accent' : 'label'} className="flex-1">
        Just in
      </Text>
      {!selected && <Icon name="chevron-forward" size={16} color="outline" />}
    </Touchable>
  );
}
