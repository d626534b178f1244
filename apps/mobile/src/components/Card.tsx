import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { cx } from '@/theme';

/** Has no padding of its own, so that rows can reach its edges. */
export function Card({ className, ...view }: ViewProps): ReactElement {
  return <View className={cx('overflow-hidden rounded-card bg-surface', className)} {...view} />;
}
