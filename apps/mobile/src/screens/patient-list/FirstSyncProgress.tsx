import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useStatus } from '@/engine';

const LABEL = 'Loading the clinic’s records';

export function FirstSyncProgress(): ReactElement | null {
  const progress = useStatus((status) => status.firstSyncProgress);
  if (progress === null) return null;
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={LABEL}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5 px-4 pb-3 pt-1"
    >
      <Text variant="footnote" color="secondary">{`${LABEL}… ${percent}%`}</Text>
      <View className="h-1 overflow-hidden rounded-full bg-fill">
        <View className="h-1 bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
