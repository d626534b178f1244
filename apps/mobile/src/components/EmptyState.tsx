import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/theme';
import type { ColorName } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  className?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  iconColor = 'outline',
  title,
  message,
  className,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className={cx('w-full max-w-form grow items-center justify-center gap-2 self-center px-6 py-10', className)}>
      <Icon name={icon} size={56} color={iconColor} />
      <Text variant="title2" heading className="mt-1 text-center">
        {title}
      </Text>
      {!!message && (
        <Text variant="subhead" color="secondary" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-4 max-w-full gap-3">{children}</View>}
    </View>
  );
}
