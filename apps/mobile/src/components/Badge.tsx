import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { cx } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import type { Tone } from './tones';

interface BadgeProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon, className, ...view }: BadgeProps): ReactElement {
  const [ground, color] = TONES[tone];
  return (
    <View className={cx('flex-row items-center gap-1 rounded-full px-2 py-1', ground, className)} {...view}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}
