import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useStatus } from '@/engine';
import { formatCount } from '@/format/numbers';

/** For the screens of a locked or signed-out device, so it tells only how many. */
export function UnsentNotice({ className }: { className?: string }): ReactElement | null {
  const files = useStatus((status) => status.pendingFiles);
  const unsent = useStatus((status) => status.unsentCount);
  const online = useStatus((status) => status.online);
  const stuck = useStatus((status) => status.outbox.some(({ state }) => state === 'failed'));
  if (unsent === 0) return null;

  const count = files > 0 ? formatCount(files, 'photo') : formatCount(unsent, 'change');
  const advice = !online
    ? 'Sending resumes when the server can be reached.'
    : stuck
      ? 'Open Uploads to try again.'
      : 'Sending is quickest with the app open.';
  return <Notice tone="warning" message={`${count} not yet sent. ${advice}`} className={className} />;
}
