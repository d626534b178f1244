import type { ReactElement } from 'react';

export function LowSpaceNotice(_props: { className?: string }): ReactElement | null {
  return null;
}
