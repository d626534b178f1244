import type { Bundle, Conflict } from '@clinic-photos/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Screen } from '@/components/Screen';
import { useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { useChart } from '@/hooks/useChart';
import { useDirectory } from '@/hooks/useDirectory';
import type { ScreenProps } from '@/navigation/routes';
import { ConflictCard } from '@/screens/conflicts/ConflictCard';
import { DeletedFilesRow } from '@/screens/delete/DeletedFilesScreen';
import { contentsOf } from './bundle-contents';
import { BUNDLE_REASONS } from './bundle-reasons';

function BundleRow({ bundle, onOpen }: { bundle: Bundle; onOpen: () => void }): ReactElement {
  const { records } = useEngine();
  const { chart } = useChart(bundle.id);
  const cover = chart?.media[0];
  const name = useDirectory(
    () => (bundle.typedPatient ?? records.findPatient(bundle.suggestedPatientId ?? ''))?.fullName,
  );
  const { title } = BUNDLE_REASONS[bundle.reason];
  const facts = [name && title, chart && contentsOf(chart, bundle), formatClockTime(bundle.createdAt)];
  return (
    <Card className="mx-4 mb-2">
      <ListRow
        testID="bundle-row"
        title={name ?? title}
        subtitle={facts.filter(Boolean).join(' · ')}
        leading={
          <View className="my-3 h-16 w-16 items-center justify-center overflow-hidden rounded-thumb">
            {cover ? <Thumbnail media={cover} /> : <IconTile icon="file-tray-outline" tone="neutral" />}
          </View>
        }
        chevron
        onPress={onOpen}
      />
    </Card>
  );
}

function DeletedBundleRow({ bundle }: { bundle: Bundle }): ReactElement {
  const { chart } = useChart(bundle.id);
  const name = bundle.typedPatient?.fullName ?? BUNDLE_REASONS[bundle.reason].title;
  return (
    <View className="mx-4">
      {chart && <DeletedFilesRow chart={chart} title={`Deleted: ${name}, ${formatClockTime(bundle.createdAt)}`} />}
    </View>
  );
}

function newestFirst<Item extends { createdAt: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export function NeedsFilingScreen({ navigation }: ScreenProps<'NeedsFiling'>): ReactElement {
  const bundles = useDirectory((directory) => directory.bundles);
  const conflicts = useDirectory((directory) => directory.conflicts);
  const deleted = useDirectory((directory) => directory.deletedBundles);
  const [showsDeleted, setShowsDeleted] = useState(false);
  const { bottom } = useSafeAreaInsets();

  function row(item: Bundle | Conflict): ReactElement {
    if ('targetId' in item) return <ConflictCard conflict={item} inChart={false} className="mx-4 mb-2" />;
    if (item.status === 'deleted') return <DeletedBundleRow bundle={item} />;
    return <BundleRow bundle={item} onOpen={() => navigation.navigate('FileBundle', { bundleId: item.id })} />;
  }

  return (
    <View testID="needs-filing" className="flex-1">
      <Screen>
        <FlatList
          data={[...newestFirst(bundles), ...newestFirst(conflicts), ...(showsDeleted ? newestFirst(deleted) : [])]}
          contentContainerStyle={{ flexGrow: 1, paddingTop: 8, paddingBottom: bottom + 16 }}
          ListEmptyComponent={
            <EmptyState
              icon="file-tray-outline"
              title="Nothing needs filing"
              message="Photos that are in no patient’s chart wait here, and so do edits that clash."
            />
          }
          ListFooterComponent={
            deleted.length > 0 ? (
              <Button
                label={showsDeleted ? 'Hide deleted photos' : 'Show deleted photos'}
                variant="plain"
                onPress={() => setShowsDeleted(!showsDeleted)}
              />
            ) : null
          }
          renderItem={({ item }) => row(item)}
        />
      </Screen>
    </View>
  );
}
