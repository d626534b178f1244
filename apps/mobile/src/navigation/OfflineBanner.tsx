import { roleCan } from '@clinic-photos/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useStatus } from '@/engine';

export function OfflineBanner(): ReactElement {
  const offline = useStatus(({ online, serverUrl }) => !online && serverUrl !== null);
  const canWrite = useStatus(({ session }) => session.phase === 'active' && roleCan(session.user.role, 'writeCharts'));
  return (
    <View aria-live="polite">
      {offline && (
        <View testID="offline-banner" className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2">
          <Icon name="cloud-offline-outline" size={16} color="warning" />
          <Text variant="footnote" weight="medium" color="warning" className="shrink">
            {canWrite
              ? 'Offline. Your work is kept here and sent later.'
              : 'Offline. The clinic’s server cannot be reached.'}
          </Text>
        </View>
      )}
    </View>
  );
}
