import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  divider?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  chevron,
  divider,
  className,
  ...view
}: ListRowProps): ReactElement {
  const rowClass = cx('min-h-[52px] flex-row items-center gap-3 pl-4', className);
  const content = (
    <>
      {leading}
      <View
        className={cx(
          'flex-1 flex-row items-center gap-2 self-stretch py-2.5 pr-4',
          divider && 'border-b border-divider/60',
        )}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="callout" weight="medium" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="footnote" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
        {chevron && <Icon name="chevron-forward" size={16} color="outline" />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={cx(rowClass, 'web:hover:bg-fill/30')} {...view}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClass} {...view}>
      {content}
    </View>
  );
}
