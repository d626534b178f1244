import type { SessionState } from '@clinic-photos/sync';
import { useEffect, useRef } from 'react';
import { confirm } from '@/components/confirm';
import { formatClockTime } from '@/format/clock-time';

export function usePasswordResetNotice(session: SessionState): void {
  const resetAt = session.phase === 'active' ? session.passwordResetAt : null;
  const toldOf = useRef<string | null>(null);
  useEffect(() => {
    if (resetAt === null || resetAt === toldOf.current) return;
    toldOf.current = resetAt;
    void confirm({
      title: 'Your password was reset',
      message: `An admin reset it on ${formatClockTime(resetAt)}. If you did not ask for that, tell your clinic.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }, [resetAt]);
}
