import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useStatus } from '@/engine';
import { ProgressBar } from '@/screens/uploads/ProgressBar';

const LABEL = 'Loading the clinic’s records';

export function FirstSyncProgress(): ReactElement | null {
  const progress = useStatus((status) => status.firstSyncProgress);
  if (progress === null) return null;
  return (
    <View className="gap-1.5 px-4 pb-3 pt-1">
      <Text variant="footnote" color="secondary">{`${LABEL}… ${Math.round(progress * 100)}%`}</Text>
      <ProgressBar label={LABEL} fraction={progress} />
    </View>
  );
}
