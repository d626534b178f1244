import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useColors } from '@/theme';

const MAX_LENGTH = 100;

export function BodySiteField({ value, onChange }: { value: string; onChange: (text: string) => void }): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-1">
      <View className="grow flex-row items-center gap-2 rounded-card bg-surface pl-3 web:focus-within:ring-2 web:focus-within:ring-accent">
        <Icon name="body-outline" size={18} color="secondary" />
        <TextInput
          aria-label="Body site"
          placeholder="Body site"
          placeholderTextColor={colors.secondary}
          keyboardAppearance="dark"
          autoComplete="off"
          enterKeyHint="done"
          maxLength={MAX_LENGTH}
          value={value}
          onChangeText={onChange}
          className="min-h-11 min-w-0 flex-1 pr-3 text-callout text-label web:font-system"
        />
      </View>
    </View>
  );
}
