import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useStatus } from '@/engine';
import { cx } from '@/theme';
import { LowSpaceNotice } from './LowSpaceNotice';
import { ProgressBar } from './ProgressBar';
import { describeHolding, useLastSync, useStorage } from './storage-summary';

/** What this device holds for use offline. A download does not change its height. */
export function StorageStatus({ className }: { className?: string }): ReactElement {
  const storage = useStorage((state) => state);
  const online = useStatus((status) => status.online);
  const { fetching } = storage;
  return (
    <View testID="storage-status" className={cx('gap-0.5', className)}>
      <LowSpaceNotice className="mb-2" />
      <View className="flex-row items-center gap-3">
        <Text variant="footnote" color="secondary" className="shrink">
          {describeHolding(storage, online)}
        </Text>
        {fetching && (
          <View className="flex-1">
            <ProgressBar label="Downloading for use offline" fraction={fetching.done / fetching.total} />
          </View>
        )}
      </View>
      <Text variant="footnote" color="secondary">
        {useLastSync()}
      </Text>
    </View>
  );
}
