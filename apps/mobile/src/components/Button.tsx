import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PressableProps } from 'react-native';
import { cx, useColors } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: ['bg-accent-fill', 'on-fill'],
  tinted: ['bg-accent-tint', 'accent'],
  grey: ['bg-fill', 'label'],
  plain: ['bg-transparent web:hover:bg-accent/5', 'accent'],
  destructive: ['bg-danger-fill', 'on-fill'],
  plainDestructive: ['bg-transparent web:hover:bg-danger/5', 'danger'],
  capture: ['bg-capture-fill', 'on-fill'],
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'regular';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  loading = false,
  className,
  ...pressable
}: ButtonProps): ReactElement {
  const [ground, color] = VARIANTS[variant];
  const colors = useColors();
  const small = size === 'small';
  return (
    <Touchable
      // A loading button stays enabled, so that it keeps the keyboard's focus.
      onPress={loading ? undefined : () => void onPress()}
      aria-busy={loading}
      className={cx(
        'flex-row items-center justify-center gap-2 py-2',
        small ? 'min-h-11 rounded-full px-4' : 'min-h-[50px] rounded-button px-5',
        ground,
        pressable.disabled && 'opacity-40',
        className,
      )}
      {...pressable}
    >
      {loading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={color} />
      )}
      <Text
        variant={small ? 'subhead' : 'body'}
        weight={variant.startsWith('plain') ? 'medium' : 'semibold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
