import type { DeviceEvent } from '@clinic-photos/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import { useLocked } from '@/engine/lock';

type ViewTarget = Pick<DeviceEvent, 'targetType' | 'targetId' | 'patientId'>;

/** Audits a view each time that `shown` turns true on the front screen, so that loading ahead never counts. */
export function useViewLog({ targetType, targetId, patientId }: ViewTarget, shown = true): void {
  const { write } = useEngine();
  const focused = useIsFocused();
  const locked = useLocked();
  const loggedId = useRef<string | null>(null);

  useEffect(() => {
    if (!shown || locked) loggedId.current = null;
    if (!shown || locked || !focused || loggedId.current === targetId) return;
    loggedId.current = targetId;
    write.logEvent({ action: 'view', targetType, targetId, patientId }).catch((error: unknown) => {
      toast(`This view could not be logged. ${errorMessage(error)}`, 'error');
    });
  }, [write, shown, locked, focused, targetType, targetId, patientId]);
}
