import type { FiledPair } from '@clinic-photos/sync';
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { ViewToken } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDirectory } from '@/hooks/useDirectory';
import { AlbumCard } from './AlbumCard';

const NARROWEST_CARD = 320;
const GAP = 16;
const IN_SIGHT = { itemVisiblePercentThreshold: 10 };

/** The clinic's filed comparisons, across patients, the latest first. */
export function AlbumScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const finder = useDirectory((directory) => directory.finder);
  const pairs = useMemo(() => finder.album(query), [finder, query]);
  // A covered screen measures 0, and keeps its last width so that its scroll position holds.
  const [whole, setWhole] = useState(0);
  const columns = Math.max(1, Math.floor((whole + GAP) / (NARROWEST_CARD + GAP)));
  const width = Math.floor((whole + GAP) / columns - GAP);
  const [seenIds, setSeenIds] = useState<ReadonlySet<string>>(new Set());
  const noteSeen = useCallback(({ viewableItems }: { viewableItems: ViewToken<FiledPair>[] }) => {
    setSeenIds((seen) => new Set([...seen, ...viewableItems.map(({ item }) => item.comparisonId)]));
  }, []);

  return (
    <Screen width="wide" className="gap-3 px-4 pt-1">
      <SearchField
        label="Search the album"
        placeholder="Procedure, site, diagnosis, name"
        value={query}
        onChangeText={setQuery}
      />
      <View
        testID="album"
        className="flex-1"
        onLayout={({ nativeEvent }) => setWhole(nativeEvent.layout.width || whole)}
      >
        {pairs.length === 0 ? (
          <EmptyState
            icon="albums-outline"
            title={query.trim() ? 'No results' : 'No comparisons yet'}
            message={
              query.trim()
                ? `No patient with a filed comparison matches “${query.trim()}”.`
                : 'Compare a patient’s before and after photos and press File comparison. It then appears here.'
            }
          />
        ) : (
          whole > 0 && (
            <FlatList
              key={columns}
              data={pairs}
              numColumns={columns}
              keyExtractor={({ comparisonId }) => comparisonId}
              renderItem={({ item }) => <AlbumCard {...item} width={width} seen={seenIds.has(item.comparisonId)} />}
              extraData={seenIds}
              viewabilityConfig={IN_SIGHT}
              onViewableItemsChanged={noteSeen}
              initialNumToRender={3}
              windowSize={3}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              columnWrapperStyle={columns > 1 ? { gap: GAP } : undefined}
              contentContainerStyle={{ gap: GAP, paddingBottom: 2 * GAP }}
            />
          )
        )}
      </View>
    </Screen>
  );
}
