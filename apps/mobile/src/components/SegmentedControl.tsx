import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptic } from '@/platform/haptics';
import { cx, useScheme } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Whether it switches between views, and is not a choice in a form. */
  tabs?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  tabs = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const thumb = useScheme() === 'dark' ? 'bg-white/20' : 'bg-surface';

  function choose(chosen: Value): void {
    if (chosen === value) return;
    haptic('light');
    onChange(chosen);
  }

  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={cx('flex-row rounded-card bg-fill', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            // In a browser, Pressable takes the space bar only on a button.
            {...{
              onKeyUp: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
                nativeEvent.key === ' ' && choose(option.value),
            }}
            onPress={() => choose(option.value)}
            className="min-h-11 min-w-11 shrink grow items-center justify-center rounded-card px-2.5 py-1"
          >
            {/* Android would draw an elevated thumb over its label. */}
            {chosen && (
              <View
                className={cx(
                  'absolute inset-[3px] rounded-[9px] shadow-sm shadow-black/20 android:elevation-none',
                  thumb,
                )}
              />
            )}
            <Text variant="subhead" weight="medium" className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
