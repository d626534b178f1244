import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { useStatus } from '@/engine';

/** How many files the server has not yet stored; nothing at zero. */
export function PendingBadge(): ReactElement | null {
  const pending = useStatus((status) => status.pendingFiles);
  if (pending === 0) return null;
  return (
    <Badge
      testID="pending-badge"
      role="status"
      label={`${pending} pending`}
      tone="warning"
      icon="cloud-upload-outline"
    />
  );
}
