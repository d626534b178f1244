import { useId, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { cx, useColors } from '@/theme';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A button inside the field's right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  className,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const colors = useColors();
  const border = error ? 'border-danger' : focused ? 'border-accent' : 'border-outline';
  return (
    <Field label={label} error={error} hint={hint} noteId={noteId}>
      <View>
        {focused && <View className={cx('absolute -inset-1 rounded-2xl', error ? 'bg-danger/25' : 'bg-accent/25')} />}
        <View className={cx('flex-row items-center rounded-card border bg-surface pr-0.5', border)}>
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            aria-describedby={noteId}
            accessibilityHint={error ?? hint}
            placeholderTextColor={colors.secondary}
            secureTextEntry={secureTextEntry && !revealed}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            className={cx(
              'min-h-12 min-w-0 flex-1 rounded-card px-3.5 py-3 text-body text-label web:font-system',
              className,
            )}
            {...input}
          />
          {secureTextEntry && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide what you type' : 'Show what you type'}
              color="secondary"
              onPress={() => setRevealed(!revealed)}
            />
          )}
          {trailing}
        </View>
      </View>
    </Field>
  );
}
