import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { GestureResponderEvent, PressableProps } from 'react-native';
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

const DOUBLE_TAP_MS = 500;
const BOUNCE_MS = 50;

/** A browser counts the clicks of a double click. A phone does not, so there the pause tells. */
function isSecondPress(event: GestureResponderEvent | undefined, pauseMs: number): boolean {
  const detail = (event?.nativeEvent as { detail?: number } | undefined)?.detail;
  return detail === undefined ? pauseMs < DOUBLE_TAP_MS : detail > 1 || pauseMs < BOUNCE_MS;
}

/** One press of a main action counts once, however it is repeated before `loading` can show. */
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
  const lastPressAt = useRef(-Infinity);

  function press(event: GestureResponderEvent): void {
    const isMainAction = variant === 'filled' || variant === 'destructive';
    if (isMainAction && isSecondPress(event, performance.now() - lastPressAt.current)) return;
    lastPressAt.current = performance.now();
    onPress();
  }

  return (
    <Touchable
      // A loading button stays enabled, so that it keeps the keyboard's focus.
      onPress={loading ? undefined : press}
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
