import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useLastSync } from './storage-summary';

export function StorageStatus({ className }: { className?: string }): ReactElement {
  return (
    <Text variant="footnote" color="secondary" className={className}>
      {useLastSync()}
    </Text>
  );
}
