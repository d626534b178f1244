import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { cx, useColors } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { KeyCap } from './KeyCap';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The key that leads here, shown while the field is empty. */
  shortcut?: string;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, shortcut, className, ...input }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className={cx(
        'flex-row items-center gap-2 rounded-card bg-fill pl-3 web:focus-within:ring-2 web:focus-within:ring-accent',
        className,
      )}
    >
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 text-body text-label web:font-system"
        {...input}
      />
      {!!shortcut && input.value === '' && (
        <View aria-hidden className="pr-2.5">
          <KeyCap name={shortcut} />
        </View>
      )}
      {input.value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="secondary" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}
