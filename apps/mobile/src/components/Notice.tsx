import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

interface NoticeProps {
  message: string;
  tone?: 'accent' | 'warning' | 'danger';
  className?: string;
}

export function Notice({ message, tone = 'accent', className }: NoticeProps): ReactElement {
  const [ground, color] = TONES[tone];
  return (
    <View
      role={tone === 'accent' ? 'status' : 'alert'}
      className={cx('flex-row gap-2.5 rounded-card p-3.5', ground, className)}
    >
      <Icon name={tone === 'accent' ? 'information-circle' : 'alert-circle'} size={20} color={color} />
      <Text variant="subhead" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
