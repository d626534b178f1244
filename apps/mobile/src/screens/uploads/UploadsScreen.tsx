import type { OutboxItem } from '@clinic-photos/sync';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useEngine, useStatus } from '@/engine';
import { formatCount } from '@/format/numbers';
import { retry } from './outbox-actions';
import { StorageStatus } from './StorageStatus';
import { UploadRow } from './UploadRow';

const hasFailed = (item: OutboxItem): boolean => item.state === 'failed';

function Summary(): ReactElement {
  const engine = useEngine();
  const files = useStatus((status) => status.pendingFiles);
  const changes = useStatus((status) => status.unsentCount - status.pendingFiles);
  const setAside = useStatus((status) => status.setAsideCount);
  const online = useStatus((status) => status.online);
  const canRetry = useStatus((status) => status.outbox.some(hasFailed));
  const waiting = [files > 0 && formatCount(files, 'file'), changes > 0 && formatCount(changes, 'change')]
    .filter(Boolean)
    .join(' and ');
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <StorageStatus />
      {setAside > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(setAside, 'record')} set aside: this version of the app cannot read ${setAside === 1 ? 'it' : 'them'}, so a chart may be incomplete here. Update the app. Everything else goes on syncing.`}
        />
      )}
      {waiting !== '' && (
        <View className="min-h-11 flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="headline" heading>{`${waiting} to send`}</Text>
            <Text variant="footnote" color="secondary">
              {online ? 'Kept safe on this device' : 'Kept safe until the server can be reached'}
            </Text>
          </View>
          {canRetry && <Button label="Retry all" size="small" onPress={() => retry(engine)} />}
        </View>
      )}
    </View>
  );
}

export function UploadsScreen(): ReactElement {
  const outbox = useStatus((status) => status.outbox);
  const allSent = useStatus((status) => status.unsentCount === 0);
  const { bottom } = useSafeAreaInsets();

  return (
    <View testID="uploads" className="flex-1">
      <Screen>
        <FlatList
          data={[...outbox.filter(hasFailed), ...outbox.filter((item) => !hasFailed(item))]}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 16 }}
          tabIndex={0}
          ListHeaderComponent={Summary}
          ListEmptyComponent={
            allSent ? (
              <EmptyState
                icon="cloud-done-outline"
                iconColor="success"
                title="Everything is stored"
                message="The clinic’s server has every photo and change from this device."
              />
            ) : null
          }
          renderItem={({ item }) => <UploadRow item={item} />}
        />
      </Screen>
    </View>
  );
}
