import type { ReactElement, Ref } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, View } from 'react-native';
import { cx } from '@/theme';

export function Touchable({ className, ...pressable }: PressableProps & { ref?: Ref<View> }): ReactElement {
  return (
    <Pressable
      role={pressable.accessibilityRole ? undefined : 'button'}
      className={cx(
        'active:opacity-60',
        !pressable.disabled && 'web:hover:brightness-95 web:dark:hover:brightness-110',
        className,
      )}
      {...pressable}
    />
  );
}
