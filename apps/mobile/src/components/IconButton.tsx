import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { setTooltip } from '@/platform/page';
import { cx } from '@/theme';
import type { ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: ['bg-transparent web:hover:bg-accent/5', 'accent'],
  grey: ['bg-fill', 'label'],
  glass: ['border border-white/20 bg-black/60', 'on-fill'],
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Makes it a switch. */
  selected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  selected,
  className,
  ...pressable
}: IconButtonProps): ReactElement {
  const [ground, usualColor] = selected ? (['bg-accent-fill', 'on-fill'] as const) : VARIANTS[variant];
  return (
    <Touchable
      ref={(control) => setTooltip(control, label)}
      aria-label={label}
      {...(selected !== undefined && { role: 'switch', 'aria-checked': selected })}
      onPress={() => void onPress()}
      className={cx(
        'h-11 w-11 items-center justify-center rounded-full',
        ground,
        pressable.disabled && 'opacity-40',
        className,
      )}
      {...pressable}
    >
      <Icon name={icon} size={24} color={color ?? usualColor} />
    </Touchable>
  );
}
