import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { useStatus } from '@/engine';

/** How many files the server has not yet stored, and whether anything has failed. It opens Uploads. */
export function PendingBadge(): ReactElement | null {
  const navigation = useNavigation();
  const pending = useStatus((status) => status.pendingFiles);
  const failed = useStatus((status) => status.outbox.filter(({ state }) => state === 'failed').length);
  const setAside = useStatus((status) => status.setAsideCount);
  if (pending + failed + setAside === 0) return null;

  const label = failed > 0 ? `${failed} failed` : pending > 0 ? `${pending} pending` : `${setAside} set aside`;
  return (
    <Touchable
      testID="pending-badge"
      aria-label={`Uploads: ${label}`}
      onPress={() => navigation.navigate('Uploads')}
      className="min-h-11 justify-center rounded-full"
    >
      <Badge
        aria-live="polite"
        label={label}
        tone={failed > 0 ? 'danger' : 'warning'}
        icon={failed > 0 || pending === 0 ? 'alert-circle-outline' : 'cloud-upload-outline'}
      />
    </Touchable>
  );
}
