import { roleCan } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useStatus } from '@/engine';
import { usePhotosAtRisk } from '@/engine/storage-risk';

export function OfflineBanner(): ReactElement {
  const offline = useStatus(({ online, serverUrl }) => !online && serverUrl !== null);
  const canWrite = useStatus(({ session }) => session.phase === 'active' && roleCan(session.user.role, 'writeCharts'));
  const atRisk = usePhotosAtRisk();
  const outlook = canWrite ? 'Your work is kept here and sent later.' : 'The clinic’s server cannot be reached.';
  return (
    <View aria-live="polite">
      {(offline || atRisk) && (
        <View testID="offline-banner" className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2">
          <Icon name={atRisk ? 'warning-outline' : 'cloud-offline-outline'} size={16} color="warning" />
          <Text variant="footnote" weight="medium" color="warning" className="shrink">
            {offline && 'Offline. '}
            {atRisk ? 'This browser may erase unsent photos. Keep it open until they are sent.' : outlook}
          </Text>
        </View>
      )}
    </View>
  );
}
