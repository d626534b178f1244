import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useStorage } from './storage-summary';

export function LowSpaceNotice({ className }: { className?: string }): ReactElement | null {
  if (!useStorage(({ low }) => low)) return null;
  return (
    <Notice
      tone="warning"
      className={className}
      message="This device is low on space. Free some, or earlier photos may not open offline. Unsent photos are kept."
    />
  );
}
