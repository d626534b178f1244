import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const KEY_NAMES: Record<string, string> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
  ' ': 'Space',
};

export function KeyCap({ name }: { name: string }): ReactElement {
  return (
    <View className="min-w-6 items-center rounded-md border border-b-2 border-divider bg-surface px-1.5 py-0.5">
      <Text variant="caption" weight="semibold" color="secondary">
        {KEY_NAMES[name] ?? (name.length === 1 ? name.toUpperCase() : name)}
      </Text>
    </View>
  );
}
